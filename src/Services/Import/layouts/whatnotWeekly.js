import { createLine, createRefund, createStandalone } from "./rowResults";
import { readWhatnotTitle } from "./whatnotShow";

export const whatnotWeekly = {
    id: "whatnot-weekly",
    name: "a Whatnot weekly report",
    channel: "Whatnot",
    timeZone: "UTC",
    hasRowPerEvent: true,
    signature: ["type", "item", "price", "net"],
    distinctiveColumns: ["LEDGER_TRANSACTION_ID", "LIVESTREAM_ID", "POST_COUPON_PRICE"],
    textColumns: {
        date: ["ORDER_PLACED_AT_UTC", "TRANSACTION_COMPLETED_AT_UTC"],
        type: ["TRANSACTION_TYPE"],
        message: ["TRANSACTION_MESSAGE"],
        item: ["LISTING_TITLE"],
        sku: ["SKU"],
        customer: ["BUYER_NAME"],
        orderId: ["ORDER_ID"],
        currency: ["TRANSACTION_CURRENCY"],
    },
    numberColumns: {
        quantity: ["QUANTITY_SOLD"],
        price: ["POST_COUPON_PRICE"],
        unitCost: ["COST_OF_GOODS"],
        shipping: ["SHIPPING_FEE"],
        fees: [
            "COMMISSION_FEE",
            "PAYMENT_PROCESSING_FEE",
            "TAX_ON_COMMISSION_FEE",
            "TAX_ON_PAYMENT_PROCESSING_FEE",
        ],
        net: ["TRANSACTION_AMOUNT"],
    },
    readLedgerNet: row => row.getCents("net"),
    readRow: row => {
        const type = row.getKeyword("type");
        const title = readWhatnotTitle(row);
        if (type === "orderearnings") {
            return [createLine(row, { title, revenue: row.getCents("price") })];
        }
        const net = row.getCents("net");
        const details = { customer: row.getText("customer"), note: row.getText("message") };
        return type === "orderrefund"
            ? [createRefund(net, { ...details, title })]
            : [createStandalone(net, { ...details, title: type === "tip" ? "Tip" : "Adjustment" })];
    },
};
