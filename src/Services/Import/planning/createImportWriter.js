import { clearUndoData, saveUndoChunk } from "../../../Database/Import/importHistoryRepository";
import { summarizeLatestWrites } from "../../../Database/Import/importLookups";
import { writeChanges } from "../../../Database/recordWriter";
import { ITEMS_TABLE, SALES_TABLE } from "../../../Database/tables";
import { Decimal, fromScaledInteger } from "../../../Domain/Money/money";
import { createRemovedRecord } from "../orders/storedEntries";

/**
 * Buffers an import's changes; `flush` writes them, and the new items of the resolver `items`,
 * together with the data that undoes them. The first write drops the last import's undo data.
 */
export const createImportWriter = (transaction, items) => {
    const sales = { table: SALES_TABLE, records: [], previousRecords: [] };
    const changedItems = { table: ITEMS_TABLE, records: [], previousRecords: [] };
    let hasChanges = false;
    let amountScaled = new Decimal(0);
    let soldAtBounds = [];

    const bufferRecord = (buffer, record, previous) => {
        buffer.records.push(record);
        if (previous) {
            buffer.previousRecords.push(previous);
        }
    };

    const flushBuffer = async ({ table, records, previousRecords }) => {
        if (records.length === 0) {
            return;
        }
        if (!hasChanges) {
            hasChanges = true;
            await clearUndoData(transaction);
        }
        const chunk = records.splice(0);
        await writeChanges(transaction, table, chunk);
        const { versions, amount, first, last } = await summarizeLatestWrites(
            transaction,
            table,
            chunk.length,
        );
        const ids = chunk.map(record => record.id);
        await saveUndoChunk(transaction, table, {
            ids,
            versions,
            previousRecords: previousRecords.splice(0),
        });
        if (first) {
            const dates = [...soldAtBounds, first, last].sort();
            amountScaled = amountScaled.plus(amount);
            soldAtBounds = [dates[0], dates.at(-1)];
        }
    };

    return {
        putSale: (record, previous) => bufferRecord(sales, record, previous),
        putItem: (record, previous) => bufferRecord(changedItems, record, previous),
        removeSale: stored => bufferRecord(sales, createRemovedRecord(stored), stored),
        flush: async () => {
            changedItems.records.push(...items.newItems.splice(0));
            await flushBuffer(changedItems);
            await flushBuffer(sales);
        },
        /** Returns the total and the date span of the sales that the import added or changed. */
        getSalesSummary: () => ({
            salesAmount: fromScaledInteger(amountScaled),
            firstSoldAt: soldAtBounds[0] ?? null,
            lastSoldAt: soldAtBounds[1] ?? null,
        }),
        hasChanges: () => hasChanges,
    };
};
