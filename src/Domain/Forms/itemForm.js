import { cleanOptionalText, cleanText } from "../text";
import {
    collectErrors,
    parseMoneyField,
    validateLength,
    validateMoney,
    validateName,
} from "./validation";

export const createItemFormValues = item => ({
    name: item.name,
    sku: item.sku ?? "",
    defaultPrice: item.defaultPrice ?? "",
    defaultCost: item.defaultCost ?? "",
});

export const validateItemForm = values =>
    collectErrors({
        name: validateName(values.name),
        defaultPrice: validateMoney(values.defaultPrice),
        defaultCost: validateMoney(values.defaultCost),
        sku: validateLength(values.sku),
    });

/** Returns the item fields for valid form `values`. A blank price or cost is null, not zero. */
export const parseItemForm = values => ({
    name: cleanText(values.name),
    sku: cleanOptionalText(values.sku),
    defaultPrice: parseMoneyField(values.defaultPrice),
    defaultCost: parseMoneyField(values.defaultCost),
});
