import { formatPeriodLabel } from "../../Domain/Dates/periodLists";
import { escapeMarkup } from "../../Domain/markupEscaping";
import { calculateMarginPercent } from "../../Domain/Money/money";
import { formatPercent } from "../../Domain/Money/percentFormatting";
import { formatMissingCostCount, listProfitAndLossLines } from "../../Domain/Money/profitAndLoss";
import { renderRow, renderTableStart, TABLE_END } from "./htmlTables";
import { TOTAL_LABEL } from "./reportColumns";

const renderHeadlineFigures = ({ totals }, { renderMoney, renderProfit }) => {
    const marginPercent = calculateMarginPercent(totals);
    const figures = [
        ["Sales", renderMoney(totals.amount)],
        ["Cost", renderMoney(totals.cost)],
        ["Profit", renderProfit(totals.profit)],
        ["Margin", marginPercent === null ? "–" : formatPercent(marginPercent)],
    ];
    const entries = figures.map(
        ([label, value]) => `<div><dt>${label}</dt><dd>${value}</dd></div>`,
    );
    return `<dl>${entries.join("")}</dl>`;
};

const renderMissingCostNote = ({ profitAndLoss: { missingCostCount } }) =>
    missingCostCount > 0
        ? `<p class="warning">${formatMissingCostCount(missingCostCount)}, so profit may be overstated.</p>`
        : "";

const renderProfitAndLoss = ({ profitAndLoss, settings }, { renderMoney, renderProfit }) => {
    const renderLine = ({ label, amount }, className) =>
        renderRow([escapeMarkup(label), renderMoney(amount)], className);
    return [
        renderTableStart("statement", ["Line", "Amount"]),
        ...listProfitAndLossLines(profitAndLoss, settings.decimals).flatMap(line => [
            renderLine(line),
            ...(line.expenseLines ?? []).map(expenseLine => renderLine(expenseLine, "part")),
        ]),
        renderRow(["Profit", renderProfit(profitAndLoss.profit)], "total"),
        TABLE_END,
    ].join("");
};

const renderPeriodTotals = ({ periodUnit, periods, totals, formatters }, moneyRenderers) => {
    const { renderMoney, renderProfit } = moneyRenderers;
    const renderTotals = (label, { amount, cost, profit }, className) =>
        renderRow([label, renderMoney(amount), renderMoney(cost), renderProfit(profit)], className);
    return [
        renderTableStart("periods", ["Period", "Sales", "Cost", "Profit"]),
        ...periods.map(period =>
            renderTotals(formatPeriodLabel(periodUnit, period, formatters), period),
        ),
        renderTotals(TOTAL_LABEL, totals, "total"),
        TABLE_END,
    ].join("");
};

/** Renders what precedes the records: headline figures, profit and loss, and period totals. */
export const renderOverview = (report, moneyRenderers) => `
${renderHeadlineFigures(report, moneyRenderers)}
${renderMissingCostNote(report)}
<div class="columns">
<section><h2>Profit and loss</h2>
${renderProfitAndLoss(report, moneyRenderers)}</section>
<section><h2>Totals by ${report.periodUnit}</h2>
${renderPeriodTotals(report, moneyRenderers)}</section>
</div>`;
