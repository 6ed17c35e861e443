import path from "node:path";

const CONTENT_SCHEME = "content://";
const DOCUMENT_SEGMENT = "/document/";

/**
 * Creates in-memory fakes of react-native-fs (`fs`) and react-native-file-access (`fileAccess`)
 * that fail as the libraries do on `os`. `contents` maps a path to a Buffer. A document in an
 * Android tree is stored under `<tree URI>/document/<name>`, and removing a tree from
 * `directories` acts as a lost grant.
 */
export const createNativeFileSystem = os => {
    const contents = new Map();
    const directories = new Set();

    const readFile = filePath => {
        if (!contents.has(filePath)) {
            throw new Error(`ENOENT: ${filePath}`);
        }
        return contents.get(filePath);
    };
    const exists = async filePath => contents.has(filePath) || directories.has(filePath);
    const listPaths = directory => [...contents.keys()].filter(key => key.startsWith(directory));

    const copyFile = async (sourcePath, targetPath) => {
        if (os === "ios" && contents.has(targetPath)) {
            throw new Error(`EEXIST: ${targetPath}`);
        }
        contents.set(targetPath, readFile(sourcePath));
    };
    const moveFile = async (sourcePath, targetPath) => {
        await copyFile(sourcePath, targetPath);
        contents.delete(sourcePath);
    };
    const unlink = async filePath => {
        if (!(await exists(filePath))) {
            throw new Error(`ENOENT: ${filePath}`);
        }
        [filePath, ...listPaths(`${filePath}/`)].forEach(key => contents.delete(key));
        directories.delete(filePath);
    };

    // A documents provider numbers a name that is taken instead of overwriting the document.
    const createDocumentPath = (treeUri, name) => {
        const documentPath = treeUri + DOCUMENT_SEGMENT + name;
        return contents.has(documentPath) ? `${documentPath} (1)` : documentPath;
    };

    const fs = {
        CachesDirectoryPath: "/app/cache",
        DocumentDirectoryPath: "/app/documents",
        LibraryDirectoryPath: "/app/library",
        exists,
        unlink,
        copyFile,
        moveFile,
        stat: async filePath => ({ size: readFile(filePath).length }),
        readFile: async (filePath, encoding) => readFile(filePath).toString(encoding),
        writeFile: async (filePath, data, encoding) => {
            contents.set(filePath, Buffer.from(data, encoding));
        },
        appendFile: async (filePath, data, encoding) => {
            const head = contents.get(filePath) ?? Buffer.alloc(0);
            contents.set(filePath, Buffer.concat([head, Buffer.from(data, encoding)]));
        },
    };

    const fileAccess = {
        exists,
        unlink,
        isDir: async directory => directories.has(directory),
        mkdir: async directory => {
            directories.add(directory);
        },
        stat: async filePath => ({ filename: path.posix.basename(filePath) }),
        statDir: async directory =>
            (directories.has(directory) ? listPaths(`${directory}/`) : []).map(filePath => ({
                filename: path.posix.basename(filePath),
                path: filePath,
                size: readFile(filePath).length,
                type: "file",
            })),
        readFileChunk: async (filePath, offset, length, encoding) => {
            const chunk = readFile(filePath).subarray(offset, offset + length);
            const paddedLength = os === "android" ? length : chunk.length;
            return Buffer.concat([chunk], paddedLength).toString(encoding);
        },
        cp: (sourcePath, targetPath) =>
            targetPath.startsWith(CONTENT_SCHEME)
                ? copyFile(sourcePath, createDocumentPath(...targetPath.split("%2F")))
                : copyFile(sourcePath, targetPath),
        mv: (sourcePath, target) =>
            sourcePath.startsWith(CONTENT_SCHEME)
                ? moveFile(
                      sourcePath,
                      createDocumentPath(sourcePath.split(DOCUMENT_SEGMENT)[0], target),
                  )
                : moveFile(sourcePath, target),
    };

    return { os, fs, fileAccess, contents, directories };
};
