import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { Divider } from "../../Components/Divider";
import { ListRow } from "../../Components/ListRow";
import { Sheet } from "../../Components/Overlays/Sheet";
import { Section } from "../../Components/Section";
import { Tile } from "../../Components/Tile";
import { VirtualList } from "../../Components/VirtualList";
import { spacing } from "../../Config/theme";
import { formatCount, formatInteger } from "../../Domain/text";
import { readFirstText } from "../../Services/Import/reading/cellText";
import { shortenText } from "../../Services/Import/values/shortenText";

const INLINE_FAILURE_COUNT = 5;
const MAX_VALUE_LENGTH = 60;

const OutcomeRow = ({ rowNumber, tone, title, subtitle }) => (
    <ListRow
        accessible
        role="group"
        aria-label={[`Row ${rowNumber}`, title, subtitle].filter(Boolean).join(", ")}
        left={<Tile text={String(rowNumber)} tone={tone} />}
        title={title}
        titleLineCount={2}
        subtitle={subtitle}
    />
);

const FailureRow = ({ failure: { rowNumber, reason, column, value } }) => {
    const quotedValue = `“${shortenText(value, MAX_VALUE_LENGTH)}”`;
    const subtitle = column
        ? `${value ? quotedValue : "Nothing"} in ${column}`
        : value && quotedValue;
    return <OutcomeRow rowNumber={rowNumber} tone="loss" title={reason} subtitle={subtitle} />;
};

const RowsSheet = ({ title, rows, renderRow, onClose }) => (
    <Sheet title={title} isScrollable={false} isFullHeight onClose={onClose}>
        <VirtualList
            data={rows}
            keyExtractor={row => String(row.rowNumber)}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.list}
        />
    </Sheet>
);

export const FailedRowsSection = ({ failures, onShare }) => {
    const [isListOpen, setIsListOpen] = useState(false);
    const renderFailure = failure => <FailureRow key={failure.rowNumber} failure={failure} />;
    return (
        <Section title="Failed rows">
            <ListCard>
                {failures.slice(0, INLINE_FAILURE_COUNT).map(renderFailure)}
                {failures.length > INLINE_FAILURE_COUNT && (
                    <ListRow
                        title={`See all ${formatInteger(failures.length)}`}
                        titleTone="primary"
                        onPress={() => setIsListOpen(true)}
                    />
                )}
                <Button
                    label="Share as CSV to fix"
                    icon="share"
                    variant="text"
                    isCompact
                    onPress={onShare}
                />
            </ListCard>
            {isListOpen && (
                <RowsSheet
                    title="Failed rows"
                    rows={failures}
                    renderRow={renderFailure}
                    onClose={() => setIsListOpen(false)}
                />
            )}
        </Section>
    );
};

export const SkippedRowsSection = ({ skippedRows, table, columnMap }) => {
    const [openReason, setOpenReason] = useState(null);
    const countsByReason = new Map();
    skippedRows.forEach(({ reason }) =>
        countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1),
    );

    const renderSkippedRow = ({ rowNumber, rowIndex }) => {
        const readRoles = roles =>
            roles.map(role => readFirstText(table.rows[rowIndex], columnMap[role])).filter(Boolean);
        const [title = "No item"] = readRoles(["item", "title", "type", "handle", "orderId"]);
        const details = [
            ...readRoles(["date"]),
            ...readRoles(["price", "lineTotal", "net"]).slice(0, 1),
        ];
        return (
            <OutcomeRow
                rowNumber={rowNumber}
                tone="primary"
                title={title}
                subtitle={details.join(" · ")}
            />
        );
    };

    return (
        <Section title="Skipped rows">
            <ListCard>
                {[...countsByReason].map(([reason, count]) => (
                    <ListRow
                        key={reason}
                        title={reason}
                        value={formatCount(count, "row")}
                        onPress={() => setOpenReason(reason)}
                    />
                ))}
            </ListCard>
            {openReason && (
                <RowsSheet
                    title={`Skipped: ${openReason}`}
                    rows={skippedRows.filter(row => row.reason === openReason)}
                    renderRow={renderSkippedRow}
                    onClose={() => setOpenReason(null)}
                />
            )}
        </Section>
    );
};

const styles = StyleSheet.create({
    list: { paddingHorizontal: spacing.lg },
});
