import baseConfig from "../playwright.config";
import { expect, test } from "./support/fixtures";
import { getButton, getRadio } from "./support/locators";
import { getChartCanvas, OFFLINE_MESSAGE, SALES, waitForChart } from "./support/summaryActions";

const CHART_SCRIPT_URL = "**/vendor/chart.js";

const readChart = page =>
    getChartCanvas(page).evaluate(canvas => {
        const { data, tooltip, scales } = window.Chart.getChart(canvas);
        return {
            profits: data.datasets[1].data,
            axisMinimum: scales.y.min,
            tooltipLines: tooltip.body && [
                ...tooltip.title,
                ...tooltip.body.flatMap(item => item.lines),
            ],
        };
    });

// A sandboxed frame in a process of its own sends its requests before `page.route` attaches to it.
const { launchOptions } = baseConfig.use;
test.use({
    launchOptions: {
        ...launchOptions,
        args: [...launchOptions.args, "--disable-site-isolation-trials"],
    },
});

let device;

test.beforeEach(async ({ openApp }) => {
    device = await openApp({ sales: SALES });
});

test("the chart has each period's profit, with a loss below zero", async ({ page }) => {
    await getButton(page, "Summary").click();
    await waitForChart(page, { type: "bar" });

    const { profits, axisMinimum } = await readChart(page);

    expect(profits).toEqual([0, 0, 0, 0, 56, -3.2]);
    expect(axisMinimum).toBeLessThan(-3.2);
});

test("a tap on the line chart shows that period's values", async ({ page }) => {
    await getButton(page, "Summary").click();
    await getRadio(page, "Line chart").click();
    await waitForChart(page, { type: "line" });
    const { width, height } = await getChartCanvas(page).boundingBox();

    await getChartCanvas(page).click({ position: { x: width - 20, y: height / 2 } });

    await expect
        .poll(async () => (await readChart(page)).tooltipLines)
        .toEqual(["January 2027", "Sales  $9.00", "Profit  −$3.20"]);
});

test("offline, the message replaces the chart and the table still shows", async ({ page }) => {
    await device.control("network.setOnline", false);

    await getButton(page, "Summary").click();

    await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
    await expect(getButton(page, "Retry")).toBeVisible();
    await expect(getButton(page, /^December 2026, \$80.00 sales/)).toBeVisible();
});

test("the chart appears when the connection returns", async ({ page }) => {
    await device.control("network.setOnline", false);
    await getButton(page, "Summary").click();
    await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

    await device.control("network.setOnline", true);

    await waitForChart(page);
});

test("Retry draws the chart after its script failed to load", async ({ page }) => {
    await page.route(CHART_SCRIPT_URL, route => route.abort());
    await getButton(page, "Summary").click();
    await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
    await page.unroute(CHART_SCRIPT_URL);

    await getButton(page, "Retry").click();

    await waitForChart(page);
});

test("a script that fails the integrity check is not run", async ({ page }) => {
    await page.route(CHART_SCRIPT_URL, async route => {
        const response = await route.fetch();
        await route.fulfill({ response, body: `${await response.text()}\n// altered` });
    });

    await getButton(page, "Summary").click();

    await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
});
