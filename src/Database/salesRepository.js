import { createItem, formatOrderTitle, isItemRecordType } from "../Domain/records";
import { loadItemFinder } from "./itemsRepository";
import { getRecordsByIds } from "./recordReader";
import { updateRecords, writeChanges } from "./recordWriter";
import { ITEMS_TABLE, SALES_TABLE } from "./tables";

export const getSale = async (executor, id) =>
    (await getRecordsByIds(executor, SALES_TABLE, [id]))[0] ?? null;

const createItemFromSale = sale =>
    createItem({
        name: sale.itemName,
        defaultPrice: sale.unitPrice,
        defaultCost: sale.isCostMissing ? null : sale.unitCost,
    });

/**
 * Adds or replaces whole `sales`, linking sales and refunds to items by name. A sale of an unknown
 * item creates it, with the sale's price and cost as its defaults.
 */
export const saveSales = async (transaction, sales) => {
    const findItem = await loadItemFinder(
        transaction,
        sales.map(sale => sale.itemName),
    );
    const newItemsByKey = new Map();

    const findOrCreateItem = sale => {
        if (!isItemRecordType(sale.recordType)) {
            return null;
        }
        const nameKey = SALES_TABLE.derivedColumns.itemKey(sale);
        const item = findItem(sale.itemName) ?? newItemsByKey.get(nameKey);
        const isNamedAfterOrder = sale.itemName === formatOrderTitle(sale.channel, sale.orderId);
        if (item || sale.recordType === "refund" || isNamedAfterOrder) {
            return item;
        }
        newItemsByKey.set(nameKey, createItemFromSale(sale));
        return newItemsByKey.get(nameKey);
    };

    const linkedSales = sales.map(sale => {
        const item = findOrCreateItem(sale);
        return { ...sale, itemId: item?.id ?? null, itemName: item?.name ?? sale.itemName };
    });
    await writeChanges(transaction, ITEMS_TABLE, [...newItemsByKey.values()]);
    await writeChanges(transaction, SALES_TABLE, linkedSales);
};

/** Soft-deletes the records `ids`, or with `deleted` false brings them back. */
export const setSalesDeleted = (transaction, ids, deleted) =>
    updateRecords(transaction, SALES_TABLE, ids, { deleted });

export const setSalesChannel = (transaction, ids, channel) =>
    updateRecords(transaction, SALES_TABLE, ids, { channel });

/** Removes the cost of goods from the sale `id`, whose item came back and can be sold again. */
export const clearSaleCost = (transaction, id) =>
    updateRecords(transaction, SALES_TABLE, [id], { unitCost: "0.00", isCostMissing: false });
