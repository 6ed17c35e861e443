import { StyleSheet, View } from "react-native";
import { FigureText } from "../../Components/FigureText";
import { ListRow } from "../../Components/ListRow";
import { MoneyText } from "../../Components/MoneyText";
import { InitialTile, Tile } from "../../Components/Tile";
import { figureLine } from "../../Config/theme";
import { useFormatters } from "../../Hooks/useFormatters";
import { useIsFigureBelow } from "../../Hooks/useIsFigureBelow";
import { useIsNarrow } from "../../Hooks/useIsNarrow";

/** An item with its default price and cost, its profit and its units sold. */
export const ItemRow = ({ item, onPress }) => {
    const { formatMoney, formatQuantity, formatSignedMoney } = useFormatters();
    const price = item.defaultPrice === null ? "No price" : formatMoney(item.defaultPrice);
    const cost = item.defaultCost === null ? "no cost" : `cost ${formatMoney(item.defaultCost)}`;
    const unitsSold = `${formatQuantity(item.unitsSold)} sold`;
    const isNarrow = useIsNarrow();
    const isFigureBelow = useIsFigureBelow(formatSignedMoney(item.profit));
    const tile = item.archived ? (
        <Tile icon="archive" tone="secondary" />
    ) : (
        <InitialTile name={item.name} />
    );
    return (
        <ListRow
            aria-label={`${item.name}, ${price}, ${cost}, ${unitsSold}, profit ${formatSignedMoney(item.profit)}`}
            left={!isNarrow && tile}
            title={item.name}
            titleLineCount={2}
            subtitle={`${price} · ${cost}`}
            isRightBelow={isFigureBelow}
            right={
                <View style={isFigureBelow ? figureLine : styles.totals}>
                    <MoneyText
                        amount={item.profit}
                        isSigned
                        align={isFigureBelow ? "left" : "right"}
                    />
                    <FigureText variant="caption" tone="secondary" align="right">
                        {unitsSold}
                    </FigureText>
                </View>
            }
            onPress={onPress}
        />
    );
};

const styles = StyleSheet.create({
    totals: { alignItems: "flex-end", maxWidth: "38%" },
});
