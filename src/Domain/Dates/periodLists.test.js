import fc from "fast-check";
import { createDateFormatters } from "./dateFormatters";
import { formatPeriodLabel, listPeriods, selectPeriodUnit, trimFuturePeriods } from "./periodLists";
import { getDaysRange } from "./periods";

const MONDAY = 1;
const formatters = createDateFormatters({ dateFormat: "MMM d, yyyy", timeFormat: "12h" });

const createRange = (firstDay, lastDay) => getDaysRange(`${firstDay}T12:00`, `${lastDay}T12:00`);

const listLabels = (unit, range) =>
    listPeriods(unit, range, MONDAY).map(period => formatPeriodLabel(unit, period, formatters));

test("periods cover their range without a gap or an overlap", () => {
    const day = fc.date({ min: new Date(2022, 0), max: new Date(2028, 0), noInvalidDate: true });
    const unit = fc.constantFrom("week", "month", "year");
    const weekStart = fc.integer({ min: 1, max: 7 });
    fc.assert(
        fc.property(day, day, unit, weekStart, (one, other, periodUnit, firstWeekday) => {
            const range = getDaysRange(Math.min(one, other), Math.max(one, other));

            const periods = listPeriods(periodUnit, range, firstWeekday);

            expect([...periods.map(period => period.start), range.end]).toEqual([
                range.start,
                ...periods.map(period => period.end),
            ]);
        }),
        { seed: 1 },
    );
});

test("a month that the range cuts is labelled by its dates", () => {
    expect(listLabels("month", createRange("2026-01-15", "2026-03-10"))).toEqual([
        "Jan 15 – Jan 31, 2026",
        "February 2026",
        "Mar 1 – Mar 10, 2026",
    ]);
});

test("a week that spans New Year is one period with both years", () => {
    expect(listLabels("week", createRange("2026-12-28", "2027-01-03"))).toEqual([
        "Dec 28, 2026 – Jan 3, 2027",
    ]);
});

test("a range of exactly maxCount periods is listed", () => {
    const range = createRange("2026-01-01", "2026-12-31");

    expect(listPeriods("month", range, MONDAY, 12)).toHaveLength(12);
});

test("a range of more than maxCount periods is refused", () => {
    expect(listPeriods("week", createRange("1000-01-01", "9000-01-01"), MONDAY, 12)).toBeNull();
});

test.each([
    ["2026-12-01", "week"],
    ["2026-10-01", "month"],
    ["2022-01-01", "month"],
    ["2020-01-01", "year"],
])("a range from %s to the end of 2026 is totalled by %s", (firstDay, expectedUnit) => {
    expect(selectPeriodUnit(createRange(firstDay, "2026-12-31"))).toBe(expectedUnit);
});

describe("trimFuturePeriods", () => {
    const countKeptMonths = (recordCounts, today) => {
        const periods = listPeriods("month", createRange("2027-01-01", "2027-04-30"), MONDAY).map(
            (period, index) => ({ ...period, recordCount: recordCounts[index] }),
        );
        return trimFuturePeriods(periods, `${today}T12:00`).length;
    };

    test("drops the empty periods after the current one", () => {
        expect(countKeptMonths([1, 0, 0, 0], "2027-02-01")).toBe(2);
    });

    test("keeps a future period that has records", () => {
        expect(countKeptMonths([0, 0, 1, 0], "2027-01-10")).toBe(3);
    });

    test("keeps a range that is wholly in the future", () => {
        expect(countKeptMonths([0, 0, 0, 0], "2026-06-01")).toBe(4);
    });
});
