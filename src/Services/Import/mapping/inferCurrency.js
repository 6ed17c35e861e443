import { readCurrencyMark } from "../SourceRow";
import { createOwnCurrencyTest, findCurrencyMark } from "../values/currencyMarks";

/** A sheet may name its currency once, as in "Price (EUR)". */
const readHeaderCurrency = ({ headers }, { price = [], lineTotal = [] }) => {
    const unit = /\((USD|EUR|GBP|CAD|AUD|[$£€])\)/.exec(headers[price[0] ?? lineTotal[0]] ?? "");
    return unit ? findCurrencyMark(unit[1]) : "";
};

/**
 * Returns the file's most common currency mark as `mainMark`, or "" when it shows none. `isForeign`
 * means that it has neither the currency in `settings` nor a rate into it. `isAccepted(mark)` tells
 * whether a row is in the currency to import: the seller's own, or a foreign file's main one.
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
    const isOwnCurrency = createOwnCurrencyTest(settings);
    const isForeign = mainMark !== "" && !isConverted && ![mainMark, ...marks].some(isOwnCurrency);
    const isAccepted = mark => mark === "" || (isForeign ? mark === mainMark : isOwnCurrency(mark));
    return { mainMark, isForeign, isAccepted };
};
