import { once } from "node:events";
import express from "express";
import { WebSocketServer } from "ws";
import { createSessionStore } from "./createSessionStore";

const SESSION_ENDED_CLOSE_CODE = 4401;

/** Serves `/sync/live`, and returns the function that tells each socket its account's state. */
const serveRevisionFeed = (socketServer, sessions) => {
    const accessTokensBySocket = new Map();

    const notifySocket = (accessToken, socket) => {
        try {
            const revision = sessions.authenticate(accessToken).records.getRevision();
            socket.send(JSON.stringify({ type: "revision", ...revision }));
        } catch ({ code, message }) {
            socket.send(JSON.stringify({ type: "error", code, message }));
            socket.close(SESSION_ENDED_CLOSE_CODE);
        }
    };

    socketServer.on("connection", socket => {
        socket.once("message", message => {
            const { accessToken } = JSON.parse(message);
            accessTokensBySocket.set(socket, accessToken);
            notifySocket(accessToken, socket);
        });
        socket.on("close", () => accessTokensBySocket.delete(socket));
    });
    return () => accessTokensBySocket.forEach(notifySocket);
};

const addRoutes = (app, sessions, notifySockets) => {
    const getAccount = request =>
        sessions.authenticate(request.get("Authorization")?.replace("Bearer ", ""));

    app.post("/sessions", ({ body }, response) =>
        response.status(201).json(sessions.createSession(body)),
    );
    app.post("/sessions/renew", ({ body }, response) => response.json(sessions.renewSession(body)));
    app.post("/sessions/revoke", ({ body }, response) => {
        sessions.revokeSession(body);
        notifySockets();
        response.sendStatus(204);
    });
    app.delete("/account", (request, response) => {
        sessions.deleteAccount(getAccount(request));
        notifySockets();
        response.sendStatus(204);
    });
    app.post("/sync/push", (request, response) => {
        response.json(getAccount(request).records.pushRecords(request.body));
        notifySockets();
    });
    app.get("/sync/pull", (request, response) => {
        const { since, limit, epoch, deviceId } = request.query;
        const query = { since: Number(since), limit: limit && Number(limit), epoch, deviceId };
        response.json(getAccount(request).records.pullRecords(query));
    });
};

/**
 * Starts an in-memory stand-in for the session and sync routes of the Go server, on a free loopback
 * port. Resolves to `baseUrl`, `close()` and the controls `countSessions(accountId)`,
 * `expireAccessTokens()` and `loseDatabase()`.
 */
export const startFakeSyncServer = async () => {
    const sessions = createSessionStore();
    const app = express().disable("etag");
    const server = app.listen(0, "127.0.0.1");
    await once(server, "listening");
    const socketServer = new WebSocketServer({ server, path: "/sync/live" });

    app.use(express.json({ limit: "8mb" }));
    addRoutes(app, sessions, serveRevisionFeed(socketServer, sessions));
    // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its arity.
    app.use(({ status = 500, code, message }, request, response, next) => {
        const parserCode = status === 413 ? "body_too_large" : "invalid_request";
        response.status(status).json({ code: code ?? parserCode, message });
    });

    return {
        baseUrl: `http://127.0.0.1:${server.address().port}`,
        countSessions: sessions.countSessions,
        expireAccessTokens: sessions.expireAccessTokens,
        loseDatabase: sessions.loseDatabase,
        close: async () => {
            socketServer.clients.forEach(socket => socket.terminate());
            server.close().closeAllConnections();
            await once(server, "close");
        },
    };
};
