import { fromScaledInteger } from "../../Domain/Money/money";
import { getRecordColumns, toRecord } from "../recordReader";
import { SALES_TABLE } from "../tables";
import { buildSalesCondition, selectSalesSource } from "./salesFilter";

/** Each sort orders by all columns of its index and then by rowid, so no two rows tie. */
const SORTS = {
    date: { index: "salesByDate", columns: ["soldAt", "amountScaled", "profitScaled", "rowid"] },
    item: {
        index: "salesByItem",
        columns: [
            "itemKey",
            "soldAt",
            "amountScaled",
            "profitScaled",
            "quantityScaled",
            "recordType",
            "rowid",
        ],
    },
    amount: { index: "salesByAmount", columns: ["amountScaled", "soldAt", "rowid"] },
    profit: { index: "salesByProfit", columns: ["profitScaled", "soldAt", "rowid"] },
};

/** Returns the position of a listed `sale` in `sort` order, for `after` and `before`. */
export const getSaleCursor = (sale, sort) => SORTS[sort.field].columns.map(column => sale[column]);

const toListedSale = row => {
    row.amount = fromScaledInteger(row.amountScaled);
    row.profit = fromScaledInteger(row.profitScaled);
    return toRecord(SALES_TABLE, row);
};

/**
 * Returns `{sales, hasMore, firstCursor, lastCursor}`: up to `limit` records in `sort` order
 * (`{field, isDescending}`), each with its `amount` and `profit`. The page starts after the cursor
 * `after`, or ends before the cursor `before`; `hasMore` looks in that same direction.
 */
export const listSalesPage = async (executor, { filter, sort, limit, after, before }) => {
    const { index, columns } = SORTS[sort.field];
    const cursor = after ?? before;
    const isReadDescending = before ? !sort.isDescending : sort.isDescending;
    const orderBy = columns.map(column => `${column} ${isReadDescending ? "DESC" : "ASC"}`).join();
    const { where, parameters } = buildSalesCondition(filter);
    const cursorCondition = cursor
        ? `(${columns.join()}) ${isReadDescending ? "<" : ">"} (${columns.map(() => "?").join()}) AND`
        : "";

    const rows = await executor.query(
        `SELECT ${getRecordColumns(SALES_TABLE)}, rowid, itemKey, amountScaled, profitScaled, quantityScaled
         FROM sales WHERE rowid IN (
            SELECT rowid FROM ${selectSalesSource(filter, index)}
            WHERE ${cursorCondition} ${where} ORDER BY ${orderBy} LIMIT ?
         ) ORDER BY ${orderBy}`,
        [...(cursor ?? []), ...parameters, limit + 1],
    );

    const sales = rows.slice(0, limit).map(toListedSale);
    if (before) {
        sales.reverse();
    }
    const getCursor = sale => (sale ? getSaleCursor(sale, sort) : null);
    return {
        sales,
        hasMore: rows.length > limit,
        firstCursor: getCursor(sales[0]),
        lastCursor: getCursor(sales.at(-1)),
    };
};
