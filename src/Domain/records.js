import { nanoid } from "nanoid";

export const RECORD_TYPE_LABELS = {
    sale: "Sale",
    refund: "Refund",
    expense: "Expense",
    income: "Income",
};

/** The `updatedAt` of a version that any edit must beat: imported records and default settings. */
export const EPOCH = new Date(0).toISOString();

/** Returns a whole sale record; `fields` needs at least `soldAt`, `createdAt` and `itemName`. */
export const createSale = fields => ({
    id: fields.id ?? nanoid(),
    recordType: "sale",
    itemId: null,
    quantity: "1",
    unitPrice: "0.00",
    unitCost: "0.00",
    fees: "0.00",
    shipping: "0.00",
    customer: null,
    channel: null,
    note: null,
    orderId: null,
    sourceRowKeys: null,
    isCostMissing: false,
    deleted: false,
    ...fields,
});

/** Returns a whole item record; `fields` needs at least `name`. */
export const createItem = fields => ({
    id: fields.id ?? nanoid(),
    sku: null,
    defaultPrice: null,
    defaultCost: null,
    archived: false,
    mergedIntoId: null,
    deleted: false,
    ...fields,
});

/** Whether the `itemName` of `recordType` names an item; that of an expense or income does not. */
export const isItemRecordType = recordType => recordType === "sale" || recordType === "refund";

/** Returns the field that holds the single amount of a refund, an expense or income. */
export const getAmountField = recordType => (recordType === "income" ? "unitPrice" : "fees");

/** Returns the name of a sale from an export without item names. Such a name makes no item. */
export const formatOrderTitle = (channel, orderId) => `${channel} order ${orderId ?? ""}`.trim();
