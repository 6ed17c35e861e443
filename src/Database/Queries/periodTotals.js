import { getEnclosingRange, listPeriods } from "../../Domain/Dates/periodLists";
import { getSalesDateSpan, getTotalsByRange } from "./salesTotals";

/**
 * Returns `range`, or for all time the whole periods of `unit` from the first record to the last.
 * Without any record, that is the period of `now`.
 */
export const getBoundedRange = async (executor, { range, unit, weekStart, now }) => {
    if (range.start !== null) {
        return range;
    }
    const { first, last } = await getSalesDateSpan(executor);
    return getEnclosingRange(unit, first ?? now, last ?? now, weekStart);
};

/**
 * Returns the periods of `listPeriods`, empty ones included, each with the totals of `filter`.
 * Returns null when `range` has more than `maxCount` periods.
 */
export const listPeriodTotals = async (executor, options) => {
    const { unit, weekStart, filter, maxCount } = options;
    const range = await getBoundedRange(executor, options);
    const periods = listPeriods(unit, range, weekStart, maxCount);
    if (periods === null) {
        return null;
    }
    const totals = await getTotalsByRange(executor, filter, periods);
    return periods.map((period, index) => ({ ...period, ...totals[index] }));
};
