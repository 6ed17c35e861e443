import { UserFacingError } from "../Domain/errors";
import { createItemLookup } from "../Domain/itemLookup";
import { fromScaledInteger } from "../Domain/Money/money";
import { foldText } from "../Domain/text";
import { selectRecords } from "./recordReader";
import { updateRecords, writeChanges } from "./recordWriter";
import { IN_LIST, sumAsText } from "./sqlFragments";
import { ITEMS_TABLE } from "./tables";

const selectItemLookup = async (executor, whereClause, parameters) =>
    createItemLookup(
        await selectRecords(
            executor,
            ITEMS_TABLE,
            `${whereClause} ORDER BY nameKey, id`,
            parameters,
        ),
    );

/** Returns the lookup of `createItemLookup` over all items; its `liveItems` are sorted by name. */
export const loadItemLookup = executor => selectItemLookup(executor, "");

/** Returns the lookup over the items that match the SQL `condition` and those they were merged into. */
const loadPartialItemLookup = (executor, condition, parameters) =>
    selectItemLookup(
        executor,
        `WHERE id IN (
            WITH RECURSIVE chain (id) AS (
                SELECT id FROM items WHERE ${condition}
                UNION SELECT mergedIntoId FROM chain JOIN items USING (id)
            )
            SELECT id FROM chain
        )`,
        parameters,
    );

/** Returns the `findByName` of `loadItemLookup` for `names` only, without reading every item. */
export const loadItemFinder = async (executor, names) => {
    const nameKeys = JSON.stringify([...new Set(names)].map(foldText));
    return (await loadPartialItemLookup(executor, `nameKey ${IN_LIST}`, [nameKeys])).findByName;
};

/**
 * Gives each sale the current name of its item, or of the item that it was merged into. This is no
 * change to the sale, as every device derives it. `itemId` stays, so a merge can be reverted.
 * Pass `saleIds` to refresh only those sales.
 */
export const refreshSaleItemNames = async (transaction, saleIds = null) => {
    const { survivorsById } = await loadPartialItemLookup(transaction, "mergedIntoId IS NOT NULL");
    const names = [...survivorsById].map(([id, { name }]) => [id, name, foldText(name)]);
    await transaction.query(
        `WITH names AS MATERIALIZED (
            SELECT id AS itemId, name, nameKey FROM items WHERE mergedIntoId IS NULL
            UNION SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
         )
         UPDATE sales SET itemName = names.name, itemKey = names.nameKey
         FROM names
         WHERE names.itemId = +sales.itemId AND names.name <> sales.itemName
         ${saleIds ? `AND sales.id ${IN_LIST}` : ""}`,
        (saleIds ? [names, saleIds] : [names]).map(list => JSON.stringify(list)),
    );
};

/** Adds or updates a whole `item`. Throws "duplicate-name" when another live item has its name. */
export const saveItem = async (transaction, item) => {
    const { liveItems, survivorsById } = await loadItemLookup(transaction);
    const nameKey = foldText(item.name);
    if (liveItems.some(other => other.id !== item.id && foldText(other.name) === nameKey)) {
        throw new UserFacingError("duplicate-name", "You already have an item with this name");
    }
    await writeChanges(transaction, ITEMS_TABLE, [item]);
    const previous = survivorsById.get(item.id);
    if (previous && previous.name !== item.name) {
        await refreshSaleItemNames(transaction);
    }
};

const isItemInUse = async (executor, item) => {
    const rows = await executor.query(
        "SELECT 1 FROM sales WHERE deleted = 0 AND itemKey = ? AND itemId IS NOT NULL LIMIT 1",
        [foldText(item.name)],
    );
    return rows.length > 0;
};

/** Returns the deleted items that a record refers to and that no live item has replaced. */
export const listDeletedItemsInUse = executor =>
    selectRecords(
        executor,
        ITEMS_TABLE,
        `WHERE deleted = 1 AND mergedIntoId IS NULL
        AND nameKey NOT IN (SELECT nameKey FROM items WHERE deleted = 0 AND mergedIntoId IS NULL)
        AND EXISTS (
            SELECT 1 FROM sales
            WHERE sales.deleted = 0 AND itemKey = items.nameKey AND itemId IS NOT NULL
        )`,
    );

/** Throws "item-in-use" when a record refers to `item`. */
export const deleteItem = async (transaction, item) => {
    if (await isItemInUse(transaction, item)) {
        throw new UserFacingError("item-in-use", "This item has sales. Archive it instead.");
    }
    await updateRecords(transaction, ITEMS_TABLE, [item.id], { deleted: true });
};

export const setItemArchived = (transaction, itemId, archived) =>
    updateRecords(transaction, ITEMS_TABLE, [itemId], { archived });

/** Makes the sales of `sourceId` count as those of `targetId`. */
export const mergeItems = async (transaction, { sourceId, targetId }) => {
    await updateRecords(transaction, ITEMS_TABLE, [sourceId], { mergedIntoId: targetId });
    await refreshSaleItemNames(transaction);
};

/** Returns the live items by name, each with `recordCount`, `unitsSold` and `profit`. */
export const listItemsWithTotals = async executor => {
    const { liveItems } = await loadItemLookup(executor);
    const rows = await executor.query(
        `SELECT itemKey, count(*) AS recordCount,
                ${sumAsText("iif(recordType = 'sale', quantityScaled, 0)")} AS unitsSold,
                ${sumAsText("profitScaled")} AS profit
         FROM sales WHERE deleted = 0 AND recordType IN ('sale', 'refund') GROUP BY itemKey`,
    );
    const rowsByKey = new Map(rows.map(row => [row.itemKey, row]));
    return liveItems.map(item => {
        const row = rowsByKey.get(foldText(item.name));
        return {
            ...item,
            recordCount: row?.recordCount ?? 0,
            unitsSold: fromScaledInteger(row?.unitsSold ?? 0),
            profit: fromScaledInteger(row?.profit ?? 0),
        };
    });
};
