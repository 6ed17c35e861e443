import { foldText } from "./text";

/**
 * Follows `mergedIntoId` from `item` to the item that stands for it. Two devices can merge the same
 * pair in opposite directions; the lowest id in such a cycle is the survivor on every device.
 */
const findSurvivor = (item, itemsById) => {
    const chain = [];
    let current = item;
    while (!chain.includes(current)) {
        chain.push(current);
        const next = itemsById.get(current.mergedIntoId);
        if (!next) {
            return current;
        }
        current = next;
    }
    const cycle = chain.slice(chain.indexOf(current));
    return cycle.reduce((lowest, member) => (member.id < lowest.id ? member : lowest));
};

/**
 * Indexes all item records, deleted and merged ones included. `liveItems` are those that the seller
 * sees. The name and SKU of a merged item lead to its survivor, unless a live item has them.
 */
export const createItemLookup = items => {
    const itemsById = new Map(items.map(item => [item.id, item]));
    const survivorsById = new Map(items.map(item => [item.id, findSurvivor(item, itemsById)]));
    const matchableItems = items.filter(
        item => !item.deleted && !survivorsById.get(item.id).deleted,
    );
    const liveItems = matchableItems.filter(item => survivorsById.get(item.id) === item);

    const createFinder = field => {
        const survivorsByKey = new Map();
        for (const item of [...matchableItems, ...liveItems]) {
            if (item[field]) {
                survivorsByKey.set(foldText(item[field]), survivorsById.get(item.id));
            }
        }
        return text => survivorsByKey.get(foldText(text)) ?? null;
    };

    return {
        liveItems,
        survivorsById,
        findByName: createFinder("name"),
        findBySku: createFinder("sku"),
    };
};
