const isSignInRefused = ({ error }) => error?.code === "reconnect_required";

/** Returns what only the seller can resolve, most urgent first, or null. */
const findRequiredAction = ({ sharing, account, transports }) => {
    if (!sharing.isEnabled || account === null) {
        return null;
    }
    if (account.state !== "connected") {
        return "reconnect";
    }
    if (account.accountId !== sharing.accountId) {
        return "confirm-account";
    }
    if (transports.some(isSignInRefused)) {
        return "reconnect";
    }
    return transports.some(transport => transport.needsUpdate) ? "update" : null;
};

/** A transfer of several pages has progress until one transport has finished it. */
const findProgress = transports => {
    const progresses = transports.map(({ progress }) => progress).filter(value => value !== null);
    const isOneFinished = transports.some(({ isRunning, error }) => !isRunning && !error);
    return progresses.length === 0 || isOneFinished ? null : Math.max(...progresses);
};

const findLastSyncAt = transports =>
    transports.reduce(
        (latest, { lastSyncAt }) => (latest === null || lastSyncAt > latest ? lastSyncAt : latest),
        null,
    );

/**
 * Returns the status that the UI shows. `pendingCount` counts the changes that have reached no
 * transport. `isBehind` leaves out those that are on their way and not yet `isOverdue`.
 */
export const describeSyncStatus = facts => {
    const { sharing, account, transports, pendingCount, isOverdue, isOnline, hasServer } = facts;
    const isUnreachable = !isOnline || transports.every(transport => transport.error);
    return {
        isEnabled: sharing.isEnabled,
        isServerDataDeleted: sharing.isServerDataDeleted,
        canDeleteServerData:
            hasServer && sharing.accountId !== null && !sharing.isServerDataDeleted,
        email: account?.email ?? null,
        isOnline,
        isUnreachable,
        requiredAction: findRequiredAction(facts),
        pendingCount,
        isBehind: pendingCount > 0 && (isUnreachable || isOverdue),
        progress: findProgress(transports),
        lastSyncAt: findLastSyncAt(transports),
        transports: transports.map(transport => ({
            name: transport.name,
            isRunning: transport.isRunning,
            progress: transport.progress,
            error: transport.error,
            needsUpdate: transport.needsUpdate,
            lastSyncAt: transport.lastSyncAt,
            rejectedRecords: transport.rejectedRecords,
            skippedCount: transport.skippedKeys.length,
        })),
    };
};
