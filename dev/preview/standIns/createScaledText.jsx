import { StyleSheet, Text, TextInput } from "react-native";

const createScaledComponent = (Component, fontScale) =>
    function ScaledComponent({ style, maxFontSizeMultiplier = Infinity, ...props }) {
        const scale = Math.min(fontScale, maxFontSizeMultiplier);
        const { fontSize, lineHeight } = StyleSheet.flatten(style);
        const scaledStyle = {
            fontSize: fontSize * scale,
            lineHeight: lineHeight && lineHeight * scale,
        };
        return <Component style={[style, scaledStyle]} {...props} />;
    };

/**
 * Returns a value for `SystemTextContext` that enlarges text as a phone does: the font size and line
 * height grow by `fontScale`, up to an element's `maxFontSizeMultiplier`.
 */
export const createScaledText = fontScale => ({
    fontScale,
    Text: createScaledComponent(Text, fontScale),
    TextInput: createScaledComponent(TextInput, fontScale),
});
