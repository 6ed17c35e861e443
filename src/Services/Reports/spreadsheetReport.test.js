import {
    listElements,
    parseMarkup,
    parseSpreadsheetReport,
} from "../../../dev/testing/reportParsers";
import { startReportDevice } from "../../../dev/testing/startReportDevice";

const renderXml = async seed => (await startReportDevice(seed)).renderReport("xml");

const readRows = async (...sales) => parseSpreadsheetReport(await renderXml({ sales }));

const findElements = async (tagName, seed) =>
    listElements(parseMarkup(await renderXml(seed), "text/xml"), tagName);

test("the workbook has one worksheet", async () => {
    expect(await findElements("Worksheet")).toHaveLength(1);
});

test("the header row is frozen", async () => {
    const [options] = await findElements("WorksheetOptions");

    expect(options.toString()).toMatch(/<FreezePanes\/>.*<SplitHorizontal>1</);
});

test("a date is a DateTime cell in local time", async () => {
    const [row] = await readRows({ soldAt: "2027-01-05T00:05:30" });

    expect(row.Date).toEqual({ type: "DateTime", value: "2027-01-05T00:05:30.000" });
});

test("a date that Excel cannot hold is text", async () => {
    const [row] = await readRows({ soldAt: "1899-06-01T12:00" });

    expect(row.Date.type).toBe("String");
});

test("a loss is a Number cell", async () => {
    const [row] = await readRows({ fees: "0.94" });

    expect(row.Profit).toEqual({ type: "Number", value: "-0.94" });
});

test.each(["=1+1", "</Data><script>", 'a & "b"', "0042"])("the item %j stays text", async name => {
    const [row] = await readRows({ itemName: name });

    expect(row.Item).toEqual({ type: "String", value: name });
});

test("a control character, which XML forbids, is replaced", async () => {
    const [row] = await readRows({ itemName: "a\u0007b\u001Fc" });

    expect(row.Item.value).toBe("a\uFFFDb\uFFFDc");
});

test("a line break in a note is kept", async () => {
    const [row] = await readRows({ note: "one\r\ntwo" });

    expect(row.Note.value).toBe("one\r\ntwo");
});

test("money cells are exact, so they add up to the totals row", async () => {
    const sale = { quantity: "0.5", unitPrice: "0.01" };

    const rows = await readRows(sale, sale);

    expect(rows.map(row => row.Amount.value)).toEqual(["0.005", "0.005", "0.01"]);
});

test("money is shown with the currency's symbol and decimals", async () => {
    const settings = { currencySymbol: '<"K>', decimals: 3 };

    const formats = await findElements("NumberFormat", { settings });

    expect(formats.at(-1).getAttribute("ss:Format")).toBe('"<K>"#,##0.000;[Red]\\-"<K>"#,##0.000');
});

test("an empty range has only a No records row", async () => {
    expect(await readRows()).toEqual([{ Date: { type: "String", value: "No records" } }]);
});
