import { MAX_RECORD_MONEY, MONEY_DECIMALS, QUANTITY_DECIMALS } from "../../../Config/limits";
import { Decimal } from "../../../Domain/Money/money";

// The import computes in whole numbers: money in cents and quantity in thousandths of a unit.

export const MAX_CENTS = MAX_RECORD_MONEY * 100;
export const ONE_UNIT = 10 ** QUANTITY_DECIMALS;

const roundToInteger = decimal => decimal.toDecimalPlaces(0).toNumber() + 0;

const scaleDecimalText = (text, decimals) => {
    const markIndex = text.indexOf(".");
    const needsRounding = markIndex !== -1 && text.length - markIndex - 1 > decimals;
    return needsRounding
        ? roundToInteger(new Decimal(text).times(10 ** decimals))
        : Math.round(Number(text) * 10 ** decimals);
};

/** Converts a plain decimal string to cents, rounding half up. */
export const toCents = text => scaleDecimalText(text, MONEY_DECIMALS);

export const toMillicents = text => scaleDecimalText(text, MONEY_DECIMALS + QUANTITY_DECIMALS);

export const toThousandths = text => scaleDecimalText(text, QUANTITY_DECIMALS);

/** Returns the stored form of whole `cents`, such as "12.50". */
export const formatCents = cents => {
    const magnitude = Math.abs(cents);
    const fraction = magnitude % 100;
    return `${cents < 0 ? "-" : ""}${(magnitude - fraction) / 100}${fraction < 10 ? ".0" : "."}${fraction}`;
};

export const formatQuantity = thousandths => String(thousandths / ONE_UNIT);

/** Returns `cents` × `factor`, a number or a decimal string, rounded half up. */
export const multiplyCents = (cents, factor) =>
    Number.isInteger(factor) ? cents * factor : roundToInteger(new Decimal(cents).times(factor));

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/**
 * Splits `cents` in proportion to `values`, each share rounded half up; the last takes the odd cent.
 * Without any positive value the shares are equal.
 */
export const splitCents = (cents, values) => {
    if (cents === 0 || values.length === 1) {
        return values.map(() => cents);
    }
    const hasValue = values.some(value => value > 0);
    const weights = values.map(value => (hasValue ? Math.max(value, 0) : 1));
    const totalWeight = sumBy(weights, weight => weight);
    const shares = weights
        .slice(0, -1)
        .map(weight => roundToInteger(new Decimal(cents).times(weight).dividedBy(totalWeight)));
    return [...shares, cents - sumBy(shares, share => share)];
};
