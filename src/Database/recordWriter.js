import { EPOCH } from "../Domain/records";
import { buildBulkInsert } from "./buildBulkInsert";
import { reserveChangeSequences } from "./deviceStateRepository";
import { getRecordsByIds } from "./recordReader";

/** Keeps the widest table under SQLite's limit of 32,766 parameters a statement. */
const ROWS_PER_STATEMENT = 200;

/** The SQL for the `updatedAt` of a changed row; its one parameter is the current instant. */
export const NEXT_UPDATED_AT =
    "max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))";

const IS_LATER_VERSION = "(excluded.updatedAt, excluded.deviceId) > (updatedAt, deviceId)";

const readStoredColumns = (table, records) =>
    ["id", "deleted", ...table.fields].map(name => {
        const values = records.map(record => record[name] ?? null);
        const isBoolean = name === "deleted" || table.booleanFields.includes(name);
        return { name, values: isBoolean ? values.map(Number) : values };
    });

const computeColumns = (records, functionsByColumn) =>
    Object.entries(functionsByColumn).map(([name, compute]) => ({
        name,
        values: records.map(compute),
    }));

/** Tells whether `records` have distinct ids, none of which is in `table`. */
const areAllNew = async (executor, table, records) => {
    const ids = records.map(record => record.id);
    const rows = await executor.query(
        `SELECT 1 FROM json_each(?) AS list CROSS JOIN ${table.name} AS stored
         ON stored.id = list.value LIMIT 1`,
        [JSON.stringify(ids)],
    );
    return rows.length === 0 && new Set(ids).size === ids.length;
};

/**
 * Inserts or updates `records` with one statement for each chunk, as a call for each row is slow on
 * the phone. `versionColumns` has a function of `(record, index)` for `updatedAt`, `deviceId` and
 * `changeSequence`. `conflictClause` ends the SET list of the update, and must assign `updatedAt`.
 */
const upsertRecords = async (executor, table, records, options) => {
    const { versionColumns, conflictClause, conflictParameters = [] } = options;
    const versionValues = computeColumns(records, versionColumns);

    for (let offset = 0; offset < records.length; offset += ROWS_PER_STATEMENT) {
        const sliceChunk = list => list.slice(offset, offset + ROWS_PER_STATEMENT);
        const chunk = sliceChunk(records);
        const columns = [
            ...readStoredColumns(table, chunk),
            ...computeColumns(chunk, table.derivedColumns),
            ...versionValues.map(({ name, values }) => ({ name, values: sliceChunk(values) })),
        ];
        const { sql, parameters } = buildBulkInsert(table.name, columns);
        // DO UPDATE needs a statement journal, which doubles the time, so new rows go without it.
        if (await areAllNew(executor, table, chunk)) {
            await executor.query(sql, parameters);
        } else {
            const assignments = columns
                .filter(({ name }) => name !== "id" && name !== "updatedAt")
                .map(({ name }) => `${name} = excluded.${name}`);
            await executor.query(
                `${sql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}, ${conflictClause}`,
                parameters.concat(conflictParameters),
            );
        }
    }
};

/**
 * Writes whole `records` as changes made on this device; every local write goes through here.
 * An existing row gets `updatedAt` = max(now, previous + 1 ms), so an edit beats the version that it
 * was made on whatever the clock says. A new row gets `record.initialUpdatedAt`, or else now.
 */
export const writeChanges = async (transaction, table, records) => {
    if (records.length === 0) {
        return;
    }
    const { now, deviceId } = transaction;
    const firstSequence = await reserveChangeSequences(transaction, records.length);
    await upsertRecords(transaction, table, records, {
        versionColumns: {
            updatedAt: record => record.initialUpdatedAt ?? now,
            deviceId: () => deviceId,
            changeSequence: (record, index) => firstSequence + index,
        },
        conflictClause: `updatedAt = ${NEXT_UPDATED_AT}`,
        conflictParameters: [now],
    });
    transaction.changes.hasLocalChanges = true;
};

/** Dates each record 1 ms after its stored version, so that an edit on another device beats it. */
export const writeAutomaticChanges = (transaction, table, records) =>
    writeChanges({ ...transaction, now: EPOCH }, table, records);

/** Sets the same `fields` on the records with the given `ids`, as changes made on this device. */
export const updateRecords = async (transaction, table, ids, fields) => {
    const records = await getRecordsByIds(transaction, table, ids);
    await writeChanges(
        transaction,
        table,
        records.map(record => ({ ...record, ...fields })),
    );
};

/**
 * Stores `records` with their own `updatedAt` and `deviceId`, not as changes to send. The merge
 * rule: the later `updatedAt` wins, and the greater `deviceId` breaks a tie.
 */
export const storeVersions = (executor, table, records) =>
    upsertRecords(executor, table, records, {
        versionColumns: {
            updatedAt: record => record.updatedAt,
            deviceId: record => record.deviceId,
            changeSequence: () => null,
        },
        conflictClause: `updatedAt = excluded.updatedAt WHERE ${IS_LATER_VERSION}`,
    });

const countWrittenRows = async transaction => {
    const [{ rowCount }] = await transaction.query("SELECT total_changes() AS rowCount");
    return rowCount;
};

/** Merges another device's `records` and returns how many of them won. */
export const applyRemoteRecords = async (transaction, table, records) => {
    const rowCountBefore = await countWrittenRows(transaction);
    await storeVersions(transaction, table, records);
    const appliedCount = (await countWrittenRows(transaction)) - rowCountBefore;
    transaction.changes.hasRemoteChanges ||= appliedCount > 0;
    return appliedCount;
};
