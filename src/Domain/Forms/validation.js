import {
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_QUANTITY,
    MAX_RECORD_MONEY,
    MONEY_DECIMALS,
    QUANTITY_DECIMALS,
} from "../../Config/limits";
import { calculateAmount, calculateProfit, Decimal, toMoneyText } from "../Money/money";
import { parseTypedDecimal } from "../Money/numberParsing";
import { cleanText, formatInteger } from "../text";

// Each `validate…` function takes a field's typed text and returns a message, or null when valid.

const EMAIL_PATTERN = /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/;

const validateNumber = (text, { maxDecimals, maxValue }) => {
    const parsed = parseTypedDecimal(text);
    if (parsed === null) {
        return "Enter a number";
    }
    const value = new Decimal(parsed);
    if (value.isNegative()) {
        return "Can’t be below 0";
    }
    if (value.decimalPlaces() > maxDecimals) {
        return `At most ${maxDecimals} decimals`;
    }
    return value.greaterThan(maxValue) ? `At most ${formatInteger(maxValue)}` : null;
};

export const isBlank = text => cleanText(text) === "";

/** A blank money field is valid. */
export const validateMoney = text =>
    isBlank(text)
        ? null
        : validateNumber(text, { maxDecimals: MONEY_DECIMALS, maxValue: MAX_RECORD_MONEY });

/** A blank percentage is valid. */
export const validatePercent = text =>
    isBlank(text) ? null : validateNumber(text, { maxDecimals: 3, maxValue: 100 });

export const validateQuantity = text =>
    validateNumber(text, { maxDecimals: QUANTITY_DECIMALS, maxValue: MAX_QUANTITY }) ??
    (Number(parseTypedDecimal(text)) > 0 ? null : "Must be above 0");

export const validateLength = (text, maxLength = MAX_NAME_LENGTH) =>
    [...cleanText(text)].length > maxLength
        ? `At most ${formatInteger(maxLength)} characters`
        : null;

export const validateName = (text, requiredMessage = "Enter a name") =>
    isBlank(text) ? requiredMessage : validateLength(text);

/** A blank address is valid. */
export const validateEmail = text =>
    isBlank(text) || EMAIL_PATTERN.test(text.trim())
        ? validateLength(text, MAX_EMAIL_LENGTH)
        : "Enter an address like name@example.com";

/** Returns "amount" or "cost" when that total of `sale` is past MAX_RECORD_MONEY, or null. */
export const findExcessTotal = sale => {
    const amount = calculateAmount(sale);
    if (amount.greaterThan(MAX_RECORD_MONEY)) {
        return "amount";
    }
    return amount.minus(calculateProfit(sale)).greaterThan(MAX_RECORD_MONEY) ? "cost" : null;
};

/** Drops the valid fields from `{fieldName: message or null}`. */
export const collectErrors = messages =>
    Object.fromEntries(Object.entries(messages).filter(([, message]) => message !== null));

/** Returns the stored form of a valid money field, or null when it is blank. */
export const parseMoneyField = text =>
    isBlank(text) ? null : toMoneyText(parseTypedDecimal(text));

/** Returns the stored form of a valid quantity or percentage field, or null when it is blank. */
export const parseNumberField = text =>
    isBlank(text) ? null : new Decimal(parseTypedDecimal(text)).toFixed();
