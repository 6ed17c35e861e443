import { AUTO_BACKUP_KEYS } from "./createBackupRunner";

/**
 * Backs up pending changes when the seller leaves the app, and retries an unfinished backup when
 * they open it. Nothing here may wait on a timer, as Android stops those in the background.
 */
export const startAutomaticBackups = ({ platform, externalFlows, runners }) => {
    const { appState } = platform;
    let isRetryDue = true;
    let lastRun = Promise.resolve();

    const runBackups = async options => {
        for (const targetId of Object.keys(AUTO_BACKUP_KEYS)) {
            // The runner has logged the failure, and the change stays pending.
            await runners[targetId].backUpIfPending(options).catch(() => {});
        }
    };

    const startRun = ({ keepsFailureNotice = false } = {}) => {
        const run = runBackups({ keepsFailureNotice });
        lastRun = Promise.all([lastRun, run]).then(() => {});
        return lastRun;
    };

    const handleAppState = () => {
        const state = appState.getState();
        if (state === "background" && !externalFlows.isActive()) {
            isRetryDue = true;
            startRun();
        } else if (state === "active" && isRetryDue) {
            isRetryDue = false;
            startRun({ keepsFailureNotice: true });
        }
    };

    const unsubscribe = appState.subscribe(handleAppState);
    if (appState.getState() === "active") {
        handleAppState();
    }

    return {
        runPendingBackups: () => startRun(),
        waitUntilIdle: () => lastRun,
        stop: unsubscribe,
    };
};
