import { setUpFakeCloud } from "../../../dev/fakeCloud/setUpFakeCloud";
import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";

const cloud = setUpFakeCloud({ pageSize: 2 });
let device;

beforeEach(async () => {
    device = await startBackupDevice(cloud.createPlatform());
    device.platform.clock.setTime(new Date(2027, 0, 10, 14, 40));
    for (const id of ["a", "b", "c"]) {
        await device.saveSale(id);
    }
});

describe.each(["local", "dropbox", "gdrive"])("%s", targetId => {
    beforeEach(() => device.backup.connectTarget(targetId));

    test("brings back deleted sales from a backup", async () => {
        await device.backup.backUpNow(targetId);
        await device.deleteSales(["a", "b", "c"]);

        await device.restoreNewestBackup(targetId);

        expect(await device.getSaleIds()).toEqual(["a", "b", "c"]);
    });

    test("lists backups newest first, with their time and size", async () => {
        for (let count = 0; count < 3; count++) {
            await device.backup.backUpNow(targetId);
            device.platform.clock.advance(60000);
        }

        const backups = await device.backup.listBackups(targetId);

        expect(backups.map(backup => backup.name)).toEqual([
            "sales-20270110-1442.db",
            "sales-20270110-1441.db",
            "sales-20270110-1440.db",
        ]);
        expect(backups[2].createdAt).toBe(new Date(2027, 0, 10, 14, 40).getTime());
        expect(backups[2].size).toBeGreaterThan(0);
    });

    test("keeps both of two backups made in one minute", async () => {
        await device.backup.backUpNow(targetId);
        await device.deleteSales(["a"]);
        await device.backup.backUpNow(targetId);

        expect(await device.getBackupNames(targetId)).toEqual([
            "sales-20270110-1440 (2).db",
            "sales-20270110-1440.db",
        ]);
    });

    test("reports the time of the last backup", async () => {
        await device.backup.backUpNow(targetId);

        expect((await device.backup.getTargetStatus(targetId)).lastBackupAt).toBe(
            new Date(2027, 0, 10, 14, 40).toISOString(),
        );
    });
});

describe.each([
    ["dropbox", "Dropbox"],
    ["gdrive", "Google Drive"],
])("%s account", (targetId, label) => {
    beforeEach(() => device.backup.connectTarget(targetId));

    test("restores on a new device", async () => {
        await device.backup.backUpNow(targetId);
        const newDevice = await startBackupDevice(cloud.createPlatform());
        await newDevice.backup.connectTarget(targetId);

        await newDevice.restoreNewestBackup(targetId);

        expect(await newDevice.getSaleIds()).toEqual(["a", "b", "c"]);
    });

    test("says that it is full", async () => {
        cloud.setQuota({ email: cloud.email, byteCount: 100 });

        await expect(device.backup.backUpNow(targetId)).rejects.toThrow(`Your ${label} is full.`);
    });

    test("is disconnected, with the reason, after its token was revoked", async () => {
        cloud.revokeTokens(cloud);

        await expect(device.backup.backUpNow(targetId)).rejects.toThrow("has signed you out");

        expect((await device.backup.getTargetStatus(targetId)).destination.state).toBe(
            "disconnected",
        );
    });

    test("drops the failure of a revoked token once it is connected again", async () => {
        cloud.revokeTokens(cloud);
        await expect(device.backup.backUpNow(targetId)).rejects.toThrow();

        await device.backup.connectTarget(targetId);

        expect((await device.backup.getTargetStatus(targetId)).failureMessage).toBeNull();
    });

    test("does not show the last backup of another account", async () => {
        await device.backup.backUpNow(targetId);
        device.platform.oauth.email = `other-${cloud.email}`;

        await device.backup.connectTarget(targetId);

        expect((await device.backup.getTargetStatus(targetId)).lastBackupAt).toBeNull();
    });

    test("says that it is not set up in a build without a client id", async () => {
        const { backup } = await startBackupDevice(createTestPlatform());

        await expect(backup.backUpNow(targetId)).rejects.toThrow(`${label} is not set up`);
    });
});

describe("backup directory", () => {
    test("explains a denied permission", async () => {
        device.platform.backupDirectory.queueAnswer("deny");

        await expect(device.backup.connectTarget("local")).rejects.toThrow("not allowed");
    });

    test("keeps the directory when the picker is cancelled", async () => {
        await device.backup.connectTarget("local");
        device.platform.backupDirectory.queueAnswer("cancel");

        await device.backup.connectTarget("local");

        expect((await device.backup.getTargetStatus("local")).destination.state).toBe("ready");
    });

    test("is disabled after the permission is lost", async () => {
        await device.backup.connectTarget("local");
        device.platform.backupDirectory.revokePermission();

        await expect(device.backup.backUpNow("local")).rejects.toMatchObject({
            code: "permission-denied",
        });
    });

    test("does not list other files", async () => {
        await device.backup.connectTarget("local");
        await device.platform.files.writeText(
            `${device.platform.backupDirectory.path}/notes.db`,
            "",
        );

        expect(await device.backup.listBackups("local")).toEqual([]);
    });
});
