import { findMonth } from "./monthNames";
import { convertWallTime } from "./timeZones";

export const DAY_MS = 86_400_000;
export const MINUTE_MS = 60_000;
const SECOND_MS = 1000;

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)(.*)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?!\d)(.*)$/;
export const NUMERIC_DATE_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?![\d:])(.*)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const DAY_MONTH_NAME_PATTERN =
    /^(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:of |de )?([a-zäéû]{3,})[-/., ]*(?:de )?(\d{4}|\d\d)(?![\d:])(.*)$/i;
const MONTH_NAME_DAY_PATTERN =
    /^([a-zäéû]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)(?![\d:])(.*)$/i;
const YEAR_MONTH_NAME_PATTERN = /^(\d{4})[-/. ]([a-zäéû]{3,})[-/. ]+(\d\d?)(?!\d)(.*)$/i;
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}(?:[.,]\d+)?(?= |$)/;
const BARE_NUMBER_PATTERN = /^\d*([.,]\d+)?$/;
const TIME_PATTERN =
    /^(?:T|[, ]+(?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\b\.?)? ?([a-z+-].*)?$/i;

/** The capture groups of the year, month and day in NUMERIC_DATE_PATTERN. */
const GROUPS_BY_ORDER = { dmy: [3, 2, 1], mdy: [3, 1, 2], ymd: [1, 2, 3] };

const readYear = text => {
    const year = Number(text);
    return text.length === 4 ? year : year + (year >= MIN_YEAR % 100 ? 1900 : 2000);
};

const readParts = (match, [yearGroup, monthGroup, dayGroup]) => ({
    year: readYear(match[yearGroup]),
    month: Number(match[monthGroup]) || findMonth(match[monthGroup]),
    day: Number(match[dayGroup]),
    timeText: match[4],
});

const splitDate = (text, dateOrder) => {
    const patterns = [
        [YEAR_FIRST_PATTERN, GROUPS_BY_ORDER.ymd],
        [NUMERIC_DATE_PATTERN, GROUPS_BY_ORDER[dateOrder]],
        [MONTH_NAME_DAY_PATTERN, GROUPS_BY_ORDER.mdy],
        [DAY_MONTH_NAME_PATTERN, GROUPS_BY_ORDER.dmy],
        [YEAR_MONTH_NAME_PATTERN, GROUPS_BY_ORDER.ymd],
        [COMPACT_PATTERN, GROUPS_BY_ORDER.ymd],
    ];
    for (let index = 0; index < patterns.length; index++) {
        const match = patterns[index][0].exec(text);
        if (match) {
            return readParts(match, patterns[index][1]);
        }
    }
    return null;
};

const NOON = { hour: 12, minute: 0, second: 0, precision: DAY_MS };

const parseTime = timeText => {
    if (timeText === "") {
        return NOON;
    }
    const match = TIME_PATTERN.exec(timeText);
    if (!match) {
        return null;
    }
    const clockHour = Number(match[1]);
    const meridiem = clockHour <= 12 ? match[4]?.toLowerCase() : undefined;
    const hour = meridiem ? (clockHour % 12) + (meridiem === "p" ? 12 : 0) : clockHour;
    const minute = Number(match[2]);
    const second = Number(match[3] ?? 0);
    const precision = match[3] ? SECOND_MS : MINUTE_MS;
    return hour < 24 && minute < 60 && second < 60
        ? { hour, minute, second, precision, zoneText: match[5] }
        : null;
};

const isCalendarDate = (year, month, day) =>
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);

/** Rewrites a spreadsheet's day number, such as 45730 or 45730.5, as an ISO date. */
const formatSerialNumber = text => {
    const seconds = Math.round((Number(text.replace(",", ".")) * DAY_MS) / SECOND_MS);
    const isoText = new Date(SPREADSHEET_EPOCH + seconds * SECOND_MS).toISOString();
    return isoText.replace(/(T00:00:00)?\.000Z$/, "");
};

const normalizeDateText = text =>
    text
        .replace(/\s+/g, " ")
        .replace(WEEKDAY_PATTERN, "")
        .replace(SERIAL_NUMBER_PATTERN, formatSerialNumber);

/**
 * Parses a date with an optional time and zone. `dateOrder` ("dmy", "mdy" or "ymd") applies to
 * all-numeric dates only. Without a time it is local noon; without a known zone it is local time.
 * Returns `{time, wallTime, precision}` in milliseconds, or null. `wallTime` is the reading as
 * written, which is the same on every device; `precision` is a day, a minute or a second.
 */
export const parseDate = (text, dateOrder) => {
    const isoMatch = YEAR_FIRST_PATTERN.exec(text);
    const isoTime = isoMatch && parseTime(isoMatch[4]);
    const parts = isoTime
        ? readParts(isoMatch, GROUPS_BY_ORDER.ymd)
        : splitDate(normalizeDateText(text), dateOrder);
    const clock = isoTime ?? (parts && parseTime(parts.timeText));
    if (!clock) {
        return null;
    }
    const { year, month, day } = parts;
    if (!isCalendarDate(year, month, day)) {
        return null;
    }
    const { hour, minute, second, precision, zoneText } = clock;
    const wallTime = Date.UTC(year, month - 1, day, hour, minute, second);
    const time =
        (zoneText ? convertWallTime(wallTime, zoneText) : null) ??
        new Date(year, month - 1, day, hour, minute, second).getTime();
    return { time, wallTime, precision };
};

/** Tells whether `text` is written as a date in some order. A bare number is not. */
export const isDateText = text =>
    !BARE_NUMBER_PATTERN.test(text) && (parseDate(text, "dmy") ?? parseDate(text, "mdy")) !== null;
