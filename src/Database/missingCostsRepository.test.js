import { startImportDevice } from "../../dev/testing/startImportDevice";
import { addItemCost, listMissingCosts, revertItemCost } from "./missingCostsRepository";

const startDevice = () =>
    startImportDevice({
        sales: [
            { itemName: "Mug", quantity: "3", unitPrice: "10.00", isCostMissing: true },
            { itemName: "Mug", unitPrice: "14.00", isCostMissing: true },
            { itemName: "Mug", unitPrice: "10.00", unitCost: "1.00" },
        ],
    });

const addCost = async ({ database }, unitCost) => {
    const [{ item }] = (await listMissingCosts(database)).items;
    return database.transaction(transaction => addItemCost(transaction, { item, unitCost }));
};

test("sales without a cost are listed by item, and those without an item counted", async () => {
    const device = await startDevice();
    await device.importSample("etsy-orders.csv");

    expect(await listMissingCosts(device.database)).toMatchObject({
        items: [{ item: { name: "Mug" }, saleCount: 2, averagePrice: "11" }],
        unnamedSaleCount: 6,
    });
});

test("a cost corrects only the sales that had none", async () => {
    const device = await startDevice();

    await addCost(device, "4.00");

    expect((await device.getTotals()).totalProfit).toBe("37.00");
});

test("a cost becomes the item's default", async () => {
    const device = await startDevice();

    await addCost(device, "4.00");

    expect(await device.listItems()).toMatchObject([{ defaultCost: "4.00" }]);
});

test("a cost past the limit of a record is refused", async () => {
    await expect(addCost(await startDevice(), "400000000.00")).rejects.toMatchObject({
        code: "excess-cost",
    });
});

test("reverting a cost lists its sales again", async () => {
    const device = await startDevice();
    const expected = await listMissingCosts(device.database);
    const change = await addCost(device, "4.00");

    await device.database.transaction(transaction => revertItemCost(transaction, change));

    const { items } = await listMissingCosts(device.database);
    expect(items).toMatchObject([{ ...expected.items[0], item: { defaultCost: null } }]);
});
