// A spreadsheet evaluates a CSV cell that starts with one of these characters. Leading apostrophes
// are matched too, so that escaping is reversible for text such as `'=1`.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Prefixes formula-like `text` with an apostrophe. */
export const escapeFormula = text => (FORMULA_PATTERN.test(text) ? `'${text}` : text);

/** The inverse of `escapeFormula`. */
export const unescapeFormula = text =>
    text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
