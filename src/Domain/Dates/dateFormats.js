/** The date formats that a seller can choose, as date-fns patterns, each with its yearless form. */
export const SHORT_DATE_PATTERNS = {
    "MMM d, yyyy": "MMM d",
    "d MMM yyyy": "d MMM",
    "MM/dd/yyyy": "MM/dd",
    "dd/MM/yyyy": "dd/MM",
    "dd.MM.yyyy": "dd.MM.",
    "yyyy-MM-dd": "MM-dd",
};

export const DATE_FORMATS = Object.keys(SHORT_DATE_PATTERNS);

export const TIME_PATTERNS = { "12h": "h:mm a", "24h": "HH:mm" };

/** Indexed by `weekStart` − 1. */
export const WEEKDAY_NAMES = [
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
    "Sunday",
];
