import Papa from "papaparse";
import { escapeFormula } from "../../Domain/formulaEscaping";
import { parseDecimal } from "../../Domain/Money/numberParsing";
import { PROBLEM_COLUMN } from "./mapping/savedMappings";
import { readCellText } from "./reading/cellText";

const FILE_NAME = "failed-rows.csv";

const isNumber = text => (parseDecimal(text, ".") ?? parseDecimal(text, ",")) !== null;

const formatCell = cell => {
    const text = readCellText(cell);
    return isNumber(text) ? text : escapeFormula(text);
};

const formatProblem = ({ rowNumber, reason, column }) =>
    `Row ${rowNumber}: ${reason}${column ? ` in ${column}` : ""}`;

/**
 * Returns the failed rows as CSV that imports like the original once fixed. A failed row brings the
 * other rows of its order, which carry its shared amounts and will be skipped as known.
 */
export const formatFailedRowsCsv = ({ headers, rows }, failures) => {
    const failuresByIndex = new Map(failures.map(failure => [failure.rowIndex, failure]));
    const rowIndexes = new Set(
        failures.flatMap(({ rowIndex, orderRowIndexes }) => orderRowIndexes ?? [rowIndex]),
    );
    const formatCells = cells =>
        cells.filter((cell, index) => headers[index] !== PROBLEM_COLUMN).map(formatCell);
    const records = [...rowIndexes].map(index => [
        failuresByIndex.has(index) ? formatProblem(failuresByIndex.get(index)) : "",
        ...formatCells(rows[index]),
    ]);
    return `\uFEFF${Papa.unparse([[PROBLEM_COLUMN, ...formatCells(headers)], ...records])}\r\n`;
};

export const shareFailedRows = async ({ files, sharing }, table, failures) => {
    const path = `${files.cacheDirectory}/${FILE_NAME}`;
    await files.writeText(path, formatFailedRowsCsv(table, failures));
    await sharing.shareFile({ path, mimeType: "text/csv", title: "Failed rows" });
};
