import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addQuarters } from "date-fns/addQuarters";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";

// A range is `{start, end}`: ISO instants, `end` exclusive, both null for all time.
// `weekStart` is 1 for Monday to 7 for Sunday. Calendar arithmetic uses the device time zone.

const UNITS = {
    day: { getStart: startOfDay, add: addDays },
    week: { getStart: startOfWeek, add: addWeeks },
    month: { getStart: startOfMonth, add: addMonths },
    quarter: { getStart: startOfQuarter, add: addQuarters },
    year: { getStart: startOfYear, add: addYears },
};

export const ALL_TIME = { start: null, end: null };

/** Returns `date` moved by `count` periods of `unit`. */
export const shiftDate = (unit, date, count) => UNITS[unit].add(date, count);

/** Returns the range of the `unit` ("all" included) that contains `date`. */
export const getPeriodRange = (unit, date, weekStart = 1) => {
    if (unit === "all") {
        return ALL_TIME;
    }
    const getStart = day => UNITS[unit].getStart(day, { weekStartsOn: weekStart % 7 });
    const start = getStart(date);
    // A day starts at 01:00 where daylight saving skips midnight, so the end is aligned again.
    const end = getStart(shiftDate(unit, start, 1));
    return { start: start.toISOString(), end: end.toISOString() };
};

/** Returns the range from the start of `firstDay` to the end of `lastDay`. */
export const getDaysRange = (firstDay, lastDay) => ({
    start: getPeriodRange("day", firstDay).start,
    end: getPeriodRange("day", lastDay).end,
});

/** Returns the last instant inside a bounded range. */
export const getLastInstant = range => new Date(new Date(range.end).getTime() - 1);

export const isInRange = (date, range) => {
    const instant = new Date(date).toISOString();
    return range.start === null || (instant >= range.start && instant < range.end);
};

/**
 * Returns the range that the period containing `date` is compared with: the previous period, cut
 * to the same span of days while the period is still running. Null for "all" and future periods.
 */
export const getComparisonRange = (unit, date, weekStart, now) => {
    const range = getPeriodRange(unit, date, weekStart);
    if (range.start === null || new Date(range.start) > now) {
        return null;
    }
    const previous = getPeriodRange(unit, shiftDate(unit, date, -1), weekStart);
    return isInRange(now, range)
        ? getDaysRange(previous.start, shiftDate(unit, now, -1))
        : previous;
};
