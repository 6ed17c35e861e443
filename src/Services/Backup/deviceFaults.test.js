import { setUpFakeCloud } from "../../../dev/fakeCloud/setUpFakeCloud";
import { interceptPlatformCalls } from "../../../dev/testing/interceptPlatformCalls";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";

const WRITE_STEP_PATTERN =
    /^(INSERT|UPDATE|DELETE|WITH|CREATE|VACUUM|COMMIT|copy|move|writeBytes|saveFile|loadFile)/;
const BACKED_UP_IDS = ["deleted", "edited"];
const CURRENT_IDS = ["added", "edited"];

const cloud = setUpFakeCloud();

jest.setTimeout(120000);

/** A device with one backup and three later changes. `beforeStep(step)` can fail or stall a call. */
const prepareDevice = async targetId => {
    cloud.email = `next.${cloud.email}`;
    const platform = cloud.createPlatform();
    const hooks = { beforeStep: () => {} };
    const device = await startBackupDevice(
        interceptPlatformCalls(platform, async (step, call) => {
            await hooks.beforeStep(step);
            return call();
        }),
    );
    await device.backup.connectTarget(targetId);
    await device.saveSale("deleted");
    await device.saveSale("edited");
    await device.backup.backUpNow(targetId);
    await device.deleteSales(["deleted"]);
    await device.saveSale("edited", { note: "Edit" });
    await device.saveSale("added");
    return { platform, device, hooks, tables: await device.dumpTables() };
};

/** Kills the process before each write of `operation` in turn, and checks the next launch. */
const killAtEachStep = async (targetId, operation, checkDevice) => {
    for (let stepNumber = 1, isFinished = false; !isFinished; stepNumber++) {
        const { platform, device, hooks, tables } = await prepareDevice(targetId);
        let remainingCount = stepNumber;
        isFinished = await new Promise((resolve, reject) => {
            hooks.beforeStep = step => {
                const changesState = WRITE_STEP_PATTERN.test(step) || /^(http|remove)/.test(step);
                if (changesState && --remainingCount === 0) {
                    resolve(false);
                }
                return remainingCount > 0 ? undefined : new Promise(() => {});
            };
            operation(device).then(() => resolve(true), reject);
        });
        await platform.sqlite.closeAll();
        await checkDevice(await startBackupDevice(platform), tables);
        platform.dispose();
    }
};

/** Fails each write of `operation` in turn, and checks the device with the error, if any. */
const fillDiskAtEachStep = async (targetId, operation, checkDevice) => {
    for (let stepNumber = 1, remainingCount = 0; remainingCount <= 0; stepNumber++) {
        const { platform, device, hooks, tables } = await prepareDevice(targetId);
        remainingCount = stepNumber;
        hooks.beforeStep = step => {
            if (WRITE_STEP_PATTERN.test(step) && --remainingCount <= 0) {
                throw new Error("database or disk is full");
            }
        };
        const [{ reason: error }] = await Promise.allSettled([operation(device)]);
        hooks.beforeStep = () => {};
        if (remainingCount <= 0) {
            await checkDevice(device, tables, error);
        }
        platform.dispose();
    }
};

const expectNoTemporaryFiles = async ({ platform: { files } }) => {
    const names = await files.listNames(files.databaseDirectory);
    expect(names.filter(name => name.startsWith("temporary-"))).toEqual([]);
};

const expectEveryBackupToOpen = async ({ backup }, targetId) => {
    const recordCounts = [];
    for (const file of await backup.listBackups(targetId)) {
        recordCounts.push((await backup.prepareRestore(file)).summary.totals.recordCount);
    }
    expect([[2], [2, 2]]).toContainEqual(recordCounts);
};

describe.each(["local", "dropbox", "gdrive"])("backup to %s", targetId => {
    const backUp = device => device.backup.backUpNow(targetId);

    test("a backup killed at any step leaves the data and every backup whole", async () => {
        expect.hasAssertions();
        await killAtEachStep(targetId, backUp, async (device, tables) => {
            expect(await device.dumpTables()).toEqual(tables);
            await expectNoTemporaryFiles(device);
            await expectEveryBackupToOpen(device, targetId);
        });
    });

    test("a disk that fills at any step of a backup is reported and damages nothing", async () => {
        expect.hasAssertions();
        await fillDiskAtEachStep(targetId, backUp, async (device, tables, error) => {
            expect(error.message).toMatch("out of storage");
            expect(await device.dumpTables()).toEqual(tables);
            await expectNoTemporaryFiles(device);
            await expectEveryBackupToOpen(device, targetId);
        });
    });
});

// Google Drive writes its download as Dropbox does.
describe.each(["local", "dropbox"])("restore from %s", targetId => {
    const restore = device => device.restoreNewestBackup(targetId);

    test("a restore killed at any step is absent, or whole and undoable", async () => {
        const outcomes = new Set();
        await killAtEachStep(targetId, restore, async (device, tables) => {
            await expectNoTemporaryFiles(device);
            if (JSON.stringify(await device.dumpTables()) === JSON.stringify(tables)) {
                outcomes.add("absent");
                return;
            }
            outcomes.add("whole");
            expect(await device.getSaleIds()).toEqual(BACKED_UP_IDS);
            await device.restoreNewestBackup("undo");
            expect(await device.getSaleIds()).toEqual(CURRENT_IDS);
        });
        expect([...outcomes]).toEqual(["absent", "whole"]);
    });

    test("a disk that fills at any step of a restore changes nothing, and a retry works", async () => {
        expect.hasAssertions();
        await fillDiskAtEachStep(targetId, restore, async (device, tables, error) => {
            expect(error.message).toMatch("out of storage");
            expect(await device.dumpTables()).toEqual(tables);
            await expectNoTemporaryFiles(device);
            await restore(device);
            expect(await device.getSaleIds()).toEqual(BACKED_UP_IDS);
        });
    });
});

test("a restore that SQLite itself finds no room for is rolled back", async () => {
    const { device: otherDevice } = await prepareDevice("local");
    await otherDevice.saveSale("large", { note: "x".repeat(200000) });
    const { files, backupDirectory } = otherDevice.platform;
    const fileName = await otherDevice.backup.backUpNow("local");
    const bytes = await files.readBytes(`${backupDirectory.path}/${fileName}`);
    const { device, tables } = await prepareDevice("local");
    await device.database.query("PRAGMA max_page_count = 1");

    await expect(device.restoreFileBytes(bytes)).rejects.toThrow("out of storage");

    expect(await device.dumpTables()).toEqual(tables);
});
