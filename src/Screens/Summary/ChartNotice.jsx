import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Tile } from "../../Components/Tile";
import { spacing } from "../../Config/theme";

export const CHART_HEIGHT = 190;

/** A message of the chart's size, with an optional action. */
export const ChartNotice = ({ icon, tone, title, message, actionLabel, onAction }) => (
    <View aria-live="polite" style={styles.notice}>
        <Tile icon={icon} tone={tone} size={48} />
        <View>
            <AppText variant="row" align="center">
                {title}
            </AppText>
            <AppText variant="caption" tone="secondary" align="center">
                {message}
            </AppText>
        </View>
        {onAction && <Button label={actionLabel} variant="tinted" isCompact onPress={onAction} />}
    </View>
);

export const OfflineChartNotice = ({ onRetry }) => (
    <ChartNotice
        icon="wifi-off"
        tone="warning"
        title="Charts need an internet connection"
        message="All the figures below work offline."
        actionLabel="Retry"
        onAction={onRetry}
    />
);

const styles = StyleSheet.create({
    notice: {
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.md,
        minHeight: CHART_HEIGHT,
        paddingVertical: spacing.sm,
    },
});
