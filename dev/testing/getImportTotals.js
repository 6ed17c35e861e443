import { sumAsText } from "../../src/Database/sqlFragments";
import { fromScaledInteger, toMoneyText } from "../../src/Domain/Money/money";

/** Returns the count and amount of the database's sales, and the profit of all its records. */
export const getImportTotals = async database => {
    const [{ saleCount, amount, profit }] = await database.query(
        `SELECT count(iif(recordType = 'sale', 1, NULL)) AS saleCount,
                ${sumAsText("iif(recordType = 'sale', amountScaled, 0)")} AS amount,
                ${sumAsText("profitScaled")} AS profit
         FROM sales NOT INDEXED WHERE deleted = 0`,
    );
    return {
        saleCount,
        totalAmount: toMoneyText(fromScaledInteger(amount)),
        totalProfit: toMoneyText(fromScaledInteger(profit)),
    };
};
