import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";

let device;

const getReminder = async () => (await device.backup.getNotices()).reminder;

const advanceDays = dayCount => device.platform.clock.advance(dayCount * 24 * 60 * 60 * 1000);

beforeEach(async () => {
    device = await startBackupDevice(createTestPlatform());
    device.platform.clock.setTime("2027-01-10T12:00:00Z");
    await device.backup.connectTarget("local");
    await device.saveSale("a");
});

test("is absent without sales", async () => {
    await device.deleteSales(["a"]);

    expect(await getReminder()).toBeNull();
});

test("shows when the sales were never backed up", async () => {
    expect(await getReminder()).toEqual({ lastBackupAt: null });
});

test("shows from the 30th day after the last backup", async () => {
    await device.backup.backUpNow("local");
    advanceDays(29);
    expect(await getReminder()).toBeNull();

    advanceDays(1);

    expect(await getReminder()).toEqual({ lastBackupAt: "2027-01-10T12:00:00.000Z" });
});

test("stays dismissed", async () => {
    await device.backup.dismissReminder();
    advanceDays(100);

    device = await device.relaunch();

    expect(await getReminder()).toBeNull();
});

test("returns once a backup made after the dismissal is 30 days old", async () => {
    await device.backup.dismissReminder();
    await device.backup.backUpNow("local");

    advanceDays(30);

    expect(await getReminder()).not.toBeNull();
});
