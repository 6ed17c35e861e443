import { getSamplePath } from "../dev/importSamples/getSamplePath";
import { expect, test } from "./support/fixtures";
import {
    createLargeSheet,
    expectCounts,
    getImportButton,
    importFile,
    openImport,
    openMapping,
    pickImportFile,
    SHEET_WITH_BAD_DATE,
} from "./support/importActions";
import { answerDialog, getButton, getHeading, getRadio, getTextbox } from "./support/locators";
import { expectTotals } from "./support/salesActions";

const startImport = async (openApp, options) => {
    const device = await openApp(options);
    await openImport(device.page);
    return device;
};

const chooseColumn = async (page, fieldLabel, columnName) => {
    await page.getByRole("button", { name: `${fieldLabel} column` }).click();
    await page.getByRole("radio", { name: new RegExp(`^${columnName}`) }).click();
};

test("a row with an impossible date fails and the rest are added", async ({ page, openApp }) => {
    await importFile(await startImport(openApp), SHEET_WITH_BAD_DATE);

    await expectCounts(page, { Added: 4, Skipped: 0, Failed: 1 });
    await expect(
        page.getByRole("group", { name: "Row 4, invalid date, “31/02/2023” in Date" }),
    ).toBeVisible();
    await getButton(page, "View sales").click();
    await expectTotals(page, { sales: "$120.00" });
});

test("the same file again adds nothing", async ({ page, openApp }) => {
    const device = await startImport(openApp);
    await importFile(device, SHEET_WITH_BAD_DATE);

    await importFile(device, SHEET_WITH_BAD_DATE);

    await expectCounts(page, { Added: 0, Skipped: 4, Failed: 1 });
});

test("failed rows can be shared, fixed and imported", async ({ page, openApp }) => {
    const device = await startImport(openApp);
    await importFile(device, SHEET_WITH_BAD_DATE);

    await getButton(page, "Share as CSV to fix").click();
    await getButton(page.getByRole("dialog", { name: "Share sheet" }), "Close").click();
    const [{ name, text }] = await device.listSharedFiles();
    await importFile(device, { name, content: text.replace("31/02", "05/02") });

    await expectCounts(page, { Added: 1, Failed: 0 });
});

test("a ledger arrives mapped and is checked against its net", async ({ page, openApp }) => {
    await openMapping(await startImport(openApp), getSamplePath("ebay-transactions-us.csv"));
    await expect(page.getByText("This is an eBay transaction report")).toBeVisible();

    await getImportButton(page).click();

    await expect(page.getByText("$61.92 profit before your item costs")).toBeVisible();
});

test("an ambiguous date must be settled first", async ({ page, openApp }) => {
    const content = "Date,Item,Price\n03/04/2025,Mug,10.00";
    await openMapping(await startImport(openApp), { name: "stall.csv", content });
    await expect(getImportButton(page)).toBeDisabled();

    await getRadio(page, "April 3, 2025").click();
    await getImportButton(page).click();

    await expect(page.getByText("$10.00 in sales, Apr 3, 2025")).toBeVisible();
});

test("columns matched by hand are remembered", async ({ page, openApp }) => {
    const createFile = row => ({ name: "stall.csv", content: `When,Thing,Got\n${row}` });
    const device = await startImport(openApp);
    await openMapping(device, createFile("2025-03-04,Mug,10"));
    await chooseColumn(page, "Date", "When");
    await chooseColumn(page, "Item", "Thing");
    await chooseColumn(page, "Price", "Got");
    await getImportButton(page).click();

    await importFile(device, createFile("2025-03-05,Bowl,20"));

    await expect(page.getByText("$20.00 in sales, Mar 5, 2025")).toBeVisible();
});

test("a product list becomes items", async ({ page, openApp }) => {
    await importFile(await startImport(openApp), getSamplePath("shopify-products.csv"));

    await getButton(page, "View items").click();

    await expect(getHeading(page, "7 items")).toBeVisible();
});

test("a refused file names the remedy", async ({ page, openApp }) => {
    const content = Buffer.from("Date,Item,Price\n2025-03-04,Caf\xe9,1", "latin1");

    await pickImportFile(await startImport(openApp), { name: "sales.csv", content });

    await expect(page.getByRole("alert")).toContainText("save it as “CSV UTF-8”");
});

test("a typed sale can be replaced by the file's", async ({ page, openApp }) => {
    const sales = [
        { itemName: "Lamp", unitPrice: "99.00", channel: "Market", soldAt: "2025-03-04T17:00Z" },
    ];
    const content = "Date,Item,Price,Channel\n2025-03-04,Desk lamp,40.00,Market";
    await openMapping(await startImport(openApp, { sales }), { name: "stall.csv", content });
    await getImportButton(page).click();

    await getButton(page, "Replace all").click();
    await getButton(page, "Replace 1 and import").click();
    await getButton(page, "View sales").click();

    await expectTotals(page, { sales: "$40.00" });
});

test("a typed refund is offered for replacement with its amount", async ({ page, openApp }) => {
    const refund = { recordType: "refund", itemName: "Lamp", unitPrice: "0.00", fees: "15.00" };
    const sales = [{ ...refund, channel: "Market", soldAt: "2025-03-04T17:00Z" }];
    const content = "Date,Type,Item,Price,Channel\n2025-03-07,Refund,Lamp,13.50,Market";
    await openMapping(await startImport(openApp, { sales }), { name: "stall.csv", content });

    await getImportButton(page).click();

    await expect(page.getByText(/Market · \$15\.00 refund/)).toBeVisible();
});

test("one cost for each item corrects all of its sales", async ({ page, openApp }) => {
    const content = "Date,Item,Price\n2025-03-04,Mug,10\n2025-03-05,Mug,10\n2025-03-05,Bowl,8";
    await importFile(await startImport(openApp), { name: "stall.csv", content });
    await getButton(page, "Add costs").click();

    await page.getByRole("button", { name: /^Mug, 2 sales/ }).click();
    await getTextbox(page, "What one costs you").fill("4");
    await getButton(page, "Save and next").click();
    await expect(getHeading(page, "Bowl")).toBeVisible();
    await page.keyboard.type("3");
    await getButton(page, "Save").click();
    await getButton(page, "Done").click();
    await getButton(page, "View sales").click();

    await expectTotals(page, { profit: "$17.00" });
});

test("undo warns of records edited since, then removes the import", async ({ page, openApp }) => {
    await importFile(await startImport(openApp), {
        name: "stall.csv",
        content: "Date,Item,Price\n2025-03-04,Mug,10",
    });
    await getButton(page, "Add costs").click();
    await page.getByRole("button", { name: /^Mug, / }).click();
    await getTextbox(page, "What one costs you").fill("4");
    await getButton(page, "Save").click();
    await getButton(page, "Done").click();

    await getButton(page, "Undo import").click();
    await expect(page.getByRole("alertdialog")).toContainText("You have edited 2 records since");
    await answerDialog(page, "Undo import");

    await getButton(page, "Import history").click();
    await expect(page.getByText("Undone Jan 10, 2027")).toBeVisible();
});

test("cancelling leaves no partial import", async ({ page, openApp }) => {
    await openMapping(await startImport(openApp), createLargeSheet());
    await getImportButton(page).click();

    await getButton(page, "Cancel").click();

    await expect(page.getByText("Import cancelled. Nothing was changed.")).toBeVisible();
    for (const stepText of ["Step 2 of 4", "Step 1 of 4", "No sales yet"]) {
        await getButton(page, "Back").click();
        await expect(page.getByText(stepText)).toBeVisible();
    }
});
