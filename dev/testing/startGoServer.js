import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { waitUntil } from "./waitUntil";

/** Covers a build with a cold Go cache. */
export const GO_SERVER_START_TIMEOUT_MS = 300_000;

const SERVER_DIRECTORY = join(__dirname, "../../server");
const ADDRESS_PATTERN = /^Sync server: (\S+)\s+Mailbox: (\S+)/;

const readAddresses = async output => {
    for await (const line of createInterface(output)) {
        const [, baseUrl, mailboxUrl] = ADDRESS_PATTERN.exec(line) ?? [];
        if (baseUrl) {
            return { baseUrl, mailboxUrl };
        }
    }
    throw new Error("The Go server exited before it listened; see its output above");
};

/**
 * Builds and runs the Go server's development entry on free ports, with a temporary PostgreSQL
 * database and the fake cloud at `cloudUrl`. Resolves to `{baseUrl, mailboxUrl, close()}`.
 */
export const startGoServer = async cloudUrl => {
    const outputDirectory = await mkdtemp(join(tmpdir(), "marginbook-server-"));
    const executablePath = join(outputDirectory, "server");
    await promisify(execFile)("go", [
        "-C",
        SERVER_DIRECTORY,
        "build",
        "-o",
        executablePath,
        "./dev",
    ]);

    const server = spawn(executablePath, ["-temporary-database"], {
        env: { ...process.env, PORT: "0", MAILBOX_PORT: "0", FAKE_CLOUD_URL: cloudUrl },
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(server, "exit").then(() => rm(outputDirectory, { recursive: true }));
    const addresses = await readAddresses(server.stdout);
    await waitUntil(async () => (await fetch(`${addresses.baseUrl}/readyz`)).ok, 60_000);

    return {
        ...addresses,
        /** SIGTERM lets the server drop its database. */
        close: () => {
            server.kill("SIGTERM");
            return exited;
        },
    };
};
