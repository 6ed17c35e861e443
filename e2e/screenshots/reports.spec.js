import { test } from "../support/fixtures";
import { getButton } from "../support/salesActions";
import { choosePreset, createReport, filterByChannel } from "../support/summaryActions";
import { captureScreen } from "./captureScreen";

test("reports", async ({ page, openApp }) => {
    await openApp({ hasDemoData: true, settings: { defaultEmail: "accountant@example.com" } });
    await getButton(page, "Reports").click();
    await page.getByText(/^\d+ records$/).waitFor();
    await captureScreen(page, "reports");
    await choosePreset(page, "Last quarter");
    await filterByChannel(page, "Etsy");
    await captureScreen(page, "reports-filtered");
    await createReport(page, "Excel XML");
    await captureScreen(page, "reports-ready");
});

test("reports that are empty, slow or failing", async ({ page, openApp }) => {
    await openApp();
    await getButton(page, "Reports").click();
    await page.getByText(/^No records/).waitFor();
    await captureScreen(page, "reports-empty");

    await page.evaluate(() => {
        window.preview.platform.files.appendText = () =>
            new Promise((_resolve, reject) => (window.rejectWrite = reject));
    });
    await getButton(page, "Create report").click();
    await page.waitForFunction(() => window.rejectWrite);
    await captureScreen(page, "reports-progress");
    await page.evaluate(() => window.rejectWrite(new Error("ENOSPC: no space left on device")));
    await getButton(page, "Retry").waitFor();
    await captureScreen(page, "reports-error");
});
