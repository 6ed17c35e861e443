import { ITEMS_TABLE, SALES_TABLE } from "./tables";
import { TOTALS_COLUMNS, toTotals } from "./salesTotals";

// In these queries `saved` is a row of the attached backup and `stored` is a row of this device.

const getComparedValues = (table, alias) =>
    ["deleted", ...table.fields].map(column =>
        // The name of a linked sale follows its item, so it is no difference of the sale's own.
        table === SALES_TABLE && column === "itemName"
            ? `iif(${alias}.itemId IS NULL, ${alias}.itemName, NULL)`
            : `${alias}.${column}`,
    );

/** Returns the FROM and WHERE clauses for the records of `table` that differ on the two sides. */
export const fromChangedRecords = table =>
    `FROM backup.${table.name} AS saved JOIN main.${table.name} AS stored ON stored.id = saved.id
     WHERE NOT (saved.deleted AND stored.deleted)
       AND (${getComparedValues(table, "saved")}) IS NOT (${getComparedValues(table, "stored")})`;

/** Returns the clauses for the records that only the backup has, deleted ones included. */
export const fromMissingRecords = table =>
    `FROM backup.${table.name} AS saved
     WHERE NOT EXISTS (SELECT 1 FROM main.${table.name} AS stored WHERE stored.id = saved.id)`;

/** Returns the clauses for the live records that the backup lacks. */
export const fromExtraRecords = table =>
    `FROM main.${table.name} AS stored NOT INDEXED WHERE stored.deleted = 0
       AND NOT EXISTS (SELECT 1 FROM backup.${table.name} AS saved WHERE saved.id = stored.id)`;

/** Runs `work()` with the database file at `path` attached as the schema `backup`. */
export const withAttachedBackup = async (database, path, work) => {
    await database.query("ATTACH DATABASE ? AS backup", [path]);
    try {
        // With a journal on both files, the device database's crash recovery would depend on a
        // super-journal that is found by absolute path, and iOS changes that path on an update.
        await database.query("PRAGMA backup.journal_mode = MEMORY");
        return await work();
    } finally {
        await database.query("DETACH DATABASE backup");
    }
};

const countDifferences = async (executor, table) => {
    const [counts] = await executor.query(
        `SELECT returnedCount + (SELECT count(*) ${fromMissingRecords(table)} AND saved.deleted = 0)
                    AS addedCount,
                changedCount,
                deletedCount + (SELECT count(*) ${fromExtraRecords(table)}) AS removedCount
         FROM (SELECT total(stored.deleted) AS returnedCount, total(saved.deleted) AS deletedCount,
                      total(saved.deleted = stored.deleted) AS changedCount
               ${fromChangedRecords(table)})`,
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
