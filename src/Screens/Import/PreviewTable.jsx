import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { MAX_FONT_SCALE, spacing } from "../../Config/theme";
import { useTheme } from "../../Hooks/useTheme";
import { readCellText } from "../../Services/Import/reading/cellText";

export const PREVIEW_ROW_COUNT = 20;

const MAX_COLUMN_COUNT = 100;
const MAX_CHARACTER_COUNT = 26;
const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 10;

/** The first rows of `table`, scrolling sideways. Columns without a value in them are left out. */
export const PreviewTable = ({ table }) => {
    const { colors } = useTheme();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const rowNumbers = table.rowNumbers.slice(0, PREVIEW_ROW_COUNT);
    const readColumn = index =>
        rowNumbers.map(
            (rowNumber, rowIndex) => readCellText(table.rows[rowIndex][index]).split("\n")[0],
        );
    const columns = [
        { header: "Row", texts: rowNumbers.map(String) },
        ...table.headers
            .slice(0, MAX_COLUMN_COUNT)
            .map((header, index) => ({ header, texts: readColumn(index) }))
            .filter(column => column.texts.some(Boolean)),
    ].map(({ header, texts }) => {
        const length = Math.min(
            MAX_CHARACTER_COUNT,
            Math.max(...[header, ...texts].map(text => text.length)),
        );
        return {
            header,
            texts,
            width: (length + 1) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
        };
    });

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
                    numberOfLines={1}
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
                    {rowNumbers.map((rowNumber, rowIndex) => renderRow(rowIndex, false))}
                </View>
            </ScrollView>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 0, overflow: "hidden" },
    table: { flexGrow: 1 },
    row: { flexDirection: "row", paddingHorizontal: spacing.xs, borderTopWidth: 1 },
    cell: { padding: CELL_PADDING },
});
