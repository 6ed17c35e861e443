import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../Config/theme";
import { useTheme } from "../../Hooks/useTheme";
import { useVoiceOverAnnouncement } from "../../Hooks/useVoiceOverAnnouncement";
import { AppText } from "../AppText";

/** The label above a field, and its `error`, `warning` or `hint` below. */
export const FieldFrame = ({ label, labelDetail, error, warning, hint, style, children }) => {
    const message = error || warning || hint;
    const messageTone = (error && "loss") || (warning && "warning") || "secondary";
    useVoiceOverAnnouncement(error && [label, error].filter(Boolean).join(", "));

    return (
        <View style={[styles.frame, style]}>
            {Boolean(label) && (
                <AppText variant="label" tone="secondary">
                    {labelDetail ? `${label} · ${labelDetail}` : label}
                </AppText>
            )}
            {children}
            {Boolean(message) && (
                <AppText
                    role={error ? "alert" : undefined}
                    aria-live={error || warning ? "polite" : undefined}
                    variant="caption"
                    tone={messageTone}
                >
                    {message}
                </AppText>
            )}
        </View>
    );
};

/** The bordered box of a field. */
export const FieldBox = ({ hasError, isFocused, style, children }) => {
    const { colors } = useTheme();
    const borderTone = (hasError && "loss") || (isFocused && "primary") || "divider";
    const boxColors = { backgroundColor: colors.card, borderColor: colors[borderTone] };
    return <View style={[styles.box, boxColors, style]}>{children}</View>;
};

const styles = StyleSheet.create({
    frame: { gap: spacing.xs },
    box: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.field,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderRadius: radius.field,
    },
});
