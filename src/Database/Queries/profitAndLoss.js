import { Decimal, fromScaledInteger } from "../../Domain/Money/money";
import { sumAsText } from "../sqlFragments";
import { buildSalesCondition, selectSalesSource } from "./salesFilter";

const COST = "amountScaled - profitScaled";
const SUM_COLUMNS = `${sumAsText("amountScaled")} AS amount, ${sumAsText(COST)} AS cost,
    ${sumAsText("feesScaled")} AS fees, ${sumAsText("shippingScaled")} AS shipping`;

const sumGroups = (groups, column) =>
    groups.reduce((sum, group) => sum.plus(fromScaledInteger(group[column])), new Decimal(0));

/** Each part of a record's profit falls in exactly one line, so the lines add up to `profit`. */
const calculateLines = (sales, otherGroups) => {
    const selectGroups = recordType => otherGroups.filter(group => group.recordType === recordType);
    const allGroups = [sales, ...otherGroups];
    const salesAndIncome = [sales, ...selectGroups("income")];
    const fees = sumGroups(salesAndIncome, "fees");
    const shipping = sumGroups(salesAndIncome, "shipping");
    return {
        sales: sumGroups([sales], "amount"),
        otherIncome: sumGroups(otherGroups, "amount"),
        refunds: sumGroups(selectGroups("refund"), "cost"),
        costOfGoods: sumGroups(salesAndIncome, "cost").minus(fees).minus(shipping),
        fees,
        shipping,
        expenses: sumGroups(selectGroups("expense"), "cost"),
        profit: sumGroups(allGroups, "amount").minus(sumGroups(allGroups, "cost")),
    };
};

/**
 * Returns each line of `calculateLines` as an exact decimal string, `missingCostCount`, and
 * `expensesByName` (`{name, amount}`, largest first). Both queries must see the same data, so
 * `executor` is a transaction wherever the result is kept.
 */
export const getProfitAndLoss = async (executor, filter) => {
    const { where, parameters } = buildSalesCondition(filter);
    const source = selectSalesSource(filter);
    // Most records are sales. Summing them apart keeps them out of the sort that GROUP BY needs.
    const [sales] = await executor.query(
        `SELECT ${SUM_COLUMNS}, count(*) FILTER (WHERE isCostMissing) AS missingCostCount
         FROM ${source} WHERE recordType = 'sale' AND ${where}`,
        parameters,
    );
    const otherGroups = await executor.query(
        `SELECT recordType, min(itemName) AS name, ${SUM_COLUMNS}
         FROM ${source} WHERE recordType <> 'sale' AND ${where}
         GROUP BY recordType, iif(recordType = 'expense', itemKey, '')
         ORDER BY sum(${COST}) DESC, itemKey`,
        parameters,
    );
    const lines = Object.entries(calculateLines(sales, otherGroups));
    return {
        ...Object.fromEntries(lines.map(([line, amount]) => [line, amount.toFixed()])),
        missingCostCount: sales.missingCostCount,
        expensesByName: otherGroups
            .filter(group => group.recordType === "expense")
            .map(({ name, cost }) => ({ name, amount: fromScaledInteger(cost) })),
    };
};
