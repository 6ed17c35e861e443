/**
 * Runs the asynchronous `task`, which must not reject, never twice at once. Any number of requests
 * during a run lead to one more run.
 */
export const createTaskRunner = task => {
    let running = null;
    let isRequested = false;
    let timer;

    const runWhileRequested = async () => {
        while (isRequested) {
            isRequested = false;
            await task();
        }
        running = null;
    };

    /** Resolves when no run is active or requested. */
    const requestRun = () => {
        clearTimeout(timer);
        isRequested = true;
        running ??= Promise.resolve().then(runWhileRequested);
        return running;
    };

    return {
        requestRun,

        /** Replaces any run that is already scheduled. */
        scheduleRun: delayMs => {
            clearTimeout(timer);
            timer = setTimeout(requestRun, delayMs);
        },
        cancelScheduledRun: () => clearTimeout(timer),

        /** Returns the promise of `requestRun` while a run is active, and otherwise null. */
        getActiveRun: () => running,
    };
};
