import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Divider } from "../../Components/Divider";
import { MissingCostBanner } from "../../Components/MissingCostBanner";
import { QueryState } from "../../Components/States/QueryState";
import { TotalsBar } from "../../Components/TotalsBar";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { useSalesTotals } from "../../Hooks/useSalesTotals";
import { useProfitAndLoss } from "../../Hooks/useSummary";

/** The record count and totals that a report of `filter` will have. */
export const ReportPreviewCard = ({ title, filter }) => {
    const totalsQuery = useSalesTotals(filter);
    const { data: statement } = useProfitAndLoss(filter);

    const renderPreview = totals => (
        <>
            <View aria-live="polite">
                <AppText role="heading" variant="title">
                    {title}
                </AppText>
                <AppText variant="caption" tone="secondary">
                    {totals.recordCount > 0
                        ? formatCount(totals.recordCount, "record")
                        : "No records. Change the dates or filters, or create an empty report."}
                </AppText>
            </View>
            <Divider style={styles.divider} />
            <TotalsBar totals={totals} />
        </>
    );

    return (
        <>
            <Card style={styles.card}>
                <QueryState query={totalsQuery} errorTitle="Could not load the totals">
                    {renderPreview}
                </QueryState>
            </Card>
            <MissingCostBanner saleCount={statement?.missingCostCount} />
        </>
    );
};

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.sm },
    divider: { marginTop: spacing.md, marginBottom: spacing.xs },
});
