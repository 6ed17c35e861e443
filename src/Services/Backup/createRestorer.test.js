import { readFileSync } from "node:fs";
import { seedDatabase } from "../../../dev/demoData/seedDatabase";
import { generateSales } from "../../../dev/generateSales";
import { importFile } from "../../../dev/importFile";
import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { restoreBackup } from "../../../dev/testing/restoreBackup";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";
import { listChannels, saveChannel } from "../../Database/channelsRepository";
import { getDataRevision, getLastChangeSequence } from "../../Database/deviceStateRepository";
import { listImportHistory } from "../../Database/Import/importHistoryRepository";
import { loadItemLookup, saveItem } from "../../Database/itemsRepository";
import { getTotals } from "../../Database/Queries/salesTotals";
import { getSale } from "../../Database/salesRepository";
import { getSettings, updateSettings } from "../../Database/settingsRepository";
import { EPOCH } from "../../Domain/records";

const MONTHLY_EMAIL = { isMonthlyReportEnabled: true, defaultEmail: "a@example.com" };

let device;

const setCurrency = (database, currencyCode) =>
    database.transaction(transaction => updateSettings(transaction, { currencyCode }));

const makeBackupBytes = async () => {
    const fileName = await device.backup.backUpNow("local");
    device.platform.clock.advance(60000);
    return readFileSync(`${device.platform.backupDirectory.path}/${fileName}`);
};

const restoreOnNewDevice = async overrides => {
    const newDevice = await startBackupDevice(createTestPlatform(overrides));
    await newDevice.restoreFileBytes(await makeBackupBytes());
    return newDevice;
};

beforeEach(async () => {
    device = await startBackupDevice(createTestPlatform());
    device.platform.clock.setTime("2027-01-10T12:00:00Z");
    await device.backup.connectTarget("local");
    await device.saveSale("a", { unitPrice: "15.00", unitCost: "9.00" });
    await device.saveSale("b", { unitPrice: "5.00" });
});

test("describes the backup and the difference without changing anything", async () => {
    await device.saveSale("c");
    await makeBackupBytes();
    await device.saveSale("a", { unitPrice: "1.00" });
    await device.deleteSales(["b"]);
    await device.saveSale("d");
    await device.saveSale("e");
    const tables = await device.dumpTables();

    const [file] = await device.backup.listBackups("local");
    const { summary } = await device.backup.prepareRestore(file);

    expect(summary).toMatchObject({
        totals: { recordCount: 3, amount: "20", profit: "11" },
        itemCount: 3,
        sales: { addedCount: 1, changedCount: 1, removedCount: 2 },
        items: { addedCount: 0, changedCount: 0, removedCount: 2 },
    });
    expect(await device.dumpTables()).toEqual(tables);
});

test("writes a reverted sale as a change that beats the edit, whatever the clock says", async () => {
    await makeBackupBytes();
    await device.saveSale("a", { unitPrice: "1.00" });
    const editedSale = await getSale(device.database, "a");
    device.platform.clock.setTime("2020-01-01");

    await device.restoreNewestBackup("local");

    const sale = await getSale(device.database, "a");
    expect(sale.unitPrice).toBe("15.00");
    expect(sale.updatedAt > editedSale.updatedAt).toBe(true);
    expect((await getTotals(device.database, {})).profit).toBe("11");
});

test("soft-deletes a sale that the backup lacks", async () => {
    await makeBackupBytes();
    await device.saveSale("c");

    await device.restoreNewestBackup("local");

    expect((await getSale(device.database, "c")).deleted).toBe(true);
});

test("inserts a sale that the device lacks with the backup's own version", async () => {
    const newDevice = await restoreOnNewDevice();

    expect(await getSale(newDevice.database, "a")).toEqual(await getSale(device.database, "a"));
});

test("gives each restored record a change sequence of its own, for sync to send", async () => {
    const newDevice = await restoreOnNewDevice();

    const rows = (await newDevice.dumpTables()).flat().filter(row => row.changeSequence !== null);

    expect(rows.map(row => row.changeSequence).sort()).toEqual([1, 2, 3, 4]);
    expect(await getLastChangeSequence(newDevice.database)).toBe(4);
});

test("changes nothing when the backup equals the data", async () => {
    await makeBackupBytes();
    const before = [await device.dumpTables(), await getDataRevision(device.database)];

    await device.restoreNewestBackup("local");

    expect([await device.dumpTables(), await getDataRevision(device.database)]).toEqual(before);
});

test("reverts an item's name on its sales without marking them changed", async () => {
    await makeBackupBytes();
    const sale = await getSale(device.database, "a");
    const item = (await loadItemLookup(device.database)).findByName("a");
    await device.database.transaction(transaction =>
        saveItem(transaction, { ...item, name: "Mug" }),
    );

    await device.restoreNewestBackup("local");

    expect(await getSale(device.database, "a")).toEqual(sale);
});

