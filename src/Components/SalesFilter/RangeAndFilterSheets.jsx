import { RangeSheet } from "./RangeSheet";
import { SalesFilterSheet } from "./SalesFilterSheet";

/**
 * Shows the sheet that `openSheet` names: "range", "filter", or none for null.
 * `dates` is the result of `useRangeSelection`.
 */
export const RangeAndFilterSheets = ({
    openSheet,
    presets,
    dates,
    filter,
    onChangeFilter,
    onClose,
}) => {
    const { selection, setSelection, range } = dates;
    if (openSheet === "range") {
        return <RangeSheet {...{ presets, selection, range, onClose }} onSelect={setSelection} />;
    }
    return openSheet === "filter" ? (
        <SalesFilterSheet
            {...{ filter, range, onClose }}
            onApply={view => onChangeFilter(view.filter)}
        />
    ) : null;
};
