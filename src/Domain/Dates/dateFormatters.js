import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { SHORT_DATE_PATTERNS, TIME_PATTERNS } from "./dateFormats";
import { getLastInstant } from "./periods";

const RELATIVE_DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** A `date` argument is a Date, epoch milliseconds or an ISO instant. */
export const createDateFormatters = ({ dateFormat, timeFormat }) => {
    const shortPattern = SHORT_DATE_PATTERNS[dateFormat];

    const formatDate = date => format(date, dateFormat);

    const formatTime = date => format(date, TIME_PATTERNS[timeFormat]);

    /** Omits the year when it is that of `now`. */
    const formatShortDate = (date, now) =>
        isSameYear(date, now) ? format(date, shortPattern) : formatDate(date);

    /** Returns "Today", "Yesterday" or "Fri, Jan 8". */
    const formatDay = (date, now) =>
        RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ??
        `${format(date, "EEE")}, ${formatShortDate(date, now)}`;

    /** Returns "Dec 1–10" or "Dec 28 – Jan 3" for a bounded range. */
    const formatShortRange = range => {
        const lastDay = getLastInstant(range);
        const [first, last] = [range.start, lastDay].map(day => format(day, shortPattern));
        if (isSameDay(range.start, lastDay)) {
            return first;
        }
        return shortPattern === "MMM d" && isSameMonth(range.start, lastDay)
            ? `${first}–${format(lastDay, "d")}`
            : `${first} – ${last}`;
    };

    /** Returns "Jan 4 – Jan 10, 2027", with both years when they differ. */
    const formatRange = range => {
        if (range.start === null) {
            return "All time";
        }
        const lastDay = getLastInstant(range);
        if (isSameDay(range.start, lastDay)) {
            return formatDate(lastDay);
        }
        const first = dateFormat.startsWith("yyyy")
            ? formatDate(range.start)
            : formatShortDate(range.start, lastDay);
        return `${first} – ${formatDate(lastDay)}`;
    };

    /** Names a whole period of `unit`; weeks and any other range are labelled by their dates. */
    const formatPeriod = (unit, range) => {
        const pattern = { month: "MMMM yyyy", quarter: "QQQ yyyy", year: "yyyy" }[unit];
        return pattern ? format(range.start, pattern) : formatRange(range);
    };

    return {
        formatDate,
        formatTime,
        formatShortDate,
        formatDay,
        formatShortRange,
        formatRange,
        formatPeriod,
    };
};
