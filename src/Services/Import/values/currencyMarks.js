import { memoize } from "../../../Domain/memoize";
import { CURRENCIES, findCurrency } from "../../../Domain/Money/currencies";

// A currency mark is an ISO code where the file shows one, else a symbol that several share.

const MARK_PATTERN = /[A-Z]{0,3}\s?\$|[£¥€₹₩₪₫₱₺₴₦฿]|\b[A-Z]{3}\b|\bkr\b|zł|Kč/;

const CURRENCY_CODES = new Set(CURRENCIES.map(({ code }) => code));

// prettier-ignore
const CODES_BY_SYMBOL = {
    "€": "EUR", "£": "GBP", US$: "USD", C$: "CAD", CA$: "CAD", A$: "AUD", AU$: "AUD", NZ$: "NZD",
    HK$: "HKD", S$: "SGD", MX$: "MXN", R$: "BRL",
};

/** Returns the currency mark in `text`, such as a price or a currency cell, or "". */
export const findCurrencyMark = memoize(text => {
    const mark = MARK_PATTERN.exec(text)?.[0].replace(/\s/, "");
    if (!mark) {
        return "";
    }
    const code = /^[A-Z]{3}/.exec(mark)?.[0];
    return code ? (CURRENCY_CODES.has(code) ? code : "") : (CODES_BY_SYMBOL[mark] ?? mark);
});

/** Returns a test of whether a mark can stand for the currency in the given settings. */
export const createOwnCurrencyTest = ({ currencyCode, currencySymbol }) => {
    const symbols = [currencySymbol, findCurrency(currencyCode)?.symbol ?? ""];
    return mark =>
        CURRENCY_CODES.has(mark)
            ? mark === currencyCode || (mark === "GBP" && symbols.includes("£"))
            : symbols.some(symbol => symbol.includes(mark));
};
