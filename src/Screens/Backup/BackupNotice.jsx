import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../Components/Banner";
import { useBackupNotices } from "../../Hooks/useBackups";
import { useServices } from "../../Hooks/useServices";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { showErrorToast } from "../../Stores/toastStore";

/** The home screen's banners: failed automatic backups, or else the reminder to make one. */
export const BackupNotice = () => {
    const navigation = useNavigation();
    const { backup } = useServices();
    const { failures = [], reminder } = useBackupNotices().data ?? {};
    const openBackupScreen = () => navigation.navigate("Backup");

    if (failures.length > 0) {
        return failures.map(({ targetId, message, isResolved }) => (
            <Banner
                key={targetId}
                variant={isResolved ? "info" : "error"}
                title={`${TARGET_LABELS[targetId]} backup failed`}
                message={isResolved ? "It has been tried again and is now saved." : message}
                actionLabel="View"
                onAction={isResolved ? undefined : openBackupScreen}
                onDismiss={() => backup.dismissFailure(targetId).catch(showErrorToast)}
            />
        ));
    }
    return reminder ? (
        <Banner
            icon="shield"
            title={reminder.lastBackupAt ? "No backup in 30 days" : "No backup yet"}
            message="Keep your sales safe"
            actionLabel="Back up"
            onAction={openBackupScreen}
            onDismiss={() => backup.dismissReminder().catch(showErrorToast)}
        />
    ) : null;
};
