import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

const BRIDGE_SCRIPT =
    '<script>window.ReactNativeWebView = { postMessage: text => parent.postMessage(text, "*") };</script>';
const FRAME_STYLE = { width: "100%", height: "100%", border: 0, position: "absolute" };

export const WebView = ({ html, onMessage, accessibilityLabel, style }) => {
    const frameRef = useRef(null);

    useEffect(() => {
        const handleMessage = ({ source, data }) => {
            if (source === frameRef.current?.contentWindow) {
                onMessage(data);
            }
        };
        window.addEventListener("message", handleMessage);
        return () => window.removeEventListener("message", handleMessage);
    }, [onMessage]);

    return (
        <View style={[styles.container, style]}>
            <iframe
                ref={frameRef}
                title={accessibilityLabel}
                sandbox="allow-scripts"
                srcDoc={BRIDGE_SCRIPT + html}
                style={FRAME_STYLE}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flex: 1 },
});
