import fc from "fast-check";
import { readSample, startImportDevice } from "../../../../dev/testing/startImportDevice";

const ETSY_ITEMS = readSample("etsy-order-items.csv");
const ETSY_ORDERS = readSample("etsy-orders.csv");
const ETSY_STATEMENT = readSample("etsy-statement.csv");
const SHOPIFY = readSample("shopify-orders.csv");

const EBAY_HEADER =
    "Transaction creation date,Type,Order number,Item title,Quantity,Item subtotal,Net amount";
const EBAY_SALE = "2025-03-30,Order,A-1,Lamp,1,40,35";
const EBAY_LABEL = "2025-04-01,Shipping label,A-1,--,--,--,-6";
const EBAY_REFUND = "2025-04-09,Refund,A-1,--,--,--,-8";
const EBAY_EARNINGS = [
    "Order creation date,Order number,Item title,Item subtotal,Shipping labels,Expenses,Refunds,Order earnings",
    "2025-03-30,A-1,Lamp,40,-6,-11,-8,21",
].join("\n");
const EBAY_ORDERS =
    "Sales Record Number,Order Number,Item Title,Sold For,Sale Date\n1,A-1,Lamp,$40,Mar-30-25";

const createEbayLedger = (...rows) => [EBAY_HEADER, ...rows].join("\n");

const importFiles = async (contents, seed) => {
    const device = await startImportDevice(seed);
    for (const content of contents) {
        await device.importText(content);
    }
    return device;
};

const getTotals = async (contents, seed) => (await importFiles(contents, seed)).getTotals();

const listContents = async device =>
    (await device.listRecords()).map(record => ({
        ...record,
        updatedAt: null,
        deviceId: null,
        createdAt: null,
        sourceRowKeys: null,
    }));

const listPermutations = items =>
    items.length === 1
        ? [items]
        : items.flatMap(item =>
              listPermutations(items.filter(other => other !== item)).map(rest => [item, ...rest]),
          );

describe("several layouts of one marketplace", () => {
    test("the three Etsy files give the same records in any sequence", async () => {
        const expected = await listContents(await importFiles([ETSY_ITEMS, ETSY_STATEMENT]));

        for (const contents of listPermutations([ETSY_ITEMS, ETSY_ORDERS, ETSY_STATEMENT])) {
            expect(await listContents(await importFiles(contents))).toEqual(expected);
        }
    });

    test("lines come from the order items and money from the statement", async () => {
        const channels = [{ name: "Etsy", feePercent: "9.5", feeFixed: "0.45" }];

        expect(await getTotals([ETSY_ITEMS, ETSY_STATEMENT], { channels })).toMatchObject({
            saleCount: 8,
            totalProfit: "126.16",
        });
    });

    test("no Etsy file adds anything once all are in", async () => {
        const device = await importFiles([ETSY_ORDERS, ETSY_ITEMS, ETSY_STATEMENT]);

        for (const content of [ETSY_ITEMS, ETSY_ORDERS, ETSY_STATEMENT]) {
            expect(await device.importText(content)).toMatchObject({
                addedCount: 0,
                canUndo: false,
            });
        }
    });

    test("a layout without item names creates no items", async () => {
        expect(await (await importFiles([ETSY_STATEMENT])).listItems()).toEqual([]);
    });

    test("eBay's reports count an order and its charges once in any sequence", async () => {
        const files = [
            EBAY_ORDERS,
            EBAY_EARNINGS,
            createEbayLedger(EBAY_SALE),
            createEbayLedger(EBAY_LABEL, EBAY_REFUND),
        ];

        for (const contents of listPermutations(files)) {
            expect(await getTotals(contents)).toEqual({
                saleCount: 1,
                totalAmount: "40.00",
                totalProfit: "21.00",
            });
        }
    });

    test("a cost that the seller entered survives the ledger", async () => {
        const device = await importFiles([EBAY_ORDERS]);
        const [sale] = await device.listRecords();
        await device.editRecord(sale.id, { unitCost: "10.00", isCostMissing: false });

        await device.importText(createEbayLedger(EBAY_SALE));

        expect(await device.listRecords()).toMatchObject([{ unitCost: "10.00", fees: "5.00" }]);
    });
});

