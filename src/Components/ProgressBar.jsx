import { StyleSheet, View } from "react-native";
import { radius } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";

/** A bar filled to `fraction` (0 to 1). Without `label` it is decorative. */
export const ProgressBar = ({ fraction, label, tone = "primary", style }) => {
    const { colors } = useTheme();
    const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
    return (
        <View
            accessible={Boolean(label)}
            role="progressbar"
            aria-hidden={!label}
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.divider }, style]}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: radius.pill, overflow: "hidden" },
    fill: { height: "100%", borderRadius: radius.pill },
});
