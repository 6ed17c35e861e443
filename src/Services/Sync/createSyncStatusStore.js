import { countChanges } from "../../Database/Sync/changesRepository";
import { createEmitter } from "../../Domain/createEmitter";
import { createTaskRunner } from "../createTaskRunner";
import { describeSyncStatus } from "./describeSyncStatus";
import { loadSentSequence } from "./syncState";

/** A change that is on its way counts as not synced only after this long. */
const OVERDUE_DELAY_MS = 5000;

/**
 * Holds the latest result of `describeSyncStatus`; null until the first `refresh()` ends.
 * `getFacts()` gives `{sharing, account, transports}`.
 */
export const createSyncStatusStore = ({ platform, database, getFacts }) => {
    const changes = createEmitter();
    let status = null;
    let isStopped = false;
    let isOverdue = false;
    let overdueTimer = null;

    const trackOverdue = pendingCount => {
        if (pendingCount === 0 || isStopped) {
            clearTimeout(overdueTimer);
            overdueTimer = null;
            isOverdue = false;
            return;
        }
        overdueTimer ??= setTimeout(() => {
            isOverdue = true;
            runner.requestRun();
        }, OVERDUE_DELAY_MS);
    };

    const countPendingChanges = async () =>
        getFacts().sharing.isEnabled ? countChanges(database, await loadSentSequence(database)) : 0;

    const runner = createTaskRunner(async () => {
        // While the database cannot be read, the last count stands.
        const pendingCount = await countPendingChanges().catch(() => status?.pendingCount ?? 0);
        trackOverdue(pendingCount);
        status = describeSyncStatus({
            ...getFacts(),
            pendingCount,
            isOverdue,
            isOnline: platform.network.isOnline(),
            hasServer: Boolean(platform.config.serverUrl),
        });
        changes.emit(status);
    });

    const refresh = async () => {
        if (!isStopped) {
            await runner.requestRun();
        }
    };
    const unsubscribers = [database.subscribe(refresh), platform.network.subscribe(refresh)];

    return {
        getStatus: () => status,
        subscribe: changes.subscribe,
        refresh,
        stop: async () => {
            isStopped = true;
            unsubscribers.forEach(unsubscribe => unsubscribe());
            await runner.getActiveRun();
            clearTimeout(overdueTimer);
        },
    };
};
