/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import fc from "fast-check";
import { getComparisonRange, getDaysRange, getPeriodRange, isInRange, shiftDate } from "./periods";

const HOUR_MS = 3_600_000;
const TIME_ZONES = [
    "America/New_York",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
];

test.each([
    ["Pacific/Kiritimati", "2027-01-09T10:00:00.000Z"],
    ["Pacific/Pago_Pago", "2027-01-10T11:00:00.000Z"],
    ["Asia/Kathmandu", "2027-01-09T18:15:00.000Z"],
])("00:05 and 23:55 in %s fall on the local day that starts at %s", (timeZone, start) => {
    global.setTimeZone(timeZone);
    expect(getPeriodRange("day", new Date(2027, 0, 10, 0, 5)).start).toBe(start);
    expect(getPeriodRange("day", new Date(2027, 0, 10, 23, 55)).start).toBe(start);
});

test.each([
    ["2027-03-14T12:00", 23],
    ["2027-11-07T12:00", 25],
])("the daylight saving day %s lasts %i hours", (localTime, hourCount) => {
    global.setTimeZone("America/New_York");
    const { start, end } = getPeriodRange("day", new Date(localTime));
    expect(new Date(end) - new Date(start)).toBe(hourCount * HOUR_MS);
});

test.each(TIME_ZONES)("stepping through a year in %s skips and repeats no day", timeZone => {
    global.setTimeZone(timeZone);
    let date = new Date(2027, 0, 1);
    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
        const nextDate = shiftDate("day", date, 1);
        expect(getPeriodRange("day", nextDate).start).toBe(getPeriodRange("day", date).end);
        date = nextDate;
    }
    expect(date.toDateString()).toBe("Sat Jan 01 2028");
});

test.each(TIME_ZONES)("in %s a period holds its date and follows the previous one", timeZone => {
    global.setTimeZone(timeZone);
    const dates = fc.date({ min: new Date(2020, 0), max: new Date(2030, 0), noInvalidDate: true });
    const units = fc.constantFrom("day", "week", "month", "quarter", "year");
    fc.assert(
        fc.property(dates, units, fc.integer({ min: 1, max: 7 }), (date, unit, weekStart) => {
            const range = getPeriodRange(unit, date, weekStart);
            expect(isInRange(date, range)).toBe(true);
            expect(getPeriodRange(unit, shiftDate(unit, date, -1), weekStart).end).toBe(
                range.start,
            );
        }),
        { seed: 1, numRuns: 300 },
    );
});

test.each([1, 2, 3, 4, 5, 6, 7])("a week begins on weekStart %i", weekStart => {
    const { start } = getPeriodRange("week", new Date(2027, 0, 1), weekStart);
    expect(new Date(start).getDay()).toBe(weekStart % 7);
});

describe("the comparison range", () => {
    const now = new Date(2027, 0, 10);

    test("of a running month is the same days of the month before", () => {
        expect(getComparisonRange("month", now, 1, now)).toEqual(
            getDaysRange(new Date(2026, 11, 1), new Date(2026, 11, 10)),
        );
    });

    test("of a finished month is the whole month before", () => {
        expect(getComparisonRange("month", new Date(2026, 10, 5), 1, now)).toEqual(
            getPeriodRange("month", new Date(2026, 9, 1)),
        );
    });

    test("on March 31 ends with February", () => {
        const lastOfMarch = new Date(2027, 2, 31);
        expect(getComparisonRange("month", lastOfMarch, 1, lastOfMarch)).toEqual(
            getPeriodRange("month", new Date(2027, 1, 1)),
        );
    });

    test("of a future month is null", () => {
        expect(getComparisonRange("month", new Date(2027, 1, 1), 1, now)).toBeNull();
    });
});
