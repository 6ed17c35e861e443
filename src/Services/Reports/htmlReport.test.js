import { listElements, parseHtmlReport, parseMarkup } from "../../../dev/testing/reportParsers";
import { startReportDevice } from "../../../dev/testing/startReportDevice";
import { getPeriodRange } from "../../Domain/Dates/periods";

const MARKUP = "</td><script>";
const LAST_QUARTER = getPeriodRange("quarter", new Date(2026, 11));

const renderHtml = async (seed, options) =>
    (await startReportDevice(seed)).renderReport("html", options);

const readTables = async (sales, options) => parseHtmlReport(await renderHtml({ sales }, options));

test("period totals cover the range, empty periods included", async () => {
    const sales = [
        { soldAt: "2026-10-05T12:00", unitPrice: "30.00", unitCost: "19.00" },
        { soldAt: "2026-12-05T12:00", fees: "0.94" },
    ];

    const { periods } = await readTables(sales, { range: LAST_QUARTER });

    expect(periods.map(Object.values)).toEqual([
        ["October 2026", "$30.00", "$19.00", "$11.00"],
        ["November 2026", "$0.00", "$0.00", "$0.00"],
        ["December 2026", "$0.00", "$0.94", "−$0.94"],
        ["Total", "$30.00", "$19.94", "$10.06"],
    ]);
});

test("the profit and loss lists each expense by name above the profit", async () => {
    const { statement } = await readTables([
        { unitPrice: "30.00" },
        { recordType: "expense", itemName: "Rent", fees: "20.00" },
    ]);

    expect(statement.slice(-3).map(Object.values)).toEqual([
        ["Expenses", "−$20.00"],
        ["Rent", "−$20.00"],
        ["Profit", "$10.00"],
    ]);
});

test("the page says how many sales have no cost", async () => {
    expect(await renderHtml({ sales: [{ isCostMissing: true }] })).toContain("1 sale has no cost");
});

test("the page names its filters", async () => {
    expect(await renderHtml({}, { filter: { channel: "Etsy" } })).toContain("Filtered by Etsy");
});

test("dates and times follow the settings", async () => {
    const html = await renderHtml({
        settings: { dateFormat: "dd.MM.yyyy", timeFormat: "24h" },
        sales: [{ soldAt: "2027-01-05T23:55" }],
    });

    expect(html).toContain("05.01.2027<small>23:55</small>");
});

test.each(["=1+1", MARKUP, "&amp;"])("the item %j stays text", async itemName => {
    const { records } = await readTables([{ itemName }]);

    expect(records[0].Item).toBe(itemName);
});

test("a control character is replaced", async () => {
    const { records } = await readTables([{ itemName: "a\u0007b" }]);

    expect(records[0].Item).toBe("a\uFFFDb");
});

test("no text of the seller's becomes an element", async () => {
    const texts = { customer: MARKUP, channel: MARKUP, orderId: MARKUP, note: MARKUP };
    const html = await renderHtml(
        {
            settings: { currencySymbol: "<b>", currencyCode: "<b>" },
            sales: [{ recordType: "expense", itemName: MARKUP, ...texts }],
        },
        { filter: { text: MARKUP } },
    );

    expect(html).not.toMatch(/<script|<b>/);
});

test("the page refers to no other file", async () => {
    const page = parseMarkup(await renderHtml({ sales: [{}] }), "text/html");

    const references = listElements(page, "*").filter(
        element => element.hasAttribute("src") || element.hasAttribute("href"),
    );
    expect(references).toEqual([]);
});

test("an empty range has only a No records row", async () => {
    expect((await readTables([])).records).toEqual([{ Date: "No records" }]);
});
