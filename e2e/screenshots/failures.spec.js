import { expect, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { getSaleRows } from "../support/salesActions";
import { captureScreen } from "./captureScreen";

/** Opens the app on one sale, then gives every later query `fault`. */
const openAppWithFault = async (openApp, fault) => {
    const device = await openApp({ sales: [{ itemName: "Mug", unitPrice: "15.00" }] });
    await getSaleRows(device.page).waitFor();
    await device.control("sqlite.setFault", fault);
    return device;
};

const captureRoutes = async (page, stateName) => {
    for (const routeName of ["Summary", "Items", "Reports", "Backup"]) {
        await getButton(page, routeName).click();
        await captureScreen(page, `${routeName.toLowerCase()}-${stateName}`);
        await getButton(page, "Back").click();
    }
};

test("loading and splash", async ({ page, openApp }) => {
    const device = await openAppWithFault(openApp, "stall");
    await getButton(page, "Previous period").click();
    await page.getByRole("progressbar").waitFor();
    await captureScreen(page, "sales-loading");
    await captureRoutes(page, "loading");
    await device.relaunch();
    await captureScreen(page, "splash");
});

test("failed queries", async ({ page, openApp }) => {
    await openAppWithFault(openApp, "fail");
    await getButton(page, "Previous period").click();
    await page.getByText("Could not load your sales").waitFor();
    await captureScreen(page, "sales-error");
    await captureRoutes(page, "query-error");
});

test("a database that cannot open, until Retry", async ({ page, openApp }) => {
    const device = await openAppWithFault(openApp, "fail");
    await device.relaunch();
    await page.getByText("Could not open your data").waitFor();
    await captureScreen(page, "startup-error");
    await device.control("sqlite.setFault", null);
    await getButton(page, "Retry").click();
    await expect(getSaleRows(page)).toBeVisible();
});

test.describe("with a render error expected", () => {
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    test.use({ watchPageErrors: ({}, use) => use(() => {}) });

    test("error boundary", async ({ page, openApp }) => {
        await openApp();
        await getButton(page, "Summary").evaluate(button => {
            window.preview.platform.clock.getTime = () => {
                throw new Error("clock.getTime failed");
            };
            button.click();
        });
        await page.getByText("Something went wrong").waitFor();
        await captureScreen(page, "error-boundary");
    });
});
