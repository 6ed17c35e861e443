import { formatLocalDateTime } from "../../Domain/Dates/isoText";
import { escapeMarkup } from "../../Domain/markupEscaping";
import { RECORD_TYPE_LABELS } from "../../Domain/records";
import { describeFilter } from "../../Domain/salesView";
import { formatCount } from "../../Domain/text";
import { renderOverview } from "./htmlOverview";
import { HTML_REPORT_STYLES } from "./htmlStyles";
import { createMoneyRenderers, renderRow, renderTableStart, TABLE_END } from "./htmlTables";
import { memoize } from "../../Domain/memoize";
import { NO_RECORDS_LABEL, REPORT_COLUMNS, TOTAL_LABEL } from "./reportColumns";

/** The other text columns are folded into the item's cell, so the table fits a portrait page. */
const COLUMN_TITLES = REPORT_COLUMNS.filter(
    ({ type, field }) => type !== "text" || field === "itemName",
).map(column => column.title);

const renderItemCell = row => {
    const details = [
        row.recordType !== "sale" && RECORD_TYPE_LABELS[row.recordType],
        row.channel,
        row.customer,
        row.orderId && `Order ${row.orderId}`,
        row.note,
    ].filter(Boolean);
    const name = escapeMarkup(row.itemName);
    return details.length > 0 ? `${name}<small>${escapeMarkup(details.join(" · "))}</small>` : name;
};

const renderPageStart = ({ title, range, filter, totals, settings, formatters }) => {
    const filterLabels = describeFilter(filter).map(({ label }) => label);
    const details = [
        formatCount(totals.recordCount, "record"),
        `Amounts in ${settings.currencyCode}`,
        filterLabels.length > 0 && `Filtered by ${filterLabels.join(", ")}`,
    ].filter(Boolean);
    return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeMarkup(title)}</title>
<style>${HTML_REPORT_STYLES}</style>
</head>
<body>
<header>
<h1>Sales report</h1>
<p class="range">${formatters.formatRange(range)}</p>
<p class="muted">${escapeMarkup(details.join(" · "))}</p>
</header>`;
};

/** Renders one self-contained, printable page. */
export const createHtmlRenderer = report => {
    const { totals, settings, formatters, createdAt } = report;
    const moneyRenderers = createMoneyRenderers(settings);
    const { renderMoney, renderProfit } = moneyRenderers;
    const formatDate = memoize(formatters.formatDate);
    const formatTime = memoize(formatters.formatTime);

    const renderDateCell = instant => {
        const dateTime = formatLocalDateTime(instant);
        const [day, minute] = [dateTime.slice(0, 10), dateTime.slice(11, 16)];
        return `${formatDate(instant, day)}<small>${formatTime(instant, minute)}</small>`;
    };

    const renderSummedCells = ({ fees, shipping, amount, profit }) => [
        renderMoney(fees),
        renderMoney(shipping),
        renderMoney(amount),
        renderProfit(profit),
    ];

    const renderRecord = row =>
        renderRow([
            renderDateCell(row.soldAt),
            renderItemCell(row),
            formatters.formatQuantity(row.quantity),
            renderMoney(row.unitPrice),
            row.unitCost === null
                ? '<span class="muted">No cost</span>'
                : renderMoney(row.unitCost),
            ...renderSummedCells(row),
        ]);

    const lastRow =
        totals.recordCount > 0
            ? renderRow([TOTAL_LABEL, "", "", "", "", ...renderSummedCells(totals)], "total")
            : `<tr><td colspan="${COLUMN_TITLES.length}">${NO_RECORDS_LABEL}</td></tr>\n`;

    return {
        header: `${renderPageStart(report)}${renderOverview(report, moneyRenderers)}
<section><h2>Records</h2>
${renderTableStart("records", COLUMN_TITLES)}`,
        renderRows: rows => rows.map(renderRecord).join(""),
        footer: `${lastRow}${TABLE_END}</section>
<footer>Made with Marginbook on ${formatters.formatDate(createdAt)}. Totals are added up before
rounding, and total sales include other income. In the records,
the amount of a refund or an expense is under Fees.</footer>
</body>
</html>
`,
    };
};
