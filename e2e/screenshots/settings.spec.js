import { test } from "../support/fixtures";
import { getButton, getSheet } from "../support/locators";
import { captureScreen } from "./captureScreen";

const SHEET_NAMES = {
    "Date format": "settings-date-format",
    "New sale defaults": "settings-sale-defaults",
    "Report email": "settings-report-email",
};

test("settings and its sheets", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getButton(page, "Settings").click();
    await captureScreen(page, "settings");

    for (const [title, name] of Object.entries(SHEET_NAMES)) {
        await getButton(page, new RegExp(`^${title},`)).click();
        await captureScreen(page, name);
        await getButton(getSheet(page, title), "Close").click();
    }

    await getButton(page, /^Currency,/).click();
    await captureScreen(page, "settings-currency");

    await getButton(getSheet(page, "Currency"), /^Currency,/).click();
    await captureScreen(page, "settings-currency-list");
});

test("channel fees", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getButton(page, "Settings").click();
    await getButton(page, /^Channel fees/).click();
    await captureScreen(page, "channel-fees");

    await getButton(page, /^Etsy, \d/).click();
    await captureScreen(page, "channel-fee-editor");
});

test("the first channel fee", async ({ page, openApp }) => {
    await openApp({ sales: [{ channel: "Etsy" }, { channel: "Market stall" }] });
    await getButton(page, "Settings").click();
    await getButton(page, /^Channel fees/).click();
    await captureScreen(page, "channel-fees-empty");

    await getButton(page, "Add channel").click();
    await captureScreen(page, "channel-fee-new");
});
