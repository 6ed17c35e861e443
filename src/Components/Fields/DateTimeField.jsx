import { useState } from "react";
import { useFormatters } from "../../Hooks/useFormatters";
import { DatePicker } from "./DatePicker";
import { SelectField } from "./SelectField";

/** A field for the day (`mode` "date") or the time of day ("time") of the `Date` in `value`. */
export const DateTimeField = ({ mode = "date", label, value, onChange, ...selectProps }) => {
    const { formatDate, formatTime } = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectField
                label={label}
                value={mode === "date" ? formatDate(value) : formatTime(value)}
                icon={mode === "date" ? "calendar" : "clock"}
                onPress={() => setIsOpen(true)}
                {...selectProps}
            />
            <DatePicker
                isOpen={isOpen}
                mode={mode}
                title={label}
                value={value}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
};
