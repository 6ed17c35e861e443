import { UserFacingError } from "../../../Domain/errors";
import { findIncompleteLayout } from "../layouts";
import { isDateText } from "../values/parseDate";
import { readCellText } from "./cellText";
import { findHeader } from "./findHeader";
import { splitCsvRecords, splitLineRecords } from "./splitRecords";

const TOTALS_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum|summe|gesamt(summe)?|no records):?$/i;
const FOOTER_PATTERN =
    /^(report generated|seller id|verkäufername|record\(s\) downloaded|verkaufsprotokoll\(e\))/i;

const isBlankCell = cell => readCellText(cell) === "";

const isFooterLabel = cell => {
    const text = cell.trim();
    return TOTALS_LABEL_PATTERN.test(text) || FOOTER_PATTERN.test(text);
};

/** The label is in one of the first two cells. A row with a date is data whatever it is called. */
const isFooterRow = cells => {
    const firstIndex = cells.findIndex(cell => !isBlankCell(cell));
    const hasLabel =
        isFooterLabel(cells[firstIndex]) ||
        FOOTER_PATTERN.test(readCellText(cells[firstIndex + 1]));
    return hasLabel && !cells.some(cell => isDateText(cell.trim()));
};

/** Files that were joined by hand repeat their header. */
const isRepeatedHeader = (cells, headerCells) =>
    cells.length === headerCells.length &&
    cells.every((cell, index) => cell.replace("\uFEFF", "") === headerCells[index]);

/** Read as a seller's own sheet, an export's fees, refunds and payouts would count as sales. */
const assertNoIncompleteLayout = header => {
    const incomplete = header.layout ? null : findIncompleteLayout(header.cells);
    if (incomplete) {
        const names = incomplete.missingNames.map(name => `“${name}”`).join(" or ");
        throw new UserFacingError(
            "incomplete-layout",
            `This looks like ${incomplete.layout.name}, but it has no ${names} column. ` +
                "Download it again, or give a renamed column its old name.",
        );
    }
};

const splitRecords = (text, header, scheduler) => {
    const splitLine = header.layout?.createLineSplitter?.(text, header);
    return splitLine
        ? splitLineRecords(text, splitLine, scheduler)
        : splitCsvRecords(text, header, scheduler);
};

/**
 * Parses a file's text into `{layout, headers, preamble, rows, rowNumbers}`. `rows` holds the cells
 * of the data rows, `rowNumbers` their numbers as a spreadsheet shows them, and `preamble` the text
 * above the header. `layout` is null for a seller's own sheet.
 */
export const parseTable = async (fileText, scheduler) => {
    const text = fileText.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n");
    if (!/[^\s,;"]/.test(text)) {
        throw new UserFacingError(
            "empty-file",
            "This file is empty. Download the export again, or pick another file.",
        );
    }
    await scheduler.yieldIfDue();
    const header = findHeader(text);
    assertNoIncompleteLayout(header);
    await scheduler.yieldIfDue();
    scheduler.startPhase(0.9);
    const records = await splitRecords(text, header, scheduler);

    const firstDataIndex = header.isData ? header.rowIndex : header.rowIndex + 1;
    const rows = [];
    const rowNumbers = [];
    scheduler.startPhase(1);
    await scheduler.forEach(records, (cells, index) => {
        if (
            index >= firstDataIndex &&
            !cells.every(isBlankCell) &&
            !isFooterRow(cells) &&
            (header.isData || !isRepeatedHeader(cells, header.cells))
        ) {
            rows.push(cells);
            rowNumbers.push(index + 1);
        }
    });
    if (rows.length === 0) {
        throw new UserFacingError(
            "no-rows",
            "This file has column names but no rows. Export a date range that has sales in it.",
        );
    }
    return {
        layout: header.layout,
        headers: header.cells.map(
            (name, index) => (header.isData ? "" : name.trim()) || `Column ${index + 1}`,
        ),
        preamble: records.slice(0, header.rowIndex).flat().join("\n"),
        rows,
        rowNumbers,
    };
};
