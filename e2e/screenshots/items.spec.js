import { test } from "../support/fixtures";
import { answerDialog, fillFields, getButton, getTextbox } from "../support/locators";
import { captureScreen } from "./captureScreen";

test("items with sales", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true });
    await getButton(page, "Items").click();
    await getButton(page, "Add item").waitFor();
    await captureScreen(page, "items");

    await getTextbox(page, "Search name or SKU").fill("teapot with a gold lid");
    await captureScreen(page, "items-no-match");

    await getTextbox(page, "Search name or SKU").fill("stoneware mug");
    await getButton(page, /stoneware mug, .* sold/)
        .first()
        .click();
    await captureScreen(page, "item-editor");

    await getButton(page, "Delete item").click();
    await captureScreen(page, "item-in-use");

    await answerDialog(page, "Archive");
    await captureScreen(page, "item-archived");

    await getButton(page, /^Merge into another item/).click();
    await captureScreen(page, "item-merge");
});

test("items with long names, large amounts and missing costs", async ({ page, openApp }) => {
    const longName =
        "Hand-thrown speckled stoneware espresso cup and saucer, gift boxed, set of four";
    await openApp({
        items: [{ name: "Wreath", archived: true, defaultPrice: "35.00", defaultCost: "12.00" }],
        sales: [
            { itemName: longName, quantity: "12000", unitPrice: "74999.99", isCostMissing: true },
            { itemName: "Bud vase", unitPrice: "9.00", unitCost: "12.20" },
        ],
    });
    await getButton(page, "Items").click();
    await getButton(page, "Add costs").waitFor();
    await captureScreen(page, "items-extremes");
});

test("the first item", async ({ page, openApp }) => {
    await openApp();
    await getButton(page, "Items").click();
    await page.getByText("No items yet").waitFor();
    await captureScreen(page, "items-empty");

    await getButton(page, "Add item").click();
    await fillFields(page, { "Default price": "12.345" });
    await getButton(page, "Save").click();
    await captureScreen(page, "item-errors");
});
