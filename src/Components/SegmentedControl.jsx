import { StyleSheet, View } from "react-native";
import { LARGE_FONT_SCALE, radius, sizes } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The track is drawn this much shorter than the 44-point targets, above and below. */
const TRACK_INSET = 3;

/**
 * A radio group named `label`. `options` holds `{value, label, icon?}`; an option with an `icon`
 * shows only that. `isOnHeader` selects the colors for the gradient.
 */
export const SegmentedControl = ({ label, options, value, onChange, isOnHeader = false }) => {
    const { colors } = useTheme();
    const trackColor = isOnHeader ? colors.headerTrack : colors.divider;
    const unselectedTone = isOnHeader ? "onHeader" : "secondary";
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            <View style={[styles.track, { backgroundColor: trackColor }]} />
            {options.map(option => {
                const isSelected = option.value === value;
                const tone = isSelected ? "onThumb" : unselectedTone;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={option.icon ? styles.iconSegment : styles.textSegment}
                    >
                        <View
                            style={[styles.thumb, isSelected && { backgroundColor: colors.thumb }]}
                        >
                            {option.icon ? (
                                <Icon name={option.icon} tone={tone} size={18} />
                            ) : (
                                <AppText
                                    variant={isSelected ? "controlStrong" : "control"}
                                    tone={tone}
                                    align="center"
                                    maxFontSizeMultiplier={
                                        options.length > 3 ? 1.3 : LARGE_FONT_SCALE
                                    }
                                >
                                    {option.label}
                                </AppText>
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    group: { flexDirection: "row", minHeight: sizes.touchTarget, paddingHorizontal: TRACK_INSET },
    track: {
        position: "absolute",
        top: TRACK_INSET,
        bottom: TRACK_INSET,
        left: 0,
        right: 0,
        borderRadius: radius.field,
    },
    textSegment: { flex: 1, paddingVertical: 2 * TRACK_INSET },
    iconSegment: { width: sizes.touchTarget, paddingVertical: 2 * TRACK_INSET },
    thumb: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.field - TRACK_INSET,
    },
});
