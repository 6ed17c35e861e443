const MONEY = { valueType: "money" };

/** `emptyText` says what applies when no column is chosen. `isOptional` fields start hidden. */
const SALES_FIELDS = [
    { role: "date", label: "Date", valueType: "date" },
    { role: "time", label: "Time", isOptional: true },
    { role: "item", label: "Item" },
    { role: "quantity", label: "Quantity", emptyText: "1 for each row" },
    { role: "price", label: "Price", ...MONEY },
    {
        role: "lineTotal",
        label: "Line total",
        emptyText: "Used when there’s no price",
        isOptional: true,
        ...MONEY,
    },
    { role: "discount", label: "Discount", isOptional: true, ...MONEY },
    { role: "fees", label: "Fees", isMultiple: true, ...MONEY },
    { role: "shipping", label: "Shipping you paid", isMultiple: true, ...MONEY },
    { role: "unitCost", label: "Unit cost", emptyText: "Taken from your items", ...MONEY },
    {
        role: "lineCost",
        label: "Line cost",
        emptyText: "Used when there’s no unit cost",
        isOptional: true,
        ...MONEY,
    },
    { role: "customer", label: "Customer", isOptional: true },
    { role: "channel", label: "Channel" },
    { role: "sku", label: "SKU", isOptional: true },
    { role: "orderId", label: "Order number", isOptional: true },
    { role: "note", label: "Note", isOptional: true },
    { role: "type", label: "Type", emptyText: "Sale, refund, expense or income", isOptional: true },
    { role: "status", label: "Status", emptyText: "Cancelled rows are skipped", isOptional: true },
    { role: "currency", label: "Currency", isOptional: true },
    { role: "exchangeRate", label: "Exchange rate", isOptional: true },
];

const ITEMS_FIELDS = [
    { role: "item", label: "Name" },
    { role: "sku", label: "SKU" },
    { role: "price", label: "Price", ...MONEY },
    { role: "unitCost", label: "Cost", ...MONEY },
];

/** A marketplace layout's own rules handle its other columns. */
const MARKETPLACE_ROLES = ["date", "item", "quantity", "price", "fees", "shipping", "unitCost"];

/** Returns the fields that the seller can map. */
export const listMappingFields = ({ target, layout, estimatesFees }) => {
    if (target === "items") {
        return ITEMS_FIELDS;
    }
    if (!layout.readRow) {
        return SALES_FIELDS;
    }
    const hasRole = role =>
        role in layout.textColumns ||
        role in layout.numberColumns ||
        (role === "unitCost" && !layout.hasNoItemNames) ||
        (role === "fees" && estimatesFees);
    return SALES_FIELDS.filter(({ role }) => MARKETPLACE_ROLES.includes(role) && hasRole(role));
};
