import { readFileSync } from "node:fs";
import { updateRecords } from "../../src/Database/recordWriter";
import { ITEMS_TABLE, SALES_TABLE } from "../../src/Database/tables";
import { readImportFile } from "../../src/Services/Import/reading/readImportFile";
import { importFile } from "../importFile";
import { getSamplePath } from "../importSamples/getSamplePath";
import { createTestPlatform } from "./createTestPlatform";
import { getImportTotals } from "./getImportTotals";
import { listLiveRecords } from "./listLiveRecords";
import { openSeededDatabase } from "./openSeededDatabase";
import { writePickedFile } from "./writePickedFile";

export const readSample = name => readFileSync(getSamplePath(name), "utf8");

/** Opens a new database in `currencyCode`, filled as by `seedDatabase`, with import shortcuts. */
export const startImportDevice = async ({ currencyCode = "USD", ...seed } = {}) => {
    const platform = createTestPlatform({
        locale: { getLocale: () => ({ countryCode: "US", currencyCode, uses24HourClock: false }) },
    });
    const { files } = platform;
    const database = await openSeededDatabase(seed, platform);

    const importText = async (content, options = {}) =>
        importFile(
            { database, files },
            await writePickedFile(files, content, options.name),
            options,
        );

    return {
        platform,
        database,
        importText,
        importSample: name => importText(readSample(name)),
        readTable: async content => readImportFile(files, await writePickedFile(files, content)),
        getTotals: () => getImportTotals(database),
        listRecords: () => listLiveRecords(database, SALES_TABLE, "soldAt, id"),
        listItems: () => listLiveRecords(database, ITEMS_TABLE, "name"),
        editRecord: (id, fields) =>
            database.transaction(transaction =>
                updateRecords(transaction, SALES_TABLE, [id], fields),
            ),
    };
};
