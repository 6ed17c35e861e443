import { StyleSheet, View } from "react-native";
import { HeadlineFigure } from "../../Components/HeadlineFigure";
import { spacing } from "../../Config/theme";
import { getPeriodRange } from "../../Domain/Dates/periods";
import { describeProfit } from "../../Domain/Money/profitCaptions";
import { useFormatters } from "../../Hooks/useFormatters";
import { useTheme } from "../../Hooks/useTheme";
import { BackupNotice } from "../Backup/BackupNotice";
import { ReportMailNotice } from "../Reports/ReportMail/ReportMailNotice";
import { QuickActions } from "./QuickActions";

/** How far the header gradient reaches behind the quick actions. */
const CARD_OVERLAP = 30;

/**
 * The top of the home list, which scrolls away: the period's profit, drawn over the header gradient,
 * then the quick actions and `children`. `onGradientHeight` reports how much gradient it needs.
 */
export const HomeOverview = ({ unit, comparedTotals, onGradientHeight, children }) => {
    const { colors } = useTheme();
    const { formatPeriod, formatShortRange } = useFormatters();
    const range = comparedTotals?.comparisonRange;

    const getComparisonLabel = () => {
        const isWholePeriod = getPeriodRange(unit, range.start).end === range.end;
        if (isWholePeriod && (unit === "month" || unit === "year")) {
            return formatPeriod(unit, range);
        }
        return formatShortRange(range) + (unit === "year" ? " last year" : "");
    };
    const caption = comparedTotals
        ? describeProfit({ ...comparedTotals, comparisonLabel: range && getComparisonLabel() })
        : "profit";

    return (
        <View>
            <View
                onLayout={event => onGradientHeight(event.nativeEvent.layout.height + CARD_OVERLAP)}
                style={styles.figure}
            >
                <HeadlineFigure amount={comparedTotals?.totals.profit} caption={caption} />
            </View>
            <View style={styles.body}>
                <View style={[styles.background, { backgroundColor: colors.background }]} />
                <QuickActions />
                <ReportMailNotice />
                <BackupNotice />
                {children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    figure: { paddingHorizontal: spacing.lg },
    body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
    background: { position: "absolute", top: CARD_OVERLAP, bottom: -1, left: 0, right: 0 },
});
