import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

// react-native-fs's own UTF-8 encoder is slow and throws on a lone surrogate.
const encodeText = text => toBase64(utf8fromStringLoose(text));

/**
 * Adapts react-native-fs (`fs`). Partial reads use react-native-file-access (`fileAccess`), as
 * the iOS `read` of react-native-fs declares argument types that the New Architecture rejects.
 */
export const createFiles = ({ fs, fileAccess, os }) => {
    const getSize = async path => Number((await fs.stat(path)).size);

    const readBase64Prefix = async (path, byteCount) => {
        // On Android, `readFileChunk` pads a read past the end of the file with zeros.
        const length = Math.min(byteCount, await getSize(path));
        return length === 0 ? "" : fileAccess.readFileChunk(path, 0, length, "base64");
    };

    const remove = async path => {
        if (await fs.exists(path)) {
            await fs.unlink(path);
        }
    };

    // iOS refuses to copy or move onto an existing file.
    const clearTarget = async (sourcePath, targetPath) => {
        if (!(await fs.exists(sourcePath))) {
            throw new Error(`Source file ${sourcePath} does not exist`);
        }
        await remove(targetPath);
    };

    return {
        // Must match RNNitroSQLite_DatabaseLocation in Info.plist.
        databaseDirectory:
            os === "ios"
                ? `${fs.LibraryDirectoryPath}/Application Support`
                : fs.DocumentDirectoryPath,
        cacheDirectory: fs.CachesDirectoryPath,
        exists: path => fs.exists(path),
        getSize,
        readBytes: async (path, byteCount) =>
            fromBase64(
                byteCount === undefined
                    ? await fs.readFile(path, "base64")
                    : await readBase64Prefix(path, byteCount),
            ),
        writeBytes: (path, bytes) => fs.writeFile(path, toBase64(bytes), "base64"),
        writeText: (path, text) => fs.writeFile(path, encodeText(text), "base64"),
        appendText: (path, text) => fs.appendFile(path, encodeText(text), "base64"),
        copy: async (sourcePath, targetPath) => {
            await clearTarget(sourcePath, targetPath);
            await fs.copyFile(sourcePath, targetPath);
        },
        move: async (sourcePath, targetPath) => {
            await clearTarget(sourcePath, targetPath);
            await fs.moveFile(sourcePath, targetPath);
        },
        remove,
        listNames: directory => fs.readdir(directory),
    };
};
