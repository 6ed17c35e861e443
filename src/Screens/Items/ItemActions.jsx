import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { SearchSheet } from "../../Components/Overlays/SearchSheet";
import { spacing } from "../../Config/theme";
import { ALL_TIME } from "../../Domain/Dates/periods";
import { formatCount } from "../../Domain/text";
import { useItemActions } from "./useItemActions";

/** What can be done with a saved `item`; any other of `items` can be its merge target. */
export const ItemActions = ({ item, items, onRemoved }) => {
    const navigation = useNavigation();
    const { requestArchiveToggle, requestDelete, requestMerge } = useItemActions(item, onRemoved);
    const [isMergeOpen, setIsMergeOpen] = useState(false);
    const mergeOptions = items
        .filter(other => other.id !== item.id)
        .map(other => ({
            value: other.id,
            label: other.name,
            description: other.sku ?? "",
            item: other,
        }));

    const showSales = () =>
        navigation.navigate("FilteredSales", {
            title: item.name,
            range: ALL_TIME,
            filter: { itemName: item.name },
        });

    return (
        <>
            <ListCard style={styles.card}>
                {item.recordCount > 0 && (
                    <ListRow
                        icon="list"
                        title="View sales"
                        value={formatCount(item.recordCount, "record")}
                        onPress={showSales}
                    />
                )}
                {mergeOptions.length > 0 && (
                    <ListRow
                        icon="git-merge"
                        tone="accent"
                        title="Merge into another item"
                        subtitle="For one item under two names"
                        onPress={() => setIsMergeOpen(true)}
                    />
                )}
                <ListRow
                    icon="archive"
                    tone="warning"
                    title={item.archived ? "Unarchive" : "Archive"}
                    subtitle={
                        item.archived ? "Offer it for new sales again" : "Hide it from new sales"
                    }
                    hasChevron={false}
                    onPress={requestArchiveToggle}
                />
                <ListRow
                    icon="trash-2"
                    tone="loss"
                    title="Delete item"
                    titleTone="loss"
                    hasChevron={false}
                    onPress={requestDelete}
                />
            </ListCard>
            <SearchSheet
                isOpen={isMergeOpen}
                title="Merge into"
                searchLabel="Search items"
                options={mergeOptions}
                onSelect={option => requestMerge(option.item)}
                onClose={() => setIsMergeOpen(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    card: { marginTop: spacing.sm },
});
