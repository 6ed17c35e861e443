import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Tile } from "../../Components/Tile";
import { Touchable } from "../../Components/Touchable";
import { spacing } from "../../Config/theme";

const ACTIONS = [
    { routeName: "Summary", icon: "bar-chart-2", tone: "primary" },
    { routeName: "Items", icon: "tag", tone: "accent" },
    { routeName: "Import", icon: "download", tone: "profit" },
    { routeName: "Reports", icon: "file-text", tone: "warning" },
    { routeName: "Backup", icon: "cloud", tone: "primary" },
];

export const QuickActions = () => {
    const navigation = useNavigation();
    return (
        <Card role="navigation" style={styles.card}>
            {ACTIONS.map(({ routeName, icon, tone }) => (
                <Touchable
                    key={routeName}
                    aria-label={routeName}
                    onPress={() => navigation.navigate(routeName)}
                    style={styles.action}
                >
                    <Tile icon={icon} tone={tone} />
                    <AppText variant="label">{routeName}</AppText>
                </Touchable>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        rowGap: spacing.sm,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
    },
    action: { flexGrow: 1, minWidth: 48, alignItems: "center", gap: spacing.xs },
});
