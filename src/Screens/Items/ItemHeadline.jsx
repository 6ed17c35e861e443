import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { MoneyText } from "../../Components/MoneyText";
import { spacing } from "../../Config/theme";
import { useFormatters } from "../../Hooks/useFormatters";

/** The item's profit and units sold, for the header. */
export const ItemHeadline = ({ item }) => {
    const { formatQuantity } = useFormatters();
    const facts = [
        "profit to date",
        `${formatQuantity(item.unitsSold)} sold`,
        item.archived && "archived",
    ];
    return (
        <View style={styles.container}>
            <MoneyText amount={item.profit} variant="headline" tone="onHeader" align="center" />
            <AppText variant="caption" tone="onHeader" align="center">
                {facts.filter(Boolean).join(" · ")}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { paddingBottom: spacing.sm },
});
