import { seedDatabase } from "../../dev/demoData/seedDatabase";
import { openSeededDatabase } from "../../dev/testing/openSeededDatabase";
import { createItem } from "../Domain/records";
import { deleteItem, listItemsWithTotals, mergeItems, saveItem } from "./itemsRepository";
import { getSale } from "./salesRepository";

const MUG = createItem({ id: "mug", name: "Crème mug", defaultPrice: "15.00" });
const CUP = createItem({ id: "cup", name: "Cup" });

let database;

beforeEach(async () => {
    database = await openSeededDatabase({
        items: [MUG, CUP],
        sales: [
            { id: "sale", itemName: "CRÈME MUG", quantity: "2", unitPrice: "15.00" },
            { itemName: "Crème mug", recordType: "refund", fees: "5.00" },
            { itemName: "Postage", recordType: "expense", fees: "3.00" },
        ],
    });
});

const runWrite = (operation, argument) =>
    database.transaction(transaction => operation(transaction, argument));

test("a rename changes only the name on past sales", async () => {
    const before = await getSale(database, "sale");
    await runWrite(saveItem, { ...MUG, name: "Tall mug" });
    expect(await getSale(database, "sale")).toEqual({ ...before, itemName: "Tall mug" });
});

test("a new default price leaves past sales as they were", async () => {
    const before = await getSale(database, "sale");
    await runWrite(saveItem, { ...MUG, defaultPrice: "99.00" });
    expect(await getSale(database, "sale")).toEqual(before);
});

test("a name that differs only in case is refused", async () => {
    await expect(runWrite(saveItem, { ...CUP, name: "CRÈME MUG" })).rejects.toMatchObject({
        code: "duplicate-name",
    });
});

test("an item with sales cannot be deleted", async () => {
    await expect(runWrite(deleteItem, MUG)).rejects.toMatchObject({ code: "item-in-use" });
});

test("an expense creates no item", async () => {
    expect((await listItemsWithTotals(database)).map(item => item.name)).toEqual([
        "Crème mug",
        "Cup",
    ]);
});

test("a refund lowers an item's profit but not its units sold", async () => {
    const [mug] = await listItemsWithTotals(database);
    expect(mug).toMatchObject({ unitsSold: "2", profit: "25" });
});

test("a merge leaves one item with the sales of both", async () => {
    await runWrite(mergeItems, { sourceId: "mug", targetId: "cup" });
    expect(await listItemsWithTotals(database)).toMatchObject([{ name: "Cup", unitsSold: "2" }]);
});

test("a sale under a name that was merged twice links to the last item", async () => {
    await runWrite(saveItem, createItem({ id: "beaker", name: "Beaker" }));
    await runWrite(mergeItems, { sourceId: "mug", targetId: "cup" });
    await runWrite(mergeItems, { sourceId: "cup", targetId: "beaker" });

    await seedDatabase(database, { sales: [{ id: "later", itemName: "crème mug" }] });

    expect(await getSale(database, "later")).toMatchObject({
        itemId: "beaker",
        itemName: "Beaker",
    });
});
