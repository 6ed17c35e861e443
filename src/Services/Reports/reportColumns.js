import { RECORD_TYPE_LABELS } from "../../Domain/records";

export const NO_RECORDS_LABEL = "No records";
export const TOTAL_LABEL = "Total";

const createColumn = (title, type, field, options) => ({
    title,
    type,
    field,
    getValue: row => row[field],
    ...options,
});

/**
 * The columns of the CSV and Excel XML reports. The importer reads these titles. "storedMoney" is
 * money as the seller entered it and "computedMoney" a result; `hasTotal` columns are summed.
 */
export const REPORT_COLUMNS = [
    createColumn("Date", "date", "soldAt"),
    createColumn("Type", "text", "recordType", {
        getValue: row => RECORD_TYPE_LABELS[row.recordType],
    }),
    createColumn("Item", "text", "itemName"),
    createColumn("Quantity", "quantity", "quantity"),
    createColumn("Unit price", "storedMoney", "unitPrice"),
    createColumn("Unit cost", "storedMoney", "unitCost"),
    createColumn("Fees", "storedMoney", "fees", { hasTotal: true }),
    createColumn("Shipping", "storedMoney", "shipping", { hasTotal: true }),
    createColumn("Amount", "computedMoney", "amount", { hasTotal: true }),
    createColumn("Profit", "computedMoney", "profit", { hasTotal: true }),
    createColumn("Customer", "text", "customer"),
    createColumn("Channel", "text", "channel"),
    createColumn("Order", "text", "orderId"),
    createColumn("Note", "text", "note"),
];
