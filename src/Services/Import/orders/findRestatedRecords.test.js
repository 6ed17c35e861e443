import fc from "fast-check";
import { etsyShopArbitrary } from "../../../../dev/testing/etsyShopArbitrary";
import { startImportDevice } from "../../../../dev/testing/startImportDevice";
import { streamReport } from "../../Reports/streamReport";

const SHEET_HEADER = "Date,Type,Item,Price,Channel,Order";
const STATEMENT = [
    "Date,Type,Title,Info,Amount,Fees & Taxes,Net",
    "03/14/25,Sale,Payment for Order #7,,20,,20",
    "04/01/25,Shipping,Label,Order #7,,-5,-5",
].join("\n");

const renderCsvReport = async ({ database }) => {
    const chunks = [];
    await streamReport(database, { format: "csv" }, text => chunks.push(text));
    return chunks.join("");
};

test("a statement changes no profit after the app's report of the same orders", async () => {
    await fc.assert(
        fc.asyncProperty(etsyShopArbitrary, async ({ orderItems, statement }) => {
            const [source, device] = [await startImportDevice(), await startImportDevice()];
            await source.importText(orderItems);
            await source.importText(statement);
            await device.importText(await renderCsvReport(source));

            await device.importText(statement);

            const expected = await source.getTotals();
            expect((await device.getTotals()).totalProfit).toBe(expected.totalProfit);
        }),
        { seed: 1, numRuns: 15 },
    );
});

test.each([
    ["replaces a sheet's expense of its day and amount", "2025-04-01,Expense,Label,5", "15.00"],
    ["leaves another expense of its order", "2025-04-01,Expense,Gift box,2", "13.00"],
])("a ledger's label %s", async (name, expense, expected) => {
    const device = await startImportDevice();
    await device.importText(`${SHEET_HEADER}\n${expense},Etsy,7`);

    await device.importText(STATEMENT);

    expect((await device.getTotals()).totalProfit).toBe(expected);
});
