import { findCurrency, getCurrencySettings } from "./Money/currencies";

// First days of the week by country, from the Unicode CLDR. All other countries start on Monday.
const SUNDAY_COUNTRIES =
    "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT " +
    "MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW";
const SATURDAY_COUNTRIES = "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY";

const MONTH_FIRST_COUNTRIES = "AS CA GU MH PH PR UM US VI";
const YEAR_FIRST_COUNTRIES = "CN HU JP KR LT SE TW";
const DOTTED_DATE_COUNTRIES = "AT CH CZ DE DK EE FI LV NO PL RO RU SK TR UA";

const selectByCountry = (countryCode, choices, fallback) =>
    choices.find(([countries]) => countries.split(" ").includes(countryCode))?.[1] ?? fallback;

/** Returns the first-run settings for the device's locale. */
export const createDefaultSettings = ({ countryCode, currencyCode, uses24HourClock }) => ({
    ...getCurrencySettings(findCurrency(currencyCode) ?? findCurrency("USD")),
    weekStart: selectByCountry(
        countryCode,
        [
            [SUNDAY_COUNTRIES, 7],
            [SATURDAY_COUNTRIES, 6],
        ],
        1,
    ),
    dateFormat: selectByCountry(
        countryCode,
        [
            [MONTH_FIRST_COUNTRIES, "MMM d, yyyy"],
            [YEAR_FIRST_COUNTRIES, "yyyy-MM-dd"],
            [DOTTED_DATE_COUNTRIES, "dd.MM.yyyy"],
        ],
        "d MMM yyyy",
    ),
    timeFormat: uses24HourClock ? "24h" : "12h",
    defaultEmail: null,
    defaultQuantity: "1",
    defaultChannel: null,
    defaultItemId: null,
    isMonthlyReportEnabled: false,
    monthlyReportDay: 10,
    monthlyReportFormat: "html",
});
