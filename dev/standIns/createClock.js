/**
 * Follows the system time until a control stops it: `setTime(time)` takes anything that `Date`
 * accepts, and `advance(durationMs)` adds to the current time. Timers are not affected.
 */
export const createClock = (store = new Map()) => {
    const getTime = () => store.get("time") ?? Date.now();
    const setTime = time => {
        store.set("time", new Date(time).getTime());
    };

    return { getTime, setTime, advance: durationMs => setTime(getTime() + durationMs) };
};
