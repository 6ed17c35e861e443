import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { setDate } from "date-fns/setDate";
import { getPeriodRange } from "./Dates/periods";

// A month is text in the form "2026-12", so months sort as strings.

/** After a long time without a sync, only this many past months are still sent. */
const MAX_BACKLOG_MONTH_COUNT = 3;

const getMonth = (date, offset) => format(addMonths(date, offset), "yyyy-MM");

export const getLastMonth = now => getMonth(now, -1);

export const getFollowingMonth = month => getMonth(parseISO(month), 1);

export const getMonthRange = month => getPeriodRange("month", parseISO(month));

export const formatMonth = month => format(parseISO(month), "MMMM yyyy");

/** Returns the start of `day` in the month after `month`, or of its last day if it is shorter. */
export const getDueDate = (month, day) => {
    const followingMonth = parseISO(getFollowingMonth(month));
    return setDate(followingMonth, Math.min(day, getDaysInMonth(followingMonth)));
};

/** Returns the address that should get reports, in lower case as on the server, or null. */
const getRecipientAddress = ({ isMonthlyReportEnabled, defaultEmail }) =>
    isMonthlyReportEnabled && defaultEmail ? defaultEmail.toLowerCase() : null;

const findNextMonth = (firstOpenMonth, lastAutomaticMonth, now) => {
    // A month beyond the next can only come from a wrong clock, and must not block real ones.
    const isPlausible = month => month && month <= getMonth(now, 1);
    const lowerBounds = [
        isPlausible(firstOpenMonth) ? firstOpenMonth : getLastMonth(now),
        lastAutomaticMonth && getFollowingMonth(lastAutomaticMonth),
        getMonth(now, -MAX_BACKLOG_MONTH_COUNT),
    ];
    return lowerBounds
        .filter(isPlausible)
        .reduce((latest, month) => (month > latest ? month : latest));
};

/**
 * Returns what the monthly email does next. `serverState` is the server's `ReportMail` or null.
 * `cursor` is this device's `{address, month}` or null: the first month still owed to that address.
 *
 * `recipientStatus` is null until the server has `address`. `month` is the next automatic report.
 */
export const planReportMail = ({ settings, serverState, cursor, now }) => {
    const address = getRecipientAddress(settings);
    const recipient = serverState?.recipient;
    const firstOpenMonth = cursor?.address === address ? cursor.month : null;
    const month = findNextMonth(firstOpenMonth, serverState?.lastAutomaticMonth, now);
    const dueDate = getDueDate(month, settings.monthlyReportDay);
    return {
        address,
        format: settings.monthlyReportFormat,
        isRecipientOutdated: (recipient?.address ?? null) !== address,
        recipientStatus: recipient?.address === address ? recipient.status : null,
        month,
        dueDate,
        isDue: address !== null && dueDate <= now,
    };
};
