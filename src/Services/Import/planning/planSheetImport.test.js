import fc from "fast-check";
import { createDemoData } from "../../../../dev/demoData/createDemoData";
import { readSample, startImportDevice } from "../../../../dev/testing/startImportDevice";
import { streamReport } from "../../Reports/streamReport";

const HEADER = "Date,Item,Quantity,Price";
const LONG_TITLE = "Planter ".repeat(14);

const createSheet = (...rows) => [HEADER, ...rows].join("\n");

const importSheet = async (content, seed) => {
    const device = await startImportDevice(seed);
    const result = await device.importText(content);
    return { device, result, records: await device.listRecords() };
};

const createReport = async database => {
    let report = "";
    await streamReport(database, { format: "csv" }, async chunk => {
        report += chunk;
    });
    return report;
};

describe("rows", () => {
    test.each([
        ["2025-02-31,Mug,1,5", { reason: "invalid date", column: "Date", value: "2025-02-31" }],
        ["2025-03-14,Mug,two,5", { reason: "invalid number", column: "Quantity", value: "two" }],
        ["2025-03-14,Mug,1,1e3", { reason: "invalid number", column: "Price" }],
        ["2025-03-14,Mug,0,5", { reason: "quantity must be above 0" }],
        ["2025-03-14,,1,5", { reason: "missing item name" }],
        ["2025-03-14,Mug,1,", { reason: "missing price" }],
        ["2025-03-14,Mug,2,500000000", { reason: "amount too large" }],
        ["2025-03-14,Mug,1,1,250.00", { reason: "more cells than columns" }],
        ["2025-03-14,Mug,1,£5", { reason: "different currency" }],
    ])("%s fails with its reason", async (row, failure) => {
        const { result } = await importSheet(createSheet(row, "2025-03-15,Bowl,1,$5.00"));

        expect(result).toMatchObject({ addedCount: 1, failures: [{ rowNumber: 2, ...failure }] });
    });

    test("every row is added, skipped or failed", async () => {
        const rowArbitrary = fc
            .tuple(
                fc.constantFrom("2025-03-14", "2025-03-15 10:00", "2025-02-31", ""),
                fc.constantFrom("Mug", "MUG", "Bowl", ""),
                fc.constantFrom("1", "0.5", "0", "x"),
                fc.constantFrom("5.00", "-2.00", "", "NaN"),
            )
            .map(cells => cells.join());
        const device = await startImportDevice();
        await fc.assert(
            fc.asyncProperty(
                fc.array(rowArbitrary, { minLength: 1, maxLength: 20 }),
                async rows => {
                    const result = await device.importText(createSheet(...rows));

                    expect(result.addedCount + result.skippedCount + result.failedCount).toBe(
                        rows.length,
                    );
                },
            ),
            { seed: 1, numRuns: 40 },
        );
    });

    test.each([
        ["tabs", text => text.replaceAll(";", "\t")],
        ["carriage returns", text => text.replace(/\r?\n/g, "\r")],
        ["upper case", text => text.toUpperCase()],
        ["month names", text => text.replace(/(\d\d)\.03\.2025/g, "March $1 2025")],
        ["blank rows", text => text.replace(/\r?\n/g, "\n\n")],
    ])("a sheet saved with %s gives the clean result", async (name, convert) => {
        const { device } = await importSheet(convert(readSample("own-sheet-semicolon.csv")), {
            currencyCode: "EUR",
        });

        expect(await device.getTotals()).toEqual({
            saleCount: 7,
            totalAmount: "1254.00",
            totalProfit: "748.94",
        });
    });

    test("line totals of price and cost keep the profit exact", async () => {
        const { device } = await importSheet(
            "Date,Item,Qty,Revenue,Total cost\n2025-03-14,Mug,3,10,5",
        );

        expect((await device.getTotals()).totalProfit).toBe("5.00");
    });

    test("a row typed as a refund is a loss", async () => {
        const { records } = await importSheet("Date,Item,Price,Type\n2025-03-14,Mug,9,Refund");

        expect(records).toMatchObject([{ recordType: "refund", unitPrice: "0.00", fees: "9.00" }]);
    });

    test("a row in another currency uses its exchange rate", async () => {
        const { records } = await importSheet(
            "Date,Item,Price,Currency,Exchange rate\n2025-03-14,Mug,10.00,EUR,1.0855",
        );

        expect(records[0].unitPrice).toBe("10.86");
    });
});

