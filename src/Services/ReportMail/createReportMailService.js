import { createReportMailClient } from "../../Api/createReportMailClient";
import { createSerialQueue } from "../../Domain/createSerialQueue";
import { createTaskRunner } from "../createTaskRunner";
import { countSalesWithoutCost } from "./buildMonthlyReport";
import { createReportMailStore } from "./createReportMailStore";
import { createReportSender } from "./createReportSender";

/** A sync follows every edit, so the server is asked, and a failure retried, at most this often. */
export const CHECK_INTERVAL_MS = 5 * 60 * 1000;

const DAY_MS = 24 * 60 * 60 * 1000;
const PERSISTENT_ERROR_CODES = ["report_too_large", "invalid_address"];

const getRetryDelayMs = ({ code, retryAfterSeconds = 0 }) =>
    PERSISTENT_ERROR_CODES.includes(code)
        ? DAY_MS
        : Math.max(CHECK_INTERVAL_MS, retryAfterSeconds * 1000);

/**
 * Emails last month's report. After each sync through the server it brings the server's recipient
 * in line with the settings and uploads what is due. It sends no request while the feature is off.
 */
export const createReportMailService = async ({ platform: { clock }, database, sync }) => {
    const store = await createReportMailStore(database);
    const client = createReportMailClient(sync.serverClient);
    const sender = createReportSender({ clock, database, sync, client, store });
    const enqueue = createSerialQueue();
    let checkedPlanKey = null;
    let nextRefreshAt = 0;

    const resetDelays = () => {
        nextRefreshAt = 0;
        store.setFailure(null);
    };

    /** Records the first month owed to `address`, which stays owed if its due date is missed. */
    const trackPlan = async ({ address, format, month }) => {
        const planKey = JSON.stringify([address, format, month]);
        if (planKey !== checkedPlanKey) {
            checkedPlanKey = planKey;
            resetDelays();
        }
        await store.saveState({ cursor: address === null ? null : { address, month } });
    };

    const runCheck = async () => {
        const plan = await sender.loadPlan();
        await trackPlan(plan);
        if (clock.getTime() < (store.getState().failure?.retryAt ?? 0)) {
            return;
        }
        if (plan.address !== null && clock.getTime() >= nextRefreshAt) {
            await sender.loadServerState();
            nextRefreshAt = clock.getTime() + CHECK_INTERVAL_MS;
        }
        if (await sender.hasWork()) {
            await sender.sendDueReports();
        }
        store.setFailure(null);
    };

    const recordFailure = error =>
        store.setFailure({ error, retryAt: clock.getTime() + getRetryDelayMs(error) });

    const checker = createTaskRunner(() => enqueue(runCheck).catch(recordFailure));

    return {
        getState: store.getState,
        subscribe: store.subscribe,

        /** Reads the server's state now, and acts on it, for example after a confirmation. */
        refresh: async () => {
            await enqueue(sender.loadServerState);
            checker.requestRun();
        },

        /** Repeats a failed automatic attempt without its delay. A new failure shows in the state. */
        retry: () => {
            resetDelays();
            return checker.requestRun();
        },

        countSalesWithoutCost: month => countSalesWithoutCost(database, month),
        resendConfirmation: () => enqueue(sender.resendConfirmation),

        /** Sends `{month, address}` whether or not its sales have costs. */
        sendNow: report => enqueue(() => sender.sendMonth(report)),

        waitUntilIdle: async () => checker.getActiveRun(),

        /** Does not wait for a request in flight. */
        stop: sync.subscribeToServerSync(checker.requestRun),
    };
};
