// Opens an Excel XML report in LibreOffice Calc and checks what Calc read from it.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { pathToFileURL } from "node:url";
import { writeReportFile } from "../src/Services/Reports/reportFiles";
import { REPORT_COLUMNS } from "../src/Services/Reports/reportColumns";
import { generateSales } from "./generateSales";
import { listElements, parseMarkup } from "./testing/reportParsers";
import { startReportDevice } from "./testing/startReportDevice";

const GENERATED_SALE_COUNT = 2500;
const CONVERSION_TIMEOUT_MS = 300_000;

/** These sales have no amount, so the generator's totals still hold. */
const TEXT_SALES = ["=1+1", "</Data><b>&amp;", "Crème 茶碗"].map(itemName => ({ itemName }));

/** Has Calc save the file at `path` as flat OpenDocument XML, and returns that document. */
const convertWithCalc = (path, outputDirectory) => {
    const profileUrl = pathToFileURL(`${outputDirectory}/profile`);
    execFileSync(
        "soffice",
        [`-env:UserInstallation=${profileUrl}`, "--headless", "--convert-to", "fods", path],
        { cwd: outputDirectory, timeout: CONVERSION_TIMEOUT_MS, stdio: "pipe" },
    );
    return parseMarkup(readFileSync(path.replace(/\.xml$/, ".fods"), "utf8"), "text/xml");
};

/** Returns a row as `{columnTitle: {type, number, text}}`. Calc merges equal adjacent cells. */
const readRow = row => {
    const cells = listElements(row, "table:table-cell").flatMap(cell =>
        Array(Number(cell.getAttribute("table:number-columns-repeated") ?? 1)).fill({
            type: cell.getAttribute("office:value-type"),
            number: Number(cell.getAttribute("office:value")),
            text: cell.textContent.trim(),
        }),
    );
    return Object.fromEntries(REPORT_COLUMNS.map(({ title }, index) => [title, cells[index]]));
};

const checkSpreadsheet = async () => {
    const { sales, totals } = generateSales(GENERATED_SALE_COUNT);
    const device = await startReportDevice({ sales: [...sales, ...TEXT_SALES] });
    const { path } = await writeReportFile(device, { format: "xml" });
    const workbook = convertWithCalc(path, device.files.cacheDirectory);

    const sheets = listElements(workbook, "table:table");
    assert.equal(sheets.length, 1, "sheet count");
    const rows = listElements(sheets[0], "table:table-row")
        .map(readRow)
        .filter(row => row.Date.type !== null);
    const records = rows.slice(1, -1);
    assert.equal(records.length, sales.length + TEXT_SALES.length, "record count");
    assert.ok(
        records.every(record => record.Date.type === "date"),
        "every Date cell is a date",
    );

    const expectedTotals = { Amount: totals.totalAmount, Profit: totals.totalProfit };
    for (const [title, expected] of Object.entries(expectedTotals)) {
        const columnSum = records.reduce((sum, record) => sum + record[title].number, 0);
        assert.equal(columnSum.toFixed(2), expected, `sum of the ${title} cells`);
        assert.equal(rows.at(-1)[title].number, Number(expected), `${title} in the totals row`);
    }
    for (const { itemName } of TEXT_SALES) {
        const record = records.find(({ Item }) => Item.text === itemName);
        assert.equal(record?.Item.type, "string", `type of the Item cell ${itemName}`);
    }
    console.log(`LibreOffice Calc read 1 sheet, ${records.length} records and matching totals`);
};

checkSpreadsheet().catch(error => {
    console.error(error);
    process.exitCode = 1;
});
