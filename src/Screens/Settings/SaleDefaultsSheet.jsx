import { AppText } from "../../Components/AppText";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { QuantityField } from "../../Components/Fields/QuantityField";
import { SearchSelectField } from "../../Components/Fields/SearchSelectField";
import { FormSheet } from "../../Components/Overlays/FormSheet";
import { validateSaleDefaultsForm } from "../../Domain/Forms/settingsForms";
import { parseNumberField } from "../../Domain/Forms/validation";
import { useItemLookup } from "../../Hooks/useItemCatalog";
import { useSettings } from "../../Hooks/useSettings";
import { useSettingsForm } from "../../Hooks/useSettingsForm";
import { useNameSuggestions } from "../../Hooks/useSuggestions";

const NO_ITEM_OPTION = { value: null, label: "None" };
const NO_CHANNEL_OPTION = { value: null, label: "Last used today" };

export const SaleDefaultsSheet = ({ onClose }) => {
    const { defaultItemId, defaultQuantity, defaultChannel } = useSettings();
    const lookupQuery = useItemLookup();
    const channelsQuery = useNameSuggestions("channel");
    const form = useSettingsForm({
        defaultValues: { defaultItemId, defaultQuantity, defaultChannel },
        validate: validateSaleDefaultsForm,
        parseValues: values => ({
            ...values,
            defaultQuantity: parseNumberField(values.defaultQuantity),
        }),
        onSaved: onClose,
    });

    // The stored id may be that of an item since merged; its survivor's option then stands for it.
    const defaultItem = lookupQuery.data?.survivorsById.get(defaultItemId);
    const itemOptions = (lookupQuery.data?.liveItems ?? [])
        .filter(item => !item.archived)
        .map(item => ({ value: item === defaultItem ? defaultItemId : item.id, label: item.name }));
    const channelOptions = (channelsQuery.data ?? []).map(name => ({ value: name, label: name }));

    return (
        <FormSheet title="New sale defaults" form={form} onClose={onClose}>
            <AppText tone="secondary">Every new sale starts with these values.</AppText>
            <ControlledField
                form={form}
                name="defaultItemId"
                component={SearchSelectField}
                label="Item"
                placeholder={NO_ITEM_OPTION.label}
                options={[NO_ITEM_OPTION, ...itemOptions]}
                sheetProps={{ searchLabel: "Search items", query: lookupQuery }}
            />
            <ControlledField form={form} name="defaultQuantity" component={QuantityField} isLast />
            <ControlledField
                form={form}
                name="defaultChannel"
                component={SearchSelectField}
                label="Channel"
                options={[NO_CHANNEL_OPTION, ...channelOptions]}
                canAdd
                sheetProps={{ searchLabel: "Search or add a channel", query: channelsQuery }}
            />
        </FormSheet>
    );
};
