import { formatLocalDateTime } from "../../Domain/Dates/isoText";
import { escapeMarkup } from "../../Domain/markupEscaping";
import { roundMoney } from "../../Domain/Money/money";
import { NO_RECORDS_LABEL, REPORT_COLUMNS, TOTAL_LABEL } from "./reportColumns";
import { renderSpreadsheetStyles } from "./spreadsheetStyles";

const NAMESPACE = "urn:schemas-microsoft-com:office";
const DEFAULT_COLUMN_WIDTH = 80;
const COLUMN_WIDTHS = { soldAt: 125, itemName: 200, customer: 120, orderId: 110, note: 200 };

/** Excel refuses a whole file that has a DateTime cell before this year. */
const FIRST_EXCEL_YEAR = "1900";

const FROZEN_HEADER_OPTIONS = `<WorksheetOptions xmlns="${NAMESPACE}:excel">
<FreezePanes/><FrozenNoSplit/><SplitHorizontal>1</SplitHorizontal>
<TopRowBottomPane>1</TopRowBottomPane><ActivePane>2</ActivePane>
</WorksheetOptions>`;

const createCellRenderer = (type, attributes = "") => {
    const startTags = `<Cell${attributes}><Data ss:Type="${type}">`;
    return value => `${startTags}${value}</Data></Cell>`;
};

const renderCell = (type, value, attributes) => createCellRenderer(type, attributes)(value);
const renderStringCell = createCellRenderer("String");
const renderDateTimeCell = createCellRenderer("DateTime", ' ss:StyleID="date"');

const renderRow = cells => `<Row>${cells.join("")}</Row>\n`;

// Cells hold exact values and the style rounds them, so a column's sum equals the app's total.
const renderMoneyCell = createCellRenderer("Number", ' ss:StyleID="money"');

const renderDateCell = instant => {
    const dateTime = formatLocalDateTime(instant);
    return dateTime < FIRST_EXCEL_YEAR
        ? renderStringCell(dateTime)
        : renderDateTimeCell(`${dateTime}.000`);
};

const CELL_RENDERERS = {
    date: renderDateCell,
    text: text => renderStringCell(escapeMarkup(text)),
    quantity: createCellRenderer("Number"),
    storedMoney: renderMoneyCell,
    computedMoney: renderMoneyCell,
};

const renderRecord = row =>
    renderRow(
        REPORT_COLUMNS.map(column => {
            const value = column.getValue(row);
            return value === null ? "<Cell/>" : CELL_RENDERERS[column.type](value);
        }),
    );

const renderColumn = ({ field }) =>
    `<Column ss:AutoFitWidth="0" ss:Width="${COLUMN_WIDTHS[field] ?? DEFAULT_COLUMN_WIDTH}"/>`;

const renderTitleCell = ({ title, type }) => {
    const styleId = type === "text" || type === "date" ? "textHeader" : "numberHeader";
    return renderCell("String", title, ` ss:StyleID="${styleId}"`);
};

const renderTotalsRow = (totals, decimals) => {
    const attributes = ` ss:StyleID="totalMoney" ss:Formula="=ROUND(SUM(R2C:R[-1]C),${decimals})"`;
    return renderRow([
        renderCell("String", TOTAL_LABEL, ' ss:StyleID="total"'),
        ...REPORT_COLUMNS.slice(1).map(({ field, hasTotal }) =>
            hasTotal
                ? renderCell("Number", roundMoney(totals[field], decimals), attributes)
                : '<Cell ss:StyleID="total"/>',
        ),
    ]);
};

/** Renders SpreadsheetML 2003 with one worksheet. */
export const createSpreadsheetRenderer = ({ settings, totals }) => {
    const lastRow =
        totals.recordCount > 0
            ? renderTotalsRow(totals, settings.decimals)
            : renderRow([renderStringCell(NO_RECORDS_LABEL)]);
    return {
        header: `<?xml version="1.0" encoding="UTF-8"?>
<?mso-application progid="Excel.Sheet"?>
<Workbook xmlns="${NAMESPACE}:spreadsheet" xmlns:ss="${NAMESPACE}:spreadsheet">
${renderSpreadsheetStyles(settings)}
<Worksheet ss:Name="Sales">
<Table>
${REPORT_COLUMNS.map(renderColumn).join("\n")}
${renderRow(REPORT_COLUMNS.map(renderTitleCell))}`,
        renderRows: rows => rows.map(renderRecord).join(""),
        footer: `${lastRow}</Table>\n${FROZEN_HEADER_OPTIONS}\n</Worksheet>\n</Workbook>\n`,
    };
};
