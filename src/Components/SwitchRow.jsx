import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { durationsMs, radius } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { ListRow } from "./ListRow";

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: durationsMs.toggle };

/** A `ListRow` that is one switch: a press anywhere calls `onChange(!value)`. */
export const SwitchRow = ({ value, onChange, ...rowProps }) => {
    const { colors } = useTheme();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
    }));
    const trackColor = value ? colors.primary : colors.switchOff;
    return (
        <ListRow
            role="switch"
            aria-checked={Boolean(value)}
            onPress={() => onChange(!value)}
            right={
                <View style={[styles.track, { backgroundColor: trackColor }]}>
                    <Animated.View
                        style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]}
                    />
                </View>
            }
            {...rowProps}
        />
    );
};

const styles = StyleSheet.create({
    track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
