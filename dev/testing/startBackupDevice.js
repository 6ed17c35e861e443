import { openDatabase } from "../../src/Database/openDatabase";
import { saveSales, setSalesDeleted } from "../../src/Database/salesRepository";
import { SALES_TABLE, SYNCED_TABLES } from "../../src/Database/tables";
import { createSale } from "../../src/Domain/records";
import { createBackupService } from "../../src/Services/Backup/createBackupService";
import { createCloudAccounts } from "../../src/Services/Cloud/createCloudAccounts";
import { createExternalFlows } from "../../src/Services/externalFlows";
import { listLiveRecords } from "./listLiveRecords";
import { restoreBackup } from "./restoreBackup";

const SOLD_AT = "2026-03-14T09:30:00.000Z";

/** Opens the database and the backup service on `platform`, with shortcuts for backup tests. */
export const startBackupDevice = async (platform, openedDatabase) => {
    const database = openedDatabase ?? (await openDatabase(platform));
    const externalFlows = createExternalFlows();
    const cloudAccounts = createCloudAccounts({ platform, externalFlows });
    const backup = await createBackupService({ platform, database, cloudAccounts, externalFlows });
    await backup.waitUntilIdle();

    const setAppState = async state => {
        platform.appState.setState(state);
        await backup.waitUntilIdle();
    };

    return {
        platform,
        database,
        externalFlows,
        backup,
        setAppState,

        /** Adds or replaces a sale whose id, and by default its item name, is `id`. */
        saveSale: (id, fields) =>
            database.transaction(transaction =>
                saveSales(transaction, [
                    createSale({
                        id,
                        itemName: id,
                        soldAt: SOLD_AT,
                        createdAt: SOLD_AT,
                        ...fields,
                    }),
                ]),
            ),

        deleteSales: ids =>
            database.transaction(transaction => setSalesDeleted(transaction, ids, true)),

        getSaleIds: async () => (await listLiveRecords(database, SALES_TABLE)).map(sale => sale.id),

        /** Returns every column of every synced row, by table. */
        dumpTables: () =>
            Promise.all(
                SYNCED_TABLES.map(({ name }) =>
                    database.query(`SELECT * FROM ${name} ORDER BY id`),
                ),
            ),

        getBackupNames: async targetId =>
            (await backup.listBackups(targetId)).map(file => file.name),

        restoreNewestBackup: async targetId =>
            restoreBackup(backup, (await backup.listBackups(targetId))[0]),

        restoreFileBytes: async bytes => {
            platform.filePicker.queueFile({ name: "backup.db", content: bytes });
            return restoreBackup(backup, await backup.pickBackupFile());
        },

        /** Ends the app and resolves to the device after the next launch. */
        relaunch: async () => {
            await backup.stop();
            await database.close();
            platform.appState.setState("active");
            return startBackupDevice(platform);
        },
    };
};
