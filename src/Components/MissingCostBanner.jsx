import { useNavigation } from "@react-navigation/native";
import { formatMissingCostCount } from "../Domain/Money/profitAndLoss";
import { Banner } from "./Banner";

/** Warns that `saleCount` sales have no cost and leads to adding them; nothing when it is 0. */
export const MissingCostBanner = ({ saleCount, style }) => {
    const navigation = useNavigation();
    return saleCount > 0 ? (
        <Banner
            variant="warning"
            title={formatMissingCostCount(saleCount)}
            message="Profit looks higher than it is"
            actionLabel="Add costs"
            onAction={() => navigation.navigate("AddCosts")}
            style={style}
        />
    ) : null;
};
