import fc from "fast-check";
import { MAX_RECORD_MONEY } from "../../Config/limits";
import {
    calculateAmount,
    calculateProfit,
    calculateScaledAmount,
    calculateScaledProfit,
    Decimal,
    fromScaledInteger,
    roundMoney,
} from "./money";

const OPTIONS = { seed: 1, numRuns: 2000 };

const scaledInteger = fc.oneof(
    fc.bigInt(-200_000n, 200_000n),
    fc.bigInt(-(10n ** 15n), 10n ** 15n),
    fc.bigInt(-(2n ** 63n), 2n ** 63n),
);

test("fromScaledInteger equals decimal division for any 64-bit sum", () => {
    fc.assert(
        fc.property(scaledInteger.map(String), scaled => {
            expect(fromScaledInteger(scaled)).toBe(new Decimal(scaled).div(100_000).toFixed());
        }),
        OPTIONS,
    );
});

test("roundMoney gives the same result for text as for a Decimal", () => {
    const text = fc.stringMatching(/^-?[0159]{1,3}(\.[0159]{1,4})?$/);
    fc.assert(
        fc.property(text, fc.nat(3), (value, decimals) => {
            expect(roundMoney(value, decimals)).toBe(roundMoney(new Decimal(value), decimals));
        }),
        OPTIONS,
    );
});

const decimalText = (min, max, decimals) =>
    fc
        .integer({ min: min * 10 ** decimals, max: max * 10 ** decimals })
        .map(integer => new Decimal(integer).div(10 ** decimals).toFixed());

/** Sales whose amount and cost of goods are within the limit, for each magnitude of quantity. */
const storableSale = fc.constantFrom(1, 100, 10_000, 1_000_000).chain(maxQuantity =>
    fc.record({
        quantity: decimalText(0, maxQuantity, 3),
        unitPrice: decimalText(0, MAX_RECORD_MONEY / maxQuantity, 2),
        unitCost: decimalText(0, MAX_RECORD_MONEY / maxQuantity, 2),
        fees: decimalText(-MAX_RECORD_MONEY, MAX_RECORD_MONEY, 5),
        shipping: decimalText(0, MAX_RECORD_MONEY, 2),
    }),
);

test.each([
    ["amount", calculateScaledAmount, calculateAmount],
    ["profit", calculateScaledProfit, calculateProfit],
])("the scaled %s equals the decimal formula", (name, calculateScaled, calculateDecimal) => {
    fc.assert(
        fc.property(storableSale, sale => {
            expect(fromScaledInteger(calculateScaled(sale))).toBe(calculateDecimal(sale).toFixed());
        }),
        OPTIONS,
    );
});
