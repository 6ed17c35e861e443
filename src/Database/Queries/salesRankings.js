import { fromScaledInteger } from "../../Domain/Money/money";
import { NAME_KEY_COLUMNS } from "../tables";
import { buildSalesCondition, NAME_INDEXES, selectSalesSource } from "./salesFilter";
import { toTotals } from "./salesTotals";

/** The name of an expense or of income is not an item, so a group of only those is left out. */
const ITEM_GROUP_CLAUSE = "HAVING max(recordType IN ('sale', 'refund'))";

/**
 * Groups the records of `filter` by `member` ("itemName", "channel" or "customer") and returns
 * `{rows, hasMore}` for the first `limit` groups by profit. A row has the members of `toTotals`,
 * `unitCount` (a decimal string; sales only) and `name`, which is "" for records without one.
 */
export const listProfitRanking = async (
    executor,
    { filter, member, limit, isDescending = true },
) => {
    const keyColumn = NAME_KEY_COLUMNS[member];
    const having = member === "itemName" ? ITEM_GROUP_CLAUSE : "";
    const { where, parameters } = buildSalesCondition(filter);
    const orderBy = `profitSum ${isDescending ? "DESC" : "ASC"}, groupKey`;
    // Names are read after LIMIT, which keeps them out of the sort of all records.
    const rows = await executor.query(
        `SELECT (SELECT coalesce(${member}, '') FROM sales WHERE rowid = lastRowId) AS name,
            recordCount, CAST(amountSum AS TEXT) AS amount, CAST(profitSum AS TEXT) AS profit,
            CAST(unitSum AS TEXT) AS unitCount
         FROM (
            SELECT ${keyColumn} AS groupKey, max(rowid) AS lastRowId, count(*) AS recordCount,
                sum(amountScaled) AS amountSum, sum(profitScaled) AS profitSum,
                sum(iif(recordType = 'sale', quantityScaled, 0)) AS unitSum
            FROM ${selectSalesSource(filter, NAME_INDEXES[member])} WHERE ${where}
            GROUP BY ${keyColumn} ${having} ORDER BY ${orderBy} LIMIT ?
         ) ORDER BY ${orderBy}`,
        [...parameters, limit + 1],
    );
    return {
        rows: rows.slice(0, limit).map(row => ({
            ...toTotals(row),
            name: row.name,
            unitCount: fromScaledInteger(row.unitCount),
        })),
        hasMore: rows.length > limit,
    };
};
