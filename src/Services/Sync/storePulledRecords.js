import { findSplitOrderIds } from "../../Database/Import/importLookups";
import { refreshSaleItemNames } from "../../Database/itemsRepository";
import { applyRemoteRecords } from "../../Database/recordWriter";
import { compareWithStoredVersions } from "../../Database/Sync/changesRepository";
import {
    addUnconfirmedRecords,
    confirmRecords,
} from "../../Database/Sync/unconfirmedRecordsRepository";
import { ITEMS_TABLE, SALES_TABLE } from "../../Database/tables";

/**
 * Merges one decoded page and returns `{hasChangedItems, splitOrderIds}`. With `needsConfirmation`,
 * it tracks which versions have arrived only through `transportName`.
 */
export const storePulledRecords = async (transaction, recordsByTable, options) => {
    const { transportName, needsConfirmation } = options;
    const storedRecordsByTable = new Map();

    for (const [table, records] of recordsByTable) {
        if (records.length === 0) {
            continue;
        }
        const { laterRecords, equalRecords } = await compareWithStoredVersions(
            transaction,
            table,
            records,
        );
        await applyRemoteRecords(transaction, table, laterRecords);
        storedRecordsByTable.set(table, laterRecords);
        if (needsConfirmation) {
            await confirmRecords(transaction, table, equalRecords, transportName);
            await addUnconfirmedRecords(transaction, table, laterRecords, transportName);
        }
    }

    const hasChangedItems = storedRecordsByTable.get(ITEMS_TABLE)?.length > 0;
    const sales = storedRecordsByTable.get(SALES_TABLE) ?? [];
    const saleIds = sales.map(sale => sale.id);
    if (hasChangedItems || saleIds.length > 0) {
        await refreshSaleItemNames(transaction, hasChangedItems ? null : saleIds);
    }
    const orderIds = sales.map(sale => sale.orderId).filter(Boolean);
    const splitOrderIds = orderIds.length > 0 ? await findSplitOrderIds(transaction, orderIds) : [];
    return { hasChangedItems, splitOrderIds };
};
