import { StyleSheet, View } from "react-native";
import { shadows, sizes, spacing } from "../Config/theme";
import { useFormatters } from "../Hooks/useFormatters";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { MoneyText } from "./MoneyText";
import { Touchable } from "./Touchable";

const COLUMNS = { amount: "Sales", cost: "Cost", profit: "Profit" };
const ADD_BUTTON_SIZE = 54;

/** The list's totals, blank until `totals` loads, and the add button when `onAdd` is given. */
export const TotalsBar = ({ totals, onAdd }) => {
    const { colors } = useTheme();
    const { formatMoney, getMoneySign } = useFormatters();
    return (
        <View style={styles.bar}>
            {Object.entries(COLUMNS).map(([member, label]) => (
                <View
                    key={member}
                    accessible
                    role="group"
                    aria-label={
                        totals
                            ? `Total ${label.toLowerCase()} ${formatMoney(totals[member])}`
                            : label
                    }
                    style={styles.column}
                >
                    <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
                        {label}
                    </AppText>
                    {totals && (
                        <MoneyText
                            amount={totals[member]}
                            isColored={member === "profit" && getMoneySign(totals.profit) !== 0}
                        />
                    )}
                </View>
            ))}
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
        gap: spacing.sm,
        minHeight: sizes.button,
    },
    column: { flex: 1 },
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
