import { StyleSheet } from "react-native";
import { LARGE_FONT_SCALE, MAX_FONT_SCALE, typography } from "../Config/theme";
import { useSystemText } from "../Hooks/useSystemText";
import { useTheme } from "../Hooks/useTheme";

const HEADING_VARIANTS = ["display", "heading", "title"];

/** Text in a `variant` of `typography` and a `tone`, which is any key of the theme's colors. */
export const AppText = ({ variant = "body", tone = "text", align, style, ...textProps }) => {
    const { colors } = useTheme();
    const { Text } = useSystemText();
    return (
        <Text
            maxFontSizeMultiplier={
                HEADING_VARIANTS.includes(variant) ? LARGE_FONT_SCALE : MAX_FONT_SCALE
            }
            style={[
                styles.text,
                typography[variant],
                { color: colors[tone], textAlign: align },
                style,
            ]}
            {...textProps}
        />
    );
};

const styles = StyleSheet.create({
    text: { includeFontPadding: false },
});
