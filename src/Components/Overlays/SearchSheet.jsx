import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../Config/theme";
import { cleanText, foldText } from "../../Domain/text";
import { AppText } from "../AppText";
import { Divider } from "../Divider";
import { SearchField } from "../Fields/SearchField";
import { ListRow } from "../ListRow";
import { OptionRow } from "../OptionRow";
import { ErrorState } from "../States/ErrorState";
import { LoadingState } from "../States/LoadingState";
import { VirtualList } from "../VirtualList";
import { Sheet } from "./Sheet";

const filterOptions = (options, searchText) =>
    options.filter(({ label, description = "" }) =>
        foldText(`${label} ${description}`).includes(foldText(searchText)),
    );

const OpenSearchSheet = ({
    title,
    searchLabel = "Search",
    emptyMessage = "Nothing to choose from yet.",
    options = [],
    value,
    onSelect,
    onAdd,
    onSearchChange,
    query,
    action,
    maxLength,
    autoFocus = false,
    onClose,
}) => {
    const [searchText, setSearchText] = useState("");
    const typedText = cleanText(searchText);
    const matches = onSearchChange ? options : filterOptions(options, typedText);
    const exactMatch = matches.find(option => foldText(option.label) === foldText(typedText));
    const canAdd = Boolean(onAdd && typedText && !exactMatch);

    const resetSearch = useEffectEvent(() => onSearchChange?.(""));
    useEffect(() => () => resetSearch(), []);

    const changeSearchText = text => {
        setSearchText(text);
        onSearchChange?.(text);
    };
    const selectOption = option => {
        onClose();
        onSelect(option);
    };
    const addTypedText = () => {
        onClose();
        onAdd(typedText);
    };
    const submitSearch = () => {
        if (exactMatch) {
            selectOption(exactMatch);
        } else if (canAdd) {
            addTypedText();
        }
    };

    const renderEmptyList = () => {
        if (query?.isError) {
            return <ErrorState onRetry={query.refetch} />;
        }
        if (query?.isPending) {
            return <LoadingState />;
        }
        return canAdd ? null : (
            <AppText tone="secondary" align="center" style={styles.emptyMessage}>
                {typedText ? `Nothing matches “${typedText}”.` : emptyMessage}
            </AppText>
        );
    };

    return (
        <Sheet title={title} action={action} onClose={onClose} isScrollable={false} isFullHeight>
            <SearchField
                label={searchLabel}
                value={searchText}
                onChange={changeSearchText}
                onSubmitEditing={submitSearch}
                autoCapitalize={onAdd ? "sentences" : "none"}
                autoFocus={autoFocus}
                maxLength={maxLength}
                style={styles.searchField}
            />
            {canAdd && (
                <ListRow
                    icon="plus"
                    title={`Add “${typedText}”`}
                    titleTone="primary"
                    titleLineCount={2}
                    hasChevron={false}
                    onPress={addTypedText}
                    style={styles.inset}
                />
            )}
            <VirtualList
                data={matches}
                keyExtractor={option => String(option.value)}
                renderItem={({ item: option }) => (
                    <OptionRow
                        option={option}
                        isSelected={option.value === value}
                        onPress={() => selectOption(option)}
                    />
                )}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={renderEmptyList()}
                contentContainerStyle={styles.inset}
            />
        </Sheet>
    );
};

/**
 * A searchable, virtualized picker of `options` (`{value, label, description?, detail?}`). A choice
 * calls `onClose`, then `onSelect(option)`. `onAdd(text)` adds an "Add “text”" row. The sheet filters
 * `options` itself unless the caller does so from `onSearchChange(text)`; pass that `query` for its
 * loading and error states.
 */
export const SearchSheet = ({ isOpen = true, ...sheetProps }) =>
    isOpen ? <OpenSearchSheet {...sheetProps} /> : null;

const styles = StyleSheet.create({
    searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
    inset: { paddingHorizontal: spacing.lg },
    emptyMessage: { padding: spacing.xl },
});
