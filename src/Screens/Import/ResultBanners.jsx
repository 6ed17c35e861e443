import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../Components/Banner";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useMissingCosts } from "../../Hooks/useMissingCosts";

const LedgerCheckBanner = ({ result, channel }) => {
    const { formatMoney } = useFormatters();
    const { fileNet, importedProfit } = result.ledgerCheck;
    if (fileNet === importedProfit) {
        return (
            <Banner
                variant="success"
                title={`Matches ${channel} to the cent`}
                message={`${formatMoney(fileNet)} profit before your item costs, the same as the file’s net`}
            />
        );
    }
    const advice =
        result.failedCount > 0
            ? "Fix the failed rows to close the gap."
            : "Check the column matching.";
    return (
        <Banner
            variant="warning"
            title={`Differs from ${channel}’s total`}
            message={`The file’s net is ${formatMoney(fileNet)}, and its rows give ${formatMoney(importedProfit)} before your item costs. ${advice}`}
        />
    );
};

export const ResultBanners = ({ result, layout }) => {
    const navigation = useNavigation();
    const missingCosts = useMissingCosts().data;
    const itemCount = missingCosts?.items.length ?? 0;
    return (
        <>
            {result.ledgerCheck && <LedgerCheckBanner result={result} channel={layout.channel} />}
            {result.cancelledCount > 0 && (
                <Banner
                    title={`${formatCount(result.cancelledCount, "order")} removed`}
                    message="Imported earlier, and cancelled since in whole or in part"
                />
            )}
            {itemCount > 0 && (
                <Banner
                    variant="warning"
                    title={`${formatCount(itemCount, "item has", "items have")} no cost yet`}
                    message={`${itemCount === 1 ? "Its" : "Their"} profit looks higher than it is`}
                    actionLabel="Add costs"
                    onAction={() => navigation.navigate("AddCosts")}
                />
            )}
            {layout.hasNoItemNames && missingCosts?.unnamedSaleCount > 0 && (
                <Banner
                    title="This file doesn’t name your items"
                    message={`Import ${layout.channel}’s order items too. Each order still counts once.`}
                />
            )}
        </>
    );
};
