import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** The app's icon and name, for the header gradient. */
export const BrandMark = () => {
    const { colors } = useTheme();
    return (
        <View style={styles.mark}>
            <View style={[styles.tile, { backgroundColor: colors.thumb }]}>
                <Icon name="trending-up" tone="onThumb" size={48} />
            </View>
            <AppText role="heading" variant="display" tone="onHeader">
                Marginbook
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    mark: { alignItems: "center", gap: spacing.md },
    tile: {
        width: 84,
        height: 84,
        borderRadius: radius.sheet,
        alignItems: "center",
        justifyContent: "center",
    },
});
