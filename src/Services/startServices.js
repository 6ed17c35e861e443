import { openDatabase } from "../Database/openDatabase";
import { createBackupService } from "./Backup/createBackupService";
import { createCloudAccounts } from "./Cloud/createCloudAccounts";
import { createExternalFlows } from "./externalFlows";
import { clearSecretsAfterReinstall } from "./Lock/clearSecretsAfterReinstall";
import { createLockService } from "./Lock/createLockService";
import { createReportMailService } from "./ReportMail/createReportMailService";
import { createSyncService } from "./Sync/createSyncService";

const servicesByPlatform = new WeakMap();

const createServices = async platform => {
    await clearSecretsAfterReinstall(platform);
    const database = await openDatabase(platform);
    try {
        const externalFlows = createExternalFlows();
        const lock = await createLockService({ platform, externalFlows });
        const cloudAccounts = await createCloudAccounts({ platform, externalFlows });
        const backup = await createBackupService({
            platform,
            database,
            cloudAccounts,
            externalFlows,
        });
        const sync = await createSyncService({ platform, database, cloudAccounts });
        const reportMail = await createReportMailService({ platform, database, sync });
        platform.backgroundTasks.register(() => runBackgroundTask(platform));

        const stop = async () => {
            servicesByPlatform.delete(platform);
            await Promise.all([lock, backup, reportMail, sync].map(service => service.stop()));
            await database.close();
        };
        return { database, externalFlows, lock, cloudAccounts, backup, sync, reportMail, stop };
    } catch (error) {
        await database.close();
        throw error;
    }
};

/**
 * Opens the database and starts the services, once for each `platform`: on Android the UI and the
 * background task share one JavaScript runtime. After a failure, the next call tries again.
 */
export const startServices = platform => {
    if (!servicesByPlatform.has(platform)) {
        const services = createServices(platform);
        servicesByPlatform.set(platform, services);
        services.catch(() => servicesByPlatform.delete(platform));
    }
    return servicesByPlatform.get(platform);
};

/** The work that the system runs while the app is not on screen. */
export const runBackgroundTask = async platform => {
    const { backup, sync, reportMail } = await startServices(platform);
    await Promise.all([backup.runPendingBackups(), sync.syncNow()]);
    await reportMail.waitUntilIdle();
};
