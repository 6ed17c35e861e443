import { spawnSync } from "node:child_process";
import { concurrently } from "concurrently";

const {
    PREVIEW_PORT = "5173",
    METRO_PORT = "8081",
    SERVER_PORT = "8080",
    MAILBOX_PORT = "8025",
    FAKE_CLOUD_PORT = "8090",
} = process.env;

const getUrl = port => `http://localhost:${port}`;

const appCommands = [
    {
        name: "preview",
        command: "vite --config dev/preview/vite.config.mjs --logLevel warn",
        env: {
            PREVIEW_PORT,
            VITE_SERVER_URL: getUrl(SERVER_PORT),
            VITE_FAKE_CLOUD_URL: getUrl(FAKE_CLOUD_PORT),
        },
    },
    { name: "metro", command: `react-native start --no-interactive --port ${METRO_PORT}` },
    { name: "cloud", command: "node dev/fakeCloud/main.js", env: { PORT: FAKE_CLOUD_PORT } },
];
const serverCommand = {
    name: "server",
    command: "go -C server run ./dev",
    env: { PORT: SERVER_PORT, MAILBOX_PORT, FAKE_CLOUD_URL: getUrl(FAKE_CLOUD_PORT) },
};

const isGoInstalled = spawnSync("go", ["version"]).error === undefined;
const describeServerPort = port =>
    isGoInstalled ? getUrl(port) : "not started: go is not on PATH";

console.log(`
  Preview              ${getUrl(PREVIEW_PORT)}
  Preview, empty       ${getUrl(PREVIEW_PORT)}/?data=empty
  Metro, for a phone   ${getUrl(METRO_PORT)}
  Fake Dropbox, Drive  ${getUrl(FAKE_CLOUD_PORT)}
  Server               ${describeServerPort(SERVER_PORT)}
  Mailbox              ${describeServerPort(MAILBOX_PORT)}

  Ctrl-C stops everything.
`);

// A process that exits leaves the others running, so the app works without the server.
const { result } = concurrently(isGoInstalled ? [...appCommands, serverCommand] : appCommands, {
    prefix: "name",
    prefixColors: ["auto"],
    padPrefix: true,
});
result.catch(() => {
    process.exitCode = 1;
});
