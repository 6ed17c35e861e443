import { IN_LIST } from "./sqlFragments";

/** Returns the SELECT list of a whole record of `table`. */
export const getRecordColumns = table =>
    ["id", "updatedAt", "deviceId", "deleted", ...table.fields].join(", ");

/** Converts the 0 and 1 of a selected row to booleans, in place, and returns the row. */
export const toRecord = (table, row) => {
    row.deleted = row.deleted === 1;
    for (const field of table.booleanFields) {
        row[field] = row[field] === 1;
    }
    return row;
};

/** Returns the records of `table` that the SQL `clause`, such as "WHERE id = ?", selects. */
export const selectRecords = async (executor, table, clause = "", parameters = []) => {
    const sql = `SELECT ${getRecordColumns(table)} FROM ${table.name} ${clause}`;
    const rows = await executor.query(sql, parameters);
    return rows.map(row => toRecord(table, row));
};

/** Returns the records with the given `ids`, deleted ones included, in no set order. */
export const getRecordsByIds = (executor, table, ids) =>
    selectRecords(executor, table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
