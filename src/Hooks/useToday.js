import { startOfDay } from "date-fns/startOfDay";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { usePlatform } from "./useServices";

const POLL_INTERVAL_MS = 15_000;

/** Returns the start of the current local day, and renders again when the day changes. */
export const useToday = () => {
    const { clock, appState } = usePlatform();
    const subscribe = useCallback(
        checkDay => {
            const interval = setInterval(checkDay, POLL_INTERVAL_MS);
            const unsubscribe = appState.subscribe(checkDay);
            return () => {
                clearInterval(interval);
                unsubscribe();
            };
        },
        [appState],
    );
    const todayMs = useSyncExternalStore(subscribe, () => startOfDay(clock.getTime()).getTime());
    return useMemo(() => new Date(todayMs), [todayMs]);
};
