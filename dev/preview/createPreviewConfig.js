import { buildConfig } from "../../src/Config/buildConfig";
import { createCloudConfig } from "../fakeCloud/cloudConfig";
import { OAUTH_REDIRECT_URL } from "./standIns/showSignInPopup";

/** The build configuration with local addresses. An empty address means "not set up". */
export const createPreviewConfig = ({ serverUrl, cloudUrl }) => ({
    ...buildConfig,
    ...(cloudUrl && createCloudConfig(cloudUrl, OAUTH_REDIRECT_URL)),
    serverUrl,
    chartScript: { ...buildConfig.chartScript, url: `${location.origin}/vendor/chart.js` },
});
