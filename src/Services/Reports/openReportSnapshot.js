import { getBoundedRange, listPeriodTotals } from "../../Database/Queries/periodTotals";
import { getProfitAndLoss } from "../../Database/Queries/profitAndLoss";
import {
    copyReportRows,
    dropReportRows,
    getReportTotals,
    listReportRows,
} from "../../Database/Queries/reportRows";
import { getSettings } from "../../Database/settingsRepository";
import { selectPeriodUnit, trimFuturePeriods } from "../../Domain/Dates/periodLists";
import { createFormatters } from "../../Domain/formatters";

const readOverview = async (transaction, { range, filter, weekStart }) => {
    const { now } = transaction;
    const dayRange = await getBoundedRange(transaction, { range, unit: "day", now });
    const unit = selectPeriodUnit(dayRange);
    const periods = await listPeriodTotals(transaction, { range, unit, weekStart, filter, now });
    return {
        periodUnit: unit,
        periods: trimFuturePeriods(periods, now),
        profitAndLoss: await getProfitAndLoss(transaction, { ...filter, ...range }),
    };
};

/**
 * Reads all that a report shows in one transaction, so a later commit changes none of it.
 * `listRows({offset, limit})` is the row source of every format. The caller must call `close()`.
 */
export const openReportSnapshot = (database, { range, filter, hasOverview }) =>
    database.transaction(async transaction => {
        const settings = await getSettings(transaction);
        const formatters = createFormatters(settings);
        const { weekStart } = settings;
        const recordFilter = { ...filter, ...range };
        const tableName = await copyReportRows(transaction, recordFilter);
        return {
            title: `Sales report, ${formatters.formatRange(range)}`,
            createdAt: transaction.now,
            range,
            filter,
            settings,
            formatters,
            totals: await getReportTotals(transaction, recordFilter),
            ...(hasOverview && (await readOverview(transaction, { range, filter, weekStart }))),
            listRows: page => listReportRows(database, tableName, page),
            close: () => dropReportRows(database, tableName),
        };
    });