describe("a ledger in parts", () => {
    test.each([
        ["etsy-statement.csv", 1, /^"([^"]+)"/, "USD"],
        ["ebay-transactions-us.csv", 12, /^"([^"]+)"/, "USD"],
        ["ebay-transactions-uk.csv", 12, /^"([^"]+)"/, "GBP"],
        ["amazon-transactions-us.csv", 8, /^"(\w+ \d+)/, "USD"],
    ])(
        "overlapping date ranges of %s give the records of the whole",
        async (name, headLineCount, dayPattern, currencyCode) => {
            const lines = readSample(name).trim().split(/\r?\n/);
            const rows = lines.slice(headLineCount);
            const getDay = row => dayPattern.exec(row)[1];
            const days = [...new Set(rows.map(getDay))];
            const createPart = partDays =>
                [
                    ...lines.slice(0, headLineCount),
                    ...rows.filter(row => partDays.includes(getDay(row))),
                ].join("\n");
            const expected = await listContents(
                await importFiles([createPart(days)], { currencyCode }),
            );

            await fc.assert(
                fc.asyncProperty(
                    fc.array(fc.subarray(days, { minLength: 1 }), { minLength: 2, maxLength: 4 }),
                    async parts => {
                        const missingDays = days.filter(day => !parts.flat().includes(day));
                        const contents = [...parts, [days[0], ...missingDays]].map(createPart);

                        expect(
                            await listContents(await importFiles(contents, { currencyCode })),
                        ).toEqual(expected);
                    },
                ),
                { seed: 1, numRuns: 8 },
            );
        },
    );

    test("a label that came first joins its sale", async () => {
        const device = await importFiles([
            createEbayLedger(EBAY_LABEL),
            createEbayLedger(EBAY_SALE),
        ]);

        expect(await device.listRecords()).toMatchObject([
            { recordType: "sale", shipping: "6.00" },
        ]);
    });

    test("a new charge is added to the seller's edit", async () => {
        const device = await importFiles([createEbayLedger(EBAY_SALE)]);
        const [sale] = await device.listRecords();
        await device.editRecord(sale.id, { shipping: "1.50", note: "Boxed" });

        await device.importText(createEbayLedger(EBAY_LABEL));

        expect(await device.listRecords()).toMatchObject([{ shipping: "7.50", note: "Boxed" }]);
    });

    test("a later refund takes its sale's item", async () => {
        const device = await importFiles([
            createEbayLedger(EBAY_SALE),
            createEbayLedger(EBAY_REFUND),
        ]);

        const [sale, refund] = await device.listRecords();
        expect(refund).toMatchObject({ recordType: "refund", itemId: sale.itemId, fees: "8.00" });
    });

    test("a failed row shows as a gap in the check", async () => {
        const device = await startImportDevice();

        const result = await device.importText(
            createEbayLedger(EBAY_SALE, EBAY_LABEL.replace("04-01", "04-31")),
        );

        expect(result.ledgerCheck).toEqual({ fileNet: "29.00", importedProfit: "35.00" });
    });
});

describe("a later export of the same orders", () => {
    test("a refund that grew replaces the earlier one, and not the reverse", async () => {
        const later = SHOPIFY.replace(",4.50,", ",10.00,");

        expect((await getTotals([SHOPIFY, later, SHOPIFY])).totalProfit).toBe("132.50");
    });

    test("an order that was cancelled since is removed", async () => {
        const device = await importFiles([SHOPIFY]);

        const result = await device.importText(SHOPIFY.replace(",pending,", ",voided,"));

        expect([result.cancelledCount, (await device.getTotals()).totalProfit]).toEqual([
            1,
            "114.00",
        ]);
    });

    test("any one deleted record comes back as it was", async () => {
        const contents = [
            readSample("ebay-transactions-us.csv"),
            ETSY_ITEMS,
            ETSY_STATEMENT,
            readSample("depop.csv"),
        ];
        const device = await importFiles(contents);
        const expected = await listContents(device);

        for (const { id } of expected) {
            await device.editRecord(id, { deleted: true });
            for (const content of contents) {
                await device.importText(content);
            }
            expect(await listContents(device)).toEqual(expected);
        }
    });
});

describe("a single file", () => {
    test("a fee preset is charged once an order", async () => {
        const channels = [{ name: "etsy", feePercent: "0", feeFixed: "1.00" }];

        expect((await getTotals([ETSY_ITEMS], { channels })).totalProfit).toBe("128.50");
    });

    test("a typed sale stands for its row on every import", async () => {
        const sales = [{ itemName: "Lamp", unitPrice: "40.00", soldAt: new Date(2025, 2, 30, 9) }];
        const ledger = createEbayLedger(EBAY_SALE, EBAY_LABEL);

        expect(await getTotals([ledger, ledger], { sales })).toMatchObject({
            saleCount: 1,
            totalProfit: "40.00",
        });
    });

    test("tax that eBay pays out is no profit", async () => {
        const content = `${EBAY_HEADER},Seller collected tax,Gross transaction amount\n2025-03-30,Order,A-1,Lamp,1,40,38,3,43`;

        expect((await getTotals([content])).totalProfit).toBe("35.00");
    });
});
