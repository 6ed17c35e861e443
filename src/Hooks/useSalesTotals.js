import { keepPreviousData } from "@tanstack/react-query";
import { getSalesDateSpan, getTotals } from "../Database/Queries/salesTotals";
import { useRecordsQuery } from "./useRecords";

/** Returns the query of `{recordCount, amount, cost, profit}` for a sales `filter`. */
export const useSalesTotals = filter =>
    useRecordsQuery(["totals", filter], database => getTotals(database, filter), {
        placeholderData: keepPreviousData,
    });

/** Returns the query of `{totals, previousTotals, comparisonRange}`; the last two may be null. */
export const useComparedTotals = (filter, comparisonRange) =>
    useRecordsQuery(
        ["comparedTotals", filter, comparisonRange],
        async database => ({
            totals: await getTotals(database, filter),
            previousTotals:
                comparisonRange && (await getTotals(database, { ...filter, ...comparisonRange })),
            comparisonRange,
        }),
        { placeholderData: keepPreviousData },
    );

/** Returns the query of the first and last `soldAt`, which are null without any record. */
export const useSalesDateSpan = () => useRecordsQuery(["dateSpan"], getSalesDateSpan);
