import { readFileSync } from "node:fs";
import { seedDatabase } from "../../../dev/demoData/seedDatabase";
import { generateSales } from "../../../dev/generateSales";
import { parseCsvReport } from "../../../dev/testing/reportParsers";
import { startReportDevice } from "../../../dev/testing/startReportDevice";
import { setSalesDeleted } from "../../Database/salesRepository";
import { getPeriodRange } from "../../Domain/Dates/periods";
import { getReportFileName, removeReportFiles, writeReportFile } from "./reportFiles";
import { ROWS_PER_CHUNK, streamReport } from "./streamReport";

const LAST_SALE = { id: "last", soldAt: "2027-01-09T12:00", unitPrice: "5.00" };
const TWO_CHUNKS_OF_SALES = [...generateSales(2 * ROWS_PER_CHUNK - 1).sales, LAST_SALE];

const listCachedNames = ({ files }) => files.listNames(files.cacheDirectory);

test("the file holds the whole report", async () => {
    const device = await startReportDevice({ sales: TWO_CHUNKS_OF_SALES });

    const { path } = await writeReportFile(device, { format: "csv" });

    expect(readFileSync(path, "utf8")).toBe(await device.renderReport("csv"));
});

test("every record is listed once, oldest first", async () => {
    const device = await startReportDevice({ sales: TWO_CHUNKS_OF_SALES });

    const rows = parseCsvReport(await device.renderReport("csv")).slice(0, -1);

    const expectedSales = [...TWO_CHUNKS_OF_SALES].sort((left, right) =>
        left.soldAt.localeCompare(right.soldAt),
    );
    expect(rows.map(row => row["Unit price"])).toEqual(expectedSales.map(sale => sale.unitPrice));
});

test("progress is reported after each chunk", async () => {
    const device = await startReportDevice({ sales: TWO_CHUNKS_OF_SALES });
    const onProgress = jest.fn();

    await writeReportFile(device, { format: "xml", onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test.each(["csv", "html", "xml"])("commits during a %s report change none of it", async format => {
    const { database, renderReport } = await startReportDevice({ sales: TWO_CHUNKS_OF_SALES });
    const expectedText = await renderReport(format);
    const chunks = [];

    await streamReport(database, { format }, async text => {
        chunks.push(text);
        await database.transaction(transaction => setSalesDeleted(transaction, ["last"], true));
        await seedDatabase(database, { settings: { decimals: 0 }, sales: [{ unitPrice: "1.00" }] });
    });

    expect(chunks.join("")).toBe(expectedText);
});

test("two reports can be written at once", async () => {
    const { renderReport } = await startReportDevice({ sales: [{ channel: "Etsy" }, {}] });

    const texts = await Promise.all([
        renderReport("csv"),
        renderReport("csv", { filter: { channel: "Etsy" } }),
    ]);

    expect(texts.map(text => parseCsvReport(text).length)).toEqual([3, 2]);
});

describe("a cancelled report", () => {
    const writeCancelledReport = async () => {
        const device = await startReportDevice({ sales: TWO_CHUNKS_OF_SALES });
        const controller = new AbortController();
        const onProgress = jest.fn(() => controller.abort());
        const options = { format: "csv", signal: controller.signal, onProgress };
        return { device, onProgress, report: await writeReportFile(device, options) };
    };

    test("resolves to null", async () => {
        expect((await writeCancelledReport()).report).toBeNull();
    });

    test("stops before the next chunk", async () => {
        expect((await writeCancelledReport()).onProgress).toHaveBeenCalledTimes(1);
    });

    test("leaves no file", async () => {
        expect(await listCachedNames((await writeCancelledReport()).device)).toEqual([]);
    });

    test("releases its copy of the records", async () => {
        const { device } = await writeCancelledReport();

        expect(await device.database.query("SELECT name FROM temp.sqlite_schema")).toEqual([]);
    });
});

test("a failed write leaves no partial file", async () => {
    const device = await startReportDevice();
    const files = { ...device.files, appendText: () => Promise.reject(new Error("ENOSPC")) };

    await expect(writeReportFile({ ...device, files }, { format: "csv" })).rejects.toThrow(
        "ENOSPC",
    );

    expect(await listCachedNames(device)).toEqual([]);
});

test("removing report files keeps the other cached files", async () => {
    const device = await startReportDevice();
    await device.files.writeText(`${device.files.cacheDirectory}/import.csv`, "");
    await writeReportFile(device, { format: "html" });

    await removeReportFiles(device.files);

    expect(await listCachedNames(device)).toEqual(["import.csv"]);
});

test.each([
    [{ range: getPeriodRange("month", new Date(2026, 11)) }, "2026-12-01-to-2026-12-31"],
    [{ filter: { itemName: "../Crème mug" } }, "all-time-filtered"],
])("the file of %j is named after %s", (options, expectedPart) => {
    expect(getReportFileName({ format: "csv", ...options })).toBe(
        `sales-report-${expectedPart}.csv`,
    );
});
