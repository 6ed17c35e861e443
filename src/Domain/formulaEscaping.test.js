import fc from "fast-check";
import { escapeFormula, unescapeFormula } from "./formulaEscaping";

test.each(["=1+1", "+1", "-5% off", "@SUM(A1)", "\t=1", "＝1"])("%j gets an apostrophe", text => {
    expect(escapeFormula(text)).toBe(`'${text}`);
});

test.each(["Mug", "a=b", "'90s jacket", ""])("%j is unchanged", text => {
    expect(escapeFormula(text)).toBe(text);
});

test("unescaping restores any escaped text", () => {
    const text = fc.string({ unit: fc.constantFrom("'", "=", "-", "a", " "), maxLength: 4 });
    fc.assert(
        fc.property(text, original => {
            expect(unescapeFormula(escapeFormula(original))).toBe(original);
        }),
        { seed: 1 },
    );
});
