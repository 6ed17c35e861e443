import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import {
    choosePreset,
    createReport,
    filterByChannel,
    startStalledReport,
} from "../support/summaryActions";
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

    const write = await startStalledReport(page);
    await captureScreen(page, "reports-progress");
    await write.fail("ENOSPC: no space left on device");
    await getButton(page, "Retry").waitFor();
    await captureScreen(page, "reports-error");
});
