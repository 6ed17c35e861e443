import { fromScaledInteger } from "../../Domain/Money/money";
import { selectExtendedRecords } from "../recordReader";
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

const toListedSale = sale => {
    sale.amount = fromScaledInteger(sale.amountScaled);
    sale.profit = fromScaledInteger(sale.profitScaled);
    return sale;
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

    const sales = await selectExtendedRecords(executor, SALES_TABLE, {
        extraColumns: ["rowid", "itemKey", "amountScaled", "profitScaled", "quantityScaled"],
        clause: `WHERE rowid IN (
            SELECT rowid FROM ${selectSalesSource(filter, index)}
            WHERE ${cursorCondition} ${where} ORDER BY ${orderBy} LIMIT ?
         ) ORDER BY ${orderBy}`,
        parameters: [...(after ?? []), ...parameters, limit],
    });
    return sales.map(toListedSale);
};
