import { escapeMarkup } from "../../Domain/markupEscaping";
import { createMoneyFormatters } from "../../Domain/Money/moneyFormatters";

const PROFIT_CLASSES = { 1: "profit", 0: "muted", "-1": "loss" };

/** `cells` are markup, already escaped. */
export const renderRow = (cells, className) =>
    `<tr${className ? ` class="${className}"` : ""}><td>${cells.join("</td><td>")}</td></tr>\n`;

export const renderTableStart = (className, titles) =>
    `<table class="${className}">\n<thead><tr><th>${titles.join("</th><th>")}</th></tr></thead>\n<tbody>\n`;

export const TABLE_END = "</tbody>\n</table>";

/** Returns functions that give escaped markup for money in the currency of `settings`. */
export const createMoneyRenderers = ({ currencySymbol, decimals }) => {
    const { formatMoney: renderMoney, getMoneySign } = createMoneyFormatters({
        currencySymbol: escapeMarkup(currencySymbol),
        decimals,
    });
    const renderProfit = money =>
        `<span class="${PROFIT_CLASSES[getMoneySign(money)]}">${renderMoney(money)}</span>`;
    return { renderMoney, renderProfit };
};
