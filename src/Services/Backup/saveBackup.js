import { subDays } from "date-fns/subDays";
import { writeBackupFile } from "../../Database/Backup/backupFile";
import { getDataRevision } from "../../Database/deviceStateRepository";
import { createBackupFileName } from "../../Domain/backupFileNames";
import { createTemporaryFile } from "./temporaryFiles";

const TOMBSTONE_RETENTION_DAYS = 90;

/**
 * Stores a copy of the database at `target` under a name that no file there has. Resolves to
 * `{fileName, dataRevision}`; the file holds at least every change up to that revision.
 */
export const saveBackup = async ({ platform, database }, target) => {
    const existingNames = (await target.listFiles()).map(file => file.name);
    const now = platform.clock.getTime();
    const deletedBefore = subDays(now, TOMBSTONE_RETENTION_DAYS).toISOString();
    const dataRevision = await getDataRevision(database);
    const snapshot = createTemporaryFile(platform);
    try {
        await writeBackupFile(platform, database, snapshot.name, deletedBefore);
        const name = createBackupFileName(now, existingNames);
        return { fileName: await target.saveFile(name, snapshot.path), dataRevision };
    } finally {
        await snapshot.remove();
    }
};
