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

/** Returns the position of a listed `sale` in `sort` order, for `after`. */
export const getSaleCursor = (sale, sort) => SORTS[sort.field].columns.map(column => sale[column]);

const toListedSale = row => {
    row.amount = fromScaledInteger(row.amountScaled);
    row.profit = fromScaledInteger(row.profitScaled);
    return toRecord(SALES_TABLE, row);
};

/**
 * Returns up to `limit` records in `sort` order (`{field, isDescending}`), each with its `amount` and
 * `profit`, from the start or after the cursor `after`.
 */
export const listSalesPage = async (executor, { filter, sort, limit, after }) => {
    const { index, columns } = SORTS[sort.field];
    const orderBy = columns.map(column => `${column} ${sort.isDescending ? "DESC" : "ASC"}`).join();
    const { where, parameters } = buildSalesCondition(filter);
    const cursorCondition = after
        ? `(${columns.join()}) ${sort.isDescending ? "<" : ">"} (${columns.map(() => "?").join()}) AND`
        : "";

    const rows = await executor.query(
        `SELECT ${getRecordColumns(SALES_TABLE)}, rowid, itemKey, amountScaled, profitScaled, quantityScaled
         FROM sales WHERE rowid IN (
            SELECT rowid FROM ${selectSalesSource(filter, index)}
            WHERE ${cursorCondition} ${where} ORDER BY ${orderBy} LIMIT ?
         ) ORDER BY ${orderBy}`,
        [...(after ?? []), ...parameters, limit],
    );
    return rows.map(toListedSale);
};
