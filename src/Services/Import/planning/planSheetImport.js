import { findLiveRecordIds, findMarketplaceOrders } from "../../../Database/importLookups";
import { foldText } from "../../../Domain/text";
import { SHEET_SOURCE } from "../orders/storedEntries";
import { SKIP_REASONS } from "../reasons";
import { SourceRow } from "../SourceRow";
import { createOccurrenceCounter } from "../values/hashText";
import { createDuplicateMatcher, measureDates } from "./createDuplicateMatcher";
import { createRecord } from "./createRecord";
import { readSheetRow } from "./readSheetRow";

const DRAFTS_PER_LOOKUP = 2000;
const DRAFTS_PER_WRITE = 400;

const CANCELLED_STATUS_PATTERN = /^(cancel+ed|void|voided|failed)$/i;

/** Below the last sale, a sheet may have sums, remarks or formulas filled down over empty rows. */
const findLastSaleIndex = (table, mapping) => {
    for (let index = table.rows.length - 1; index >= 0; index--) {
        const row = new SourceRow(table, mapping, index);
        const hasPrice = row.getText("price") !== "" || row.getText("lineTotal") !== "";
        if (row.getDate() !== null || (row.getTitle() !== "" && hasPrice)) {
            return index;
        }
    }
    return table.rows.length - 1;
};

/** Returns the drafts of the sheet's valid rows, each with its `rowIndex` and any `credit` draft. */
export const readSheetDrafts = async ({ table, mapping, report }, scheduler) => {
    const drafts = [];
    const countOccurrence = createOccurrenceCounter();
    const lastSaleIndex = findLastSaleIndex(table, mapping);
    await scheduler.forEach(table.rows, (cells, index) => {
        const row = new SourceRow(table, mapping, index);
        if (index > lastSaleIndex) {
            report.markSkipped(index, SKIP_REASONS.notSale);
        } else if (CANCELLED_STATUS_PATTERN.test(row.getText("status"))) {
            report.markSkipped(index, SKIP_REASONS.cancelled);
        } else {
            const rowDrafts = readSheetRow(row, countOccurrence);
            if (rowDrafts) {
                rowDrafts[0].rowIndex = index;
                rowDrafts[0].credit = rowDrafts[1];
                drafts.push(rowDrafts[0]);
            } else {
                report.markFailed(index, row.failure);
            }
        }
    });
    return drafts;
};

const describeOrder = (channelKey, orderId) => `${channelKey}|${orderId}`;

/** Imports a seller's own sheet or the app's report; changes go to `writer`. */
export const planSheetImport = async (context, scheduler) => {
    const { transaction, report, writer, items } = context;
    scheduler.startPhase(0.25);
    const drafts = await readSheetDrafts(context, scheduler);

    scheduler.startPhase(0.3);
    const knownIds = new Set();
    const knownOrders = new Set();
    const unknownDrafts = [];
    await scheduler.forEachChunk(drafts, DRAFTS_PER_LOOKUP, async chunk => {
        const ids = await findLiveRecordIds(
            transaction,
            chunk.map(draft => draft.id),
        );
        ids.forEach(id => knownIds.add(id));
        const orderIds = chunk.map(draft => draft.orderId).filter(Boolean);
        for (const { channelKey, orderId } of await findMarketplaceOrders(transaction, orderIds)) {
            knownOrders.add(describeOrder(channelKey, orderId));
        }
        chunk.forEach(draft => {
            if (knownIds.has(draft.id)) {
                report.markSkipped(draft.rowIndex, SKIP_REASONS.duplicate);
            } else {
                unknownDrafts.push(draft);
            }
        });
    });

    scheduler.startPhase(0.32);
    const dates = await measureDates(unknownDrafts, scheduler);
    const isExcluded = record => knownIds.has(record.id);
    const isDuplicate = await createDuplicateMatcher(
        { transaction, items, dates, isExcluded },
        scheduler,
    );
    const isKnownOrder = ({ recordType, channel, orderId }) =>
        recordType === "sale" &&
        orderId !== null &&
        knownOrders.has(describeOrder(foldText(channel ?? ""), orderId));

    const importDraft = draft => {
        if (isDuplicate(draft)) {
            report.markSkipped(draft.rowIndex, SKIP_REASONS.duplicate);
        } else if (isKnownOrder(draft)) {
            report.markSkipped(draft.rowIndex, SKIP_REASONS.knownOrder);
        } else {
            report.markAdded();
            writer.putSale(createRecord(draft, SHEET_SOURCE, context));
            if (draft.credit) {
                writer.putSale(createRecord(draft.credit, SHEET_SOURCE, context));
            }
        }
    };
    scheduler.startPhase(1);
    await scheduler.forEachChunk(unknownDrafts, DRAFTS_PER_WRITE, chunk => {
        chunk.forEach(importDraft);
        return writer.flush();
    });
    return {};
};
