import { MAX_NAME_LENGTH, MAX_RECORD_MONEY } from "../../../Config/limits";
import { formatInstant } from "../../../Domain/Dates/isoText";
import { EPOCH, formatOrderTitle } from "../../../Domain/records";
import { shortenText } from "../values/shortenText";

const linkItem = (draft, items) => {
    const { recordType, title, sku, channel, orderId } = draft;
    if (recordType === "refund") {
        return items.findItem(title);
    }
    if (recordType !== "sale" || (channel && title === formatOrderTitle(channel, orderId))) {
        return null;
    }
    return items.findItem(title) ?? items.addItem(title, { sku });
};

/** A default cost that would take the record past its limit is left for the seller to enter. */
const findDefaultCost = (draft, items) => {
    const cost = items.findCost(draft.title, draft.sku);
    return Number(cost) * Number(draft.quantity) <= MAX_RECORD_MONEY ? cost : null;
};

/** Turns `draft` into a whole record. A sale of an unknown item adds it to `items`. */
export const createRecord = (draft, sourceRowKeys, { items, now }) => {
    const item = linkItem(draft, items);
    const unitCost = draft.unitCost ?? findDefaultCost(draft, items);
    return {
        id: draft.id,
        recordType: draft.recordType,
        soldAt: formatInstant(draft.time),
        itemId: item?.id ?? null,
        itemName: item?.name ?? shortenText(draft.title, MAX_NAME_LENGTH),
        quantity: draft.quantity,
        unitPrice: draft.unitPrice,
        unitCost: unitCost ?? "0.00",
        fees: draft.fees,
        shipping: draft.shipping,
        customer: draft.customer,
        channel: draft.channel,
        note: draft.note,
        orderId: draft.orderId,
        sourceRowKeys,
        isCostMissing: unitCost === null,
        createdAt: now,
        deleted: false,
        initialUpdatedAt: EPOCH,
    };
};
