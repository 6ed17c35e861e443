import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { Header } from "../../Components/Header";
import { ListRow } from "../../Components/ListRow";
import { Screen } from "../../Components/Screen";
import { Section } from "../../Components/Section";
import { EmptyState } from "../../Components/States/EmptyState";
import { QueryState } from "../../Components/States/QueryState";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useImportHistory, useUndoImport } from "../../Hooks/useImportHistory";

const formatCounts = ({ addedCount, skippedCount, failedCount }) =>
    [
        formatCount(addedCount, "added", "added"),
        skippedCount > 0 && formatCount(skippedCount, "skipped", "skipped"),
        failedCount > 0 && formatCount(failedCount, "failed", "failed"),
    ]
        .filter(Boolean)
        .join(" · ");

const HistoryRow = ({ entry }) => {
    const { formatDate, formatTime } = useFormatters();
    const { requestUndo, isUndoing } = useUndoImport();
    const { importedAt, undoneAt } = entry;
    const icon = entry.target === "items" ? "tag" : "file-text";
    const outcome = undoneAt ? `Undone ${formatDate(undoneAt)}` : formatCounts(entry);
    return (
        <View>
            <ListRow
                icon={undoneAt ? "rotate-ccw" : icon}
                tone={undoneAt || entry.addedCount === 0 ? "secondary" : "profit"}
                title={entry.fileName}
                titleLineCount={2}
                subtitle={`${formatDate(importedAt)}, ${formatTime(importedAt)}\n${outcome}`}
            />
            {entry.canUndo && (
                <Button
                    label="Undo import"
                    variant="tinted"
                    isCompact
                    isLoading={isUndoing}
                    onPress={() => requestUndo(entry)}
                    style={styles.undoButton}
                />
            )}
        </View>
    );
};

export const ImportHistoryScreen = ({ navigation }) => {
    const historyQuery = useImportHistory();
    const emptyState = (
        <EmptyState
            icon="clock"
            title="No imports yet"
            message="Files that you import on this device are listed here, and the latest can be undone."
        >
            <Button
                label="Import a file"
                icon="download"
                onPress={() => navigation.popTo("Import")}
            />
        </EmptyState>
    );
    return (
        <Screen header={<Header title="Import history" onBack={navigation.goBack} />}>
            <QueryState
                query={historyQuery}
                errorTitle="Could not load your imports"
                empty={emptyState}
            >
                {entries => (
                    <Section
                        title="On this device"
                        note="Only the latest import that changed your records can be undone."
                    >
                        <ListCard>
                            {entries.map(entry => (
                                <HistoryRow key={entry.id} entry={entry} />
                            ))}
                        </ListCard>
                    </Section>
                )}
            </QueryState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    undoButton: { marginBottom: spacing.md },
});
