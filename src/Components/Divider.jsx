import { StyleSheet, View } from "react-native";
import { useTheme } from "../Hooks/useTheme";

export const Divider = ({ style }) => {
    const { colors } = useTheme();
    return <View style={[styles.line, { backgroundColor: colors.divider }, style]} />;
};

const styles = StyleSheet.create({
    line: { height: 1 },
});
