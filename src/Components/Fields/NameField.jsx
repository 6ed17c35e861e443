import { NameSheet } from "../Overlays/NameSheet";
import { PickerField } from "./PickerField";

/** A `SelectField` that opens a `NameSheet` with the props in `sheet`. */
export const NameField = ({ label, value, onChange, sheet, ...fieldProps }) => (
    <PickerField
        label={label}
        value={value}
        renderPicker={closePicker => (
            <NameSheet
                title={label}
                value={value}
                onChange={onChange}
                onClose={closePicker}
                {...sheet}
            />
        )}
        {...fieldProps}
    />
);
