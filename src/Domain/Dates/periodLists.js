import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysRange, getPeriodRange } from "./periods";

const MAX_DAY_COUNTS = { week: 62, month: 5 * 366 };

/**
 * Splits a bounded `range` into the periods of `unit`, oldest first, as `{start, end, isPartial}`.
 * The first and last are cut to `range`. Returns null when there would be more than `maxCount`.
 */
export const listPeriods = (unit, range, weekStart, maxCount = Infinity) => {
    const periods = [];
    let start = range.start;
    while (start < range.end) {
        if (periods.length === maxCount) {
            return null;
        }
        const whole = getPeriodRange(unit, start, weekStart);
        const end = whole.end < range.end ? whole.end : range.end;
        periods.push({ start, end, isPartial: start !== whole.start || end !== whole.end });
        start = end;
    }
    return periods;
};

/** Returns the whole periods of `unit` from the one that contains `first` to that of `last`. */
export const getEnclosingRange = (unit, first, last, weekStart) => ({
    start: getPeriodRange(unit, first, weekStart).start,
    end: getPeriodRange(unit, last, weekStart).end,
});

/** Returns "week", "month" or "year": the finest unit that gives `range` a short table. */
export const selectPeriodUnit = range => {
    const dayCount = differenceInCalendarDays(range.end, range.start);
    return Object.keys(MAX_DAY_COUNTS).find(unit => dayCount <= MAX_DAY_COUNTS[unit]) ?? "year";
};

/** Drops the trailing `periods` that start after `today` and have no records, but never all. */
export const trimFuturePeriods = (periods, today) => {
    const { end: tomorrow } = getDaysRange(today, today);
    const lastIndex = periods.findLastIndex(
        period => period.start < tomorrow || period.recordCount > 0,
    );
    return lastIndex === -1 ? periods : periods.slice(0, lastIndex + 1);
};

/** Labels a period of `listPeriods`. Weeks and partial periods are labelled by their dates. */
export const formatPeriodLabel = (unit, period, formatters) =>
    period.isPartial ? formatters.formatRange(period) : formatters.formatPeriod(unit, period);
