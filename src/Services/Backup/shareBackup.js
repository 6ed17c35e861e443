import { selectBackupFiles } from "../../Domain/backupFileNames";
import { saveBackup } from "./saveBackup";

const SQLITE_MIME_TYPE = "application/vnd.sqlite3";

/** The receiving app reads its file after the share call returns, so a later call removes it. */
export const removeSharedBackups = async ({ files }) => {
    const names = await files.listNames(files.cacheDirectory);
    for (const { name } of selectBackupFiles(names.map(name => ({ name })))) {
        await files.remove(`${files.cacheDirectory}/${name}`);
    }
};

/**
 * Opens the share sheet for a new backup in the cache directory. The backup is not logged, as the
 * system does not report whether it was saved.
 */
export const shareBackup = async ({ platform, database, externalFlows }) => {
    const { files, sharing } = platform;
    const getPath = name => `${files.cacheDirectory}/${name}`;
    const cacheTarget = {
        listFiles: async () => [],
        saveFile: async (name, sourcePath) => {
            await files.move(sourcePath, getPath(name));
            return name;
        },
    };

    await removeSharedBackups(platform);
    const { fileName } = await saveBackup({ platform, database }, cacheTarget);
    await externalFlows.run(() =>
        sharing.shareFile({ path: getPath(fileName), mimeType: SQLITE_MIME_TYPE, title: fileName }),
    );
};
