import { Children, cloneElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";

/**
 * Lays `Button`s side by side and wraps them when their labels do not fit. They share the spare
 * width equally, or the last one takes all of it with `isLastDominant`.
 */
export const ButtonRow = ({ children, isLastDominant = false }) => {
    const buttons = Children.toArray(children);
    return (
        <View style={styles.row}>
            {buttons.map((button, index) => {
                const isDominant = isLastDominant && index === buttons.length - 1;
                const widthStyle = isLastDominant ? styles.intrinsic : styles.equal;
                return cloneElement(button, {
                    style: [widthStyle, isDominant && styles.dominant, button.props.style],
                });
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    equal: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
    intrinsic: { flexGrow: 1, maxWidth: "100%" },
    dominant: { flexGrow: 1000 },
});
