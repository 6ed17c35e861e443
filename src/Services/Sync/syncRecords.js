import { SYNCED_TABLES } from "../../Database/tables";
import { isValidRecord } from "./recordValidation";

/** @typedef {import("../../Api/schema").components["schemas"]["SyncRecord"]} SyncRecord */

/**
 * Returns the form in which both transports carry `record`. Null fields are left out.
 *
 * @returns {SyncRecord}
 */
export const encodeRecord = (table, record) => {
    const { id, updatedAt, deviceId, deleted } = record;
    const fields = {};
    for (const field of table.fields) {
        fields[field] = record[field] ?? undefined;
    }
    return { table: table.name, id, updatedAt, deviceId, deleted, fields };
};

export const getRecordKey = syncRecord => JSON.stringify([syncRecord?.table, syncRecord?.id]);

const decodeRecord = (table, { id, updatedAt, deviceId, deleted, fields }) => {
    const record = { id, updatedAt, deviceId, deleted };
    for (const field of table.fields) {
        record[field] = fields?.[field] ?? null;
    }
    return isValidRecord(table, record) ? record : null;
};

/**
 * Sorts pulled `syncRecords`, which can be any JSON values, into `recordsByTable` (a Map in the
 * order of SYNCED_TABLES) and the `skippedKeys` of those that are malformed or of an unknown table.
 */
export const decodeRecords = syncRecords => {
    const recordsByTable = new Map(SYNCED_TABLES.map(table => [table, []]));
    const skippedKeys = [];
    for (const syncRecord of syncRecords) {
        const table = SYNCED_TABLES.find(({ name }) => name === syncRecord?.table);
        const record = table && decodeRecord(table, syncRecord);
        if (record) {
            recordsByTable.get(table).push(record);
        } else {
            skippedKeys.push(getRecordKey(syncRecord));
        }
    }
    return { recordsByTable, skippedKeys };
};
