import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../Config/theme";
import { useIsNarrow } from "../Hooks/useIsNarrow";
import { useIsLargeText } from "../Hooks/useSystemText";
import { useTheme } from "../Hooks/useTheme";
import { useVoiceOverAnnouncement } from "../Hooks/useVoiceOverAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

const VARIANTS = {
    info: { tone: "primary", icon: "info" },
    success: { tone: "profit", icon: "check-circle" },
    warning: { tone: "warning", icon: "alert-triangle" },
    error: { tone: "loss", icon: "alert-circle" },
};

/** A tinted notice. `variant` is "info", "success", "warning" or "error". */
export const Banner = ({
    variant = "info",
    icon,
    title,
    message,
    actionLabel,
    onAction,
    onDismiss,
    style,
}) => {
    const { colors } = useTheme();
    const { tone } = VARIANTS[variant];
    useVoiceOverAnnouncement(variant === "error" && message);
    const isActionBelow = useIsNarrow();
    const isLargeText = useIsLargeText();
    const action = onAction && (
        <Touchable
            aria-label={actionLabel}
            onPress={onAction}
            style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
        >
            <AppText variant="controlStrong" tone={tone} align={isActionBelow ? "left" : "center"}>
                {actionLabel}
            </AppText>
        </Touchable>
    );

    return (
        <View
            role={variant === "error" ? "alert" : undefined}
            aria-live="polite"
            style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
        >
            {!isLargeText && <Icon name={icon ?? VARIANTS[variant].icon} tone={tone} size={22} />}
            <View style={styles.texts}>
                {Boolean(title) && <AppText variant="row">{title}</AppText>}
                {Boolean(message) && (
                    <AppText variant="caption" tone={title ? "secondary" : "text"}>
                        {message}
                    </AppText>
                )}
                {isActionBelow && action}
            </View>
            {!isActionBelow && action}
            {onDismiss && (
                <IconButton
                    icon="x"
                    label="Dismiss message"
                    tone="secondary"
                    size={18}
                    onPress={onDismiss}
                    style={styles.dismissButton}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.card,
    },
    texts: { flex: 1, paddingVertical: spacing.md },
    action: {
        justifyContent: "center",
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
    },
    actionBeside: { maxWidth: "35%" },
    actionBelow: { marginTop: -spacing.sm, marginBottom: -spacing.md, paddingVertical: spacing.md },
    dismissButton: { marginHorizontal: -spacing.md },
});
