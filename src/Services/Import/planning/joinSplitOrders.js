import { getRecordsByOrderIds } from "../../../Database/Import/importLookups";
import { writeAutomaticChanges } from "../../../Database/recordWriter";
import { SALES_TABLE } from "../../../Database/tables";
import { formatOrderTitle } from "../../../Domain/records";
import { findLayout } from "../layouts";
import { buildOrderDrafts } from "../orders/buildOrderDrafts";
import { mergeOrder } from "../orders/mergeOrder";
import { deriveOrderId, isRebuiltRecord, isRecordOfOrder } from "../orders/orderRecords";
import { selectEntries } from "../orders/selectEntries";
import {
    createRemovedRecord,
    loadStoredEntries,
    parseEntries,
    SHEET_SOURCE,
} from "../orders/storedEntries";
import { applyWrite, createOrderRecord, isRecordChanged } from "./orderWrites";

const listEntries = records => [...loadStoredEntries(records).values()];

/** Returns the `{id, channel, orderId}` of each marketplace order that `records` belong to. */
const listOrders = records => {
    const ordersById = new Map();
    for (const record of records) {
        const channel = findLayout(parseEntries(record)[0]?.source)?.channel;
        if (channel) {
            const id = deriveOrderId(channel, record.orderId);
            ordersById.set(id, { id, channel, orderId: record.orderId });
        }
    }
    return [...ordersById.values()];
};

/** A later release may have more layouts, whose rank this one cannot tell. */
const isKnownEntry = ({ source }) => source === SHEET_SOURCE || findLayout(source) !== null;

const isRefundWithoutItem = ({ recordType, itemName, channel, orderId }) =>
    recordType === "refund" && itemName === formatOrderTitle(channel, orderId);

/** Returns the changes that give `order` the records of one device that imported all its files. */
const joinOrder = (order, records, context) => {
    const entries = listEntries(records);
    if (!entries.every(isKnownEntry)) {
        return [];
    }
    const draftIds = buildOrderDrafts(order, selectEntries(entries)).map(draft => draft.id);
    const absorbedRecords = records.filter(({ id, deleted }) => !deleted && !draftIds.includes(id));
    if (absorbedRecords.length === 0 && !records.some(isRefundWithoutItem)) {
        return [];
    }
    const keptRecords = records.filter(record => !absorbedRecords.includes(record));

    // Each side is merged with the other's entries, so that the seller's edits of both survive.
    const mergeInto = (storedRecords, otherRecords) =>
        mergeOrder({ ...order, entries: listEntries(otherRecords) }, storedRecords, () => false);
    const absorbedMerge = mergeInto(absorbedRecords, keptRecords);
    const keptMerge = mergeInto(keptRecords, absorbedRecords);

    const changedRecords = keptMerge.writes.flatMap(write => {
        const absorbedWrite = absorbedMerge.writes.find(({ draft }) => draft.id === write.draft.id);
        const built = createOrderRecord(keptMerge, write, context);
        const next = absorbedWrite ? applyWrite(absorbedMerge, absorbedWrite, built) : built;
        const record = applyWrite(keptMerge, write, next);
        return isRecordChanged(record, write.stored) ? [record] : [];
    });
    return [...changedRecords, ...absorbedRecords.map(createRemovedRecord)];
};

/**
 * Two devices can import one order from different files before they sync, which leaves it with the
 * records of both. Rebuilds each such order among `orderIds` from all of its entries.
 */
export const joinSplitOrders = async (context, orderIds) => {
    if (orderIds.length === 0) {
        return;
    }
    const { transaction } = context;
    const records = (await getRecordsByOrderIds(transaction, orderIds)).filter(isRebuiltRecord);
    const changedRecords = listOrders(records).flatMap(order => {
        const orderRecords = records.filter(record => isRecordOfOrder(record, order));
        return joinOrder(order, orderRecords, context);
    });
    await writeAutomaticChanges(transaction, SALES_TABLE, changedRecords);
};
