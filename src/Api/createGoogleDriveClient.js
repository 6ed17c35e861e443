import { toHex } from "@exodus/bytes/hex.js";
import { CloudError, createResponseError } from "./CloudError";
import { getTransferTimeoutMs } from "./createRequestSender";
import { createJsonBody, encodeQuery, isSuccessful, readErrorBody, readJson } from "./httpMessages";

export const GOOGLE_DRIVE_SCOPES = ["https://www.googleapis.com/auth/drive.file"];

const DIRECTORY_MIME_TYPE = "application/vnd.google-apps.folder";
const FILE_FIELDS = "id,name,size,md5Checksum";
const PAGE_SIZE = 1000;

const ERROR_CODES_BY_REASON = {
    rateLimitExceeded: "rate-limited",
    userRateLimitExceeded: "rate-limited",
    storageQuotaExceeded: "storage-full",
    insufficientPermissions: "unauthorized",
    notFound: "not-found",
};

const findErrorCode = response =>
    isSuccessful(response)
        ? undefined
        : ERROR_CODES_BY_REASON[readErrorBody(response)?.error?.errors?.[0]?.reason];

// Drive also reports rate limits and a missing scope with status 403.
const RESPONSE_CHECKS = {
    isRateLimited: response =>
        response.status === 429 || findErrorCode(response) === "rate-limited",
    isUnauthorized: response =>
        response.status === 401 || findErrorCode(response) === "unauthorized",
};

const quoteSearchValue = value => `'${value.replace(/['\\]/g, "\\$&")}'`;

const toFile = ({ id, name, size, md5Checksum }) => ({ id, name, size: Number(size), md5Checksum });

/**
 * Google Drive API v3, limited to the files that this app made. `sendRequest` adds the bearer token.
 * Every call rejects with a `CloudError`. A file is `{id, name, size, md5Checksum}`.
 */
export const createGoogleDriveClient = ({ config, crypto, sendRequest }) => {
    const callUrl = async (method, url, request) => {
        const response = await sendRequest({ method, url, ...RESPONSE_CHECKS, ...request });
        if (!isSuccessful(response)) {
            throw createResponseError(`Google Drive ${method}`, response, findErrorCode(response));
        }
        return response;
    };

    const callRoute = (method, route, query, request) =>
        callUrl(method, `${config.apiUrl}/${route}?${encodeQuery(query)}`, request);

    const getFileRoute = fileId => `drive/v3/files/${encodeURIComponent(fileId)}`;

    const searchFiles = async (clauses, pageToken) => {
        const page = readJson(
            await callRoute("GET", "drive/v3/files", {
                q: [...clauses, "trashed = false"].join(" and "),
                orderBy: "createdTime",
                fields: `nextPageToken,files(${FILE_FIELDS})`,
                pageSize: PAGE_SIZE,
                pageToken,
            }),
        );
        const laterFiles = page.nextPageToken ? await searchFiles(clauses, page.nextPageToken) : [];
        return [...page.files.map(toFile), ...laterFiles];
    };

    const verifyChecksum = async (file, bytes) => {
        if (toHex(await crypto.hashBytes("md5", bytes)) !== file.md5Checksum) {
            throw new CloudError("checksum-mismatch", `${file.name} does not match md5Checksum`);
        }
    };

    return {
        getAccount: async () => {
            const query = { fields: "user(emailAddress,permissionId)" };
            const { user } = readJson(await callRoute("GET", "drive/v3/about", query));
            return { accountId: user.permissionId, email: user.emailAddress };
        },

        /** Names are not unique in Drive, so this resolves to every match, oldest first. */
        findDirectoryIds: async name => {
            const directories = await searchFiles([
                `name = ${quoteSearchValue(name)}`,
                `mimeType = '${DIRECTORY_MIME_TYPE}'`,
            ]);
            return directories.map(directory => directory.id);
        },

        /** Resolves to the new directory's id. */
        createDirectory: async name => {
            const body = createJsonBody({ name, mimeType: DIRECTORY_MIME_TYPE });
            return readJson(await callRoute("POST", "drive/v3/files", { fields: "id" }, body)).id;
        },

        listFiles: directoryId => searchFiles([`${quoteSearchValue(directoryId)} in parents`]),

        uploadFile: async (directoryId, name, bytes) => {
            const session = await callRoute(
                "POST",
                "upload/drive/v3/files",
                { uploadType: "resumable", fields: FILE_FIELDS },
                createJsonBody({ name, parents: [directoryId] }),
            );
            const response = await callUrl("PUT", session.headers.location, {
                headers: { "Content-Type": "application/octet-stream" },
                body: bytes,
                timeoutMs: getTransferTimeoutMs(bytes.length),
            });
            const file = toFile(readJson(response));
            await verifyChecksum(file, bytes);
            return file;
        },

        /** Resolves to the bytes of a listed `file`, checked against its checksum. */
        downloadFile: async file => {
            const request = { timeoutMs: getTransferTimeoutMs(file.size) };
            const { bytes } = await callRoute(
                "GET",
                getFileRoute(file.id),
                { alt: "media" },
                request,
            );
            await verifyChecksum(file, bytes);
            return bytes;
        },

        /** Deletes permanently, bypassing the trash. */
        deleteFile: async fileId => {
            await callUrl("DELETE", `${config.apiUrl}/${getFileRoute(fileId)}`);
        },
    };
};
