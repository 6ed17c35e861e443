import { SKIP_REASONS } from "../reasons";
import { SourceRow } from "../SourceRow";
import { createOccurrenceCounter } from "../values/hashText";
import { readSheetRow } from "./readSheetRow";

const CANCELLED_STATUS_PATTERN = /^(cancel+ed|void|voided|failed)$/i;

/** Below the last sale, a sheet may have sums, remarks or formulas filled down over empty rows. */
const findLastSaleIndex = (table, mapping) => {
    for (let index = table.rows.length - 1; index >= 0; index--) {
        const row = new SourceRow(table, mapping, index);
        const hasPrice = row.getText("price") !== "" || row.getText("lineTotal") !== "";
        if ((row.getTitle() !== "" && hasPrice) || row.getDate() !== null) {
            return index;
        }
    }
    return table.rows.length - 1;
};

/**
 * Returns `readRow(rowIndex)`, to be called once for each row in sequence. It gives
 * `{rowIndex, drafts}`, or null for a row that it marked in `report` as skipped or failed.
 */
export const createSheetReader = ({ table, mapping, report }) => {
    const countOccurrence = createOccurrenceCounter();
    const lastSaleIndex = findLastSaleIndex(table, mapping);
    return rowIndex => {
        const row = new SourceRow(table, mapping, rowIndex);
        const isCancelled = CANCELLED_STATUS_PATTERN.test(row.getText("status"));
        if (isCancelled || rowIndex > lastSaleIndex) {
            report.markSkipped(
                rowIndex,
                isCancelled ? SKIP_REASONS.cancelled : SKIP_REASONS.notSale,
            );
            return null;
        }
        const drafts = readSheetRow(row, countOccurrence);
        if (!drafts) {
            report.markFailed(rowIndex, row.failure);
        }
        return drafts && { rowIndex, drafts };
    };
};
