import { getSamplePath } from "../dev/importSamples/getSamplePath";
import {
    backUpNow,
    confirmRestore,
    connectTarget,
    openBackupScreen,
    openNewestBackup,
} from "./support/backupActions";
import { expect, test } from "./support/fixtures";
import { expectCounts, importFile, openImport } from "./support/importActions";
import { fillFields, getButton, getRadio, getSheet, getTextbox } from "./support/locators";
import { expectTotals, getSaleRows, startSale, typeName } from "./support/salesActions";
import { choosePreset, createReport } from "./support/summaryActions";

const MARKET_DAY = "2025-12-13T10:00:00";
const REPORT_DAY = "2026-01-05T09:00:00";
const ACCOUNTANT_EMAIL = "accountant@example.com";
const EXPORT_NAMES = [
    "etsy-order-items.csv",
    "etsy-statement.csv",
    "ebay-transactions-us.csv",
    "poshmark.csv",
];
const YEAR_TOTALS = { sales: "$1,600.37", profit: "$477.31" };

const importMarketplaces = async device => {
    const { page } = device;
    await openImport(page);
    for (const name of EXPORT_NAMES) {
        await importFile(device, getSamplePath(name));
        await expectCounts(page, { Failed: 0 });
    }
    await getButton(page, "View sales").click();
    await getRadio(page, "Year").click();
};

const addCosts = async (page, costsByItemName) => {
    await getButton(page, "Items").click();
    await getButton(page, "Add costs").click();
    for (const [itemName, unitCost] of Object.entries(costsByItemName)) {
        await getButton(page, new RegExp(`^${itemName}, \\d+ sales?`)).click();
        await getTextbox(page, "What one costs you").fill(unitCost);
        await page.keyboard.press("Enter");
        await expect(getSheet(page, itemName)).toBeHidden();
        await getButton(page.getByRole("dialog"), "Close").click();
    }
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
};

const sellAtMarket = async page => {
    await startSale(page, "Beeswax candle", { Quantity: "2", "Unit price": "15" });
    await getButton(page, "Other").click();
    await getTextbox(page, "Search or type a new one").fill("Winter market");
    await page.keyboard.press("Enter");
    await getButton(page, "Save and add").click();
    await getButton(page, /^Item, Choose/).waitFor();
    await typeName(page, "Item", "Holly wreath");
    await fillFields(page, { "Unit price": "30", "Unit cost": "12" });
    await getButton(page, "Save").click();
};

const refundSale = async (page, itemName) => {
    await getSaleRows(page).filter({ hasText: itemName }).click();
    await getButton(page, "Refund this sale").click();
    await page.getByRole("switch", { name: /^The item came back/ }).click();
    await getButton(page, "Save").click();
};

const addExpense = async (page, name, amount) => {
    await getButton(page, "Add a sale").click();
    await getRadio(page, "Expense").click();
    await getButton(page, name).click();
    await fillFields(page, { Amount: amount });
    await getButton(page, "Save").click();
};

const emailLastYear = async device => {
    const { page } = device;
    await getButton(page, "Reports").click();
    await choosePreset(page, "Last year");
    await createReport(page, "CSV");
    await getButton(page, "Email").click();
    await getSheet(page, "Mail composer").getByText("Close").click();
    await getButton(getSheet(page, "Report ready"), "Close").click();
    await getButton(page, "Back").click();
    return (await device.listSharedFiles()).at(-1);
};

test("a year's totals hold from the first import to a new phone", async ({
    page,
    openApp,
    openSecondDevice,
}) => {
    test.slow();
    const phone = await openApp({ time: MARKET_DAY, settings: { defaultEmail: ACCOUNTANT_EMAIL } });

    await test.step("import Etsy, eBay and Poshmark", async () => {
        await importMarketplaces(phone);
        // The profit is the sum of the three marketplaces' profits in dev/importSamples/expected.json.
        await expectTotals(page, { sales: "$1,540.37", profit: "$545.31" });
    });

    await test.step("add the costs of two items that sold twice", async () => {
        await addCosts(page, { "Beeswax candle": "4", "Camera strap": "5" });
        await expectTotals(page, { profit: "$527.31" });
    });

    await test.step("sell at a market offline", async () => {
        await phone.control("network.setOnline", false);
        await sellAtMarket(page);
        await expect(getSaleRows(page).filter({ hasText: "Winter market" })).toHaveCount(2);
        await expectTotals(page, { sales: "$1,600.37", profit: "$567.31" });
        await phone.control("network.setOnline", true);
    });

    await test.step("refund a sale whose item came back", async () => {
        await refundSale(page, "Holly wreath");
        await expectTotals(page, { profit: "$549.31" });
    });

    await test.step("add expenses", async () => {
        await addExpense(page, "Stall or booth fee", "45");
        await addExpense(page, "Packaging", "27");
        await expectTotals(page, YEAR_TOTALS);
    });

    await test.step("email the year's report in January", async () => {
        await phone.control("clock.setTime", REPORT_DAY);
        await phone.relaunch();
        const mail = await emailLastYear(phone);
        expect(mail.recipient).toBe(ACCOUNTANT_EMAIL);
        expect(mail.text).toMatch(/^Total,.*,1600\.37,477\.31,/m);
    });

    await test.step("back up, then restore on a new phone", async () => {
        await openBackupScreen(page);
        await backUpNow(await connectTarget(phone, "Dropbox"));
        await page.close();

        const newPhone = await openSecondDevice({ time: REPORT_DAY });
        await openBackupScreen(newPhone.page);
        await openNewestBackup(await connectTarget(newPhone, "Dropbox"));
        await confirmRestore(newPhone.page);
        await getButton(newPhone.page, "View sales").click();
        await expectTotals(newPhone.page, YEAR_TOTALS);
    });
});
