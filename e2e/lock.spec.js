import { expect, test } from "./support/fixtures";
import { fillFields, getButton, getRadio, getSheet, getTextbox } from "./support/locators";
import {
    enterPassword,
    enterWrongPasswords,
    setPassword,
    TEST_PASSWORD,
} from "./support/lockActions";
import { getSaleRows, startSale } from "./support/salesActions";

let device;

test.beforeEach(async ({ page, openApp }) => {
    device = await openApp({ sales: [{ itemName: "Mug", unitPrice: "15.00" }] });
    await setPassword(page);
});

test("five wrong passwords lock out for 30 s, then the right one opens the list", async ({
    page,
}) => {
    await device.relaunch();
    await enterWrongPasswords(page, 5);
    await expect(page.getByText("Too many tries. Try again in 30 s.")).toBeVisible();
    await device.control("clock.advance", 29_000);
    await expect(page.getByText("Try again in 1 s.")).toBeVisible();
    await expect(getButton(page, "Unlock")).toBeDisabled();
    await device.control("clock.advance", 1000);
    await enterPassword(page);
    await expect(getSaleRows(page)).toHaveCount(1);
});

test("a screen reader finds no data while locked, even with a sheet open", async ({ page }) => {
    await getButton(page, "Back").click();
    await getButton(page, "Sort and filter").click();
    await device.leaveApp();
    await device.returnToApp();
    await expect(getButton(page, "Unlock")).toBeVisible();
    expect(await page.locator("#root").ariaSnapshot()).not.toMatch(/Mug|15\.00|Sort/);
});

test("a draft survives the lock", async ({ page }) => {
    await getButton(page, "Back").click();
    await startSale(page, "Bowl", { "Unit price": "42" });
    await device.leaveApp();
    await device.returnToApp();
    await enterPassword(page);
    await expect(getTextbox(page, "Unit price")).toHaveValue("42");
});

test("a biometric check opens the app once it is turned on", async ({ page }) => {
    await page.getByRole("switch", { name: "Unlock with Face ID" }).click();
    await expect(page.getByRole("switch", { name: "Unlock with Face ID" })).toBeChecked();
    await device.relaunch();
    await getButton(getSheet(page, "Biometric check"), "Recognize me").click();
    await expect(getSaleRows(page)).toHaveCount(1);
});

test("a changed password opens the app", async ({ page }) => {
    await getButton(page, "Password, On").click();
    await fillFields(page, {
        "Current password": TEST_PASSWORD,
        "New password": "glaze",
        "Repeat the password": "glaze",
    });
    await getButton(page, "Change password").click();
    await expect(page.getByText("Password changed")).toBeVisible();
    await device.relaunch();
    await enterPassword(page, "glaze");
    await expect(getSaleRows(page)).toHaveCount(1);
});

test("removing the password needs the current one", async ({ page }) => {
    await getButton(page, "Password, On").click();
    await getRadio(page, "Remove").click();
    await fillFields(page, { "Current password": "wrong" });
    await getButton(page, "Remove password").click();
    await expect(page.getByText("Wrong password")).toBeVisible();
    await fillFields(page, { "Current password": TEST_PASSWORD });
    await getButton(page, "Remove password").click();
    await expect(getButton(page, "Password, Off")).toBeVisible();
});

test("the password can be typed without a tap on its field", async ({ page }) => {
    await device.leaveApp();
    await device.returnToApp();

    await expect(getTextbox(page, "Password")).toBeFocused();
});
