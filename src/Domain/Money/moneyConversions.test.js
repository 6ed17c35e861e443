import fc from "fast-check";
import { Decimal, fromScaledInteger, roundMoney } from "./money";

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
