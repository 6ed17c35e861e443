import { MAX_CURRENCY_SYMBOL_LENGTH } from "../../Config/limits";
import { toMoneyText } from "../Money/money";
import { cleanText, foldText } from "../text";
import {
    collectErrors,
    isBlank,
    parseMoneyField,
    parseNumberField,
    validateEmail,
    validateLength,
    validateMoney,
    validateName,
    validatePercent,
    validateQuantity,
} from "./validation";

const validateCurrencySymbol = symbol => {
    if (isBlank(symbol)) {
        return "Enter a symbol";
    }
    return /[\d+−-]/.test(symbol)
        ? "Leave out digits and signs"
        : validateLength(symbol, MAX_CURRENCY_SYMBOL_LENGTH);
};

export const validateCurrencyForm = ({ currencySymbol }) =>
    collectErrors({ currencySymbol: validateCurrencySymbol(currencySymbol) });

export const validateSaleDefaultsForm = ({ defaultQuantity, defaultChannel }) =>
    collectErrors({
        defaultQuantity: validateQuantity(defaultQuantity),
        defaultChannel: validateLength(defaultChannel ?? ""),
    });

export const validateDefaultEmailForm = ({ defaultEmail }) =>
    collectErrors({ defaultEmail: validateEmail(defaultEmail) });

/** `otherChannels` are the fee presets besides the one being edited. */
export const validateChannelForm = (values, otherChannels) => {
    const nameKey = foldText(cleanText(values.name));
    const isDuplicate = otherChannels.some(channel => foldText(channel.name) === nameKey);
    return collectErrors({
        name: isDuplicate ? "This channel already has a fee" : validateName(values.name),
        feePercent: validatePercent(values.feePercent),
        feeFixed: validateMoney(values.feeFixed),
    });
};

/** Returns the channel fields for valid form `values`. A blank fee is zero. */
export const parseChannelForm = values => ({
    name: cleanText(values.name),
    feePercent: parseNumberField(values.feePercent) ?? "0",
    feeFixed: parseMoneyField(values.feeFixed) ?? toMoneyText(0),
});
