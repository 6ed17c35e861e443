import { setUpFakeCloud } from "../../../dev/fakeCloud/setUpFakeCloud";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";

/** Replaces the real 30 s for requests that the fake is told to leave unanswered. */
const SHORT_TIMEOUT_MS = 300;

const FAULTS = [
    ["a timeout", { type: "timeout" }, "Could not reach"],
    ["a lost reply", { type: "lostReply" }, "Could not reach"],
    ["a cut body", { type: "cutBody" }, "Could not reach"],
    ["status 401", { type: "status", status: 401 }, "has signed you out"],
    ["status 429", { type: "status", status: 429 }, "is busy"],
    ["status 500", { type: "status", status: 500 }, "is having trouble"],
];

const REQUESTS = [
    ["dropbox", "backup", "POST", "files/list_folder"],
    ["dropbox", "backup", "POST", "files/upload"],
    ["dropbox", "restore", "POST", "files/list_folder"],
    ["dropbox", "restore", "POST", "files/download"],
    ["gdrive", "backup", "GET", "q=name"],
    ["gdrive", "backup", "GET", "in%20parents"],
    ["gdrive", "backup", "POST", "uploadType=resumable"],
    ["gdrive", "backup", "PUT", "upload_id"],
    ["gdrive", "restore", "GET", "q=name"],
    ["gdrive", "restore", "GET", "in%20parents"],
    ["gdrive", "restore", "GET", "alt=media"],
];

const cloud = setUpFakeCloud();

describe.each(REQUESTS)("%s %s, at %s %s", (targetId, operationName, method, path) => {
    let device;
    let unansweredCount;

    const runOperation = () =>
        operationName === "backup"
            ? device.backup.backUpNow(targetId)
            : device.restoreNewestBackup(targetId);

    const addFault = (fault, count) => {
        unansweredCount = fault.type === "timeout" ? count : 0;
        cloud.addFault({ ...fault, method, path, count });
    };

    const restoreOldestBackup = async () => {
        await device.backup.connectTarget(targetId);
        const oldestFile = (await device.backup.listBackups(targetId)).at(-1);
        await (await device.backup.prepareRestore(oldestFile)).apply();
    };

    beforeEach(async () => {
        const platform = cloud.createPlatform();
        const { sendHttpRequest } = platform;
        unansweredCount = 0;
        platform.sendHttpRequest = request => {
            const isFaulty = request.method === method && request.url.includes(path);
            const isUnanswered = isFaulty && unansweredCount-- > 0;
            return sendHttpRequest(
                isUnanswered ? { ...request, timeoutMs: SHORT_TIMEOUT_MS } : request,
            );
        };
        device = await startBackupDevice(platform);
        await device.backup.connectTarget(targetId);
        await device.saveSale("a");
        await device.backup.backUpNow(targetId);
        await device.saveSale("b");
    });

    test.each(FAULTS)("recovers from %s by one retry", async (_, fault) => {
        addFault(fault, 1);

        await runOperation();

        const isBackup = operationName === "backup";
        expect(await device.getBackupNames(targetId)).toHaveLength(isBackup ? 2 : 1);
        expect(await device.getSaleIds()).toEqual(isBackup ? ["a", "b"] : ["a"]);
    });

    test.each(FAULTS)("reports %s on both tries and loses nothing", async (_, fault, message) => {
        const tables = await device.dumpTables();
        addFault(fault, 2);

        await expect(runOperation()).rejects.toThrow(message);

        expect(await device.dumpTables()).toEqual(tables);
        await restoreOldestBackup();
        expect(await device.getSaleIds()).toEqual(["a"]);
    });
});
