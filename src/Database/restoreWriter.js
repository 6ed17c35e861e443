import { EPOCH } from "../Domain/records";
import { getLastChangeSequence, reserveChangeSequences } from "./deviceStateRepository";
import { refreshSaleItemNames } from "./itemsRepository";
import { NEXT_UPDATED_AT } from "./recordWriter";
import { fromChangedRecords, fromExtraRecords, fromMissingRecords } from "./restoreDifference";
import { SETTINGS_TABLE, SYNCED_TABLES } from "./tables";

// The set-based counterpart of `writeChanges`: a backup's rows never pass through JavaScript, which
// would take minutes for a large backup on a phone.

const NEXT_SEQUENCE = "? + row_number() OVER ()";

const getContentColumns = table => [
    "deleted",
    ...table.fields,
    ...Object.keys(table.derivedColumns),
];

const selectSaved = columns => columns.map(column => `saved.${column}`).join(", ");

/** Runs `sql`, whose last parameter is that of NEXT_SEQUENCE, and records its rows as changes. */
const writeNumberedChanges = async (transaction, sql, parameters = []) => {
    await transaction.query(sql, [...parameters, await getLastChangeSequence(transaction)]);
    const [{ rowCount }] = await transaction.query("SELECT changes() AS rowCount");
    await reserveChangeSequences(transaction, rowCount);
    transaction.changes.hasLocalChanges ||= rowCount > 0;
};

const updateAsNewChanges = (transaction, table, assignments, sourceQuery) =>
    writeNumberedChanges(
        transaction,
        `UPDATE OR FAIL main.${table.name}
         SET ${assignments}, updatedAt = ${NEXT_UPDATED_AT}, deviceId = ?, changeSequence = source.sequence
         FROM (${sourceQuery}) AS source WHERE ${table.name}.rowid = source.storedRowId`,
        [transaction.now, transaction.deviceId],
    );

const revertChangedRecords = (transaction, table) => {
    const columns = getContentColumns(table);
    return updateAsNewChanges(
        transaction,
        table,
        columns.map(column => `${column} = source.${column}`).join(", "),
        `SELECT stored.rowid AS storedRowId, ${NEXT_SEQUENCE} AS sequence, ${selectSaved(columns)}
         ${fromChangedRecords(table)}`,
    );
};

const deleteExtraRecords = (transaction, table) =>
    updateAsNewChanges(
        transaction,
        table,
        "deleted = 1",
        `SELECT stored.rowid AS storedRowId, ${NEXT_SEQUENCE} AS sequence ${fromExtraRecords(table)}`,
    );

/** The records keep the backup's version, so that they lose to another device's later edits. */
const insertMissingRecords = (transaction, table) => {
    const columns = ["id", "updatedAt", "deviceId", ...getContentColumns(table)];
    return writeNumberedChanges(
        transaction,
        `INSERT OR FAIL INTO main.${table.name} (${columns.join(", ")}, changeSequence)
         SELECT ${selectSaved(columns)}, ${NEXT_SEQUENCE} ${fromMissingRecords(table)}`,
    );
};

/** Settings dated at the epoch are first-run defaults: they count as no record on either side. */
const restoreSettings = async transaction => {
    const [saved] = await transaction.query("SELECT updatedAt FROM backup.settings");
    const [stored] = await transaction.query("SELECT updatedAt FROM main.settings");
    if (saved.updatedAt !== EPOCH && stored.updatedAt !== EPOCH) {
        await revertChangedRecords(transaction, SETTINGS_TABLE);
    } else if (saved.updatedAt !== EPOCH) {
        await transaction.query("DELETE FROM main.settings");
        await insertMissingRecords(transaction, SETTINGS_TABLE);
    } else if (stored.updatedAt === EPOCH) {
        // The backup's defaults may be those of another country. They stay defaults, never sent.
        const fields = SETTINGS_TABLE.fields.join(", ");
        const differences = await transaction.query(
            `SELECT 1 ${fromChangedRecords(SETTINGS_TABLE)}`,
        );
        await transaction.query(
            `UPDATE main.settings SET (${fields}) = (SELECT ${fields} FROM backup.settings)`,
        );
        transaction.changes.hasLocalChanges ||= differences.length > 0;
    }
};

/** Makes this device's records equal to those of the attached backup, as changes that sync. */
export const applyAttachedBackup = async transaction => {
    await restoreSettings(transaction);
    for (const table of SYNCED_TABLES.filter(candidate => candidate !== SETTINGS_TABLE)) {
        await deleteExtraRecords(transaction, table);
        await revertChangedRecords(transaction, table);
        await insertMissingRecords(transaction, table);
    }
    await refreshSaleItemNames(transaction);
};
