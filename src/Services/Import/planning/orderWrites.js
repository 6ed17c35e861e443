import { SALES_TABLE } from "../../../Database/tables";
import { applyDraft } from "../orders/applyDraft";
import { getInitialUpdatedAt } from "../orders/selectEntries";
import { serializeEntries } from "../orders/storedEntries";
import { createRecord } from "./createRecord";

// These turn one of the `writes` of a `merge`, the result of `mergeOrder`, into a record.

/** Returns the record as the files alone give it. */
export const createOrderRecord = (merge, { draft, entries }, context) => ({
    ...createRecord(draft, serializeEntries(entries), context),
    initialUpdatedAt: getInitialUpdatedAt(merge.selection),
});

/** Returns the record `next` with the seller's edits of the stored record that it replaces. */
export const applyWrite = ({ isMoneyReplaced }, { draft, base, stored }, next) =>
    stored ? applyDraft({ base, stored, next, nextTitle: draft.title, isMoneyReplaced }) : next;

export const isRecordChanged = (record, previous) =>
    !previous ||
    previous.deleted ||
    SALES_TABLE.fields.some(field => record[field] !== previous[field]);
