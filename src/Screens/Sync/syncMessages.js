import { getErrorMessage } from "../../Domain/errors";
import { formatCount } from "../../Domain/text";

const MESSAGES_BY_ERROR_CODE = {
    network: "Can’t be reached right now",
    server: "Not working right now",
    internal: "Not working right now",
    unavailable: "Not working right now",
    "rate-limited": "Busy right now",
    rate_limited: "Busy right now",
    "storage-full": "Your Dropbox is full. Free some space there.",
    unauthorized: "Needs you to reconnect",
    reconnect_required: "Needs you to reconnect",
};

const REQUIRED_ACTION_LABELS = {
    reconnect: "Reconnect to sync",
    "confirm-account": "Sync paused",
    update: "Update to sync",
};

const formatProgress = progress =>
    progress === null ? "Syncing…" : `Syncing… ${Math.floor(progress * 100)}%`;

const formatPendingCount = count => `${formatCount(count, "change")} waiting`;

/** Returns `{label, icon, tone}` for the home header, or null while there is nothing to tell. */
export const describeBadge = ({ requiredAction, progress, isBehind }) => {
    if (requiredAction) {
        const label = REQUIRED_ACTION_LABELS[requiredAction];
        return {
            icon: "alert-triangle",
            tone: "badge",
            label: isBehind ? `Not synced · ${label}` : label,
        };
    }
    if (progress !== null) {
        return { icon: "refresh-cw", tone: "onHeader", label: formatProgress(progress) };
    }
    return isBehind ? { icon: "cloud-off", tone: "badge", label: "Not synced" } : null;
};

/** Returns `{text, tone}` for the line under the switch. `formatAge(instant)` gives "just now". */
export const describeSharing = (status, formatAge) => {
    if (!status.isEnabled) {
        const text = status.isServerDataDeleted
            ? "Off. Your data on the server was deleted."
            : "See the same records on all your devices";
        return { text, tone: "secondary" };
    }
    if (status.requiredAction) {
        return { text: REQUIRED_ACTION_LABELS[status.requiredAction], tone: "warning" };
    }
    if (status.progress === null && status.isBehind) {
        return { text: `Not synced · ${formatPendingCount(status.pendingCount)}`, tone: "warning" };
    }
    if (status.isUnreachable) {
        const text = status.lastSyncAt
            ? `Last synced ${formatAge(status.lastSyncAt)}`
            : "Waiting for a connection";
        return { text, tone: "secondary" };
    }
    return status.progress !== null || status.lastSyncAt === null
        ? { text: formatProgress(status.progress), tone: "primary" }
        : { text: `Synced ${formatAge(status.lastSyncAt)}`, tone: "profit" };
};

/** Returns `{text, tone}` for one transport's row. */
export const describeTransport = (transport, isOnline, formatAge) => {
    const { isRunning, progress, error, needsUpdate, lastSyncAt } = transport;
    if (!isOnline) {
        return { text: "Waiting for a connection", tone: "secondary" };
    }
    if (error && progress === null) {
        const text = MESSAGES_BY_ERROR_CODE[error.code] ?? getErrorMessage(error, "Could not sync");
        return { text, tone: "warning" };
    }
    if (needsUpdate) {
        return { text: "Has changes that need a newer app", tone: "warning" };
    }
    return progress !== null || (isRunning && lastSyncAt === null)
        ? { text: formatProgress(progress), tone: "primary" }
        : { text: lastSyncAt ? `Synced ${formatAge(lastSyncAt)}` : "Waiting", tone: "profit" };
};

const describeRequiredAction = ({ requiredAction, email }) =>
    ({
        reconnect: {
            title: "Reconnect to Dropbox",
            message: "Your sign-in has ended. Your changes are safe on this device.",
        },
        "confirm-account": {
            title: "A different Dropbox account is connected",
            message: `Nothing is sent to ${email} until you agree.`,
        },
        update: {
            title: "Update Marginbook",
            message: "Another device uses a newer version. Its changes arrive after you update.",
        },
    })[requiredAction];

/** Returns the `Banner` props for the overall state. */
export const describeOverview = status => {
    const { isEnabled, isOnline, isUnreachable, isBehind, pendingCount, progress } = status;
    if (!isEnabled) {
        const message = "This device keeps its records to itself.";
        return { icon: "cloud-off", title: "Sharing is off", message };
    }
    if (status.requiredAction) {
        return { variant: "warning", ...describeRequiredAction(status) };
    }
    if (progress !== null || (!isUnreachable && status.lastSyncAt === null)) {
        const message = "You can keep using the app meanwhile.";
        return { icon: "refresh-cw", title: "Syncing your records", message };
    }
    if (isBehind) {
        const occasion = isOnline ? "as soon as possible" : "when you’re back online";
        return {
            variant: "warning",
            icon: "cloud-off",
            title: formatPendingCount(pendingCount),
            message: `Everything is saved on this device and will sync ${occasion}.`,
        };
    }
    if (isUnreachable) {
        const message = "Changes from your other devices will arrive later.";
        return {
            icon: "cloud-off",
            title: isOnline ? "Can’t sync now" : "You’re offline",
            message,
        };
    }
    const message = `Shared with your devices on ${status.email}.`;
    return { variant: "success", title: "Everything is synced", message };
};

/** Returns the `Banner` props for rejected and skipped records. */
export const describeRecordProblems = ({ transports }) => {
    const rejectedCount = Math.max(
        0,
        ...transports.map(transport => transport.rejectedRecords.length),
    );
    const hasSkippedRecords = transports.some(transport => transport.skippedCount > 0);
    return [
        rejectedCount > 0 && {
            title: `The server didn’t accept ${formatCount(rejectedCount, "record")}`,
            message: "Nothing is lost. Your other devices get this through Dropbox instead.",
        },
        hasSkippedRecords && {
            title: "Some changes could not be read",
            message: "They were left out. Make sure every device has the latest Marginbook.",
        },
    ].filter(Boolean);
};
