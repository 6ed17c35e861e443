import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import Papa from "papaparse";

/** Parses `text` as `mimeType`, and throws on anything malformed. */
export const parseMarkup = (text, mimeType) =>
    new DOMParser({
        // U+FFFD, which stands for a control character in a report, is only an encoding hint.
        onError: (_level, message) => message.includes("replacement") || onWarningStopParsing(),
    }).parseFromString(text, mimeType);

export const listElements = (parent, tagName) => Array.from(parent.getElementsByTagName(tagName));

const keyByTitle = (titles, rows) =>
    rows.map(cells => Object.fromEntries(cells.map((cell, index) => [titles[index], cell])));

/** Returns the rows below the header as `{columnTitle: text}`. */
export const parseCsvReport = text => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

/** Returns the rows below the header as `{columnTitle: {type, value}}`; an empty cell is null. */
export const parseSpreadsheetReport = text => {
    const readCell = cell => {
        const [data] = listElements(cell, "Data");
        return data ? { type: data.getAttribute("ss:Type"), value: data.textContent } : null;
    };
    const [header, ...rows] = listElements(parseMarkup(text, "text/xml"), "Row").map(row =>
        listElements(row, "Cell").map(readCell),
    );
    return keyByTitle(
        header.map(cell => cell.value),
        rows,
    );
};

/** Returns `{statement, periods, records}`: each table's rows as `{columnTitle: text}`. */
export const parseHtmlReport = text => {
    const readTexts = (parent, tagName) =>
        listElements(parent, tagName).map(cell => cell.textContent);
    const readTable = table => {
        const rows = listElements(table, "tr").slice(1);
        return keyByTitle(
            readTexts(table, "th"),
            rows.map(row => readTexts(row, "td")),
        );
    };
    const tables = listElements(parseMarkup(text, "text/html"), "table");
    return Object.fromEntries(tables.map(table => [table.getAttribute("class"), readTable(table)]));
};
