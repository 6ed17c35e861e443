import { formatInstant } from "../../../Domain/Dates/isoText";
import { findLayout, LAYOUTS } from "../layouts";

const WORST_RANK = 2 * LAYOUTS.length;
const MAX_COUNTED_ENTRIES = 999;

/** Lower is better: a ledger, then a sheet (which may hold a ledger's money), then the rest. */
const rankSource = source => {
    const layout = findLayout(source);
    if (!layout) {
        return LAYOUTS.length;
    }
    return LAYOUTS.indexOf(layout) + (layout.readLedgerNet ? 0 : LAYOUTS.length + 1);
};

const findBestSource = entries =>
    [...new Set(entries.map(entry => entry.source))].sort(
        (first, second) => rankSource(first) - rankSource(second),
    )[0];

const isNamed = line => !line.isUnnamed && !findLayout(line.source)?.hasNoItemNames;

const compareEntries = (first, second) =>
    first.time - second.time || first.rowIndex - second.rowIndex;

/**
 * Chooses which of an order's entries count, so that no file's figures are added to another's.
 * Money comes from the best source with lines, and lines from the best one that names its items
 * or at least its buyer.
 * Each kind of later charge comes from the money's source, or else from the best one that has it.
 * Returns the chosen `entries` by date, with `moneySource` and `lineSource`.
 */
export const selectEntries = allEntries => {
    const lines = allEntries.filter(entry => entry.kind === "line");
    const moneySource = findBestSource(lines);
    const lineSource =
        findBestSource(lines.filter(isNamed)) ??
        findBestSource(lines.filter(line => line.customer)) ??
        moneySource;

    const sourcesByKind = new Map();
    const findChargeSource = kind => {
        if (!sourcesByKind.has(kind)) {
            const charges = allEntries.filter(entry => entry.kind === kind);
            const hasOwn = charges.some(entry => entry.source === moneySource);
            sourcesByKind.set(kind, hasOwn ? moneySource : findBestSource(charges));
        }
        return sourcesByKind.get(kind);
    };
    const isSelected = ({ kind, source }) =>
        moneySource && ["line", "adjustment", "commission"].includes(kind)
            ? source === moneySource || source === lineSource
            : source === findChargeSource(kind);

    return { entries: allEntries.filter(isSelected).sort(compareEntries), moneySource, lineSource };
};

/**
 * Returns the first `updatedAt` of an order's records: hours after the epoch, so any edit beats it,
 * and later for better and more entries. Of two devices' imports, the more complete one then wins.
 */
export const getInitialUpdatedAt = ({ entries, moneySource }) => {
    const sourceScore = (WORST_RANK - rankSource(moneySource)) * (MAX_COUNTED_ENTRIES + 1);
    return formatInstant((sourceScore + Math.min(entries.length, MAX_COUNTED_ENTRIES)) * 1000);
};
