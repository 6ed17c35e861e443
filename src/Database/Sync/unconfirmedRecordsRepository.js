import { IN_LIST } from "../sqlFragments";
import { SYNCED_TABLES } from "../tables";
import { queueRecords } from "./changesRepository";

// A record is unconfirmed while its stored version has arrived through only one sync transport.

const toIdList = records => JSON.stringify(records.map(record => record.id));

export const addUnconfirmedRecords = (transaction, table, records, transportName) =>
    transaction.query(
        `INSERT OR REPLACE INTO unconfirmedRecords (tableName, id, transportName, receivedAtMs)
         SELECT ?, value, ?, ? FROM json_each(?) ORDER BY value`,
        [table.name, transportName, Date.parse(transaction.now), toIdList(records)],
    );

/** Confirms those of `records` that first arrived through another transport than this one. */
export const confirmRecords = (transaction, table, records, transportName) =>
    transaction.query(
        `DELETE FROM unconfirmedRecords
         WHERE tableName = ? AND transportName <> ? AND id ${IN_LIST}`,
        [table.name, transportName, toIdList(records)],
    );

/** Queues the records that have been unconfirmed for over `maxAgeMs`, and returns their count. */
export const queueUnconfirmedRecords = async (transaction, maxAgeMs) => {
    // abs(): after the clock is set back, an entry would otherwise wait until that time returns.
    const isOverdue = "abs(? - receivedAtMs) > ?";
    const parameters = [Date.parse(transaction.now), maxAgeMs];
    let queuedCount = 0;
    for (const table of SYNCED_TABLES) {
        queuedCount += await queueRecords(
            transaction,
            table,
            `+changeSequence IS NULL
             AND id IN (SELECT id FROM unconfirmedRecords WHERE tableName = ? AND ${isOverdue})`,
            [table.name, ...parameters],
        );
    }
    await transaction.query(`DELETE FROM unconfirmedRecords WHERE ${isOverdue}`, parameters);
    return queuedCount;
};
