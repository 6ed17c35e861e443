import { parseDecimal } from "../../../Domain/Money/numberParsing";
import { readCellText } from "../reading/cellText";

/** The common case, a mark before one or two final digits, needs no parsing. */
const findObviousMark = cell => {
    const isMark = character => character === "." || character === ",";
    const mark = isMark(cell[cell.length - 3]) ? cell[cell.length - 3] : cell[cell.length - 2];
    return isMark(mark) ? mark : null;
};

/**
 * Returns `{candidates, example}`: the decimal marks that fit the most cells, and, when both do,
 * a number on which they disagree. `candidates` is empty when the mark makes no difference.
 */
export const inferDecimalMark = async (rows, columnIndexes, scheduler) => {
    const scores = { ".": 0, ",": 0 };
    let example = null;

    const scoreCell = (cell = "") => {
        const obviousMark = findObviousMark(cell);
        if (obviousMark) {
            scores[obviousMark] += 1;
            example ??= cell;
        } else if (cell.includes(".") || cell.includes(",")) {
            const text = readCellText(cell);
            const withDot = parseDecimal(text, ".");
            const withComma = parseDecimal(text, ",");
            scores["."] += withDot === null ? 0 : 1;
            scores[","] += withComma === null ? 0 : 1;
            example ??= withDot === withComma ? null : text;
        }
    };
    await scheduler.forEach(rows, cells => columnIndexes.forEach(index => scoreCell(cells[index])));

    if (scores["."] !== scores[","]) {
        return { candidates: [scores["."] > scores[","] ? "." : ","], example: null };
    }
    return { candidates: example === null ? [] : [".", ","], example };
};
