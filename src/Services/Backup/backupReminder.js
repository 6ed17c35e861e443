import { differenceInDays } from "date-fns/differenceInDays";
import { getLastBackupToAnyTarget } from "../../Database/Backup/backupLogRepository";
import { getDeviceValue, setDeviceValue } from "../../Database/deviceStateRepository";
import { getSalesDateSpan } from "../../Database/Queries/salesTotals";

const REMINDER_DAY_COUNT = 30;

/** Holds the log id of the backup that was the last one at the dismissal, or 0 without any. */
const DISMISSAL_KEY = "backupReminderDismissedAfter";

/**
 * Resolves to `{lastBackupAt}` when there are sales and no backup in 30 days, else to null. A
 * dismissed reminder returns only when a later backup has become 30 days old.
 */
export const getBackupReminder = async (database, now) => {
    const lastBackup = await getLastBackupToAnyTarget(database);
    const isOverdue = !lastBackup || differenceInDays(now, lastBackup.at) >= REMINDER_DAY_COUNT;
    const isDismissed = (await getDeviceValue(database, DISMISSAL_KEY)) === (lastBackup?.id ?? 0);
    const hasSales = (await getSalesDateSpan(database)).first !== null;
    return isOverdue && hasSales && !isDismissed ? { lastBackupAt: lastBackup?.at ?? null } : null;
};

export const dismissBackupReminder = async database =>
    setDeviceValue(database, DISMISSAL_KEY, (await getLastBackupToAnyTarget(database))?.id ?? 0);
