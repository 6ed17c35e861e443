import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { getEnclosingRange } from "./periodLists";
import { ALL_TIME, getLastInstant, shiftDate } from "./periods";

// A selection names a range relative to today, so it follows midnight and the week start:
// `{unit, periodCount, offset}` is `periodCount` whole periods that end `offset` periods from the
// current one. The other forms are `{unit: "all"}` and `{unit: "custom", range}`.

const createSelection = (unit, periodCount, offset = 0) => ({ unit, periodCount, offset });

export const ALL_TIME_SELECTION = { unit: "all" };

/** Presets are `{label, selection}`. */
export const CALENDAR_PRESETS = [
    ...["month", "quarter", "year"].flatMap(unit => [
        { label: `This ${unit}`, selection: createSelection(unit, 1) },
        { label: `Last ${unit}`, selection: createSelection(unit, 1, -1) },
    ]),
    { label: "All time", selection: ALL_TIME_SELECTION },
];

const ROLLING_PERIOD_COUNTS = { week: [8, 26, 52, 104], month: [6, 12, 24], year: [5, 10] };

/** Returns the presets that end with the current period of `unit`; the first is the default. */
export const listRollingPresets = unit =>
    ROLLING_PERIOD_COUNTS[unit].map(periodCount => ({
        label: `Last ${periodCount} ${unit}s`,
        selection: createSelection(unit, periodCount),
    }));

export const findPreset = (presets, { unit, periodCount, offset }) =>
    presets.find(
        ({ selection }) =>
            selection.unit === unit &&
            selection.periodCount === periodCount &&
            selection.offset === offset,
    ) ?? null;

/** Returns the selection for a new grouping `unit`. Only a rolling selection is replaced. */
export const regroupSelection = (selection, unit) =>
    selection.periodCount > 1 && selection.unit !== unit
        ? listRollingPresets(unit)[0].selection
        : selection;

/** Returns a relative `selection` moved by its own length; `direction` is 1 or −1. */
export const shiftSelection = (selection, direction) => ({
    ...selection,
    offset: selection.offset + direction * selection.periodCount,
});

export const resolveSelection = (selection, today, weekStart) => {
    const { unit, periodCount, offset } = selection;
    if (unit === "all") {
        return ALL_TIME;
    }
    if (unit === "custom") {
        return selection.range;
    }
    const first = shiftDate(unit, today, offset - periodCount + 1);
    return getEnclosingRange(unit, first, shiftDate(unit, today, offset), weekStart);
};

/** Returns "Q4 2026", "Jul – Dec 2026", "2023 – 2027" or dates, for the resolved `range`. */
export const formatSelection = ({ unit, periodCount }, range, formatters) => {
    if (periodCount === 1) {
        return formatters.formatPeriod(unit, range);
    }
    if (unit !== "month" && unit !== "year") {
        return formatters.formatRange(range);
    }
    const lastDay = getLastInstant(range);
    const pattern = unit === "month" ? "MMM yyyy" : "yyyy";
    const firstPattern = isSameYear(range.start, lastDay) ? "MMM" : pattern;
    return `${format(range.start, firstPattern)} – ${format(lastDay, pattern)}`;
};
