import { useMemo, useState } from "react";
import { useFormatters } from "../../Hooks/useFormatters";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { usePlatform } from "../../Hooks/useServices";
import { useSettings } from "../../Hooks/useSettings";
import { useFontScale } from "../../Hooks/useSystemText";
import { useTheme } from "../../Hooks/useTheme";
import { buildChartData } from "../../Services/Charts/chartData";
import { buildChartPage } from "../../Services/Charts/chartPage";
import { showToast } from "../../Stores/toastStore";
import { OfflineChartNotice } from "./ChartNotice";
import { ChartWebView } from "./ChartWebView";

const TYPE_NAMES = { bar: "Bar", line: "Line" };

/** A chart of `summary` of the `type` "bar" or "line", or the notice that replaces it. */
export const TrendChart = ({ type, summary, emptyNotice }) => {
    const { chartScript } = usePlatform().config;
    const { colors } = useTheme();
    const fontScale = useFontScale();
    const settings = useSettings();
    const formatters = useFormatters();
    const isOnline = useIsOnline();
    const [attemptCount, setAttemptCount] = useState(0);

    const html = useMemo(() => {
        const data = buildChartData({ ...summary, settings, formatters });
        return buildChartPage({ script: chartScript, type, data, colors, fontScale });
    }, [summary, settings, formatters, chartScript, type, colors, fontScale]);

    // The web view could draw from its cache, so the connection is checked here as well.
    if (!isOnline) {
        return <OfflineChartNotice onRetry={() => showToast({ message: "Still offline" })} />;
    }
    if (summary.totals.recordCount === 0) {
        return emptyNotice;
    }
    return (
        <ChartWebView
            key={attemptCount}
            html={html}
            label={`${TYPE_NAMES[type]} chart of sales and profit by ${summary.unit}`}
            onRetry={() => setAttemptCount(attemptCount + 1)}
        />
    );
};
