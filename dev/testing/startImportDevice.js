import { readFileSync } from "node:fs";
import { join } from "node:path";
import { openDatabase } from "../../src/Database/openDatabase";
import { selectRecords } from "../../src/Database/recordReader";
import { updateRecords } from "../../src/Database/recordWriter";
import { ITEMS_TABLE, SALES_TABLE } from "../../src/Database/tables";
import { importFile } from "../../src/Services/Import/importFile";
import { readImportFile } from "../../src/Services/Import/reading/readImportFile";
import { seedDatabase } from "../demoData/seedDatabase";
import { createTestPlatform } from "./createTestPlatform";
import { getImportTotals } from "./getImportTotals";

export const readSample = name => readFileSync(join(__dirname, "../importSamples", name), "utf8");

/** Opens a new database in `currencyCode`, filled as by `seedDatabase`, with import shortcuts. */
export const startImportDevice = async ({ currencyCode = "USD", ...seed } = {}) => {
    const platform = createTestPlatform({
        locale: { getLocale: () => ({ countryCode: "US", currencyCode, uses24HourClock: false }) },
    });
    const { files } = platform;
    const database = await openDatabase(platform);
    await seedDatabase(database, seed);

    const writeFile = async (content, name = "sales.csv") => {
        const path = `${files.cacheDirectory}/${name}`;
        await files.writeBytes(path, Buffer.from(content));
        return { name, path, size: await files.getSize(path) };
    };
    const importText = async (content, options = {}) =>
        importFile({ database, files }, await writeFile(content, options.name), options);
    const listLive = (table, order) =>
        selectRecords(database, table, `WHERE deleted = 0 ORDER BY ${order}`);

    return {
        platform,
        database,
        importText,
        importSample: name => importText(readSample(name)),
        readTable: async content => readImportFile(files, await writeFile(content)),
        getTotals: () => getImportTotals(database),
        listRecords: () => listLive(SALES_TABLE, "soldAt, id"),
        listItems: () => listLive(ITEMS_TABLE, "name"),
        editRecord: (id, fields) =>
            database.transaction(transaction =>
                updateRecords(transaction, SALES_TABLE, [id], fields),
            ),
    };
};
