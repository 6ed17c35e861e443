import { formatCount } from "../text";
import { Decimal, roundMoney } from "./money";

const negate = value => new Decimal(value).negated().toFixed();

/**
 * Turns a result of `getProfitAndLoss` into the lines above its profit, as `{key, label, amount}`.
 * Deductions are negative. `expenseLines` are the parts of the line "expenses". When the lines,
 * rounded to `decimals`, would not add up to the rounded profit, a last line holds the difference.
 */
export const listProfitAndLossLines = (statement, decimals) => {
    const lines = [
        { key: "sales", label: "Sales", amount: statement.sales },
        { key: "otherIncome", label: "Other income", amount: statement.otherIncome },
        { key: "refunds", label: "Refunds", amount: negate(statement.refunds) },
        { key: "costOfGoods", label: "Cost of goods", amount: negate(statement.costOfGoods) },
        { key: "fees", label: "Fees", amount: negate(statement.fees) },
        { key: "shipping", label: "Shipping", amount: negate(statement.shipping) },
        {
            key: "expenses",
            label: "Expenses",
            amount: negate(statement.expenses),
            expenseLines: statement.expensesByName.map(({ name, amount }) => ({
                label: name,
                amount: negate(amount),
            })),
        },
    ];
    const difference = lines.reduce(
        (remainder, line) => remainder.minus(roundMoney(line.amount, decimals)),
        new Decimal(roundMoney(statement.profit, decimals)),
    );
    return difference.isZero()
        ? lines
        : [...lines, { key: "rounding", label: "Rounding", amount: difference.toFixed() }];
};

/** Returns "1 sale has no cost" or "12 sales have no cost". */
export const formatMissingCostCount = count =>
    `${formatCount(count, "sale has", "sales have")} no cost`;
