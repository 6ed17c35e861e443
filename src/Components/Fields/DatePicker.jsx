import { set } from "date-fns/set";
import { useState } from "react";
import { usePlatform } from "../../Hooks/useServices";
import { useSettings } from "../../Hooks/useSettings";
import { Button } from "../Button";
import { Sheet } from "../Overlays/Sheet";

const mergePickedDate = (mode, original, picked) =>
    mode === "date"
        ? set(original, {
              year: picked.getFullYear(),
              month: picked.getMonth(),
              date: picked.getDate(),
          })
        : set(original, { hours: picked.getHours(), minutes: picked.getMinutes() });

const OpenDatePicker = ({ mode = "date", title, value, onChange, onClose }) => {
    const { DateTimePicker, isDateTimePickerInline } = usePlatform().components;
    const { timeFormat, weekStart } = useSettings();
    const [draft, setDraft] = useState(value);

    const commitDate = picked => {
        onClose();
        onChange(picked === value ? value : mergePickedDate(mode, value, picked));
    };

    const picker = (
        <DateTimePicker
            mode={mode}
            value={draft}
            is24Hour={timeFormat === "24h"}
            weekStart={weekStart}
            onChange={isDateTimePickerInline ? setDraft : commitDate}
            onDismiss={onClose}
        />
    );
    if (!isDateTimePickerInline) {
        return picker;
    }
    return (
        <Sheet
            title={title ?? (mode === "date" ? "Choose a date" : "Choose a time")}
            onClose={onClose}
            footer={<Button label="Done" onPress={() => commitDate(draft)} />}
        >
            {picker}
        </Sheet>
    );
};

/**
 * The system picker for the `Date` in `value`, shown while `isOpen`. `mode` "date" keeps the time of
 * day and "time" keeps the day. `onClose` runs on both choice and cancel.
 */
export const DatePicker = ({ isOpen = true, ...pickerProps }) =>
    isOpen ? <OpenDatePicker {...pickerProps} /> : null;
