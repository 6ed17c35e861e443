import { fromScaledInteger } from "../../Domain/Money/money";
import { sumAsText } from "../sqlFragments";
import { buildSalesCondition, selectSalesSource } from "./salesFilter";

const COST = "amountScaled - profitScaled";
const IS_SALE_OR_INCOME = "recordType NOT IN ('refund', 'expense')";

/** Each part of a record's profit falls in exactly one line, so the lines add up to `profit`. */
const LINE_EXPRESSIONS = {
    sales: "iif(recordType = 'sale', amountScaled, 0)",
    otherIncome: "iif(recordType <> 'sale', amountScaled, 0)",
    refunds: `iif(recordType = 'refund', ${COST}, 0)`,
    costOfGoods: `iif(${IS_SALE_OR_INCOME}, ${COST} - feesScaled - shippingScaled, 0)`,
    fees: `iif(${IS_SALE_OR_INCOME}, feesScaled, 0)`,
    shipping: `iif(${IS_SALE_OR_INCOME}, shippingScaled, 0)`,
    expenses: `iif(recordType = 'expense', ${COST}, 0)`,
    profit: "profitScaled",
};

const LINE_COLUMNS = Object.entries(LINE_EXPRESSIONS)
    .map(([line, expression]) => `${sumAsText(expression)} AS ${line}`)
    .join();

/**
 * Returns each member of LINE_EXPRESSIONS as an exact decimal string, `missingCostCount`, and
 * `expensesByName` (`{name, amount}`, largest first). Both queries must see the same data, so
 * `executor` is a transaction wherever the result is kept.
 */
export const getProfitAndLoss = async (executor, filter) => {
    const { where, parameters } = buildSalesCondition(filter);
    const source = selectSalesSource(filter);
    const [{ missingCostCount, ...sums }] = await executor.query(
        `SELECT ${LINE_COLUMNS},
            count(*) FILTER (WHERE isCostMissing AND recordType = 'sale') AS missingCostCount
         FROM ${source} WHERE ${where}`,
        parameters,
    );
    const expenseRows = await executor.query(
        `SELECT min(itemName) AS name, ${sumAsText(COST)} AS amount
         FROM ${source} WHERE recordType = 'expense' AND ${where}
         GROUP BY itemKey ORDER BY sum(${COST}) DESC, itemKey`,
        parameters,
    );
    return {
        ...Object.fromEntries(
            Object.entries(sums).map(([line, sum]) => [line, fromScaledInteger(sum)]),
        ),
        missingCostCount,
        expensesByName: expenseRows.map(row => ({ ...row, amount: fromScaledInteger(row.amount) })),
    };
};
