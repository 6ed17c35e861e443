import { useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_FONT_SCALE, sizes, spacing, typography } from "../../Config/theme";
import { useInputText } from "../../Hooks/useInputText";
import { useSystemText } from "../../Hooks/useSystemText";
import { useTheme } from "../../Hooks/useTheme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { FieldBox, FieldFrame } from "./FieldFrame";

/**
 * A labelled input. `onChange` receives the text. `icon`, `prefix` and a `left` node precede it;
 * `suffix` and a `right` node (an `IconButton`) follow. `isSecure` hides the text and adds a reveal
 * button. Without `label`, pass `aria-label`. Other props, and `ref`, go to the `TextInput`.
 */
export const TextField = ({
    label,
    labelDetail,
    value,
    onChange,
    error,
    warning,
    hint,
    icon,
    prefix,
    suffix,
    left,
    right,
    isSecure = false,
    onFocus,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) => {
    const { colors } = useTheme();
    const { TextInput } = useSystemText();
    const [text, changeText] = useInputText(value, onChange);
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    const handleFocus = () => {
        setIsFocused(true);
        onFocus?.();
    };
    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <FieldFrame {...{ label, labelDetail, error, warning, hint, style }}>
            <FieldBox
                hasError={Boolean(error)}
                isFocused={isFocused}
                style={[left && styles.flushLeft, (right || isSecure) && styles.flushRight]}
            >
                {left}
                {icon && <Icon name={icon} tone="secondary" size={18} style={styles.icon} />}
                {Boolean(prefix) && (
                    <AppText aria-hidden variant="input" tone={text ? "text" : "secondary"}>
                        {prefix}
                    </AppText>
                )}
                <TextInput
                    aria-label={label}
                    value={text}
                    onChangeText={changeText}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    placeholderTextColor={colors.secondary}
                    cursorColor={colors.primary}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    secureTextEntry={isSecure && !isRevealed}
                    autoCapitalize={isSecure ? "none" : "sentences"}
                    autoCorrect={!isSecure}
                    style={[
                        styles.input,
                        inputProps.multiline && styles.multiline,
                        { color: colors.text },
                        inputStyle,
                    ]}
                    {...inputProps}
                />
                {Boolean(suffix) && (
                    <AppText aria-hidden variant="input" tone="secondary">
                        {suffix}
                    </AppText>
                )}
                {right}
                {isSecure && (
                    <IconButton
                        icon={isRevealed ? "eye-off" : "eye"}
                        label={isRevealed ? "Hide typing" : "Show typing"}
                        tone="secondary"
                        size={18}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
            </FieldBox>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    flushLeft: { paddingLeft: 0 },
    flushRight: { paddingRight: 0 },
    icon: { marginRight: spacing.sm },
    // No lineHeight: iOS shifts the text of a single-line input that has one.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        paddingHorizontal: 0,
        paddingVertical: 0,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
        includeFontPadding: false,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: { minHeight: 72, paddingVertical: spacing.md, textAlignVertical: "top" },
});
