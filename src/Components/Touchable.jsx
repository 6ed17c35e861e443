import { Pressable, StyleSheet } from "react-native";
import { opacity } from "../Config/theme";

/** A `Pressable` with the app's pressed and disabled looks. `onPress` receives no event. */
export const Touchable = ({ onPress, isDisabled = false, style, ...pressableProps }) => (
    <Pressable
        role="button"
        disabled={isDisabled}
        onPress={() => onPress()}
        style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: opacity.pressed },
    disabled: { opacity: opacity.disabled },
});
