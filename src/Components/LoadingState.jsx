import { ActivityIndicator, StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";

/** A centered spinner with an optional `message`. */
export const LoadingState = ({ message, style }) => {
    const { colors } = useTheme();
    return (
        <View style={[styles.container, style]}>
            <ActivityIndicator
                aria-label={message ?? "Loading"}
                size="large"
                color={colors.primary}
            />
            {Boolean(message) && (
                <AppText tone="secondary" align="center">
                    {message}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.md,
        padding: spacing.xl,
    },
});
