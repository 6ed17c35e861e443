import { readFileSync } from "node:fs";
import { getSamplePath } from "../../dev/importSamples/getSamplePath";
import { test } from "../support/fixtures";
import {
    createLargeSheet,
    getImportButton,
    importFile,
    openImport,
    openMapping,
    pickImportFile,
    SHEET_WITH_BAD_DATE,
} from "../support/importActions";
import { answerDialog, getButton, getHeading, getTextbox } from "../support/locators";
import { captureScreen } from "./captureScreen";

const getRow = (page, name) => page.getByRole("button", { name });

test("marketplace import", async ({ page, openApp }) => {
    const device = await openApp({
        sales: [
            {
                itemName: "Desk lamp",
                unitPrice: "37.50",
                channel: "eBay",
                soldAt: "2025-03-05T17:00Z",
            },
        ],
    });
    await openImport(page);
    await captureScreen(page, "import-pick");
    await getRow(page, /^eBay, /).click();
    await captureScreen(page, "import-guide");
    await getButton(page, "Close").click();
    await pickImportFile(device, getSamplePath("ebay-transactions-us.csv"));
    await page.getByRole("table").waitFor();
    await captureScreen(page, "import-preview");
    await getButton(page, "Continue").click();
    await captureScreen(page, "import-mapping");
    await getRow(page, /^Fees column/).click();
    await captureScreen(page, "import-fee-columns");
    await getButton(page, "Done").click();
    await getImportButton(page).click();
    await page.getByRole("switch").click();
    await captureScreen(page, "import-overlaps");
    await getButton(page, "Replace 1 and import").click();
    await getButton(page, "Add costs").waitFor();
    await captureScreen(page, "import-result");
    await getRow(page, /^payout/).click();
    await captureScreen(page, "import-skipped");
    await getButton(page, "Close").click();
    await getButton(page, "Add costs").click();
    await getRow(page, /^Camera strap/).waitFor();
    await captureScreen(page, "add-costs");
    await getRow(page, /^Camera strap/).click();
    await getTextbox(page, "What one costs you").fill("12");
    await getButton(page, "Save and next").click();
    await getHeading(page, "Brass desk lamp").waitFor();
    await captureScreen(page, "add-costs-sheet");
});

test("own sheet import", async ({ page, openApp }) => {
    const device = await openApp();
    await openImport(page);
    await getButton(page, "Import history").click();
    await getHeading(page, "No imports yet").waitFor();
    await captureScreen(page, "import-history-empty");
    await getButton(page, "Import a file").click();
    await pickImportFile(device, { name: "sales.xlsx", content: "PK" });
    await page.getByRole("alert").waitFor();
    await captureScreen(page, "import-refused");
    await openMapping(device, {
        name: "stall.csv",
        content: "Date;Thing;Price\n03/04/2025;Mug;€1.250",
    });
    await captureScreen(page, "import-questions");
    await getRow(page, /^Item column/).click();
    await captureScreen(page, "import-column");
    await getButton(page, "Close").click();
    await getButton(page, "Back to the rows").click();
    await getButton(page, "Change file").click();
    await importFile(device, SHEET_WITH_BAD_DATE);
    await captureScreen(page, "import-failures");
    const content = readFileSync(getSamplePath("etsy-order-items.csv"));
    await openMapping(device, { name: "EtsySoldOrderItems2025.csv", content });
    await captureScreen(page, "import-no-fees");
    await getImportButton(page).click();
    await getButton(page, "View sales").click();
    await openImport(page);
    await getButton(page, "Import history").click();
    await getButton(page, "Undo import").waitFor();
    await captureScreen(page, "import-history");
    await getButton(page, "Undo import").click();
    await captureScreen(page, "import-undo");
    await answerDialog(page, "Cancel");
});

test("import progress", async ({ page, openApp }) => {
    const device = await openApp();
    await openImport(page);
    await openMapping(device, createLargeSheet());
    await getImportButton(page).click();
    await page.getByRole("progressbar").waitFor();
    await captureScreen(page, "import-progress");
});
