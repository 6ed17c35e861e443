import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { buildConfig } from "./buildConfig";

const CHART_PACKAGE_DIRECTORY = path.join(__dirname, "../../node_modules/chart.js");

const readChartPackageFile = name => readFileSync(path.join(CHART_PACKAGE_DIRECTORY, name));

test("the chart script URL names the installed Chart.js version", () => {
    const { version } = JSON.parse(readChartPackageFile("package.json"));

    expect(buildConfig.chartScript.url).toBe(
        `https://cdn.jsdelivr.net/npm/chart.js@${version}/dist/chart.umd.min.js`,
    );
});

test("the chart script integrity hash matches the installed Chart.js file", () => {
    const script = readChartPackageFile("dist/chart.umd.min.js");
    const digest = createHash("sha384").update(script).digest("base64");

    expect(buildConfig.chartScript.integrity).toBe(`sha384-${digest}`);
});
