import { expect } from "./fixtures";
import { getButton, getRadio } from "./salesActions";

export const OFFLINE_MESSAGE = "Charts need an internet connection";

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
};

/** Creates a report in the format named `formatLabel` and waits until it can be sent. */
export const createReport = async (page, formatLabel) => {
    await page.getByRole("radio", { name: new RegExp(`^${formatLabel},`) }).click();
    await getButton(page, "Create report").click();
    await page.getByRole("dialog", { name: "Report ready" }).waitFor();
};
