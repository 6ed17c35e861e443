import { ListCard } from "../../Components/Card";
import { Chip, ChipGroup } from "../../Components/Chip";
import { ChannelChips } from "../../Components/Fields/ChannelChips";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { MoneyField } from "../../Components/Fields/MoneyField";
import { NameField } from "../../Components/Fields/NameField";
import { SwitchRow } from "../../Components/SwitchRow";
import { calculateAmount } from "../../Domain/Money/money";
import { listUniqueNames } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useNameSuggestions } from "../../Hooks/useSuggestions";

const MAX_CHIP_COUNT = 10;

const NAME_FIELDS = {
    refund: { label: "Item", sheet: { recordType: "sale" } },
    expense: {
        label: "Expense",
        hint: "Stock and materials belong in a sale’s unit cost, or they count twice.",
        sheet: {
            recordType: "expense",
            extraNames: [
                "Packaging",
                "Postage",
                "Advertising",
                "Stall or booth fee",
                "Subscriptions",
                "Tools and equipment",
                "Travel and mileage",
                "Rent and utilities",
                "Insurance",
                "Accounting",
            ],
        },
    },
    income: {
        label: "Income",
        sheet: {
            recordType: "income",
            extraNames: ["Tips", "Marketplace credit", "Grant", "Interest"],
        },
    },
};

/** The names last used for `recordType`, then `extraNames`, each one tap away. */
const NameChips = ({ recordType, extraNames = [], onSelect }) => {
    const { data: usedNames = [] } = useNameSuggestions("itemName", { recordType });
    const names = listUniqueNames([...usedNames, ...extraNames]).slice(0, MAX_CHIP_COUNT);
    return (
        names.length > 0 && (
            <ChipGroup isScrollable>
                {names.map(name => (
                    <Chip key={name} label={name} onPress={() => onSelect(name)} />
                ))}
            </ChipGroup>
        )
    );
};

/** The short form of a refund, an expense or income. */
export const AdjustmentFields = ({ form, draft, changeDraft, refundedSale }) => {
    const { formatMoney } = useFormatters();
    const { sheet, ...nameProps } = NAME_FIELDS[draft.recordType];
    const refundedCost =
        refundedSale &&
        calculateAmount({ quantity: refundedSale.quantity, unitPrice: refundedSale.unitCost });

    return (
        <>
            <ControlledField
                form={form}
                name="itemName"
                component={NameField}
                placeholder="Choose or type a name"
                sheet={{ field: "itemName", canAdd: true, autoFocus: false, ...sheet }}
                {...nameProps}
            />
            {!draft.itemName && (
                <NameChips
                    key={draft.recordType}
                    {...sheet}
                    onSelect={itemName => changeDraft({ itemName })}
                />
            )}
            <ControlledField
                form={form}
                name="amount"
                label="Amount"
                component={MoneyField}
                returnKeyType="done"
            />
            {refundedSale && (
                <ListCard>
                    <SwitchRow
                        title="The item came back"
                        subtitle={`You can sell it again, so this removes the sale’s ${formatMoney(refundedCost)} cost.`}
                        value={draft.hasItemReturned}
                        onChange={hasItemReturned => changeDraft({ hasItemReturned })}
                    />
                </ListCard>
            )}
            <ChannelChips value={draft.channel} onChange={channel => changeDraft({ channel })} />
        </>
    );
};
