import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../Components/Banner";
import { useBackupListing, useBackupNotices } from "../../Hooks/useBackups";
import { useServices } from "../../Hooks/useServices";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { showErrorToast } from "../../Stores/toastStore";

const getReminderTexts = (lastBackupAt, hasRestored) => {
    if (!lastBackupAt && hasRestored) {
        return {
            title: "Keep backing up",
            message: "This device has made no backup of its own",
            actionLabel: "Set up",
        };
    }
    return {
        title: lastBackupAt ? "No backup in 30 days" : "No backup yet",
        message: "Keep your sales safe",
        actionLabel: "Back up",
    };
};

const Reminder = ({ lastBackupAt, ...bannerProps }) => {
    // Each restore leaves a copy that undoes it.
    const undoCopies = useBackupListing("undo");
    return undoCopies.isPending ? null : (
        <Banner
            icon="shield"
            {...getReminderTexts(lastBackupAt, undoCopies.data?.length > 0)}
            {...bannerProps}
        />
    );
};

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
        <Reminder
            lastBackupAt={reminder.lastBackupAt}
            onAction={openBackupScreen}
            onDismiss={() => backup.dismissReminder().catch(showErrorToast)}
        />
    ) : null;
};
