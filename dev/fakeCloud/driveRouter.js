import { Router } from "express";
import { exceedsQuota } from "./accountStore";
import { GOOGLE_CLIENT_ID } from "./cloudConfig";
import { addFile, parseQuery, selectFields } from "./driveFiles";
import { createSecret } from "./grantStore";
import { createOauthRouter } from "./oauthRouter";

const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.file";
const FILES_PATH = "/api/drive/v3/files";
const UPLOAD_PATH = "/api/upload/drive/v3/files";
const REASONS_BY_STATUS = {
    401: "authError",
    403: "userRateLimitExceeded",
    429: "rateLimitExceeded",
};

const sendError = (response, code, reason = REASONS_BY_STATUS[code] ?? "backendError") =>
    response.status(code).json({ error: { code, message: reason, errors: [{ reason }] } });

export const createDriveRouter = ({ accounts, grants, faults, clock, pageSize, baseUrl }) => {
    const router = Router();
    const uploadSessions = new Map();

    router.use(faults.createMiddleware({ ...grants, sendStatusError: sendError }));
    router.use(
        "/oauth2",
        createOauthRouter({
            page: { title: "Google Drive", color: "#188038" },
            clientId: GOOGLE_CLIENT_ID,
            accounts,
            grants,
            getExchangeFields: grant => ({ refresh_token: grant.refreshToken }),
        }),
    );

    // Google ends the user's grant on every device.
    router.post("/oauth2/revoke", (request, response) => {
        const grant = grants.findGrant("refreshToken", request.body?.token);
        if (!grant || grant.isRevoked) {
            return response.status(400).json({ error: "invalid_token" });
        }
        grants.revokeGrants(grant.account);
        response.json({});
    });

    router.use("/api", (request, response, next) => {
        const { grant } = grants.authenticateRequest(request);
        if (!grant) {
            return sendError(response, 401);
        }
        request.account = grant.account;
        return grant.scopes.includes(DRIVE_SCOPE)
            ? next()
            : sendError(response, 403, "insufficientPermissions");
    });

    router.get("/api/drive/v3/about", ({ account }, response) =>
        response.json({ user: { emailAddress: account.email, permissionId: account.id.slice(5) } }),
    );

    router.get(FILES_PATH, ({ account, query }, response) => {
        const matchesQuery = query.q ? parseQuery(query.q) : () => true;
        if (!matchesQuery) {
            return sendError(response, 400, "invalid");
        }
        const files = [...account.driveFiles.values()].filter(matchesQuery);
        if (query.orderBy === "createdTime desc") {
            files.reverse();
        }
        const start = Number(query.pageToken ?? 0);
        const end = start + Math.min(Number(query.pageSize ?? 100), pageSize);
        const fields = /files\((.*)\)/.exec(query.fields)?.[1];
        const hasPageToken =
            end < files.length && (query.fields?.includes("nextPageToken") ?? true);
        response.json({
            files: files.slice(start, end).map(file => selectFields(file, fields)),
            nextPageToken: hasPageToken ? String(end) : undefined,
        });
    });

    router.post(FILES_PATH, ({ account, body, query }, response) =>
        response.json(selectFields(addFile(account, body, null, clock.getTime()), query.fields)),
    );

    router.param("fileId", (request, response, next, fileId) => {
        request.file = request.account.driveFiles.get(fileId);
        return request.file ? next() : sendError(response, 404, "notFound");
    });

    router.get(`${FILES_PATH}/:fileId`, ({ file, query }, response) =>
        response.send(query.alt === "media" ? file.bytes : selectFields(file, query.fields)),
    );

    router.delete(`${FILES_PATH}/:fileId`, ({ account, file }, response) => {
        account.driveFiles.delete(file.id);
        response.status(204).end();
    });

    router.post(UPLOAD_PATH, ({ account, body, query }, response) => {
        if (query.uploadType !== "resumable") {
            return sendError(response, 400, "invalid");
        }
        if (body.parents?.some(parentId => !account.driveFiles.has(parentId))) {
            return sendError(response, 404, "notFound");
        }
        const uploadId = createSecret();
        uploadSessions.set(uploadId, { account, metadata: body, fields: query.fields });
        const sessionQuery = `uploadType=resumable&upload_id=${uploadId}`;
        response.location(`${baseUrl}/google${UPLOAD_PATH}?${sessionQuery}`).end();
    });

    router.put(UPLOAD_PATH, ({ account, body, query }, response) => {
        const session = uploadSessions.get(query.upload_id);
        if (session?.account !== account) {
            return sendError(response, 404, "notFound");
        }
        if (!session.file && exceedsQuota(account, [...account.driveFiles.values()], body.length)) {
            return sendError(response, 403, "storageQuotaExceeded");
        }
        // A completed session answers with the file that it made.
        session.file ??= addFile(account, session.metadata, body, clock.getTime());
        response.json(selectFields(session.file, session.fields));
    });

    return router;
};
