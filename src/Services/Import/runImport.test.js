import { formatSalesCsv, generateSales } from "../../../dev/generateSales";
import { readSample, startImportDevice } from "../../../dev/testing/startImportDevice";
import { listImportHistory } from "../../Database/Import/importHistoryRepository";
import { findTypedOverlaps } from "./findTypedOverlaps";
import { resolveMapping } from "./mapping/resolveMapping";
import { runImport } from "./runImport";
import { formatFailedRowsCsv } from "./shareFailedRows";

const prepareImport = async (device, content) => {
    const table = await device.readTable(content);
    return { table, mapping: await resolveMapping(device.database, table) };
};

/** Calls `interrupt` instead of the statement after the third that writes sales. */
const interruptDatabase = (database, interrupt) => ({
    transaction: work =>
        database.transaction(transaction => {
            let writeCount = 0;
            const query = (sql, parameters) => {
                writeCount += sql.includes("INTO sales") ? 1 : 0;
                if (writeCount === 3) {
                    interrupt();
                }
                return transaction.query(sql, parameters);
            };
            return work({ ...transaction, query });
        }),
});

const listEverything = async device => [
    ...(await device.listRecords()),
    ...(await device.listItems()),
    ...(await listImportHistory(device.database)),
];

const { sales: generatedSales, totals: generatedTotals } = generateSales(1500);

test("a file of many chunks gives its exact totals", async () => {
    const device = await startImportDevice();

    const result = await device.importText(formatSalesCsv(generatedSales));

    expect(await device.getTotals()).toEqual(generatedTotals);
    expect(Number(result.salesAmount)).toBe(Number(generatedTotals.totalAmount));
});

test("a cancel in mid-import leaves nothing", async () => {
    const device = await startImportDevice();
    const controller = new AbortController();
    const prepared = await prepareImport(device, formatSalesCsv(generatedSales));
    const database = interruptDatabase(device.database, () => controller.abort());

    await expect(
        runImport(database, { ...prepared, signal: controller.signal }),
    ).rejects.toMatchObject({ code: "cancelled" });

    expect(await listEverything(device)).toEqual([]);
});

test("a failure in mid-import leaves nothing", async () => {
    const device = await startImportDevice();
    const prepared = await prepareImport(device, formatSalesCsv(generatedSales));
    const database = interruptDatabase(device.database, () => {
        throw new Error("database or disk is full");
    });

    await expect(runImport(database, prepared)).rejects.toThrow("disk is full");

    expect(await listEverything(device)).toEqual([]);
});

test("only typed sales of the file's channel and days are listed as overlaps", async () => {
    const soldAt = new Date(2025, 2, 14, 8);
    const device = await startImportDevice({
        sales: [
            { itemName: "Same day", channel: "etsy", soldAt },
            { itemName: "Other channel", channel: "eBay", soldAt },
            { itemName: "Other day", channel: "Etsy", soldAt: new Date(2025, 2, 15, 8) },
        ],
    });
    await device.importSample("etsy-orders.csv");

    const overlaps = await findTypedOverlaps(
        device.database,
        await prepareImport(device, readSample("etsy-statement.csv")),
    );

    expect(overlaps).toMatchObject([{ itemName: "Same day" }]);
});

test("a typed refund is listed when the file has a refund within 30 days of it", async () => {
    const refund = { recordType: "refund", channel: "Etsy", unitPrice: "0.00", fees: "6.00" };
    const device = await startImportDevice({
        sales: [
            { ...refund, itemName: "Two days earlier", soldAt: new Date(2025, 2, 26, 9) },
            { ...refund, itemName: "Two months later", soldAt: new Date(2025, 4, 28, 9) },
        ],
    });

    const overlaps = await findTypedOverlaps(
        device.database,
        await prepareImport(device, readSample("etsy-statement.csv")),
    );

    expect(overlaps).toMatchObject([{ itemName: "Two days earlier" }]);
});

test.each(
    [
        ["etsy-order-items.csv", ",3,7.00,", ",three,7.00,"],
        ["shopify-orders.csv", ",2,Key loop,", ",three,Key loop,", "2"],
        ["ebay-transactions-us.csv", '"3","25"', '"three","25"'],
    ].map(([name, validText, invalidText, fix = "3"]) => ({ name, validText, invalidText, fix })),
)(
    "the failed rows of $name, once fixed, complete their order",
    async ({ name, validText, invalidText, fix }) => {
        const whole = await startImportDevice();
        await whole.importSample(name);
        const device = await startImportDevice();
        const content = readSample(name).replace(validText, invalidText);
        const { failures } = await device.importText(content);

        const csv = formatFailedRowsCsv(await device.readTable(content), failures);
        await device.importText(csv.replace("three", fix));

        expect(await device.getTotals()).toEqual(await whole.getTotals());
    },
);

test("the failed rows' file keeps formulas as text and numbers as numbers", async () => {
    const device = await startImportDevice();
    const content = "Date,Item,Price\nsoon,=1+1,-2.50";
    const { failures } = await device.importText(content);

    const csv = formatFailedRowsCsv(await device.readTable(content), failures);

    expect(csv.split("\r\n")[1]).toBe("Row 2: invalid date in Date,soon,'=1+1,-2.50");
});
