import { runInNewContext } from "node:vm";
import { listElements, parseMarkup } from "../../../dev/testing/reportParsers";
import { buildConfig } from "../../Config/buildConfig";
import { darkColors } from "../../Config/theme";
import { getEnclosingRange, listPeriods } from "../../Domain/Dates/periodLists";
import { createFormatters } from "../../Domain/formatters";
import { buildChartData } from "./chartData";
import { buildChartPage } from "./chartPage";

const createData = ({ unit = "month", firstDay = new Date(2026, 10), ...overrides } = {}) => {
    const settings = { currencySymbol: "€", decimals: 2, dateFormat: "d MMM yyyy", ...overrides };
    const range = getEnclosingRange(unit, firstDay, new Date(2026, 11, 31), 1);
    const periods = listPeriods(unit, range, 1).map(period => ({
        ...period,
        amount: "1200.5",
        profit: "-0.94",
    }));
    return buildChartData({ unit, periods, settings, formatters: createFormatters(settings) });
};

const listScripts = data => {
    const page = { script: buildConfig.chartScript, type: "bar", data, colors: darkColors };
    return listElements(parseMarkup(buildChartPage(page), "text/html"), "script");
};

/** Runs the page's own script with `Chart` as the library, and returns what it posted. */
const runPage = (data, Chart) => {
    const postMessage = jest.fn();
    runInNewContext(listScripts(data).at(-1).textContent, {
        Chart,
        document: { querySelector: () => null },
        window: { ReactNativeWebView: { postMessage } },
    });
    return postMessage.mock.calls.flat();
};

const createChartStub = () => Object.assign(jest.fn(), { defaults: { font: {} } });

const getChartConfig = data => {
    const Chart = createChartStub();
    runPage(data, Chart);
    return Chart.mock.calls[0][1];
};

test("Chart.js is loaded with its integrity hash", () => {
    const [script] = listScripts(createData());

    expect(["src", "integrity", "crossorigin"].map(name => script.getAttribute(name))).toEqual([
        buildConfig.chartScript.url,
        buildConfig.chartScript.integrity,
        "anonymous",
    ]);
});

test("the page posts drawn after drawing", () => {
    expect(runPage(createData(), createChartStub())).toEqual(["drawn"]);
});

test("the page posts failed when Chart.js did not load", () => {
    expect(runPage(createData(), undefined)).toEqual(["failed"]);
});

test("a tooltip gives the value as the app formats it", () => {
    const { data, options } = getChartConfig(createData());

    const item = { dataset: data.datasets[1], datasetIndex: 1, dataIndex: 0 };
    expect(options.plugins.tooltip.callbacks.label(item)).toBe("Profit  −€0.94");
});

test("the value axis is in the seller's currency", () => {
    const { callback } = getChartConfig(createData()).options.scales.y.ticks;

    expect([-1500, 0, 2_000_000].map(callback)).toEqual(["−€1.5k", "0", "€2M"]);
});

test("a loss has the theme's loss color", () => {
    const [, profit] = getChartConfig(createData()).data.datasets;

    expect(profit.backgroundColor({ raw: -0.94 })).toBe(darkColors.loss);
});

test.each(["</script><script>", "<!--", '"\u0007'])("the symbol %j stays text", currencySymbol => {
    const { callback } = getChartConfig(createData({ currencySymbol })).options.scales.y.ticks;

    expect(callback(5)).toBe(`${currencySymbol}5`);
});

test.each([
    ["week", new Date(2026, 11, 21), "21 Dec"],
    ["week", new Date(2025, 0, 6), "Jan ’25"],
    ["month", new Date(2026, 0), "Jan"],
    ["month", new Date(2025, 11), "Dec ’25"],
    ["year", new Date(2025, 0), "2025"],
])("the axis of each %s from %s starts with %s", (unit, firstDay, expectedLabel) => {
    expect(createData({ unit, firstDay }).axisLabels[0]).toBe(expectedLabel);
});
