import { Pressable, StyleSheet } from "react-native";
import { opacity } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";

/**
 * A `Pressable` with the app's pressed and disabled looks. It fades when pressed, or with
 * `hasHighlight`, for a control without a fill, shows a ground. `onPress` receives no event.
 */
export const Touchable = ({
    onPress,
    isDisabled = false,
    hasHighlight = false,
    style,
    ...pressableProps
}) => {
    const { colors } = useTheme();
    const pressedStyle = hasHighlight ? { backgroundColor: colors.highlight } : styles.pressed;
    return (
        <Pressable
            role="button"
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
};

const styles = StyleSheet.create({
    pressed: { opacity: opacity.pressed },
    disabled: { opacity: opacity.disabled },
});
