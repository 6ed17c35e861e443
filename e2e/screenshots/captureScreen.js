import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "../support/fixtures";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const IDLE_DURATION_MS = 300;
const IDLE_TIMEOUT_MS = 2000;
const CLIP_MARGIN = 24;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
// These rules concern the web page around the app and its keyboard scrolling; a phone has neither.
const WEB_ONLY_RULES = ["document-title", "scrollable-region-focusable"];

const getOutputPath = name => join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);

/** Resolves once the document has stopped changing, so that queries and animations have ended. */
const waitUntilIdle = page =>
    page.evaluate(
        ([idleDurationMs, timeoutMs]) =>
            new Promise(resolve => {
                let idleTimeoutId = setTimeout(resolve, idleDurationMs);
                const observer = new MutationObserver(() => {
                    clearTimeout(idleTimeoutId);
                    idleTimeoutId = setTimeout(resolve, idleDurationMs);
                });
                observer.observe(document.body, {
                    subtree: true,
                    childList: true,
                    attributes: true,
                });
                setTimeout(() => resolve(observer.disconnect()), timeoutMs);
            }),
        [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
    );

const listAccessibilityViolations = async page => {
    // Injecting axe takes longer than its analysis, so a page keeps its first copy.
    const hasAxe = await page.evaluate(() => "axe" in window);
    const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? ";" : undefined })
        .options({ resultTypes: ["violations"] })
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
    await waitUntilIdle(page);
    await page.screenshot({ path: getOutputPath(name) });
    expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
};

/** Saves pressed-<name>.png of `control` held down, and fails if it looks the same as at rest. */
export const capturePressed = async (control, name) => {
    const page = control.page();
    await control.hover();
    await waitUntilIdle(page);
    const { y, height } = await control.boundingBox();
    const clip = {
        x: 0,
        y: y - CLIP_MARGIN,
        width: page.viewportSize().width,
        height: height + 2 * CLIP_MARGIN,
    };
    const atRest = await page.screenshot({ clip });

    await page.mouse.down();
    await expect(async () => {
        const pressed = await page.screenshot({ clip, path: getOutputPath(`pressed-${name}`) });
        expect(pressed.equals(atRest), `${name} looks the same when pressed`).toBe(false);
    }).toPass({ timeout: 10_000 });

    // A release outside the control cancels the press.
    await page.mouse.move(0, 0);
    await page.mouse.up();
};
