import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Tile } from "../../Components/Tile";
import { Touchable } from "../../Components/Touchable";
import { LARGE_FONT_SCALE, spacing } from "../../Config/theme";
import { useIsNarrow } from "../../Hooks/useIsNarrow";
import { useFontScale, useIsLargeText } from "../../Hooks/useSystemText";

const ACTIONS = [
    { routeName: "Summary", icon: "bar-chart-2", tone: "primary" },
    { routeName: "Items", icon: "tag", tone: "accent" },
    { routeName: "Import", icon: "download", tone: "profit" },
    { routeName: "Reports", icon: "file-text", tone: "warning" },
    { routeName: "Backup", icon: "cloud", tone: "primary" },
];

export const QuickActions = () => {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    // An equal share of a small phone or a tablet's pane has no room for an enlarged "Summary".
    const hasEqualWidths = useFontScale() <= 1 && !isNarrow;
    return (
        <Card role="navigation" style={styles.card}>
            {ACTIONS.map(({ routeName, icon, tone }) => (
                <Touchable
                    key={routeName}
                    aria-label={routeName}
                    onPress={() => navigation.navigate(routeName)}
                    style={[
                        styles.action,
                        hasEqualWidths && styles.equalAction,
                        isLargeText && styles.gridAction,
                    ]}
                >
                    <Tile icon={icon} tone={tone} />
                    <AppText variant="label" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
                        {routeName}
                    </AppText>
                </Touchable>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        rowGap: spacing.sm,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
    },
    action: { flexGrow: 1, minWidth: 48, alignItems: "center", gap: spacing.xs },
    equalAction: { flexBasis: 0 },
    gridAction: { flexGrow: 0, width: "33%" },
});
