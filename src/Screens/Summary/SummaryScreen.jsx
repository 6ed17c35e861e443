import { useState } from "react";
import { ChipGroup } from "../../Components/Chip";
import { Header } from "../../Components/Header";
import { QueryState } from "../../Components/QueryState";
import { SalesFilterChips } from "../../Components/SalesFilter/SalesFilterChips";
import { SalesFilterSheet } from "../../Components/SalesFilter/SalesFilterSheet";
import { Screen } from "../../Components/Screen";
import {
    ALL_TIME_SELECTION,
    listRollingPresets,
    regroupSelection,
} from "../../Domain/rangeSelections";
import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { useRangeSelection } from "../../Hooks/useRangeSelection";
import { usePeriodTotals } from "../../Hooks/useSummary";
import { ChartCard } from "./ChartCard";
import { NoRecordsNotice } from "./NoRecordsNotice";
import { PeriodTable } from "./PeriodTable";
import { ProfitAndLossCard } from "./ProfitAndLossCard";
import { RankingTable } from "./RankingTable";
import { SummaryControls } from "./SummaryControls";

const DEFAULT_UNIT = "month";

/** A ranking's value is the filter member that it groups by. */
const TABLE_OPTIONS = [
    { value: "periods", label: "Periods" },
    { value: "itemName", label: "Items" },
    { value: "channel", label: "Channels" },
    { value: "customer", label: "Customers" },
];

export const SummaryScreen = ({ navigation }) => {
    const [unit, setUnit] = useState(DEFAULT_UNIT);
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const [table, setTable] = useState("periods");
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const dates = useRangeSelection(listRollingPresets(DEFAULT_UNIT)[0].selection);
    const { range, selection, setSelection } = dates;
    const periodTotals = usePeriodTotals({ unit, range, filter });
    const isFiltered = describeFilter(filter).length > 0;

    const changeUnit = nextUnit => {
        setUnit(nextUnit);
        setSelection(regroupSelection(selection, nextUnit));
    };
    const openSales = parameters =>
        navigation.navigate("FilteredSales", { range, filter, ...parameters });
    const filterAction = {
        icon: "sliders",
        label: "Filter",
        hasBadge: isFiltered,
        onPress: () => setIsFilterOpen(true),
    };

    const renderSummary = summary => (
        <>
            <ChartCard
                summary={summary}
                emptyNotice={
                    <NoRecordsNotice
                        isFiltered={isFiltered}
                        onClearFilter={() => setFilter(EMPTY_FILTER)}
                        onShowAllTime={() => setSelection(ALL_TIME_SELECTION)}
                    />
                }
            />
            <ChipGroup options={TABLE_OPTIONS} value={table} onChange={setTable} isScrollable />
            {table === "periods" ? (
                <PeriodTable summary={summary} onOpenSales={openSales} />
            ) : (
                <RankingTable {...{ range, filter }} member={table} onOpenSales={openSales} />
            )}
            <ProfitAndLossCard filter={{ ...filter, ...range }} rangeLabel={dates.label} />
        </>
    );

    return (
        <Screen
            header={
                <Header title="Summary" onBack={navigation.goBack} actions={[filterAction]}>
                    <SummaryControls unit={unit} onChangeUnit={changeUnit} dates={dates} />
                </Header>
            }
        >
            <SalesFilterChips filter={filter} onChange={setFilter} />
            <QueryState query={periodTotals} errorTitle="Could not load the summary">
                {renderSummary}
            </QueryState>
            {isFilterOpen && (
                <SalesFilterSheet
                    filter={filter}
                    range={range}
                    onApply={view => setFilter(view.filter)}
                    onClose={() => setIsFilterOpen(false)}
                />
            )}
        </Screen>
    );
};
