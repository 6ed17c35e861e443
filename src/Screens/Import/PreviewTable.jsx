import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { spacing } from "../../Config/theme";
import { useFontScale } from "../../Hooks/useSystemText";
import { useTheme } from "../../Hooks/useTheme";
import { readCellText } from "../../Services/Import/reading/cellText";

export const PREVIEW_ROW_COUNT = 20;

const MAX_COLUMN_COUNT = 100;
const MAX_CHARACTER_COUNT = 20;
const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 6;

const LEADING_ROLES = ["date", "type", "item", "title", "price", "lineTotal", "quantity"];

/** A header may take two lines, so half of it must fit. */
const countCharacters = (header, texts) => {
    const lengths = [...header.split(" "), ...texts].map(text => text.length);
    return Math.min(MAX_CHARACTER_COUNT, Math.max(header.length * 0.6, ...lengths));
};

/** Returns the columns that have a value in the first rows, those of LEADING_ROLES first. */
const listColumns = ({ headers, rows, rowNumbers }, columnMap) => {
    const indexes = new Set([
        ...LEADING_ROLES.flatMap(role => columnMap[role] ?? []),
        ...headers.keys(),
    ]);
    const readColumn = index => ({
        header: headers[index],
        texts: rows
            .slice(0, PREVIEW_ROW_COUNT)
            .map(cells => readCellText(cells[index]).split("\n")[0]),
    });
    return [
        { header: "Row", texts: rowNumbers.slice(0, PREVIEW_ROW_COUNT).map(String) },
        ...[...indexes]
            .slice(0, MAX_COLUMN_COUNT)
            .map(readColumn)
            .filter(column => column.texts.some(Boolean)),
    ];
};

/** The first rows of `table`, scrolling sideways. */
export const PreviewTable = ({ table, columnMap }) => {
    const { colors } = useTheme();
    const fontScale = useFontScale();
    const columns = listColumns(table, columnMap).map(({ header, texts }) => ({
        header,
        texts,
        width:
            (countCharacters(header, texts) + 1) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
    }));

    const renderRow = (rowIndex, isHeader) => (
        <View
            key={rowIndex}
            role="row"
            style={[
                styles.row,
                { borderTopColor: colors.divider },
                isHeader && { backgroundColor: colors.primaryTint, borderTopWidth: 0 },
            ]}
        >
            {columns.map(({ header, texts, width }, index) => (
                <AppText
                    key={index}
                    role={isHeader ? "columnheader" : "cell"}
                    variant={isHeader ? "captionStrong" : "caption"}
                    tone={index === 0 ? "secondary" : "text"}
                    numberOfLines={isHeader ? 2 : 1}
                    style={[styles.cell, { width }]}
                >
                    {isHeader ? header : texts[rowIndex]}
                </AppText>
            ))}
        </View>
    );

    return (
        <Card style={styles.card}>
            <ScrollView horizontal contentContainerStyle={styles.table}>
                <View role="table" aria-label="First rows of the file" style={styles.table}>
                    {renderRow(-1, true)}
                    {columns[0].texts.map((rowNumber, rowIndex) => renderRow(rowIndex, false))}
                </View>
            </ScrollView>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 0, overflow: "hidden" },
    table: { flexGrow: 1 },
    row: { flexDirection: "row", paddingHorizontal: spacing.sm, borderTopWidth: 1 },
    cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 10 },
});
