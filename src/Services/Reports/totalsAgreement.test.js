import fc from "fast-check";
import {
    parseCsvReport,
    parseHtmlReport,
    parseSpreadsheetReport,
} from "../../../dev/testing/reportParsers";
import { startReportDevice } from "../../../dev/testing/startReportDevice";
import { listPeriodTotals } from "../../Database/Queries/periodTotals";
import { getProfitAndLoss } from "../../Database/Queries/profitAndLoss";
import { listSalesPage } from "../../Database/Queries/salesPages";
import { listProfitRanking } from "../../Database/Queries/salesRankings";
import { getTotals } from "../../Database/Queries/salesTotals";
import { ALL_TIME, getDaysRange } from "../../Domain/Dates/periods";
import { createFormatters } from "../../Domain/formatters";
import { calculateAmount, calculateProfit, Decimal, roundMoney } from "../../Domain/Money/money";
import { listProfitAndLossLines } from "../../Domain/Money/profitAndLoss";
import { DEFAULT_SORT } from "../../Domain/salesView";
import { buildChartData } from "../Charts/chartData";

const MAX_SALE_COUNT = 40;

const instant = fc.date({
    min: new Date(2026, 10, 15),
    max: new Date(2027, 1, 15),
    noInvalidDate: true,
});
const money = fc.nat(99_999).map(cents => (cents / 100).toFixed(2));
const sale = fc.record({
    recordType: fc.constantFrom("sale", "sale", "refund", "expense", "income"),
    soldAt: instant,
    itemName: fc.constantFrom("Mug", "MUG", "=1+1"),
    quantity: fc.integer({ min: 1, max: 9999 }).map(count => String(count / 1000)),
    unitPrice: money,
    unitCost: money,
    fees: money,
    shipping: money,
    channel: fc.constantFrom(null, "Etsy", "eBay"),
    customer: fc.constantFrom(null, "Zoë"),
    deleted: fc.constantFrom(false, false, false, true),
});
const scenario = fc.record({
    sales: fc.array(sale, { minLength: 10, maxLength: MAX_SALE_COUNT, size: "max" }),
    settings: fc.record({
        currencySymbol: fc.constant("$"),
        decimals: fc.integer({ min: 0, max: 3 }),
        weekStart: fc.integer({ min: 1, max: 7 }),
        dateFormat: fc.constant("yyyy-MM-dd"),
    }),
    unit: fc.constantFrom("week", "month", "year"),
    range: fc.oneof(
        fc.constant(ALL_TIME),
        fc.tuple(instant, instant).map(days => getDaysRange(Math.min(...days), Math.max(...days))),
    ),
    filter: fc.constantFrom(
        {},
        { channel: "etsy" },
        { channel: "" },
        { itemName: "mug", customer: "ZOË" },
        { text: "=1" },
    ),
});

const sumDecimals = values => Decimal.sum(0, ...values).toFixed();

const sumTotals = rows => ({
    amount: sumDecimals(rows.map(row => row.amount)),
    profit: sumDecimals(rows.map(row => row.profit)),
});

const parseShownMoney = text => text.replace("−", "-").replace(/[$,]/g, "");

/** Runs `check` on random books. `expected` is the list's rows, added up by the two formulas. */
const checkScenarios = check =>
    fc.assert(
        fc.asyncProperty(scenario, async ({ sales, settings, unit, range, filter }) => {
            const device = await startReportDevice({ sales, settings });
            const listFilter = { ...filter, ...range };
            const page = await listSalesPage(device.database, {
                filter: listFilter,
                sort: DEFAULT_SORT,
                limit: MAX_SALE_COUNT,
            });
            const expected = {
                amount: sumDecimals(page.map(calculateAmount)),
                profit: sumDecimals(page.map(calculateProfit)),
            };
            const round = value => roundMoney(value, settings.decimals);
            const options = { unit, range, filter, weekStart: settings.weekStart };
            const recordCount = page.length;
            await check({ ...device, settings, options, listFilter, expected, round, recordCount });
            device.platform.dispose();
        }),
        { seed: 1, numRuns: 25 },
    );

test("the list's footer equals its rows", () =>
    checkScenarios(async ({ database, listFilter, expected }) => {
        expect(await getTotals(database, listFilter)).toMatchObject(expected);
    }));

test("the summary's periods add up to the list", () =>
    checkScenarios(async ({ database, options, expected }) => {
        expect(sumTotals(await listPeriodTotals(database, options))).toEqual(expected);
    }));

test("each chart value is the rounded profit of the list for its period", () =>
    checkScenarios(async ({ database, settings, options, round }) => {
        const periods = await listPeriodTotals(database, options);
        const formatters = createFormatters(settings);

        const { series } = buildChartData({ unit: options.unit, periods, settings, formatters });

        for (const [index, { start, end }] of periods.entries()) {
            const { profit } = await getTotals(database, { ...options.filter, start, end });
            expect(series[1].values[index]).toBe(Number(round(profit)));
        }
    }));

test.each(["itemName", "channel", "customer"])(
    "each row of the %s ranking equals the list that it opens",
    member =>
        checkScenarios(async ({ database, listFilter }) => {
            const options = { filter: listFilter, member, limit: MAX_SALE_COUNT };
            for (const row of (await listProfitRanking(database, options)).rows) {
                const rowFilter = { ...listFilter, [member]: row.name };
                expect(row).toMatchObject(await getTotals(database, rowFilter));
            }
        }),
);

test("the exact profit and loss lines add up to the list's profit", () =>
    checkScenarios(async ({ database, listFilter, expected }) => {
        const lines = listProfitAndLossLines(await getProfitAndLoss(database, listFilter), 5);

        const amounts = lines.filter(line => line.key !== "rounding").map(line => line.amount);
        expect(sumDecimals(amounts)).toBe(expected.profit);
    }));

test("the shown profit and loss lines add up to the shown profit", () =>
    checkScenarios(async ({ database, settings, listFilter, expected, round }) => {
        const statement = await getProfitAndLoss(database, listFilter);

        const lines = listProfitAndLossLines(statement, settings.decimals);

        expect(round(sumDecimals(lines.map(line => round(line.amount))))).toBe(
            round(expected.profit),
        );
    }));

const REPORT_READERS = {
    csv: text => parseCsvReport(text).map(row => [row.Amount, row.Profit]),
    xml: text => parseSpreadsheetReport(text).map(row => [row.Amount?.value, row.Profit?.value]),
    html: text =>
        parseHtmlReport(text).records.map(row =>
            [row.Amount, row.Profit].map(cell => cell && parseShownMoney(cell)),
        ),
};

test.each(Object.keys(REPORT_READERS))("the %s report has the list's count and totals", format =>
    checkScenarios(async ({ renderReport, options, expected, round, recordCount }) => {
        const rows = REPORT_READERS[format](await renderReport(format, options));

        const expectedTotals = recordCount > 0 ? Object.values(expected).map(round) : [];
        expect([rows.length - 1, ...rows.at(-1).filter(Boolean)]).toEqual([
            recordCount,
            ...expectedTotals,
        ]);
    }),
);
