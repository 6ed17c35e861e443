import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

/** Like `useIsFocused`, but returns `true` outside a navigator instead of throwing. */
export const useIsScreenFocused = () => {
    const navigation = useContext(NavigationContext);
    const subscribe = useCallback(
        listener => {
            const removeFocusListener = navigation?.addListener("focus", listener);
            const removeBlurListener = navigation?.addListener("blur", listener);
            return () => {
                removeFocusListener?.();
                removeBlurListener?.();
            };
        },
        [navigation],
    );
    return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};
