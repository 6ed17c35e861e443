import { parseDecimal } from "../../../Domain/Money/numberParsing";
import { readCellText } from "../reading/cellText";
import { sumBy } from "../values/cents";

const MARKS = [".", ","];

const isMark = character => character === "." || character === ",";

/** The common case, a mark before one or two final digits, needs no parsing. */
const findObviousMark = cell => {
    const mark = isMark(cell[cell.length - 3]) ? cell[cell.length - 3] : cell[cell.length - 2];
    return isMark(mark) ? mark : null;
};

/** Counts `cell` under the mark that fits it, or under "either" when the marks give two values. */
const scoreCell = (column, cell = "") => {
    const obviousMark = findObviousMark(cell);
    if (obviousMark) {
        column.counts[obviousMark] += 1;
        column.example ??= cell;
    } else if (cell.includes(".") || cell.includes(",")) {
        const text = readCellText(cell);
        const [withDot, withComma] = MARKS.map(mark => parseDecimal(text, mark));
        if (withDot !== withComma) {
            const mark = withDot === null ? "," : ".";
            column.counts[withDot !== null && withComma !== null ? "either" : mark] += 1;
            column.example ??= text;
        }
    }
};

const findOwnMark = ({ counts }) => {
    const marks = MARKS.filter(mark => counts[mark] > 0);
    return marks.length === 1 && counts[marks[0]] > counts.either ? marks[0] : null;
};

/**
 * Returns `{candidates, example, marksByColumn}`: the decimal marks that fit the most cells, and,
 * when both do, a number on which they disagree. `candidates` is empty when the mark makes no
 * difference. `marksByColumn` has the mark of each column whose cells show only one, since a
 * spreadsheet converts the columns that it takes for numbers and leaves the others as they were.
 */
export const inferDecimalMark = async (rows, columnIndexes, scheduler) => {
    const columns = columnIndexes.map(index => ({
        index,
        counts: { ".": 0, ",": 0, either: 0 },
        example: null,
    }));
    await scheduler.forEach(rows, cells =>
        columns.forEach(column => scoreCell(column, cells[column.index])),
    );

    const marksByColumn = Object.fromEntries(
        columns.map(column => [column.index, findOwnMark(column)]),
    );
    const dotLead = sumBy(columns, ({ counts }) => counts["."] - counts[","]);
    if (dotLead !== 0) {
        return { candidates: [dotLead > 0 ? "." : ","], example: null, marksByColumn };
    }
    const example = columns.find(column => column.example && !findOwnMark(column))?.example ?? null;
    return { candidates: example === null ? [] : MARKS, example, marksByColumn };
};
