import fc from "fast-check";
import { etsyShopArbitrary } from "../../../../dev/testing/etsyShopArbitrary";
import { startImportDevice } from "../../../../dev/testing/startImportDevice";
import { selectRecords } from "../../../Database/recordReader";
import { ITEMS_TABLE, SALES_TABLE } from "../../../Database/tables";
import { reconcileOrders } from "../../Sync/automaticChanges";
import { storePulledRecords } from "../../Sync/storePulledRecords";

const ETSY_ITEMS = "Sale Date,Item Name,Price,Order ID,Variations\n03/14/25,Mug,20,7,";
const ETSY_HEADER = "Date,Type,Title,Info,Amount,Fees & Taxes,Net";
const ETSY_SALE = "03/14/25,Sale,Payment for Order #7,,20,-2,18";
const ETSY_LABEL = "04/01/25,Shipping,Label,Order #7,,-5,-5";
const ETSY_REFUND = "04/09/25,Refund,Refund for Order #7,,-3,,-3";
const EBAY_ORDERS =
    "Sales Record Number,Order Number,Item Title,Sold For,Sale Date\n1,A-1,Lamp,$40,Mar-30-25";
const EBAY_LEDGER =
    "Transaction creation date,Type,Order number,Item title,Item subtotal,Net amount\n" +
    "2025-03-30,Order,A-1,Lamp,40,35";

const createStatement = (...rows) => [ETSY_HEADER, ...rows].join("\n");

const importFiles = async (...contents) => {
    const device = await startImportDevice();
    for (const content of contents) {
        await device.importText(content);
    }
    return device;
};

const pullRecords = async (device, source) => {
    const recordsByTable = new Map();
    for (const table of [ITEMS_TABLE, SALES_TABLE]) {
        recordsByTable.set(table, await selectRecords(source.database, table));
    }
    await device.database.transaction(async transaction => {
        const { splitOrderIds } = await storePulledRecords(transaction, recordsByTable, {});
        await reconcileOrders(transaction, splitOrderIds);
    });
};

/** Imports each file on a device of its own, and returns the first after it pulled the second. */
const importApart = async (firstContent, secondContent) => {
    const device = await importFiles(firstContent);
    await pullRecords(device, await importFiles(secondContent));
    return device;
};

const editFirstRecord = async (device, fields) =>
    device.editRecord((await device.listRecords())[0].id, fields);

const listContents = async device =>
    (await device.listRecords()).map(({ updatedAt, deviceId, createdAt, ...content }) => content);

test("order items and a statement imported apart give the records of one device", async () => {
    await fc.assert(
        fc.asyncProperty(etsyShopArbitrary, async ({ orderItems, statement }) => {
            const expected = await listContents(await importFiles(orderItems, statement));

            expect(await listContents(await importApart(orderItems, statement))).toEqual(expected);
            expect(await listContents(await importApart(statement, orderItems))).toEqual(expected);
        }),
        { seed: 1, numRuns: 8 },
    );
});

test("a label counts once when only one device had its sale", async () => {
    const device = await importApart(
        createStatement(ETSY_LABEL),
        createStatement(ETSY_SALE, ETSY_LABEL),
    );

    expect((await device.getTotals()).totalProfit).toBe("13.00");
});

test("a refund takes the item that the other device imported", async () => {
    const device = await importApart(createStatement(ETSY_REFUND), ETSY_ITEMS);

    expect(await device.listRecords()).toMatchObject([
        {},
        { recordType: "refund", itemName: "Mug" },
    ]);
});

test("the edits of both devices survive the join", async () => {
    const phone = await importFiles(ETSY_ITEMS);
    const tablet = await importFiles(createStatement(ETSY_SALE));
    await editFirstRecord(phone, { note: "Gift" });
    await editFirstRecord(tablet, { unitCost: "6.00", isCostMissing: false });

    await pullRecords(phone, tablet);

    expect(await phone.listRecords()).toMatchObject([
        { itemName: "Mug", note: "Gift", unitCost: "6.00", fees: "2.00" },
    ]);
});

test.each([
    ["a ledger", EBAY_LEDGER, EBAY_ORDERS, "35.00"],
    ["more rows", createStatement(ETSY_SALE, ETSY_LABEL), createStatement(ETSY_SALE), "13.00"],
])("of two imports of one sale, that with %s wins", async (name, better, worse, expected) => {
    const [phone, tablet] = [await importFiles(better), await importFiles(worse)];

    await pullRecords(phone, tablet);
    await pullRecords(tablet, phone);

    expect((await tablet.getTotals()).totalProfit).toBe(expected);
});

test("a charge that lost a conflict counts once when its file is imported again", async () => {
    const orderItems = `${ETSY_ITEMS}\n03/14/25,Jug,20,7,`;
    const saleWithoutFees = "03/14/25,Sale,Payment for Order #7,,40,,40";
    const phone = await importFiles(createStatement(ETSY_LABEL), orderItems);
    await pullRecords(phone, await importFiles(orderItems, createStatement(saleWithoutFees)));

    await phone.importText(createStatement(ETSY_LABEL));

    expect((await phone.getTotals()).totalProfit).toBe("35.00");
});

test.each([
    ["damaged entries", () => "[{"],
    ["an unknown layout", entries => entries.replaceAll("etsy-statement", "etsy-2030")],
])("an order with %s is left as it is", async (name, changeEntries) => {
    const phone = await importFiles(ETSY_ITEMS);
    const tablet = await importFiles(createStatement(ETSY_SALE));
    const [{ sourceRowKeys }] = await tablet.listRecords();
    await editFirstRecord(tablet, { sourceRowKeys: changeEntries(sourceRowKeys) });

    await pullRecords(phone, tablet);

    expect(await phone.listRecords()).toHaveLength(2);
});
