import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { CardSegment } from "../../Components/Card";
import { Header } from "../../Components/Header";
import { ListRow } from "../../Components/ListRow";
import { Screen } from "../../Components/Screen";
import { SectionLabel } from "../../Components/Section";
import { EmptyState } from "../../Components/States/EmptyState";
import { QueryState } from "../../Components/States/QueryState";
import { InitialTile } from "../../Components/Tile";
import { VirtualList } from "../../Components/VirtualList";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useIsNarrow } from "../../Hooks/useIsNarrow";
import { useMissingCosts } from "../../Hooks/useMissingCosts";
import { CostSheet } from "./CostSheet";

const UNNAMED_ADVICE =
    "Import the marketplace’s order items to name them, then add their costs here.";

const formatUnnamedTitle = saleCount =>
    `${formatCount(saleCount, "sale has", "sales have")} no item name`;

const MissingCostList = ({ items, unnamedSaleCount, onOpen, onImport }) => {
    const { formatMoney } = useFormatters();
    const isNarrow = useIsNarrow();
    const listHeader = (
        <View style={styles.listHeader}>
            <Banner message="Enter an item’s cost once, and every sale of it that has none is corrected." />
            {unnamedSaleCount > 0 && (
                <Banner
                    variant="warning"
                    title={formatUnnamedTitle(unnamedSaleCount)}
                    message={UNNAMED_ADVICE}
                    actionLabel="Import"
                    onAction={onImport}
                />
            )}
            <SectionLabel title={`${formatCount(items.length, "item")}, best sellers first`} />
        </View>
    );
    const renderEntry = ({ item: entry, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow
                left={!isNarrow && <InitialTile name={entry.item.name} />}
                title={entry.item.name}
                titleLineCount={2}
                subtitle={`${formatCount(entry.saleCount, "sale")} · ${formatMoney(entry.averagePrice)} each`}
                right={
                    !isNarrow && (
                        <AppText variant="controlStrong" tone="primary">
                            Add cost
                        </AppText>
                    )
                }
                onPress={() => onOpen(entry)}
            />
        </CardSegment>
    );
    return (
        <VirtualList
            data={items}
            keyExtractor={entry => entry.item.id}
            renderItem={renderEntry}
            ListHeaderComponent={listHeader}
            contentContainerStyle={styles.list}
        />
    );
};

export const AddCostsScreen = ({ navigation }) => {
    const missingCostsQuery = useMissingCosts();
    const [openEntry, setOpenEntry] = useState(null);
    const { items = [], unnamedSaleCount = 0 } = missingCostsQuery.data ?? {};
    const openIndex = items.findIndex(entry => entry.item.id === openEntry?.item.id);
    const nextEntry = items[openIndex + 1] ?? null;
    const openImport = () => navigation.push("Import");

    const emptyState =
        unnamedSaleCount > 0 ? (
            <EmptyState
                icon="help-circle"
                tone="warning"
                title={formatUnnamedTitle(unnamedSaleCount)}
                message={UNNAMED_ADVICE}
            >
                <Button label="Import a file" icon="download" onPress={openImport} />
            </EmptyState>
        ) : (
            <EmptyState
                icon="check-circle"
                tone="profit"
                title="Every sale has a cost"
                message="Your profit now counts what your items cost you."
            >
                <Button label="Done" onPress={navigation.goBack} />
            </EmptyState>
        );

    return (
        <Screen
            header={<Header title="Add costs" onBack={navigation.goBack} />}
            isScrollable={items.length === 0}
        >
            <QueryState
                query={missingCostsQuery}
                errorTitle="Could not load your items"
                empty={emptyState}
                isEmpty={() => items.length === 0}
            >
                {data => <MissingCostList {...data} onOpen={setOpenEntry} onImport={openImport} />}
            </QueryState>
            {openEntry && (
                <CostSheet
                    entry={openEntry}
                    hasNext={nextEntry !== null}
                    onNext={() => setOpenEntry(nextEntry)}
                    onClose={() => setOpenEntry(null)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    list: { padding: spacing.lg },
    listHeader: { gap: spacing.md, paddingBottom: spacing.sm },
});
