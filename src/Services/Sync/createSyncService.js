import { queuePulledRecords } from "../../Database/Sync/changesRepository";
import { createEmitter } from "../../Domain/createEmitter";
import { createSerialQueue } from "../../Domain/createSerialQueue";
import { UserFacingError } from "../../Domain/errors";
import { createDropboxTransport } from "./createDropboxTransport";
import { createServerSession } from "./createServerSession";
import { createServerTransport } from "./createServerTransport";
import { createSyncEngine } from "./createSyncEngine";
import { createSyncStatusStore } from "./createSyncStatusStore";
import { ensureUniqueDeviceId } from "./ensureUniqueDeviceId";
import { INITIAL_SHARING, loadSharing, resetTransportStates, saveSharing } from "./syncState";

const reportFailure = error => console.warn("Sync could not start or change state", error);

/**
 * The shared database. It runs a sync engine while sharing is on and the connected Dropbox account
 * is the one that the seller agreed to share with.
 */
export const createSyncService = ({ platform, database, cloudAccounts: { dropbox } }) => {
    const hasServer = Boolean(platform.config.serverUrl);
    const enqueue = createSerialQueue();
    const serverSyncs = createEmitter();
    let sharing = INITIAL_SHARING;
    let account = null;
    let engine = null;
    let isDeletingServerData = false;
    let isStopped = false;

    const statusStore = createSyncStatusStore({
        platform,
        database,
        getFacts: () => ({ sharing, account, transports: engine?.getStatuses() ?? [] }),
    });

    const session = createServerSession({
        platform,
        getSignInProof: async () => {
            const proof = await dropbox.getSignInProof();
            const maySignIn = sharing.isEnabled || isDeletingServerData;
            return maySignIn && proof?.accountId === sharing.accountId ? proof : null;
        },
        onAccountDeleted: () => handleDeletedAccount().catch(reportFailure),
    });

    const startEngine = async () => {
        const deviceId = await ensureUniqueDeviceId(platform, database);
        const transports = [
            ...(hasServer ? [createServerTransport({ client: session.client, deviceId })] : []),
            createDropboxTransport({ client: dropbox.client, deviceId }),
        ];
        engine = await createSyncEngine({
            platform,
            database,
            transports,
            getAccessToken: session.getAccessToken,
            onStatusChange: statusStore.refresh,
            onServerSync: serverSyncs.emit,
        });
        engine.start();
    };

    /** Runs `work(transaction)` with the engine stopped, then starts the engine if it may run. */
    const restartEngine = (work = () => {}) =>
        enqueue(async () => {
            engine?.stop();
            engine = null;
            if (isStopped) {
                return;
            }
            try {
                await database.transaction(work);
                sharing = await loadSharing(database);
                account = await dropbox.getStatus();
                if (sharing.isEnabled && account.accountId === sharing.accountId) {
                    await startEngine();
                } else if (sharing.accountId !== null && !isDeletingServerData) {
                    // Not awaited: the session may be in the middle of a slow sign-in.
                    session.signOut().catch(reportFailure);
                }
            } finally {
                await statusStore.refresh();
            }
        });

    const updateSharing = fields =>
        restartEngine(transaction => saveSharing(transaction, { ...sharing, ...fields }));

    const handleDeletedAccount = () =>
        updateSharing({ isEnabled: false, isServerDataDeleted: true });

    const isSignedIn = async () =>
        (await dropbox.getStatus()).state === "connected" &&
        (!hasServer || (await session.isSignedIn()) || (await dropbox.getSignInProof()) !== null);

    /** Opens the Dropbox sign-in if the server needs a recent one. Resolves to false on cancel. */
    const ensureSignIn = async () => (await isSignedIn()) || (await dropbox.connect()) !== null;

    const enableSharing = async confirmAccountChange => {
        const { accountId, email } = await dropbox.getStatus();
        const previous = await loadSharing(database);
        const isOtherAccount = previous.accountId !== null && previous.accountId !== accountId;
        if (isOtherAccount && !(await confirmAccountChange(email))) {
            await updateSharing({ isEnabled: false });
            return;
        }
        if (previous.accountId !== accountId) {
            await session.signOut();
        }
        await restartEngine(async transaction => {
            if (isOtherAccount) {
                await resetTransportStates(transaction);
                await queuePulledRecords(transaction);
            }
            await saveSharing(transaction, { ...INITIAL_SHARING, isEnabled: true, accountId });
        });
    };

    const requestDeletion = async () => {
        if (!(await ensureSignIn())) {
            return false;
        }
        if ((await dropbox.getStatus()).accountId !== sharing.accountId) {
            const message = "Connect the Dropbox account that you shared with, then try again.";
            throw new UserFacingError("other-account", message);
        }
        await session.client.DELETE("/account").catch(error => {
            if (error.code !== "account_deleted") {
                throw error;
            }
        });
        return true;
    };

    /** A start fails while the secure store is locked, so each later occasion tries again. */
    const resumeEngine = () => (engine ? enqueue(() => {}) : restartEngine());

    const unsubscribers = [
        dropbox.subscribe(() => {
            // At once, as the Dropbox client already holds the next account's tokens.
            engine?.stop();
            restartEngine().catch(reportFailure);
        }),
        platform.appState.subscribe(state => {
            if (state === "active") {
                resumeEngine().catch(reportFailure);
            }
        }),
    ];
    restartEngine().catch(reportFailure);

    return {
        getStatus: statusStore.getStatus,
        subscribe: statusStore.subscribe,

        /** The authorized `ServerClient`, usable while sharing is on; null without a server. */
        serverClient: hasServer ? session.client : null,

        /** Calls `listener` after each complete pull and push through the server. */
        subscribeToServerSync: serverSyncs.subscribe,

        /**
         * Turns sharing on, unless the seller cancels the sign-in. For another account than last
         * time, nothing is sent before `confirmAccountChange(email)` resolves to true.
         */
        startSharing: async confirmAccountChange => {
            if (await ensureSignIn()) {
                await enableSharing(confirmAccountChange);
            }
        },

        /** Like `startSharing`, but always signs in to Dropbox again. */
        reconnect: async confirmAccountChange => {
            if (await dropbox.connect()) {
                await enableSharing(confirmAccountChange);
            }
        },

        stopSharing: () => updateSharing({ isEnabled: false }),

        /** Resolves when each transport has succeeded or failed, which the status then shows. */
        syncNow: async () => {
            await resumeEngine()
                .then(() => engine?.syncNow())
                .catch(reportFailure);
            await enqueue(statusStore.refresh);
        },

        /** Also turns sharing off on every device. Resolves to false if the sign-in is cancelled. */
        deleteServerData: async () => {
            isDeletingServerData = true;
            const isDeleted = await requestDeletion().finally(() => (isDeletingServerData = false));
            if (isDeleted) {
                await handleDeletedAccount();
            }
            return isDeleted;
        },

        stop: async () => {
            isStopped = true;
            unsubscribers.forEach(unsubscribe => unsubscribe());
            await restartEngine();
            await statusStore.stop();
        },
    };
};
