import { CURRENCIES } from "../Money/currencies";
import {
    parseChannelForm,
    validateChannelForm,
    validateCurrencyForm,
    validateSaleDefaultsForm,
} from "./settingsForms";

const CHANNEL_VALUES = { name: "Etsy", feePercent: "", feeFixed: "" };

test("every listed currency's own symbol is valid", () => {
    const refusedCurrencies = CURRENCIES.filter(
        ({ symbol }) => validateCurrencyForm({ currencySymbol: symbol }).currencySymbol,
    );
    expect(refusedCurrencies).toEqual([]);
});

test.each([" ", "$1", "-", "dollars"])("the currency symbol %j is refused", currencySymbol => {
    expect(validateCurrencyForm({ currencySymbol })).toHaveProperty("currencySymbol");
});

test("the default quantity must be above 0", () => {
    expect(validateSaleDefaultsForm({ defaultQuantity: "0", defaultChannel: null })).toEqual({
        defaultQuantity: "Must be above 0",
    });
});

test("a channel cannot take another preset's name in any case", () => {
    expect(validateChannelForm(CHANNEL_VALUES, [{ name: "ETSY" }])).toEqual({
        name: "This channel already has a fee",
    });
});

test("a channel fee above 100 percent is refused", () => {
    expect(validateChannelForm({ ...CHANNEL_VALUES, feePercent: "100.5" }, [])).toEqual({
        feePercent: "At most 100",
    });
});

test("blank channel fees are stored as zero", () => {
    expect(parseChannelForm(CHANNEL_VALUES)).toEqual({
        name: "Etsy",
        feePercent: "0",
        feeFixed: "0.00",
    });
});
