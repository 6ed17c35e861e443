import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../../Config/limits";
import { Decimal } from "../../Domain/Money/money";
import { formatCents, formatQuantity, MAX_CENTS, ONE_UNIT } from "./values/cents";
import { shortenText } from "./values/shortenText";

// A draft is a record that is not yet linked to an item. It has the whole `title` and the `sku` in
// place of the item's fields, `time` and `precision` from `parseDate`, and a null `unitCost` where
// the file gives none. Its money is in the stored form.

export const CREDIT_TITLES = { fees: "Fee credit", shipping: "Shipping credit" };

const ZERO = formatCents(0);

const createDraft = (id, recordType, source, money) => {
    const { title, note = "", customer = "", channel } = source;
    const isShortened = shortenText(title, MAX_NAME_LENGTH) !== title;
    return {
        id,
        recordType,
        time: source.time,
        precision: source.precision,
        title,
        sku: source.sku ?? "",
        quantity: money.quantity,
        unitPrice: money.unitPrice,
        unitCost: money.unitCost,
        fees: money.fees,
        shipping: money.shipping,
        customer: shortenText(customer, MAX_NAME_LENGTH) || null,
        channel: shortenText(channel, MAX_NAME_LENGTH) || null,
        note: shortenText(isShortened ? `${title}\n${note}`.trim() : note, MAX_NOTE_LENGTH) || null,
        orderId: source.orderId,
    };
};

/** Returns a refund or expense (`chargeType`) for negative `netCents`, else income. */
export const createAmountDraft = (id, chargeType, source, netCents) =>
    createDraft(id, netCents > 0 ? "income" : chargeType, source, {
        quantity: "1",
        unitPrice: formatCents(Math.max(netCents, 0)),
        unitCost: ZERO,
        fees: formatCents(Math.max(-netCents, 0)),
        shipping: ZERO,
    });

/** A fractional quantity can leave part of a cent, which is kept so that profit stays exact. */
const formatMillicents = millicents =>
    millicents % ONE_UNIT === 0
        ? formatCents(millicents / ONE_UNIT)
        : new Decimal(millicents).dividedBy(100 * ONE_UNIT).toFixed();

/**
 * Returns the sale for one line, followed by an income draft when its fees or shipping are below 0.
 * `revenue` (the line total) and `fees` are in thousandths of a cent; `quantity` is in thousandths
 * and the rest in cents. The unit price is rounded up, and the excess is added to the fees.
 */
export const createSaleDrafts = (id, source, { quantity, revenue, fees, shipping, unitCost }) => {
    const unitPrice = Math.max(0, Math.ceil(revenue / quantity));
    const totalFees = fees + unitPrice * quantity - revenue;
    const feeCredit = Math.max(0, Math.ceil(-totalFees / ONE_UNIT));
    const sale = createDraft(id, "sale", source, {
        quantity: formatQuantity(quantity),
        unitPrice: formatCents(unitPrice),
        unitCost: unitCost === null ? null : formatCents(unitCost),
        fees: formatMillicents(totalFees + feeCredit * ONE_UNIT),
        shipping: formatCents(Math.max(shipping, 0)),
    });
    const credit = feeCredit + Math.max(-shipping, 0);
    if (credit === 0) {
        return [sale];
    }
    const title = feeCredit > 0 ? CREDIT_TITLES.fees : CREDIT_TITLES.shipping;
    const creditSource = { ...source, title, sku: "", note: source.title };
    return [sale, { ...createAmountDraft(`${id}+`, "expense", creditSource, credit), saleId: id }];
};

/** Tells whether a line's amount or total cost, both in cents, is past the limit of a record. */
export const exceedsRecordLimit = ({ quantity, revenue, fees, shipping, unitCost }) => {
    const unitCount = quantity / ONE_UNIT;
    const totalCost = unitCount * (unitCost ?? 0) + Math.abs(fees) + Math.abs(shipping);
    return (
        Math.abs(revenue) + unitCount > MAX_CENTS + 1 ||
        totalCost - Math.min(revenue, 0) > MAX_CENTS
    );
};
