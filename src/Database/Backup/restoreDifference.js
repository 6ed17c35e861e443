import { TOTALS_COLUMNS, toTotals } from "../Queries/salesTotals";
import { ITEMS_TABLE, SALES_TABLE } from "../tables";

// In these queries `saved` is a row of the attached backup and `stored` is a row of this device.

const getComparedValues = (table, alias) =>
    ["deleted", ...table.fields].map(column =>
        // The name of a linked sale follows its item, so it is no difference of the sale's own.
        table === SALES_TABLE && column === "itemName"
            ? `iif(${alias}.itemId IS NULL, ${alias}.itemName, NULL)`
            : `${alias}.${column}`,
    );

/**
 * Returns the tables of a query over every `saved` row and its `stored` counterpart, if any. In this
 * device's own backup a record mostly has the same rowid, which spares the lookup by id.
 */
export const joinStoredRows = table =>
    `backup.${table.name} AS saved NOT INDEXED
     LEFT JOIN main.${table.name} AS stored ON stored.rowid = coalesce(
        (SELECT rowid FROM main.${table.name} WHERE rowid = saved.rowid AND +id = saved.id),
        (SELECT rowid FROM main.${table.name} WHERE id = saved.id)
     )`;

/** Returns the condition that this device lacks the `saved` row or holds other content for it. */
export const buildDifferenceCondition = table =>
    `(stored.id IS NULL OR NOT (saved.deleted AND stored.deleted)
      AND (${getComparedValues(table, "saved")}) IS NOT (${getComparedValues(table, "stored")}))`;

/** Runs `work()` with the database file at `path` attached as the schema `backup`. */
export const withAttachedBackup = async (database, path, work) => {
    await database.query("ATTACH DATABASE ? AS backup", [path]);
    try {
        // With a journal on both files, the device database's crash recovery would depend on a
        // super-journal that is found by absolute path, and iOS changes that path on an update.
        await database.query("PRAGMA backup.journal_mode = MEMORY");
        await database.query("PRAGMA backup.cache_size = -32768");
        return await work();
    } finally {
        await database.query("DETACH DATABASE backup");
    }
};

const countDifferences = async (executor, table) => {
    const [counts] = await executor.query(
        `SELECT count(*) FILTER (WHERE stored.deleted IS NOT 0) AS addedCount,
                count(*) FILTER (WHERE stored.deleted = 0 AND ${buildDifferenceCondition(table)})
                    AS changedCount,
                (SELECT count(*) FROM main.${table.name} WHERE deleted = 0)
                    - count(*) FILTER (WHERE stored.deleted = 0) AS removedCount
         FROM ${joinStoredRows(table)} WHERE saved.deleted = 0`,
    );
    return counts;
};

/**
 * Returns what the attached backup holds, `{totals, lastSoldAt, itemCount,
 * currency}`, and what restoring it would do to `sales` and to `items`, each as
 * `{addedCount, changedCount, removedCount}`.
 */
export const describeAttachedBackup = async executor => {
    const [sales] = await executor.query(
        `SELECT ${TOTALS_COLUMNS}, max(soldAt) AS lastSoldAt
         FROM backup.sales WHERE deleted = 0`,
    );
    const [{ itemCount }] = await executor.query(
        "SELECT count(*) AS itemCount FROM backup.items WHERE deleted = 0 AND mergedIntoId IS NULL",
    );
    const [currency] = await executor.query("SELECT currencySymbol, decimals FROM backup.settings");
    return {
        totals: toTotals(sales),
        lastSoldAt: sales.lastSoldAt,
        itemCount,
        currency,
        sales: await countDifferences(executor, SALES_TABLE),
        items: await countDifferences(executor, ITEMS_TABLE),
    };
};
