import { useWatch } from "react-hook-form";
import { Banner } from "../../Components/Banner";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { FieldFrame } from "../../Components/Fields/FieldFrame";
import { SearchSelectField } from "../../Components/Fields/SearchSelectField";
import { FormSheet } from "../../Components/Overlays/FormSheet";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { MAX_CURRENCY_DECIMALS } from "../../Config/limits";
import { validateCurrencyForm } from "../../Domain/Forms/settingsForms";
import { CURRENCIES, findCurrency } from "../../Domain/Money/currencies";
import { createMoneyFormatters } from "../../Domain/Money/moneyFormatters";
import { cleanText } from "../../Domain/text";
import { useSettings } from "../../Hooks/useSettings";
import { useSettingsForm } from "../../Hooks/useSettingsForm";

export const SAMPLE_AMOUNT = "1234.56";

const COMMON_CODES = ["USD", "EUR", "GBP", "CAD", "AUD"];

const CURRENCY_OPTIONS = [
    ...COMMON_CODES.map(findCurrency),
    ...CURRENCIES.filter(({ code }) => !COMMON_CODES.includes(code)),
].map(({ code, name, symbol }) => ({
    value: code,
    label: `${code} · ${name}`,
    detail: symbol,
}));

const DECIMALS_OPTIONS = Array.from({ length: MAX_CURRENCY_DECIMALS + 1 }, (_, decimals) => ({
    value: decimals,
    label: String(decimals),
}));

const parseValues = values => ({ ...values, currencySymbol: cleanText(values.currencySymbol) });

export const CurrencySheet = ({ onClose }) => {
    const { currencyCode, currencySymbol, decimals } = useSettings();
    const form = useSettingsForm({
        defaultValues: { currencyCode, currencySymbol, decimals },
        validate: validateCurrencyForm,
        parseValues,
        onSaved: onClose,
    });
    const values = useWatch({ control: form.control });
    const { formatMoney } = createMoneyFormatters(parseValues(values));

    const setField = (name, value) =>
        form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

    const applyCurrency = code => {
        const currency = findCurrency(code);
        setField("currencySymbol", currency.symbol);
        setField("decimals", currency.decimals);
    };

    return (
        <FormSheet title="Currency" form={form} onClose={onClose}>
            <ControlledField
                form={form}
                name="currencyCode"
                component={SearchSelectField}
                label="Currency"
                options={CURRENCY_OPTIONS}
                onChange={applyCurrency}
                sheetProps={{ title: "Choose a currency", searchLabel: "Search name or code" }}
            />
            <ControlledField
                form={form}
                name="currencySymbol"
                isLast
                label="Symbol"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <FieldFrame label="Decimal places">
                <SegmentedControl
                    label="Decimal places"
                    options={DECIMALS_OPTIONS}
                    value={values.decimals}
                    onChange={value => setField("decimals", value)}
                />
            </FieldFrame>
            <Banner
                title={`Amounts will look like ${formatMoney(SAMPLE_AMOUNT)}`}
                message="Only the display changes. Amounts are never converted."
            />
        </FormSheet>
    );
};
