import { readFileSync } from "node:fs";
import { setUpFakeCloud } from "../../../dev/fakeCloud/setUpFakeCloud";
import { openSqliteFile } from "../../../dev/testing/createNodeSqlite";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";
import { saveUndoChunk } from "../../Database/Import/importHistoryRepository";
import { deleteItem, loadItemLookup, mergeItems } from "../../Database/itemsRepository";
import { SALES_TABLE } from "../../Database/tables";

const DAY_MS = 24 * 60 * 60 * 1000;
const cloud = setUpFakeCloud();
let device;

const createBackup = async () =>
    `${device.platform.backupDirectory.path}/${await device.backup.backUpNow("local")}`;

const queryFile = async (path, sql) => {
    const connection = openSqliteFile(path);
    const rows = await connection.query(sql);
    await connection.close();
    return rows.map(row => Object.values(row)[0]);
};

beforeEach(async () => {
    device = await startBackupDevice(cloud.createPlatform());
    device.platform.clock.setTime("2027-01-10T12:00:00Z");
    await device.backup.connectTarget("local");
});

test("holds a sale that was still being written when the backup was requested", async () => {
    const [, path] = await Promise.all([device.saveSale("a"), createBackup()]);

    expect(await queryFile(path, "SELECT id FROM sales")).toEqual(["a"]);
    expect(await queryFile(path, "PRAGMA integrity_check")).toEqual(["ok"]);
});

test("writes a whole file when a smaller backup follows in the same minute", async () => {
    await device.saveSale("a", { note: "x".repeat(50000) });
    const firstPath = await createBackup();
    await device.saveSale("a");

    const secondPath = await createBackup();

    expect(readFileSync(secondPath).length).toBeLessThan(readFileSync(firstPath).length);
    expect(await queryFile(secondPath, "PRAGMA integrity_check")).toEqual(["ok"]);
});

test("purges only the sales deleted more than 90 days ago", async () => {
    for (const id of ["live", "old", "recent"]) {
        await device.saveSale(id);
    }
    await device.deleteSales(["old"]);
    device.platform.clock.advance(2 * DAY_MS);
    await device.deleteSales(["recent"]);
    device.platform.clock.advance(89 * DAY_MS);

    const path = await createBackup();

    expect(await queryFile(path, "SELECT id FROM sales ORDER BY id")).toEqual(["live", "recent"]);
});

test("leaves no bytes of a purged sale in the file", async () => {
    await device.saveSale("a", { customer: "Purged customer" });
    await device.deleteSales(["a"]);
    device.platform.clock.advance(91 * DAY_MS);

    expect(readFileSync(await createBackup()).includes("Purged customer")).toBe(false);
});

test("leaves out the records that an import's undo would bring back", async () => {
    const previousRecords = [{ id: "a", customer: "Replaced customer" }];
    await saveUndoChunk(device.database, SALES_TABLE, {
        ids: ["a"],
        versions: {},
        previousRecords,
    });

    expect(readFileSync(await createBackup()).includes("Replaced customer")).toBe(false);
});

test("keeps a deleted item that another item was merged into", async () => {
    await device.saveSale("a");
    await device.saveSale("b");
    await device.deleteSales(["a", "b"]);
    const [source, target] = (await loadItemLookup(device.database)).liveItems;
    await device.database.transaction(async transaction => {
        await mergeItems(transaction, { sourceId: source.id, targetId: target.id });
        await deleteItem(transaction, target);
    });
    device.platform.clock.advance(91 * DAY_MS);

    expect(await queryFile(await createBackup(), "SELECT id FROM items")).toContain(target.id);
});

test("holds no token, account or directory", async () => {
    await device.backup.connectTarget("dropbox");
    await device.backup.backUpNow("dropbox");
    const { accessToken, refreshToken, accountId } =
        await device.platform.secureStore.getValue("cloudAuth.dropbox");

    const bytes = readFileSync(await createBackup());

    const values = [accessToken, refreshToken, accountId, "stand-in://Backups"];
    expect(values.filter(value => bytes.includes(value))).toEqual([]);
});
