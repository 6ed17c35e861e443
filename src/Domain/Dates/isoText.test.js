/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import fc from "fast-check";
import { formatInstant, formatLocalDateTime } from "./isoText";

test.each([
    ["Pacific/Kiritimati", "2026-12-31T10:05:00.000Z", "2027-01-01T00:05:00"],
    ["Pacific/Pago_Pago", "2027-01-01T10:55:00.000Z", "2026-12-31T23:55:00"],
    ["Asia/Kathmandu", "2026-12-31T18:20:00.000Z", "2027-01-01T00:05:00"],
    ["America/New_York", "2026-03-08T06:59:00.000Z", "2026-03-08T01:59:00"],
    ["America/New_York", "2026-03-08T07:00:00.000Z", "2026-03-08T03:00:00"],
])("in %s, %s is %s", (timeZone, instant, expectedText) => {
    globalThis.setTimeZone(timeZone);

    expect(formatLocalDateTime(instant)).toBe(expectedText);
});

test("formatInstant equals toISOString", () => {
    const dates = fc.date({
        min: new Date("0001-01-01"),
        max: new Date("9999-12-31"),
        noInvalidDate: true,
    });
    fc.assert(
        fc.property(dates, date => {
            expect(formatInstant(date.getTime())).toBe(date.toISOString());
        }),
        { seed: 1, numRuns: 1000 },
    );
});
