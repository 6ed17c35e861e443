import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../../Domain/errors";
import { useServices } from "../../Hooks/useServices";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { confirmAction } from "../../Stores/dialogStore";
import { showToast } from "../../Stores/toastStore";

/** Returns a target card's actions, the name of the one that is running, and its last error. */
export const useTargetActions = targetId => {
    const { backup, sync } = useServices();
    const label = TARGET_LABELS[targetId];

    const operations = {
        connect: () => backup.connectTarget(targetId),
        setAutomatic: isEnabled => backup.setAutomatic(targetId, isEnabled),
        backUp: async () => {
            await backup.backUpNow(targetId);
            const destinationText = targetId === "local" ? "your device folder" : label;
            showToast({ message: `Backup saved to ${destinationText}` });
        },
        disconnect: async () => {
            if (targetId === "dropbox") {
                await sync.stopSharing();
            }
            const { isRevoked } = await backup.disconnectTarget(targetId);
            showToast({
                message: isRevoked
                    ? `${label} disconnected`
                    : `Disconnected, but ${label} could not be told. Remove Marginbook in your account there.`,
            });
        },
    };
    const mutation = useMutation({ mutationFn: ({ name, value }) => operations[name](value) });

    const confirmDisconnect = async () => {
        const isConfirmed = await confirmAction({
            title: `Disconnect ${label}?`,
            message:
                targetId === "dropbox"
                    ? "Automatic backups and sharing will stop. Your records and the backups in Dropbox stay."
                    : "Your other devices will have to connect again too. Your records and the backups in Google Drive stay.",
            confirmLabel: "Disconnect",
            isDestructive: true,
        });
        if (isConfirmed) {
            mutation.mutate({ name: "disconnect" });
        }
    };

    return {
        runningAction: mutation.isPending ? mutation.variables.name : null,
        errorMessage: mutation.error && getErrorMessage(mutation.error),
        connect: () => mutation.mutate({ name: "connect" }),
        backUp: () => mutation.mutate({ name: "backUp" }),
        setAutomatic: value => mutation.mutate({ name: "setAutomatic", value }),
        disconnect: confirmDisconnect,
    };
};
