import { foldText } from "../../../Domain/text";
import { hashText } from "../values/hashText";
import { hasEntries, isSale } from "./storedEntries";

/** Returns the prefix of the record ids of the order or standalone row that `key` identifies. */
export const deriveOrderId = (channel, key) => hashText(`${channel}|${key}`);

/** An imported record's id starts with its order's; another has the order's number and channel. */
export const isRecordOfOrder = (record, order) =>
    record.id.startsWith(order.id) ||
    (order.orderId !== null &&
        record.orderId === order.orderId &&
        foldText(record.channel ?? "") === foldText(order.channel));

/** Tells whether `mergeOrder` rebuilds `record`; a sheet's refunds, expenses and income stay apart. */
export const isRebuiltRecord = record => hasEntries(record) || (isSale(record) && !record.deleted);
