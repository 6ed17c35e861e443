import { createDefaultSettings } from "./defaultSettings";

test.each([
    ["US", "USD", { currencySymbol: "$", decimals: 2, weekStart: 7, dateFormat: "MMM d, yyyy" }],
    ["DE", "EUR", { currencySymbol: "€", decimals: 2, weekStart: 1, dateFormat: "dd.MM.yyyy" }],
    ["JP", "JPY", { currencySymbol: "¥", decimals: 0, weekStart: 7, dateFormat: "yyyy-MM-dd" }],
    ["KW", "KWD", { decimals: 3, weekStart: 6, dateFormat: "d MMM yyyy" }],
])("first-run settings follow the locale of %s", (countryCode, currencyCode, expected) => {
    expect(createDefaultSettings({ countryCode, currencyCode })).toMatchObject(expected);
});

test("a locale without a currency starts in US dollars", () => {
    expect(createDefaultSettings({ countryCode: "AQ" }).currencyCode).toBe("USD");
});
