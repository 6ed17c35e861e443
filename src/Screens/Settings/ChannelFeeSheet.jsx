import { useWatch } from "react-hook-form";
import { Banner } from "../../Components/Banner";
import { Chip, ChipGroup } from "../../Components/Chip";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { FieldRow } from "../../Components/Fields/FieldRow";
import { MoneyField } from "../../Components/Fields/MoneyField";
import { FormSheet } from "../../Components/Overlays/FormSheet";
import { parseChannelForm, validateChannelForm } from "../../Domain/Forms/settingsForms";
import { calculateFee } from "../../Domain/Money/money";
import { useDeleteChannelFee, useSaveChannelFee } from "../../Hooks/useChannelFees";
import { useFormatters } from "../../Hooks/useFormatters";
import { useNameSuggestions } from "../../Hooks/useSuggestions";
import { useValidatedForm } from "../../Hooks/useValidatedForm";
import { showErrorToast, showUndoToast } from "../../Stores/toastStore";

const SAMPLE_SALE_AMOUNT = "100";

/** Edits the fee preset `channel`, or adds one when its `id` is null. */
export const ChannelFeeSheet = ({ channel, otherChannels, onClose }) => {
    const isNew = channel.id === null;
    const { formatMoney } = useFormatters();
    const { data: channelNames = [] } = useNameSuggestions("channel");
    const { mutateAsync: saveChannelFee } = useSaveChannelFee();
    const { mutateAsync: deleteChannelFee } = useDeleteChannelFee();

    const validate = values => validateChannelForm(values, otherChannels);
    const form = useValidatedForm({
        defaultValues: {
            name: channel.name,
            feePercent: channel.feePercent,
            feeFixed: channel.feeFixed,
        },
        validate,
        onSubmit: async values => {
            await saveChannelFee({ channel: parseChannelForm(values), previousName: channel.name });
            onClose();
        },
    });
    const values = useWatch({ control: form.control });
    const errors = validate(values);
    const hasValidFee =
        !errors.feePercent && !errors.feeFixed && Boolean(values.feePercent || values.feeFixed);
    const sampleFee = hasValidFee
        ? calculateFee(SAMPLE_SALE_AMOUNT, parseChannelForm(values))
        : null;
    const suggestedNames = channelNames.filter(name => !validate({ ...values, name }).name);

    const deleteFee = async () => {
        await deleteChannelFee(channel.name);
        onClose();
        showUndoToast("Channel fee deleted", () => saveChannelFee({ channel }));
    };
    const deleteAction = {
        label: "Delete",
        tone: "loss",
        onPress: () => deleteFee().catch(showErrorToast),
    };

    return (
        <FormSheet
            title={isNew ? "Add channel" : "Edit channel"}
            action={isNew ? null : deleteAction}
            form={form}
            onClose={onClose}
        >
            <ControlledField
                form={form}
                name="name"
                nextName="feePercent"
                label="Channel name"
                placeholder="Where you sell"
            />
            {isNew && suggestedNames.length > 0 && (
                <ChipGroup isScrollable>
                    {suggestedNames.map(name => (
                        <Chip
                            key={name}
                            label={name}
                            isSelected={name === values.name}
                            onPress={() =>
                                form.setValue("name", name, {
                                    shouldDirty: true,
                                    shouldValidate: true,
                                })
                            }
                        />
                    ))}
                </ChipGroup>
            )}
            <FieldRow>
                <ControlledField
                    form={form}
                    name="feePercent"
                    nextName="feeFixed"
                    label="Percent of sale"
                    placeholder="0"
                    suffix="%"
                    inputMode="decimal"
                    selectTextOnFocus
                />
                <ControlledField
                    form={form}
                    name="feeFixed"
                    isLast
                    component={MoneyField}
                    label="Fixed fee"
                />
            </FieldRow>
            <Banner
                message={
                    sampleFee === null
                        ? "Enter a percentage, a fixed fee or both."
                        : `A ${formatMoney(SAMPLE_SALE_AMOUNT)} sale has ${formatMoney(sampleFee)} in fees.`
                }
            />
        </FormSheet>
    );
};
