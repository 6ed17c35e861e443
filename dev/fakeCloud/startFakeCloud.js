import { once } from "node:events";
import cors from "cors";
import express from "express";
import { createAccountStore } from "./accountStore";
import { createCloudConfig } from "./cloudConfig";
import { createControlRouter, createControls } from "./controls";
import { createOauthStandIn } from "./createOauthStandIn";
import { createDriveRouter } from "./driveRouter";
import { createDropboxRouter } from "./dropboxRouter";
import { createFaultInjector } from "./faults";
import { createGrantStore } from "./grantStore";

const CORS_OPTIONS = {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    exposedHeaders: ["Dropbox-API-Result", "Location", "Retry-After"],
};

/**
 * Starts in-memory Dropbox and Google Drive servers on loopback; `port` 0 picks a free one.
 * `pageSize` caps the entries of a listing page. Resolves to the controls of `controls.js`, plus
 * `baseUrl`, `config` (for `platform.config`), `createOauth(email)` and `close()`.
 */
export const startFakeCloud = async ({
    port = 0,
    pageSize = 500,
    clock = { getTime: Date.now },
} = {}) => {
    const app = express().disable("etag");
    const server = app.listen(port, "127.0.0.1");
    await once(server, "listening");
    const baseUrl = `http://localhost:${server.address().port}`;

    const accounts = createAccountStore();
    const faults = createFaultInjector();
    const dropboxGrants = createGrantStore({ clock, tokenLifetimeSeconds: 14400 });
    const googleGrants = createGrantStore({ clock, tokenLifetimeSeconds: 3599 });
    const controls = createControls({ accounts, dropboxGrants, googleGrants, faults });
    const shared = { accounts, faults, clock, pageSize, baseUrl };

    app.use(
        cors(CORS_OPTIONS),
        express.json(),
        express.urlencoded(),
        express.raw({ limit: "150mb" }),
    );
    // Clients silently resend a request that fails on a reused connection, which would hide faults.
    app.use((request, response, next) => {
        response.set("Connection", "close");
        next();
    });
    app.get("/health", (request, response) => response.json({ status: "ok" }));
    app.use("/control", createControlRouter(controls));
    app.use("/dropbox", createDropboxRouter({ ...shared, grants: dropboxGrants }));
    app.use("/google", createDriveRouter({ ...shared, grants: googleGrants }));

    return {
        ...controls,
        baseUrl,
        config: createCloudConfig(baseUrl, "app.marginbook://oauth"),
        createOauth: createOauthStandIn,
        close: async () => {
            server.close().closeAllConnections();
            await once(server, "close");
        },
    };
};
