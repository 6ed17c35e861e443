import { test } from "../support/fixtures";
import { getRadio } from "../support/locators";
import {
    choosePreset,
    filterByChannel,
    getChartCanvas,
    OFFLINE_MESSAGE,
    openRangeSheet,
    openSummary,
    waitForChart,
} from "../support/summaryActions";
import { captureScreen } from "./captureScreen";

const LONG_NAME = "Hand-thrown speckled stoneware serving platter with a hand-painted indigo rim";
const EXTREME_SALES = [
    { soldAt: "2026-09-15T17:00Z", itemName: LONG_NAME, unitPrice: "899999999.99" },
    { soldAt: "2026-10-15T17:00Z", unitPrice: "2.00", unitCost: "423456789.00" },
    { soldAt: "2026-12-15T17:00Z", unitPrice: "523456789.00", isCostMissing: true },
    { recordType: "expense", itemName: LONG_NAME, fees: "123456789.00" },
];

const scrollToEnd = page =>
    page
        .getByRole("group", { name: /^Profit / })
        .evaluate(line => line.scrollIntoView({ block: "start" }));

test("summary", async ({ page, openApp }) => {
    await openSummary(page, openApp, { hasDemoData: true });
    await waitForChart(page);
    await captureScreen(page, "summary");
    await getRadio(page, "Line chart").click();
    await waitForChart(page, { type: "line" });
    await getChartCanvas(page).click();
    await captureScreen(page, "summary-line");
    await getRadio(page, "Items").click();
    await getRadio(page, "Most profit").waitFor();
    await captureScreen(page, "summary-items");
    await scrollToEnd(page);
    await captureScreen(page, "summary-profit-and-loss");
});

test("summary of many weeks", async ({ page, openApp }) => {
    await openSummary(page, openApp, { hasDemoData: true });
    await getRadio(page, "Week").click();
    await openRangeSheet(page);
    await captureScreen(page, "summary-dates");
    await getRadio(page, "Last 104 weeks").click();
    await waitForChart(page, { periodCount: 104 });
    await captureScreen(page, "summary-104-weeks");
    await filterByChannel(page, "Etsy");
    await getRadio(page, "Line chart").click();
    await waitForChart(page, { type: "line" });
    await captureScreen(page, "summary-104-weeks-line");
});

test("summary with losses and large figures", async ({ page, openApp }) => {
    const device = await openSummary(page, openApp, { sales: EXTREME_SALES });
    await waitForChart(page);
    await captureScreen(page, "summary-losses");
    await getRadio(page, "Line chart").click();
    await waitForChart(page, { type: "line" });
    await getRadio(page, "Items").click();
    await captureScreen(page, "summary-losses-line");
    await device.control("network.setOnline", false);
    await page.getByText(OFFLINE_MESSAGE).waitFor();
    await captureScreen(page, "summary-offline");
    await scrollToEnd(page);
    await captureScreen(page, "summary-losses-profit-and-loss");
});

test("summary without records", async ({ page, openApp }) => {
    await openSummary(page, openApp, { sales: [] });
    await choosePreset(page, "Last quarter");
    await page.getByText("Your trend shows here").waitFor();
    await captureScreen(page, "summary-empty");
});
