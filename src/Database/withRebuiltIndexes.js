/**
 * Runs `work()` without the secondary indexes of `table`, then builds them again. When `work`
 * writes most of the table, that is several times faster than updating them row by row. A rollback
 * of `transaction` brings the indexes back.
 */
export const withRebuiltIndexes = async (transaction, table, work) => {
    const indexes = await transaction.query(
        "SELECT name, sql FROM main.sqlite_schema WHERE type = 'index' AND tbl_name = ? AND sql NOT NULL",
        [table.name],
    );
    for (const index of indexes) {
        await transaction.query(`DROP INDEX main.${index.name}`);
    }
    await work();
    for (const index of indexes) {
        await transaction.query(index.sql);
    }
};
