import { createRevisionFeed } from "../../Api/createRevisionFeed";
import { queueUnconfirmedRecords } from "../../Database/Sync/unconfirmedRecordsRepository";
import { createSerialQueue } from "../../Domain/createSerialQueue";
import { publishDefaultSettings } from "./automaticChanges";
import { createTransportSync } from "./createTransportSync";
import { loadTransportState } from "./syncState";

const POLL_INTERVAL_MS = 15_000;
const LIVE_POLL_INTERVAL_MS = 60_000;
const MAX_FEED_RECOVERY_DELAY_MS = 3000;

/** How long a record's author has to deliver it to the second transport before others do. */
export const RELAY_DELAY_MS = 60 * 60 * 1000;

/**
 * Syncs one account through `transports` from `start()` until `stop()`: after each change, on
 * entering the foreground, on regaining the network, on the server's notice, and by polling.
 */
export const createSyncEngine = async options => {
    const { platform, database, transports, getAccessToken, onStatusChange, onServerSync } =
        options;
    const { appState, network } = platform;
    const enqueueLongPull = createSerialQueue();
    let isStopped = false;
    let unsubscribers = [];

    const runTransaction = work =>
        database.transaction(transaction => {
            if (isStopped) {
                throw new Error("Sync has stopped");
            }
            return work(transaction);
        });

    // Android stops timers in the background, and both systems close sockets there.
    const isActive = () => !isStopped && appState.getState() !== "background" && network.isOnline();

    const requestRuns = () => syncs.forEach(sync => sync.requestRun());

    const feed = createRevisionFeed({
        serverUrl: platform.config.serverUrl,
        openWebSocket: platform.openWebSocket,
        onRevision: ({ epoch, revision }) => {
            const serverSync = syncs.find(sync => sync.getStatus().name === "server");
            const { cursor } = serverSync.getStatus();
            if (cursor.epoch !== epoch || cursor.revision !== revision) {
                serverSync.requestRun();
            }
        },
        onLost: () =>
            syncs.forEach(sync => sync.scheduleRun(Math.random() * MAX_FEED_RECOVERY_DELAY_MS)),
    });

    /** The work that depends on what every reachable transport holds. */
    const finishRound = async transaction => {
        const statuses = syncs.map(sync => sync.getStatus());
        if (statuses.some(status => status.isRunning)) {
            return;
        }
        const currentCount = statuses.filter(status => !status.error && !status.needsUpdate).length;
        if (currentCount > 0) {
            await publishDefaultSettings(transaction);
        }
        const canRelay = currentCount === statuses.length;
        if (canRelay && (await queueUnconfirmedRecords(transaction, RELAY_DELAY_MS)) > 0) {
            requestRuns();
        }
    };

    const handleFinishedRun = async (transport, isSuccessful) => {
        // A failure here, such as a full disk, also fails the next exchange, which reports it.
        await runTransaction(finishRound).catch(() => {});
        if (isSuccessful && transport.name === "server" && !isStopped) {
            if (isActive()) {
                feed.open(getAccessToken());
            }
            onServerSync();
        }
    };

    const syncs = await Promise.all(
        transports.map(async transport =>
            createTransportSync({
                transport,
                initialState: await loadTransportState(database, transport.name),
                runTransaction,
                enqueueLongPull,
                needsConfirmation: transports.length > 1,
                isStopped: () => isStopped,
                canSchedule: isActive,
                getPollIntervalMs: () => (feed.isLive() ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS),
                onStatusChange,
                onFinished: isSuccessful => handleFinishedRun(transport, isSuccessful),
            }),
        ),
    );

    const pause = () => {
        feed.close();
        syncs.forEach(sync => sync.cancelScheduledRun());
    };

    const listActiveRuns = () => syncs.map(sync => sync.getActiveRun()).filter(Boolean);

    return {
        getStatuses: () => syncs.map(sync => sync.getStatus()),

        start: () => {
            unsubscribers = [
                database.subscribe(({ hasLocalChanges }) => hasLocalChanges && requestRuns()),
                network.subscribe(isOnline => (isOnline ? requestRuns() : pause())),
                appState.subscribe(state => {
                    if (state === "active") {
                        requestRuns();
                    } else if (state === "background") {
                        pause();
                    }
                }),
            ];
            requestRuns();
        },

        /** Also offers refused records again. Resolves when every transport is idle. */
        syncNow: async () => {
            await Promise.all(syncs.map(sync => sync.queueRejectedRecords()));
            requestRuns();
            while (listActiveRuns().length > 0) {
                await Promise.all(listActiveRuns());
            }
        },

        /** Does not wait for a request in flight, whose result is dropped. */
        stop: () => {
            isStopped = true;
            unsubscribers.forEach(unsubscribe => unsubscribe());
            pause();
        },
    };
};
