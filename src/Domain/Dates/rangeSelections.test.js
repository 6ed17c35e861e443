import { createDateFormatters } from "./dateFormatters";
import {
    CALENDAR_PRESETS,
    formatSelection,
    listRollingPresets,
    regroupSelection,
    resolveSelection,
    shiftSelection,
} from "./rangeSelections";

const MONDAY = 1;
const TODAY = new Date(2027, 0, 10);
const PRESETS = [...CALENDAR_PRESETS, ...["week", "month", "year"].flatMap(listRollingPresets)];
const formatters = createDateFormatters({ dateFormat: "MMM d, yyyy", timeFormat: "12h" });

const getSelection = label => PRESETS.find(preset => preset.label === label).selection;

const formatDates = (selection, today = TODAY) =>
    formatters.formatRange(resolveSelection(selection, today, MONDAY));

test.each([
    ["This month", "Jan 1 – Jan 31, 2027"],
    ["Last month", "Dec 1 – Dec 31, 2026"],
    ["This quarter", "Jan 1 – Mar 31, 2027"],
    ["Last quarter", "Oct 1 – Dec 31, 2026"],
    ["This year", "Jan 1 – Dec 31, 2027"],
    ["Last year", "Jan 1 – Dec 31, 2026"],
    ["Last 8 weeks", "Nov 16, 2026 – Jan 10, 2027"],
    ["Last 6 months", "Aug 1, 2026 – Jan 31, 2027"],
    ["All time", "All time"],
])("%s is %s", (label, expectedDates) => {
    expect(formatDates(getSelection(label))).toBe(expectedDates);
});

test("last month is February on 31 March", () => {
    expect(formatDates(getSelection("Last month"), new Date(2027, 2, 31))).toBe(
        "Feb 1 – Feb 28, 2027",
    );
});

test("a step back moves a selection by its own length", () => {
    expect(formatDates(shiftSelection(getSelection("Last 6 months"), -1))).toBe(
        "Feb 1 – Jul 31, 2026",
    );
});

test.each([
    ["Last quarter", 0, "Q4 2026"],
    ["Last 6 months", 0, "Aug 2026 – Jan 2027"],
    ["Last 6 months", -1, "Feb – Jul 2026"],
    ["Last 5 years", 0, "2023 – 2027"],
])("%s moved by %i is labelled %s", (label, direction, expectedLabel) => {
    const selection = shiftSelection(getSelection(label), direction);
    const range = resolveSelection(selection, TODAY, MONDAY);

    expect(formatSelection(selection, range, formatters)).toBe(expectedLabel);
});

test("a new grouping replaces a rolling selection with its own default", () => {
    expect(regroupSelection(getSelection("Last 6 months"), "week")).toEqual(
        getSelection("Last 8 weeks"),
    );
});

test.each(["Last year", "All time"])("a new grouping keeps %s", label => {
    expect(regroupSelection(getSelection(label), "week")).toBe(getSelection(label));
});
