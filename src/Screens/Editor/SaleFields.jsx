import { ChannelChips } from "../../Components/Fields/ChannelChips";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { FieldRow } from "../../Components/Fields/FieldRow";
import { MoneyField } from "../../Components/Fields/MoneyField";
import { QuantityField } from "../../Components/Fields/QuantityField";
import { findFeePreset } from "../../Domain/Forms/saleDraft";
import { useFormatters } from "../../Hooks/useFormatters";
import { ItemField } from "./ItemField";

export const SaleFields = ({ form, draft, changeDraft, data }) => {
    const { formatFeePreset } = useFormatters();
    const preset = findFeePreset(data.channels, draft.channel);
    const refillFees = () => changeDraft({});

    return (
        <>
            <ControlledField
                form={form}
                name="itemName"
                component={ItemField}
                data={data}
                onFill={changeDraft}
            />
            <FieldRow>
                <ControlledField
                    form={form}
                    name="quantity"
                    component={QuantityField}
                    nextName="unitPrice"
                    onChange={refillFees}
                />
                <ControlledField
                    form={form}
                    name="unitPrice"
                    label="Unit price"
                    component={MoneyField}
                    nextName="unitCost"
                    onChange={refillFees}
                />
                <ControlledField
                    form={form}
                    name="unitCost"
                    label="Unit cost"
                    component={MoneyField}
                    nextName="fees"
                    warning={
                        draft.isCostMissing && draft.unitCost === "" ? "No cost yet" : undefined
                    }
                />
            </FieldRow>
            <ChannelChips value={draft.channel} onChange={channel => changeDraft({ channel })} />
            <FieldRow>
                <ControlledField
                    form={form}
                    name="fees"
                    label="Fees"
                    labelDetail={preset && !draft.isFeeTyped ? formatFeePreset(preset) : undefined}
                    component={MoneyField}
                    nextName="shipping"
                    onChange={() => changeDraft({ isFeeTyped: true })}
                />
                <ControlledField
                    form={form}
                    name="shipping"
                    label="Shipping"
                    component={MoneyField}
                    returnKeyType="done"
                />
            </FieldRow>
        </>
    );
};
