import { test } from "../support/fixtures";
import {
    answerDialog,
    fillFields,
    getButton,
    getHeading,
    getRadio,
    getTextbox,
} from "../support/locators";
import { getSaleRows, longPress, swipeLeft } from "../support/salesActions";
import { captureScreen } from "./captureScreen";

const LONG_NAME =
    "Hand-thrown speckled stoneware serving platter with a hand-painted indigo botanical rim, seconds";
const EXTREME_SALES = [
    ...Array.from({ length: 4 }, () => ({
        itemName: LONG_NAME,
        unitPrice: "899999999.99",
        channel: "Winter makers’ market at the old town hall",
    })),
    { itemName: "Cracked vase", unitPrice: "2.00", unitCost: "123456789.00" },
];

test("sales list", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getSaleRows(page).first().waitFor();
    await captureScreen(page, "sales");
    await getButton(page, "Sort and filter").click();
    await getRadio(page, "Profit").click();
    await page.getByRole("dialog").getByRole("radio", { name: "Etsy" }).click();
    await captureScreen(page, "sales-filter");
    await getButton(page, /^Show \d/).click();
    await captureScreen(page, "sales-filtered");
    await longPress(getSaleRows(page).first());
    await captureScreen(page, "sales-selection");
    await getButton(page, "Cancel selection").click();
    await getButton(page, "Search").click();
    await getTextbox(page, "Search sales").fill("teapot");
    await page.getByText("No match").waitFor();
    await captureScreen(page, "sales-no-match");
});

test("scrolled list and undo", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await swipeLeft(getSaleRows(page).first());
    await page.mouse.wheel(0, 420);
    await captureScreen(page, "sales-scrolled");
});

test("empty states", async ({ page, openApp }) => {
    await openApp();
    await page.getByText("No sales yet").waitFor();
    await captureScreen(page, "sales-empty");
});

test("long names, billions and an empty period", async ({ page, openApp }) => {
    await openApp({ sales: EXTREME_SALES });
    await getSaleRows(page).first().waitFor();
    await captureScreen(page, "sales-extremes");
    await getButton(page, "Previous period").click();
    await page.getByText("Nothing in this period").waitFor();
    await captureScreen(page, "sales-empty-period");
});

test("editor", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getButton(page, "Add a sale").click();
    await captureScreen(page, "editor-new");
    await getButton(page, "Save").click();
    await captureScreen(page, "editor-errors");
    await getButton(page, /^Item, /).click();
    await captureScreen(page, "editor-item-picker");
    await page.getByRole("dialog").getByRole("radio").first().click();
    await fillFields(page, { Quantity: "2", Shipping: "4.26" });
    await getTextbox(page, "Shipping").blur();
    await captureScreen(page, "editor");
    await getRadio(page, "Expense").click();
    await captureScreen(page, "editor-expense");
});

test("saved sale and its refund", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getSaleRows(page).first().click();
    await captureScreen(page, "editor-saved-sale");
    await getButton(page, "Delete this sale").scrollIntoViewIfNeeded();
    await captureScreen(page, "editor-actions");
    await getButton(page, "Delete this sale").click();
    await captureScreen(page, "editor-delete");
    await answerDialog(page, "Cancel");
    await getButton(page, "Refund this sale").click();
    await captureScreen(page, "editor-refund");
});

test("inline date picker and a future date", async ({ page, openApp }) => {
    await openApp({ switches: { picker: "inline" } });
    await getButton(page, "Add a sale").click();
    await getButton(page, /^Date, /).click();
    await page.getByLabel("Select date").fill("2027-02-14");
    await captureScreen(page, "editor-date-picker");
    await getButton(page, "Done").click();
    await captureScreen(page, "editor-future-date");
});

test("the sales behind a summary row", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getButton(page, "Summary").click();
    await getRadio(page, "Channels").click();
    // Until the next frame after a scroll, Chromium sends a click to where the chart's iframe was.
    await getButton(page, /^Etsy, /).scrollIntoViewIfNeeded();
    await captureScreen(page, "summary-channels");
    await getButton(page, /^Etsy, /).click();
    await getHeading(page, "Etsy").waitFor();
    await getSaleRows(page).first().waitFor();
    await captureScreen(page, "sales-of-channel");
});
