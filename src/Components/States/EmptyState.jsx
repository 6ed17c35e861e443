import { StyleSheet, View, useWindowDimensions } from "react-native";
import { centeredState, spacing } from "../../Config/theme";
import { useFontScale } from "../../Hooks/useSystemText";
import { AppText } from "../AppText";
import { Tile } from "../Tile";

/** Under this height, divided by the text scale, the icon pushes a list's message out of view. */
const MIN_ICON_WINDOW_HEIGHT = 740;

/**
 * A centered icon, title and message. `children` are the `Button`s that lead onward. With `isInList`
 * it shares the screen with a list's header, and drops its icon and padding in a short window.
 */
export const EmptyState = ({ icon, tone, title, message, isInList = false, style, children }) => {
    const { height } = useWindowDimensions();
    const fontScale = useFontScale();
    const isCompact = isInList && height / fontScale < MIN_ICON_WINDOW_HEIGHT;
    return (
        <View
            style={[styles.state, isInList && (isCompact ? styles.compact : styles.inList), style]}
        >
            {!isCompact && <Tile icon={icon} tone={tone} size={88} style={styles.tile} />}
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
};

const styles = StyleSheet.create({
    state: { ...centeredState },
    inList: { paddingTop: spacing.xl + spacing.md },
    compact: { gap: spacing.xs, paddingTop: 0, paddingHorizontal: 0 },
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
