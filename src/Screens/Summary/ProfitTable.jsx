import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { MoneyText } from "../../Components/MoneyText";
import { ProgressBar } from "../../Components/ProgressBar";
import { Touchable } from "../../Components/Touchable";
import { highlightInset, spacing } from "../../Config/theme";
import { useFormatters } from "../../Hooks/useFormatters";
import { useIsLargeText } from "../../Hooks/useSystemText";

/** A table starts short, so the profit and loss below it stays within reach. */
export const INITIAL_ROW_COUNT = 12;
export const ROW_COUNT_STEP = 50;

const ProfitRow = ({ title, caption, profit, largestProfit, onPress }) => {
    const { formatMoney, getMoneySign } = useFormatters();
    const isLargeText = useIsLargeText();
    const sign = getMoneySign(profit);
    return (
        <Touchable
            aria-label={`${title}, ${caption}, profit ${formatMoney(profit)}`}
            hasHighlight
            onPress={onPress}
            style={styles.row}
        >
            <View>
                <View style={!isLargeText && styles.titleRow}>
                    <AppText variant="row" numberOfLines={2} style={!isLargeText && styles.title}>
                        {title}
                    </AppText>
                    <MoneyText
                        amount={profit}
                        isSigned
                        align={isLargeText ? "left" : "right"}
                        style={!isLargeText && styles.profit}
                    />
                </View>
                <AppText variant="caption" tone="secondary">
                    {caption}
                </AppText>
            </View>
            <ProgressBar
                fraction={sign === 0 ? 0 : Math.abs(Number(profit)) / largestProfit}
                tone={sign < 0 ? "loss" : "profit"}
            />
        </Touchable>
    );
};

/**
 * `rows` (`{key, title, caption, profit, onPress}`), each with a bar relative to the largest profit
 * or loss. `onShowMore` adds a button below them.
 */
export const ProfitTable = ({ rows, onShowMore }) => {
    const largestProfit = Math.max(...rows.map(row => Math.abs(Number(row.profit))));
    return (
        <ListCard>
            {rows.map(({ key, ...row }) => (
                <ProfitRow key={key} largestProfit={largestProfit} {...row} />
            ))}
            {onShowMore && <Button label="Show more" variant="text" onPress={onShowMore} />}
        </ListCard>
    );
};

const styles = StyleSheet.create({
    row: { ...highlightInset, gap: 6, paddingVertical: 10 },
    titleRow: { flexDirection: "row", gap: spacing.md },
    title: { flex: 1 },
    profit: { maxWidth: "50%" },
});
