import { Button } from "../../Components/Button";
import { Header } from "../../Components/Header";
import { Screen } from "../../Components/Screen";
import { EmptyState } from "../../Components/States/EmptyState";
import { LoadingState } from "../../Components/States/LoadingState";
import { formatCount } from "../../Domain/text";
import { useBackupListing, useDestination } from "../../Hooks/useBackups";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { BackupList } from "./BackupList";
import { TARGET_TILES } from "./backupTexts";
import { FetchErrorState } from "./FetchErrorState";
import { useBackupFilePicker } from "./useBackupFilePicker";

/** Lists the backups of `route.params.targetId`, then the copies saved before earlier restores. */
export const RestoreListScreen = ({ navigation, route }) => {
    const { targetId } = route.params;
    const isUndo = targetId === "undo";
    const listing = useBackupListing(targetId);
    const undoCopies = useBackupListing("undo").data ?? [];
    const destinationName = useDestination(targetId).data?.name;
    const isLoading = listing.isFetching && !listing.isSuccess;
    const hasFiles = listing.isSuccess && listing.data.length > 0;

    const openBackup = file => navigation.navigate("Restore", { file });
    const pickFile = useBackupFilePicker(openBackup);

    const renderContent = () => {
        if (isLoading) {
            return <LoadingState message="Looking for backups…" />;
        }
        if (listing.isError) {
            return (
                <FetchErrorState
                    title="Could not list your backups"
                    error={listing.error}
                    onRetry={listing.refetch}
                    onOpenTargets={navigation.goBack}
                />
            );
        }
        if (!hasFiles) {
            return (
                <EmptyState
                    {...TARGET_TILES[targetId]}
                    title="No backups here yet"
                    message="If you keep a backup somewhere else, restore it from its file."
                >
                    <Button label="Restore from a file" icon="file" onPress={pickFile} />
                </EmptyState>
            );
        }
        const countText = formatCount(listing.data.length, "backup");
        const sections = [
            {
                title: destinationName ? `${countText} in “${destinationName}”` : countText,
                files: isUndo ? [] : listing.data,
            },
            { title: "Saved on this device before a restore", files: undoCopies },
        ];
        return <BackupList sections={sections} onSelect={openBackup} />;
    };

    const title = isUndo ? "Undo a restore" : `${TARGET_LABELS[targetId]} backups`;
    return (
        <Screen
            header={<Header title={title} onBack={navigation.goBack} />}
            isScrollable={!hasFiles}
        >
            {renderContent()}
        </Screen>
    );
};
