const FETCH_OPTIONS = {
    // In minutes. This only retries the work that leaving the app has started.
    minimumFetchInterval: 60,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
};

const runAndFinishTask = async (backgroundFetch, taskId, runTask) => {
    try {
        await runTask();
    } finally {
        backgroundFetch.finish(taskId);
    }
};

/** Adapts react-native-background-fetch. */
export const createBackgroundTasks = backgroundFetch => ({
    register: async runTask => {
        try {
            await backgroundFetch.configure(
                FETCH_OPTIONS,
                taskId => runAndFinishTask(backgroundFetch, taskId, runTask),
                taskId => backgroundFetch.finish(taskId),
            );
        } catch {
            // Background App Refresh is off on iOS; pending work is retried at the next launch.
        }
    },
});

/** Has Android call `runTask` when the periodic job fires after the app was terminated. */
export const registerHeadlessTask = (backgroundFetch, runTask) => {
    backgroundFetch.registerHeadlessTask(async ({ taskId, timeout: isTimeout }) => {
        if (isTimeout) {
            backgroundFetch.finish(taskId);
            return;
        }
        await runAndFinishTask(backgroundFetch, taskId, runTask);
    });
};
