import { useState } from "react";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { FieldRow } from "../../Components/Fields/FieldRow";
import { MoneyField } from "../../Components/Fields/MoneyField";
import { SubmitErrorBanner } from "../../Components/Fields/SubmitErrorBanner";
import { Header } from "../../Components/Header";
import { HeadlineFigure } from "../../Components/HeadlineFigure";
import { Screen } from "../../Components/Screen";
import { createItemFormValues, parseItemForm, validateItemForm } from "../../Domain/Forms/itemForm";
import { createItem } from "../../Domain/records";
import { useDiscardGuard } from "../../Hooks/useDiscardGuard";
import { useFormatters } from "../../Hooks/useFormatters";
import { useItemsWithTotals, useSaveItem } from "../../Hooks/useItemCatalog";
import { useValidatedForm } from "../../Hooks/useValidatedForm";
import { ItemActions } from "./ItemActions";

const describeSales = (item, { formatQuantity }) =>
    ["profit to date", `${formatQuantity(item.unitsSold)} sold`, item.archived && "archived"]
        .filter(Boolean)
        .join(" · ");

/** Route params: `{item}` with its totals to edit it, or `{name}` to add an item. */
export const ItemEditorScreen = ({ navigation, route: { params } }) => {
    const isNew = !params.item;
    const [initialItem] = useState(() => params.item ?? createItem({ name: params.name }));
    const { data: items = [] } = useItemsWithTotals();
    const item = items.find(({ id }) => id === initialItem.id) ?? initialItem;
    const formatters = useFormatters();
    const saveItem = useSaveItem();

    const form = useValidatedForm({
        defaultValues: createItemFormValues(initialItem),
        validate: validateItemForm,
        fieldsByErrorCode: { "duplicate-name": "name" },
        onSubmit: async values => {
            if (isNew || form.isDirty) {
                await saveItem.mutateAsync({ ...item, ...parseItemForm(values) });
            }
            closeEditor();
        },
    });
    const allowLeaving = useDiscardGuard(form.isDirty);

    const closeEditor = () => {
        allowLeaving();
        navigation.goBack();
    };

    return (
        <Screen
            header={
                <Header title={isNew ? "New item" : "Edit item"} onBack={navigation.goBack}>
                    {!isNew && (
                        <HeadlineFigure
                            amount={item.profit}
                            caption={describeSales(item, formatters)}
                        />
                    )}
                </Header>
            }
            footer={
                <>
                    <SubmitErrorBanner error={form.submitError} />
                    <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
                </>
            }
        >
            <ControlledField
                form={form}
                name="name"
                nextName="defaultPrice"
                label="Name"
                placeholder="What you sell"
                autoFocus={isNew}
            />
            <FieldRow>
                <ControlledField
                    form={form}
                    name="defaultPrice"
                    nextName="defaultCost"
                    component={MoneyField}
                    label="Default price"
                />
                <ControlledField
                    form={form}
                    name="defaultCost"
                    nextName="sku"
                    component={MoneyField}
                    label="Default cost"
                />
            </FieldRow>
            <AppText variant="caption" tone="secondary">
                Used for new sales. Past sales keep their own.
            </AppText>
            <ControlledField
                form={form}
                name="sku"
                isLast
                label="SKU"
                placeholder="Optional"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            {!isNew && <ItemActions item={item} items={items} onRemoved={closeEditor} />}
        </Screen>
    );
};
