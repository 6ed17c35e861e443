import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";

let device;

const listCacheFiles = () => device.platform.files.listNames(device.platform.files.cacheDirectory);

beforeEach(async () => {
    device = await startBackupDevice(createTestPlatform());
    device.platform.clock.setTime(new Date(2027, 0, 10, 14, 40));
    await device.saveSale("a");
});

test("shares a file that restores on a new device", async () => {
    await device.backup.shareBackup();
    const newDevice = await startBackupDevice(createTestPlatform());

    await newDevice.restoreFileBytes(device.platform.sharing.calls[0].bytes);

    expect(await newDevice.getSaleIds()).toEqual(["a"]);
});

test("keeps only the latest shared file in the cache", async () => {
    await device.backup.shareBackup();
    device.platform.clock.advance(60000);

    await device.backup.shareBackup();

    expect(await listCacheFiles()).toEqual(["sales-20270110-1441.db"]);
});

test("removes the shared file at the next launch", async () => {
    await device.backup.shareBackup();

    device = await device.relaunch();

    expect(await listCacheFiles()).toEqual([]);
});

test("keeps the backup reminder, as the share sheet may have been cancelled", async () => {
    await device.backup.shareBackup();

    expect((await device.backup.getNotices()).reminder).toEqual({ lastBackupAt: null });
});
