import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { durationsMs, radius, readableColumn, shadows, spacing } from "../../Config/theme";
import { useTheme } from "../../Hooks/useTheme";
import { useOverlayStore } from "../../Stores/overlayStore";
import { hideToast, useToastStore } from "../../Stores/toastStore";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { KeyboardAvoider } from "../KeyboardAvoider";

/**
 * Draws the toast that `showToast` set, above the keyboard and any visible footer. While a sheet or
 * dialog is open it moves to the top, clear of that overlay's fields.
 */
export const Toast = () => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const toast = useToastStore(state => state.toast);
    const footerHeight = useToastStore(state => Math.max(0, ...Object.values(state.footerHeights)));
    const isAtTop = useOverlayStore(state => state.overlays.some(overlay => !overlay.isClosing));
    const position = isAtTop
        ? { marginTop: Math.max(insets.top - spacing.lg, 0), marginBottom: "auto" }
        : { marginBottom: Math.max(footerHeight, insets.bottom) };

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const isProlonged = toast.onAction || toast.isError;
        const timeoutId = setTimeout(
            hideToast,
            isProlonged ? durationsMs.toastWithAction : durationsMs.toast,
        );
        return () => clearTimeout(timeoutId);
    }, [toast]);

    const runAction = () => {
        hideToast();
        toast.onAction();
    };

    return (
        <KeyboardAvoider style={[StyleSheet.absoluteFill, styles.layer]}>
            {toast && (
                <View style={[styles.column, position]}>
                    <View role="status" style={[styles.toast, { backgroundColor: colors.toast }]}>
                        {toast.isError && <Icon name="alert-circle" tone="badge" />}
                        <AppText tone="onToast" numberOfLines={4} style={styles.message}>
                            {toast.message}
                        </AppText>
                        {toast.onAction && (
                            <Button
                                variant="text"
                                tone="toastAction"
                                label={toast.actionLabel}
                                onPress={runAction}
                            />
                        )}
                    </View>
                </View>
            )}
        </KeyboardAvoider>
    );
};

const styles = StyleSheet.create({
    layer: { justifyContent: "flex-end", pointerEvents: "box-none" },
    column: { ...readableColumn, padding: spacing.lg, pointerEvents: "box-none" },
    toast: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.button,
        boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: 14 },
});
