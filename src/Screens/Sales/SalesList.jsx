import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "../../Components/Card";
import { MoneyText } from "../../Components/MoneyText";
import { SectionLabel } from "../../Components/Section";
import { ErrorState } from "../../Components/States/ErrorState";
import { LoadingState } from "../../Components/States/LoadingState";
import { VirtualList } from "../../Components/VirtualList";
import { spacing } from "../../Config/theme";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSaleActions } from "../../Hooks/useSaleActions";
import { useSalesWindow } from "../../Hooks/useSalesWindow";
import { useTheme } from "../../Hooks/useTheme";
import { useToday } from "../../Hooks/useToday";
import { SaleRow } from "./SaleRow";
import { SwipeToDelete } from "./SwipeToDelete";

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
const UNLOADED_ROW_HEIGHT = 65;

/**
 * The records of `filter` in `sort` order. `header` scrolls with them; `empty` replaces them.
 * The selected rows and the row of `openSaleId` are tinted.
 */
export const SalesList = ({ filter, sort, selection, openSaleId, header, empty, onOpenSale }) => {
    const { colors } = useTheme();
    const { formatDay } = useFormatters();
    const { deleteSale } = useSaleActions();
    const today = useToday();
    const listRef = useRef(null);
    const { query, viewKey, setVisibleIndex } = useSalesWindow(filter, sort);
    // Opaque, so that scrolled content covers the header gradient behind the list.
    const background = { backgroundColor: colors.background };

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
    }, [viewKey]);

    const renderDay = ({ day }) => (
        <SectionLabel
            title={formatDay(day.start, today)}
            right={
                <MoneyText
                    amount={day.profit}
                    variant="label"
                    isSigned
                    tone="secondary"
                    align="right"
                />
            }
            style={styles.day}
        />
    );

    const isHighlighted = ({ id }) =>
        selection.isActive ? selection.ids.includes(id) : id === openSaleId;

    // The list recycles cells, so the key gives each version of a record a closed swipeable.
    const renderSale = ({ sale, isFirst, isLast }) => (
        <SwipeToDelete
            key={sale.id + sale.updatedAt}
            isEnabled={!selection.isActive}
            onDelete={() => deleteSale(sale)}
        >
            <CardSegment isFirst={isFirst} isLast={isLast} isHighlighted={isHighlighted(sale)}>
                <SaleRow
                    sale={sale}
                    today={today}
                    isSelecting={selection.isActive}
                    isSelected={selection.ids.includes(sale.id)}
                    onPress={() =>
                        selection.isActive ? selection.toggle(sale.id) : onOpenSale(sale)
                    }
                    onSelect={() => selection.toggle(sale.id)}
                    onDelete={() => deleteSale(sale)}
                />
            </CardSegment>
        </SwipeToDelete>
    );

    const renderEmpty = () => {
        if (query.isError) {
            return (
                <ErrorState isInList title="Could not load your sales" onRetry={query.refetch} />
            );
        }
        return query.isPending ? <LoadingState /> : empty;
    };

    return (
        <VirtualList
            ref={listRef}
            data={query.isError ? [] : (query.data?.entries ?? [])}
            keyExtractor={(entry, index) => entry.sale?.id ?? String(index)}
            renderItem={({ item: entry }) => (
                <View style={[background, entry.isLast && styles.lastRow]}>
                    {entry.day && renderDay(entry)}
                    {entry.sale ? renderSale(entry) : <View style={styles.unloadedRow} />}
                </View>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={<View style={[background, styles.empty]}>{renderEmpty()}</View>}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems: [first] }) =>
                first && setVisibleIndex(first.index)
            }
            keyboardDismissMode="on-drag"
            bounces={false}
        />
    );
};

const styles = StyleSheet.create({
    day: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
    unloadedRow: { height: UNLOADED_ROW_HEIGHT },
    lastRow: { paddingBottom: spacing.md },
    empty: { paddingHorizontal: spacing.lg },
});
