import { buildConfig } from "../../src/Config/buildConfig";

/** The build configuration with local addresses. An empty address means "not set up". */
export const createPreviewConfig = ({ serverUrl }) => ({
    ...buildConfig,
    serverUrl,
    chartScript: { ...buildConfig.chartScript, url: `${location.origin}/vendor/chart.js` },
});
