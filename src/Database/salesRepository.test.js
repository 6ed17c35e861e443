import { startImportDevice } from "../../dev/testing/startImportDevice";
import { saveSales } from "./salesRepository";

test("editing a sale that is named after its order creates no item", async () => {
    const device = await startImportDevice();
    await device.importSample("etsy-statement.csv");
    const sale = (await device.listRecords()).find(record => record.recordType === "sale");

    await device.database.transaction(transaction =>
        saveSales(transaction, [{ ...sale, unitCost: "4.00" }]),
    );

    expect(await device.listItems()).toEqual([]);
});
