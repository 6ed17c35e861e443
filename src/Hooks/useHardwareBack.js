import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes Android's back button while `isEnabled`. The handler enabled last takes the press. */
export const useHardwareBack = (isEnabled, onBack) => {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isEnabled || Platform.OS !== "android") {
            return undefined;
        }
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
};
