import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card, ListCard } from "../../Components/Card";
import { FigureText } from "../../Components/FigureText";
import { ListRow } from "../../Components/ListRow";
import { Section } from "../../Components/Section";
import { Tile } from "../../Components/Tile";
import { spacing } from "../../Config/theme";
import { createMoneyFormatters } from "../../Domain/Money/moneyFormatters";
import { formatInteger } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useToday } from "../../Hooks/useToday";
import { TARGET_LABELS } from "../../Services/Backup/backupTargets";
import { describeDifference, formatBackupTime, formatFileSize, TARGET_TILES } from "./backupTexts";

const DIFFERENCE_ROWS = [
    { countName: "addedCount", icon: "plus", tone: "profit", subtitle: "Will be brought back" },
    {
        countName: "changedCount",
        icon: "edit-2",
        tone: "warning",
        subtitle: "Will be changed back",
    },
    { countName: "removedCount", icon: "minus", tone: "loss", subtitle: "Will be removed" },
];

const FileCard = ({ file }) => {
    const formatters = useFormatters();
    const today = useToday();
    const { targetId, createdAt, name, size } = file;
    return (
        <Card style={styles.fileCard}>
            <Tile {...(TARGET_TILES[targetId] ?? { icon: "file" })} size={48} />
            <View style={styles.fileTexts}>
                <AppText role="heading" variant="title">
                    {createdAt ? formatBackupTime(createdAt, formatters, today) : name}
                </AppText>
                <AppText variant="caption" tone="secondary">
                    {`${TARGET_LABELS[targetId] ?? "From a file"} · ${formatFileSize(size)}`}
                </AppText>
            </View>
        </Card>
    );
};

const ValueRow = ({ title, value }) => (
    <ListRow
        accessible
        role="group"
        aria-label={`${title}, ${value}`}
        title={title}
        right={
            <FigureText align="right" style={styles.value}>
                {value}
            </FigureText>
        }
        style={styles.valueRow}
    />
);

/** What a backup holds, and what restoring it would change. */
export const RestoreSummary = ({ file, summary }) => {
    const { formatDate } = useFormatters();
    const { formatMoney, formatSignedMoney } = createMoneyFormatters(summary.currency);
    const { totals, lastSoldAt, itemCount } = summary;
    const differences = DIFFERENCE_ROWS.map(({ countName, ...row }) => ({
        ...row,
        title: describeDifference(summary, countName),
    })).filter(row => row.title);

    return (
        <>
            <FileCard file={file} />
            <Section title="In this backup">
                <ListCard>
                    <ValueRow title="Records" value={formatInteger(totals.recordCount)} />
                    {lastSoldAt && (
                        <ValueRow title="Latest record" value={formatDate(lastSoldAt)} />
                    )}
                    <ValueRow title="Sales" value={formatMoney(totals.amount)} />
                    <ValueRow title="Profit" value={formatSignedMoney(totals.profit)} />
                    <ValueRow title="Items" value={formatInteger(itemCount)} />
                </ListCard>
            </Section>
            <Section
                title="If you restore it"
                note="Settings and channel fees are restored too. What you have now is saved first, so you can undo this."
            >
                <ListCard>
                    {differences.map(row => (
                        <ListRow key={row.subtitle} {...row} />
                    ))}
                    {differences.length === 0 && (
                        <ListRow
                            icon="check"
                            tone="profit"
                            title="No record or item will change"
                            subtitle="They already match this backup"
                        />
                    )}
                </ListCard>
            </Section>
        </>
    );
};

const styles = StyleSheet.create({
    fileCard: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    fileTexts: { flex: 1 },
    value: { maxWidth: "60%" },
    valueRow: { minHeight: 44 },
});
