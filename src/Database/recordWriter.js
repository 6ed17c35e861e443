import { reserveChangeSequences } from "./deviceStateRepository";
import { getRecordsByIds } from "./recordReader";

/** Keeps the widest table under SQLite's limit of 32,766 parameters a statement. */
const ROWS_PER_STATEMENT = 200;

const VERSION_COLUMNS = ["updatedAt", "deviceId", "changeSequence"];

/** The SQL for the `updatedAt` of a changed row; its one parameter is the current instant. */
export const NEXT_UPDATED_AT =
    "max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))";

const IS_LATER_VERSION = "(excluded.updatedAt, excluded.deviceId) > (updatedAt, deviceId)";

const toSqlValue = value => (typeof value === "boolean" ? Number(value) : (value ?? null));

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
 * the phone. `getVersion(record, index)` gives the values of VERSION_COLUMNS. `conflictClause`
 * ends the SET list of the update, and must assign `updatedAt`.
 */
const upsertRecords = async (executor, table, records, options) => {
    const { getVersion, conflictClause, conflictParameters = [] } = options;
    const contentColumns = ["deleted", ...table.fields];
    const derivers = Object.values(table.derivedColumns);
    const columns = [
        "id",
        ...VERSION_COLUMNS,
        ...contentColumns,
        ...Object.keys(table.derivedColumns),
    ];
    const rowPlaceholders = `(${columns.map(() => "?").join(",")})`;
    const assignments = columns
        .filter(column => column !== "id" && column !== "updatedAt")
        .map(column => `${column} = excluded.${column}`);

    for (let offset = 0; offset < records.length; offset += ROWS_PER_STATEMENT) {
        const chunk = records.slice(offset, offset + ROWS_PER_STATEMENT);
        const parameters = [];
        chunk.forEach((record, index) => {
            parameters.push(record.id, ...getVersion(record, offset + index));
            contentColumns.forEach(column => parameters.push(toSqlValue(record[column])));
            derivers.forEach(derive => parameters.push(derive(record)));
        });
        // OR FAIL spares SQLite a statement journal; the caller's transaction rolls back instead.
        // DO UPDATE needs that journal even so, which doubles the time, so new rows go without it.
        const insertSql = `INSERT OR FAIL INTO ${table.name} (${columns.join(", ")})
             VALUES ${chunk.map(() => rowPlaceholders).join(",")}`;
        if (await areAllNew(executor, table, chunk)) {
            await executor.query(insertSql, parameters);
        } else {
            await executor.query(
                `${insertSql}
                 ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}, ${conflictClause}`,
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
        getVersion: (record, index) => [
            record.initialUpdatedAt ?? now,
            deviceId,
            firstSequence + index,
        ],
        conflictClause: `updatedAt = ${NEXT_UPDATED_AT}`,
        conflictParameters: [now],
    });
    transaction.changes.hasLocalChanges = true;
};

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
        getVersion: record => [record.updatedAt, record.deviceId, null],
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
