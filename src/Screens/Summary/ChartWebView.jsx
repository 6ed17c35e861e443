import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useIsScreenFocused } from "../../Hooks/useIsScreenFocused";
import { usePlatform } from "../../Hooks/useServices";
import { useTheme } from "../../Hooks/useTheme";
import { CHART_MESSAGES } from "../../Services/Charts/chartPage";
import { CHART_HEIGHT, OfflineChartNotice } from "./ChartNotice";

export const CHART_TIMEOUT_MS = 10_000;

/** Shows the chart page `html`, or the offline notice if it fails or stays silent too long. */
export const ChartWebView = ({ html, label, onRetry }) => {
    const { WebView } = usePlatform().components;
    const { colors } = useTheme();
    const isFocused = useIsScreenFocused();
    const [result, setResult] = useState(null);
    const message = result?.html === html ? result.message : null;

    useEffect(() => {
        // The system may pause a web view under another screen, which is no failure.
        if (message !== null || !isFocused) {
            return undefined;
        }
        const timer = setTimeout(
            () => setResult({ html, message: CHART_MESSAGES.failed }),
            CHART_TIMEOUT_MS,
        );
        return () => clearTimeout(timer);
    }, [html, message, isFocused]);

    if (message === CHART_MESSAGES.failed) {
        return <OfflineChartNotice onRetry={onRetry} />;
    }
    // Once Chart.js is cached a page draws at once, and a spinner would only flash.
    const hasDrawn = result?.message === CHART_MESSAGES.drawn;
    return (
        <View style={styles.chart}>
            <WebView
                html={html}
                accessibilityLabel={label}
                onMessage={text => setResult({ html, message: text })}
                style={styles.chart}
            />
            {!hasDrawn && (
                <ActivityIndicator
                    accessible
                    accessibilityLabel="Loading the chart"
                    color={colors.primary}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
});
