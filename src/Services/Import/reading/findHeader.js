import Papa from "papaparse";
import { recognizeLayout } from "../layouts";
import { guessSheetColumns } from "../mapping/guessSheetColumns";
import { isDateText } from "../values/parseDate";
import { readCellText } from "./cellText";

const DELIMITERS = [",", ";", "\t"];
const MAX_HEADER_ROW_COUNT = 30;
const MAX_HEAD_LENGTH = 64 * 1024;
const KNOWN_NAME_SCORE = 1e4;

/** Known column names beat any number of other cells. */
const scoreCandidate = cells => {
    const texts = cells.map(readCellText).filter(Boolean);
    const knownNameCount = texts.some(isDateText)
        ? 0
        : Object.keys(guessSheetColumns({ headers: cells }, "sales")).length;
    return (knownNameCount >= 2 ? knownNameCount * KNOWN_NAME_SCORE : 0) + texts.length;
};

/** Sheets often leave a column unnamed; that alone must not make a data row win over the header. */
const isBetterCandidate = (candidate, best) =>
    candidate.score > best.score &&
    !(best.score >= 2 && best.delimiter === candidate.delimiter && candidate.isData);

/**
 * Finds the header among the first rows of `text`, trying each delimiter. A recognized layout wins.
 * Returns `{delimiter, rowIndex, cells, layout, isData}`; `isData` means that the file has no header.
 */
export const findHeader = text => {
    const head = text.slice(0, MAX_HEAD_LENGTH);
    let best = { score: -1 };
    for (const delimiter of DELIMITERS) {
        const { data } = Papa.parse(head, {
            delimiter,
            newline: "\n",
            preview: MAX_HEADER_ROW_COUNT,
        });
        for (const [rowIndex, cells] of data.entries()) {
            const layout = recognizeLayout(cells);
            if (layout) {
                return { delimiter, rowIndex, cells, layout, isData: false };
            }
            const isData = cells.some(cell => isDateText(readCellText(cell)));
            const score = scoreCandidate(cells);
            const candidate = { delimiter, rowIndex, cells, layout, isData, score };
            if (isBetterCandidate(candidate, best)) {
                best = candidate;
            }
        }
    }
    return best;
};
