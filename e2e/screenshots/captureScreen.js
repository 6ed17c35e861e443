import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "../support/fixtures";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const MAX_SETTLE_ATTEMPT_COUNT = 8;
const SETTLE_INTERVAL_MS = 150;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
// These rules concern the web page around the app and its keyboard scrolling; a phone has neither.
const WEB_ONLY_RULES = ["document-title", "scrollable-region-focusable"];

/** Saves screenshots to `path` until two in a row match, so that animations have ended. */
const saveSettledScreenshot = async (page, path) => {
    let previous = await page.screenshot({ path });
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
        await page.waitForTimeout(SETTLE_INTERVAL_MS);
        const current = await page.screenshot({ path });
        if (current.equals(previous)) {
            return;
        }
        previous = current;
    }
};

const listAccessibilityViolations = async page => {
    const { violations } = await new AxeBuilder({ page })
        .include("#root")
        .exclude("iframe")
        .withTags(WCAG_TAGS)
        .disableRules(WEB_ONLY_RULES)
        .setLegacyMode()
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
};

/**
 * Saves screenshots/<project>/<name>.png and checks the screen with axe. A violation fails the
 * test at its end, so the later screens are still captured.
 */
export const captureScreen = async (page, name) => {
    await page.mouse.move(0, 0);
    const path = join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
    await saveSettledScreenshot(page, path);
    expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
};
