import { expect, test } from "./support/fixtures";
import {
    answerDialog,
    fillFields,
    getButton,
    getHeading,
    getRadio,
    getTextbox,
} from "./support/locators";
import { addSale, expectTotals, getSaleRows, startSale } from "./support/salesActions";

const MUG = { id: "mug", name: "Mug", defaultPrice: "28.00", defaultCost: "7.25" };
const ETSY = { name: "Etsy", feePercent: "9.5", feeFixed: "0.45" };
const MUG_SALE = { itemName: "Mug", unitPrice: "28.00", unitCost: "7.25", channel: "Market stall" };

test("a repeat sale takes three taps", async ({ page, openApp }) => {
    await openApp({ items: [MUG] });
    await getButton(page, "Add a sale").click();
    await getButton(page, "Mug").click();
    await getButton(page, "Save").click();
    await expectTotals(page, { sales: "$28.00", profit: "$20.75" });
});

test("an item without defaults takes the price and cost of its latest sale", async ({
    page,
    openApp,
}) => {
    await openApp({ items: [{ name: "Mug" }], sales: [MUG_SALE] });
    await getButton(page, "Add a sale").click();
    await getButton(page, "Mug").click();
    await expect(page.getByText("profit on $28.00 · 74% margin")).toBeVisible();
});

test("a new sale starts from the defaults", async ({ page, openApp }) => {
    const settings = { defaultItemId: "mug", defaultQuantity: "2", defaultChannel: "Etsy" };
    await openApp({ items: [MUG], channels: [ETSY], settings });
    await getButton(page, "Add a sale").click();
    await getButton(page, "Save").click();
    await expectTotals(page, { sales: "$56.00", profit: "$35.73" });
});

test("without a default channel a new sale takes the one last used today", async ({
    page,
    openApp,
}) => {
    await openApp({ sales: [MUG_SALE], channels: [ETSY] });
    await getButton(page, "Add a sale").click();
    await expect(getRadio(page, "Market stall")).toBeChecked();
});

test("profit is shown while typing with a decimal comma", async ({ page, openApp }) => {
    await openApp();
    await startSale(page, "Mug", { "Unit price": "12,5", "Unit cost": ",47" });
    await expect(page.getByText("$12.03", { exact: true })).toBeVisible();
});

test("the channel's preset fills the fees until they are typed over", async ({ page, openApp }) => {
    await openApp({ channels: [ETSY] });
    await startSale(page, "Mug", { "Unit price": "28" });
    await getRadio(page, "Etsy").click();
    await fillFields(page, { Quantity: "2" });
    await expect(getTextbox(page, "Fees")).toHaveValue("5.77");
    await fillFields(page, { Fees: "1", Quantity: "3" });
    await expect(getTextbox(page, "Fees")).toHaveValue("1");
});

test("an invalid field shows its error and nothing is saved", async ({ page, openApp }) => {
    await openApp();
    await addSale(page, "Mug", { Quantity: "0", "Unit price": "0x10" });
    await expect(page.getByRole("alert")).toHaveText(["Must be above 0", "Enter a number"]);
    await expect(getHeading(page, "New sale")).toBeVisible();
});

test("a future date warns and still saves", async ({ page, openApp }) => {
    const device = await openApp();
    await startSale(page, "Mug", { "Unit price": "5" });
    await getButton(page, /^Date, /).click();
    await device.pickDateTime("2027-01-20");
    await expect(page.getByText("This is in the future")).toBeVisible();
    await getButton(page, "Save").click();
    await expect(getSaleRows(page)).toContainText("Jan 20");
});

test("Save tapped twice adds one record", async ({ page, openApp }) => {
    await openApp();
    await startSale(page, "Mug", { "Unit price": "5" });
    await getButton(page, "Save").dblclick();
    await expectTotals(page, { sales: "$5.00" });
});

test("Save and add keeps the channel for the next sale", async ({ page, openApp }) => {
    await openApp({ items: [MUG], channels: [ETSY] });
    await getButton(page, "Add a sale").click();
    await getButton(page, "Mug").click();
    await getRadio(page, "Etsy").click();
    await getButton(page, "Save and add").click();
    await getButton(page, "Mug").click();
    await getButton(page, "Save").click();
    await expect(getSaleRows(page).filter({ hasText: "Etsy" })).toHaveCount(2);
});

test("leaving with edits asks before discarding them", async ({ page, openApp }) => {
    await openApp();
    await startSale(page, "Mug", { "Unit price": "5" });
    await getButton(page, "Back").click();
    await answerDialog(page, "Keep editing");
    await expect(getTextbox(page, "Unit price")).toHaveValue("5");
});

test("an expense takes a suggested category and lowers profit", async ({ page, openApp }) => {
    await openApp({ sales: [MUG_SALE] });
    await getButton(page, "Add a sale").click();
    await getRadio(page, "Expense").click();
    await getButton(page, /^Expense, /).click();
    await getRadio(page, "Packaging").click();
    await fillFields(page, { Amount: "10" });
    await getButton(page, "Save").click();
    await expectTotals(page, { sales: "$28.00", profit: "$10.75" });
});

test.describe("a saved sale", () => {
    test.beforeEach(async ({ page, openApp }) => {
        await openApp({ sales: [{ ...MUG_SALE, soldAt: "2027-01-04T10:00:00" }] });
        await getSaleRows(page).click();
    });

    test("is duplicated on today's date", async ({ page }) => {
        await getButton(page, "Duplicate this sale").click();
        await getButton(page, "Save").click();
        await expect(getSaleRows(page).filter({ hasText: "Jan 10" })).toContainText("$28.00");
    });

    test("is refunded at the loss of its cost", async ({ page }) => {
        await getButton(page, "Refund this sale").click();
        await getButton(page, "Save").click();
        await expectTotals(page, { profit: "−$7.25" });
    });

    test("is refunded at no loss when the item came back", async ({ page }) => {
        await getButton(page, "Refund this sale").click();
        await page.getByRole("switch", { name: /^The item came back/ }).click();
        await getButton(page, "Save").click();
        await expectTotals(page, { sales: "$28.00", profit: "$0.00" });
    });

    test("is deleted after a confirmation", async ({ page }) => {
        await getButton(page, "Delete this sale").click();
        await answerDialog(page, "Delete");
        await expect(page.getByText("No sales yet")).toBeVisible();
    });
});
