import { useEffect } from "react";
import { AppText } from "../../Components/AppText";
import { ControlledField } from "../../Components/ControlledField";
import { FormSheet } from "../../Components/FormSheet";
import { MoneyField } from "../../Components/MoneyField";
import { formatCount } from "../../Domain/text";
import { isBlank, parseMoneyField, validateMoney } from "../../Domain/validation";
import { useFormatters } from "../../Hooks/useFormatters";
import { useAddItemCost, useRevertItemCost } from "../../Hooks/useMissingCosts";
import { useValidatedForm } from "../../Hooks/useValidatedForm";
import { showUndoToast } from "../../Stores/toastStore";

const validateCost = ({ unitCost }) => ({
    unitCost: isBlank(unitCost) ? "Enter a cost, or 0 if it cost nothing" : validateMoney(unitCost),
});

/** Takes the cost of one `entry` of `listMissingCosts`. It stays open, keypad and all, for the next. */
export const CostSheet = ({ entry, hasNext, onNext, onClose }) => {
    const { formatMoney } = useFormatters();
    const addItemCost = useAddItemCost();
    const revertItemCost = useRevertItemCost();
    const { item, saleCount, averagePrice } = entry;

    const form = useValidatedForm({
        defaultValues: { unitCost: item.defaultCost ?? "" },
        validate: validateCost,
        fieldsByErrorCode: { "excess-cost": "unitCost" },
        onSubmit: async values => {
            const change = await addItemCost.mutateAsync({
                item,
                unitCost: parseMoneyField(values.unitCost),
            });
            showUndoToast(`Cost added to ${formatCount(change.saleIds.length, "sale")}`, () =>
                revertItemCost.mutateAsync(change),
            );
            onNext();
        },
    });
    const { reset, setFocus } = form;
    useEffect(() => {
        reset({ unitCost: item.defaultCost ?? "" }, { keepFieldsRef: true });
        setFocus("unitCost");
    }, [item, reset, setFocus]);

    return (
        <FormSheet
            form={form}
            title={item.name}
            submitLabel={hasNext ? "Save and next" : "Save"}
            onClose={onClose}
        >
            <AppText tone="secondary">
                {formatCount(saleCount, "sale")} at {saleCount > 1 ? "an average of " : ""}
                {formatMoney(averagePrice)} each
            </AppText>
            <ControlledField
                form={form}
                name="unitCost"
                component={MoneyField}
                label="What one costs you"
                hint="Also becomes this item’s default cost"
                autoFocus
                isLast
                submitBehavior="submit"
            />
        </FormSheet>
    );
};
