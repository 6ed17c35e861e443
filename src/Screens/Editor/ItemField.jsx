import { Chip, ChipGroup } from "../../Components/Chip";
import { PickerField } from "../../Components/Fields/PickerField";
import { SearchSheet } from "../../Components/Overlays/SearchSheet";
import { MAX_NAME_LENGTH } from "../../Config/limits";
import { getItemFields } from "../../Domain/Forms/saleDraft";
import { useFormatters } from "../../Hooks/useFormatters";

const RECENT_ITEM_COUNT = 10;

/** Picks a sale's item, from chips of the latest ones or a sheet, and calls `onFill(draftFields)`. */
export const ItemField = ({ ref, value, error, data, onFill }) => {
    const { formatMoney } = useFormatters();

    const fillFromName = name => {
        const knownItem = data.lookup.findByName(name);
        const item = data.items.find(({ id }) => id === knownItem?.id) ?? knownItem;
        if (name !== value) {
            onFill(item ? getItemFields(item) : { itemName: name });
        }
    };
    const toOption = item => ({
        value: item.name,
        label: item.name,
        description: item.sku ?? undefined,
        detail: item.defaultPrice && formatMoney(item.defaultPrice),
    });

    const renderPicker = closePicker => (
        <SearchSheet
            title="Item"
            searchLabel="Search or type a new one"
            emptyMessage="Type the name of what you sold."
            options={data.items.map(toOption)}
            value={value}
            maxLength={MAX_NAME_LENGTH}
            autoFocus
            onSelect={option => fillFromName(option.value)}
            onAdd={fillFromName}
            onClose={closePicker}
        />
    );

    return (
        <>
            <PickerField
                ref={ref}
                label="Item"
                placeholder="Choose or add an item"
                value={value}
                error={error}
                renderPicker={renderPicker}
            />
            {!value && data.items.length > 0 && (
                <ChipGroup isScrollable>
                    {data.items.slice(0, RECENT_ITEM_COUNT).map(item => (
                        <Chip
                            key={item.id}
                            label={item.name}
                            onPress={() => fillFromName(item.name)}
                        />
                    ))}
                </ChipGroup>
            )}
        </>
    );
};
