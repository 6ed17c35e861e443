import { useEffect, useReducer } from "react";
import { useFormatters } from "../../Hooks/useFormatters";
import { usePlatform } from "../../Hooks/useServices";

const JUST_NOW_MS = 2 * 60 * 1000;
const REFRESH_INTERVAL_MS = 30_000;

/** Returns a function that gives "just now" or "Jan 9, 6:12 PM", and renders as time passes. */
export const useAgeFormatter = () => {
    const { clock } = usePlatform();
    const { formatShortDate, formatTime } = useFormatters();
    const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0);

    useEffect(() => {
        const interval = setInterval(renderAgain, REFRESH_INTERVAL_MS);
        return () => clearInterval(interval);
    }, []);

    return instant => {
        const now = clock.getTime();
        return Math.abs(now - Date.parse(instant)) < JUST_NOW_MS
            ? "just now"
            : `${formatShortDate(instant, now)}, ${formatTime(instant)}`;
    };
};
