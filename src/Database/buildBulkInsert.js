const listPlaceholders = columns => columns.map(() => "?");

const isConstant = ({ values }) => values.every(value => value === values[0]);

/**
 * Returns `{sql, parameters}` for one INSERT of many rows, to which an ON CONFLICT clause can be
 * appended. `columns` is a list of `{name, values}` with one value for each row. Preparing and
 * binding take time for each parameter, so a value that all rows share is bound once.
 */
export const buildBulkInsert = (tableName, [firstColumn, ...otherColumns]) => {
    const constantColumns = otherColumns.filter(isConstant);
    const rowColumns = [
        firstColumn,
        ...otherColumns.filter(column => !constantColumns.includes(column)),
    ];
    const rowCount = firstColumn.values.length;

    const parameters = constantColumns.map(({ values }) => values[0]);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        for (let index = 0; index < rowColumns.length; index++) {
            parameters.push(rowColumns[index].values[rowIndex]);
        }
    }

    const names = [...constantColumns, ...rowColumns].map(({ name }) => name);
    const rows = Array(rowCount).fill(`(${listPlaceholders(rowColumns)})`);
    // OR FAIL spares SQLite a statement journal; the caller's transaction rolls back instead.
    // Without a WHERE clause, ON CONFLICT would be parsed as the start of a join constraint.
    const sql = `INSERT OR FAIL INTO ${tableName} (${names})
        SELECT ${[...listPlaceholders(constantColumns), "*"]} FROM (VALUES ${rows}) WHERE true`;
    return { sql, parameters };
};
