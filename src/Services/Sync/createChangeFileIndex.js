import { CHANGE_DIRECTORY, parseChangeFilePath } from "./changeFiles";

/**
 * The change files in Dropbox, by lower-case path. `refresh()` lists the whole directory once, then
 * follows its cursor. Only a whole listing shows that a file was deleted; `reset()` forces one.
 */
export const createChangeFileIndex = dropboxClient => {
    let filesByKey = new Map();
    let listingCursor = null;

    const addListing = ({ files, cursor }) => {
        for (const file of files) {
            const key = file.path.toLowerCase();
            const pathParts = parseChangeFilePath(key);
            if (pathParts) {
                filesByKey.set(key, { ...file, ...pathParts, key });
            }
        }
        listingCursor = cursor;
    };

    const listAllFiles = async () => {
        const listing = await dropboxClient.listDirectory(CHANGE_DIRECTORY, { isRecursive: true });
        filesByKey = new Map();
        return listing;
    };

    const listChangedFiles = async () => {
        try {
            return await dropboxClient.listChanges(listingCursor);
        } catch (error) {
            if (error.code !== "cursor-reset" && error.code !== "not-found") {
                throw error;
            }
            return listAllFiles();
        }
    };

    return {
        refresh: async () => {
            addListing(await (listingCursor ? listChangedFiles() : listAllFiles()));
            return filesByKey;
        },
        reset: () => {
            listingCursor = null;
        },
    };
};
