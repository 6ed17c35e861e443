import { nanoid } from "nanoid";
import { getSettings } from "../../Database/settingsRepository";
import { UserFacingError } from "../../Domain/errors";
import { getFollowingMonth, planReportMail } from "../../Domain/reportMailPlan";
import { buildMonthlyReport, countSalesWithoutCost } from "./buildMonthlyReport";

/** The steps of the monthly email. The caller runs one at a time. */
export const createReportSender = ({ clock, database, sync, client, store }) => {
    const saveServerState = serverState => store.saveState({ serverState });

    const loadServerState = async () => saveServerState(await client.getState());

    const loadPlan = async () => {
        const settings = await getSettings(database);
        return planReportMail({ ...store.getState(), settings, now: clock.getTime() });
    };

    const isReadyToSend = async ({ recipientStatus, isDue, month }) =>
        recipientStatus === "confirmed" &&
        isDue &&
        (await countSalesWithoutCost(database, month)) === 0;

    const hasWork = async () => {
        const plan = await loadPlan();
        const isAvailable = Boolean(store.getState().serverState?.isAvailable);
        return isAvailable && (plan.isRecipientOutdated || (await isReadyToSend(plan)));
    };

    /** Waits for both transports, and rejects unless the server's records have all arrived. */
    const pullAllRecords = async () => {
        await sync.syncNow();
        const { transports } = sync.getStatus();
        const serverTransport = transports.find(({ name }) => name === "server");
        if (serverTransport?.error) {
            throw serverTransport.error;
        }
        if (!serverTransport || transports.some(({ needsUpdate }) => needsUpdate)) {
            const message = "Sharing needs your attention first. Open Backup to see why.";
            throw new UserFacingError("sync-paused", message);
        }
    };

    const updateRecipient = async ({ address, isRecipientOutdated }) => {
        // A separate call, so that the old address gets nothing more even if the new one is refused.
        if (isRecipientOutdated && store.getState().serverState.recipient) {
            await saveServerState(await client.clearRecipient());
        }
        if (isRecipientOutdated && address !== null) {
            await saveServerState(await client.setRecipient(address));
        }
    };

    const sendReport = async ({ address, month, format }, trigger) => {
        const { serverState } = store.getState();
        const maxBytes = serverState.maxReportBytes;
        const content = await buildMonthlyReport(database, { month, format, maxBytes });
        if ((await loadPlan()).address !== address) {
            const message = "The address was changed or turned off, so nothing was sent.";
            throw new UserFacingError("address-changed", message);
        }
        const report = { address, month, format, trigger, content, requestId: nanoid() };
        const lastDelivery = await client.uploadReport(report);
        await store.saveState({
            serverState: { ...serverState, lastDelivery },
            ...(trigger === "automatic" && {
                cursor: { address, month: getFollowingMonth(month) },
            }),
        });
    };

    return {
        loadServerState,
        loadPlan,
        hasWork,

        resendConfirmation: async () => saveServerState(await client.resendConfirmation()),

        /** Gives the server the current address, then sends each due month that needs no review. */
        sendDueReports: async () => {
            // The sync follows the read of the server's state, so the settings are no older than it.
            await loadServerState();
            await pullAllRecords();
            await updateRecipient(await loadPlan());
            for (let plan = await loadPlan(); await isReadyToSend(plan); plan = await loadPlan()) {
                await sendReport(plan, "automatic");
            }
        },

        /** A `month` that is due goes as its automatic mail, so that it is not sent again. */
        sendMonth: async ({ month, address }) => {
            await loadServerState();
            await pullAllRecords();
            const plan = await loadPlan();
            const trigger = plan.isDue && plan.month === month ? "automatic" : "manual";
            await sendReport({ address, month, format: plan.format }, trigger);
        },
    };
};
