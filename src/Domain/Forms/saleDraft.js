import { MAX_NOTE_LENGTH, MAX_RECORD_MONEY } from "../../Config/limits";
import {
    calculateAmount,
    calculateFee,
    calculateProfit,
    Decimal,
    toMoneyText,
} from "../Money/money";
import { createSale, getAmountField, isItemRecordType } from "../records";
import { cleanOptionalText, cleanText, foldText, formatInteger } from "../text";
import {
    collectErrors,
    findExcessTotal,
    isBlank,
    parseMoneyField,
    parseNumberField,
    validateLength,
    validateMoney,
    validateName,
    validateQuantity,
} from "./validation";

// A draft holds the editor's fields as typed. A refund, an expense or income uses `amount` in place
// of the quantity and the four money fields. `isFeeTyped` stops the channel's preset from filling fees.

const ZERO = "0.00";
const MONEY_FIELDS = ["unitPrice", "unitCost", "fees", "shipping"];
const EXCESS_MESSAGE = `The total can be at most ${formatInteger(MAX_RECORD_MONEY)}`;

const BLANK_DRAFT = {
    recordType: "sale",
    itemName: "",
    quantity: "1",
    unitPrice: "",
    unitCost: "",
    fees: "",
    shipping: "",
    amount: "",
    customer: null,
    channel: null,
    note: "",
    isFeeTyped: false,
    isCostMissing: false,
    hasItemReturned: false,
};

export const createDraft = fields => ({ ...BLANK_DRAFT, ...fields });

/** Returns the draft fields that picking `item` fills. */
export const getItemFields = item => ({
    itemName: item.name,
    unitPrice: item.defaultPrice ?? "",
    unitCost: item.defaultCost ?? "",
});

export const findFeePreset = (channels, name) =>
    (name && channels.find(channel => foldText(channel.name) === foldText(name))) || null;

const readMoney = text => (validateMoney(text) ? null : parseMoneyField(text)) ?? ZERO;

/** Returns the draft's quantity and money as stored text; a blank or invalid field counts as 0. */
export const readDraftMoney = draft => {
    if (draft.recordType !== "sale") {
        const zeroes = Object.fromEntries(MONEY_FIELDS.map(field => [field, ZERO]));
        return {
            ...zeroes,
            quantity: "1",
            [getAmountField(draft.recordType)]: readMoney(draft.amount),
        };
    }
    return {
        ...Object.fromEntries(MONEY_FIELDS.map(field => [field, readMoney(draft[field])])),
        quantity: validateQuantity(draft.quantity) ? "0" : parseNumberField(draft.quantity),
    };
};

const convertZeroToBlank = money => (new Decimal(money).isZero() ? "" : money);

/** Returns the text that the preset of the draft's channel puts in the fees field. */
export const getPresetFees = (draft, channels) => {
    const preset = findFeePreset(channels, draft.channel);
    return preset
        ? convertZeroToBlank(calculateFee(calculateAmount(readDraftMoney(draft)), preset))
        : "";
};

/** Returns the draft that edits `sale`. Fees that differ from the preset count as typed. */
export const createDraftFromSale = (sale, channels) => {
    const moneyFields =
        sale.recordType === "sale"
            ? {
                  quantity: sale.quantity,
                  unitPrice: sale.unitPrice,
                  unitCost: convertZeroToBlank(sale.unitCost),
                  fees: convertZeroToBlank(toMoneyText(sale.fees)),
                  shipping: convertZeroToBlank(sale.shipping),
              }
            : { amount: toMoneyText(calculateProfit(sale).abs()) };
    const draft = createDraft({
        ...moneyFields,
        recordType: sale.recordType,
        soldAt: new Date(sale.soldAt),
        itemName: sale.itemName,
        customer: sale.customer,
        channel: sale.channel,
        note: sale.note ?? "",
        isCostMissing: sale.isCostMissing,
    });
    return { ...draft, isFeeTyped: draft.fees !== getPresetFees(draft, channels) };
};

/** Returns the draft of a full refund of `sale`, which keeps its item, channel and customer. */
export const createRefundDraft = (sale, soldAt) =>
    createDraft({
        recordType: "refund",
        soldAt,
        itemName: sale.itemName,
        amount: toMoneyText(calculateAmount(sale)),
        customer: sale.customer,
        channel: sale.channel,
    });

const validateSaleMoney = draft => {
    const errors = collectErrors({
        quantity: validateQuantity(draft.quantity),
        ...Object.fromEntries(MONEY_FIELDS.map(field => [field, validateMoney(draft[field])])),
        ...(isBlank(draft.unitPrice) && { unitPrice: "Enter a price" }),
    });
    const excessField = { amount: "unitPrice", cost: "unitCost" }[
        findExcessTotal(readDraftMoney(draft))
    ];
    return excessField ? { [excessField]: EXCESS_MESSAGE, ...errors } : errors;
};

/** Returns `{fieldName: message}` for the invalid fields of `draft`. */
export const validateDraft = draft => {
    const requiredMessage = isItemRecordType(draft.recordType) ? "Choose an item" : "Choose a name";
    return collectErrors({
        itemName: validateName(draft.itemName, requiredMessage),
        ...(draft.recordType === "sale"
            ? validateSaleMoney(draft)
            : { amount: isBlank(draft.amount) ? "Enter an amount" : validateMoney(draft.amount) }),
        note: validateLength(draft.note, MAX_NOTE_LENGTH),
    });
};

/** An import can store fees below a cent. The draft shows them rounded, which is no edit. */
const readFees = (draft, original) => {
    const { fees } = readDraftMoney(draft);
    return original && toMoneyText(original.fees) === fees ? original.fees : fees;
};

/** Returns the record for a valid `draft`: an edit of `original`, or else new as of `now`. */
export const createSaleFromDraft = (draft, { original, now }) =>
    createSale({
        createdAt: now,
        ...original,
        ...readDraftMoney(draft),
        fees: readFees(draft, original),
        recordType: draft.recordType,
        soldAt: draft.soldAt.toISOString(),
        itemName: cleanText(draft.itemName),
        customer: cleanOptionalText(draft.customer),
        channel: cleanOptionalText(draft.channel),
        note: cleanOptionalText(draft.note),
        isCostMissing: draft.isCostMissing && isBlank(draft.unitCost),
        deleted: false,
    });
