import { createTestPlatform } from "./createTestPlatform";

const openTestConnection = () => createTestPlatform().sqlite.openConnection("test.db");

describe("sqlite", () => {
    test("binds a whole number as INTEGER and a fraction as REAL", async () => {
        const { query } = await openTestConnection();

        const rows = await query("SELECT typeof(?) AS whole, typeof(?) AS fraction", [2, 2.5]);

        expect(rows).toEqual([{ whole: "integer", fraction: "real" }]);
    });

    test("rejects an undefined parameter", async () => {
        const { query } = await openTestConnection();

        await expect(query("SELECT ?", [undefined])).rejects.toThrow("index 0");
    });

    test("rejects a math function that the phone lacks", async () => {
        const { query } = await openTestConnection();

        await expect(query("SELECT floor(1.5)")).rejects.toThrow("no such function: floor");
    });

    test("writes a VACUUM INTO target where the files member finds it", async () => {
        const { sqlite, files } = createTestPlatform();
        const { query } = await sqlite.openConnection("test.db");
        const path = `${files.cacheDirectory}/copy.db`;

        await query("VACUUM INTO ?", [path]);

        expect(new TextDecoder().decode(await files.readBytes(path, 6))).toBe("SQLite");
    });
});

test("the backup directory rejects a listing after its permission is revoked", async () => {
    const { backupDirectory } = createTestPlatform();
    const { uri } = await backupDirectory.pick();

    backupDirectory.revokePermission();

    await expect(backupDirectory.listFiles(uri)).rejects.toMatchObject({
        code: "permission-denied",
    });
});

test("dispose removes the temporary directory", async () => {
    const { files, dispose } = createTestPlatform();

    dispose();

    expect(await files.exists(files.cacheDirectory)).toBe(false);
});
