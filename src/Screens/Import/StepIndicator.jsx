import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { LARGE_FONT_SCALE, radius, spacing } from "../../Config/theme";
import { IMPORT_STEPS } from "../../Hooks/useImportFlow";
import { useTheme } from "../../Hooks/useTheme";

const STEP_TITLES = {
    pick: "Pick a file",
    preview: "Check the rows",
    mapping: "Match the columns",
    result: "Done",
};

export const StepIndicator = ({ step }) => {
    const { colors } = useTheme();
    const stepIndex = IMPORT_STEPS.indexOf(step);
    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.bars}>
                {IMPORT_STEPS.map((name, index) => (
                    <View
                        key={name}
                        style={[
                            styles.bar,
                            {
                                backgroundColor:
                                    index <= stepIndex ? colors.onHeader : colors.headerMuted,
                            },
                        ]}
                    />
                ))}
            </View>
            <AppText
                aria-live="polite"
                variant="caption"
                tone="onHeader"
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
                Step {stepIndex + 1} of {IMPORT_STEPS.length} · {STEP_TITLES[step]}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.sm, paddingBottom: 6 },
    bars: { flexDirection: "row", gap: 6 },
    bar: { flex: 1, height: 4, borderRadius: radius.pill },
});
