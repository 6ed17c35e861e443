import { calculateChangePercent, calculateMarginPercent } from "./money";
import { formatPercent } from "./percentFormatting";

const describeChange = (percent, rangeLabel) => {
    if (percent === 0) {
        return `level with ${rangeLabel}`;
    }
    const direction = percent > 0 ? "up" : "down";
    return `${direction} ${formatPercent(Math.abs(percent))} on ${rangeLabel}`;
};

/** Returns "52% margin", or null when there are no sales to measure against. */
export const describeMargin = totals => {
    const percent = calculateMarginPercent(totals);
    return percent === null ? null : `${formatPercent(percent)} margin`;
};

/** Returns a caption such as "profit · 52% margin · up 12% on Dec 1–10". */
export const describeProfit = ({ totals, previousTotals, comparisonLabel }) => {
    const changePercent =
        previousTotals && totals.recordCount > 0
            ? calculateChangePercent(totals.profit, previousTotals.profit)
            : null;
    const change = changePercent === null ? null : describeChange(changePercent, comparisonLabel);
    return ["profit", describeMargin(totals), change].filter(Boolean).join(" · ");
};
