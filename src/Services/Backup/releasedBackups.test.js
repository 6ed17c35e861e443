import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { startBackupDevice } from "../../../dev/testing/startBackupDevice";
import { getTotals } from "../../Database/Queries/salesTotals";
import { selectRecords } from "../../Database/recordReader";
import { SYNCED_TABLES } from "../../Database/tables";

const FIXTURE_DIRECTORY = join(__dirname, "../../../dev/fixtures/backups");

const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith(".db"));

const readFixture = name => readFileSync(join(FIXTURE_DIRECTORY, name));

test.each(fixtureNames)("restores every record of %s", async name => {
    const expected = JSON.parse(readFixture(name.replace(".db", ".json")));
    const { database, restoreFileBytes } = await startBackupDevice(createTestPlatform());

    await restoreFileBytes(readFixture(name));

    expect(await getTotals(database, {})).toEqual(expected.totals);
    for (const table of SYNCED_TABLES) {
        const records = await selectRecords(database, table, "ORDER BY id");
        expect(records).toMatchObject(expected.records[table.name]);
    }
});
