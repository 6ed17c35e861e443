import { findCurrency } from "../../../Domain/currencies";

// A currency mark is an ISO code where the file shows one, else a symbol that several share.

const MARK_PATTERN = /[A-Z]{0,3}\s?\$|[£¥€₹₩₪₫₱₺₴₦฿]|\b[A-Z]{3}\b|\bkr\b|zł|Kč/;

// prettier-ignore
const CODES_BY_SYMBOL = {
    "€": "EUR", "£": "GBP", US$: "USD", C$: "CAD", CA$: "CAD", A$: "AUD", AU$: "AUD", NZ$: "NZD",
    HK$: "HKD", S$: "SGD", MX$: "MXN", R$: "BRL",
};

/** Returns the currency mark in `text`, such as a price or a currency cell, or "". */
export const findCurrencyMark = text => {
    const mark = MARK_PATTERN.exec(text)?.[0].replace(/\s/, "") ?? "";
    return CODES_BY_SYMBOL[mark] ?? (mark.length === 4 ? mark.slice(0, 3) : mark);
};

/** Tells whether `mark` can stand for the currency in `settings`. */
export const isOwnCurrency = (mark, { currencyCode, currencySymbol }) => {
    const symbols = [currencySymbol, findCurrency(currencyCode)?.symbol ?? ""];
    return (
        mark === currencyCode ||
        (!findCurrency(mark) && symbols.some(symbol => symbol.includes(mark))) ||
        (mark === "GBP" && symbols.includes("£"))
    );
};
