import {
    calculateScaledAmount,
    calculateScaledProfit,
    toScaledInteger,
} from "../Domain/Money/money";
import { foldText } from "../Domain/text";

// A synced table's record is `id`, `updatedAt`, `deviceId`, `deleted` and the table's `fields`.
// `derivedColumns` are computed from the fields at each write, for SQL to search, sort and sum.

const joinLines = (first, second) =>
    first && second ? `${first}\n${second}` : first || second || "";

export const SALES_TABLE = {
    name: "sales",
    fields: [
        "recordType",
        "soldAt",
        "itemId",
        "itemName",
        "quantity",
        "unitPrice",
        "unitCost",
        "fees",
        "shipping",
        "customer",
        "channel",
        "note",
        "orderId",
        "sourceRowKeys",
        "isCostMissing",
        "createdAt",
    ],
    booleanFields: ["isCostMissing"],
    derivedColumns: {
        itemKey: sale => foldText(sale.itemName),
        customerKey: sale => foldText(sale.customer ?? ""),
        channelKey: sale => foldText(sale.channel ?? ""),
        noteKey: sale => foldText(joinLines(sale.note, sale.orderId)),
        amountScaled: calculateScaledAmount,
        profitScaled: calculateScaledProfit,
        quantityScaled: sale => toScaledInteger(sale.quantity),
        feesScaled: sale => toScaledInteger(sale.fees),
        shippingScaled: sale => toScaledInteger(sale.shipping),
    },
};

/** The folded column of each name field of SALES_TABLE. */
export const NAME_KEY_COLUMNS = {
    itemName: "itemKey",
    customer: "customerKey",
    channel: "channelKey",
};

export const ITEMS_TABLE = {
    name: "items",
    fields: ["name", "sku", "defaultPrice", "defaultCost", "archived", "mergedIntoId"],
    booleanFields: ["archived"],
    derivedColumns: { nameKey: item => foldText(item.name) },
};

export const CHANNELS_TABLE = {
    name: "channels",
    fields: ["name", "feePercent", "feeFixed"],
    booleanFields: [],
    derivedColumns: {},
};

export const SETTINGS_TABLE = {
    name: "settings",
    fields: [
        "currencyCode",
        "currencySymbol",
        "decimals",
        "weekStart",
        "dateFormat",
        "timeFormat",
        "defaultEmail",
        "defaultQuantity",
        "defaultChannel",
        "defaultItemId",
        "isMonthlyReportEnabled",
        "monthlyReportDay",
        "monthlyReportFormat",
    ],
    booleanFields: ["isMonthlyReportEnabled"],
    derivedColumns: {},
};

export const SYNCED_TABLES = [SETTINGS_TABLE, CHANNELS_TABLE, ITEMS_TABLE, SALES_TABLE];
