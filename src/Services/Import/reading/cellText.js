import { unescapeFormula } from "../../../Domain/formulaEscaping";
import { cleanText, foldText, isAscii } from "../../../Domain/text";

const EMPTY_MARKER_PATTERN = /^(--?|n\/a|[–—])$/i;
const TEXT_FORMULA_PATTERN = /^="(.*)"$/s;

/** Returns a cell's text without padding, spreadsheet escapes or a marketplace's mark for empty. */
export const readCellText = (cell = "") => {
    let text = cell.includes("\0") ? cleanText(cell) : cell.trim();
    if (text[0] === "'") {
        return unescapeFormula(text).trim();
    }
    if (text[0] === "=") {
        text = text.replace(TEXT_FORMULA_PATTERN, "$1");
    }
    return text.length <= 3 && EMPTY_MARKER_PATTERN.test(text) ? "" : text;
};

/** Returns the form in which header names and row types are compared: letters and digits only. */
export const normalizeName = name =>
    // Without a JIT, the class of all letters is slow.
    foldText(name).replace(isAscii(name) ? /[^a-z\d]/g : /[^\p{L}\d]/gu, "");

/** Returns the first non-empty text among the `cells` at `columnIndexes`. */
export const readFirstText = (cells, columnIndexes = []) => {
    for (let index = 0; index < columnIndexes.length; index++) {
        const text = readCellText(cells[columnIndexes[index]]);
        if (text !== "") {
            return text;
        }
    }
    return "";
};
