import { EPOCH } from "../../Domain/records";
import { reserveChangeSequences } from "../deviceStateRepository";
import { refreshSaleItemNames } from "../itemsRepository";
import { NEXT_UPDATED_AT } from "../recordWriter";
import { SETTINGS_TABLE, SYNCED_TABLES } from "../tables";
import { withRebuiltIndexes } from "../withRebuiltIndexes";
import { buildDifferenceCondition, joinStoredRows } from "./restoreDifference";

// The set-based counterpart of `writeChanges`. A backup's rows never pass through JavaScript, which
// is slow on a phone.

/** From this many written rows on, rebuilding a table's indexes is faster than updating them. */
const INDEX_REBUILD_THRESHOLD = 20000;

/**
 * Makes a change of each row id that `selectSql` gives. `writeSql` finds them in the table `written`,
 * whose own rowid counts from 1. Its parameters are the offset from that rowid to the change
 * sequence, the current instant and the device id.
 */
const writeSelectedRows = async (transaction, table, selectSql, writeSql) => {
    await transaction.query(`CREATE TEMP TABLE written AS ${selectSql}`);
    const [{ rowCount }] = await transaction.query("SELECT count(*) AS rowCount FROM written");
    if (rowCount > 0) {
        const sequenceOffset = (await reserveChangeSequences(transaction, rowCount)) - 1;
        const writeRows = () =>
            transaction.query(writeSql, [sequenceOffset, transaction.now, transaction.deviceId]);
        await (rowCount < INDEX_REBUILD_THRESHOLD
            ? writeRows()
            : withRebuiltIndexes(transaction, table, writeRows));
        transaction.changes.hasLocalChanges = true;
    }
    await transaction.query("DROP TABLE written");
};

const deleteRecordsMissingFromBackup = (transaction, table) =>
    writeSelectedRows(
        transaction,
        table,
        // ORDER BY makes EXCEPT a merge of the two id indexes, with no lookup for each row.
        `SELECT rowid AS sourceRowId FROM main.${table.name} WHERE +deleted = 0 AND id IN (
            SELECT id FROM main.${table.name} EXCEPT SELECT id FROM backup.${table.name} ORDER BY id
         ) ORDER BY rowid`,
        `UPDATE OR FAIL main.${table.name}
         SET deleted = 1, changeSequence = ? + written.rowid, updatedAt = ${NEXT_UPDATED_AT}, deviceId = ?
         FROM written WHERE ${table.name}.rowid = written.sourceRowId`,
    );

/**
 * A record that differs becomes a new change of this device. One that this device lacks keeps the
 * backup's version, so that it loses to another device's later edit.
 */
const copyDifferingRecords = (transaction, table) => {
    const contentColumns = ["deleted", ...table.fields, ...Object.keys(table.derivedColumns)];
    const copiedColumns = ["id", "updatedAt", "deviceId", ...contentColumns].join(", ");
    const assignments = [...contentColumns, "changeSequence"].map(
        column => `${column} = excluded.${column}`,
    );
    return writeSelectedRows(
        transaction,
        table,
        `SELECT saved.rowid AS sourceRowId FROM ${joinStoredRows(table)}
         WHERE ${buildDifferenceCondition(table)}`,
        `INSERT OR FAIL INTO main.${table.name} (${copiedColumns}, changeSequence)
         SELECT ${copiedColumns}, ? + written.rowid
         FROM written CROSS JOIN backup.${table.name} AS saved WHERE saved.rowid = written.sourceRowId
         ON CONFLICT (id) DO UPDATE
         SET ${assignments.join(", ")}, updatedAt = ${NEXT_UPDATED_AT}, deviceId = ?`,
    );
};

/** The backup's defaults may be another country's. They stay defaults, which sync never sends. */
const copyDefaultSettings = async transaction => {
    const differences = await transaction.query(
        `SELECT 1 FROM ${joinStoredRows(SETTINGS_TABLE)}
         WHERE ${buildDifferenceCondition(SETTINGS_TABLE)}`,
    );
    if (differences.length > 0) {
        const fields = SETTINGS_TABLE.fields.join(", ");
        await transaction.query(
            `UPDATE main.settings SET (${fields}) = (SELECT ${fields} FROM backup.settings)`,
        );
        transaction.changes.hasLocalChanges = true;
    }
};

/**
 * Writes the monthly email's switch and recipient from the stored settings, if any, into the attached
 * copy. Restoring them would resume reports to an address that the seller has since dropped.
 */
const keepReportRecipient = transaction =>
    transaction.query(
        `UPDATE backup.settings AS saved
         SET isMonthlyReportEnabled = stored.isMonthlyReportEnabled,
             defaultEmail = iif(stored.isMonthlyReportEnabled, stored.defaultEmail, saved.defaultEmail)
         FROM main.settings AS stored`,
    );

/** Settings dated at the epoch are first-run defaults: they count as no record on either side. */
const restoreSettings = async transaction => {
    const [saved] = await transaction.query("SELECT updatedAt FROM backup.settings");
    const [stored] = await transaction.query("SELECT updatedAt FROM main.settings");
    if (saved.updatedAt !== EPOCH) {
        await transaction.query("DELETE FROM main.settings WHERE updatedAt = ?", [EPOCH]);
        await keepReportRecipient(transaction);
        await copyDifferingRecords(transaction, SETTINGS_TABLE);
    } else if (stored.updatedAt === EPOCH) {
        await copyDefaultSettings(transaction);
    }
};

/** Makes this device's records equal to those of the attached backup, as changes that sync. */
export const applyAttachedBackup = async transaction => {
    await restoreSettings(transaction);
    // Sales go first: another device brings back a deleted item while it still has its sales.
    for (const table of SYNCED_TABLES.filter(candidate => candidate !== SETTINGS_TABLE).reverse()) {
        await deleteRecordsMissingFromBackup(transaction, table);
        await copyDifferingRecords(transaction, table);
    }
    await refreshSaleItemNames(transaction);
};
