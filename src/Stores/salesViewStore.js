import { create } from "zustand";
import { DEFAULT_SORT, EMPTY_FILTER } from "../Domain/salesView";

/** What the home list shows. `date` is any instant inside the period, or null to follow today. */
export const useSalesViewStore = create(set => ({
    unit: "month",
    date: null,
    filter: EMPTY_FILTER,
    sort: DEFAULT_SORT,
    setView: changes => set(changes),
    /** Shows the unfiltered period of `unit` that contains `date`. */
    showPeriod: (unit, date = null) => set({ unit, date, filter: EMPTY_FILTER }),
}));
