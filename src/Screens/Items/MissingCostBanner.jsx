import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Banner } from "../../Components/Banner";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { useSalesWithoutCostCount } from "../../Hooks/useItemCatalog";

export const MissingCostBanner = () => {
    const navigation = useNavigation();
    const { data: saleCount } = useSalesWithoutCostCount();
    return saleCount > 0 ? (
        <Banner
            variant="warning"
            title={`${formatCount(saleCount, "sale has", "sales have")} no cost`}
            message="Profit looks higher than it is"
            actionLabel="Add costs"
            onAction={() => navigation.navigate("AddCosts")}
            style={styles.banner}
        />
    ) : null;
};

const styles = StyleSheet.create({
    banner: { marginTop: spacing.lg },
});
