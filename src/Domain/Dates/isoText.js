import { memoize } from "../memoize";

// `Date.toISOString` and date-fns cost microseconds a call, which adds up over an import or a report.

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const padNumber = (value, length) => String(value).padStart(length, "0");

const formatDay = memoize(dayIndex => new Date(dayIndex * DAY_MS).toISOString().slice(0, 11));

const formatMinuteOfDay = memoize(
    minute => `${padNumber(Math.floor(minute / 60), 2)}:${padNumber(minute % 60, 2)}:`,
);

const formatMillisecondOfMinute = memoize(
    ms => `${padNumber(Math.floor(ms / SECOND_MS), 2)}.${padNumber(ms % SECOND_MS, 3)}Z`,
);

/** Returns what `toISOString` does for the epoch milliseconds `timeMs`, in the years 0 to 9999. */
export const formatInstant = timeMs => {
    const dayIndex = Math.floor(timeMs / DAY_MS);
    const timeOfDayMs = timeMs - dayIndex * DAY_MS;
    const millisecond = timeOfDayMs % MINUTE_MS;
    return (
        formatDay(dayIndex) +
        formatMinuteOfDay((timeOfDayMs - millisecond) / MINUTE_MS) +
        formatMillisecondOfMinute(millisecond)
    );
};

/** Returns `instant` as local "yyyy-MM-ddTHH:mm:ss". */
export const formatLocalDateTime = instant => {
    const date = new Date(instant);
    const offsetMs = Math.round(date.getTimezoneOffset() * MINUTE_MS);
    return formatInstant(date.getTime() - offsetMs).slice(0, 19);
};
