import { ActivityIndicator, StyleSheet } from "react-native";
import { radius, sizes, spacing } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Keeps two buttons of a footer on one line under large text. */
const MAX_LABEL_FONT_SCALE = 1.7;

const VARIANTS = {
    primary: { background: "primary", foreground: "onPrimary" },
    tinted: { background: "primaryTint", foreground: "primary" },
    danger: { background: "loss", foreground: "onPrimary" },
    dangerTinted: { background: "lossTint", foreground: "loss" },
    onHeader: { background: "thumb", foreground: "onThumb" },
    text: { foreground: "primary" },
};

/**
 * `variant` is "primary", "tinted", "danger", "dangerTinted", "onHeader" or "text"; `tone` overrides
 * the label's color. `isCompact` is the size used inside cards. `isLoading` ignores presses.
 */
export const Button = ({
    label,
    variant = "primary",
    tone = VARIANTS[variant].foreground,
    icon,
    isCompact = false,
    isLoading = false,
    isDisabled = false,
    style,
    ...touchableProps
}) => {
    const { colors } = useTheme();
    const isText = variant === "text";
    const filledTextVariant = isCompact ? "controlStrong" : "amount";
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            isDisabled={isDisabled}
            disabled={isDisabled || isLoading}
            style={[
                styles.button,
                isCompact && styles.compact,
                isText && styles.text,
                { backgroundColor: colors[VARIANTS[variant].background] },
                style,
            ]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
            {icon && !isLoading && <Icon name={icon} tone={tone} size={isCompact ? 17 : 20} />}
            <AppText
                variant={isText ? "row" : filledTextVariant}
                tone={tone}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        minHeight: sizes.button,
        minWidth: sizes.touchTarget,
        paddingHorizontal: 18,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
    },
    compact: { minHeight: sizes.touchTarget, borderRadius: radius.field },
    text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
    label: { flexShrink: 1 },
});
