const DIRECTORY_URI = "stand-in://Backups";

const createPermissionError = () =>
    Object.assign(new Error(`Permission denied for ${DIRECTORY_URI}`), {
        code: "permission-denied",
    });

/**
 * Keeps the backups in `path`, a directory of `files`. `showPicker()` resolves to `"allow"`,
 * `"deny"` or `"cancel"`.
 * Controls: `queueAnswer(answer)` answers the next pick, and `revokePermission()`.
 */
export const createBackupDirectory = ({
    files,
    path,
    store = new Map(),
    showPicker = async () => "allow",
}) => {
    const queuedAnswers = [];

    const isAccessible = async uri => uri === DIRECTORY_URI && store.get("isGranted") === true;

    const requirePermission =
        operation =>
        async (uri, ...parameters) => {
            if (!(await isAccessible(uri))) {
                throw createPermissionError();
            }
            return operation(...parameters);
        };

    const describeFile = async name => ({
        name,
        size: await files.getSize(`${path}/${name}`),
    });

    return {
        pick: async () => {
            const answer = queuedAnswers.shift() ?? (await showPicker());
            if (answer === "cancel") {
                return null;
            }
            if (answer === "deny") {
                throw createPermissionError();
            }
            store.set("isGranted", true);
            return { uri: DIRECTORY_URI, name: "Backups", isRemovedWithApp: false };
        },
        isAccessible,
        listFiles: requirePermission(async () =>
            Promise.all((await files.listNames(path)).map(describeFile)),
        ),
        saveFile: requirePermission((name, sourcePath) =>
            files.copy(sourcePath, `${path}/${name}`),
        ),
        loadFile: requirePermission((name, targetPath) =>
            files.copy(`${path}/${name}`, targetPath),
        ),
        removeFile: requirePermission(name => files.remove(`${path}/${name}`)),
        path,
        queueAnswer: answer => {
            queuedAnswers.push(answer);
        },
        revokePermission: () => {
            store.delete("isGranted");
        },
    };
};
