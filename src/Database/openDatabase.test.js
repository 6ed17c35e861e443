import { createTestPlatform } from "../../dev/testing/createTestPlatform";
import { SCHEMA_VERSION } from "./migrateDatabase";
import { DATABASE_FILE_NAME, openDatabase } from "./openDatabase";
import { getSettings } from "./settingsRepository";

test("first-run settings stay when the locale later changes", async () => {
    const platform = createTestPlatform();
    await (await openDatabase(platform)).close();
    const locale = { getLocale: () => ({ countryCode: "DE", currencyCode: "EUR" }) };
    const database = await openDatabase({ ...platform, locale });
    expect((await getSettings(database)).currencyCode).toBe("USD");
});

test("a database of a newer schema is refused", async () => {
    const platform = createTestPlatform();
    const database = await openDatabase(platform);
    await database.query(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    await database.close();
    await expect(openDatabase(platform)).rejects.toMatchObject({ code: "newer-schema" });
});

test("a damaged file fails to open and keeps its bytes", async () => {
    const platform = createTestPlatform();
    const path = `${platform.files.databaseDirectory}/${DATABASE_FILE_NAME}`;
    const bytes = new Uint8Array(4096).fill(7);
    await platform.files.writeBytes(path, bytes);
    await expect(openDatabase(platform)).rejects.toThrow("not a database");
    expect(await platform.files.readBytes(path)).toEqual(bytes);
});
