const DATABASE_HEADER = "SQLite format 3\0";
const MIN_PAGE_SIZE = 512;

const isDatabase = bytes =>
    bytes.length % MIN_PAGE_SIZE === 0 &&
    new TextDecoder().decode(bytes.subarray(0, DATABASE_HEADER.length)) === DATABASE_HEADER;

/**
 * One file system over two stores. SQL sees only the files in SQLite's `pool`, and the pool
 * accepts only databases, so every other file is kept in the OPFS directory `directoryName`.
 */
export const createOpfsFiles = async (pool, directoryName, shouldReset) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(directoryName, { create: true });

    const listPlainPaths = async () =>
        (await Array.fromAsync(directory.keys())).map(decodeURIComponent);
    const listPaths = async () => [...pool.getFileNames(), ...(await listPlainPaths())];
    const isPlainFile = async path => (await listPlainPaths()).includes(path);

    const writePlainFile = async (path, bytes, shouldAppend) => {
        const handle = await directory.getFileHandle(encodeURIComponent(path), { create: true });
        const file = await handle.createSyncAccessHandle();
        try {
            file.write(bytes, { at: shouldAppend ? file.getSize() : 0 });
        } finally {
            file.close();
        }
    };

    const readBytes = async (path, byteCount) => {
        if (await isPlainFile(path)) {
            const file = await (await directory.getFileHandle(encodeURIComponent(path))).getFile();
            return new Uint8Array(await file.slice(0, byteCount).arrayBuffer());
        }
        return pool.exportFile(path).slice(0, byteCount);
    };

    const remove = async path => {
        pool.unlink(path);
        if (await isPlainFile(path)) {
            await directory.removeEntry(encodeURIComponent(path));
        }
    };

    const writeBytes = async (path, bytes) => {
        await remove(path);
        await (isDatabase(bytes) ? pool.importDb(path, bytes) : writePlainFile(path, bytes, false));
    };

    const copy = async (from, to) => writeBytes(to, await readBytes(from));

    if (shouldReset) {
        await Promise.all((await listPlainPaths()).map(remove));
    }

    return {
        isPlainFile,
        exists: async path => (await listPaths()).includes(path),
        getSize: async path => (await readBytes(path)).length,
        readBytes,
        writeBytes,
        writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
        appendText: (path, text) => writePlainFile(path, new TextEncoder().encode(text), true),
        copy,
        move: async (from, to) => {
            await copy(from, to);
            await remove(from);
        },
        remove,
        listNames: async directoryPath =>
            (await listPaths())
                .filter(path => path.startsWith(`${directoryPath}/`))
                .map(path => path.slice(directoryPath.length + 1)),
    };
};
