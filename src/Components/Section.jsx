import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import { AppText } from "./AppText";

/** The small heading above a card, with an optional `right` node such as a subtotal. */
export const SectionLabel = ({ title, right, style }) => (
    <View style={[styles.labelRow, style]}>
        <AppText role="heading" variant="label" tone="secondary" style={styles.title}>
            {title}
        </AppText>
        {right}
    </View>
);

/** A `SectionLabel`, its content, and an optional `note` below. */
export const Section = ({ title, right, note, children }) => (
    <View style={styles.section}>
        <SectionLabel title={title} right={right} />
        {children}
        {note && (
            <AppText variant="caption" tone="secondary" style={styles.note}>
                {note}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    labelRow: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.md,
        paddingHorizontal: spacing.xs,
    },
    title: { flexShrink: 1 },
    note: { paddingHorizontal: spacing.xs },
});
