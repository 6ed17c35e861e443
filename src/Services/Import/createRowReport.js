/** Collects the outcome of each data row of `table`: added, skipped or failed. */
export const createRowReport = table => {
    const report = {
        addedCount: 0,
        skippedRows: [],
        failures: [],
        markAdded: () => {
            report.addedCount += 1;
        },
        markSkipped: (rowIndex, reason) => {
            report.skippedRows.push({ rowIndex, rowNumber: table.rowNumbers[rowIndex], reason });
        },
        markFailed: (rowIndex, failure) => {
            report.failures.push({ rowIndex, rowNumber: table.rowNumbers[rowIndex], ...failure });
        },
    };
    return report;
};
