import { getErrorMessage } from "../../Domain/errors";
import { useSyncMutation } from "../../Hooks/useSync";
import { confirmAction } from "../../Stores/dialogStore";
import { showToast } from "../../Stores/toastStore";

const confirmAccountChange = email =>
    confirmAction({
        icon: "users",
        title: "Share with a different account?",
        message: `This device last shared with another Dropbox account. Its records will be sent to ${email} and combined with any that are already there.`,
        confirmLabel: "Share",
        cancelLabel: "Don’t share",
    });

const confirmDeletion = () =>
    confirmAction({
        title: "Delete your data on the server?",
        message:
            "Sharing turns off on all your devices. The records on them and the files in your Dropbox stay.",
        confirmLabel: "Delete",
        isDestructive: true,
    });

const deleteServerData = async sync => {
    if ((await confirmDeletion()) && (await sync.deleteServerData())) {
        showToast({ message: "Your data on the server was deleted" });
    }
};

const useReportedMutation = (run, failureText) =>
    useSyncMutation(run, {
        onError: error => {
            const fallback = `${failureText} Check your connection and try again.`;
            showToast({ message: getErrorMessage(error, fallback), isError: true });
        },
    });

/** Returns a mutation for each sharing action. */
export const useSharingActions = () => ({
    setSharing: useReportedMutation(
        (sync, isOn) => (isOn ? sync.startSharing(confirmAccountChange) : sync.stopSharing()),
        "Could not change sharing.",
    ),
    reconnect: useReportedMutation(
        sync => sync.reconnect(confirmAccountChange),
        "Could not connect to Dropbox.",
    ),
    deleteServerData: useReportedMutation(deleteServerData, "Could not delete your data."),
    syncNow: useSyncMutation(sync => sync.syncNow()),
});
