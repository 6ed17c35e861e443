import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { ListRow } from "../../Components/ListRow";
import { spacing } from "../../Config/theme";
import { useBackupListing } from "../../Hooks/useBackups";
import { useFormatters } from "../../Hooks/useFormatters";
import { useFontScale } from "../../Hooks/useSystemText";
import { useToday } from "../../Hooks/useToday";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { describeLastBackup, TARGET_TILES } from "./backupTexts";

/** With less room, as under large text, the button wraps below the name. */
const MIN_ROW_WIDTH = 140;

const UNAVAILABLE_SUBTITLES = {
    "no-directory": "No folder chosen",
    "permission-denied": "No access",
    disconnected: "Not connected",
    "not-configured": "Not set up in this version of the app",
};

const getButtonProps = (targetId, isReady, actions) => {
    if (targetId === "local") {
        const label = isReady ? "Change" : "Choose";
        return { label, "aria-label": `${label} folder`, onPress: actions.connect };
    }
    const label = isReady ? "Disconnect" : "Connect";
    return {
        label,
        "aria-label": `${label} ${TARGET_LABELS[targetId]}`,
        onPress: isReady ? actions.disconnect : actions.connect,
    };
};

/** Before this device's first backup to a target, its files show whether another device made one. */
const useSubtitle = (targetId, { destination: { state, id }, lastBackupAt }) => {
    const formatters = useFormatters();
    const today = useToday();
    const listing = useBackupListing(targetId, {
        destinationId: id,
        enabled: state === "ready" && !lastBackupAt,
    });

    if (state !== "ready") {
        return UNAVAILABLE_SUBTITLES[state];
    }
    const time = lastBackupAt ?? listing.data?.[0]?.createdAt;
    if (time) {
        return describeLastBackup(time, formatters, today);
    }
    return listing.isSuccess ? "No backup yet" : "No backup from this device";
};

/** A target's name and last backup, with the button that connects, changes or disconnects it. */
export const TargetHeading = ({ targetId, status, actions }) => {
    const subtitle = useSubtitle(targetId, status);
    const fontScale = useFontScale();
    const { state } = status.destination;
    const isReady = state === "ready";

    return (
        <View style={styles.container}>
            <ListRow
                {...TARGET_TILES[targetId]}
                title={TARGET_LABELS[targetId]}
                subtitle={subtitle}
                style={[styles.row, { flexBasis: MIN_ROW_WIDTH * fontScale }]}
            />
            {state !== "not-configured" && (
                <Button
                    {...getButtonProps(targetId, isReady, actions)}
                    variant={isReady ? "text" : "tinted"}
                    isCompact
                    isLoading={["connect", "disconnect"].includes(actions.runningAction)}
                    isDisabled={status.isRunning}
                    style={styles.button}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm,
    },
    // Yoga ignores the basis of a lone child that both grows and shrinks, so it would never wrap.
    row: { flexGrow: 1, maxWidth: "100%" },
    button: { marginVertical: spacing.xs },
});
