import { useState } from "react";
import { StyleSheet } from "react-native";
import { AddOrImportButtons } from "../../Components/AddOrImportButtons";
import { Button } from "../../Components/Button";
import { SearchField } from "../../Components/Fields/SearchField";
import { Header } from "../../Components/Header";
import { MissingCostBanner } from "../../Components/MissingCostBanner";
import { OptionSheet } from "../../Components/Overlays/OptionSheet";
import { Screen } from "../../Components/Screen";
import { EmptyState } from "../../Components/States/EmptyState";
import { QueryState } from "../../Components/States/QueryState";
import { spacing } from "../../Config/theme";
import { searchItems, sortItems } from "../../Domain/itemList";
import { useItemsWithTotals } from "../../Hooks/useItemCatalog";
import { useSalesWithoutCostCount } from "../../Hooks/useMissingCosts";
import { ItemList } from "./ItemList";

const SORT_OPTIONS = [
    { value: "name", label: "Name" },
    { value: "profit", label: "Most profit" },
    { value: "unitsSold", label: "Most sold" },
];

export const ItemsScreen = ({ navigation }) => {
    const itemsQuery = useItemsWithTotals();
    const { data: salesWithoutCostCount = 0 } = useSalesWithoutCostCount();
    const [searchText, setSearchText] = useState("");
    const [sortField, setSortField] = useState("name");
    const [isSortOpen, setIsSortOpen] = useState(false);
    const hasItems = itemsQuery.data?.length > 0;
    const typedName = searchText.trim();

    const addItem = () => navigation.navigate("ItemEditor", { name: "" });

    const header = (
        <Header
            title="Items"
            onBack={navigation.goBack}
            actions={[
                hasItems && {
                    icon: "sliders",
                    label: "Sort items",
                    onPress: () => setIsSortOpen(true),
                },
            ]}
        >
            {hasItems && (
                <SearchField
                    label="Search name or SKU"
                    value={searchText}
                    onChange={setSearchText}
                    style={styles.searchField}
                />
            )}
        </Header>
    );

    const noItemsState = (
        <EmptyState
            icon="tag"
            tone="accent"
            title="No items yet"
            message="Add what you sell with its price and cost, and each new sale fills them in for you."
        >
            <AddOrImportButtons addLabel="Add item" onAdd={addItem} />
        </EmptyState>
    );

    const noMatchState = (
        <EmptyState
            icon="search"
            title="No matching items"
            message={`No name or SKU contains “${typedName}”.`}
        >
            <Button
                label="Add as new item"
                variant="tinted"
                onPress={() => navigation.navigate("ItemEditor", { name: typedName })}
            />
        </EmptyState>
    );

    return (
        <Screen
            header={header}
            footer={hasItems && <Button label="Add item" icon="plus" onPress={addItem} />}
            isScrollable={!hasItems}
        >
            <QueryState
                query={itemsQuery}
                errorTitle="Could not load your items"
                empty={noItemsState}
            >
                {items => (
                    <ItemList
                        key={sortField}
                        items={sortItems(searchItems(items, searchText), sortField)}
                        header={
                            typedName ? null : (
                                <MissingCostBanner
                                    saleCount={salesWithoutCostCount}
                                    style={styles.banner}
                                />
                            )
                        }
                        empty={noMatchState}
                        onOpenItem={item => navigation.navigate("ItemEditor", { item })}
                    />
                )}
            </QueryState>
            <OptionSheet
                isOpen={isSortOpen}
                title="Sort items"
                options={SORT_OPTIONS}
                value={sortField}
                onSelect={option => setSortField(option.value)}
                onClose={() => setIsSortOpen(false)}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    banner: { marginTop: spacing.lg },
    searchField: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
