import { useState } from "react";
import { StyleSheet } from "react-native";

// An HTTPS origin lets the page load a script with an integrity hash. The name never resolves.
const BASE_URL = "https://marginbook.invalid/";

// The library hands a URL outside this list to the system browser instead of refusing it.
const ALL_ORIGINS = ["*"];

const isInitialPage = ({ url }) => url === BASE_URL || url === "about:blank";

/** Adapts react-native-webview to show one inline page, which cannot navigate. */
export const createWebView = NativeWebView => {
    const InlinePageWebView = ({ html, onMessage, accessibilityLabel, style }) => {
        // The system can end the page's process to free memory, which leaves the view blank.
        const [restartCount, setRestartCount] = useState(0);
        const restartPage = () => setRestartCount(count => count + 1);

        return (
            <NativeWebView
                key={restartCount}
                source={{ html, baseUrl: BASE_URL }}
                originWhitelist={ALL_ORIGINS}
                onShouldStartLoadWithRequest={isInitialPage}
                onMessage={event => onMessage(event.nativeEvent.data)}
                onContentProcessDidTerminate={restartPage}
                onRenderProcessGone={restartPage}
                scrollEnabled={false}
                overScrollMode="never"
                setBuiltInZoomControls={false}
                accessibilityLabel={accessibilityLabel}
                containerStyle={[styles.container, style]}
                style={styles.page}
            />
        );
    };
    return InlinePageWebView;
};

const styles = StyleSheet.create({
    // The library's default, `flex: 1`, would override a height in `style`.
    container: { flex: 0 },
    page: { backgroundColor: "transparent" },
});
