import fc from "fast-check";
import {
    calculateChangePercent,
    calculateFee,
    calculateProfit,
    Decimal,
    fromScaledInteger,
    toScaledInteger,
} from "./money";

test("profit is quantity × (price − cost) − fees − shipping", () => {
    const sale = {
        quantity: "1.5",
        unitPrice: "0.30",
        unitCost: "0.10",
        fees: "0.10",
        shipping: "0.05",
    };
    expect(calculateProfit(sale).toFixed()).toBe("0.15");
});

test("a fee preset rounds half up to the cent", () => {
    expect(calculateFee("1.00", { feePercent: "9.5", feeFixed: "0.45" })).toBe("0.55");
});

test("a fee preset charges nothing on a zero amount", () => {
    expect(calculateFee("0", { feePercent: "9.5", feeFixed: "0.45" })).toBe("0.00");
});

test("a smaller loss is a rise", () => {
    expect(calculateChangePercent("-50", "-100")).toBe(50);
});

test("there is no percentage change from zero", () => {
    expect(calculateChangePercent("10", "0")).toBeNull();
});

test("scaling is exact for every storable value", () => {
    fc.assert(
        fc.property(fc.integer({ min: -9e13, max: 9e13 }), scaled => {
            expect(toScaledInteger(new Decimal(fromScaledInteger(scaled)))).toBe(scaled);
        }),
        { seed: 1, numRuns: 2000 },
    );
});
