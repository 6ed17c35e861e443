import fc from "fast-check";
import { parseMoneyField } from "../Forms/validation";
import { formatInteger } from "../text";
import { parseDecimal, parseTypedDecimal } from "./numberParsing";

test.each([
    ["12,5", "12.50"],
    ["12.5", "12.50"],
    [".47", "0.47"],
    [",47", "0.47"],
    ["12.", "12.00"],
    ["1,234.56", "1234.56"],
    ["1.234,56", "1234.56"],
    ["1,234,567", "1234567.00"],
    [" $7 ", "7.00"],
])("typed %j is stored as %s", (text, expected) => {
    expect(parseMoneyField(text)).toBe(expected);
});

test.each(["0x10", "1e3", "1E3", "NaN", "Infinity", "", ".", "-", "1.2.3", "1,2,3", "two", "1 2"])(
    "%j is not a number",
    text => {
        expect(parseTypedDecimal(text)).toBeNull();
    },
);

test.each([
    ["(1.50)", ".", "-1.50"],
    ["-$1.50", ".", "-1.50"],
    ["$-1.50", ".", "-1.50"],
    ["-0.00", ".", "0.00"],
    ["1,23,456.78", ".", "123456.78"],
    ["3.000", ",", "3000"],
    ["1 234,50 €", ",", "1234.50"],
    ["12,50", ".", null],
])("%j with the decimal mark %j is %j", (text, decimalMark, expected) => {
    expect(parseDecimal(text, decimalMark)).toBe(expected);
});

test("a grouped amount parses to its digits with either decimal mark", () => {
    const swapMarks = text => text.replace(/[.,]/g, mark => (mark === "." ? "," : "."));
    fc.assert(
        fc.property(fc.nat(900_000_000), fc.integer({ min: 10, max: 99 }), (whole, cents) => {
            const text = `${formatInteger(whole)}.${cents}`;
            expect(parseDecimal(text, ".")).toBe(`${whole}.${cents}`);
            expect(parseDecimal(swapMarks(text), ",")).toBe(`${whole}.${cents}`);
        }),
        { seed: 1 },
    );
});
