import { useState } from "react";
import { getSaleCursor, listSalesPage } from "../Database/Queries/salesPages";
import { getTotalsByRange } from "../Database/Queries/salesTotals";
import { buildListEntries, listDayRanges } from "../Domain/listEntries";
import { useViewQuery } from "./useViewQuery";

const PAGE_SIZE = 50;
const UNLOADED_ENTRY = { sale: null };

/** `cursors[n]` is the position after which page n starts. */
const FIRST_POSITION = { visiblePage: 0, cursors: [null] };

/** Reads the visible page and its two neighbors. Earlier rows keep their indexes as empty entries. */
const readWindow = async (database, { filter, sort, visiblePage, cursors }) => {
    const firstPage = Math.max(0, visiblePage - 1);
    const limit = (visiblePage + 2 - firstPage) * PAGE_SIZE;
    const sales = await listSalesPage(database, { filter, sort, after: cursors[firstPage], limit });

    const dayRanges = sort.field === "date" ? listDayRanges(sales) : [];
    const dayTotals = await getTotalsByRange(database, filter, dayRanges);
    const days = dayRanges.map((range, index) => ({ ...range, profit: dayTotals[index].profit }));
    const pageEnds = sales.filter((sale, index) => (index + 1) % PAGE_SIZE === 0);
    return {
        entries: Array(firstPage * PAGE_SIZE)
            .fill(UNLOADED_ENTRY)
            .concat(buildListEntries(sales, days)),
        cursors: cursors
            .slice(0, firstPage + 1)
            .concat(pageEnds.map(sale => getSaleCursor(sale, sort))),
    };
};

/**
 * Holds only the pages of a sales list that are near the screen, however far it is scrolled.
 * The list reports its first visible row through `setVisibleIndex`.
 */
export const useSalesWindow = (filter, sort) => {
    const viewKey = JSON.stringify([filter, sort]);
    const [storedPosition, setPosition] = useState({ viewKey, ...FIRST_POSITION });
    const isSameView = storedPosition.viewKey === viewKey;
    if (!isSameView) {
        setPosition({ viewKey, ...FIRST_POSITION });
    }
    const { visiblePage, cursors } = isSameView ? storedPosition : FIRST_POSITION;

    const query = useViewQuery(
        ["salesWindow", viewKey],
        database => readWindow(database, { filter, sort, visiblePage, cursors }),
        { page: visiblePage, gcTime: 0, structuralSharing: false },
    );

    const setVisibleIndex = index => {
        const page = Math.floor(index / PAGE_SIZE);
        if (!query.isOutdated && page !== visiblePage && page < query.data?.cursors.length) {
            setPosition({ viewKey, visiblePage: page, cursors: query.data.cursors });
        }
    };

    return { query, viewKey, setVisibleIndex };
};
