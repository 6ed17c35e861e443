import { useState } from "react";
import { PeriodStepper } from "../../Components/PeriodStepper";
import { RangeSheet } from "../../Components/RangeSheet";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { CALENDAR_PRESETS, listRollingPresets, shiftSelection } from "../../Domain/rangeSelections";

const UNIT_OPTIONS = [
    { value: "week", label: "Week" },
    { value: "month", label: "Month" },
    { value: "year", label: "Year" },
];

/** The grouping and the range, for the header. `dates` is the result of `useRangeSelection`. */
export const SummaryControls = ({ unit, onChangeUnit, dates }) => {
    const { selection, setSelection, range, label } = dates;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const createStepHandler = direction =>
        selection.periodCount
            ? () => setSelection(shiftSelection(selection, direction))
            : undefined;

    return (
        <>
            <SegmentedControl
                label="Group by"
                options={UNIT_OPTIONS}
                value={unit}
                onChange={onChangeUnit}
                isOnHeader
            />
            <PeriodStepper
                label={label}
                labelHint="Change dates"
                onPrevious={createStepHandler(-1)}
                onNext={createStepHandler(1)}
                onPressLabel={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <RangeSheet
                    presets={[...listRollingPresets(unit), ...CALENDAR_PRESETS]}
                    selection={selection}
                    range={range}
                    onSelect={setSelection}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
};
