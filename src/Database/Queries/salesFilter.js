import { foldText } from "../../Domain/text";
import { NAME_KEY_COLUMNS } from "../tables";

const SEARCH_COLUMNS = [...Object.values(NAME_KEY_COLUMNS), "noteKey"];

/** Ranges up to this length hold few enough rows to read through the date index and sort. */
const SHORT_RANGE_MS = 32 * 24 * 60 * 60 * 1000;

/** The index of each name field, the most selective first. */
export const NAME_INDEXES = {
    itemName: "salesByItem",
    customer: "salesByCustomer",
    channel: "salesByChannel",
};

/** The indexes whose columns salesByChannel has too. */
const CHANNEL_COVERED_INDEXES = ["salesByDate", "salesByAmount", "salesByProfit", "salesByChannel"];

const isSet = value => value !== null && value !== undefined;

/**
 * Translates a sales filter into `{where, parameters}`. Every member is optional:
 * `start` and `end` (a range), `itemName`, `customer`, `channel` (whole names in any case; "" matches
 * records without one) and `text` (a literal part of the item, customer, channel, note or order id).
 */
export const buildSalesCondition = filter => {
    const conditions = ["deleted = 0"];
    const parameters = [];
    if (filter.start) {
        conditions.push("soldAt >= ? AND soldAt < ?");
        parameters.push(filter.start, filter.end);
    }
    for (const [member, column] of Object.entries(NAME_KEY_COLUMNS)) {
        if (isSet(filter[member])) {
            conditions.push(`${column} = ?`);
            parameters.push(foldText(filter[member]));
        }
    }
    const searchKey = foldText(filter.text?.trim() ?? "");
    if (searchKey) {
        conditions.push(`(${SEARCH_COLUMNS.map(column => `instr(${column}, ?)`).join(" OR ")})`);
        parameters.push(...SEARCH_COLUMNS.map(() => searchKey));
    }
    return { where: conditions.join(" AND "), parameters };
};

/**
 * Returns the FROM target that reads `filter` fastest. `coveringIndex` is the index that answers the
 * query by itself when only dates are filtered, or null. Otherwise a long range is quicker by a
 * table scan than by an index lookup for each row, which SQLite's planner cannot tell.
 */
export const selectSalesSource = (filter, coveringIndex = null) => {
    const nameIndex = Object.entries(NAME_INDEXES).find(([member]) => isSet(filter[member]))?.[1];
    const hasText = Boolean(filter.text?.trim());
    // An item or a customer has few records. A channel can have most, so its index must cover.
    const isChannelCovered = !hasText && CHANNEL_COVERED_INDEXES.includes(coveringIndex);
    if (nameIndex && (nameIndex !== NAME_INDEXES.channel || isChannelCovered)) {
        return `sales INDEXED BY ${nameIndex}`;
    }
    if (filter.start && new Date(filter.end) - new Date(filter.start) <= SHORT_RANGE_MS) {
        return "sales INDEXED BY salesByDate";
    }
    return coveringIndex && !nameIndex && !hasText
        ? `sales INDEXED BY ${coveringIndex}`
        : "sales NOT INDEXED";
};
