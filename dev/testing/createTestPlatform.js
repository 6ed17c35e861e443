import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import WebSocket from "ws";
import { createAppState } from "../standIns/createAppState";
import { createBackgroundTasks } from "../standIns/createBackgroundTasks";
import { createBackupDirectory } from "../standIns/createBackupDirectory";
import { createBiometrics } from "../standIns/createBiometrics";
import { createClock } from "../standIns/createClock";
import { createFilePicker } from "../standIns/createFilePicker";
import { createFlags } from "../standIns/createFlags";
import { createNetwork, createWebSocketOpener, requireNetwork } from "../standIns/createNetwork";
import { createOauth } from "../standIns/createOauth";
import { createSecureStore } from "../standIns/createSecureStore";
import { createSharing } from "../standIns/createSharing";
import { createNodeFiles } from "./createNodeFiles";
import { createNodeSqlite } from "./createNodeSqlite";
import { nodeCrypto } from "./nodeCrypto";
import { sendNodeHttpRequest } from "./sendNodeHttpRequest";

// No address is set, so a test reaches only the servers that it starts and names.
const DEFAULT_CONFIG = {
    serverUrl: "",
    dropbox: { clientId: "" },
    googleDrive: { clientId: "" },
    chartScript: { url: "", integrity: "" },
};

const disposeFunctions = new Set();

/** Disposes of every platform that is still open. Runs after each Jest file and at exit. */
export const disposeTestPlatforms = () => [...disposeFunctions].forEach(dispose => dispose());

process.on("exit", disposeTestPlatforms);

/**
 * Builds the platform object for Node, on real SQLite and a temporary directory. Each member of
 * `overrides` replaces the stand-in of that name, except `config`, which is merged with the
 * defaults. `dispose()` closes the connections and removes the directory.
 */
export const createTestPlatform = (overrides = {}) => {
    const rootDirectory = mkdtempSync(join(tmpdir(), "marginbook-"));
    const createDirectory = name => mkdirSync(join(rootDirectory, name), { recursive: true });
    const {
        clock = createClock(),
        network = createNetwork(),
        files = createNodeFiles({
            databaseDirectory: createDirectory("databases"),
            cacheDirectory: createDirectory("cache"),
        }),
    } = overrides;
    const sqlite = createNodeSqlite(files.databaseDirectory);

    const dispose = () => {
        disposeFunctions.delete(dispose);
        sqlite.closeAll();
        rmSync(rootDirectory, { recursive: true, force: true });
    };
    disposeFunctions.add(dispose);

    return {
        clock,
        locale: {
            getLocale: () => ({ countryCode: "US", currencyCode: "USD", uses24HourClock: false }),
        },
        sqlite,
        files,
        filePicker: createFilePicker({ files }),
        backupDirectory: createBackupDirectory({ files, path: createDirectory("backups") }),
        sharing: createSharing({ files }),
        secureStore: createSecureStore(),
        biometrics: createBiometrics(),
        flags: createFlags(),
        crypto: nodeCrypto,
        appState: createAppState(),
        network,
        sendHttpRequest: requireNetwork(network, sendNodeHttpRequest),
        openWebSocket: createWebSocketOpener(network, WebSocket),
        oauth: createOauth({ crypto: nodeCrypto }),
        googleSignIn: null,
        backgroundTasks: createBackgroundTasks(),
        // Host component names: a component test finds them and fires their callbacks.
        components: {
            WebView: "WebView",
            DateTimePicker: "DateTimePicker",
            isDateTimePickerInline: false,
        },
        ...overrides,
        config: { ...DEFAULT_CONFIG, ...overrides.config },
        dispose,
    };
};
