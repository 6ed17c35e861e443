import { useState } from "react";
import { SearchSheet } from "../Overlays/SearchSheet";
import { SelectField } from "./SelectField";

/**
 * A `SelectField` that opens a `SearchSheet` of `options` and calls `onChange` with the chosen value.
 * With `canAdd`, typed text is a value too. `sheetProps` go to the sheet.
 */
export const SearchSelectField = ({
    label,
    options,
    value,
    onChange,
    canAdd = false,
    sheetProps,
    ...selectProps
}) => {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find(option => option.value === value);
    return (
        <>
            <SelectField
                label={label}
                value={selectedOption?.label ?? (canAdd ? value : null)}
                onPress={() => setIsOpen(true)}
                {...selectProps}
            />
            <SearchSheet
                isOpen={isOpen}
                title={label}
                options={options}
                value={value}
                onSelect={option => onChange(option.value)}
                onAdd={canAdd ? onChange : undefined}
                onClose={() => setIsOpen(false)}
                {...sheetProps}
            />
        </>
    );
};
