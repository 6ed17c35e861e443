import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { getPeriodRange, isInRange } from "../../Domain/Dates/periods";
import { getPresetFees, validateDraft } from "../../Domain/Forms/saleDraft";
import { RECORD_TYPE_LABELS } from "../../Domain/records";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSaveDraft } from "../../Hooks/useSaleEditor";
import { usePlatform } from "../../Hooks/useServices";
import { useSettings } from "../../Hooks/useSettings";
import { useValidatedForm } from "../../Hooks/useValidatedForm";
import { useSalesViewStore } from "../../Stores/salesViewStore";
import { showToast } from "../../Stores/toastStore";
import { createInitialDraft } from "./createInitialDraft";

const KEEP_TYPED_FIELDS = { keepDirtyValues: true, keepDirty: true, keepErrors: true };

/** Returns `{form, draft, changeDraft}` for an editor `task`; `form.submit` saves the draft. */
export const useRecordForm = ({ task, data, onStartTask, onDone }) => {
    const { clock } = usePlatform();
    const settings = useSettings();
    const { formatDate } = useFormatters();
    const { mutateAsync: saveDraft } = useSaveDraft();
    const getNow = () => new Date(clock.getTime());
    const createDefaults = () => createInitialDraft({ task, data, settings, now: getNow() });
    const [defaultValues] = useState(createDefaults);
    const [isSaved, setIsSaved] = useState(false);

    /** Says where a record went when the home list does not show its date. */
    const announceSaved = sale => {
        const { unit, date, showPeriod } = useSalesViewStore.getState();
        const message = `${RECORD_TYPE_LABELS[sale.recordType]} saved`;
        const homeRange = getPeriodRange(unit, date ?? getNow(), settings.weekStart);
        showToast(
            task.kind === "edit" || isInRange(sale.soldAt, homeRange)
                ? { message }
                : {
                      message: `${message} on ${formatDate(sale.soldAt)}`,
                      actionLabel: "Show",
                      onAction: () => showPeriod(unit, new Date(sale.soldAt)),
                  },
        );
    };

    const saveAndContinue = async (draft, { shouldAddAnother } = {}) => {
        // The screen still takes taps while it slides away.
        if (isSaved) {
            return;
        }
        const isDateChosen = task.fields?.soldAt || form.getFieldState("soldAt").isDirty;
        // A new record that was never given a date takes the moment of saving.
        const soldAt = task.kind === "edit" || isDateChosen ? draft.soldAt : getNow();
        const sale = await saveDraft({
            draft: { ...draft, soldAt },
            original: task.kind === "edit" ? data.sale : null,
            refundedSale: task.kind === "refund" ? data.sale : null,
        });
        setIsSaved(true);
        announceSaved(sale);
        if (shouldAddAnother) {
            const { recordType, channel } = draft;
            onStartTask({
                kind: "new",
                fields: { recordType, channel, ...(isDateChosen && { soldAt }) },
            });
        } else {
            onDone();
        }
    };

    const form = useValidatedForm({
        defaultValues,
        validate: validateDraft,
        onSubmit: saveAndContinue,
    });
    const draft = useWatch({ control: form.control });

    /** Sets `fields`, then lets the channel's preset fill the fees unless they were typed. */
    const changeDraft = fields => {
        const next = { ...form.getValues(), ...fields };
        const fees = next.isFeeTyped ? {} : { fees: getPresetFees(next, data.channels) };
        for (const [name, value] of Object.entries({ ...fields, ...fees })) {
            form.setValue(name, value, { shouldDirty: true });
            form.clearErrors(name);
        }
    };

    // A tablet's editor stays open, so an untouched draft follows the day, the defaults and the record.
    // An edit's untouched fields follow the record too, or saving would revert a synced change.
    const refreshDefaults = useEffectEvent(() => {
        if (isSaved) {
            return;
        }
        if (!form.isDirty) {
            form.reset(createDefaults());
        } else if (task.kind === "edit") {
            form.reset(createDefaults(), KEEP_TYPED_FIELDS);
        }
    });
    useEffect(() => refreshDefaults(), [data, settings]);

    return { form, draft, changeDraft };
};
