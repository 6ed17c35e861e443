import { StyleSheet, View } from "react-native";
import { radius, sizes } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** An icon with a 44-point target. `label` is read by screen readers; `hasBadge` adds a dot. */
export const IconButton = ({
    icon,
    label,
    tone,
    size = 22,
    hasBadge,
    style,
    ...touchableProps
}) => {
    const { colors } = useTheme();
    return (
        <Touchable
            aria-label={label}
            hasHighlight
            style={[styles.button, style]}
            {...touchableProps}
        >
            <Icon name={icon} tone={tone} size={size} />
            {hasBadge && <View style={[styles.badge, { backgroundColor: colors.badge }]} />}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
    },
    badge: { position: "absolute", top: 6, right: 4, width: 9, height: 9, borderRadius: 5 },
});
