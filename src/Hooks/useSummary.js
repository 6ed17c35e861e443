import { keepPreviousData } from "@tanstack/react-query";
import { listPeriodTotals } from "../Database/Queries/periodTotals";
import { getProfitAndLoss } from "../Database/Queries/profitAndLoss";
import { listProfitRanking } from "../Database/Queries/salesRankings";
import { getTotals } from "../Database/Queries/salesTotals";
import { trimFuturePeriods } from "../Domain/Dates/periodLists";
import { useRecordsQuery } from "./useRecords";
import { useSettings } from "./useSettings";
import { useToday } from "./useToday";

/** About twenty years of weeks. */
const MAX_PERIOD_COUNT = 1050;

// A previous result stays on screen while the next loads, so each carries the inputs that label it.
const QUERY_OPTIONS = { placeholderData: keepPreviousData };

/** Returns the query of `{unit, totals, periods}`; `periods` is null past MAX_PERIOD_COUNT. */
export const usePeriodTotals = ({ unit, range, filter }) => {
    const { weekStart } = useSettings();
    const now = useToday();
    const options = { unit, range, filter, weekStart, now, maxCount: MAX_PERIOD_COUNT };
    return useRecordsQuery(
        ["periodTotals", options],
        async database => {
            const periods = await listPeriodTotals(database, options);
            const totals = await getTotals(database, { ...filter, ...range });
            return { unit, totals, periods: periods && trimFuturePeriods(periods, now) };
        },
        QUERY_OPTIONS,
    );
};

/** Returns the query of `{member, rows, hasMore}` for the `options` of `listProfitRanking`. */
export const useProfitRanking = options =>
    useRecordsQuery(
        ["profitRanking", options],
        async database => ({
            member: options.member,
            ...(await listProfitRanking(database, options)),
        }),
        QUERY_OPTIONS,
    );

export const useProfitAndLoss = filter =>
    useRecordsQuery(
        ["profitAndLoss", filter],
        database => getProfitAndLoss(database, filter),
        QUERY_OPTIONS,
    );
