import { createTaskRunner } from "../createTaskRunner";
import { createChangeExchange } from "./createChangeExchange";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The jitter keeps devices from all returning at once after an outage. */
const getRetryDelayMs = (failureCount, error) => {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    return Math.max(backoffMs * (0.5 + Math.random() / 2), (error.retryAfterSeconds ?? 0) * 1000);
};

/**
 * Keeps the device in sync with one transport, independently of the other, so that a slow one holds
 * nothing up. After each run it awaits `onFinished(isSuccessful)` and, while `canSchedule()`, plans
 * the next: with backoff after a failure, otherwise in `getPollIntervalMs()`.
 */
export const createTransportSync = options => {
    const { onStatusChange, onFinished, canSchedule, getPollIntervalMs, isStopped } = options;
    let activity = { isRunning: false, progress: null, error: null, needsUpdate: false };
    let failureCount = 0;

    const updateActivity = fields => {
        activity = { ...activity, ...fields };
        onStatusChange();
    };

    const exchange = createChangeExchange({
        ...options,
        onProgress: progress => updateActivity({ progress }),
    });

    const runner = createTaskRunner(async () => {
        if (isStopped()) {
            return;
        }
        updateActivity({ isRunning: true });
        const outcome = await exchange.exchangeChanges().then(
            result => ({ ...result, error: null }),
            error => ({ error }),
        );
        failureCount = outcome.error ? failureCount + 1 : 0;
        updateActivity({ ...outcome, isRunning: false, progress: null });
        if (canSchedule()) {
            runner.scheduleRun(
                outcome.error ? getRetryDelayMs(failureCount, outcome.error) : getPollIntervalMs(),
            );
        }
        await onFinished(!outcome.error);
    });

    return {
        ...runner,
        queueRejectedRecords: exchange.queueRejectedRecords,
        getStatus: () => ({ name: options.transport.name, ...exchange.getState(), ...activity }),
    };
};
