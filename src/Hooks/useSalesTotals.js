import { getSalesDateSpan, getTotals } from "../Database/Queries/salesTotals";
import { useRecordsQuery } from "./useRecords";
import { useViewQuery } from "./useViewQuery";

/** Returns the query of `{recordCount, amount, cost, profit}` for a sales `filter`. */
export const useSalesTotals = filter =>
    useViewQuery(["totals", filter], database => getTotals(database, filter));

/** Returns the query of `{totals, previousTotals, comparisonRange}`; the last two may be null. */
export const useComparedTotals = (filter, comparisonRange) =>
    useViewQuery(["comparedTotals", filter, comparisonRange], async database => ({
        totals: await getTotals(database, filter),
        previousTotals:
            comparisonRange && (await getTotals(database, { ...filter, ...comparisonRange })),
        comparisonRange,
    }));

/** Returns the query of the first and last `soldAt`, which are null without any record. */
export const useSalesDateSpan = () => useRecordsQuery(["dateSpan"], getSalesDateSpan);
