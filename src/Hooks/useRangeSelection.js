import { useState } from "react";
import { formatSelection, resolveSelection } from "../Domain/Dates/rangeSelections";
import { useFormatters } from "./useFormatters";
import { useSettings } from "./useSettings";
import { useToday } from "./useToday";

/** Holds a selection of Domain/Dates/rangeSelections, and returns it with its `range` and `label`. */
export const useRangeSelection = initialSelection => {
    const [selection, setSelection] = useState(initialSelection);
    const range = resolveSelection(selection, useToday(), useSettings().weekStart);
    const label = formatSelection(selection, range, useFormatters());
    return { selection, setSelection, range, label };
};
