const PLAIN_PATTERN = /^(0|[1-9]\d*)(\.\d+)?$/;
const CURRENCY_PATTERN = /[A-Z]{0,3}\s?[$¢£¥€₹₩₪₫₱₺₴₦฿]|\b[A-Z]{3}\b|\bkr\.?|zł|Kč/g;
const DIGIT_PATTERNS = {
    ".": /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d*))?$/,
    ",": /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{2,3})*[.\s'’]\d{3})(?:,(\d*))?$/,
};

const splitSign = text => {
    const negative = /^\((.*)\)$/.exec(text) ?? /^[-−–](.*)$/.exec(text) ?? /^(.*)-$/.exec(text);
    return negative
        ? { isNegative: true, digits: negative[1].trim() }
        : { isNegative: false, digits: text.replace(/^\+\s*/, "") };
};

/**
 * Parses a number as people and marketplaces write it: with a currency, thousands separators,
 * parentheses for a negative, or no leading zero. `decimalMark` is "." or ",".
 * Returns a plain decimal string such as "-1234.50", or null when `text` is not a number.
 */
export const parseDecimal = (text, decimalMark) => {
    if (decimalMark === "." && PLAIN_PATTERN.test(text)) {
        return text;
    }
    const { isNegative, digits } = splitSign(text.replace(CURRENCY_PATTERN, " ").trim());
    const match = DIGIT_PATTERNS[decimalMark].exec(digits);
    if (!match || !/\d/.test(digits)) {
        return null;
    }
    const whole = match[1].replace(/\D/g, "").replace(/^0+/, "") || "0";
    const magnitude = match[2] ? `${whole}.${match[2]}` : whole;
    return isNegative && /[1-9]/.test(magnitude) ? `-${magnitude}` : magnitude;
};

/** Parses a typed number. Keypads offer either mark, so the last one typed is the decimal mark. */
export const parseTypedDecimal = text => {
    const [lastMark, otherMark] =
        text.lastIndexOf(",") > text.lastIndexOf(".") ? [",", "."] : [".", ","];
    return parseDecimal(text, lastMark) ?? parseDecimal(text, otherMark);
};
