import { useState } from "react";
import { DatePicker } from "../../Components/Fields/DatePicker";
import { PeriodStepper } from "../../Components/PeriodStepper";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { getPeriodRange, isInRange, shiftDate } from "../../Domain/Dates/periods";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSettings } from "../../Hooks/useSettings";

const UNIT_OPTIONS = [
    { value: "day", label: "Day" },
    { value: "week", label: "Week" },
    { value: "month", label: "Month" },
    { value: "year", label: "Year" },
    { value: "all", label: "All" },
];

/** Chooses the list's period. `onChange` takes `unit` or `date`; a null `date` follows today. */
export const PeriodControls = ({ unit, date, range, today, onChange }) => {
    const { weekStart } = useSettings();
    const { formatDay, formatPeriod } = useFormatters();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const hasDates = unit !== "all";

    const stepPeriod = count => {
        const nextDate = shiftDate(unit, date, count);
        const isCurrent = isInRange(today, getPeriodRange(unit, nextDate, weekStart));
        onChange({ date: isCurrent ? null : nextDate });
    };

    // Pressing the selected unit again returns to today.
    const selectUnit = nextUnit =>
        onChange(nextUnit === unit ? { date: null } : { unit: nextUnit });

    return (
        <>
            <SegmentedControl
                label="Period"
                options={UNIT_OPTIONS}
                value={unit}
                onChange={selectUnit}
                isOnHeader
            />
            <PeriodStepper
                label={unit === "day" ? formatDay(date, today) : formatPeriod(unit, range)}
                onPrevious={hasDates ? () => stepPeriod(-1) : undefined}
                onNext={hasDates ? () => stepPeriod(1) : undefined}
                onPressLabel={hasDates ? () => setIsPickerOpen(true) : undefined}
            />
            <DatePicker
                isOpen={isPickerOpen}
                title="Go to a date"
                value={new Date(date)}
                onChange={pickedDate => onChange({ date: pickedDate })}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
};
