import { useEffect, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { readableColumn, spacing } from "../Config/theme";
import { useIsScreenFocused } from "../Hooks/useIsScreenFocused";
import { useTheme } from "../Hooks/useTheme";
import { removeFooterHeight, setFooterHeight } from "../Stores/toastStore";

/** The sticky bar of a `Screen` or `Sheet`. It clears the home bar, and toasts stay above it. */
export const Footer = ({ hasBorder = true, children }) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const id = useId();
    const isFocused = useIsScreenFocused();
    const [height, setHeight] = useState(0);

    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        setFooterHeight(id, height);
        return () => removeFooterHeight(id);
    }, [id, isFocused, height]);

    return (
        <View
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
            style={{
                backgroundColor: colors.card,
                borderTopColor: hasBorder ? colors.divider : colors.card,
                borderTopWidth: 1,
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
            }}
        >
            <View style={styles.content}>{children}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    content: {
        ...readableColumn,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
});
