import { readSample, startImportDevice } from "../../../dev/testing/startImportDevice";
import { countEditsSinceImport } from "../../Database/Import/importHistoryRepository";
import { saveSales } from "../../Database/salesRepository";
import { createSale } from "../../Domain/records";
import { resolveMapping } from "./mapping/resolveMapping";
import { runImport } from "./runImport";
import { undoImport } from "./undoImport";

const listContents = async device =>
    [...(await device.listRecords()), ...(await device.listItems())].map(record => ({
        ...record,
        updatedAt: null,
    }));

test("undo removes the records and items that an import added", async () => {
    const device = await startImportDevice();
    const { id } = await device.importSample("shopify-orders.csv");

    await undoImport(device.database, id);

    expect(await listContents(device)).toEqual([]);
});

test.each(["shopify-orders.csv", "own-sheet.csv", "shopify-products.csv"])(
    "after an undo, %s is added whole again",
    async name => {
        const device = await startImportDevice();
        const first = await device.importSample(name);
        await undoImport(device.database, first.id);

        expect((await device.importSample(name)).addedCount).toBe(first.addedCount);
    },
);

test.each([
    ["etsy-order-items.csv", "etsy-statement.csv"],
    ["etsy-statement.csv", "etsy-order-items.csv"],
    ["shopify-orders.csv", "shopify-products.csv"],
])("what %s gave is back after undoing %s", async (firstName, secondName) => {
    const device = await startImportDevice();
    await device.importSample(firstName);
    const expected = await listContents(device);
    const { id } = await device.importSample(secondName);

    await undoImport(device.database, id);

    expect(await listContents(device)).toEqual(expected);
});

test("undo brings back a typed sale that the import replaced", async () => {
    const device = await startImportDevice({ sales: [{ itemName: "Lamp", unitPrice: "9.00" }] });
    const expected = await listContents(device);
    const table = await device.readTable(readSample("mercari.csv"));
    const mapping = await resolveMapping(device.database, table);
    const { id } = await runImport(device.database, {
        table,
        mapping,
        replacedSaleIds: [expected[0].id],
    });

    await undoImport(device.database, id);

    expect(await listContents(device)).toEqual(expected);
});

test("undo leaves a sale deleted that the seller deleted after the import changed it", async () => {
    const device = await startImportDevice();
    await device.importSample("etsy-order-items.csv");
    const [sale] = await device.listRecords();
    const { id } = await device.importSample("etsy-statement.csv");
    await device.editRecord(sale.id, { deleted: true });

    await undoImport(device.database, id);

    expect((await device.listRecords()).map(record => record.id)).not.toContain(sale.id);
});

test("an imported item stays when the seller has sold it since", async () => {
    const device = await startImportDevice();
    const { id } = await device.importSample("own-sheet.csv");
    await device.database.transaction(transaction =>
        saveSales(transaction, [
            createSale({
                itemName: "Knitted hat",
                soldAt: transaction.now,
                createdAt: transaction.now,
            }),
        ]),
    );

    await undoImport(device.database, id);

    expect(await device.listItems()).toMatchObject([{ name: "Knitted hat" }]);
});

test("only records edited after the import count as edits", async () => {
    const device = await startImportDevice();
    await device.importSample("etsy-order-items.csv");
    await device.importSample("etsy-statement.csv");
    const records = await device.listRecords();

    await device.editRecord(records[0].id, { note: "An added expense" });
    await device.editRecord(records[3].id, { note: "A changed sale" });

    expect(await countEditsSinceImport(device.database)).toBe(2);
});

test("an earlier import cannot be undone", async () => {
    const device = await startImportDevice();
    const { id } = await device.importSample("mercari.csv");
    await device.importSample("depop.csv");
    const expected = await listContents(device);

    await expect(undoImport(device.database, id)).rejects.toMatchObject({ code: "not-undoable" });

    expect(await listContents(device)).toEqual(expected);
});

test("an import that changed nothing leaves the one before it undoable", async () => {
    const device = await startImportDevice();
    const { id } = await device.importSample("mercari.csv");
    await device.importSample("mercari.csv");

    await undoImport(device.database, id);

    expect(await device.listRecords()).toEqual([]);
});
