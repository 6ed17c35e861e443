import { StyleSheet, View } from "react-native";
import { LARGE_FONT_SCALE, sizes, spacing } from "../Config/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

/**
 * Previous, label and next, for the header. An arrow without its handler is left out.
 * `onPressLabel` makes the label a button, whose purpose `labelHint` gives to screen readers.
 */
export const PeriodStepper = ({
    label,
    onPrevious,
    onNext,
    onPressLabel,
    labelHint = "Go to a date",
}) => {
    const renderArrow = (icon, arrowLabel, onPress) => (
        <View style={styles.arrow}>
            {onPress && (
                <IconButton
                    icon={icon}
                    label={arrowLabel}
                    tone="onHeader"
                    size={20}
                    onPress={onPress}
                />
            )}
        </View>
    );
    const text = (
        <AppText
            variant="subtitle"
            tone="onHeader"
            align="center"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
            {label}
        </AppText>
    );
    return (
        <View style={styles.row}>
            {renderArrow("chevron-left", "Previous period", onPrevious)}
            {onPressLabel ? (
                <Touchable
                    aria-label={`${label}, ${labelHint}`}
                    onPress={onPressLabel}
                    style={styles.label}
                >
                    {text}
                </Touchable>
            ) : (
                <View style={styles.label}>{text}</View>
            )}
            {renderArrow("chevron-right", "Next period", onNext)}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
    arrow: { width: sizes.touchTarget },
    label: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
});
