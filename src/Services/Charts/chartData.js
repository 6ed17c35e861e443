import { format } from "date-fns/format";
import { formatPeriodLabel } from "../../Domain/Dates/periodLists";
import { roundMoney } from "../../Domain/Money/money";

const SERIES = [
    { member: "amount", label: "Sales" },
    { member: "profit", label: "Profit" },
];

/** Past this many periods, a day or a month without its year would be ambiguous on the axis. */
const MAX_YEARLESS_COUNTS = { week: 26, month: 12 };

const createAxisFormatter = (unit, periodCount, { formatShortDate }) => {
    if (unit === "year") {
        return start => format(start, "yyyy");
    }
    if (periodCount > MAX_YEARLESS_COUNTS[unit]) {
        return start => format(start, "MMM ’yy");
    }
    return unit === "month"
        ? start => format(start, "MMM")
        : start => formatShortDate(start, start);
};

/** Returns the values and texts of a chart of `periods`, formatted as in the rest of the app. */
export const buildChartData = ({ unit, periods, settings, formatters }) => {
    const formatAxisLabel = createAxisFormatter(unit, periods.length, formatters);
    return {
        currencySymbol: settings.currencySymbol,
        axisLabels: periods.map(period => formatAxisLabel(period.start)),
        titles: periods.map(period => formatPeriodLabel(unit, period, formatters)),
        series: SERIES.map(({ member, label }) => ({
            label,
            values: periods.map(period => Number(roundMoney(period[member], settings.decimals))),
            texts: periods.map(period => formatters.formatMoney(period[member])),
        })),
    };
};
