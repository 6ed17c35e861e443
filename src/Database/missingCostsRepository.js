import { UserFacingError } from "../Domain/errors";
import { findExcessTotal } from "../Domain/Forms/validation";
import { Decimal } from "../Domain/Money/money";
import { foldText } from "../Domain/text";
import { loadItemLookup } from "./itemsRepository";
import { selectRecords } from "./recordReader";
import { updateRecords, writeChanges } from "./recordWriter";
import { sumAsText } from "./sqlFragments";
import { ITEMS_TABLE, SALES_TABLE } from "./tables";

const WITHOUT_COST = "NOT INDEXED WHERE deleted = 0 AND isCostMissing = 1";

export const countSalesWithoutCost = async executor => {
    const [{ saleCount }] = await executor.query(
        `SELECT count(*) AS saleCount FROM sales ${WITHOUT_COST}`,
    );
    return saleCount;
};

/**
 * Returns `items`, the `{item, saleCount, averagePrice}` of each item with sales that have no cost,
 * best sellers first, and `unnamedSaleCount`, the number of such sales without an item.
 */
export const listMissingCosts = async executor => {
    const lookup = await loadItemLookup(executor);
    const rows = await executor.query(
        `SELECT iif(itemId IS NULL, '', itemKey) AS nameKey, count(*) AS saleCount,
                ${sumAsText("amountScaled")} AS amount, ${sumAsText("quantityScaled")} AS quantity
         FROM sales ${WITHOUT_COST} GROUP BY nameKey ORDER BY sum(amountScaled) DESC, nameKey`,
    );
    const entries = rows.map(({ nameKey, saleCount, amount, quantity }) => ({
        item: lookup.findByName(nameKey),
        saleCount,
        averagePrice: new Decimal(amount).dividedBy(quantity).toFixed(),
    }));
    return {
        items: entries.filter(entry => entry.item),
        unnamedSaleCount: entries.reduce(
            (sum, { item, saleCount }) => sum + (item ? 0 : saleCount),
            0,
        ),
    };
};

/**
 * Sets `unitCost` on every sale of `item` that has no cost, and as the item's default cost.
 * Returns the argument of `revertItemCost`.
 */
export const addItemCost = async (transaction, { item, unitCost }) => {
    const sales = await selectRecords(
        transaction,
        SALES_TABLE,
        "WHERE deleted = 0 AND itemKey = ? AND isCostMissing = 1 AND itemId IS NOT NULL",
        [foldText(item.name)],
    );
    const costedSales = sales.map(sale => ({ ...sale, unitCost, isCostMissing: false }));
    if (costedSales.some(findExcessTotal)) {
        throw new UserFacingError("excess-cost", "This cost is too large for the quantity sold");
    }
    await writeChanges(transaction, SALES_TABLE, costedSales);
    await updateRecords(transaction, ITEMS_TABLE, [item.id], { defaultCost: unitCost });
    return { item, saleIds: sales.map(sale => sale.id) };
};

export const revertItemCost = async (transaction, { item, saleIds }) => {
    await updateRecords(transaction, SALES_TABLE, saleIds, {
        unitCost: "0.00",
        isCostMissing: true,
    });
    await updateRecords(transaction, ITEMS_TABLE, [item.id], { defaultCost: item.defaultCost });
};
