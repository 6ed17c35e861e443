import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { Divider } from "../../Components/Divider";
import { MissingCostBanner } from "../../Components/MissingCostBanner";
import { TotalsBar } from "../../Components/TotalsBar";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { useSalesTotals } from "../../Hooks/useSalesTotals";
import { useProfitAndLoss } from "../../Hooks/useSummary";

const describeRecordCount = ({ data: totals, isError }) => {
    if (isError) {
        return "Could not load the totals";
    }
    if (!totals) {
        return "Counting records…";
    }
    return totals.recordCount > 0
        ? formatCount(totals.recordCount, "record")
        : "No records. Change the dates or filters, or create an empty report.";
};

/** The record count and totals that a report of `filter` will have. */
export const ReportPreviewCard = ({ title, filter }) => {
    const totalsQuery = useSalesTotals(filter);
    const { data: statement } = useProfitAndLoss(filter);

    return (
        <>
            <Card style={styles.card}>
                <View aria-live="polite">
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <AppText variant="caption" tone="secondary">
                        {describeRecordCount(totalsQuery)}
                    </AppText>
                </View>
                <Divider style={styles.divider} />
                {totalsQuery.isError ? (
                    <Button
                        label="Retry"
                        icon="refresh-cw"
                        variant="text"
                        onPress={totalsQuery.refetch}
                    />
                ) : (
                    <TotalsBar totals={totalsQuery.data} />
                )}
            </Card>
            <MissingCostBanner saleCount={statement?.missingCostCount} />
        </>
    );
};

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.sm },
    divider: { marginTop: spacing.md, marginBottom: spacing.xs },
});
