import { calculateFee } from "../../../Domain/Money/money";
import { createAmountDraft, createSaleDrafts, exceedsRecordLimit } from "../drafts";
import { FAILURE_REASONS } from "../reasons";
import { formatCents, multiplyCents, ONE_UNIT, toCents, toMillicents } from "../values/cents";
import { formatBase32, hashText } from "../values/hashText";

const AMOUNT_TYPES = ["refund", "expense", "income"];

/** Returns the factor that converts the row's money into the seller's currency. */
const readExchangeRate = row => {
    if (row.mapping.isAcceptedCurrency(row.getCurrencyMark())) {
        return 1;
    }
    const rate = row.getDecimal("exchangeRate");
    if (!(Number(rate) > 0)) {
        row.failCurrency();
    }
    return rate ?? 1;
};

/** Returns the thousandths of a cent that rounding drops from the fees of a layout that has them. */
const readFeeRemainder = row => {
    const fees = row.mapping.layout.hasExactFees ? row.getDecimal("fees") : null;
    return fees === null ? 0 : toMillicents(fees) - toCents(fees) * ONE_UNIT;
};

/** Returns the argument of `createSaleDrafts`. `isSale` false allows a row without a price. */
const readMoney = (row, channel, isSale) => {
    const { mapping } = row;
    const rate = readExchangeRate(row);
    const convert = cents => (cents === null ? null : multiplyCents(cents, rate));
    const readCharge = role =>
        convert(row.getCents(role)) * (mapping.negatedRoles.includes(role) ? -1 : 1);

    const quantity = row.getQuantity();
    const unitPrice = convert(row.getOptionalCents("price"));
    const lineTotal = unitPrice === null ? convert(row.getOptionalCents("lineTotal")) : null;
    if (isSale && unitPrice === null && lineTotal === null) {
        row.fail(
            FAILURE_REASONS.missingPrice,
            row.getColumns("price").length ? "price" : "lineTotal",
        );
    }
    const goods = unitPrice === null ? (lineTotal ?? 0) * ONE_UNIT : unitPrice * quantity;
    const revenue = goods - Math.abs(convert(row.getCents("discount"))) * ONE_UNIT;

    const preset = isSale && mapping.findFeePreset(channel);
    const fees = preset
        ? toCents(calculateFee(formatCents(Math.max(0, Math.round(revenue / ONE_UNIT))), preset))
        : readCharge("fees");

    // A line's cost is rounded down to a unit cost, and the remainder is added to the fees.
    const givenCost = convert(row.getCost());
    const lineCost = givenCost === null ? convert(row.getCost("lineCost")) : null;
    const unitCost = lineCost === null ? givenCost : Math.floor((lineCost * ONE_UNIT) / quantity);
    const costRemainder = lineCost === null ? 0 : lineCost * ONE_UNIT - unitCost * quantity;

    const shipping = readCharge("shipping");
    if (exceedsRecordLimit({ quantity, revenue: revenue / ONE_UNIT, fees, shipping, unitCost })) {
        row.fail(FAILURE_REASONS.excessAmount, unitPrice === null ? "lineTotal" : "price");
    }
    const exactFees = fees * ONE_UNIT + readFeeRemainder(row) + costRemainder;
    return { quantity, revenue, fees: exactFees, shipping, unitCost };
};

/** A sheet may give the amount of a refund or expense as its price, with either sign. */
const calculateNet = (recordType, { quantity, revenue, fees, shipping, unitCost }) => {
    const signedRevenue = recordType === "income" ? revenue : -Math.abs(revenue);
    const cost = recordType === "refund" ? 0 : quantity * (unitCost ?? 0);
    return Math.round((signedRevenue - fees - cost) / ONE_UNIT) - shipping;
};

/**
 * Returns the drafts of one row of a seller's own sheet, or null when `row.failure` is set.
 * `countOccurrence` tells rows with the same content apart.
 */
export const readSheetRow = (row, countOccurrence) => {
    row.validateCellCount();
    const date = row.getDate();
    const title = row.getTitle();
    if (title === "") {
        row.fail(FAILURE_REASONS.missingItem, "item");
    }
    const typeText = row.getText("type").toLowerCase();
    const recordType = AMOUNT_TYPES.includes(typeText) ? typeText : "sale";
    const channel = row.getText("channel");
    const money = readMoney(row, channel, recordType === "sale");
    if (row.failure) {
        return null;
    }

    const source = {
        time: date.time,
        precision: date.precision,
        title,
        sku: row.getText("sku"),
        customer: row.getText("customer"),
        channel,
        note: row.getText("note"),
        orderId: row.getOrderId(),
    };
    const amount = recordType === "sale" ? money.revenue : calculateNet(recordType, money);
    const content = `${recordType}|${title}|${money.quantity}|${amount}|${source.customer}|${channel}|${source.orderId}`;
    // The counter keeps every key, and `join` makes one string where `+` would keep all its parts.
    const id = countOccurrence([formatBase32(date.wallTime / 1000), hashText(content)].join("-"));
    return recordType === "sale"
        ? createSaleDrafts(id, source, money)
        : [createAmountDraft(id, recordType, source, amount)];
};
