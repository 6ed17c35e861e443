import {
    listDeletedItemsInUse,
    loadItemLookup,
    refreshSaleItemNames,
} from "../../Database/itemsRepository";
import { writeAutomaticChanges } from "../../Database/recordWriter";
import { getSettings } from "../../Database/settingsRepository";
import { ITEMS_TABLE, SETTINGS_TABLE } from "../../Database/tables";
import { EPOCH } from "../../Domain/records";
import { foldText } from "../../Domain/text";
import { createItemResolver } from "../Import/planning/createItemResolver";
import { joinSplitOrders } from "../Import/planning/joinSplitOrders";

const ORDERS_PER_CHUNK = 25;
const INHERITED_ITEM_FIELDS = ["sku", "defaultPrice", "defaultCost"];

const groupByName = items => {
    const groups = new Map();
    for (const item of items) {
        const nameKey = foldText(item.name);
        groups.set(nameKey, [...(groups.get(nameKey) ?? []), item]);
    }
    return [...groups.values()];
};

/** Returns the changed records. The survivor takes the values that only a duplicate has. */
const mergeGroup = items => {
    const [survivor, ...duplicates] = items;
    const combined = { ...survivor, archived: items.every(item => item.archived) };
    for (const field of INHERITED_ITEM_FIELDS) {
        combined[field] = items.find(item => item[field] !== null)?.[field] ?? null;
    }
    const isSurvivorChanged = Object.keys(combined).some(key => combined[key] !== survivor[key]);
    return [
        ...(isSurvivorChanged ? [combined] : []),
        ...duplicates.map(item => ({ ...item, mergedIntoId: survivor.id })),
    ];
};

/** Merges live items that have the same name into the one with the lowest id. */
const mergeSameNameItems = async transaction => {
    // The lookup sorts by name, then id.
    const { liveItems } = await loadItemLookup(transaction);
    const changedItems = groupByName(liveItems)
        .filter(items => items.length > 1)
        .flatMap(mergeGroup);
    if (changedItems.length > 0) {
        await writeAutomaticChanges(transaction, ITEMS_TABLE, changedItems);
        await refreshSaleItemNames(transaction);
    }
};

/** Brings back the items that one device deleted while another recorded a sale of them. */
const restoreItemsInUse = async transaction => {
    const items = await listDeletedItemsInUse(transaction);
    const restoredItems = items.map(item => ({ ...item, deleted: false }));
    await writeAutomaticChanges(transaction, ITEMS_TABLE, restoredItems);
};

/** Resolves the conflicts between pulled items and this device's records. */
export const reconcileItems = async transaction => {
    await restoreItemsInUse(transaction);
    await mergeSameNameItems(transaction);
};

/** Makes each of `orderIds` count once, after devices imported it from different files. */
export const reconcileOrders = async (transaction, orderIds) => {
    const context = {
        transaction,
        items: await createItemResolver(transaction),
        now: transaction.now,
    };
    for (let offset = 0; offset < orderIds.length; offset += ORDERS_PER_CHUNK) {
        await joinSplitOrders(context, orderIds.slice(offset, offset + ORDERS_PER_CHUNK));
    }
};

/** Makes untouched first-run settings a change, so that a later device adopts their currency. */
export const publishDefaultSettings = async transaction => {
    const settings = await getSettings(transaction);
    if (settings.updatedAt === EPOCH) {
        await writeAutomaticChanges(transaction, SETTINGS_TABLE, [settings]);
    }
};
