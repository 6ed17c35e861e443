import { nanoid } from "nanoid";

const FALLBACK_URI = "documents:Backups";
const FALLBACK_NAME = "Backups";

const joinPath = (directory, name) => `${directory}/${name}`;

/**
 * Directory access through security-scoped bookmarks, which `bookmarkModule`
 * (ios/Marginbook/BookmarkAccess.m) resolves. A stale bookmark has to be replaced while the stored
 * `uri` stays the same, so the `uri` is the key of the flag that holds the bookmark.
 *
 * If a new selection yields no usable bookmark, backups go to Documents/Backups, which the Files
 * app shows and uninstalling deletes.
 */
export const createIosAccess = ({ bookmarkModule, fileAccess, flags, documentDirectory }) => {
    const openFallbackDirectory = async () => {
        const path = joinPath(documentDirectory, FALLBACK_NAME);
        if (!(await fileAccess.exists(path))) {
            await fileAccess.mkdir(path);
        }
        return path;
    };

    const startAccess = async bookmark =>
        bookmark && bookmarkModule ? bookmarkModule.startAccess(bookmark).catch(() => null) : null;

    const closeDirectory = async () => bookmarkModule?.stopAccess();

    return {
        storeSelection: async ({ bookmark }) => {
            const resolved = await startAccess(bookmark);
            await closeDirectory();
            if (resolved === null) {
                return { uri: FALLBACK_URI, name: FALLBACK_NAME, isRemovedWithApp: true };
            }

            const uri = `bookmark:${nanoid()}`;
            await flags.setFlag(uri, resolved.bookmark);
            return {
                uri,
                name: resolved.path.split("/").at(-1),
                // The picker also offers the app's own Documents, under a /private prefix.
                isRemovedWithApp: resolved.path.includes(documentDirectory),
            };
        },
        openDirectory: async uri => {
            if (uri === FALLBACK_URI) {
                return openFallbackDirectory();
            }
            const bookmark = await flags.getFlag(uri);
            const resolved = await startAccess(bookmark);
            if (resolved !== null && resolved.bookmark !== bookmark) {
                await flags.setFlag(uri, resolved.bookmark);
            }
            return resolved?.path ?? null;
        },
        closeDirectory,
        getNewFilePath: joinPath,
        getRenameTarget: joinPath,
    };
};
