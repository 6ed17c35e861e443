import { useLayoutEffect, useState } from "react";
import { Keyboard, StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, readableColumn, sizes, spacing } from "../../Config/theme";
import { useDragToDismiss } from "../../Hooks/useDragToDismiss";
import { useTheme } from "../../Hooks/useTheme";
import { hideConfirmationToast } from "../../Stores/toastStore";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Footer } from "../Footer";
import { FormScrollView } from "../FormScrollView";
import { IconButton } from "../IconButton";
import { KeyboardAvoider } from "../KeyboardAvoider";
import { Backdrop, useOverlay } from "./OverlayLayer";
import { Portal } from "./Portal";

const SheetHeader = ({ title, action, onClose, ...dragHandlers }) => {
    const { colors } = useTheme();
    return (
        <View {...dragHandlers}>
            <View style={[styles.handle, { backgroundColor: colors.divider }]} />
            <View style={styles.titleRow}>
                <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
                {action ? (
                    <Button variant="text" {...action} />
                ) : (
                    <IconButton
                        icon="x"
                        label="Close"
                        tone="secondary"
                        size={20}
                        onPress={onClose}
                        style={styles.closeButton}
                    />
                )}
            </View>
        </View>
    );
};

const SheetPanel = ({
    title,
    action,
    footer,
    onClose,
    isScrollable = true,
    isFullHeight = false,
    children,
}) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const { progress } = useOverlay();
    const { dragOffset, dragHandlers } = useDragToDismiss(onClose);
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const isOverflowing = !isScrollable || contentHeight > viewportHeight + 1;
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
    }));
    const bottomPadding = { paddingBottom: footer ? spacing.xs : insets.bottom + spacing.lg };

    return (
        <>
            <Backdrop onClose={onClose} />
            <KeyboardAvoider style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
                <Animated.View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.panel,
                        isFullHeight && styles.fullHeight,
                        { backgroundColor: colors.card },
                        slideStyle,
                    ]}
                >
                    <SheetHeader
                        title={title}
                        action={action}
                        onClose={onClose}
                        {...dragHandlers}
                    />
                    {isScrollable ? (
                        <FormScrollView
                            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
                            onContentSizeChange={(width, height) => setContentHeight(height)}
                            contentContainerStyle={[styles.scrollContent, bottomPadding]}
                        >
                            {children}
                        </FormScrollView>
                    ) : (
                        <View style={[styles.fixedContent, bottomPadding]}>{children}</View>
                    )}
                    {footer && <Footer hasBorder={isOverflowing}>{footer}</Footer>}
                </Animated.View>
            </KeyboardAvoider>
        </>
    );
};

/**
 * A bottom sheet, shown while it is mounted and `isOpen`. `onClose` runs on the backdrop, the close
 * button, a downward drag and Android's back button. `action` (`{label, onPress}`) replaces the
 * close button. `footer` stays above the keyboard. For a virtualized list, pass
 * `isScrollable={false}` and `isFullHeight`.
 */
export const Sheet = ({ isOpen = true, ...panelProps }) => {
    useLayoutEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        Keyboard.dismiss();
        // On a small phone the toast would cover the title and the close button.
        hideConfirmationToast();
        return () => Keyboard.dismiss();
    }, [isOpen]);

    return isOpen ? (
        <Portal>
            <SheetPanel {...panelProps} />
        </Portal>
    ) : null;
};

const styles = StyleSheet.create({
    container: { justifyContent: "flex-end", pointerEvents: "box-none" },
    panel: {
        ...readableColumn,
        flexShrink: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    fullHeight: { flexGrow: 1, maxHeight: 720 },
    handle: { alignSelf: "center", width: 40, height: 4, marginTop: 10, borderRadius: radius.pill },
    titleRow: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.touchTarget,
        marginVertical: spacing.xs,
        paddingHorizontal: spacing.lg,
    },
    title: { flex: 1 },
    closeButton: { marginRight: -spacing.md },
    scrollContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
    fixedContent: { flexGrow: 1, flexShrink: 1 },
});
