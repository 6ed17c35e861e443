import { foldText } from "../../Domain/text";
import { listChannels } from "../channelsRepository";
import { NAME_KEY_COLUMNS } from "../tables";

/** Without search text, suggestions come from this many of the latest records. */
const RECENT_RECORD_COUNT = 2000;

const RECENT_SALES = `(SELECT * FROM sales WHERE deleted = 0
    ORDER BY soldAt DESC LIMIT ${RECENT_RECORD_COUNT})`;

/**
 * Returns the distinct values of `field` ("itemName", "customer" or "channel") that contain `text`,
 * most recently used first, optionally only from records of `recordType`.
 */
export const listUsedNames = async (
    executor,
    field,
    { text = "", recordType = null, limit = 50 },
) => {
    const keyColumn = NAME_KEY_COLUMNS[field];
    const searchKey = foldText(text.trim());
    const rows = await executor.query(
        `SELECT ${field} AS name, max(soldAt) AS lastSoldAt
         FROM ${searchKey ? "sales NOT INDEXED" : RECENT_SALES}
         WHERE instr(${keyColumn}, ?) AND ${keyColumn} <> '' AND deleted = 0
            AND recordType = coalesce(?, recordType)
         GROUP BY ${keyColumn} ORDER BY lastSoldAt DESC LIMIT ?`,
        [searchKey, recordType, limit],
    );
    return rows.map(row => row.name);
};

/** Returns the channels in use that contain `text`, then those that only have a fee preset. */
export const listChannelNames = async (executor, text = "") => {
    const usedNames = await listUsedNames(executor, "channel", { text });
    const usedKeys = new Set(usedNames.map(foldText));
    const presetNames = (await listChannels(executor))
        .map(channel => channel.name)
        .filter(name => !usedKeys.has(foldText(name)) && foldText(name).includes(foldText(text)));
    return [...usedNames, ...presetNames];
};

/** Returns the channel of the latest sale typed within `range`, or null. */
export const findLastTypedChannel = async (executor, range) => {
    const [row] = await executor.query(
        `SELECT channel FROM sales
         WHERE deleted = 0 AND soldAt >= ? AND soldAt < ? AND recordType = 'sale' AND orderId IS NULL
         ORDER BY createdAt DESC, rowid DESC LIMIT 1`,
        [range.start, range.end],
    );
    return row?.channel ?? null;
};

/** Returns `items` with each unset default price or cost taken from the item's latest sale. */
export const completeItemDefaults = async (executor, items) => {
    const rows = await executor.query(
        `SELECT items.id, unitPrice, iif(isCostMissing, NULL, unitCost) AS unitCost
         FROM items CROSS JOIN sales ON sales.rowid = (
            SELECT rowid FROM sales WHERE deleted = 0 AND itemKey = nameKey AND recordType = 'sale'
            ORDER BY soldAt DESC LIMIT 1
         )
         WHERE defaultPrice IS NULL OR defaultCost IS NULL`,
    );
    const latestSalesByItemId = new Map(rows.map(row => [row.id, row]));
    return items.map(item => {
        const latestSale = latestSalesByItemId.get(item.id);
        return {
            ...item,
            defaultPrice: item.defaultPrice ?? latestSale?.unitPrice ?? null,
            defaultCost: item.defaultCost ?? latestSale?.unitCost ?? null,
        };
    });
};
