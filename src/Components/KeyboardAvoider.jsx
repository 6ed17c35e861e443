import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardTop } from "../Hooks/useKeyboardTop";

/**
 * Fills a parent that reaches the window's bottom edge, and pads its content above the keyboard,
 * which covers the content's own bottom inset.
 *
 * `KeyboardAvoidingView` does not fit: it ignores a keyboard that was open before it mounted, and
 * on edge-to-edge Android it keeps a padding of the status bar's height after the keyboard closes.
 */
export const KeyboardAvoider = ({ style, ...viewProps }) => {
    const frame = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const keyboardTop = useKeyboardTop();
    const contentBottom = frame.y + frame.height - insets.bottom;
    const paddingBottom = keyboardTop === null ? 0 : Math.max(0, contentBottom - keyboardTop);

    return <View style={[styles.container, style, { paddingBottom }]} {...viewProps} />;
};

const styles = StyleSheet.create({
    container: { flex: 1 },
});
