import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { usePlatform, useServices } from "../../Hooks/useServices";

/**
 * Asks for the biometric check once, as soon as the app is in front, and returns the function that
 * asks again. After a failure the lock screen simply stays, with its password field.
 */
export const useBiometricPrompt = () => {
    const { appState } = usePlatform();
    const { lock } = useServices();
    const { mutate: promptBiometrics } = useMutation({ mutationFn: lock.unlockWithBiometrics });

    useEffect(() => {
        let hasPrompted = false;
        const promptWhenActive = state => {
            if (state === "active" && !hasPrompted) {
                hasPrompted = true;
                promptBiometrics();
            }
        };
        promptWhenActive(appState.getState());
        return appState.subscribe(promptWhenActive);
    }, [appState, promptBiometrics]);

    return promptBiometrics;
};
