import fc from "fast-check";
import { calculateProfit, Decimal } from "../../Domain/Money/money";
import { createSaleDrafts } from "./drafts";

const SOURCE = { title: "Mug", channel: "Etsy", orderId: "1", time: 0 };

const amountArbitrary = fc.integer({ min: -5000, max: 500000 });
const moneyArbitrary = fc.record({
    quantity: fc.integer({ min: 1, max: 9000 }),
    revenue: amountArbitrary.map(cents => cents * 1000),
    fees: amountArbitrary.map(cents => cents * 1000),
    shipping: amountArbitrary,
    unitCost: fc.constant(0),
});

test("a line's records keep its profit exactly", () => {
    fc.assert(
        fc.property(moneyArbitrary, money => {
            const profit = Decimal.sum(
                ...createSaleDrafts("id", SOURCE, money).map(calculateProfit),
            );

            expect(profit.times(100000).toNumber() + 0).toBe(
                money.revenue - money.fees - money.shipping * 1000,
            );
        }),
        { seed: 1, numRuns: 500 },
    );
});

test("a line's records have no negative field", () => {
    fc.assert(
        fc.property(moneyArbitrary, money => {
            for (const { unitPrice, fees, shipping } of createSaleDrafts("id", SOURCE, money)) {
                expect(`${unitPrice}${fees}${shipping}`).not.toContain("-");
            }
        }),
        { seed: 1, numRuns: 500 },
    );
});

test("the unit price rounds up and the excess is a fee", () => {
    const money = { quantity: 3000, revenue: 1000000, fees: 0, shipping: 0, unitCost: null };

    expect(createSaleDrafts("id", SOURCE, money)).toMatchObject([
        { unitPrice: "3.34", fees: "0.02" },
    ]);
});
