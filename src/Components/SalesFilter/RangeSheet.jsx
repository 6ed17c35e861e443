import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { getDaysRange, getLastInstant, getPeriodRange } from "../../Domain/Dates/periods";
import { findPreset } from "../../Domain/Dates/rangeSelections";
import { useToday } from "../../Hooks/useToday";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ChipGroup } from "../Chip";
import { Divider } from "../Divider";
import { DateTimeField } from "../Fields/DateTimeField";
import { FieldRow } from "../Fields/FieldRow";
import { Sheet } from "../Overlays/Sheet";

/**
 * Chooses one of `presets` or two dates, then calls `onSelect(selection)`. `selection` and its
 * resolved `range` are the current choice. It is open while mounted.
 */
export const RangeSheet = ({ presets, selection, range, onSelect, onClose }) => {
    const today = useToday();
    const initialRange = range.start === null ? getPeriodRange("year", today) : range;
    const [firstDay, setFirstDay] = useState(new Date(initialRange.start));
    const [lastDay, setLastDay] = useState(getLastInstant(initialRange));
    const isReversed = startOfDay(lastDay) < startOfDay(firstDay);

    const applySelection = nextSelection => {
        onClose();
        onSelect(nextSelection);
    };

    return (
        <Sheet
            title="Dates"
            onClose={onClose}
            footer={
                <Button
                    label="Use these dates"
                    isDisabled={isReversed}
                    onPress={() =>
                        applySelection({ unit: "custom", range: getDaysRange(firstDay, lastDay) })
                    }
                />
            }
        >
            <ChipGroup
                label="Quick ranges"
                options={presets.map(({ label }) => ({ value: label, label }))}
                value={findPreset(presets, selection)?.label}
                onChange={label =>
                    applySelection(presets.find(preset => preset.label === label).selection)
                }
            />
            <Divider />
            <AppText variant="row">Custom range</AppText>
            <FieldRow minColumnWidth={150}>
                <DateTimeField label="From" value={firstDay} onChange={setFirstDay} />
                <DateTimeField
                    label="To"
                    value={lastDay}
                    onChange={setLastDay}
                    error={isReversed ? "Can’t be before the start" : undefined}
                />
            </FieldRow>
        </Sheet>
    );
};
