import { listPeriodTotals } from "../Database/Queries/periodTotals";
import { getProfitAndLoss } from "../Database/Queries/profitAndLoss";
import { listProfitRanking } from "../Database/Queries/salesRankings";
import { getTotals } from "../Database/Queries/salesTotals";
import { trimFuturePeriods } from "../Domain/Dates/periodLists";
import { useSettings } from "./useSettings";
import { useToday } from "./useToday";
import { useViewQuery } from "./useViewQuery";

/** About twenty years of weeks. */
const MAX_PERIOD_COUNT = 1050;

/** Returns the query of `{unit, totals, periods}`; `periods` is null past MAX_PERIOD_COUNT. */
export const usePeriodTotals = ({ unit, range, filter }) => {
    const { weekStart } = useSettings();
    const now = useToday();
    const options = { unit, range, filter, weekStart, now, maxCount: MAX_PERIOD_COUNT };
    return useViewQuery(["periodTotals", options], async database => {
        const periods = await listPeriodTotals(database, options);
        const totals = await getTotals(database, { ...filter, ...range });
        return { unit, totals, periods: periods && trimFuturePeriods(periods, now) };
    });
};

/** Returns the query of `{member, rows, hasMore}` for the `options` of `listProfitRanking`. */
export const useProfitRanking = ({ limit, ...options }) =>
    useViewQuery(
        ["profitRanking", options],
        async database => ({
            member: options.member,
            ...(await listProfitRanking(database, { ...options, limit })),
        }),
        { page: limit },
    );

export const useProfitAndLoss = filter =>
    useViewQuery(["profitAndLoss", filter], database => getProfitAndLoss(database, filter));
