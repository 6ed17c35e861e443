import { SKIP_REASONS } from "../reasons";
import { createLine, skipRow } from "./rowResults";

/** Amazon quotes nothing, but a spreadsheet that saved the file again quotes cells as CSV does. */
const SPREADSHEET_QUOTING_PATTERN = /^"(?=.*(?:""|,))((?:[^"]|"")*)"$/;

const splitLine = line =>
    line.split("\t").map(cell => {
        const match = SPREADSHEET_QUOTING_PATTERN.exec(cell);
        return match ? match[1].replaceAll('""', '"') : cell;
    });

const isCancelled = (row, role) => row.getKeyword(role).startsWith("cancel");

export const amazonAllOrders = {
    id: "amazon-all-orders",
    name: "an Amazon All Orders report",
    channel: "Amazon",
    identifiesLinesBySku: true,
    signature: ["orderId", "date", "item", "price"],
    distinctiveColumns: ["amazon-order-id", "merchant-order-id", "fulfillment-channel"],
    textColumns: {
        orderId: ["amazon-order-id"],
        date: ["purchase-date"],
        item: ["product-name"],
        sku: ["sku"],
        orderStatus: ["order-status"],
        itemStatus: ["item-status"],
        currency: ["currency"],
    },
    numberColumns: {
        quantity: ["quantity"],
        price: ["item-price"],
        discount: ["item-promotion-discount"],
    },
    createLineSplitter: (text, { delimiter }) =>
        delimiter === "\t" && !/"amazon-order-id"/i.test(text) ? splitLine : null,
    readRow: row => {
        if (isCancelled(row, "orderStatus") || isCancelled(row, "itemStatus")) {
            return skipRow(SKIP_REASONS.cancelled);
        }
        // Replacements and orders that Amazon ships for another shop have no price.
        if (row.getText("price") === "") {
            return skipRow(SKIP_REASONS.noAmount);
        }
        return [createLine(row, { revenue: row.getPrice() - Math.abs(row.getCents("discount")) })];
    },
};
