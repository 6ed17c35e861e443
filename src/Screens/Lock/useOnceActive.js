import { useEffect, useEffectEvent } from "react";
import { usePlatform } from "../../Hooks/useServices";

/** Calls `onActive` once, as soon as the app is in front. */
export const useOnceActive = onActive => {
    const { appState } = usePlatform();
    const handleActive = useEffectEvent(onActive);

    useEffect(() => {
        let hasRun = false;
        const runWhenActive = state => {
            if (state === "active" && !hasRun) {
                hasRun = true;
                handleActive();
            }
        };
        runWhenActive(appState.getState());
        return appState.subscribe(runWhenActive);
    }, [appState]);
};
