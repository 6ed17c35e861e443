import { Router } from "express";
import { DROPBOX_CLIENT_ID } from "./cloudConfig";
import {
    createLookupError,
    createTagError,
    DropboxError,
    sendDropboxError,
    sendDropboxStatusError,
} from "./dropboxErrors";
import {
    decodeCursor,
    deleteEntry,
    findEntry,
    getMetadata,
    listPage,
    writeFile,
} from "./dropboxFiles";
import { PUBLIC_KEY_SET, signIdToken } from "./idTokens";
import { createOauthRouter } from "./oauthRouter";

const NON_ASCII_PATTERN = /[\u007f-\uffff]/;

const assertRequest = (isValid, message) => {
    if (!isValid) {
        throw new DropboxError(400, `Error in call to API function: ${message}`);
    }
};

const readHeaderArgument = request => {
    const header = request.get("dropbox-api-arg");
    assertRequest(header && !NON_ASCII_PATTERN.test(header), "bad Dropbox-API-Arg header");
    return JSON.parse(header);
};

export const createDropboxRouter = ({ accounts, grants, faults, clock, pageSize, baseUrl }) => {
    const router = Router();

    /** Registers a route that needs `scope`. `handle` returns the JSON reply or sends its own. */
    const addRoute = (path, scope, handle) =>
        router.post(path, (request, response) => {
            const { grant, problem } = grants.authenticateRequest(request);
            if (problem) {
                throw createTagError(401, `${problem}_access_token`);
            }
            if (scope && !grant.scopes.includes(scope)) {
                throw createTagError(401, "missing_scope");
            }
            const result = handle({ grant, account: grant.account, request, response });
            if (result !== undefined) {
                response.json(result);
            }
        });

    const getExchangeFields = ({ account, scopes, query, refreshToken }) => ({
        account_id: account.id,
        ...(query.token_access_type === "offline" && { refresh_token: refreshToken }),
        ...(scopes.includes("openid") && {
            id_token: signIdToken({
                account,
                issuer: `${baseUrl}/dropbox`,
                clientId: DROPBOX_CLIENT_ID,
                issuedAt: clock.getTime(),
            }),
        }),
    });

    router.get("/.well-known/jwks", (request, response) => response.json(PUBLIC_KEY_SET));
    router.use(faults.createMiddleware({ ...grants, sendStatusError: sendDropboxStatusError }));
    router.use(
        "/oauth2",
        createOauthRouter({
            page: { title: "Dropbox", color: "#0061fe" },
            clientId: DROPBOX_CLIENT_ID,
            accounts,
            grants,
            getExchangeFields,
        }),
    );

    addRoute("/api/2/users/get_current_account", "account_info.read", ({ account }) => ({
        account_id: account.id,
        email: account.email,
        email_verified: true,
        disabled: false,
        name: { display_name: account.email },
    }));

    addRoute("/api/2/auth/token/revoke", null, ({ grant }) => {
        grant.isRevoked = true;
        return null;
    });

    addRoute("/api/2/files/list_folder", "files.metadata.read", ({ account, request }) => {
        const { path, recursive = false, limit = pageSize } = request.body;
        assertRequest(limit >= 1 && limit <= 2000, "limit must be from 1 to 2000");
        if (path !== "" && !findEntry(account, path)) {
            throw createLookupError("path", "not_found");
        }
        return listPage(account, {
            accountId: account.id,
            epoch: account.dropboxCursorEpoch,
            path,
            isRecursive: recursive,
            limit: Math.min(limit, pageSize),
            revision: 0,
            startRevision: account.dropboxRevision,
        });
    });

    addRoute("/api/2/files/list_folder/continue", "files.metadata.read", ({ account, request }) =>
        listPage(account, decodeCursor(request.body.cursor)),
    );

    addRoute("/api/2/files/delete_v2", "files.content.write", ({ account, request }) => ({
        metadata: getMetadata(deleteEntry(account, request.body.path)),
    }));

    addRoute("/content/2/files/upload", "files.content.write", ({ account, request }) => {
        assertRequest(Buffer.isBuffer(request.body), "expected application/octet-stream");
        const options = readHeaderArgument(request);
        return getMetadata(writeFile(account, options, request.body, clock.getTime()));
    });

    addRoute(
        "/content/2/files/download",
        "files.content.read",
        ({ account, request, response }) => {
            assertRequest(!request.get("content-type"), "unexpected Content-Type header");
            const entry = findEntry(account, readHeaderArgument(request).path);
            if (entry?.tag !== "file") {
                throw createLookupError("path", entry ? "not_file" : "not_found");
            }
            const result = JSON.stringify(getMetadata(entry)).replace(
                new RegExp(NON_ASCII_PATTERN, "g"),
                character => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
            );
            response.set("Dropbox-API-Result", result).send(entry.bytes);
        },
    );

    router.use((error, request, response, next) =>
        error instanceof DropboxError ? sendDropboxError(response, error) : next(error),
    );

    return router;
};
