import { buildOrderDrafts } from "./buildOrderDrafts";
import { selectEntries } from "./selectEntries";
import { isSale, loadStoredEntries } from "./storedEntries";

/** A known entry changes only by growing, as a refund does, so an older export reverts nothing. */
const isNewEntry = (entry, known) =>
    !known || (entry.kind !== "line" && Math.abs(entry.amount) > Math.abs(known.amount));

/** Pairs each new sale with the stored one that it replaces: by title, or as the only one left. */
const findPredecessor = (draft, replacedDrafts) => {
    const index = replacedDrafts.findIndex(({ title }) => title === draft.title);
    return isSale(draft) ? replacedDrafts.splice(Math.max(index, 0), 1)[0] : undefined;
};

/**
 * Joins an order's entries from the file with those in its `storedRecords`, and rebuilds the order.
 * `isDuplicate(draft)` tells whether a record from elsewhere already stands for a new draft.
 * Returns `writes` (`{draft, entries, base, stored}`; the last two for a record that is updated or
 * replaced), the stored records to remove, the rows that count as added, `isMoneyReplaced`,
 * the `selection` of entries, and `hasLostLines` when the file cancels a stored line.
 */
export const mergeOrder = (order, storedRecords, isDuplicate) => {
    const storedEntries = loadStoredEntries(storedRecords);
    const newEntries = order.entries.filter(entry =>
        isNewEntry(entry, storedEntries.get(entry.key)),
    );
    const fileKeys = new Set(order.entries.map(entry => entry.key));
    const isCancelled = ({ key, source }) =>
        order.hasCancelledLines && source === order.entries[0].source && !fileKeys.has(key);
    const keptEntries = [...storedEntries.values()].filter(entry => !isCancelled(entry));
    const allEntries = new Map([...keptEntries, ...newEntries].map(entry => [entry.key, entry]));
    const baseSelection = selectEntries([...storedEntries.values()]);
    const selection = selectEntries([...allEntries.values()]);
    const baseDrafts = buildOrderDrafts(order, baseSelection);
    const drafts = buildOrderDrafts(order, selection);

    const liveRecords = storedRecords.filter(record => !record.deleted);
    const liveById = new Map(liveRecords.map(record => [record.id, record]));
    const baseById = new Map(baseDrafts.map(draft => [draft.id, draft]));
    const draftsById = new Map(drafts.map(draft => [draft.id, draft]));
    const replacedDrafts = baseDrafts.filter(
        draft => isSale(draft) && liveById.has(draft.id) && !draftsById.has(draft.id),
    );
    const addedKeys = new Set(newEntries.map(entry => entry.key));
    const writesById = new Map();

    for (const draft of drafts) {
        const { entries } = draft.saleId ? draftsById.get(draft.saleId) : draft;
        const base = liveById.has(draft.id)
            ? (baseById.get(draft.id) ?? draft)
            : findPredecessor(draft, replacedDrafts);
        const isEligible =
            (!draft.saleId || writesById.has(draft.saleId)) &&
            (!baseById.has(draft.id) || entries.some(entry => fileKeys.has(entry.key)));
        if (base) {
            const stored = liveById.get(base.id);
            writesById.set(draft.id, { draft, entries: draft.entries, base, stored });
        } else if (isEligible && (draft.saleId || !isDuplicate(draft))) {
            writesById.set(draft.id, { draft, entries: draft.entries });
            if (baseById.has(draft.id)) {
                entries.forEach(entry => addedKeys.add(entry.key));
            }
        } else {
            draft.entries.forEach(entry => addedKeys.delete(entry.key));
        }
    }

    // The first sale holds the shared entries, and the lines that have no record of their own.
    const writes = [...writesById.values()];
    const heldEntries = new Set([
        ...writes.flatMap(write => write.entries),
        ...drafts.filter(draft => !isSale(draft)).flatMap(draft => draft.entries),
    ]);
    const holder = writes.find(write => isSale(write.draft));
    if (holder) {
        holder.entries = [
            ...holder.entries,
            ...selection.entries.filter(entry => !heldEntries.has(entry)),
        ];
    }
    const storedKeys = new Set(writes.flatMap(write => write.entries.map(entry => entry.key)));
    const selectedKeys = new Set(selection.entries.map(entry => entry.key));
    const findRowIndexes = isMatch =>
        new Set(order.entries.filter(({ key }) => isMatch(key)).map(entry => entry.rowIndex));

    return {
        writes,
        selection,
        removedRecords: liveRecords.filter(record => !draftsById.has(record.id)),
        isMoneyReplaced: baseSelection.moneySource !== selection.moneySource,
        hasLostLines: keptEntries.length < storedEntries.size,
        addedRowIndexes: findRowIndexes(key => addedKeys.has(key) && storedKeys.has(key)),
        supersededRowIndexes: findRowIndexes(key => !selectedKeys.has(key)),
    };
};
