import { format } from "date-fns/format";
import fc from "fast-check";
import { DAY_MS, parseDate } from "./parseDate";

const parseToIso = (text, dateOrder = "mdy") =>
    new Date(parseDate(text, dateOrder).time).toISOString();

const noonArbitrary = fc
    .integer({ min: 0, max: 20000 })
    .map(dayCount => new Date(2000, 0, 1 + dayCount, 12));

test.each([
    ["yyyy-MM-dd", "dmy"],
    ["yyyy/M/d", "mdy"],
    ["yyyyMMdd", "mdy"],
    ["MM/dd/yy", "mdy"],
    ["M/d/yyyy", "mdy"],
    ["dd.MM.yyyy", "dmy"],
    ["yy-MM-dd", "ymd"],
    ["MMM-dd-yy", "dmy"],
    ["dd-MMM-yy", "mdy"],
    ["MMMM d, yyyy", "dmy"],
    ["d MMMM, yyyy", "mdy"],
    ["EEEE, MMMM do yyyy", "dmy"],
])("any day written as %s is read as its local noon", (pattern, dateOrder) => {
    fc.assert(
        fc.property(noonArbitrary, noon => {
            expect(parseDate(format(noon, pattern), dateOrder)).toMatchObject({
                time: noon.getTime(),
                precision: DAY_MS,
            });
        }),
        { seed: 1 },
    );
});

test("a day past the end of its month is never a date", () => {
    fc.assert(
        fc.property(noonArbitrary, noon => {
            const dayCount = new Date(noon.getFullYear(), noon.getMonth() + 1, 0).getDate();
            expect(parseDate(`${dayCount + 1}/${format(noon, "MM/yyyy")}`, "dmy")).toBeNull();
        }),
        { seed: 1 },
    );
});

test("any text gives null or a valid instant", () => {
    const textArbitrary = fc.string({
        unit: fc.constantFrom(..."0123/-.: TMarPZ+"),
        maxLength: 24,
    });
    fc.assert(
        fc.property(textArbitrary, text => {
            expect(parseDate(text, "dmy")?.time).not.toBeNaN();
        }),
        { seed: 1, numRuns: 2000 },
    );
});

test.each([
    ["Mar 4, 2025 9:05:10 PM PST", "2025-03-05T05:05:10.000Z"],
    ["Mar. 4, 2025 9:05:10 a.m. PST", "2025-03-04T17:05:10.000Z"],
    ["4 Mar 2025 9:05:10 pm GMT+9", "2025-03-04T12:05:10.000Z"],
    ["14 Sept 2025 09:05:10 UTC", "2025-09-14T09:05:10.000Z"],
    ["4 févr. 2025 09:05:10 UTC", "2025-02-04T09:05:10.000Z"],
    ["14-Dez-25 12:15 AM CET", "2025-12-13T23:15:00.000Z"],
    ["2025-03-14T16:20:00+05:45", "2025-03-14T10:35:00.000Z"],
    ["2025-03-14 11:30:00 -0700", "2025-03-14T18:30:00.000Z"],
    ["2025-03-14T18:10:20.125Z", "2025-03-14T18:10:20.000Z"],
    ["2025-03-08 10:20:05 Pacific Time (US & Canada)", "2025-03-08T18:20:05.000Z"],
    ["2025-03-09 10:20:05 Pacific Time (US & Canada)", "2025-03-09T17:20:05.000Z"],
    ["45730 10:20 UTC", "2025-03-14T10:20:00.000Z"],
])("the zone in %s is honored", (text, expected) => {
    expect(parseToIso(text)).toBe(expected);
});

test("a time without a zone is local", () => {
    expect(parseDate("03/14/2025 12:15 AM", "mdy").time).toBe(
        new Date(2025, 2, 14, 0, 15).getTime(),
    );
});

test.each([
    "",
    "soon",
    "2025-13-01",
    "2025-03-14 25:00",
    "14 Foo 2025",
    "12",
    "0001-01-01",
    "3/14",
])("“%s” is not a date", text => {
    expect(parseDate(text, "mdy")).toBeNull();
});
