import { useState } from "react";
import { Banner } from "../../Components/Banner";
import { formatPeriodLabel } from "../../Domain/Dates/periodLists";
import { useFormatters } from "../../Hooks/useFormatters";
import { INITIAL_ROW_COUNT, ProfitTable, ROW_COUNT_STEP } from "./ProfitTable";

/** The periods of `summary`, newest first. */
export const PeriodTable = ({ summary: { unit, periods }, onOpenSales }) => {
    const formatters = useFormatters();
    const { formatMoney } = formatters;
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

    if (periods === null) {
        return (
            <Banner
                title={`Too many ${unit}s to show`}
                message="Choose fewer dates, or group by a longer period."
            />
        );
    }

    const toRow = period => {
        const { start, end, amount, cost, profit } = period;
        const title = formatPeriodLabel(unit, period, formatters);
        return {
            key: start,
            title,
            caption: `${formatMoney(amount)} sales · ${formatMoney(cost)} cost`,
            profit,
            onPress: () => onOpenSales({ title, range: { start, end } }),
        };
    };

    return (
        <ProfitTable
            rows={periods.slice(-rowCount).reverse().map(toRow)}
            onShowMore={periods.length > rowCount && (() => setRowCount(rowCount + ROW_COUNT_STEP))}
        />
    );
};