test("restores channel presets", async () => {
    const channel = { name: "Etsy", feePercent: "6.5", feeFixed: "0.20" };
    await device.database.transaction(transaction => saveChannel(transaction, channel));

    expect(await listChannels((await restoreOnNewDevice()).database)).toMatchObject([channel]);
});

test("has every index and every total after a large restore", async () => {
    const { sales, totals } = generateSales(20000);
    await seedDatabase(device.database, { sales });
    await device.deleteSales(["a", "b"]);
    const selectSchema = database => database.query("SELECT sql FROM sqlite_schema ORDER BY name");

    const { database } = await restoreOnNewDevice();

    expect(await selectSchema(database)).toEqual(await selectSchema(device.database));
    expect(Number((await getTotals(database, {})).profit)).toBe(Number(totals.totalProfit));
});

test("keeps this device's own state", async () => {
    await makeBackupBytes();
    await device.backup.setAutomatic("local", true);

    await device.restoreNewestBackup("local");

    expect((await device.backup.getTargetStatus("local")).isAutomatic).toBe(true);
});

describe("settings", () => {
    test("are reverted as a new change", async () => {
        await setCurrency(device.database, "EUR");
        await makeBackupBytes();
        await setCurrency(device.database, "GBP");

        await device.restoreNewestBackup("local");

        expect((await getSettings(device.database)).currencyCode).toBe("EUR");
    });

    test.each([
        ["off", { isMonthlyReportEnabled: false }],
        ["at its current address", { isMonthlyReportEnabled: true, defaultEmail: "b@example.com" }],
    ])("leave the monthly email %s", async (_, currentSettings) => {
        await seedDatabase(device.database, { settings: MONTHLY_EMAIL });
        await makeBackupBytes();
        await seedDatabase(device.database, { settings: currentSettings });

        await device.restoreNewestBackup("local");

        expect(await getSettings(device.database)).toMatchObject(currentSettings);
    });

    test("bring the monthly email to a new device", async () => {
        await seedDatabase(device.database, { settings: MONTHLY_EMAIL });

        const newDevice = await restoreOnNewDevice();

        expect(await getSettings(newDevice.database)).toMatchObject(MONTHLY_EMAIL);
    });

    test("replace first-run defaults with the backup's own version", async () => {
        await setCurrency(device.database, "EUR");

        const newDevice = await restoreOnNewDevice();

        expect(await getSettings(newDevice.database)).toEqual(await getSettings(device.database));
    });

    test("that were never edited carry over to a device in another country", async () => {
        const locale = { getLocale: () => ({ countryCode: "DE", currencyCode: "EUR" }) };

        const newDevice = await restoreOnNewDevice({ locale });

        expect(await getSettings(newDevice.database)).toMatchObject({
            currencyCode: "USD",
            updatedAt: EPOCH,
        });
    });

    test("that were never edited do not replace the seller's choices", async () => {
        await makeBackupBytes();
        await setCurrency(device.database, "EUR");

        await device.restoreNewestBackup("local");

        expect((await getSettings(device.database)).currencyCode).toBe("EUR");
    });
});

describe("undo", () => {
    beforeEach(makeBackupBytes);

    test("brings back the data from before the restore", async () => {
        await device.deleteSales(["a"]);
        await device.saveSale("c");

        await restoreBackup(device.backup, await device.restoreNewestBackup("local"));

        expect(await device.getSaleIds()).toEqual(["b", "c"]);
    });

    test("is still listed after a relaunch", async () => {
        const undoBackup = await device.restoreNewestBackup("local");

        expect(await (await device.relaunch()).backup.listBackups("undo")).toEqual([undoBackup]);
    });

    test("keeps the newest 5 copies", async () => {
        const names = [];
        for (let count = 0; count < 7; count++) {
            names.unshift((await device.restoreNewestBackup("local")).name);
        }

        expect(await device.getBackupNames("undo")).toEqual(names.slice(0, 5));
    });

    test("stops the restore if a sale arrives after its copy was made", async () => {
        const { files } = device.platform;
        const moveFile = files.move;
        files.move = async (...paths) => {
            await device.saveSale("late");
            return moveFile(...paths);
        };

        await expect(device.restoreNewestBackup("local")).rejects.toThrow("New changes arrived");

        expect(await device.getSaleIds()).toContain("late");
    });
});

test("an import from before a restore can no longer be undone", async () => {
    const { database, platform } = device;
    const bytes = await makeBackupBytes();
    platform.filePicker.queueFile({ name: "a.csv", content: "Date,Item,Price\n2025-03-14,Mug,9" });
    await importFile({ database, files: platform.files }, await platform.filePicker.pickFile());

    await device.restoreFileBytes(bytes);

    expect(await listImportHistory(database)).toMatchObject([{ canUndo: false }]);
});
