import { readSample, startImportDevice } from "../../../../dev/testing/startImportDevice";
import { MAX_FILE_BYTES, readImportFile } from "./readImportFile";

const HEADER = "Date,Item,Price";

const readTable = async content => (await startImportDevice()).readTable(content);

test.each([
    ["not-utf8", Buffer.from(`${HEADER}\n2025-03-14,Caf\xe9,1`, "latin1")],
    ["not-utf8", Buffer.from(`\uFEFF${HEADER}\n2025-03-14,Mug,1`, "utf16le")],
    ["not-utf8", Buffer.from(`${HEADER}\n2025-03-14,Mug,1`, "utf16le")],
    ["empty-file", ""],
    ["empty-file", "\uFEFF\r\n,,\r\n"],
    ["no-rows", `${HEADER}\n\nTotal,,0\n`],
    ["unclosed-quote", `${HEADER}\n2025-03-14,"Mug,1\n2025-03-15,Bowl,2`],
    ["unclosed-quote", `${HEADER}\n2025-03-14,"Mug,1\n2025-03-15,"Bowl",2`],
])("bad content is refused as %s (%#)", async (code, content) => {
    await expect(readTable(content)).rejects.toMatchObject({ code });
});

test.each([
    ["spreadsheet-file", { name: "Sales.XLSX", size: 1 }],
    ["file-too-large", { name: "sales.csv", size: MAX_FILE_BYTES + 1 }],
])("a file is refused as %s before it is read", async (code, file) => {
    await expect(readImportFile({}, file)).rejects.toMatchObject({ code });
});

test.each([
    ["etsy-statement.csv", "Fees & Taxes"],
    ["ebay-orders-us.csv", "Sold For"],
    ["ebay-transactions-uk.csv", "Net amount"],
    ["ebay-order-earnings.csv", "Expenses"],
    ["amazon-transactions-us.csv", "product sales"],
    ["shopify-orders.csv", "Lineitem price"],
    ["poshmark.csv", "Order Date"],
    ["mercari.csv", "Sold Date"],
    ["depop.csv", "Item price"],
    ["square-items.csv", "Net Sales"],
    ["paypal.csv", "Gross"],
    ["whatnot-show.csv", "placed_at"],
])("%s without its column %s is refused by that name", async (name, column) => {
    const content = readSample(name).replace(new RegExp(`(?<=,"?)${column}(?="?,)`), "Renamed");

    await expect(readTable(content)).rejects.toThrow(`it has no “${column}” column`);
});

test("a sheet that shares a few column names with an export is the seller's own", async () => {
    const table = await readTable("Date,Type,Title,Info,Amount,Net\n2025-03-14,Sale,Mug,,9,8");

    expect(table.layout).toBeNull();
});

test("a quote error names its row, however far into the file", async () => {
    const rows = '2025-03-14,"Mug, large",1\n'.repeat(9000);

    await expect(readTable(`${HEADER}\n${rows}2025-03-15,"Bowl,2`)).rejects.toThrow("Row 9002 ");
});

test("quoted cells survive the parser's chunk boundaries", async () => {
    const titles = Array.from(
        { length: 9000 },
        (value, index) => `Frame "${index}",\n${"x".repeat(index % 17)}`,
    );
    const lines = titles.map(title => `2025-03-14,"${title.replaceAll('"', '""')}","1"`);

    const { rows } = await readTable([HEADER, ...lines].join("\r\n"));

    expect(rows.map(cells => cells[1])).toEqual(titles);
});

test("titles, blank rows, repeated headers and totals are not data", async () => {
    const lines = [
        "My sales",
        "",
        HEADER,
        "2025-03-14,Mug,1",
        ",,",
        HEADER,
        "2025-03-15,Total,2",
        "Total,,3",
    ];

    expect((await readTable(lines.join("\n"))).rowNumbers).toEqual([4, 7]);
});

test("a file without a header keeps its first row", async () => {
    const table = await readTable("2025-03-14,Mug,1\n2025-03-15,Bowl,2");

    expect(table).toMatchObject({
        headers: ["Column 1", "Column 2", "Column 3"],
        rowNumbers: [1, 2],
    });
});

test.each([
    ["mercari.csv", 'Sample frame set 5" and 7"'],
    ["amazon-all-orders.txt", '"Sample" wall sign 8" x 10"'],
])("the quote marks in %s stay in their title", async (name, title) => {
    expect((await readTable(readSample(name))).rows.flat()).toContain(title);
});
