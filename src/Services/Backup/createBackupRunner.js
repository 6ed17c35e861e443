import {
    addBackupLogEntry,
    deleteBackupLogEntry,
    dismissFailures,
    getLastBackup,
    listAutomaticBackups,
} from "../../Database/Backup/backupLogRepository";
import { getDataRevision, getDeviceValue } from "../../Database/deviceStateRepository";
import { selectExpiredBackups } from "../../Domain/backupRetention";
import { createSerialQueue } from "../../Domain/createSerialQueue";
import { assertDestinationReady, explainFailure } from "./backupErrors";
import { saveBackup } from "./saveBackup";

/** The device state keys of the "back up on exit" switches, in the order that the backups run. */
export const AUTO_BACKUP_KEYS = { local: "autoBackupLocal", dropbox: "autoBackupDropbox" };

const FAILURE_MESSAGE = "The backup could not be made. Your records are unchanged.";

/** Makes and logs the backups of one target, one at a time. `onChange()` follows each state change. */
export const createBackupRunner = ({ platform, database, targetId, target, onChange }) => {
    const enqueue = createSerialQueue();
    let isRunning = false;

    const logAttempt = (executor, entry) =>
        addBackupLogEntry(executor, {
            ...entry,
            target: targetId,
            at: new Date(platform.clock.getTime()).toISOString(),
        });

    const isAutomaticEnabled = async () =>
        targetId in AUTO_BACKUP_KEYS &&
        (await getDeviceValue(database, AUTO_BACKUP_KEYS[targetId])) === true;

    /** A change is pending until a backup that holds it is logged, so a killed run is repeated. */
    const hasPendingChanges = async destination => {
        const lastBackup = await getLastBackup(database, targetId, destination.id);
        return (await getDataRevision(database)) !== (lastBackup?.dataRevision ?? 0);
    };

    const runBackup = async (destination, { isAutomatic, keepsFailureNotice = false }) => {
        const attempt = { destination: destination.id, isAutomatic };
        isRunning = true;
        onChange();
        try {
            return await explainFailure(targetId, FAILURE_MESSAGE, async () => {
                assertDestinationReady(destination, targetId);
                const backup = await saveBackup({ platform, database }, target);
                await database.transaction(async transaction => {
                    await logAttempt(transaction, { ...attempt, ...backup, status: "ok" });
                    if (!keepsFailureNotice) {
                        await dismissFailures(transaction, targetId);
                    }
                });
                return backup.fileName;
            });
        } catch (error) {
            // On a full disk the log cannot be written either; the first error is the one to report.
            const failure = { ...attempt, status: "failed", message: error.message };
            await logAttempt(database, failure).catch(() => {});
            throw error;
        } finally {
            isRunning = false;
            onChange();
        }
    };

    const pruneBackups = async destination => {
        const backups = await listAutomaticBackups(database, targetId, destination.id);
        const expiredBackups = selectExpiredBackups(backups, platform.clock.getTime());
        const files = expiredBackups.length > 0 ? await target.listFiles() : [];
        for (const backup of expiredBackups) {
            const file = files.find(candidate => candidate.name === backup.fileName);
            if (file) {
                await target.removeFile(file);
            }
            await deleteBackupLogEntry(database, backup.id);
        }
    };

    return {
        isRunning: () => isRunning,
        isAutomaticEnabled,

        clearFailureNotice: async () => {
            await dismissFailures(database, targetId);
            onChange();
        },

        /** Resolves to the file's name, or rejects with a `UserFacingError`. */
        backUpNow: () =>
            enqueue(async () => runBackup(await target.getDestination(), { isAutomatic: false })),

        /** With `keepsFailureNotice`, a success leaves an earlier failure on the home screen. */
        backUpIfPending: ({ keepsFailureNotice }) =>
            enqueue(async () => {
                if (!(await isAutomaticEnabled())) {
                    return;
                }
                const destination = await target.getDestination();
                if (await hasPendingChanges(destination)) {
                    await runBackup(destination, { isAutomatic: true, keepsFailureNotice });
                    await pruneBackups(destination);
                }
            }),

        waitUntilIdle: () => enqueue(() => {}),
    };
};
