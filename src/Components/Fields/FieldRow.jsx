import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme";
import { useFontScale } from "../../Hooks/useSystemText";

/** Fields in equal columns, which wrap when narrower than `minColumnWidth` times the text scale. */
export const FieldRow = ({ minColumnWidth = 108, children }) => {
    const fontScale = useFontScale();
    const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
    return (
        <View style={styles.row}>
            {Children.toArray(children).map(field => (
                <View key={field.key} style={columnStyle}>
                    {field}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    column: { flexGrow: 1, flexShrink: 1 },
});
