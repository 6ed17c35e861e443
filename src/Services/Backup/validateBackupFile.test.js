import { readFileSync } from "node:fs";
import fc from "fast-check";
import { openSqliteFile } from "../../../dev/testing/createNodeSqlite";
import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";
import { APPLICATION_ID, SCHEMA_VERSION } from "../../Database/migrateDatabase";
import { RECORDS_MIGRATION } from "../../Database/migrations/001Records";

const PAGE_BYTES = 16384;
let device;
let backupPath;

const editDatabase = async (path, sql) => {
    const connection = openSqliteFile(path);
    await connection.query(sql);
    await connection.close();
    return readFileSync(path);
};

const expectRefusal = async (bytes, expectedMessage) => {
    const { files } = device.platform;
    const tables = await device.dumpTables();

    await expect(device.restoreFileBytes(bytes)).rejects.toThrow(expectedMessage);

    expect(await device.dumpTables()).toEqual(tables);
    expect(await files.listNames(files.databaseDirectory)).toEqual(["marginbook.db"]);
    expect(await files.listNames(files.cacheDirectory)).toEqual([]);
};

beforeEach(async () => {
    device = await startBackupDevice(createTestPlatform());
    await device.backup.connectTarget("local");
    await device.saveSale("a");
    backupPath = `${device.platform.backupDirectory.path}/${await device.backup.backUpNow("local")}`;
    await device.saveSale("b");
});

test("accepts a backup of the first schema version", async () => {
    const oldPath = `${backupPath}.old`;
    const connection = openSqliteFile(oldPath);
    for (const statement of [
        ...RECORDS_MIGRATION,
        `ATTACH '${backupPath}' AS current`,
        "INSERT INTO settings SELECT * FROM current.settings",
        "INSERT INTO sales SELECT * FROM current.sales",
        `PRAGMA application_id = ${APPLICATION_ID}`,
        "PRAGMA user_version = 1",
    ]) {
        await connection.query(statement);
    }
    await connection.close();

    await device.restoreFileBytes(readFileSync(oldPath));

    expect(await device.getSaleIds()).toEqual(["a"]);
});

test("refuses an empty file", () => expectRefusal(new Uint8Array(), "This file is empty"));

test("refuses a file that is no database", () =>
    expectRefusal("Date,Item\n".repeat(50), "not a Marginbook backup"));

test("refuses another app's database, even with a sales table", async () => {
    const bytes = await editDatabase(`${backupPath}.other`, "CREATE TABLE sales (id TEXT)");

    await expectRefusal(bytes, "not a Marginbook backup");
});

test("refuses a newer schema", async () => {
    const bytes = await editDatabase(backupPath, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

    await expectRefusal(bytes, "Backup made by a newer version");
});

test("refuses a backup that is truncated anywhere after its header", async () => {
    const bytes = readFileSync(backupPath);

    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 100, max: bytes.length - 1 }), byteCount =>
            expectRefusal(bytes.subarray(0, byteCount), "This backup is incomplete"),
        ),
        { seed: 1, numRuns: 25, examples: [[PAGE_BYTES], [bytes.length - PAGE_BYTES]] },
    );
});

test("refuses a backup with an overwritten page", () =>
    expectRefusal(
        readFileSync(backupPath).fill(0xff, PAGE_BYTES, 2 * PAGE_BYTES),
        "This backup is damaged",
    ));

test.each([
    "DROP TABLE items",
    "DELETE FROM settings",
    "UPDATE sales SET soldAt = 'yesterday'",
    "UPDATE sales SET unitPrice = 'ten'",
])("refuses a backup after %s", async sql => {
    await expectRefusal(await editDatabase(backupPath, sql), "This backup is damaged");
});
