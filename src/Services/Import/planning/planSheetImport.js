import {
    findLiveRecordIds,
    findMarketplaceOrders,
    hasLiveRecords,
} from "../../../Database/Import/importLookups";
import { foldText } from "../../../Domain/text";
import { SHEET_SOURCE } from "../orders/storedEntries";
import { SKIP_REASONS } from "../reasons";
import { createSheetReader } from "../sheets/createSheetReader";
import { createDuplicateMatcher } from "./createDuplicateMatcher";
import { createRecord } from "./createRecord";

const ROWS_PER_CHUNK = 200;

const getOrderKey = (channelKey, orderId) => `${channelKey}|${orderId}`;

/** Imports a seller's own sheet or the app's report; changes go to `writer`. */
export const planSheetImport = async (context, scheduler) => {
    const { transaction, table, report, writer } = context;
    const readRow = createSheetReader(context);
    const matcher = createDuplicateMatcher(context, scheduler);
    const knownIds = new Set();
    const knownOrders = new Set();

    const loadKnownRecords = async drafts => {
        const ids = drafts.map(draft => draft.id);
        (await findLiveRecordIds(transaction, ids)).forEach(id => knownIds.add(id));
        const orderIds = drafts.map(draft => draft.orderId).filter(Boolean);
        const orders =
            orderIds.length > 0 ? await findMarketplaceOrders(transaction, orderIds) : [];
        orders.forEach(({ channelKey, orderId }) =>
            knownOrders.add(getOrderKey(channelKey, orderId)),
        );
    };

    const isKnownOrder = ({ recordType, channel, orderId }) =>
        recordType === "sale" &&
        orderId !== null &&
        knownOrders.has(getOrderKey(foldText(channel ?? ""), orderId));

    const addRow = ({ rowIndex, drafts }) => {
        if (isKnownOrder(drafts[0])) {
            report.markSkipped(rowIndex, SKIP_REASONS.knownOrder);
        } else {
            report.markAdded();
            drafts.forEach(draft => writer.putSale(createRecord(draft, SHEET_SOURCE, context)));
        }
    };

    // A record stands first for the row that made it, which may come later in the file. So a row
    // that only resembles a record is matched once all rows are read.
    const similarRows = [];
    const addUnknownRows = async rows => {
        await loadKnownRecords(rows.map(row => row.drafts[0]));
        const isKnown = row => knownIds.has(row.drafts[0].id);
        rows.filter(isKnown).forEach(row =>
            report.markSkipped(row.rowIndex, SKIP_REASONS.duplicate),
        );
        const unknownRows = rows.filter(row => !isKnown(row));
        await matcher.loadDays(unknownRows.map(row => row.drafts[0]));
        unknownRows.forEach(row =>
            matcher.hasCandidate(row.drafts[0]) ? similarRows.push(row) : addRow(row),
        );
    };

    const mayHaveDuplicates = await hasLiveRecords(transaction);
    scheduler.startPhase(0.95);
    await scheduler.forEachChunk([...table.rows.keys()], ROWS_PER_CHUNK, async rowIndexes => {
        const rows = rowIndexes.map(readRow).filter(Boolean);
        await scheduler.yieldIfDue();
        await (mayHaveDuplicates ? addUnknownRows(rows) : rows.forEach(addRow));
        await writer.flush();
    });

    scheduler.startPhase(1);
    await scheduler.forEachChunk(similarRows, ROWS_PER_CHUNK, rows => {
        for (const row of rows) {
            if (matcher.claimDuplicate(row.drafts[0], record => !knownIds.has(record.id))) {
                report.markSkipped(row.rowIndex, SKIP_REASONS.duplicate);
            } else {
                addRow(row);
            }
        }
        return writer.flush();
    });
    return {};
};
