import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Sheet } from "../../Components/Overlays/Sheet";
import { radius, spacing } from "../../Config/theme";
import { useTheme } from "../../Hooks/useTheme";

export const ExportGuideSheet = ({ guide, onClose }) => {
    const { colors } = useTheme();
    return (
        <Sheet title={`Export from ${guide.name}`} onClose={onClose}>
            {guide.files.map((file, index) => (
                <View
                    key={file.title}
                    style={[styles.file, { backgroundColor: colors.background }]}
                >
                    <View style={styles.titleRow}>
                        <AppText variant="amount">{file.title}</AppText>
                        {index === 0 && guide.files.length > 1 && (
                            <View style={[styles.badge, { backgroundColor: colors.profitTint }]}>
                                <AppText variant="captionStrong" tone="profit">
                                    Truest profit
                                </AppText>
                            </View>
                        )}
                    </View>
                    <AppText variant="control">{file.path}</AppText>
                    <AppText variant="caption" tone="secondary">
                        {file.detail}
                    </AppText>
                </View>
            ))}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    file: { gap: 6, padding: spacing.lg, borderRadius: radius.card },
    titleRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.sm,
    },
    badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
});
