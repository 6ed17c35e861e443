import Papa from "papaparse";
import { parseCsvReport } from "../../../dev/testing/reportParsers";
import { startReportDevice } from "../../../dev/testing/startReportDevice";

const renderCsv = async seed => (await startReportDevice(seed)).renderReport("csv");

const readFirstRow = async (sale, settings) =>
    parseCsvReport(await renderCsv({ sales: [sale], settings }))[0];

test("the file has a byte order mark, CRLF lines, a header, records and totals", async () => {
    const sale = {
        soldAt: "2027-01-05T23:55",
        quantity: "2",
        unitPrice: "15.00",
        unitCost: "9.00",
        fees: "1.00",
        customer: "Zoë",
        channel: "Etsy",
        orderId: "A-1",
        note: "Gift",
    };

    expect(await renderCsv({ sales: [sale] })).toBe(
        "\uFEFFDate,Type,Item,Quantity,Unit price,Unit cost,Fees,Shipping,Amount,Profit," +
            "Customer,Channel,Order,Note\r\n" +
            "2027-01-05 23:55,Sale,Mug,2,15.00,9.00,1.00,0.00,30.00,11.00,Zoë,Etsy,A-1,Gift\r\n" +
            "Total,,,,,,1.00,0.00,30.00,11.00,,,,\r\n",
    );
});

test.each(['a, "b"\nc', "</td><script>", "bell\u0007"])(
    "the note %j stays one cell",
    async note => {
        expect((await readFirstRow({ note })).Note).toBe(note);
    },
);

test("a note is quoted as papaparse would quote it", async () => {
    const notes = ["a,b", 'a"b', "a\nb", "a\rb", " a", "a ", "a\uFEFFb", "a;b", "a b"];

    const text = await renderCsv({ sales: notes.map(note => ({ note })) });

    notes.forEach(note => expect(text).toContain(`,${Papa.unparse([[note]])}\r\n`));
});

test("formula-like text is neutralized in every text column", async () => {
    const sale = { itemName: "=1+1", customer: "+1", channel: "@a", orderId: "-2", note: "=A1" };

    expect(await readFirstRow(sale)).toMatchObject({
        Item: "'=1+1",
        Customer: "'+1",
        Channel: "'@a",
        Order: "'-2",
        Note: "'=A1",
    });
});

test("a loss stays a number", async () => {
    expect((await readFirstRow({ fees: "0.94" })).Profit).toBe("-0.94");
});

test("a loss that rounds to zero has no minus sign", async () => {
    expect((await readFirstRow({ quantity: "0.4", unitCost: "0.01" })).Profit).toBe("0.00");
});

test("a missing cost is an empty cell", async () => {
    expect((await readFirstRow({ isCostMissing: true }))["Unit cost"]).toBe("");
});

test("a currency without decimals rounds the results but not the stored values", async () => {
    const row = await readFirstRow({ unitPrice: "10.50", fees: "0.25" }, { decimals: 0 });

    expect(row).toMatchObject({ "Unit price": "10.50", Fees: "0.25", Amount: "11", Profit: "10" });
});

test("an empty range has only a No records row", async () => {
    expect(parseCsvReport(await renderCsv())).toMatchObject([{ Date: "No records", Profit: "" }]);
});
