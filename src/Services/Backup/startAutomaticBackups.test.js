import { setUpFakeCloud } from "../../../dev/fakeCloud/setUpFakeCloud";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";
import { getLastChangeSequence } from "../../Database/deviceStateRepository";
import { startServices } from "../startServices";

const cloud = setUpFakeCloud();
let device;

const leaveApp = () => device.setAppState("background");

const countBackups = async () => ({
    local: (await device.getBackupNames("local")).length,
    dropbox: cloud.describeAccount(cloud).dropboxPaths.length,
});

const failUploads = () =>
    cloud.addFault({ type: "status", status: 500, path: "files/upload", count: Infinity });

const getFailures = async () => (await device.backup.getNotices()).failures;

beforeEach(async () => {
    device = await startBackupDevice(cloud.createPlatform());
    device.platform.clock.setTime(new Date(2027, 0, 10, 9, 0));
    for (const targetId of ["local", "dropbox"]) {
        await device.backup.connectTarget(targetId);
        await device.backup.setAutomatic(targetId, true);
    }
    await device.saveSale("a");
});

test("backs up to the backup directory and Dropbox on leaving after a change", async () => {
    await leaveApp();

    expect(await countBackups()).toEqual({ local: 1, dropbox: 1 });
});

test("makes no backup and no sync change when the app is opened and left unchanged", async () => {
    await leaveApp();
    const changeSequence = await getLastChangeSequence(device.database);

    device = await device.relaunch();
    await leaveApp();

    expect(await countBackups()).toEqual({ local: 1, dropbox: 1 });
    expect(await getLastChangeSequence(device.database)).toBe(changeSequence);
});

test("skips a target whose switch is off", async () => {
    await device.backup.setAutomatic("dropbox", false);

    await leaveApp();

    expect(await countBackups()).toEqual({ local: 1, dropbox: 0 });
});

test("does not count a picker that the app opened as leaving", async () => {
    await device.externalFlows.run(async () => {
        await leaveApp();
        await device.setAppState("active");
    });

    expect(await countBackups()).toEqual({ local: 0, dropbox: 0 });
});

test("finishes, token refresh and retry included, while timers are stopped", async () => {
    cloud.expireTokens(cloud);
    cloud.addFault({ type: "status", status: 500, path: "files/upload" });
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });

    await leaveApp().finally(() => jest.useRealTimers());

    expect(await countBackups()).toEqual({ local: 1, dropbox: 1 });
});

test("keeps a change pending that is made while the upload runs", async () => {
    const { sendHttpRequest } = device.platform;
    jest.spyOn(device.platform, "sendHttpRequest").mockImplementation(async request => {
        if (request.url.endsWith("files/upload") && (await device.getSaleIds()).length === 1) {
            await device.saveSale("b");
        }
        return sendHttpRequest(request);
    });
    await leaveApp();

    await device.backup.runPendingBackups();

    expect((await countBackups()).dropbox).toBe(2);
});

test("still uploads when the backup directory has lost its permission", async () => {
    device.platform.backupDirectory.revokePermission();

    await leaveApp();

    expect(cloud.describeAccount(cloud).dropboxPaths).toHaveLength(1);
    expect(await getFailures()).toMatchObject([{ targetId: "local" }]);
});

test("stops for Dropbox after Disconnect", async () => {
    await device.backup.disconnectTarget("dropbox");

    await leaveApp();

    expect(await getFailures()).toEqual([]);
});

describe("after a failed upload", () => {
    let lastBackupAt;

    beforeEach(async () => {
        await device.backup.backUpNow("dropbox");
        ({ lastBackupAt } = await device.backup.getTargetStatus("dropbox"));
        device.platform.clock.advance(60000);
        await device.saveSale("b");
        failUploads();
        await leaveApp();
    });

    test("the next launch shows the failure", async () => {
        device = await device.relaunch();

        expect(await getFailures()).toEqual([
            {
                targetId: "dropbox",
                message: "Dropbox is having trouble. Try again later.",
                isResolved: false,
            },
        ]);
    });

    test("the last backup time does not move", async () => {
        expect((await device.backup.getTargetStatus("dropbox")).lastBackupAt).toBe(lastBackupAt);
    });

    test("the next launch retries, and says that the retry worked", async () => {
        cloud.clearFaults();

        device = await device.relaunch();

        expect(await getFailures()).toMatchObject([{ isResolved: true }]);
    });

    test("the background task retries, and leaves nothing to show", async () => {
        cloud.clearFaults();
        await device.backup.stop();
        await device.database.close();
        const services = await startServices(device.platform);

        await device.platform.backgroundTasks.run();

        expect(cloud.describeAccount(cloud).dropboxPaths).toHaveLength(2);
        expect((await services.backup.getNotices()).failures).toEqual([]);
        await services.stop();
    });

    test("the failure can be dismissed", async () => {
        await device.backup.dismissFailure("dropbox");

        expect(await getFailures()).toEqual([]);
    });
});

test.each(["local", "dropbox"])("prunes only its own automatic backups in %s", async targetId => {
    const manualName = await device.backup.backUpNow(targetId);
    for (let count = 1; count <= 7; count++) {
        device.platform.clock.advance(60000);
        await device.saveSale(`sale-${count}`);
        await device.backup.runPendingBackups();
    }

    const newestNames = [7, 6, 5, 4, 3].map(minute => `sales-20270110-090${minute}.db`);
    expect(await device.getBackupNames(targetId)).toEqual([...newestNames, manualName]);
});
