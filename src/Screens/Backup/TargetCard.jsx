import { StyleSheet, View } from "react-native";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { SwitchRow } from "../../Components/SwitchRow";
import { radius, spacing } from "../../Config/theme";
import { useTargetStatus } from "../../Hooks/useBackups";
import { useSyncStatus } from "../../Hooks/useSync";
import { getProblemMessage } from "../../Services/Backup/backupErrors";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { SharingRow } from "../Sync/SharingRow";
import { TARGET_TILES } from "./backupTexts";
import { TargetButtons } from "./TargetButtons";
import { TargetHeading } from "./TargetHeading";
import { useTargetActions } from "./useTargetActions";

const getNotice = (targetId, { destination, failureMessage, isRunning }, errorMessage) => {
    if (errorMessage) {
        return { variant: "error", message: errorMessage };
    }
    if (destination.state === "permission-denied") {
        return { variant: "warning", message: getProblemMessage(destination.state, targetId) };
    }
    if (failureMessage && !isRunning) {
        return { variant: "error", title: "The last backup failed", message: failureMessage };
    }
    if (destination.isRemovedWithApp) {
        const message =
            "This folder is deleted if you uninstall Marginbook. Export a backup file to keep a copy elsewhere.";
        return { variant: "warning", message };
    }
    return null;
};

export const TargetCard = ({ targetId }) => {
    const { data: status, isError, refetch } = useTargetStatus(targetId);
    const actions = useTargetActions(targetId);
    const isShared = useSyncStatus()?.isEnabled;
    const label = TARGET_LABELS[targetId];

    if (isError || !status) {
        return (
            <ListCard role="group" aria-label={label}>
                <ListRow
                    {...TARGET_TILES[targetId]}
                    title={label}
                    subtitle={isError ? "Could not be checked" : "Checking…"}
                    right={isError && <Button label="Retry" variant="text" onPress={refetch} />}
                />
            </ListCard>
        );
    }

    const isReady = status.destination.state === "ready";
    const notice = getNotice(targetId, status, actions.errorMessage);

    return (
        <ListCard role="group" aria-label={label}>
            <View>
                <TargetHeading targetId={targetId} status={status} actions={actions} />
                {notice && <Banner {...notice} style={styles.notice} />}
            </View>
            {status.supportsAutomatic && (isReady || status.isAutomatic) && (
                <SwitchRow
                    title="Back up when I leave the app"
                    value={status.isAutomatic}
                    onChange={actions.setAutomatic}
                />
            )}
            {targetId === "dropbox" && (isReady || isShared) && <SharingRow />}
            {isReady && <TargetButtons targetId={targetId} status={status} actions={actions} />}
        </ListCard>
    );
};

const styles = StyleSheet.create({
    notice: { marginBottom: spacing.md, paddingHorizontal: spacing.md, borderRadius: radius.field },
});
