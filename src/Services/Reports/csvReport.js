import { formatLocalDateTime } from "../../Domain/Dates/isoText";
import { escapeFormula } from "../../Domain/formulaEscaping";
import { roundMoney, toMoneyText } from "../../Domain/Money/money";
import { NO_RECORDS_LABEL, REPORT_COLUMNS, TOTAL_LABEL } from "./reportColumns";

/** Without a byte order mark, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";

const NEEDS_QUOTES_PATTERN = /[",\r\n\uFEFF]|^ | $/;

/** Only text can need quotes. papaparse checks every cell, which doubles the time without a JIT. */
const formatTextCell = text => {
    const cell = escapeFormula(text);
    return NEEDS_QUOTES_PATTERN.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
};

const formatLine = cells => cells.join(",") + NEWLINE;

export const createCsvRenderer = ({ settings, totals }) => {
    // Stored values are not rounded, so importing the report gives the same totals.
    const cellFormatters = {
        date: instant => formatLocalDateTime(instant).slice(0, 16).replace("T", " "),
        text: formatTextCell,
        quantity: quantity => quantity,
        storedMoney: money => money,
        computedMoney: money => roundMoney(money, settings.decimals),
    };

    const listCells = row =>
        REPORT_COLUMNS.map(column => {
            const value = column.getValue(row);
            return value === null ? "" : cellFormatters[column.type](value);
        });

    const formatTotal = ({ type, field, hasTotal }) =>
        hasTotal && totals.recordCount > 0
            ? (type === "storedMoney" ? toMoneyText : cellFormatters.computedMoney)(totals[field])
            : "";

    const footerLabel = totals.recordCount > 0 ? TOTAL_LABEL : NO_RECORDS_LABEL;
    return {
        header: BYTE_ORDER_MARK + formatLine(REPORT_COLUMNS.map(column => column.title)),
        renderRows: rows => rows.map(listCells).map(formatLine).join(""),
        footer: formatLine([footerLabel, ...REPORT_COLUMNS.slice(1).map(formatTotal)]),
    };
};
