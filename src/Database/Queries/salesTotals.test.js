import fc from "fast-check";
import { generateSales } from "../../../dev/generateSales";
import { openSeededDatabase } from "../../../dev/testing/openSeededDatabase";
import { getPeriodRange } from "../../Domain/Dates/periods";
import { calculateAmount, calculateProfit, Decimal, toMoneyText } from "../../Domain/Money/money";
import { getTotals, getTotalsByRange } from "./salesTotals";

const createDecimalArbitrary = (min, max, decimals) =>
    fc
        .integer({ min, max })
        .map(units => new Decimal(units).dividedBy(10 ** decimals).toFixed(decimals));

const moneyArbitrary = createDecimalArbitrary(0, 89_000_000, 2);
const saleArbitrary = fc.record({
    quantity: createDecimalArbitrary(1, 1_000_000, 3),
    unitPrice: moneyArbitrary,
    unitCost: moneyArbitrary,
    fees: moneyArbitrary,
    shipping: moneyArbitrary,
});

test("SQL totals equal decimal.js totals", async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(saleArbitrary, { maxLength: 300, size: "max" }), async sales => {
            const database = await openSeededDatabase({ sales });
            expect(await getTotals(database, {})).toMatchObject({
                amount: Decimal.sum(0, ...sales.map(calculateAmount)).toFixed(),
                profit: Decimal.sum(0, ...sales.map(calculateProfit)).toFixed(),
            });
        }),
        { seed: 1, numRuns: 15 },
    );
});

test("a total past 2^53 scaled units is exact", async () => {
    const sales = Array(1001).fill({ quantity: "1.001", unitPrice: "899000000.01" });
    const { amount } = await getTotals(await openSeededDatabase({ sales }), {});
    expect(amount).toBe("900798899010.02001");
});

test("100,000 generated sales total to the generator's cents", async () => {
    const { sales, totals: expected } = generateSales(100_000);
    const totals = await getTotals(await openSeededDatabase({ sales }), {});
    expect({
        saleCount: totals.recordCount,
        totalAmount: toMoneyText(totals.amount),
        totalProfit: toMoneyText(totals.profit),
    }).toEqual(expected);
});

test("a record at the boundary of two ranges counts in the later one", async () => {
    const days = [new Date(2027, 0, 9), new Date(2027, 0, 10)];
    const database = await openSeededDatabase({ sales: [{ soldAt: days[1] }] });
    const totals = await getTotalsByRange(
        database,
        {},
        days.map(day => getPeriodRange("day", day)),
    );
    expect(totals.map(({ recordCount }) => recordCount)).toEqual([0, 1]);
});
