import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { getSaleCursor, listSalesPage } from "../Database/Queries/salesPages";
import { getTotalsByRange } from "../Database/Queries/salesTotals";
import { buildListEntries, listDayRanges } from "../Domain/listEntries";
import { useRecordsQuery } from "./useRecords";
import { useServices } from "./useServices";

const PAGE_SIZE = 50;
const MAX_WINDOW_SIZE = 4 * PAGE_SIZE;
const FIRST_WINDOW = { after: null, limit: PAGE_SIZE };

const readWindow = async (database, { filter, sort, after, limit }) => {
    const { sales, hasMore } = await listSalesPage(database, { filter, sort, after, limit });
    if (after && sales.length === 0) {
        return readWindow(database, { filter, sort, ...FIRST_WINDOW });
    }
    const dayRanges = sort.field === "date" ? listDayRanges(sales) : [];
    const dayTotals = await getTotalsByRange(database, filter, dayRanges);
    const days = dayRanges.map((range, index) => ({ ...range, profit: dayTotals[index].profit }));
    return { sales, hasMore, after, entries: buildListEntries(sales, days) };
};

/**
 * Loads the part of a sales list that is near the screen: a window that grows by pages up to
 * MAX_WINDOW_SIZE records and then slides, so memory does not grow with the distance scrolled.
 */
export const useSalesWindow = (filter, sort) => {
    const { database } = useServices();
    const viewKey = JSON.stringify([filter, sort]);
    const [position, setPosition] = useState({ viewKey, ...FIRST_WINDOW });
    if (position.viewKey !== viewKey) {
        setPosition({ viewKey, ...FIRST_WINDOW });
    }
    const { after, limit } = position.viewKey === viewKey ? position : FIRST_WINDOW;

    const query = useRecordsQuery(
        ["salesWindow", viewKey, after, limit],
        () => readWindow(database, { filter, sort, after, limit }),
        { placeholderData: keepPreviousData, gcTime: 0 },
    );
    const loaded = query.isPlaceholderData ? null : query.data;

    const { growthEdge } = position;

    // Growing and trimming are separate renders, because the list keeps its scroll position only
    // across a change in length.
    useEffect(() => {
        const excessCount = (loaded?.sales.length ?? 0) - MAX_WINDOW_SIZE;
        if (excessCount > 0) {
            const trimmedAfter =
                growthEdge === "end" ? getSaleCursor(loaded.sales[excessCount - 1], sort) : after;
            setPosition({ viewKey, after: trimmedAfter, limit: MAX_WINDOW_SIZE });
        }
    }, [loaded, growthEdge, sort, viewKey, after]);

    const loadNext = () => {
        if (loaded?.hasMore) {
            setPosition({ viewKey, after, limit: limit + PAGE_SIZE, growthEdge: "end" });
        }
    };

    const loadPrevious = async () => {
        if (!loaded?.after) {
            return;
        }
        const page = await listSalesPage(database, {
            filter,
            sort,
            before: after,
            limit: PAGE_SIZE,
        });
        const earlierAfter = page.hasMore ? page.firstCursor : null;
        setPosition({
            viewKey,
            after: earlierAfter,
            limit: limit + PAGE_SIZE,
            growthEdge: "start",
        });
    };

    return { query, viewKey, isSliding: limit >= MAX_WINDOW_SIZE, loadNext, loadPrevious };
};
