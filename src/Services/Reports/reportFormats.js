import { createCsvRenderer } from "./csvReport";
import { createHtmlRenderer } from "./htmlReport";
import { createSpreadsheetRenderer } from "./spreadsheetReport";

/**
 * The formats by file extension. `createRenderer(report)` takes a result of `openReportSnapshot` and
 * returns `{header, renderRows(rows), footer}`. `hasOverview` formats show period totals and the
 * profit and loss.
 */
export const REPORT_FORMATS = {
    csv: { label: "CSV", mimeType: "text/csv", createRenderer: createCsvRenderer },
    html: {
        label: "HTML",
        mimeType: "text/html",
        createRenderer: createHtmlRenderer,
        hasOverview: true,
    },
    xml: {
        label: "Excel XML",
        mimeType: "application/xml",
        createRenderer: createSpreadsheetRenderer,
    },
};
