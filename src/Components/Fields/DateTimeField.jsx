import { useFormatters } from "../../Hooks/useFormatters";
import { DatePicker } from "./DatePicker";
import { PickerField } from "./PickerField";

/** A field for the day (`mode` "date") or the time of day ("time") of the `Date` in `value`. */
export const DateTimeField = ({ mode = "date", label, value, onChange, ...selectProps }) => {
    const { formatDate, formatTime } = useFormatters();
    return (
        <PickerField
            label={label}
            value={mode === "date" ? formatDate(value) : formatTime(value)}
            icon={mode === "date" ? "calendar" : "clock"}
            renderPicker={closePicker => (
                <DatePicker
                    mode={mode}
                    title={label}
                    value={value}
                    onChange={onChange}
                    onClose={closePicker}
                />
            )}
            {...selectProps}
        />
    );
};
