import { IN_LIST } from "./sqlFragments";

const parseRecord = (table, json) => {
    const record = JSON.parse(json);
    record.deleted = record.deleted === 1;
    for (const field of table.booleanFields) {
        record[field] = record[field] === 1;
    }
    return record;
};

/** Like `selectRecords`, and gives each record the `extraColumns` too. */
export const selectExtendedRecords = async (
    executor,
    table,
    { extraColumns, clause, parameters },
) => {
    const columns = ["id", "updatedAt", "deviceId", "deleted", ...table.fields, ...extraColumns];
    // One JSON text crosses the driver faster than a value for each column.
    const rows = await executor.query(
        `SELECT json_object(${columns.map(column => `'${column}', ${column}`)}) AS json
         FROM ${table.name} ${clause}`,
        parameters,
    );
    return rows.map(row => parseRecord(table, row.json));
};

/** Returns the records of `table` that the SQL `clause`, such as "WHERE id = ?", selects. */
export const selectRecords = (executor, table, clause = "", parameters = []) =>
    selectExtendedRecords(executor, table, { extraColumns: [], clause, parameters });

/** Returns the records with the given `ids`, deleted ones included, in no set order. */
export const getRecordsByIds = (executor, table, ids) =>
    selectRecords(executor, table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
