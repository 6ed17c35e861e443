import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { CardSegment } from "../../Components/Card";
import { SectionLabel } from "../../Components/Section";
import { VirtualList } from "../../Components/VirtualList";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { ItemRow } from "./ItemRow";

/** Flattens `items` into the entries of one card under a label. */
const createSectionEntries = (sectionKey, noun, items) =>
    items.length === 0
        ? []
        : [
              { type: "label", key: sectionKey, title: formatCount(items.length, noun) },
              ...items.map((item, index) => ({
                  type: "item",
                  key: item.id,
                  item,
                  isFirst: index === 0,
                  isLast: index === items.length - 1,
              })),
          ];

/** A virtualized list of the active `items`, then the archived ones. */
export const ItemList = ({ items, header, empty, onOpenItem }) => {
    const entries = [
        ...createSectionEntries(
            "active",
            "item",
            items.filter(item => !item.archived),
        ),
        ...createSectionEntries(
            "archived",
            "archived item",
            items.filter(item => item.archived),
        ),
    ];

    const renderEntry = ({ item: entry }) =>
        entry.type === "label" ? (
            <SectionLabel
                title={entry.title}
                right={
                    <AppText variant="label" tone="secondary">
                        Profit to date
                    </AppText>
                }
                style={styles.label}
            />
        ) : (
            <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
                <ItemRow item={entry.item} onPress={() => onOpenItem(entry.item)} />
            </CardSegment>
        );

    return (
        <VirtualList
            data={entries}
            renderItem={renderEntry}
            keyExtractor={entry => entry.key}
            getItemType={entry => entry.type}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    label: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