describe("duplicates", () => {
    const typedSale = { itemName: "Mug", unitPrice: "5.00", soldAt: new Date(2025, 2, 14, 23, 55) };

    test("each existing record absorbs one row of its day", async () => {
        const { result } = await importSheet(
            createSheet("2025-03-14,mug,1,5", "2025-03-14,mug,1,5"),
            { sales: [typedSale] },
        );

        expect(result).toMatchObject({ addedCount: 1, skippedCount: 1 });
    });

    test("a row with another time is no duplicate", async () => {
        const { result } = await importSheet(createSheet("2025-03-14 09:00,Mug,1,5"), {
            sales: [typedSale],
        });

        expect(result.addedCount).toBe(1);
    });

    test("rows whose order ids differ are no duplicates", async () => {
        const { device } = await importSheet("Date,Item,Price,Order\n2025-03-14,Mug,5,A");

        const result = await device.importText("Date,Item,Price,Order\n2025-03-14,Mug,5,B");

        expect(result.addedCount).toBe(1);
    });

    test("a record does not absorb a new row as well as its own", async () => {
        const header = "Date,Item,Price,Customer";
        const { device } = await importSheet(`${header}\n2025-03-14,Mug,5,A`);

        await device.importText(`${header}\n2025-03-14,Mug,5,B\n2025-03-14,Mug,5,A`);

        expect((await device.listRecords()).map(record => record.customer).sort()).toEqual([
            "A",
            "B",
        ]);
    });

    test("an edited record still stands for its row", async () => {
        const content = createSheet("2025-03-14,Mug,1,5");
        const { device, records } = await importSheet(content);
        await device.editRecord(records[0].id, { unitPrice: "6.00" });

        expect((await device.importText(content)).addedCount).toBe(0);
    });

    test("a deleted record comes back, as a later version", async () => {
        const content = createSheet("2025-03-14,Mug,1,5");
        const { device, records } = await importSheet(content);
        await device.editRecord(records[0].id, { deleted: true });

        await device.importText(content);

        const [revived] = await device.listRecords();
        expect([records[0].updatedAt.slice(0, 4), revived.updatedAt > "2020"]).toEqual([
            "1970",
            true,
        ]);
    });
});

describe("items", () => {
    test("long titles with the same start become different items", async () => {
        const { device } = await importSheet(createSheet(`2025-03-14,${LONG_TITLE}large,1,5`));

        await device.importText(
            createSheet(`2025-03-14,${LONG_TITLE}small,1,5`, `2025-03-15,${LONG_TITLE}large,1,5`),
        );

        expect((await device.listItems()).map(item => item.name)).toEqual([
            `${LONG_TITLE.slice(0, 95)} (2)`,
            LONG_TITLE.slice(0, 100),
        ]);
    });

    test("a shortened title is kept whole in the note", async () => {
        const { records } = await importSheet(createSheet(`2025-03-14,${LONG_TITLE}large,1,5`));

        expect(records[0].note).toBe(`${LONG_TITLE}large`);
    });

    test("the cost comes from the file, then by SKU, then by name", async () => {
        const items = [
            { name: "Mug", defaultCost: "1.00" },
            { name: "Cup", sku: "C1", defaultCost: "2.00" },
        ];
        const rows = [
            "2025-03-11,Mug,9,C1,3",
            "2025-03-12,Mug,9,c1,",
            "2025-03-13,Mug,9,,",
            "2025-03-14,Jug,9,,",
        ];

        const { records } = await importSheet(["Date,Item,Price,SKU,Cost", ...rows].join("\n"), {
            items,
        });

        expect(records.map(record => (record.isCostMissing ? null : record.unitCost))).toEqual([
            "3.00",
            "2.00",
            "1.00",
            null,
        ]);
    });

    test("an item list fills only what an existing item lacks", async () => {
        const { device } = await importSheet("Name,Price,Cost\nmug,9,4", {
            items: [{ name: "Mug", defaultPrice: "8.00" }],
        });

        expect(await device.listItems()).toMatchObject([
            { name: "Mug", defaultPrice: "8.00", defaultCost: "4.00" },
        ]);
    });
});

describe("the app's own report", () => {
    const startFilledDevice = async () => {
        const { sales, items } = createDemoData(Date.UTC(2027, 0, 10));
        const device = await startImportDevice({
            items,
            sales: [...sales, { itemName: "=1+1", unitPrice: "3.00" }],
        });
        for (const name of [
            "etsy-statement.csv",
            "ebay-transactions-us.csv",
            "amazon-transactions-us.csv",
        ]) {
            await device.importSample(name);
        }
        return device;
    };

    test("imports back to the same totals", async () => {
        const original = await startFilledDevice();

        const { device } = await importSheet(await createReport(original.database));

        expect(await device.getTotals()).toEqual(await original.getTotals());
    });

    test("keeps the fraction of a cent that a fractional quantity left in the fees", async () => {
        const original = await importSheet("Date,Item,Quantity,Total\n2025-03-14,Wool,1.5,10");

        const { device } = await importSheet(await createReport(original.device.database));

        expect(await device.listRecords()).toMatchObject([{ unitPrice: "6.67", fees: "0.005" }]);
    });

    test("adds nothing to the database that it came from", async () => {
        const device = await startFilledDevice();

        const result = await device.importText(await createReport(device.database));

        expect(result).toMatchObject({ addedCount: 0, failedCount: 0 });
    });

    test.each([
        "etsy-statement.csv",
        "ebay-transactions-us.csv",
        "amazon-transactions-us.csv",
        "shopify-orders.csv",
    ])("is not counted again by the %s that it was made from", async name => {
        const { device: original } = await importSheet(readSample(name));
        const { device } = await importSheet(await createReport(original.database));

        await device.importSample(name);

        expect(await device.getTotals()).toEqual(await original.getTotals());
    });
});
