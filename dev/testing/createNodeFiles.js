import { existsSync } from "node:fs";
import * as fs from "node:fs/promises";

const readBytes = async (path, byteCount) => {
    const file = await fs.open(path);
    try {
        const bytes = new Uint8Array(byteCount ?? (await file.stat()).size);
        const { bytesRead } = await file.read(bytes, 0, bytes.length, 0);
        return bytes.subarray(0, bytesRead);
    } finally {
        await file.close();
    }
};

export const createNodeFiles = ({ databaseDirectory, cacheDirectory }) => ({
    databaseDirectory,
    cacheDirectory,
    exists: async path => existsSync(path),
    getSize: async path => (await fs.stat(path)).size,
    readBytes,
    writeBytes: (path, bytes) => fs.writeFile(path, bytes),
    writeText: (path, text) => fs.writeFile(path, text),
    appendText: (path, text) => fs.appendFile(path, text),
    copy: (from, to) => fs.copyFile(from, to),
    move: (from, to) => fs.rename(from, to),
    remove: path => fs.rm(path, { force: true }),
    listNames: directory => fs.readdir(directory),
});
