import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/findChromium";

const { PREVIEW_URL, PREVIEW_PORT = "5174" } = process.env;
const baseURL = PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

const builtPreview = {
    command: ["build", "preview"]
        .map(action => `npx vite ${action} --config dev/preview/vite.config.mjs --logLevel error`)
        .join(" && "),
    cwd: __dirname,
    env: { PREVIEW_PORT },
    url: baseURL,
    timeout: 300_000,
};

export default defineConfig({
    testDir: "e2e",
    testIgnore: ["**/screenshots/**", "**/benchmarks/**"],
    outputDir: `${__dirname}/test-results`,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 60_000,
    expect: { timeout: 10_000 },
    webServer: PREVIEW_URL ? undefined : builtPreview,
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "America/New_York",
        actionTimeout: 15_000,
        screenshot: "only-on-failure",
        launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    },
});
