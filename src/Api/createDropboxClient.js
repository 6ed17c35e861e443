import { CloudError, createResponseError } from "./CloudError";
import { getTransferTimeoutMs } from "./createRequestSender";
import { calculateContentHash, encodeHeaderArgument } from "./dropboxEncoding";
import { createJsonBody, isSuccessful, readErrorBody, readJson } from "./httpMessages";

export const DROPBOX_SCOPES = [
    "files.content.write",
    "files.content.read",
    "files.metadata.read",
    "account_info.read",
    "openid",
    "email",
];

const MAX_UPLOAD_BYTES = 150 * 1024 * 1024;
const PAGE_SIZE = 2000;

const ERROR_CODES_BY_SUMMARY_PREFIX = Object.entries({
    "path/not_found": "not-found",
    "path_lookup/not_found": "not-found",
    "path/insufficient_space": "storage-full",
    content_hash_mismatch: "checksum-mismatch",
    reset: "cursor-reset",
});

const findErrorCode = response => {
    const summary = readErrorBody(response)?.error_summary ?? "";
    return ERROR_CODES_BY_SUMMARY_PREFIX.find(([prefix]) => summary.startsWith(prefix))?.[1];
};

const toFile = metadata => ({
    name: metadata.name,
    path: metadata.path_display,
    size: metadata.size,
    contentHash: metadata.content_hash,
});

const ignoreNotFound = fallback => error => {
    if (error.code !== "not-found") {
        throw error;
    }
    return fallback;
};

/**
 * Dropbox API v2 inside the app folder, whose root is the path "". `sendRequest` adds the bearer
 * token. Every call rejects with a `CloudError`. A file is `{name, path, size, contentHash}`;
 * Dropbox ignores case in paths and keeps it reliably only in `name`.
 */
export const createDropboxClient = ({ config, crypto, sendRequest }) => {
    const postRoute = async (baseUrl, route, request) => {
        const url = `${baseUrl}/2/${route}`;
        const response = await sendRequest({ method: "POST", url, ...request });
        if (!isSuccessful(response)) {
            throw createResponseError(`Dropbox ${route}`, response, findErrorCode(response));
        }
        return response;
    };

    const callRoute = async (route, argument) =>
        readJson(await postRoute(config.apiUrl, route, argument && createJsonBody(argument)));

    const continueListing = cursor => callRoute("files/list_folder/continue", { cursor });

    const collectPages = async firstPage => {
        const entriesByPath = new Map();
        for (let page = firstPage; ; page = await continueListing(page.cursor)) {
            page.entries.forEach(entry => entriesByPath.set(entry.path_lower, entry));
            if (!page.has_more) {
                const files = [...entriesByPath.values()].filter(entry => entry[".tag"] === "file");
                return { files: files.map(toFile), cursor: page.cursor };
            }
        }
    };

    return {
        getAccount: async () => {
            const account = await callRoute("users/get_current_account");
            return { accountId: account.account_id, email: account.email };
        },

        /** Also ends the refresh token and its other access tokens. */
        revokeToken: () => postRoute(config.apiUrl, "auth/token/revoke"),

        /** Replaces the file at `path`; with `keepsExisting`, takes another name in that case. */
        uploadFile: async (path, bytes, { keepsExisting = false } = {}) => {
            if (bytes.length > MAX_UPLOAD_BYTES) {
                throw new CloudError("too-large", `${path} exceeds ${MAX_UPLOAD_BYTES} bytes`);
            }
            const argument = {
                path,
                mode: keepsExisting ? "add" : "overwrite",
                autorename: keepsExisting,
                mute: true,
                content_hash: await calculateContentHash(crypto, bytes),
            };
            const response = await postRoute(config.contentUrl, "files/upload", {
                headers: {
                    "Content-Type": "application/octet-stream",
                    "Dropbox-API-Arg": encodeHeaderArgument(argument),
                },
                body: bytes,
                timeoutMs: getTransferTimeoutMs(bytes.length),
            });
            return toFile(readJson(response));
        },

        /** Resolves to the bytes, checked against their hash. `size` sets the timeout. */
        downloadFile: async (path, { size } = {}) => {
            const { headers, bytes } = await postRoute(config.contentUrl, "files/download", {
                headers: { "Dropbox-API-Arg": encodeHeaderArgument({ path }) },
                timeoutMs: getTransferTimeoutMs(size),
            });
            const expectedHash = JSON.parse(headers["dropbox-api-result"]).content_hash;
            if ((await calculateContentHash(crypto, bytes)) !== expectedHash) {
                throw new CloudError(
                    "checksum-mismatch",
                    `${path} does not match its content_hash`,
                );
            }
            return bytes;
        },

        /** Resolves to `{files, cursor}` over all pages. A missing directory has a null cursor. */
        listDirectory: (path, { isRecursive = false } = {}) =>
            callRoute("files/list_folder", { path, recursive: isRecursive, limit: PAGE_SIZE })
                .then(collectPages)
                .catch(ignoreNotFound({ files: [], cursor: null })),

        /** Resolves to `{files, cursor}`: the files added or changed since `cursor`. */
        listChanges: async cursor => collectPages(await continueListing(cursor)),

        /** Accepts a missing file. */
        deleteFile: async path => {
            await callRoute("files/delete_v2", { path }).catch(ignoreNotFound());
        },
    };
};
