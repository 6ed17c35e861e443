import { findSplitOrderIds, getRecordsByOrderIds } from "../../../Database/Import/importLookups";
import { getRecordsByIds } from "../../../Database/recordReader";
import { SALES_TABLE } from "../../../Database/tables";
import { calculateProfit, Decimal, toMoneyText } from "../../../Domain/Money/money";
import { groupRows } from "../groupRows";
import { buildOrderDrafts } from "../orders/buildOrderDrafts";
import { createOrderReader } from "../orders/createOrderReader";
import { findRestatedRecords } from "../orders/findRestatedRecords";
import { mergeOrder } from "../orders/mergeOrder";
import { isRebuiltRecord, isRecordOfOrder } from "../orders/orderRecords";
import { selectEntries } from "../orders/selectEntries";
import { hasEntries, isSale, parseEntries } from "../orders/storedEntries";
import { SKIP_REASONS } from "../reasons";
import { formatCents, sumBy } from "../values/cents";
import { createDuplicateMatcher } from "./createDuplicateMatcher";
import { joinSplitOrders } from "./joinSplitOrders";
import { applyWrite, createOrderRecord, isRecordChanged } from "./orderWrites";

const ORDERS_PER_CHUNK = 25;

/** Returns the stored records of each of `orders`, deleted ones included. */
const loadStoredRecords = async (transaction, orders, fileDrafts) => {
    const orderIds = orders.map(order => order.orderId).filter(Boolean);
    const standaloneIds = orders.flatMap((order, index) =>
        order.orderId ? [] : fileDrafts[index].map(draft => draft.id),
    );
    const records = [
        ...(await getRecordsByOrderIds(transaction, orderIds)),
        ...(await getRecordsByIds(transaction, SALES_TABLE, standaloneIds)),
    ];
    return orders.map(order => records.filter(record => isRecordOfOrder(record, order)));
};

/** A ledger has its own refund rows for a cancelled order, so only this layout's orders are removed. */
const findCancelledRecords = (storedRecords, layout) => {
    const liveRecords = storedRecords.filter(record => !record.deleted);
    const isOwn = record =>
        hasEntries(record) && parseEntries(record).every(entry => entry.source === layout.id);
    return liveRecords.every(isOwn) ? liveRecords : [];
};

/** Imports a marketplace file. Returns `{ledgerCheck, cancelledCount}`; changes go to `writer`. */
export const planOrderImport = async (context, scheduler) => {
    const { transaction, table, mapping, report, writer } = context;
    const readOrder = createOrderReader(context);
    const matcher = createDuplicateMatcher(context, scheduler);
    // Entries already tell which marketplace rows are known.
    const isDuplicate = draft =>
        matcher.claimDuplicate(draft, record => record.isFromMarketplace === 0);

    const writeOrder = (merge, storedRecords) => {
        const versions = merge.writes.map(write => {
            const record = applyWrite(merge, write, createOrderRecord(merge, write, context));
            const previous = storedRecords.find(({ id }) => id === record.id);
            return { record, previous, isChanged: isRecordChanged(record, previous) };
        });
        // The sales share the order's money, so sync must take all of them from the same import.
        const hasChangedSale = versions.some(
            ({ record, isChanged }) => isSale(record) && isChanged,
        );
        for (const { record, previous, isChanged } of versions) {
            if (isChanged || (isSale(record) && hasChangedSale)) {
                writer.putSale(record, previous);
            }
        }
        merge.removedRecords.forEach(writer.removeSale);
    };

    let cancelledCount = 0;
    const importOrder = (order, orderRecords) => {
        const storedRecords = orderRecords.filter(isRebuiltRecord);
        if (order.isCancelled) {
            const records = findCancelledRecords(storedRecords, mapping.layout);
            records.forEach(writer.removeSale);
            cancelledCount += records.length > 0 ? 1 : 0;
            return;
        }
        const merge = mergeOrder(order, storedRecords, isDuplicate);
        cancelledCount += merge.hasLostLines ? 1 : 0;
        if (merge.addedRowIndexes.size > 0 || merge.hasLostLines) {
            findRestatedRecords(orderRecords, merge).forEach(writer.removeSale);
            writeOrder(merge, storedRecords);
        }
        for (const rowIndex of order.rowIndexes) {
            if (merge.addedRowIndexes.has(rowIndex)) {
                report.markAdded();
            } else {
                const { knownOrder, duplicate } = SKIP_REASONS;
                report.markSkipped(
                    rowIndex,
                    merge.supersededRowIndexes.has(rowIndex) ? knownOrder : duplicate,
                );
            }
        }
    };

    scheduler.startPhase(0.05);
    const groups = await groupRows(table, mapping, scheduler);

    const isLedger = Boolean(mapping.layout.readLedgerNet);
    let fileNet = 0;
    let fileProfit = new Decimal(0);
    scheduler.startPhase(1);
    await scheduler.forEachChunk(groups, ORDERS_PER_CHUNK, async chunk => {
        const orders = chunk.map(readOrder);
        const fileDrafts = orders.map(order =>
            buildOrderDrafts(order, selectEntries(order.entries)),
        );
        fileNet += sumBy(orders, order => order.ledgerNet);
        for (const draft of isLedger ? fileDrafts.flat() : []) {
            fileProfit = fileProfit.plus(calculateProfit({ ...draft, unitCost: 0 }));
        }
        await matcher.loadDays(fileDrafts.flat());
        const orderIds = orders.map(order => order.orderId).filter(Boolean);
        await joinSplitOrders(context, await findSplitOrderIds(transaction, orderIds));
        const storedRecords = await loadStoredRecords(transaction, orders, fileDrafts);
        orders.forEach((order, index) => importOrder(order, storedRecords[index]));
        await writer.flush();
    });

    const ledgerCheck = { fileNet: formatCents(fileNet), importedProfit: toMoneyText(fileProfit) };
    return { ledgerCheck: isLedger ? ledgerCheck : null, cancelledCount };
};
