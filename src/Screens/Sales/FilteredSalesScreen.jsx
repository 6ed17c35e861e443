import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Header } from "../../Components/Header";
import { SalesFilterChips } from "../../Components/SalesFilter/SalesFilterChips";
import { SalesFilterSheet } from "../../Components/SalesFilter/SalesFilterSheet";
import { Screen } from "../../Components/Screen";
import { EmptyState } from "../../Components/States/EmptyState";
import { TotalsBar } from "../../Components/TotalsBar";
import { LARGE_FONT_SCALE, spacing } from "../../Config/theme";
import { DEFAULT_SORT, EMPTY_FILTER } from "../../Domain/salesView";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSalesTotals } from "../../Hooks/useSalesTotals";
import { SalesList } from "./SalesList";
import { SelectionBar } from "./SelectionBar";
import { useSelection } from "./useSelection";

/** The records behind a row of another screen. Route parameters: `title`, `range`, `filter`. */
export const FilteredSalesScreen = ({ navigation, route }) => {
    const { range } = route.params;
    const { formatRange } = useFormatters();
    const selection = useSelection();
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const [view, setView] = useState({
        filter: { ...EMPTY_FILTER, ...route.params.filter },
        sort: DEFAULT_SORT,
    });
    // The title may name the opening filter, so it goes when that filter does.
    const hasOpeningFilter = Object.entries(route.params.filter ?? {}).every(
        ([name, value]) => !value || view.filter[name] === value,
    );
    const title = hasOpeningFilter ? route.params.title : "Sales";
    const listFilter = { ...view.filter, ...range };
    const { data: totals } = useSalesTotals(listFilter);

    const changeView = changes => {
        selection.clear();
        setView({ ...view, ...changes });
    };
    const filterAction = {
        icon: "sliders",
        label: "Sort and filter",
        onPress: () => setIsFilterOpen(true),
    };

    return (
        <Screen
            isScrollable={false}
            header={
                <Header title={title} onBack={navigation.goBack} actions={[filterAction]}>
                    <AppText
                        variant="caption"
                        tone="onHeader"
                        maxFontSizeMultiplier={LARGE_FONT_SCALE}
                        style={styles.subtitle}
                    >
                        {formatRange(range)}
                        {totals && ` · ${formatCount(totals.recordCount, "record")}`}
                    </AppText>
                </Header>
            }
            footer={
                selection.isActive ? (
                    <SelectionBar selection={selection} />
                ) : (
                    <TotalsBar totals={totals} />
                )
            }
        >
            <SalesList
                filter={listFilter}
                sort={view.sort}
                selection={selection}
                header={
                    <View style={styles.chips}>
                        <SalesFilterChips
                            filter={view.filter}
                            onChange={filter => changeView({ filter })}
                        />
                    </View>
                }
                empty={
                    <EmptyState
                        isInList
                        icon="calendar"
                        title="No match"
                        message="Nothing in these dates fits your filters."
                    >
                        <Button label="Go back" variant="tinted" onPress={navigation.goBack} />
                    </EmptyState>
                }
                onOpenSale={sale => navigation.push("Editor", { saleId: sale.id })}
            />
            {isFilterOpen && (
                <SalesFilterSheet
                    {...view}
                    range={range}
                    onApply={changeView}
                    onClose={() => setIsFilterOpen(false)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    subtitle: { paddingBottom: spacing.sm },
    chips: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
