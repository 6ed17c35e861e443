// `Date.toISOString` and date-fns cost microseconds a call, which adds up over an import or a report.

const MINUTE_MS = 60_000;

const padNumber = (value, length = 2) => String(value).padStart(length, "0");

const formatUtcDateTime = date =>
    `${padNumber(date.getUTCFullYear(), 4)}-${padNumber(date.getUTCMonth() + 1)}-` +
    `${padNumber(date.getUTCDate())}T${padNumber(date.getUTCHours())}:` +
    `${padNumber(date.getUTCMinutes())}:${padNumber(date.getUTCSeconds())}`;

/** Returns what `toISOString` does for the epoch milliseconds `timeMs`, in the years 0 to 9999. */
export const formatInstant = timeMs => {
    const date = new Date(timeMs);
    return `${formatUtcDateTime(date)}.${padNumber(date.getUTCMilliseconds(), 3)}Z`;
};

/** Returns `instant` as local "yyyy-MM-ddTHH:mm:ss". */
export const formatLocalDateTime = instant => {
    const date = new Date(instant);
    return formatUtcDateTime(new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS));
};
