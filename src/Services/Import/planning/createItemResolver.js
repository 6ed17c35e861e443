import { MAX_NAME_LENGTH } from "../../../Config/limits";
import { loadItemLookup } from "../../../Database/itemsRepository";
import { createItem, EPOCH } from "../../../Domain/records";
import { foldText } from "../../../Domain/text";
import { hashText } from "../values/hashText";
import { shortenText } from "../values/shortenText";

/** The id derives from the whole title, so a title finds its item after shortening or a rename. */
const deriveItemId = title => `item-${hashText(foldText(title))}`;

/** Returns the default cost of each SKU, or null for a SKU whose items disagree on it. */
const indexCostsBySku = items => {
    const costsBySku = new Map();
    for (const { sku, defaultCost } of items.filter(
        item => item.sku && item.defaultCost !== null,
    )) {
        const key = foldText(sku);
        const isConflict = costsBySku.has(key) && costsBySku.get(key) !== defaultCost;
        costsBySku.set(key, isConflict ? null : defaultCost);
    }
    return costsBySku;
};

/** Links titles to the items in the database, and collects in `newItems` those that it lacks. */
export const createItemResolver = async executor => {
    const lookup = await loadItemLookup(executor);
    const costsBySku = indexCostsBySku(lookup.liveItems);
    const newItems = [];
    const newItemsById = new Map();
    const newNameKeys = new Set();
    const storedItemsByTitle = new Map();
    const newItemsByTitle = new Map();

    const findStoredItem = title => {
        if (!storedItemsByTitle.has(title)) {
            const item = lookup.findByName(title) ?? lookup.survivorsById.get(deriveItemId(title));
            storedItemsByTitle.set(title, item && !item.deleted ? item : null);
        }
        return storedItemsByTitle.get(title);
    };

    const findItem = title =>
        newItemsByTitle.get(title) ??
        findStoredItem(title) ??
        newItemsById.get(deriveItemId(title)) ??
        null;

    const chooseName = title => {
        let name = shortenText(title, MAX_NAME_LENGTH);
        for (let count = 2; lookup.findByName(name) || newNameKeys.has(foldText(name)); count++) {
            const suffix = ` (${count})`;
            name = shortenText(title, MAX_NAME_LENGTH - suffix.length) + suffix;
        }
        return name;
    };

    const addItem = (title, { sku, ...fields }) => {
        const item = createItem({
            id: deriveItemId(title),
            name: chooseName(title),
            sku: shortenText(sku, MAX_NAME_LENGTH) || null,
            initialUpdatedAt: EPOCH,
            ...fields,
        });
        newItems.push(item);
        newItemsById.set(item.id, item);
        newItemsByTitle.set(title, item);
        newNameKeys.add(foldText(item.name));
        return item;
    };

    /** Returns the default cost of the stored item with this SKU, else with this title, or null. */
    const findCost = (title, sku) =>
        (sku ? costsBySku.get(foldText(sku)) : null) ?? findStoredItem(title)?.defaultCost ?? null;

    return { newItems, findStoredItem, findItem, addItem, findCost };
};
