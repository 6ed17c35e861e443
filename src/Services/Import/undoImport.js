import {
    getUndoChunk,
    listUndoChunkIds,
    markImportUndone,
} from "../../Database/Import/importHistoryRepository";
import { findUsedItemIds } from "../../Database/Import/importLookups";
import { refreshSaleItemNames } from "../../Database/itemsRepository";
import { getRecordsByIds } from "../../Database/recordReader";
import { writeChanges } from "../../Database/recordWriter";
import { ITEMS_TABLE, SALES_TABLE } from "../../Database/tables";
import { createScheduler } from "./createScheduler";
import { createRemovedRecord } from "./orders/storedEntries";

/**
 * Puts back the records that `table`'s chunks replaced, and removes those that they added.
 * A record that the seller has deleted since stays deleted.
 */
const revertChunks = async (transaction, table, removeRecord, scheduler) => {
    const restoredIds = [];
    const chunkIds = await listUndoChunkIds(transaction, table);
    await scheduler.forEachChunk(chunkIds, 1, async ([chunkId]) => {
        const { ids, versions, previousRecords } = await getUndoChunk(transaction, chunkId);
        const previousById = new Map(previousRecords.map(record => [record.id, record]));
        const revertRecord = record => {
            const isDeletedSince = record.deleted && record.updatedAt !== versions[record.id];
            return isDeletedSince ? null : (previousById.get(record.id) ?? removeRecord(record));
        };
        const records = await getRecordsByIds(transaction, table, ids);
        await writeChanges(transaction, table, records.map(revertRecord).filter(Boolean));
        restoredIds.push(...previousById.keys());
    });
    return restoredIds;
};

/** Undoes the import `importId`, which must be the latest that changed anything. */
export const undoImport = (database, importId) =>
    database.transaction(async transaction => {
        const scheduler = createScheduler();
        const restoredIds = await revertChunks(
            transaction,
            SALES_TABLE,
            createRemovedRecord,
            scheduler,
        );

        // An item that the import added stays if the seller has used it since.
        const usedItemIds = new Set(await findUsedItemIds(transaction));
        const removeItem = item => (usedItemIds.has(item.id) ? null : { ...item, deleted: true });
        const restoredItemIds = await revertChunks(transaction, ITEMS_TABLE, removeItem, scheduler);

        await refreshSaleItemNames(transaction, restoredItemIds.length > 0 ? null : restoredIds);
        await markImportUndone(transaction, importId);
    });
