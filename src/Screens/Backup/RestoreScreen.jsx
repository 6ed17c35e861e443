import { usePreventRemove } from "@react-navigation/native";
import { Button } from "../../Components/Button";
import { Header } from "../../Components/Header";
import { Screen } from "../../Components/Screen";
import { EmptyState } from "../../Components/States/EmptyState";
import { ErrorState } from "../../Components/States/ErrorState";
import { LoadingState } from "../../Components/States/LoadingState";
import { getErrorMessage } from "../../Domain/errors";
import { formatCount } from "../../Domain/text";
import { useApplyRestore } from "../../Hooks/useBackups";
import { usePreparedRestore } from "../../Hooks/usePreparedRestore";
import { useSyncStatus } from "../../Hooks/useSync";
import { REFUSAL_MESSAGES } from "../../Services/Backup/validateBackupFile";
import { confirmAction } from "../../Stores/dialogStore";
import { useSalesViewStore } from "../../Stores/salesViewStore";
import { describeDifference } from "./backupTexts";
import { FetchErrorState } from "./FetchErrorState";
import { RefusedFileState } from "./RefusedFileState";
import { RestoreSummary } from "./RestoreSummary";
import { useBackupFilePicker } from "./useBackupFilePicker";

const confirmRestore = (summary, isShared) => {
    const removedText = describeDifference(summary, "removedCount") ?? "No records";
    const sharingText = isShared ? " Your other devices will follow." : "";
    return confirmAction({
        icon: "rotate-ccw",
        title: "Replace your data with this backup?",
        message: `${removedText} will be removed.${sharingText} You can undo this afterwards.`,
        confirmLabel: "Replace data",
        isDestructive: true,
    });
};

/** Checks `route.params.file`, a listed or picked backup, and restores it after a confirmation. */
export const RestoreScreen = ({ navigation, route }) => {
    const { file } = route.params;
    const { preparedRestore, error, retry } = usePreparedRestore(file);
    const restore = useApplyRestore();
    const isShared = useSyncStatus()?.isEnabled;
    const isUndo = file.targetId === "undo";
    const isPicked = !file.targetId;

    const openFile = otherFile => navigation.replace("Restore", { file: otherFile });
    const pickFile = useBackupFilePicker(openFile);

    // The restore cannot be stopped, and its result and undo are shown here.
    usePreventRemove(restore.isPending, () => {});

    const startRestore = async () => {
        if (await confirmRestore(preparedRestore.summary, isShared)) {
            restore.mutate(preparedRestore);
        }
    };

    // The current month may be empty, which would look like a failed restore.
    const showAllSales = () => {
        useSalesViewStore.getState().showPeriod("all");
        navigation.popTo("Sales");
    };

    const renderContent = () => {
        if (error && (isPicked || error.code in REFUSAL_MESSAGES)) {
            return (
                <RefusedFileState
                    error={error}
                    actionLabel={isPicked ? "Choose another file" : "Choose another backup"}
                    onAction={isPicked ? pickFile : navigation.goBack}
                />
            );
        }
        if (error) {
            return (
                <FetchErrorState
                    title="Could not open this backup"
                    error={error}
                    onRetry={retry}
                    onOpenTargets={() => navigation.popTo("Backup")}
                />
            );
        }
        if (!preparedRestore || restore.isPending) {
            return (
                <LoadingState message={preparedRestore ? "Restoring…" : "Opening the backup…"} />
            );
        }
        if (restore.isError) {
            return (
                <ErrorState
                    title="Nothing was restored"
                    message={`${getErrorMessage(restore.error)} Your records have not been changed.`}
                    onRetry={startRestore}
                />
            );
        }
        if (restore.isSuccess) {
            const { recordCount } = preparedRestore.summary.totals;
            return (
                <EmptyState
                    icon="check"
                    tone="profit"
                    title={isUndo ? "Restore undone" : "Backup restored"}
                    message={`You now have ${formatCount(recordCount, "record")}. What you had before is saved on this device.`}
                >
                    <Button label="Undo" variant="tinted" onPress={() => openFile(restore.data)} />
                    <Button label="View sales" onPress={showAllSales} />
                </EmptyState>
            );
        }
        return <RestoreSummary file={file} summary={preparedRestore.summary} />;
    };

    return (
        <Screen
            header={
                <Header title={isUndo ? "Undo a restore" : "Restore"} onBack={navigation.goBack} />
            }
            footer={
                preparedRestore &&
                restore.isIdle && <Button label="Restore this backup" onPress={startRestore} />
            }
        >
            {renderContent()}
        </Screen>
    );
};
