import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { FigureText } from "../../Components/FigureText";
import { Tile } from "../../Components/Tile";
import { LARGE_FONT_SCALE, radius, spacing } from "../../Config/theme";
import { getDaysRange } from "../../Domain/Dates/periods";
import { formatCount, formatInteger } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useTheme } from "../../Hooks/useTheme";

const CountTile = ({ label, count, tone }) => {
    const { colors } = useTheme();
    const shownTone = count === 0 ? "secondary" : tone;
    return (
        <View
            accessible
            role="group"
            aria-label={`${label} ${count}`}
            style={[styles.count, { backgroundColor: colors[`${shownTone}Tint`] }]}
        >
            <FigureText variant="heading" tone={shownTone} align="center">
                {formatInteger(count)}
            </FigureText>
            <FigureText
                variant="caption"
                maxFontScale={LARGE_FONT_SCALE}
                tone={shownTone}
                align="center"
            >
                {label}
            </FigureText>
        </View>
    );
};

export const ResultCard = ({ result }) => {
    const { formatMoney, formatRange } = useFormatters();
    const { addedCount, skippedCount, failedCount, salesAmount, firstSoldAt, lastSoldAt } = result;
    const hasOnlyFailures = addedCount + skippedCount === 0;

    const describeResult = () => {
        if (firstSoldAt) {
            return `${formatMoney(salesAmount)} in sales, ${formatRange(getDaysRange(firstSoldAt, lastSoldAt))}`;
        }
        if (hasOnlyFailures) {
            return "Check the columns and formats, or fix the rows below";
        }
        return addedCount === 0 ? "There was nothing new to import" : result.fileName;
    };

    return (
        <Card style={styles.card}>
            <Tile
                icon={hasOnlyFailures ? "x" : "check"}
                tone={hasOnlyFailures ? "loss" : "profit"}
                size={64}
                isRound
            />
            <AppText role="heading" variant="heading" align="center">
                {addedCount === 0 ? "No rows added" : `${formatCount(addedCount, "row")} added`}
            </AppText>
            <AppText tone="secondary" align="center">
                {describeResult()}
            </AppText>
            <View style={styles.counts}>
                <CountTile label="Added" count={addedCount} tone="profit" />
                <CountTile label="Skipped" count={skippedCount} tone="primary" />
                <CountTile label="Failed" count={failedCount} tone="loss" />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.xl },
    counts: { flexDirection: "row", alignSelf: "stretch", gap: spacing.md, marginTop: spacing.sm },
    count: {
        flex: 1,
        paddingVertical: 10,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.button,
    },
});
