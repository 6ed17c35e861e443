export const getImportMapping = async (executor, headerSignature) => {
    const [row] = await executor.query(
        "SELECT target, columnMap, dateOrder, decimalMark FROM importMappings WHERE headerSignature = ?",
        [headerSignature],
    );
    return row ? { ...row, columnMap: JSON.parse(row.columnMap) } : null;
};

/** Adds or replaces a mapping. A null `dateOrder` or `decimalMark` keeps the saved one. */
export const saveImportMapping = (
    executor,
    { headerSignature, target, columnMap, dateOrder, decimalMark },
) =>
    executor.query(
        `INSERT INTO importMappings (headerSignature, target, columnMap, dateOrder, decimalMark)
         VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (headerSignature) DO UPDATE SET
            target = excluded.target,
            columnMap = excluded.columnMap,
            dateOrder = coalesce(excluded.dateOrder, dateOrder),
            decimalMark = coalesce(excluded.decimalMark, decimalMark)`,
        [headerSignature, target, JSON.stringify(columnMap), dateOrder, decimalMark],
    );
