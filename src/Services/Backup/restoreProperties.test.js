import fc from "fast-check";
import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { restoreBackup } from "../../../dev/testing/restoreBackup";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";

const editsArbitrary = fc.array(
    fc.record({
        id: fc.constantFrom("a", "b", "c", "d"),
        itemName: fc.constantFrom("Mug", "Vase"),
        unitPrice: fc.constantFrom("1.00", "2.50"),
        note: fc.constantFrom(null, "Gift"),
        deleted: fc.boolean(),
    }),
    { maxLength: 6 },
);

const applyEdits = async (device, edits) => {
    for (const edit of edits) {
        await device.saveSale(edit.id, edit);
    }
};

const selectLiveSales = ({ database }) =>
    database.query(
        "SELECT id, itemName, unitPrice, note, profitScaled FROM sales WHERE deleted = 0 ORDER BY id",
    );

const countDifferences = (fromSales, toSales) => {
    const findIn = (sales, { id }) => sales.find(sale => sale.id === id);
    const keptSales = toSales.filter(sale => findIn(fromSales, sale));
    return {
        addedCount: toSales.length - keptSales.length,
        removedCount: fromSales.length - keptSales.length,
        changedCount: keptSales.filter(
            sale => JSON.stringify(sale) !== JSON.stringify(findIn(fromSales, sale)),
        ).length,
    };
};

test("a restore does what its summary says, and its undo reverses it", () =>
    fc.assert(
        fc.asyncProperty(editsArbitrary, editsArbitrary, async (earlierEdits, laterEdits) => {
            const device = await startBackupDevice(createTestPlatform());
            const { backup } = device;
            await backup.connectTarget("local");
            await applyEdits(device, earlierEdits);
            const backedUpSales = await selectLiveSales(device);
            await backup.backUpNow("local");
            await applyEdits(device, laterEdits);
            const currentSales = await selectLiveSales(device);

            const { summary, apply } = await backup.prepareRestore(
                (await backup.listBackups("local"))[0],
            );
            expect(summary.sales).toEqual(countDifferences(currentSales, backedUpSales));
            const undoBackup = await apply();
            expect(await selectLiveSales(device)).toEqual(backedUpSales);
            await restoreBackup(backup, undoBackup);
            expect(await selectLiveSales(device)).toEqual(currentSales);
            device.platform.dispose();
        }),
        { seed: 1, numRuns: 25 },
    ));
