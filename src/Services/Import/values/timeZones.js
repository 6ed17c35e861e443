const HOUR_MS = 3_600_000;

// prettier-ignore
const OFFSET_HOURS = {
    Z: 0, UTC: 0, GMT: 0, WET: 0, BST: 1, WEST: 1, CET: 1, MEZ: 1, CEST: 2, MESZ: 2, EET: 2, EEST: 3,
    NST: -3.5, NDT: -2.5, AST: -4, ADT: -3, EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6,
    PST: -8, PDT: -7, AKST: -9, AKDT: -8, HST: -10, SGT: 8, HKT: 8, AWST: 8, JST: 9,
    ACST: 9.5, ACDT: 10.5, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13,
};

/** The zone names that Square writes, in the countries where it operates. */
const IANA_NAMES = {
    "Pacific Time (US & Canada)": "America/Los_Angeles",
    "Mountain Time (US & Canada)": "America/Denver",
    "Central Time (US & Canada)": "America/Chicago",
    "Eastern Time (US & Canada)": "America/New_York",
    "Atlantic Time (Canada)": "America/Halifax",
    "Indiana (East)": "America/Indiana/Indianapolis",
    Alaska: "America/Anchorage",
    Arizona: "America/Phoenix",
    Hawaii: "Pacific/Honolulu",
    Newfoundland: "America/St_Johns",
    Saskatchewan: "America/Regina",
    London: "Europe/London",
    Edinburgh: "Europe/London",
    Dublin: "Europe/Dublin",
    Paris: "Europe/Paris",
    Madrid: "Europe/Madrid",
    Tokyo: "Asia/Tokyo",
    Adelaide: "Australia/Adelaide",
    Brisbane: "Australia/Brisbane",
    Canberra: "Australia/Sydney",
    Darwin: "Australia/Darwin",
    Hobart: "Australia/Hobart",
    Melbourne: "Australia/Melbourne",
    Perth: "Australia/Perth",
    Sydney: "Australia/Sydney",
};

const NUMERIC_OFFSET_PATTERN = /^(?:GMT|UTC)?\s?([+-])(\d{1,2}):?(\d{2})?$/i;
const IANA_NAME_PATTERN = /^[A-Z][a-z]+\/[\w/-]+$/;

/** Returns the function from an instant to the offset of `timeZone`, or null for an unknown zone. */
const createOffsetReader = timeZone => {
    let formatter;
    try {
        formatter = new Intl.DateTimeFormat("en-US", {
            timeZone,
            hourCycle: "h23",
            year: "numeric",
            month: "numeric",
            day: "numeric",
            hour: "numeric",
            minute: "numeric",
        });
    } catch {
        return null;
    }
    return time => {
        const [month, day, year, hour, minute] = formatter.format(time).match(/\d+/g).map(Number);
        return Date.UTC(year, month - 1, day, hour % 24, minute) - time;
    };
};

const createNamedZoneConverter = timeZone => {
    const readOffset = createOffsetReader(timeZone);
    if (!readOffset) {
        return null;
    }
    const offsetsByHour = new Map();
    return wallTime => {
        const hour = wallTime - (wallTime % HOUR_MS);
        if (!offsetsByHour.has(hour)) {
            offsetsByHour.set(hour, readOffset(hour - readOffset(hour)));
        }
        return wallTime - offsetsByHour.get(hour);
    };
};

const createConverter = zoneText => {
    const numeric = NUMERIC_OFFSET_PATTERN.exec(zoneText);
    const offsetHours = numeric
        ? Number(`${numeric[1]}1`) * (Number(numeric[2]) + Number(numeric[3] ?? 0) / 60)
        : OFFSET_HOURS[zoneText.toUpperCase()];
    if (offsetHours !== undefined) {
        return wallTime => wallTime - Math.round(offsetHours * HOUR_MS);
    }
    const timeZone = IANA_NAME_PATTERN.test(zoneText) ? zoneText : IANA_NAMES[zoneText];
    return typeof timeZone === "string" ? createNamedZoneConverter(timeZone) : null;
};

const convertersByZone = new Map();

/**
 * Returns the instant at which clocks in `zoneText` show `wallTime` (the clock's reading as if it
 * were UTC), or null when the zone is not known.
 */
export const convertWallTime = (wallTime, zoneText) => {
    if (!convertersByZone.has(zoneText)) {
        convertersByZone.set(zoneText, createConverter(zoneText));
    }
    return convertersByZone.get(zoneText)?.(wallTime) ?? null;
};
