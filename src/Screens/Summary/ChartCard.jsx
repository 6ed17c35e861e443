import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { MoneyText } from "../../Components/MoneyText";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { LARGE_FONT_SCALE, radius, spacing } from "../../Config/theme";
import { useFormatters } from "../../Hooks/useFormatters";
import { useFontScale } from "../../Hooks/useSystemText";
import { useTheme } from "../../Hooks/useTheme";
import { TrendChart } from "./TrendChart";

const TYPE_OPTIONS = [
    { value: "bar", label: "Bar chart", icon: "bar-chart-2" },
    { value: "line", label: "Line chart", icon: "trending-up" },
];

/** A figure shrinks to about this width a character; past that, the two figures stack. */
const MIN_CHARACTER_WIDTH = 7;

const LegendFigure = ({ label, amount, dotTone, isColored = false }) => {
    const { colors } = useTheme();
    const { formatMoney } = useFormatters();
    const fontScale = useFontScale();
    const text = formatMoney(amount);
    return (
        <View
            accessible
            role="group"
            aria-label={`Total ${label.toLowerCase()} ${text}`}
            style={[styles.figure, { flexBasis: text.length * MIN_CHARACTER_WIDTH * fontScale }]}
        >
            <View style={styles.legend}>
                <View style={[styles.dot, { backgroundColor: colors[dotTone] }]} />
                <AppText
                    variant="caption"
                    tone="secondary"
                    maxFontSizeMultiplier={LARGE_FONT_SCALE}
                >
                    {label}
                </AppText>
            </View>
            <MoneyText amount={amount} variant="title" isColored={isColored} />
        </View>
    );
};

/** The range's totals above their chart. `emptyNotice` replaces a chart without records. */
export const ChartCard = ({ summary, type, onChangeType, emptyNotice }) => {
    const { totals, periods } = summary;
    return (
        <Card style={styles.card}>
            <View style={styles.heading}>
                <View style={styles.figures}>
                    <LegendFigure label="Sales" amount={totals.amount} dotTone="chartSales" />
                    <LegendFigure
                        label="Profit"
                        amount={totals.profit}
                        dotTone="chartProfit"
                        isColored
                    />
                </View>
                <SegmentedControl
                    label="Chart type"
                    options={TYPE_OPTIONS}
                    value={type}
                    onChange={onChangeType}
                />
            </View>
            {periods && <TrendChart type={type} summary={summary} emptyNotice={emptyNotice} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    figures: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
    figure: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
    legend: { flexDirection: "row", alignItems: "center", gap: 6 },
    dot: { width: 8, height: 8, borderRadius: radius.pill },
});
