import { nanoid } from "nanoid";

// These files are in the database directory, since `platform.sqlite` opens files only there.
const NAME_PREFIX = "temporary-";

/** Returns an unused `{name, path}` and `remove()`, which never rejects. */
export const createTemporaryFile = ({ files }) => {
    const name = `${NAME_PREFIX}${nanoid()}.db`;
    const path = `${files.databaseDirectory}/${name}`;
    // What cannot be removed now is removed at the next launch.
    return { name, path, remove: () => files.remove(path).catch(() => {}) };
};

/** Removes what a killed process left. Call it before any backup or restore starts. */
export const removeTemporaryFiles = async ({ files }) => {
    const names = await files.listNames(files.databaseDirectory);
    for (const name of names.filter(candidate => candidate.startsWith(NAME_PREFIX))) {
        await files.remove(`${files.databaseDirectory}/${name}`);
    }
};
