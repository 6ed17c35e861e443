import { nanoid } from "nanoid";
import { createDefaultSettings } from "../Domain/defaultSettings";
import { createDatabase } from "./createDatabase";
import { getDeviceValue, setDeviceValue } from "./deviceStateRepository";
import { migrateDatabase } from "./migrateDatabase";
import { runTransaction } from "./runTransaction";
import { insertDefaultSettings } from "./settingsRepository";

export const DATABASE_FILE_NAME = "marginbook.db";

const CONNECTION_PRAGMAS = [
    // Applies to a new file only. Larger pages make scans and backups quicker.
    "PRAGMA page_size = 16384",
    // Some Android versions give SQLite no temporary directory for large sorts.
    "PRAGMA temp_store = MEMORY",
    "PRAGMA cache_size = -65536",
];

const initializeDevice = async (connection, locale) => {
    const deviceId = nanoid();
    await runTransaction(connection, async () => {
        await setDeviceValue(connection, "deviceId", deviceId);
        await insertDefaultSettings(connection, createDefaultSettings(locale), deviceId);
    });
    return deviceId;
};

/** Opens, creates or migrates the device database. A failure leaves the file as it was. */
export const openDatabase = async ({ sqlite, clock, locale }, fileName = DATABASE_FILE_NAME) => {
    const connection = await sqlite.openConnection(fileName);
    try {
        for (const pragma of CONNECTION_PRAGMAS) {
            await connection.query(pragma, []);
        }
        await migrateDatabase(connection);
        const deviceId =
            (await getDeviceValue(connection, "deviceId")) ??
            (await initializeDevice(connection, locale.getLocale()));
        return createDatabase({ connection, deviceId, clock });
    } catch (error) {
        await connection.close();
        throw error;
    }
};
