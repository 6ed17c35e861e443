import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../Components/Banner";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { QueryState } from "../../Components/States/QueryState";
import { spacing } from "../../Config/theme";
import { describeMargin } from "../../Domain/Money/profitCaptions";
import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { useFormatters } from "../../Hooks/useFormatters";
import { useProfitRanking } from "../../Hooks/useSummary";
import { INITIAL_ROW_COUNT, ProfitTable, ROW_COUNT_STEP } from "./ProfitTable";

const ORDER_OPTIONS = [
    { value: true, label: "Most profit" },
    { value: false, label: "Least profit" },
];

const describeRow = (row, { formatMoney, formatQuantity }) =>
    [
        `${formatQuantity(row.unitCount)} ${row.unitCount === "1" ? "unit" : "units"}`,
        `${formatMoney(row.amount)} sales`,
        describeMargin(row),
    ]
        .filter(Boolean)
        .join(" · ");

/** Profit ranked by `member`: "itemName", "channel" or "customer". */
export const RankingTable = ({
    member,
    range,
    filter,
    isDescending,
    onChangeOrder,
    onOpenSales,
}) => {
    const formatters = useFormatters();
    const [limits, setLimits] = useState({});
    const limit = limits[member] ?? INITIAL_ROW_COUNT;
    const query = useProfitRanking({
        filter: { ...filter, ...range },
        member,
        limit,
        isDescending,
    });

    const renderRanking = ranking => {
        const toRow = row => {
            const nameFilter = { [ranking.member]: row.name };
            const [{ label: title }] = describeFilter({ ...EMPTY_FILTER, ...nameFilter });
            return {
                key: row.name,
                title,
                caption: describeRow(row, formatters),
                profit: row.profit,
                onPress: () => onOpenSales({ title, filter: { ...filter, ...nameFilter } }),
            };
        };
        const showMore = () => setLimits({ ...limits, [member]: limit + ROW_COUNT_STEP });
        return (
            <>
                <SegmentedControl
                    label="Order"
                    options={ORDER_OPTIONS}
                    value={isDescending}
                    onChange={onChangeOrder}
                />
                <ProfitTable
                    rows={ranking.rows.map(toRow)}
                    onShowMore={ranking.hasMore && showMore}
                />
            </>
        );
    };

    return (
        <View style={[styles.table, query.isPending && styles.loading]}>
            <QueryState
                query={query}
                errorTitle="Could not load the ranking"
                isEmpty={ranking => ranking.rows.length === 0}
                empty={
                    <Banner title="Nothing to rank" message="Try other dates or fewer filters." />
                }
            >
                {renderRanking}
            </QueryState>
        </View>
    );
};

const styles = StyleSheet.create({
    table: { gap: spacing.sm },
    // About the height of the table that it replaces, so the scroll position holds.
    loading: { minHeight: 420 },
});
