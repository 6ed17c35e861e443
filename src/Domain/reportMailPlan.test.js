import fc from "fast-check";
import { getDueDate, getFollowingMonth, getLastMonth, planReportMail } from "./reportMailPlan";

const ADDRESS = "books@example.com";
const SETTINGS = { isMonthlyReportEnabled: true, defaultEmail: ADDRESS, monthlyReportDay: 10 };

const createPlan = (localTime, { settings, serverState = null, cursor = null } = {}) =>
    planReportMail({
        settings: { ...SETTINGS, ...settings },
        serverState,
        cursor,
        now: new Date(localTime),
    });

test.each([
    ["2027-01-09T23:59", false],
    ["2027-01-10T00:00", true],
    ["2027-01-31T23:59", true],
])("at %s, whether December is due is %s", (localTime, isDue) => {
    expect(createPlan(localTime)).toMatchObject({ month: "2026-12", isDue });
});

test("the 31st falls on the last day of a short month", () => {
    expect(getDueDate("2027-01", 31)).toEqual(new Date("2027-02-28T00:00"));
});

test("every month is due within the month after it", () => {
    const dates = fc.date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true });
    fc.assert(
        fc.property(dates.map(getLastMonth), fc.integer({ min: 1, max: 31 }), (month, day) => {
            expect(getLastMonth(getDueDate(month, day))).toBe(month);
        }),
        { seed: 1 },
    );
});

test("a month stays due when the app was not opened before the next one began", () => {
    const options = {
        settings: { monthlyReportDay: 31 },
        cursor: { address: ADDRESS, month: "2026-12" },
    };
    expect(createPlan("2027-02-01T09:00", options)).toMatchObject({
        month: "2026-12",
        isDue: true,
    });
});

test("at most three missed months are sent", () => {
    const cursor = { address: ADDRESS, month: "2025-01" };
    expect(createPlan("2027-01-10T09:00", { cursor }).month).toBe("2026-10");
});

test("a new address is not owed the months that the old one missed", () => {
    const cursor = { address: "old@example.com", month: "2026-10" };
    expect(createPlan("2027-01-10T09:00", { cursor }).month).toBe("2026-12");
});

test("a month that another device sent is not due", () => {
    const serverState = { lastAutomaticMonth: "2026-12" };
    expect(createPlan("2027-01-10T09:00", { serverState })).toMatchObject({
        month: getFollowingMonth("2026-12"),
        isDue: false,
    });
});

test("a month sent under a wrong clock does not block the real one", () => {
    const options = {
        serverState: { lastAutomaticMonth: "2031-04" },
        cursor: { address: ADDRESS, month: "2031-05" },
    };
    expect(createPlan("2027-01-10T09:00", options).month).toBe("2026-12");
});

test("nothing is due while the email is off", () => {
    const settings = { isMonthlyReportEnabled: false };
    expect(createPlan("2027-01-10T09:00", { settings }).isDue).toBe(false);
});

test("the address matches the server's in any case", () => {
    const options = {
        settings: { defaultEmail: "Books@Example.com" },
        serverState: { recipient: { address: ADDRESS, status: "confirmed" } },
    };
    expect(createPlan("2027-01-10T09:00", options).recipientStatus).toBe("confirmed");
});
