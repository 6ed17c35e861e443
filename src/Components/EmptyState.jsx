import { StyleSheet, View } from "react-native";
import { centeredState, spacing } from "../Config/theme";
import { AppText } from "./AppText";
import { Tile } from "./Tile";

/** A centered icon, title and message. `children` are the `Button`s that lead onward. */
export const EmptyState = ({ icon, tone, title, message, style, children }) => (
    <View style={[centeredState, style]}>
        <Tile icon={icon} tone={tone} size={88} style={styles.tile} />
        <AppText role="heading" variant="heading" align="center">
            {title}
        </AppText>
        {Boolean(message) && (
            <AppText tone="secondary" align="center" style={styles.message}>
                {message}
            </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
    </View>
);

const styles = StyleSheet.create({
    tile: { borderRadius: 26 },
    message: { maxWidth: 320 },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        gap: spacing.md,
        marginTop: spacing.sm,
    },
});
