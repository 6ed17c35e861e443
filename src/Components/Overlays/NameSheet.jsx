import { useState } from "react";
import { MAX_NAME_LENGTH } from "../../Config/limits";
import { foldText, listUniqueNames } from "../../Domain/text";
import { useDebouncedValue } from "../../Hooks/useDebouncedValue";
import { useNameSuggestions } from "../../Hooks/useSuggestions";
import { SearchSheet } from "./SearchSheet";

/**
 * Picks one of the names in use for `field` ("itemName", "customer" or "channel"), followed by any
 * `extraNames`. `canAdd` accepts a new name. `clearLabel` adds a button that selects null.
 */
export const NameSheet = ({
    field,
    recordType,
    extraNames = [],
    canAdd = false,
    clearLabel,
    value,
    onChange,
    onClose,
    ...sheetProps
}) => {
    const [searchText, setSearchText] = useState("");
    const query = useNameSuggestions(field, { text: useDebouncedValue(searchText), recordType });
    const searchKey = foldText(searchText.trim());
    const options = listUniqueNames([...(query.data ?? []), ...extraNames])
        .filter(name => foldText(name).includes(searchKey))
        .map(name => ({ value: name, label: name }));

    const clearName = () => {
        onClose();
        onChange(null);
    };

    return (
        <SearchSheet
            searchLabel={canAdd ? "Search or type a new one" : "Search"}
            emptyMessage={canAdd ? "Type a name to add it." : undefined}
            options={options}
            value={value}
            query={query}
            maxLength={MAX_NAME_LENGTH}
            autoFocus={canAdd}
            action={clearLabel && value ? { label: clearLabel, onPress: clearName } : undefined}
            onSearchChange={setSearchText}
            onSelect={option => onChange(option.value)}
            onAdd={canAdd ? onChange : undefined}
            onClose={onClose}
            {...sheetProps}
        />
    );
};
