import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LARGE_FONT_SCALE, shadows, sizes, spacing, typography } from "../Config/theme";
import { useFormatters } from "../Hooks/useFormatters";
import { useFontScale } from "../Hooks/useSystemText";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { estimateFigureWidth } from "./estimateFigureWidth";
import { Icon } from "./Icon";
import { MoneyText } from "./MoneyText";
import { Touchable } from "./Touchable";

const LABELS = { amount: "Sales", cost: "Cost", profit: "Profit" };
const MEMBERS = Object.keys(LABELS);
const ADD_BUTTON_SIZE = 54;

/** When a column would shrink its figure further than this, the totals become rows. */
const MIN_FIGURE_SCALE = 0.78;

const Total = ({ member, amount, isRow }) => {
    const { formatMoney, getMoneySign } = useFormatters();
    const label = LABELS[member];
    const isKnown = amount !== undefined;

    return (
        <View
            accessible
            role="group"
            aria-label={isKnown ? `Total ${label.toLowerCase()} ${formatMoney(amount)}` : label}
            style={isRow ? styles.row : styles.column}
        >
            <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
                {label}
            </AppText>
            <MoneyText
                amount={amount}
                align={isRow ? "right" : "left"}
                maxFontScale={LARGE_FONT_SCALE}
                isColored={isKnown && member === "profit" && getMoneySign(amount) !== 0}
            />
        </View>
    );
};

const Totals = ({ totals }) => {
    const { formatMoney } = useFormatters();
    const fontSize = typography.amount.fontSize * Math.min(useFontScale(), LARGE_FONT_SCALE);
    const [width, setWidth] = useState(Infinity);
    const columnWidth = (width + spacing.sm) / MEMBERS.length - spacing.sm;
    const isTooWide = member =>
        estimateFigureWidth(formatMoney(totals[member]), fontSize) * MIN_FIGURE_SCALE > columnWidth;
    const isStacked = Boolean(totals) && MEMBERS.some(isTooWide);

    return (
        <View
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={[styles.totals, !isStacked && styles.columns]}
        >
            {MEMBERS.map(member => (
                <Total key={member} member={member} amount={totals?.[member]} isRow={isStacked} />
            ))}
        </View>
    );
};

/** Sales, cost and profit, dashes until `totals` loads, and the add button when `onAdd` is given. */
export const TotalsBar = ({ totals, onAdd }) => {
    const { colors } = useTheme();

    return (
        <View style={styles.bar}>
            <Totals totals={totals} />
            {onAdd && (
                <Touchable
                    aria-label="Add a sale"
                    onPress={onAdd}
                    style={[styles.addButton, { backgroundColor: colors.primary }]}
                >
                    <Icon name="plus" tone="onPrimary" size={26} />
                </Touchable>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.button,
    },
    totals: { flex: 1 },
    columns: { flexDirection: "row", gap: spacing.sm },
    column: { flex: 1 },
    row: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.sm,
    },
    addButton: {
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        // The bar stays as tall as a button, level with the editor's footer on a tablet.
        marginVertical: (sizes.button - ADD_BUTTON_SIZE) / 2,
        borderRadius: ADD_BUTTON_SIZE / 2,
        alignItems: "center",
        justifyContent: "center",
        boxShadow: shadows.floating,
    },
});
