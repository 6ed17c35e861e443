import {
    getLastAttempt,
    getLastBackup,
    listUndismissedFailures,
} from "../../Database/Backup/backupLogRepository";
import { setDeviceValue } from "../../Database/deviceStateRepository";
import { createEmitter } from "../../Domain/createEmitter";
import { explainFailure } from "./backupErrors";
import { dismissBackupReminder, getBackupReminder } from "./backupReminder";
import { BACKUP_TARGET_IDS, createBackupTargets } from "./backupTargets";
import { AUTO_BACKUP_KEYS, createBackupRunner } from "./createBackupRunner";
import { createRestorer } from "./createRestorer";
import { removeSharedBackups, shareBackup } from "./shareBackup";
import { startAutomaticBackups } from "./startAutomaticBackups";
import { removeTemporaryFiles } from "./temporaryFiles";

/** Backs up to, and restores from, the targets of BACKUP_TARGET_IDS. See docs/backup.md. */
export const createBackupService = async ({ platform, database, cloudAccounts, externalFlows }) => {
    // Leftover files only waste space, which is no reason to stop the app from starting.
    await Promise.allSettled([removeTemporaryFiles(platform), removeSharedBackups(platform)]);

    const changes = createEmitter();
    const targets = createBackupTargets({ platform, database, cloudAccounts, externalFlows });
    const runners = Object.fromEntries(
        BACKUP_TARGET_IDS.map(targetId => [
            targetId,
            createBackupRunner({
                platform,
                database,
                targetId,
                target: targets[targetId],
                onChange: changes.emit,
            }),
        ]),
    );
    const restorer = createRestorer({ platform, database, externalFlows, targets });
    const automaticBackups = startAutomaticBackups({ platform, externalFlows, runners });
    const stopFunctions = [
        automaticBackups.stop,
        ...Object.values(cloudAccounts).map(account => account.subscribe(changes.emit)),
    ];

    const setAutomatic = async (targetId, isEnabled) => {
        await setDeviceValue(database, AUTO_BACKUP_KEYS[targetId], isEnabled);
        changes.emit();
    };

    const waitUntilIdle = async () => {
        const workers = [automaticBackups, restorer, ...Object.values(runners)];
        await Promise.all(workers.map(worker => worker.waitUntilIdle()));
    };

    return {
        /** Calls `listener()` when a target's status or the notices may have changed. */
        subscribe: changes.subscribe,

        getDestination: targetId => targets[targetId].getDestination(),

        getTargetStatus: async targetId => {
            const destination = await targets[targetId].getDestination();
            const lastAttempt = await getLastAttempt(database, targetId, destination.id);
            return {
                destination,
                lastBackupAt: (await getLastBackup(database, targetId, destination.id))?.at ?? null,
                failureMessage: lastAttempt?.isDismissed === 0 ? lastAttempt.message : null,
                supportsAutomatic: targetId in AUTO_BACKUP_KEYS,
                isAutomatic: await runners[targetId].isAutomaticEnabled(),
                isRunning: runners[targetId].isRunning(),
            };
        },

        /** Opens the directory picker or the provider's sign-in. Resolves to false on cancel. */
        connectTarget: targetId =>
            explainFailure(targetId, "That did not work. Please try again.", async () => {
                const isConnected = (await targets[targetId].connect()) !== null;
                if (isConnected) {
                    await runners[targetId].clearFailureNotice();
                }
                return isConnected;
            }),

        /** Signs out of a cloud target and ends its automatic backups. Resolves to `{isRevoked}`. */
        disconnectTarget: async targetId => {
            if (targetId in AUTO_BACKUP_KEYS) {
                await setAutomatic(targetId, false);
            }
            return cloudAccounts[targetId].disconnect();
        },

        setAutomatic,
        backUpNow: targetId => runners[targetId].backUpNow(),
        shareBackup: () =>
            explainFailure("local", "The backup could not be exported.", () =>
                shareBackup({ platform, database, externalFlows }),
            ),
        runPendingBackups: automaticBackups.runPendingBackups,

        listBackups: restorer.listBackups,
        pickBackupFile: restorer.pickBackupFile,
        prepareRestore: restorer.prepareRestore,

        /** Resolves to what the home screen shows: failed automatic backups and the reminder. */
        getNotices: async () => ({
            failures: await listUndismissedFailures(database),
            reminder: await getBackupReminder(database, platform.clock.getTime()),
        }),
        dismissFailure: targetId => runners[targetId].clearFailureNotice(),
        dismissReminder: async () => {
            await dismissBackupReminder(database);
            changes.emit();
        },

        waitUntilIdle,
        stop: () => {
            stopFunctions.forEach(stopListening => stopListening());
            return waitUntilIdle();
        },
    };
};
