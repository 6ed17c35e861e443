import { createCodedError } from "../createCodedError";

/**
 * Directory access through the Storage Access Framework. The system persists the grant, so the
 * stored `uri` is the tree URI itself. `appendPath` is file-access's `AndroidScoped.appendPath`.
 */
export const createAndroidAccess = ({ fileAccess, appendPath }) => ({
    storeSelection: async ({ uri, bookmarkStatus, bookmarkError }) => {
        if (bookmarkStatus !== "success") {
            throw createCodedError(
                "permission-denied",
                `Persisting the grant for ${uri} failed: ${bookmarkError}`,
            );
        }
        const { filename } = await fileAccess.stat(uri);
        return { uri, name: filename, isRemovedWithApp: false };
    },
    openDirectory: async uri => uri,
    closeDirectory: async () => {},
    getNewFilePath: appendPath,
    // For a content URI, `mv` takes the new display name instead of a path.
    getRenameTarget: (directory, name) => name,
});
