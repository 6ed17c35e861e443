import fc from "fast-check";
import { parseDecimal } from "../../../Domain/Money/numberParsing";
import { groupDigits } from "../../../Domain/text";
import { formatCents, MAX_CENTS, splitCents, sumBy, toCents } from "./cents";

const centsArbitrary = fc.integer({ min: -MAX_CENTS, max: MAX_CENTS });

const SPELLINGS = [
    { decimalMark: ".", spell: (whole, fraction) => `$${whole}.${fraction}` },
    {
        decimalMark: ".",
        spell: (whole, fraction) => `${whole.replaceAll(",", "'")}.${fraction} CHF`,
    },
    { decimalMark: ",", spell: (whole, fraction) => `${whole.replaceAll(",", ".")},${fraction} €` },
    {
        decimalMark: ",",
        spell: (whole, fraction) => `${whole.replaceAll(",", "\u00a0")},${fraction}`,
    },
];

test("an amount reads back from any spelling", () => {
    fc.assert(
        fc.property(
            centsArbitrary,
            fc.constantFrom(...SPELLINGS),
            fc.boolean(),
            (cents, { decimalMark, spell }, usesParentheses) => {
                const [whole, fraction] = formatCents(Math.abs(cents)).split(".");
                const magnitude = spell(groupDigits(whole), fraction);
                const negative = usesParentheses ? `(${magnitude})` : `-${magnitude}`;

                expect(toCents(parseDecimal(cents < 0 ? negative : magnitude, decimalMark))).toBe(
                    cents,
                );
            },
        ),
        { seed: 1, numRuns: 500 },
    );
});

test.each([
    ["1.005", 101],
    ["-1.005", -101],
    ["4.3499999999999996", 435],
    ["-0.004", 0],
])("%s rounds half up to %i cents", (text, expected) => {
    expect(toCents(text)).toBe(expected);
});

test("the shares of a split add up to the whole", () => {
    const valuesArbitrary = fc.array(fc.integer({ min: -100, max: MAX_CENTS }), { minLength: 1 });
    fc.assert(
        fc.property(centsArbitrary, valuesArbitrary, (cents, values) => {
            expect(sumBy(splitCents(cents, values), Number)).toBe(cents);
        }),
        { seed: 1 },
    );
});

test("the last share takes the odd cent", () => {
    expect(splitCents(100, [1, 1, 1])).toEqual([33, 33, 34]);
});
