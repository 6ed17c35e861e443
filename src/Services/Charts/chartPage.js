import { fonts } from "../../Config/theme";
import { escapeMarkup } from "../../Domain/markupEscaping";
import { DRAW_CHART_SOURCE } from "./chartScript";

/** What the page posts to the app. A web view raises no event of its own for a failed script. */
export const CHART_MESSAGES = { drawn: "drawn", failed: "failed" };

const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.4;

/** With `<` escaped, no text in `value` can end the script element. */
const toScriptLiteral = value => JSON.stringify(value).replaceAll("<", "\\u003c");

/**
 * Returns the page that draws `data` (of `buildChartData`) as a chart of `type` "bar" or "line".
 * `script` is the `{url, integrity}` of Chart.js.
 */
export const buildChartPage = ({ script, type, data, colors, fontScale = 1 }) => {
    const font = {
        family: `"${fonts.regular}", system-ui, sans-serif`,
        size: FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE),
    };
    return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>
html, body, main { height: 100%; margin: 0; overflow: hidden; background: ${colors.card}; }
main { position: relative; -webkit-user-select: none; -webkit-tap-highlight-color: transparent; }
</style>
</head>
<body>
<main><canvas aria-hidden="true"></canvas></main>
<script src="${escapeMarkup(script.url)}" integrity="${escapeMarkup(script.integrity)}" crossorigin="anonymous"></script>
<script>
${DRAW_CHART_SOURCE}
try {
    drawChart(${toScriptLiteral({ type, data, colors, font })});
    window.ReactNativeWebView.postMessage("${CHART_MESSAGES.drawn}");
} catch {
    // Chart is undefined when the script did not load or failed its integrity check.
    window.ReactNativeWebView.postMessage("${CHART_MESSAGES.failed}");
}
</script>
</body>
</html>`;
};
