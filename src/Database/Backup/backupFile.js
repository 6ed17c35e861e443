import { migrateDatabase } from "../migrateDatabase";
import { runTransaction } from "../runTransaction";
import { ITEMS_TABLE, SYNCED_TABLES } from "../tables";

const DEVICE_TABLE_NAMES = [
    "deviceState",
    "backupLog",
    "importHistory",
    "importMappings",
    "importUndoChunks",
    "unconfirmedRecords",
];
const DECIMAL_COLUMNS = "concat(quantity, unitPrice, unitCost, fees, shipping)";

/** Runs `work(connection)` on the scratch file `fileName`, which is discarded if `work` fails. */
const withScratchFile = async (sqlite, fileName, work) => {
    const connection = await sqlite.openConnection(fileName);
    try {
        await connection.query("PRAGMA journal_mode = MEMORY", []);
        await work(connection);
    } finally {
        await connection.close();
    }
};

const assertIntegrity = async connection => {
    const [{ quick_check: result }] = await connection.query("PRAGMA quick_check(1)", []);
    if (result !== "ok") {
        throw new Error(`The database file is malformed: ${result}`);
    }
};

/** `quick_check` covers the file's structure only. These values would break the screens. */
const assertReadableRecords = async connection => {
    for (const table of SYNCED_TABLES) {
        await connection.query(`SELECT ${table.fields.join(", ")} FROM ${table.name} LIMIT 0`, []);
    }
    if ((await connection.query("SELECT id FROM settings", [])).length !== 1) {
        throw new Error("The settings table is malformed: expected exactly one row");
    }
    const [invalidSale] = await connection.query(
        `SELECT id FROM sales
         WHERE julianday(soldAt) IS NULL OR ${DECIMAL_COLUMNS} GLOB '*[^0-9.e+-]*' LIMIT 1`,
        [],
    );
    if (invalidSale) {
        throw new Error(`The date or an amount of sale ${invalidSale.id} is malformed`);
    }
};

/** Without its deleted target, a merged item would come back as a live one. */
const IS_NO_MERGE_TARGET = "id NOT IN (SELECT mergedIntoId FROM items WHERE mergedIntoId NOT NULL)";

const purgeTombstones = (connection, table, deletedBefore) =>
    connection.query(
        `DELETE FROM ${table.name} WHERE deleted = 1 AND updatedAt < ?
         ${table === ITEMS_TABLE ? `AND ${IS_NO_MERGE_TARGET}` : ""}`,
        [deletedBefore],
    );

/**
 * Writes a checked copy of `database` to the new file `fileName` in the database directory, without
 * device state and without the records deleted before the instant `deletedBefore`.
 */
export const writeBackupFile = async ({ sqlite, files }, database, fileName, deletedBefore) => {
    await database.query("VACUUM INTO ?", [`${files.databaseDirectory}/${fileName}`]);
    await withScratchFile(sqlite, fileName, async connection => {
        // Overwrites the purged rows, which would otherwise stay readable in free pages.
        await connection.query("PRAGMA secure_delete = ON", []);
        await runTransaction(connection, async () => {
            for (const table of SYNCED_TABLES) {
                await purgeTombstones(connection, table, deletedBefore);
            }
            for (const tableName of DEVICE_TABLE_NAMES) {
                await connection.query(`DELETE FROM ${tableName}`, []);
            }
        });
        await assertIntegrity(connection);
    });
};

/** Checks the copy of a backup at `fileName` and migrates it to the current schema. */
export const migrateBackupFile = ({ sqlite }, fileName) =>
    withScratchFile(sqlite, fileName, async connection => {
        await assertIntegrity(connection);
        await migrateDatabase(connection);
        await assertReadableRecords(connection);
    });
