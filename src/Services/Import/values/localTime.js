import { MINUTE_MS } from "./parseDate";

/** Numbers the local days, minutes or seconds, by `precision` in milliseconds. */
export const getLocalPeriodIndex = (time, precision) =>
    Math.floor((time - new Date(time).getTimezoneOffset() * MINUTE_MS) / precision);
