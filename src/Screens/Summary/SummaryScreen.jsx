import { useState } from "react";
import { ChipGroup } from "../../Components/Chip";
import { RangeAndFilterSheets } from "../../Components/SalesFilter/RangeAndFilterSheets";
import { SalesFilterChips } from "../../Components/SalesFilter/SalesFilterChips";
import { Screen } from "../../Components/Screen";
import { QueryState } from "../../Components/States/QueryState";
import {
    ALL_TIME_SELECTION,
    CALENDAR_PRESETS,
    listRollingPresets,
    regroupSelection,
} from "../../Domain/Dates/rangeSelections";
import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { useRangeSelection } from "../../Hooks/useRangeSelection";
import { usePeriodTotals } from "../../Hooks/useSummary";
import { useIsLargeText } from "../../Hooks/useSystemText";
import { ChartCard } from "./ChartCard";
import { NoRecordsNotice } from "./NoRecordsNotice";
import { PeriodTable } from "./PeriodTable";
import { ProfitAndLossCard } from "./ProfitAndLossCard";
import { RankingTable } from "./RankingTable";
import { SummaryHeader } from "./SummaryHeader";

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
    const [chartType, setChartType] = useState("bar");
    const [isDescending, setIsDescending] = useState(true);
    const [openSheet, setOpenSheet] = useState(null);
    const dates = useRangeSelection(listRollingPresets(DEFAULT_UNIT)[0].selection);
    const { range, selection, setSelection } = dates;
    const periodTotals = usePeriodTotals({ unit, range, filter });
    const isFiltered = describeFilter(filter).length > 0;
    const isLargeText = useIsLargeText();

    const changeUnit = nextUnit => {
        setUnit(nextUnit);
        setSelection(regroupSelection(selection, nextUnit));
    };
    const openSales = parameters =>
        navigation.navigate("FilteredSales", { range, filter, ...parameters });

    const renderSummary = summary => (
        <>
            <ChartCard
                summary={summary}
                type={chartType}
                onChangeType={setChartType}
                emptyNotice={
                    <NoRecordsNotice
                        isFiltered={isFiltered}
                        onClearFilter={() => setFilter(EMPTY_FILTER)}
                        onShowAllTime={() => setSelection(ALL_TIME_SELECTION)}
                    />
                }
            />
            <ChipGroup
                options={TABLE_OPTIONS}
                value={table}
                onChange={setTable}
                isScrollable={!isLargeText}
            />
            {table === "periods" ? (
                <PeriodTable summary={summary} onOpenSales={openSales} />
            ) : (
                <RankingTable
                    {...{ range, filter, isDescending }}
                    member={table}
                    onChangeOrder={setIsDescending}
                    onOpenSales={openSales}
                />
            )}
            <ProfitAndLossCard filter={{ ...filter, ...range }} rangeLabel={dates.label} />
        </>
    );

    return (
        <Screen
            header={
                <SummaryHeader
                    {...{ unit, dates, isFiltered }}
                    onBack={navigation.goBack}
                    onChangeUnit={changeUnit}
                    onOpenDates={() => setOpenSheet("range")}
                    onOpenFilter={() => setOpenSheet("filter")}
                />
            }
        >
            <SalesFilterChips filter={filter} onChange={setFilter} />
            <QueryState query={periodTotals} errorTitle="Could not load the summary">
                {renderSummary}
            </QueryState>
            <RangeAndFilterSheets
                {...{ openSheet, dates, filter }}
                presets={[...listRollingPresets(unit), ...CALENDAR_PRESETS]}
                onChangeFilter={setFilter}
                onClose={() => setOpenSheet(null)}
            />
        </Screen>
    );
};
