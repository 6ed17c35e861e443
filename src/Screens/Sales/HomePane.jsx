import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SearchField } from "../../Components/Fields/SearchField";
import { Header } from "../../Components/Header";
import { SalesFilterChips } from "../../Components/SalesFilter/SalesFilterChips";
import { SalesFilterSheet } from "../../Components/SalesFilter/SalesFilterSheet";
import { Screen } from "../../Components/Screen";
import { TotalsBar } from "../../Components/TotalsBar";
import { spacing } from "../../Config/theme";
import { getComparisonRange, getPeriodRange } from "../../Domain/Dates/periods";
import { describeFilter, isDefaultSort } from "../../Domain/salesView";
import { useDebouncedValue } from "../../Hooks/useDebouncedValue";
import { useComparedTotals } from "../../Hooks/useSalesTotals";
import { useSettings } from "../../Hooks/useSettings";
import { useToday } from "../../Hooks/useToday";
import { useSalesViewStore } from "../../Stores/salesViewStore";
import { SyncBadge } from "../Sync/SyncBadge";
import { HomeEmptyState } from "./HomeEmptyState";
import { HomeOverview } from "./HomeOverview";
import { PeriodControls } from "./PeriodControls";
import { SalesList } from "./SalesList";
import { SelectionBar } from "./SelectionBar";
import { useSelection } from "./useSelection";

const INITIAL_GRADIENT_HEIGHT = 105;

/** The home list with its header and totals. `onOpenEditor` takes an editor request. */
export const HomePane = ({ openSaleId, onOpenEditor }) => {
    const navigation = useNavigation();
    const { weekStart } = useSettings();
    const today = useToday();
    const selection = useSelection();
    const { unit, date: chosenDate, filter, sort, setView } = useSalesViewStore();
    const [isSearching, setIsSearching] = useState(false);
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const [gradientHeight, setGradientHeight] = useState(INITIAL_GRADIENT_HEIGHT);

    const date = chosenDate ?? today;
    const range = getPeriodRange(unit, date, weekStart);
    const listFilter = { ...filter, text: useDebouncedValue(filter.text), ...range };
    const comparisonRange = getComparisonRange(unit, date, weekStart, today);
    const { data: comparedTotals } = useComparedTotals(listFilter, comparisonRange);

    // A selection ends with its view, so that no record out of sight is deleted.
    const changeView = changes => {
        selection.clear();
        setView(changes);
    };
    const changeText = text => changeView({ filter: { ...filter, text } });
    const toggleSearch = () => {
        if (isSearching) {
            changeText("");
        }
        setIsSearching(!isSearching);
    };
    const addSale = () => onOpenEditor({});

    const actions = [
        {
            icon: isSearching ? "x" : "search",
            label: isSearching ? "Close search" : "Search",
            onPress: toggleSearch,
        },
        {
            icon: "sliders",
            label: "Sort and filter",
            hasBadge: describeFilter(filter).length > 0 || !isDefaultSort(sort),
            onPress: () => setIsFilterOpen(true),
        },
        { icon: "settings", label: "Settings", onPress: () => navigation.navigate("Settings") },
    ];
    // While searching, the overview gives its room to the results above the keyboard.
    const overlapHeight = isSearching ? 0 : gradientHeight;
    const header = (
        <View style={{ marginBottom: isSearching ? 0 : -overlapHeight - spacing.sm }}>
            <Header title="Marginbook" actions={actions} overlapHeight={overlapHeight}>
                <SyncBadge />
                {isSearching && (
                    <SearchField
                        label="Search sales"
                        value={filter.text}
                        onChange={changeText}
                        autoFocus
                        style={styles.searchField}
                    />
                )}
                <PeriodControls {...{ unit, date, range, today }} onChange={changeView} />
            </Header>
        </View>
    );
    const chips = (
        <SalesFilterChips filter={filter} onChange={changed => changeView({ filter: changed })} />
    );
    const listHeader = isSearching ? (
        <View style={styles.searchChips}>{chips}</View>
    ) : (
        <HomeOverview {...{ unit, comparedTotals }} onGradientHeight={setGradientHeight}>
            {chips}
        </HomeOverview>
    );
    const footer = selection.isActive ? (
        <SelectionBar selection={selection} />
    ) : (
        <TotalsBar totals={comparedTotals?.totals} onAdd={addSale} />
    );

    return (
        <Screen header={header} footer={footer} isScrollable={false} contentStyle={styles.content}>
            <SalesList
                filter={listFilter}
                sort={sort}
                selection={selection}
                openSaleId={openSaleId}
                header={listHeader}
                empty={<HomeEmptyState onAdd={addSale} />}
                onOpenSale={sale => onOpenEditor({ saleId: sale.id })}
            />
            {isFilterOpen && (
                <SalesFilterSheet
                    {...{ filter, sort, range }}
                    onApply={changeView}
                    onClose={() => setIsFilterOpen(false)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { maxWidth: "100%" },
    searchField: { marginBottom: spacing.xs },
    searchChips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
