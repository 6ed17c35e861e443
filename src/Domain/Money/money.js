import BaseDecimal from "decimal.js";
import { MONEY_DECIMALS } from "../../Config/limits";

/** decimal.js with enough precision that sums and products of stored values are exact. */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });

/** Quantity has 3 decimals and money 2, so every product is a whole number at this scale. */
const SCALE = 100_000;

export const calculateAmount = ({ quantity, unitPrice }) => new Decimal(quantity).times(unitPrice);

export const calculateProfit = ({ quantity, unitPrice, unitCost, fees, shipping }) =>
    new Decimal(unitPrice).minus(unitCost).times(quantity).minus(fees).minus(shipping);

/** Returns the fees that a channel's preset charges on `amount`, as stored money text. */
export const calculateFee = (amount, { feePercent, feeFixed }) =>
    new Decimal(amount).isZero()
        ? toMoneyText(0)
        : toMoneyText(new Decimal(amount).times(feePercent).dividedBy(100).plus(feeFixed));

/** Returns profit as a whole percentage of `amount`, or null when `amount` is zero. */
export const calculateMarginPercent = ({ amount, profit }) => calculatePercent(profit, amount);

/** Returns the whole percentage by which `current` exceeds `previous`, or null from zero. */
export const calculateChangePercent = (current, previous) =>
    calculatePercent(new Decimal(current).minus(previous), new Decimal(previous).abs());

const calculatePercent = (part, whole) =>
    new Decimal(whole).isZero()
        ? null
        : Number(roundMoney(new Decimal(part).times(100).dividedBy(whole), 0));

/** A negative zero does not match. */
const PLAIN_TEXT_PATTERN = /^(?:-?[1-9]\d*|0|-0(?=\.0*[1-9]))(?:\.\d+)?$/;

/** Pads text that needs no rounding, which is far cheaper than decimal.js; otherwise null. */
const padExactText = (value, decimals) => {
    if (typeof value !== "string" || !PLAIN_TEXT_PATTERN.test(value)) {
        return null;
    }
    const markIndex = value.indexOf(".");
    if (markIndex === -1) {
        return decimals === 0 ? value : `${value}.${"0".repeat(decimals)}`;
    }
    const paddedLength = markIndex + 1 + decimals;
    return value.length <= paddedLength ? value.padEnd(paddedLength, "0") : null;
};

/** Rounds half up to `decimals` places. A value that rounds to zero has no minus sign. */
export const roundMoney = (value, decimals) =>
    padExactText(value, decimals) ?? new Decimal(value).toDecimalPlaces(decimals).toFixed(decimals);

/** Returns the stored form of a price, cost or fee, such as "12.50". */
export const toMoneyText = value => roundMoney(value, MONEY_DECIMALS);

/** Returns `value` × 100,000. Exact up to MAX_RECORD_MONEY, where a double errs by under 0.02. */
export const toScaledInteger = value => Math.round(Number(value) * SCALE);

/** Counts in thousandths and cents, whose product is at SCALE; decimal.js reads integers fastest. */
const toIntegerTerms = sale => ({
    quantity: Math.round(Number(sale.quantity) * 1000),
    unitPrice: Math.round(Number(sale.unitPrice) * 100),
    unitCost: Math.round(Number(sale.unitCost) * 100),
    fees: toScaledInteger(sale.fees),
    shipping: toScaledInteger(sale.shipping),
});

export const calculateScaledAmount = sale => calculateAmount(toIntegerTerms(sale)).toNumber();

export const calculateScaledProfit = sale => calculateProfit(toIntegerTerms(sale)).toNumber();

/**
 * Converts a scaled integer, or a sum of them read as text, to a decimal string. A double prints
 * any quotient of up to 15 digits exactly, which covers every single record.
 */
export const fromScaledInteger = scaled =>
    Math.abs(scaled) < 1e15
        ? String(scaled / SCALE)
        : new Decimal(scaled).dividedBy(SCALE).toFixed();
