import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { radius, spacing } from "../../Config/theme";
import { useIsLargeText } from "../../Hooks/useSystemText";
import { useTheme } from "../../Hooks/useTheme";
import { resolveDialog, useDialogStore } from "../../Stores/dialogStore";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Tile } from "../Tile";
import { Backdrop, useOverlay } from "./OverlayLayer";
import { Portal } from "./Portal";

const cancelDialog = () => resolveDialog(false);

const DialogPanel = ({
    title,
    message,
    icon,
    confirmLabel = "OK",
    cancelLabel = "Cancel",
    isDestructive,
}) => {
    const { colors } = useTheme();
    const { progress } = useOverlay();
    const isLargeText = useIsLargeText();
    const zoomStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: 0.94 + 0.06 * progress.get() }],
    }));

    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    return (
        <View style={styles.container}>
            <Backdrop onClose={cancelDialog} />
            <Animated.View
                role="alertdialog"
                aria-label={title}
                onAccessibilityEscape={cancelDialog}
                style={[styles.panel, { backgroundColor: colors.card }, zoomStyle]}
            >
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
                    {icon && !isLargeText && (
                        <Tile
                            icon={icon}
                            tone={isDestructive ? "loss" : "primary"}
                            size={48}
                            style={styles.tile}
                        />
                    )}
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
                </ScrollView>
                <ButtonRow>
                    {cancelLabel && (
                        <Button
                            label={cancelLabel}
                            variant="tinted"
                            isCompact
                            onPress={cancelDialog}
                        />
                    )}
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? "danger" : "primary"}
                        isCompact
                        onPress={() => resolveDialog(true)}
                    />
                </ButtonRow>
            </Animated.View>
        </View>
    );
};

/** Draws the dialog that `confirmAction` opened. */
export const ConfirmDialog = () => {
    const dialog = useDialogStore(state => state.dialog);
    return dialog ? (
        <Portal>
            <DialogPanel {...dialog} />
        </Portal>
    ) : null;
};

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
    panel: {
        width: "100%",
        maxWidth: 400,
        maxHeight: "85%",
        gap: spacing.xl,
        padding: spacing.xl,
        borderRadius: radius.sheet,
    },
    texts: { gap: spacing.sm },
    tile: { alignSelf: "flex-start", marginBottom: spacing.xs },
});
