import { StyleSheet, View } from "react-native";
import { useOverlayStore } from "../../Stores/overlayStore";
import { ConfirmDialog } from "./ConfirmDialog";
import { OverlayLayer } from "./OverlayLayer";
import { Toast } from "./Toast";

const OverlayStack = ({ children }) => {
    const overlays = useOverlayStore(state => state.overlays);
    const topmostOverlay = overlays.filter(overlay => !overlay.isClosing).at(-1);
    return (
        <>
            <View collapsable={false} aria-hidden={Boolean(topmostOverlay)} style={styles.content}>
                {children}
            </View>
            {overlays.map(overlay => (
                <OverlayLayer
                    key={overlay.id}
                    overlay={overlay}
                    isTopmost={overlay === topmostOverlay}
                />
            ))}
        </>
    );
};

/**
 * Wraps the navigator and draws sheets, dialogs and toasts over it. It is mounted once, inside the
 * lock gate: a `Modal` is a native window and would show above the lock.
 */
export const OverlayHost = ({ children }) => (
    <View style={styles.host}>
        <OverlayStack>{children}</OverlayStack>
        <ConfirmDialog />
        <Toast />
    </View>
);

const styles = StyleSheet.create({
    host: { flex: 1, overflow: "hidden" },
    content: { flex: 1 },
});
