import { multiplyCents, ONE_UNIT } from "../values/cents";

// A layout's `readRow(row, order)` returns `skipRow(reason)` or a list of entries. Every entry has
// an `amount` in cents, signed by its effect on the seller's profit.

export const skipRow = reason => ({ skipReason: reason });

/**
 * One sold line. `revenue` is the line total; `fees` and `shipping` are the seller's own costs.
 * Whatever `fields` leaves out is read from the row's standard roles.
 */
export const createLine = (row, { revenue, ...fields }) => ({
    kind: "line",
    amount: revenue,
    title: fields.title ?? row.getTitle(),
    sku: row.getText("sku"),
    quantity: fields.quantity ?? row.getQuantity(),
    fees: fields.fees ?? row.getCents("fees"),
    shipping: fields.shipping ?? row.getCents("shipping"),
    unitCost: "unitCost" in fields ? fields.unitCost : row.getCost(),
    customer: fields.customer ?? row.getText("customer"),
    note: fields.note ?? row.getText("note"),
});

/** Returns quantity × the row's price per unit. */
export const calculateGoodsTotal = row =>
    multiplyCents(row.getPrice(), row.getQuantity() / ONE_UNIT);

const defineEntry =
    kind =>
    (amount, details = {}) => ({ kind, amount, ...details });

// `details` may hold the `title`, `sku`, `customer` and `note` of a record that the entry makes.

/** An order-level change of revenue, such as a discount or the tax that a ledger takes back. */
export const createAdjustment = defineEntry("adjustment");

/** An order-level part of the selling fees, which other layouts give on the order's lines. */
export const createCommission = defineEntry("commission");

/** A later charge or credit, such as an ad fee. Without a sale it is an expense or income. */
export const createFee = defineEntry("fee");

/** A label, or the credit for one. Without a sale it is an expense or income. */
export const createLabel = defineEntry("label");

export const createRefund = defineEntry("refund");

/** A credit that reduces the order's refund, such as returned tax. */
export const createRefundCredit = defineEntry("refundCredit");

/** An expense or income that is a record of its own even when its order has a sale. */
export const createStandalone = defineEntry("standalone");
