import { readCurrencyMark } from "../SourceRow";
import { findCurrencyMark, isOwnCurrency } from "../values/currencyMarks";

/** A sheet may name its currency once, as in "Price (EUR)". */
const readHeaderCurrency = ({ headers }, { price = [], lineTotal = [] }) => {
    const unit = /\((USD|EUR|GBP|CAD|AUD|[$£€])\)/.exec(headers[price[0] ?? lineTotal[0]] ?? "");
    return unit ? findCurrencyMark(unit[1]) : "";
};

/**
 * Returns `{mainMark, isForeign}`: the file's most common currency mark, or "" when it shows none,
 * and whether it neither has the currency in `settings` nor a rate to convert into it.
 */
export const inferCurrency = async ({ table, layout, columnMap, settings }, scheduler) => {
    const counts = new Map();
    await scheduler.forEach(table.rows, cells => {
        const mark = readCurrencyMark(cells, columnMap);
        if (mark !== "") {
            counts.set(mark, (counts.get(mark) ?? 0) + 1);
        }
    });
    const marks = [...counts.keys()].sort(
        (first, second) => counts.get(second) - counts.get(first),
    );
    const mainMark =
        marks[0] ??
        layout.readFileCurrency?.(table.preamble) ??
        readHeaderCurrency(table, columnMap);
    const isConverted = !layout.readRow && columnMap.exchangeRate?.length > 0;
    const isForeign =
        mainMark !== "" &&
        !isConverted &&
        ![mainMark, ...marks].some(mark => isOwnCurrency(mark, settings));
    return { mainMark, isForeign };
};
