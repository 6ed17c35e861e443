import { AppText } from "../../Components/AppText";
import { ListCard } from "../../Components/Card";
import { Header } from "../../Components/Header";
import { ListRow } from "../../Components/ListRow";
import { Screen } from "../../Components/Screen";
import { useBackupListing } from "../../Hooks/useBackups";
import { BACKUP_TARGET_IDS } from "../../Services/Backup/backupTargets";
import { TARGET_TILES } from "./backupTexts";
import { ExportRow } from "./ExportRow";
import { TargetCard } from "./TargetCard";
import { useBackupFilePicker } from "./useBackupFilePicker";

export const BackupScreen = ({ navigation }) => {
    const undoCopies = useBackupListing("undo").data ?? [];
    const pickFile = useBackupFilePicker(file => navigation.navigate("Restore", { file }));

    return (
        <Screen header={<Header title="Backup and restore" onBack={navigation.goBack} />}>
            {BACKUP_TARGET_IDS.map(targetId => (
                <TargetCard key={targetId} targetId={targetId} />
            ))}
            <ListCard>
                <ExportRow />
                <ListRow
                    icon="file"
                    tone="secondary"
                    title="Restore from a file"
                    subtitle="After a reinstall, or on a new phone"
                    onPress={pickFile}
                />
                {undoCopies.length > 0 && (
                    <ListRow
                        {...TARGET_TILES.undo}
                        title="Undo a restore"
                        subtitle="Go back to what you had before"
                        onPress={() => navigation.navigate("RestoreList", { targetId: "undo" })}
                    />
                )}
            </ListCard>
            <AppText variant="caption" tone="secondary" align="center">
                A backup holds your records, items and settings. Your password does not protect it,
                so keep it somewhere private.
            </AppText>
        </Screen>
    );
};
