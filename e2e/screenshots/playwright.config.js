import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

const VIEWPORTS = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1024, height: 768 },
};

export default defineConfig({
    ...baseConfig,
    testDir: ".",
    testIgnore: [],
    timeout: 120_000,
    projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
        ["light", "dark"].map(colorScheme => ({
            name: `${size}-${colorScheme}`,
            use: { viewport, colorScheme, deviceScaleFactor: 2 },
        })),
    ),
});
