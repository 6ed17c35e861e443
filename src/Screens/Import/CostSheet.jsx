import { useEffect, useState } from "react";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { MoneyField } from "../../Components/Fields/MoneyField";
import { FormSheet } from "../../Components/Overlays/FormSheet";
import { isBlank, parseMoneyField, validateMoney } from "../../Domain/Forms/validation";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useAddItemCost, useRevertItemCost } from "../../Hooks/useMissingCosts";
import { useValidatedForm } from "../../Hooks/useValidatedForm";
import { showErrorToast, showUndoToast } from "../../Stores/toastStore";

const describeChange = ({ saleIds }) => `Cost added to ${formatCount(saleIds.length, "sale")}`;

const validateCost = ({ unitCost }) => ({
    unitCost: isBlank(unitCost) ? "Enter a cost, or 0 if it cost nothing" : validateMoney(unitCost),
});

/** Takes the cost of one `entry` of `listMissingCosts`. It stays open, keypad and all, for the next. */
export const CostSheet = ({ entry, hasNext, onNext, onClose }) => {
    const { formatMoney } = useFormatters();
    const addItemCost = useAddItemCost();
    const revertItemCost = useRevertItemCost();
    const [lastChange, setLastChange] = useState(null);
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
            // While the sheet stays open it shows the change itself, beside the field.
            if (hasNext) {
                setLastChange(change);
            } else {
                showUndoToast(describeChange(change), () => revertItemCost.mutateAsync(change));
            }
            onNext();
        },
    });
    const { reset, setFocus } = form;
    useEffect(() => {
        reset({ unitCost: item.defaultCost ?? "" }, { keepFieldsRef: true });
        setFocus("unitCost");
    }, [item, reset, setFocus]);

    const undoLastChange = () => {
        setLastChange(null);
        revertItemCost.mutate(lastChange, { onError: showErrorToast });
    };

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
            {lastChange && (
                <Banner
                    variant="success"
                    message={`${describeChange(lastChange)} of ${lastChange.item.name}`}
                    actionLabel="Undo"
                    onAction={undoLastChange}
                />
            )}
        </FormSheet>
    );
};
