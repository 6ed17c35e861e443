import { Decimal, toMoneyText } from "../../../Domain/Money/money";

const addDifference = (storedValue, baseValue, nextValue) => {
    if (storedValue === baseValue) {
        return nextValue;
    }
    return toMoneyText(Decimal.max(0, new Decimal(storedValue).plus(nextValue).minus(baseValue)));
};

/**
 * Three-way merge of one record. `base` is the draft as earlier imports gave it, `stored` the record
 * with the seller's edits, and `next` the record as all files give it now. Edits are kept and a new
 * charge is added to them. With `isMoneyReplaced`, a better file's money replaces the old money.
 */
export const applyDraft = ({ base, stored, next, nextTitle, isMoneyReplaced }) => {
    const isSameRecord = stored.id === next.id;
    const keepEdit = (field, baseValue = base[field]) =>
        stored[field] === baseValue ? next[field] : stored[field];
    // A ledger may lack the note or customer that another file gave for the same item.
    const keepText = field => keepEdit(field) ?? (stored.itemId === null ? null : stored[field]);
    const mergeCharge = field =>
        isMoneyReplaced && Number(next[field]) > 0
            ? next[field]
            : addDifference(stored[field], base[field], next[field]);

    const isLinkedLater = stored.itemId === null && next.itemId !== null;
    const itemSource = base.title === nextTitle && !isLinkedLater ? stored : next;
    const keepsCost = !stored.isCostMissing && (isSameRecord || base.quantity === next.quantity);
    const costSource = keepsCost ? stored : next;
    return {
        ...next,
        itemId: itemSource.itemId,
        itemName: itemSource.itemName,
        unitCost: costSource.unitCost,
        isCostMissing: costSource.isCostMissing,
        soldAt: keepEdit("soldAt", new Date(base.time).toISOString()),
        quantity: isSameRecord && !isMoneyReplaced ? keepEdit("quantity") : next.quantity,
        unitPrice: isSameRecord && !isMoneyReplaced ? keepEdit("unitPrice") : next.unitPrice,
        fees: mergeCharge("fees"),
        shipping: mergeCharge("shipping"),
        customer: keepText("customer"),
        channel: stored.channel,
        note: keepText("note"),
        createdAt: stored.createdAt,
    };
};
