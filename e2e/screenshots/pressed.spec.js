import { connectTarget, getExitSwitch, openBackupScreen } from "../support/backupActions";
import { test } from "../support/fixtures";
import { getButton, getRadio } from "../support/locators";
import { getSaleRows } from "../support/salesActions";
import { capturePressed } from "./captureScreen";

const SALES = [{ itemName: "Bud vase", unitPrice: "24.00", unitCost: "7.00", channel: "Etsy" }];

test("pressed controls of the home screen", async ({ page, openApp }) => {
    await openApp({ sales: SALES });
    await capturePressed(getButton(page, "Search"), "header-icon");
    await capturePressed(getRadio(page, "Week"), "header-segment");
    await capturePressed(getButton(page, /^January 2027/), "period-label");
    await capturePressed(getButton(page, "Items"), "quick-action");
    await capturePressed(getButton(page, "Back up"), "banner-action");
    await capturePressed(getButton(page, "Add a sale"), "add-button");
    await capturePressed(getSaleRows(page), "sale-row");
});

test("pressed controls of the editor", async ({ page, openApp }) => {
    await openApp({ sales: SALES });
    await getButton(page, "Add a sale").click();
    await capturePressed(getRadio(page, "Refund"), "segment");
    await capturePressed(getButton(page, /^Item, /), "select-field");
    await capturePressed(getButton(page, "Bud vase"), "chip");
    await capturePressed(getButton(page, "Increase by one"), "field-icon");
    await capturePressed(getButton(page, "Save and add"), "tinted-button");
    await capturePressed(getButton(page, "Save"), "primary-button");
});

test("pressed rows", async ({ page, openApp }) => {
    const device = await openApp({ sales: SALES });
    await getButton(page, "Summary").click();
    await capturePressed(getButton(page, /^January.*, profit/), "table-row");
    await getButton(page, "Back").click();

    await openBackupScreen(page);
    const card = await connectTarget(device, "Device folder");
    await capturePressed(getButton(card, "Change folder"), "text-button");
    await capturePressed(getExitSwitch(card), "switch-row");
    await capturePressed(getButton(page, /^Export a backup file/), "list-row");
});
