import { getDeviceValue, setDeviceValue } from "../../Database/deviceStateRepository";

// A target is a storage location for backup files:
// - connect() lets the seller choose the directory or account, and resolves to null on cancel.
// - getDestination() resolves to `{state, id, name}`. The state is "ready", "not-configured",
//   "disconnected", "no-directory" or "permission-denied". The id names the directory or account.
// - listFiles() resolves to its files, each with at least `name` and `size`.
// - saveFile(name, sourcePath) resolves to the name under which the file was stored.
// - loadFile(file, targetPath) and, where backups are pruned, removeFile(file) take a listed file.

/** The targets that the seller backs up to. "undo" is a fourth, written only by a restore. */
export const BACKUP_TARGET_IDS = ["local", "dropbox", "gdrive"];

export const TARGET_LABELS = {
    local: "Device folder",
    dropbox: "Dropbox",
    gdrive: "Google Drive",
    undo: "Saved before a restore",
};

const BACKUP_DIRECTORY_KEY = "backupDirectory";
const DRIVE_DIRECTORY_NAME = "Marginbook backups";
const UNDO_FILE_PREFIX = "before-restore-";

const createDirectoryTarget = ({ backupDirectory }, database, externalFlows) => {
    const getDirectory = () => getDeviceValue(database, BACKUP_DIRECTORY_KEY);
    const getUri = async () => (await getDirectory()).uri;

    return {
        connect: async () => {
            const directory = await externalFlows.run(() => backupDirectory.pick());
            if (directory) {
                await setDeviceValue(database, BACKUP_DIRECTORY_KEY, directory);
            }
            return directory;
        },
        getDestination: async () => {
            const directory = await getDirectory();
            if (!directory) {
                return { state: "no-directory", id: null };
            }
            const { uri, name, isRemovedWithApp } = directory;
            const state = (await backupDirectory.isAccessible(uri)) ? "ready" : "permission-denied";
            return { state, id: uri, name, isRemovedWithApp };
        },
        listFiles: async () => backupDirectory.listFiles(await getUri()),
        saveFile: async (name, sourcePath) => {
            await backupDirectory.saveFile(await getUri(), name, sourcePath);
            return name;
        },
        loadFile: async (file, targetPath) =>
            backupDirectory.loadFile(await getUri(), file.name, targetPath),
        removeFile: async file => backupDirectory.removeFile(await getUri(), file.name),
    };
};

const getAccountDestination = async account => {
    const { state, accountId, email } = await account.getStatus();
    return { state: state === "connected" ? "ready" : state, id: accountId, name: email };
};

const createDropboxTarget = ({ files }, account) => ({
    connect: account.connect,
    getDestination: () => getAccountDestination(account),
    listFiles: async () => (await account.client.listDirectory("")).files,
    saveFile: async (name, sourcePath) => {
        const bytes = await files.readBytes(sourcePath);
        // Another device can take the name between the listing and the upload.
        return (await account.client.uploadFile(`/${name}`, bytes, { keepsExisting: true })).name;
    },
    loadFile: async (file, targetPath) =>
        files.writeBytes(targetPath, await account.client.downloadFile(file.path, file)),
    removeFile: file => account.client.deleteFile(file.path),
});

const createDriveTarget = ({ files }, account) => {
    const { client } = account;
    return {
        connect: account.connect,
        getDestination: () => getAccountDestination(account),
        listFiles: async () => {
            const directoryIds = await client.findDirectoryIds(DRIVE_DIRECTORY_NAME);
            return (await Promise.all(directoryIds.map(id => client.listFiles(id)))).flat();
        },
        saveFile: async (name, sourcePath) => {
            const [oldestId] = await client.findDirectoryIds(DRIVE_DIRECTORY_NAME);
            const directoryId = oldestId ?? (await client.createDirectory(DRIVE_DIRECTORY_NAME));
            await client.uploadFile(directoryId, name, await files.readBytes(sourcePath));
            return name;
        },
        loadFile: async (file, targetPath) =>
            files.writeBytes(targetPath, await client.downloadFile(file)),
    };
};

/** The copies made before each restore. They are in the app's storage, which needs no permission. */
const createUndoTarget = ({ files }) => {
    const getPath = name => `${files.databaseDirectory}/${UNDO_FILE_PREFIX}${name}`;
    return {
        getDestination: async () => ({ state: "ready", id: "undo" }),
        listFiles: async () => {
            const names = (await files.listNames(files.databaseDirectory))
                .filter(name => name.startsWith(UNDO_FILE_PREFIX))
                .map(name => name.slice(UNDO_FILE_PREFIX.length));
            return Promise.all(
                names.map(async name => ({ name, size: await files.getSize(getPath(name)) })),
            );
        },
        saveFile: async (name, sourcePath) => {
            await files.move(sourcePath, getPath(name));
            return name;
        },
        loadFile: (file, targetPath) => files.copy(getPath(file.name), targetPath),
        removeFile: file => files.remove(getPath(file.name)),
    };
};

export const createBackupTargets = ({ platform, database, cloudAccounts, externalFlows }) => ({
    local: createDirectoryTarget(platform, database, externalFlows),
    dropbox: createDropboxTarget(platform, cloudAccounts.dropbox),
    gdrive: createDriveTarget(platform, cloudAccounts.gdrive),
    undo: createUndoTarget(platform),
});
