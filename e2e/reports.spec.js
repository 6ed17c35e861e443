import { expect, test } from "./support/fixtures";
import { getButton, getSheet } from "./support/locators";
import { expectTotals } from "./support/salesActions";
import {
    choosePreset,
    createReport,
    filterByChannel,
    SALES,
    startStalledReport,
} from "./support/summaryActions";

const EMAIL_ADDRESS = "accountant@example.com";

let device;

test.beforeEach(async ({ page, openApp }) => {
    device = await openApp({ sales: SALES, settings: { defaultEmail: EMAIL_ADDRESS } });
    await getButton(page, "Reports").click();
});

/** Presses `buttonName`, closes the system dialog `dialogName` and returns what it was given. */
const sendReport = async (page, buttonName, dialogName) => {
    await getButton(page, buttonName).click();
    await getSheet(page, dialogName).getByText("Close").click();
    return (await device.listSharedFiles()).at(-1);
};

test("the count and totals show before the file is made", async ({ page }) => {
    await choosePreset(page, "Last month");

    await expect(page.getByText("3 records")).toBeVisible();
    await expectTotals(page, { sales: "$80.00", cost: "$24.00", profit: "$56.00" });
});

test("a shared report holds only the chosen dates and filters", async ({ page }) => {
    await choosePreset(page, "Last quarter");
    await filterByChannel(page, "Etsy");
    await createReport(page, "CSV");

    const file = await sendReport(page, "Share", "Share sheet");

    expect(file.text.trim().split("\r\n").slice(1)).toEqual([
        "2026-12-05 23:55,Sale,Mug,2,15.00,9.00,1.00,0.00,30.00,11.00,,Etsy,,",
        "Total,,,,,,1.00,0.00,30.00,11.00,,,,",
    ]);
});

test("Email opens the composer with the default address and the file", async ({ page }) => {
    await createReport(page, "Excel XML");

    expect(await sendReport(page, "Email", "Mail composer")).toMatchObject({
        recipient: EMAIL_ADDRESS,
        subject: "Sales report, Jan 1 – Jan 31, 2027",
        name: "sales-report-2027-01-01-to-2027-01-31.xml",
        text: expect.stringContaining("Vase"),
    });
});

test("without a mail account, Email opens the share sheet", async ({ page }) => {
    await device.control("sharing.setMailAccount", false);
    await createReport(page, "HTML");

    expect(await sendReport(page, "Email", "Share sheet")).toMatchObject({ mimeType: "text/html" });
});

test("a slow query leaves no total of the previous dates", async ({ page }) => {
    const totals = page.getByRole("group", { name: /^Total / });
    await expect(totals).toHaveCount(3);
    await device.control("sqlite.setFault", "stall");

    await choosePreset(page, "Last month");

    await expect(page.getByText("Counting records…")).toBeVisible();
    await expect(totals).toHaveCount(0);
});

test("closing the share sheet is no error, and the report stays ready", async ({ page }) => {
    await createReport(page, "CSV");

    await sendReport(page, "Share", "Share sheet");

    await expect(getSheet(page, "Report ready")).toBeVisible();
    await expect(page.getByRole("alert")).toHaveCount(0);
});

test("Cancel ends the report without a file", async ({ page }) => {
    const write = await startStalledReport(page);

    await getButton(page, "Cancel").click();
    await write.resume();

    await expect.poll(() => device.control("files.listNames", "/cache")).toEqual([]);
    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a full disk is named, and Retry creates the report", async ({ page }) => {
    const write = await startStalledReport(page);
    await write.fail("ENOSPC: no space left on device");
    await expect(page.getByRole("alert")).toContainText("out of storage");

    await getButton(page, "Retry").click();

    await expect(getSheet(page, "Report ready")).toBeVisible();
});
