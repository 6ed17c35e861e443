import { EPOCH } from "../../Domain/records";
import { reserveChangeSequences } from "../deviceStateRepository";
import { selectRecords } from "../recordReader";
import { IN_LIST } from "../sqlFragments";
import { SETTINGS_TABLE, SYNCED_TABLES } from "../tables";

// A change is a row with a `changeSequence`. Sync sends changes in that order.

/** Aggregates the later changes, with `select` for each table and `combine` over all. */
const aggregateChanges = async (executor, { select, combine }, afterSequence) => {
    const selects = SYNCED_TABLES.map(
        table => `SELECT ${select} AS value FROM ${table.name} WHERE changeSequence > ?`,
    );
    const [{ result }] = await executor.query(
        `SELECT ${combine}(value) AS result FROM (${selects.join(" UNION ALL ")})`,
        selects.map(() => afterSequence),
    );
    return result;
};

export const countChanges = (executor, afterSequence) =>
    aggregateChanges(executor, { select: "count(*)", combine: "sum" }, afterSequence);

/** Returns the sequence of the first change after `afterSequence`, or null. */
export const findNextChangeSequence = (executor, afterSequence) =>
    aggregateChanges(executor, { select: "min(changeSequence)", combine: "min" }, afterSequence);

/** Returns the changes with sequences `first` to `last` as `[{table, records}]`. */
export const listChanges = async (executor, { first, last }) => {
    const clause = "WHERE changeSequence BETWEEN ? AND ? ORDER BY changeSequence";
    const changes = [];
    for (const table of SYNCED_TABLES) {
        changes.push({
            table,
            records: await selectRecords(executor, table, clause, [first, last]),
        });
    }
    return changes;
};

/**
 * Gives the rows that match the SQL `condition` new sequences, so that they are sent again with
 * their `updatedAt` and `deviceId` unchanged. Returns their count.
 */
export const queueRecords = async (transaction, table, condition, parameters = []) => {
    const [{ recordCount }] = await transaction.query(
        `SELECT count(*) AS recordCount FROM ${table.name} WHERE ${condition}`,
        parameters,
    );
    if (recordCount > 0) {
        const firstSequence = await reserveChangeSequences(transaction, recordCount);
        await transaction.query(
            `UPDATE ${table.name} SET changeSequence = ? + queued.rowIndex
             FROM (
                SELECT rowid AS rowKey, row_number() OVER () - 1 AS rowIndex
                FROM ${table.name} WHERE ${condition}
             ) AS queued
             WHERE ${table.name}.rowid = queued.rowKey`,
            [firstSequence, ...parameters],
        );
    }
    return recordCount;
};

/** Queues the records that `keys`, a list of `{table, id}` with table names, identify. */
export const queueRecordsByKey = async (transaction, keys) => {
    for (const table of SYNCED_TABLES) {
        const ids = keys.filter(key => key.table === table.name).map(key => key.id);
        await queueRecords(transaction, table, `id ${IN_LIST}`, [JSON.stringify(ids)]);
    }
};

/** Queues what other devices wrote, so that the changes cover all but first-run settings. */
export const queuePulledRecords = async transaction => {
    for (const table of SYNCED_TABLES) {
        const excludedUpdatedAt = table === SETTINGS_TABLE ? EPOCH : "";
        await queueRecords(transaction, table, "changeSequence IS NULL AND updatedAt <> ?", [
            excludedUpdatedAt,
        ]);
    }
};

/**
 * Compares `records` with the stored versions by the merge rule. Returns those that are later or
 * new as `laterRecords`, and those with the stored version as `equalRecords`.
 */
export const compareWithStoredVersions = async (executor, table, records) => {
    const versions = records.map(({ id, updatedAt, deviceId }) => [id, updatedAt, deviceId]);
    const [{ comparisons }] = await executor.query(
        `SELECT json_group_object(
            CAST(key AS TEXT),
            iif((value ->> 1, value ->> 2) = (updatedAt, deviceId), 'equal', 'earlier')
         ) AS comparisons
         FROM json_each(?) CROSS JOIN ${table.name} AS stored ON stored.id = value ->> 0
         WHERE (value ->> 1, value ->> 2) <= (updatedAt, deviceId)`,
        [JSON.stringify(versions)],
    );
    const comparisonsByIndex = JSON.parse(comparisons);
    return {
        laterRecords: records.filter((record, index) => !(index in comparisonsByIndex)),
        equalRecords: records.filter((record, index) => comparisonsByIndex[index] === "equal"),
    };
};
