import {
    createDraft,
    createDraftFromSale,
    createRefundDraft,
    getItemFields,
    getPresetFees,
} from "../../Domain/Forms/saleDraft";

const createNewDraft = ({ task, data, settings, now }) => {
    const recordType = task.fields?.recordType ?? "sale";
    const defaultItemId = data.lookup.survivorsById.get(settings.defaultItemId)?.id;
    const defaultItem = data.items.find(item => item.id === defaultItemId);
    const draft = createDraft({
        soldAt: now,
        quantity: settings.defaultQuantity,
        ...(recordType === "sale" && {
            channel: settings.defaultChannel ?? data.lastChannelToday,
            ...(defaultItem && getItemFields(defaultItem)),
        }),
        ...task.fields,
    });
    return { ...draft, fees: getPresetFees(draft, data.channels) };
};

const DRAFT_CREATORS = {
    new: createNewDraft,
    edit: ({ data }) => createDraftFromSale(data.sale, data.channels),
    duplicate: ({ data, now }) => ({
        ...createDraftFromSale(data.sale, data.channels),
        soldAt: now,
    }),
    refund: ({ data, now }) => createRefundDraft(data.sale, now),
};

/** Returns the draft that an editor `task` starts from. */
export const createInitialDraft = context => DRAFT_CREATORS[context.task.kind](context);
