import { ActivityIndicator, View } from "react-native";
import { centeredState } from "../../Config/theme";
import { useTheme } from "../../Hooks/useTheme";
import { AppText } from "../AppText";

/** A centered spinner with an optional `message`. */
export const LoadingState = ({ message }) => {
    const { colors } = useTheme();
    return (
        <View style={centeredState}>
            <ActivityIndicator
                accessible
                accessibilityLabel={message ?? "Loading"}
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
