import { foldText } from "../Domain/text";
import { selectRecords } from "./recordReader";
import { sumAsText } from "./salesTotals";
import { SALES_TABLE } from "./tables";

const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Records from a marketplace file hold a JSON list in `sourceRowKeys`. */
const IS_FROM_MARKETPLACE = "coalesce(substr(sourceRowKeys, 1, 1) = '[', 0)";

/** Returns the SQL that selects the records written last; its one parameter is their count. */
export const selectLatestWrites = (table, columns) =>
    `SELECT ${columns} FROM ${table.name}
     WHERE changeSequence IS NOT NULL ORDER BY changeSequence DESC LIMIT ?`;

/** Returns the scaled `amount` and the `first` and `last` date of the sales among the last writes. */
export const summarizeLatestSales = async (executor, recordCount) => {
    const [summary] = await executor.query(
        `SELECT ${sumAsText("amountScaled")} AS amount, min(soldAt) AS first, max(soldAt) AS last
         FROM (${selectLatestWrites(SALES_TABLE, "amountScaled, soldAt, recordType, deleted")})
         WHERE recordType = 'sale' AND deleted = 0`,
        [recordCount],
    );
    return summary;
};

/** Returns those of `ids` that a live record has. */
export const findLiveRecordIds = async (executor, ids) => {
    const [{ liveIds }] = await executor.query(
        `SELECT json_group_array(sales.id) AS liveIds
         FROM json_each(?) AS list CROSS JOIN sales ON sales.id = list.value WHERE deleted = 0`,
        [JSON.stringify(ids)],
    );
    return JSON.parse(liveIds);
};

/** Returns the records of `orderIds` in any channel, deleted ones included. */
export const getRecordsByOrderIds = (executor, orderIds) =>
    selectRecords(executor, SALES_TABLE, `WHERE orderId ${IN_LIST} ORDER BY rowid`, [
        JSON.stringify(orderIds),
    ]);

/** Returns `{channelKey, orderId}` for those of `orderIds` that have a sale from a marketplace file. */
export const findMarketplaceOrders = (executor, orderIds) =>
    executor.query(
        `SELECT channelKey, orderId FROM sales INDEXED BY salesByOrder
         WHERE orderId ${IN_LIST} AND deleted = 0 AND recordType = 'sale' AND ${IS_FROM_MARKETPLACE}`,
        [JSON.stringify(orderIds)],
    );

/** Returns the fields that duplicate detection compares, for the live records in the date `ranges`. */
export const listRecordsInRanges = (executor, ranges) =>
    executor.query(
        `SELECT sales.id, recordType, soldAt, itemKey, quantity, unitPrice, fees, orderId,
                ${IS_FROM_MARKETPLACE} AS isFromMarketplace
         FROM json_each(?) AS ranges CROSS JOIN sales INDEXED BY salesByDate
         WHERE deleted = 0 AND soldAt >= ranges.value ->> 0 AND soldAt < ranges.value ->> 1`,
        [JSON.stringify(ranges.map(({ start, end }) => [start, end]))],
    );

/** Returns the typed sales of `channel`, or without it those of any channel, newest first. */
export const listTypedSales = (executor, channel) =>
    selectRecords(
        executor,
        SALES_TABLE,
        `NOT INDEXED WHERE deleted = 0 AND recordType = 'sale' AND sourceRowKeys IS NULL
         AND channelKey ${channel ? "=" : "<>"} ? ORDER BY soldAt DESC`,
        [foldText(channel ?? "")],
    );

/** Returns the ids of the items that a live record refers to, or that another was merged into. */
export const findUsedItemIds = async executor => {
    const rows = await executor.query(
        `SELECT itemId FROM sales NOT INDEXED WHERE deleted = 0 AND itemId IS NOT NULL
         UNION SELECT mergedIntoId FROM items WHERE mergedIntoId IS NOT NULL`,
    );
    return rows.map(row => row.itemId);
};
