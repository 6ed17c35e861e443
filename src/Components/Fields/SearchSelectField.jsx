import { SearchSheet } from "../Overlays/SearchSheet";
import { PickerField } from "./PickerField";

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
    const selectedOption = options.find(option => option.value === value);
    return (
        <PickerField
            label={label}
            value={selectedOption?.label ?? (canAdd ? value : null)}
            renderPicker={closePicker => (
                <SearchSheet
                    title={label}
                    options={options}
                    value={value}
                    onSelect={option => onChange(option.value)}
                    onAdd={canAdd ? onChange : undefined}
                    onClose={closePicker}
                    {...sheetProps}
                />
            )}
            {...selectProps}
        />
    );
};
