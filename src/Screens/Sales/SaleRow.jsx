import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import { AppText } from "../../Components/AppText";
import { MoneyText } from "../../Components/MoneyText";
import { InitialTile, Tile } from "../../Components/Tile";
import { figureLine, highlightInset, spacing } from "../../Config/theme";
import { RECORD_TYPE_LABELS } from "../../Domain/records";
import { useFormatters } from "../../Hooks/useFormatters";
import { useIsFigureBelow } from "../../Hooks/useIsFigureBelow";
import { useIsNarrow } from "../../Hooks/useIsNarrow";
import { useTheme } from "../../Hooks/useTheme";

const TYPE_TILES = {
    refund: { icon: "corner-up-left", tone: "loss" },
    expense: { icon: "credit-card", tone: "warning" },
    income: { icon: "trending-up", tone: "profit" },
};

const ACCESSIBILITY_ACTIONS = [
    { name: "activate" },
    { name: "longpress", label: "Select" },
    { name: "delete", label: "Delete" },
];

const RowTile = ({ sale, isSelecting, isSelected, isNarrow }) => {
    const { colors } = useTheme();
    if (isSelecting) {
        return isSelected ? (
            <Tile icon="check-circle" style={{ backgroundColor: colors.card }} />
        ) : (
            <Tile icon="circle" tone="secondary" />
        );
    }
    if (isNarrow) {
        return null;
    }
    return sale.recordType === "sale" ? (
        <InitialTile name={sale.itemName} />
    ) : (
        <Tile {...TYPE_TILES[sale.recordType]} />
    );
};

export const SaleRow = ({ sale, today, isSelecting, isSelected, onPress, onSelect, onDelete }) => {
    const { formatMoney, formatQuantity, formatShortDate, formatSignedMoney } = useFormatters();
    const { colors } = useTheme();
    const isNarrow = useIsNarrow();
    const lineCount = isNarrow ? 3 : 2;
    const isSale = sale.recordType === "sale";
    const isFigureBelow = useIsFigureBelow(formatMoney(isSale ? sale.amount : sale.profit));
    const details = [
        formatShortDate(sale.soldAt, today),
        isSale
            ? `${formatQuantity(sale.quantity)} × ${formatMoney(sale.unitPrice)}`
            : RECORD_TYPE_LABELS[sale.recordType],
        sale.channel,
    ]
        .filter(Boolean)
        .join(" · ");
    const label = [
        sale.itemName,
        details,
        isSale && formatMoney(sale.amount),
        `profit ${formatSignedMoney(sale.profit)}`,
        sale.isCostMissing && "no cost yet",
        isSelected && "selected",
    ]
        .filter(Boolean)
        .join(", ");
    const handlersByAction = { activate: onPress, longpress: onSelect, delete: onDelete };

    const amountAlignment = isFigureBelow ? "left" : "right";
    const figures = (
        <View style={isFigureBelow ? figureLine : styles.figures}>
            {isSale && <MoneyText amount={sale.amount} align={amountAlignment} />}
            <MoneyText
                amount={sale.profit}
                variant={isSale ? "captionStrong" : "amount"}
                align={isSale ? "right" : amountAlignment}
                isSigned
            />
        </View>
    );

    return (
        <Pressable
            role="button"
            // Unlike a `View`, this native button does not translate `aria-*` props.
            accessibilityLabel={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={event => handlersByAction[event.nativeEvent.actionName]()}
            onPress={onPress}
            onLongPress={isSelecting ? undefined : onSelect}
            style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.highlight }]}
        >
            <RowTile {...{ sale, isSelecting, isSelected, isNarrow }} />
            <View style={styles.texts}>
                <AppText variant="row" numberOfLines={lineCount}>
                    {sale.itemName}
                </AppText>
                <AppText variant="caption" tone="secondary" numberOfLines={lineCount}>
                    {details}
                    {sale.isCostMissing && (
                        <AppText variant="label" tone="warning">
                            {" · No\u00a0cost"}
                        </AppText>
                    )}
                </AppText>
                {isFigureBelow && figures}
            </View>
            {!isFigureBelow && figures}
        </Pressable>
    );
};

const styles = StyleSheet.create({
    row: {
        ...highlightInset,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    texts: { flex: 1 },
    figures: { maxWidth: "42%" },
});
