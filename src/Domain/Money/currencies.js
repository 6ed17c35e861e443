import currencyCodes from "currency-codes";
import getSymbolFromCurrency from "currency-symbol-map";
import { MAX_CURRENCY_DECIMALS } from "../../Config/limits";

// ISO 4217 also lists metals, funds and test codes under X; these are its real currencies.
const SHARED_CURRENCY_CODES = ["XAF", "XCD", "XCG", "XOF", "XPF"];

export const CURRENCIES = currencyCodes.data
    .filter(({ code }) => !code.startsWith("X") || SHARED_CURRENCY_CODES.includes(code))
    .filter(({ digits }) => digits <= MAX_CURRENCY_DECIMALS)
    .map(({ code, currency, digits }) => ({
        code,
        name: currency,
        symbol: getSymbolFromCurrency(code) ?? code,
        decimals: digits,
    }));

export const findCurrency = code => CURRENCIES.find(currency => currency.code === code) ?? null;

/** Returns the settings fields for `currency`. */
export const getCurrencySettings = ({ code, symbol, decimals }) => ({
    currencyCode: code,
    currencySymbol: symbol,
    decimals,
});
