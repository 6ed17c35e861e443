import { getPeriodRange } from "./Dates/periods";
import { createFormatters } from "./formatters";

const SETTINGS = { currencySymbol: "$", decimals: 2, dateFormat: "MMM d, yyyy", timeFormat: "12h" };
const formatters = createFormatters(SETTINGS);

test("a loss under one unit keeps its sign", () => {
    expect(formatters.formatSignedMoney("-0.94")).toBe("−$0.94");
    expect(formatters.getMoneySign("-0.94")).toBe(-1);
});

test("a loss that rounds to zero is a neutral zero", () => {
    expect(formatters.formatSignedMoney("-0.004")).toBe("$0.00");
    expect(formatters.getMoneySign("-0.004")).toBe(0);
});

test.each([
    [0, "¥", "¥1,235"],
    [3, "KD", "KD\u00a01,234.568"],
])("a currency with %i decimals rounds half up", (decimals, currencySymbol, expected) => {
    const { formatMoney } = createFormatters({ ...SETTINGS, decimals, currencySymbol });
    expect(formatMoney("1234.5675")).toBe(expected);
});

test("a total beyond the precision of a double is exact", () => {
    expect(formatters.formatMoney("90071992547409.93")).toBe("$90,071,992,547,409.93");
});

test("a week that spans New Year is labelled by its dates", () => {
    const range = getPeriodRange("week", new Date(2027, 0, 1), 1);
    expect(formatters.formatPeriod("week", range)).toBe("Dec 28, 2026 – Jan 3, 2027");
});

test("a date in another year shows its year", () => {
    expect(formatters.formatDay(new Date(2026, 11, 4), new Date(2027, 0, 10))).toBe(
        "Fri, Dec 4, 2026",
    );
});
