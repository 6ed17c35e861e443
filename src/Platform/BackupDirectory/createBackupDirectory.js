import { createSerialQueue } from "../../Domain/createSerialQueue";
import { convertCancellationToNull } from "../convertCancellationToNull";
import { createCodedError } from "../createCodedError";

const INCOMPLETE_SUFFIX = ".marginbook-incomplete";
const REPLACED_SUFFIX = ".marginbook-replaced";

const isTemporary = entry =>
    entry.filename.endsWith(INCOMPLETE_SUFFIX) || entry.filename.endsWith(REPLACED_SUFFIX);

/**
 * Implements `platform.backupDirectory` on react-native-file-access (`fileAccess`). `access` holds
 * what differs between the systems; see `createAndroidAccess` and `createIosAccess`.
 */
export const createBackupDirectory = ({ picker, fileAccess, files, access }) => {
    const enqueue = createSerialQueue();

    const listEntries = async directory =>
        (await fileAccess.statDir(directory)).filter(
            entry => entry.type === "file" && entry.filename,
        );

    // Android can read, rename and delete a document only through the path in a listing.
    const findEntry = async (directory, name) =>
        (await listEntries(directory)).find(entry => entry.filename === name);

    const getEntry = async (directory, name) => {
        const entry = await findEntry(directory, name);
        if (!entry) {
            throw new Error(`File ${name} does not exist in the backup directory`);
        }
        return entry;
    };

    const renameFile = async (directory, oldName, newName) => {
        const entry = await getEntry(directory, oldName);
        await fileAccess.mv(entry.path, access.getRenameTarget(directory, newName));
    };

    /** Rolls back a failed or interrupted save, or completes one that has renamed its file. */
    const resolveTemporaryFiles = async directory => {
        try {
            for (const entry of (await listEntries(directory)).filter(isTemporary)) {
                const isReplaced = entry.filename.endsWith(REPLACED_SUFFIX);
                const originalName = entry.filename.replace(REPLACED_SUFFIX, "");
                if (isReplaced && !(await findEntry(directory, originalName))) {
                    await renameFile(directory, entry.filename, originalName);
                } else {
                    await fileAccess.unlink(entry.path);
                }
            }
        } catch {
            // The next operation repeats the cleanup, whose failure must not block a restore.
        }
    };

    const writeAndReplaceFile = async (directory, name, sourcePath) => {
        const incompleteName = name + INCOMPLETE_SUFFIX;
        await fileAccess.cp(sourcePath, access.getNewFilePath(directory, incompleteName));

        const { size } = await getEntry(directory, incompleteName);
        const expectedSize = await files.getSize(sourcePath);
        if (size !== expectedSize) {
            throw new Error(`Wrote ${size} of ${expectedSize} bytes of ${name}`);
        }

        if (await findEntry(directory, name)) {
            await renameFile(directory, name, name + REPLACED_SUFFIX);
        }
        await renameFile(directory, incompleteName, name);
    };

    const runInDirectory = (uri, task) =>
        enqueue(async () => {
            const directory = await access.openDirectory(uri);
            try {
                // Android lists a directory whose grant was lost as empty, without an error.
                if (directory === null || !(await fileAccess.isDir(directory))) {
                    throw createCodedError("permission-denied", `No access to directory ${uri}`);
                }
                await resolveTemporaryFiles(directory);
                return await task(directory);
            } finally {
                await access.closeDirectory();
            }
        });

    return {
        pick: async () => {
            const selection = await convertCancellationToNull(
                picker.pickDirectory({ requestLongTermAccess: true }),
            );
            return selection && enqueue(() => access.storeSelection(selection));
        },
        isAccessible: uri => runInDirectory(uri, () => true).catch(() => false),
        listFiles: uri =>
            runInDirectory(uri, async directory =>
                (await listEntries(directory))
                    .filter(entry => !isTemporary(entry))
                    .map(entry => ({ name: entry.filename, size: entry.size })),
            ),
        saveFile: (uri, name, sourcePath) =>
            runInDirectory(uri, async directory => {
                try {
                    await writeAndReplaceFile(directory, name, sourcePath);
                } finally {
                    await resolveTemporaryFiles(directory);
                }
            }),
        loadFile: (uri, name, targetPath) =>
            runInDirectory(uri, async directory => {
                const entry = await getEntry(directory, name);
                await files.remove(targetPath);
                await fileAccess.cp(entry.path, targetPath);
            }),
        removeFile: (uri, name) =>
            runInDirectory(uri, async directory => {
                const entry = await findEntry(directory, name);
                if (entry) {
                    await fileAccess.unlink(entry.path);
                }
            }),
    };
};
