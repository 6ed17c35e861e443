import { openSeededDatabase } from "../../../dev/testing/openSeededDatabase";
import { listProfitAndLossLines } from "../../Domain/Money/profitAndLoss";
import { getProfitAndLoss } from "./profitAndLoss";

const readStatement = async sales => getProfitAndLoss(await openSeededDatabase({ sales }), {});

const createExpense = (itemName, fees) => ({ recordType: "expense", itemName, fees });

test("each record type falls in its own lines", async () => {
    const statement = await readStatement([
        { quantity: "2", unitPrice: "15.00", unitCost: "9.00", fees: "1.00", shipping: "2.50" },
        { recordType: "income", itemName: "Tip", unitPrice: "4.00" },
        { recordType: "refund", fees: "7.00" },
        createExpense("Rent", "20.00"),
    ]);

    expect(statement).toMatchObject({
        sales: "30",
        otherIncome: "4",
        refunds: "7",
        costOfGoods: "18",
        fees: "1",
        shipping: "2.5",
        expenses: "20",
        profit: "-14.5",
    });
});

test("expenses are added up by name in any case, largest first", async () => {
    const { expensesByName } = await readStatement([
        createExpense("Ads", "5.00"),
        createExpense("Crème", "3.00"),
        createExpense("crème", "4.00"),
    ]);

    expect(expensesByName).toEqual([
        { name: "Crème", amount: "7" },
        { name: "Ads", amount: "5" },
    ]);
});

test("sales without a cost are counted", async () => {
    const statement = await readStatement([{ isCostMissing: true }, { isCostMissing: true }, {}]);

    expect(statement.missingCostCount).toBe(2);
});

test("a deleted record is in no line", async () => {
    const statement = await readStatement([{ ...createExpense("Rent", "20.00"), deleted: true }]);

    expect(statement).toMatchObject({ expenses: "0", expensesByName: [], profit: "0" });
});

test("a rounding line closes the gap between rounded lines and rounded profit", async () => {
    const statement = await readStatement([{ unitPrice: "10.00", fees: "0.40", shipping: "0.40" }]);

    expect(listProfitAndLossLines(statement, 0).at(-1)).toMatchObject({
        label: "Rounding",
        amount: "-1",
    });
});

test("there is no rounding line when the lines add up", async () => {
    const statement = await readStatement([{ unitPrice: "10.00", fees: "0.40" }]);

    expect(listProfitAndLossLines(statement, 2).map(line => line.key)).not.toContain("rounding");
});
