import { EPOCH } from "../../Domain/records";
import { foldText } from "../../Domain/text";
import { selectRecords } from "../recordReader";
import { IN_LIST } from "../sqlFragments";
import { SALES_TABLE } from "../tables";

/** Records from a marketplace file hold a JSON list in `sourceRowKeys`. */
const IS_FROM_MARKETPLACE = "coalesce(substr(sourceRowKeys, 1, 1) = '[', 0)";
const FIRST_ENTRY_SOURCE =
    "coalesce(iif(json_valid(sourceRowKeys), sourceRowKeys ->> '$[0].source', NULL), '')";

/**
 * Describes the last `recordCount` writes to `table`. `versions` maps the id of each one that is not
 * a first imported version to its `updatedAt`. For sales, it adds the scaled `amount` and the `first`
 * and `last` date of the live sales among them.
 */
export const summarizeLatestWrites = async (executor, table, recordCount) => {
    const isSale = "FILTER (WHERE recordType = 'sale' AND deleted = 0)";
    const saleColumns = `, CAST(sum(amountScaled) ${isSale} AS TEXT) AS amount,
        min(soldAt) ${isSale} AS first, max(soldAt) ${isSale} AS last`;
    const [summary] = await executor.query(
        `SELECT json_group_object(id, updatedAt) FILTER (WHERE updatedAt <> ?) AS versions
                ${table === SALES_TABLE ? saleColumns : ""}
         FROM ${table.name}
         WHERE changeSequence > (SELECT max(changeSequence) FROM ${table.name}
                                 WHERE changeSequence IS NOT NULL) - ?`,
        [EPOCH, recordCount],
    );
    return { ...summary, versions: JSON.parse(summary.versions) };
};

export const hasLiveRecords = async executor =>
    (await executor.query("SELECT 1 FROM sales WHERE deleted = 0 LIMIT 1")).length > 0;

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

/**
 * Returns those of `orderIds` whose live records may come from imports that did not see each other:
 * they are from several layouts, or an expense or income stands beside a sale.
 */
export const findSplitOrderIds = async (executor, orderIds) => {
    const rows = await executor.query(
        `SELECT orderId FROM sales INDEXED BY salesByOrder
         WHERE deleted = 0 AND orderId IN (
            SELECT orderId FROM sales WHERE orderId ${IN_LIST} GROUP BY orderId HAVING count(*) > 1
         )
         GROUP BY orderId
         HAVING min(json_valid(sourceRowKeys)) FILTER (WHERE ${IS_FROM_MARKETPLACE})
            AND (count(DISTINCT ${FIRST_ENTRY_SOURCE}) > 1
                 OR count(DISTINCT recordType IN ('expense', 'income')) > 1)`,
        [JSON.stringify(orderIds)],
    );
    return rows.map(row => row.orderId);
};

/** Returns the fields that duplicate detection compares, for the live records in the date `ranges`. */
export const listRecordsInRanges = (executor, ranges) =>
    executor.query(
        `SELECT sales.id, recordType, soldAt, itemKey, quantity, unitPrice, fees, orderId,
                ${IS_FROM_MARKETPLACE} AS isFromMarketplace
         FROM json_each(?) AS ranges CROSS JOIN sales INDEXED BY salesByDate
         WHERE deleted = 0 AND soldAt >= ranges.value ->> 0 AND soldAt < ranges.value ->> 1`,
        [JSON.stringify(ranges.map(({ start, end }) => [start, end]))],
    );

/** Returns the typed sales and refunds of `channel`, or else of any channel, newest first. */
export const listTypedRecords = (executor, channel) =>
    selectRecords(
        executor,
        SALES_TABLE,
        `NOT INDEXED WHERE deleted = 0 AND recordType IN ('sale', 'refund') AND sourceRowKeys IS NULL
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
