import { expect } from "./fixtures";
import { getButton, getRadio } from "./locators";

export const OFFLINE_MESSAGE = "Charts need an internet connection";

/** December: 80.00 of sales and 56.00 of profit. January: 9.00 of sales and a loss of 3.20. */
export const SALES = [
    {
        soldAt: "2026-12-05T23:55",
        itemName: "Mug",
        quantity: "2",
        unitPrice: "15.00",
        unitCost: "9.00",
        fees: "1.00",
        channel: "Etsy",
    },
    { soldAt: "2026-12-20T12:00", itemName: "Bowl", unitPrice: "50.00", isCostMissing: true },
    { soldAt: "2026-12-20T12:00", recordType: "expense", itemName: "Stall fee", fees: "5.00" },
    { itemName: "Vase", unitPrice: "9.00", unitCost: "12.20", channel: "Etsy" },
];

export const openSummary = async (page, openApp, options = { sales: SALES }) => {
    const device = await openApp(options);
    await getButton(page, "Summary").click();
    return device;
};

export const getChartCanvas = page => page.frameLocator("iframe").locator("canvas");

/** Resolves once Chart.js has drawn a chart that satisfies `expected`: `{type?, periodCount?}`. */
export const waitForChart = (page, expected = {}) =>
    expect(async () => {
        const chart = await getChartCanvas(page).evaluate(canvas => {
            const { config, data } = window.Chart.getChart(canvas);
            return { type: config.type, periodCount: data.labels.length };
        });
        expect(chart).toMatchObject(expected);
    }).toPass({ timeout: 20_000 });

/** Opens the range sheet of Summary or Reports. */
export const openRangeSheet = page => getButton(page, /, Change dates$|^Dates, /).click();

export const choosePreset = async (page, label) => {
    await openRangeSheet(page);
    await getRadio(page, label).click();
};

export const filterByChannel = async (page, channel) => {
    await getButton(page, /^Filters?(,|$)/).click();
    await page.getByRole("dialog").getByRole("radio", { name: channel, exact: true }).click();
    await getButton(page, /^Show \d/).click();
    // A click that the closing sheet blocks is retried after a scroll, and can land in the chart's iframe.
    await page.getByRole("dialog", { includeHidden: true }).waitFor({ state: "detached" });
};

/** Creates a report in the format named `formatLabel` and waits until it can be sent. */
export const createReport = async (page, formatLabel) => {
    await page.getByRole("radio", { name: new RegExp(`^${formatLabel},`) }).click();
    await getButton(page, "Create report").click();
    await page.getByRole("dialog", { name: "Report ready" }).waitFor();
};

/** Starts a report whose first write waits until `resume()` or `fail(message)` is called. */
export const startStalledReport = async page => {
    await page.evaluate(() => {
        const { files } = window.preview.platform;
        const { appendText } = files;
        files.appendText = async (...parameters) => {
            files.appendText = appendText;
            await new Promise((resolve, reject) => (window.stalledWrite = { resolve, reject }));
            return appendText(...parameters);
        };
    });
    await getButton(page, "Create report").click();
    await page.waitForFunction(() => window.stalledWrite);
    return {
        resume: () => page.evaluate(() => window.stalledWrite.resolve()),
        fail: message =>
            page.evaluate(text => window.stalledWrite.reject(new Error(text)), message),
    };
};
