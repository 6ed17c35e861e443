import { createHash } from "node:crypto";
import { posix } from "node:path";
import { exceedsQuota } from "./accountStore";
import {
    createLookupError,
    createTagError,
    createUploadError,
    DropboxError,
} from "./dropboxErrors";

const HASH_BLOCK_BYTES = 4 * 1024 * 1024;

const calculateContentHash = bytes => {
    const hash = createHash("sha256");
    for (let offset = 0; offset < bytes.length; offset += HASH_BLOCK_BYTES) {
        const block = bytes.subarray(offset, offset + HASH_BLOCK_BYTES);
        hash.update(createHash("sha256").update(block).digest());
    }
    return hash.digest("hex");
};

export const getMetadata = ({ tag, path, bytes, revision, modifiedAt }) => ({
    ".tag": tag,
    name: posix.basename(path),
    path_lower: path.toLowerCase(),
    path_display: path,
    ...(tag === "file" && {
        id: `id:${revision}`,
        rev: revision.toString(16).padStart(9, "0"),
        size: bytes.length,
        content_hash: calculateContentHash(bytes),
        client_modified: modifiedAt,
        server_modified: modifiedAt,
    }),
});

export const findEntry = (account, path) => {
    if (!/^\/.*[^/]$/.test(path)) {
        throw new DropboxError(400, `Error in call to API function: malformed path '${path}'`);
    }
    const entry = account.dropboxEntries.get(path.toLowerCase());
    return entry?.tag === "deleted" ? undefined : entry;
};

const putEntry = (account, fields) => {
    const entry = { ...fields, revision: ++account.dropboxRevision };
    // Deleting the key first keeps the map in revision order.
    account.dropboxEntries.delete(entry.path.toLowerCase());
    account.dropboxEntries.set(entry.path.toLowerCase(), entry);
    return entry;
};

const createParentDirectories = (account, path) => {
    const parentPath = posix.dirname(path);
    if (parentPath !== "/" && !findEntry(account, parentPath)) {
        createParentDirectories(account, parentPath);
        putEntry(account, { tag: "folder", path: parentPath });
    }
};

const findUnusedPath = (account, path, copyNumber = 2) => {
    const candidatePath = path.replace(/(\.[^./]*)?$/, ` (${copyNumber})$&`);
    return findEntry(account, candidatePath)
        ? findUnusedPath(account, path, copyNumber + 1)
        : candidatePath;
};

export const writeFile = (account, options, bytes, time) => {
    if (options.content_hash && options.content_hash !== calculateContentHash(bytes)) {
        throw createTagError(409, "content_hash_mismatch");
    }
    const existingEntry = findEntry(account, options.path);
    if (existingEntry?.bytes?.equals(bytes)) {
        return existingEntry;
    }
    const hasConflict = existingEntry && options.mode !== "overwrite";
    if (hasConflict && !options.autorename) {
        throw createUploadError("conflict");
    }
    if (exceedsQuota(account, [...account.dropboxEntries.values()], bytes.length)) {
        throw createUploadError("insufficient_space");
    }
    const path = hasConflict ? findUnusedPath(account, options.path) : options.path;
    const modifiedAt = new Date(time).toISOString().replace(/\.\d+/, "");
    createParentDirectories(account, path);
    return putEntry(account, { tag: "file", path, bytes, modifiedAt });
};

const isInDirectory = (path, directoryPath, isRecursive) => {
    const prefix = `${directoryPath.toLowerCase()}/`;
    return (
        path.toLowerCase().startsWith(prefix) &&
        (isRecursive || !path.slice(prefix.length).includes("/"))
    );
};

export const deleteEntry = (account, path) => {
    const target = findEntry(account, path);
    if (!target) {
        throw createLookupError("path_lookup", "not_found");
    }
    for (const entry of [...account.dropboxEntries.values()]) {
        if (entry === target || isInDirectory(entry.path, path, true)) {
            putEntry(account, { tag: "deleted", path: entry.path });
        }
    }
    return target;
};

/** Lists entries after `cursor.revision`, without deletions older than the first listing. */
export const listPage = (account, cursor) => {
    if (cursor.accountId !== account.id || cursor.epoch !== account.dropboxCursorEpoch) {
        throw createTagError(409, "reset");
    }
    const entries = [...account.dropboxEntries.values()].filter(
        entry =>
            entry.revision > cursor.revision &&
            (entry.tag !== "deleted" || entry.revision > cursor.startRevision) &&
            isInDirectory(entry.path, cursor.path, cursor.isRecursive),
    );
    const page = entries.slice(0, cursor.limit);
    const nextCursor = { ...cursor, revision: page.at(-1)?.revision ?? cursor.revision };
    return {
        entries: page.map(getMetadata),
        cursor: Buffer.from(JSON.stringify(nextCursor)).toString("base64url"),
        has_more: entries.length > page.length,
    };
};

export const decodeCursor = cursor => JSON.parse(Buffer.from(cursor, "base64url"));
