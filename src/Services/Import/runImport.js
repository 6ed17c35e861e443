import { addImportToHistory } from "../../Database/Import/importHistoryRepository";
import { getRecordsByIds } from "../../Database/recordReader";
import { SALES_TABLE } from "../../Database/tables";
import { createRowReport } from "./createRowReport";
import { createScheduler } from "./createScheduler";
import { saveMapping } from "./mapping/savedMappings";
import { createImportWriter } from "./planning/createImportWriter";
import { createItemResolver } from "./planning/createItemResolver";
import { planItemImport } from "./planning/planItemImport";
import { planOrderImport } from "./planning/planOrderImport";
import { planSheetImport } from "./planning/planSheetImport";

const selectPlanner = ({ target, layout }) => {
    if (target === "items") {
        return planItemImport;
    }
    return layout.readRow ? planOrderImport : planSheetImport;
};

const sortByRowNumber = rows => rows.sort((first, second) => first.rowNumber - second.rowNumber);

/**
 * Imports `table` by `mapping` in one transaction, so a failure or a cancel changes nothing.
 * `replacedSaleIds` are typed records to delete first. `signal` and `onProgress` are optional.
 * Returns the history entry with `skippedRows`, `failures`, `ledgerCheck` and `cancelledCount`.
 */
export const runImport = (database, { table, mapping, replacedSaleIds = [], ...options }) =>
    database.transaction(async transaction => {
        const scheduler = createScheduler(options);
        const report = createRowReport(table);
        const items = await createItemResolver(transaction);
        const writer = createImportWriter(transaction, items);

        const replacedSales = await getRecordsByIds(transaction, SALES_TABLE, replacedSaleIds);
        replacedSales.filter(sale => !sale.deleted).forEach(writer.removeSale);
        await writer.flush();

        const { now } = transaction;
        const context = { transaction, table, mapping, report, items, writer, now };
        const { ledgerCheck = null, cancelledCount = 0 } = await selectPlanner(mapping)(
            context,
            scheduler,
        );

        await saveMapping(transaction, table.headers, mapping);
        const historyEntry = await addImportToHistory(transaction, {
            importedAt: now,
            fileName: table.fileName,
            layoutId: mapping.layout.id,
            target: mapping.target,
            addedCount: report.addedCount,
            skippedCount: report.skippedRows.length,
            failedCount: report.failures.length,
            canUndo: writer.hasChanges(),
        });
        const skippedRows = sortByRowNumber(report.skippedRows);
        const failures = sortByRowNumber(report.failures);
        await scheduler.yieldIfDue(1);
        return {
            ...historyEntry,
            ...writer.getSalesSummary(),
            skippedRows,
            failures,
            ledgerCheck,
            cancelledCount,
        };
    });
