import { openSeededDatabase } from "../../../dev/testing/openSeededDatabase";
import { ALL_TIME, getDaysRange, getPeriodRange } from "../../Domain/Dates/periods";
import { listPeriodTotals } from "./periodTotals";
import { getTotals } from "./salesTotals";

const NOW = new Date(2027, 0, 10);

const listAllPeriods = (database, options) =>
    listPeriodTotals(database, { range: ALL_TIME, filter: {}, weekStart: 1, now: NOW, ...options });

test("a period without records has zero totals", async () => {
    const database = await openSeededDatabase({
        sales: [
            { soldAt: "2026-10-31T23:55", unitPrice: "5.00" },
            { soldAt: "2026-12-01T00:00", unitPrice: "7.00" },
        ],
    });

    const periods = await listAllPeriods(database, { unit: "month" });

    expect(periods.map(period => period.amount)).toEqual(["5", "0", "7"]);
});

test("all time without any record is the current period", async () => {
    const database = await openSeededDatabase();

    expect(await listAllPeriods(database, { unit: "year" })).toMatchObject([
        getPeriodRange("year", NOW),
    ]);
});

test("a period that the range cuts leaves out the records beyond it", async () => {
    const database = await openSeededDatabase({
        sales: [{ soldAt: "2026-12-14T23:55" }, { soldAt: "2026-12-15T00:05" }],
    });
    const range = getDaysRange("2026-12-15T12:00", "2026-12-31T12:00");

    expect(await listAllPeriods(database, { unit: "month", range })).toMatchObject([
        { recordCount: 1 },
    ]);
});

test.each([
    [1, new Date(2026, 11, 28)],
    [7, new Date(2027, 0, 3)],
])("with week start %i, a Sunday sale is in the week from %s", async (weekStart, expectedStart) => {
    const database = await openSeededDatabase({ sales: [{ soldAt: "2027-01-03T12:00" }] });

    expect(await listAllPeriods(database, { unit: "week", weekStart })).toMatchObject([
        { start: expectedStart.toISOString(), recordCount: 1 },
    ]);
});

test.each([1, 2, 3, 4, 5, 6, 7])(
    "with week start %i, each week around New Year equals the list's week",
    async weekStart => {
        const sales = Array.from({ length: 21 }, (_, index) => ({
            soldAt: new Date(2026, 11, 22 + index),
            unitPrice: `${2 ** index}.00`,
        }));
        const database = await openSeededDatabase({ sales });

        const weeks = await listAllPeriods(database, { unit: "week", weekStart });

        const listTotals = await Promise.all(
            weeks.map(week => getTotals(database, getPeriodRange("week", week.start, weekStart))),
        );
        expect(weeks).toMatchObject(listTotals);
    },
);
