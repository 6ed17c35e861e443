import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

const NEWEST_COUNT = 5;
const DAILY_DAY_COUNT = 14;

const selectNewestOfEachPeriod = (backups, periodPattern) => {
    const newestByPeriod = new Map();
    for (const backup of [...backups].reverse()) {
        newestByPeriod.set(format(backup.at, periodPattern), backup);
    }
    return [...newestByPeriod.values()];
};

/**
 * Returns which of the automatic `backups` (newest first, each with its instant `at`) to delete.
 * The newest 5 stay, and so does the last one of each of the past 14 days and of every month.
 */
export const selectExpiredBackups = (backups, now) => {
    const recentBackups = backups.filter(
        backup => differenceInCalendarDays(now, backup.at) < DAILY_DAY_COUNT,
    );
    const retainedBackups = new Set([
        ...backups.slice(0, NEWEST_COUNT),
        ...selectNewestOfEachPeriod(recentBackups, "yyyy-MM-dd"),
        ...selectNewestOfEachPeriod(backups, "yyyy-MM"),
    ]);
    return backups.filter(backup => !retainedBackups.has(backup));
};
