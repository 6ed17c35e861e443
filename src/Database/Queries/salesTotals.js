import { Decimal, fromScaledInteger } from "../../Domain/Money/money";
import { sumAsText } from "../sqlFragments";
import { buildSalesCondition, selectSalesSource } from "./salesFilter";

/** The SELECT list that `toTotals` reads. */
export const TOTALS_COLUMNS = `count(soldAt) AS recordCount,
    ${sumAsText("amountScaled")} AS amount, ${sumAsText("profitScaled")} AS profit`;

/** Returns `{recordCount, amount, cost, profit}`, with money as exact decimal strings. */
export const toTotals = row => {
    const amount = fromScaledInteger(row.amount);
    const profit = fromScaledInteger(row.profit);
    const cost = new Decimal(amount).minus(profit).toFixed();
    return { recordCount: row.recordCount, amount, cost, profit };
};

export const getTotals = async (executor, filter) => {
    const { where, parameters } = buildSalesCondition(filter);
    const [row] = await executor.query(
        `SELECT ${TOTALS_COLUMNS} FROM ${selectSalesSource(filter, "salesByDate")} WHERE ${where}`,
        parameters,
    );
    return toTotals(row);
};

/** Returns the totals of `filter` within each of the bounded `ranges`, in their order. */
export const getTotalsByRange = async (executor, filter, ranges) => {
    const { where, parameters } = buildSalesCondition({ ...filter, start: null, end: null });
    const rows = await executor.query(
        `SELECT (
            SELECT json_array(count(*), ${sumAsText("amountScaled")}, ${sumAsText("profitScaled")})
            FROM sales WHERE ${where} AND soldAt >= ranges.value ->> 0 AND soldAt < ranges.value ->> 1
         ) AS totals
         FROM json_each(?) AS ranges ORDER BY ranges.key`,
        [...parameters, JSON.stringify(ranges.map(({ start, end }) => [start, end]))],
    );
    return rows.map(row => {
        const [recordCount, amount, profit] = JSON.parse(row.totals);
        return toTotals({ recordCount, amount, profit });
    });
};

/** Returns the `soldAt` of the first and last record as `{first, last}`; both null without any. */
export const getSalesDateSpan = async executor => {
    const [span] = await executor.query(
        `SELECT (SELECT min(soldAt) FROM sales WHERE deleted = 0) AS first,
                (SELECT max(soldAt) FROM sales WHERE deleted = 0) AS last`,
    );
    return span;
};
