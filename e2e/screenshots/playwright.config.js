import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

const VIEWPORTS = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1024, height: 768 },
};

const SIZE_PROJECTS = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    ["light", "dark"].map(colorScheme => ({
        name: `${size}-${colorScheme}`,
        use: { viewport, colorScheme },
    })),
);

const LARGE_TEXT_PROJECT = { name: "large-text", use: { viewport: VIEWPORTS.phone, textScale: 2 } };

export default defineConfig({
    ...baseConfig,
    testDir: ".",
    testIgnore: [],
    timeout: 120_000,
    use: { ...baseConfig.use, deviceScaleFactor: 2 },
    projects: [...SIZE_PROJECTS, LARGE_TEXT_PROJECT],
});
