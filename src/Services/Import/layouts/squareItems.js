import { SKIP_REASONS } from "../reasons";
import { createLine, createRefund, skipRow } from "./rowResults";

/** Square calls the only variation of an item "Regular". */
const readTitle = row => {
    const variation = row.getText("variation");
    const title = row.getTitle() || "Custom Amount";
    return variation === "" || variation === "Regular" ? title : `${title} - ${variation}`;
};

export const squareItems = {
    id: "square-items",
    name: "a Square item details export",
    channel: "Square",
    hasRowPerEvent: true,
    signature: ["date", "item", "price", "marker"],
    distinctiveColumns: ["Price Point Name", "Modifiers Applied", "Itemization Type"],
    textColumns: {
        date: ["Date"],
        time: ["Time"],
        timeZone: ["Time Zone"],
        item: ["Item"],
        variation: ["Price Point Name"],
        sku: ["SKU"],
        customer: ["Customer Name"],
        note: ["Notes"],
        orderId: ["Transaction ID"],
        type: ["Event Type"],
        marker: ["Price Point Name", "Event Type", "Itemization Type"],
    },
    numberColumns: { quantity: ["Qty"], price: ["Net Sales"] },
    readRow: row => {
        const title = readTitle(row);
        const revenue = row.getPrice();
        const quantity = Number(row.getDecimal("quantity") ?? 1);
        if (row.getKeyword("type") === "refund" || quantity < 0) {
            const details = { title, sku: row.getText("sku"), customer: row.getText("customer") };
            return [createRefund(revenue, details)];
        }
        return quantity === 0 && revenue === 0
            ? skipRow(SKIP_REASONS.noAmount)
            : [createLine(row, { title, revenue })];
    },
};
