import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * Fills its parent and shrinks above the keyboard. Edge-to-edge Android does not resize the window,
 * so both platforms use padding. The offset lets the keyboard cover the content's bottom inset.
 */
export const KeyboardAvoider = ({ style, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.container, style]}
        >
            {children}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    container: { flex: 1 },
});
