import { SKIP_REASONS } from "../reasons";
import { sumBy } from "../values/cents";
import {
    calculateGoodsTotal,
    createAdjustment,
    createLine,
    createRefund,
    skipRow,
} from "./rowResults";

const readLineRevenue = row => calculateGoodsTotal(row) - row.getCents("lineDiscount");

/** Discount Amount includes the lines' own discounts; the rest is the whole order's. */
const readOrderDiscount = order => {
    const totalDiscount = order.findRow("discount")?.getCents("discount") ?? 0;
    return Math.max(0, totalDiscount - sumBy(order.rows, row => row.getCents("lineDiscount")));
};

/** Refunded Amount includes tax and shipping, which never counted as revenue. */
const readRefund = (row, order) =>
    Math.min(
        row.getCents("refunds"),
        Math.max(0, sumBy(order.rows, readLineRevenue) - readOrderDiscount(order)),
    );

export const shopifyOrders = {
    id: "shopify-orders",
    name: "a Shopify orders export",
    channel: "Shopify",
    signature: ["orderId", "date", "item", "price"],
    distinctiveColumns: ["Financial Status", "Lineitem name", "Lineitem price"],
    textColumns: {
        orderId: ["Name"],
        date: ["Created at"],
        item: ["Lineitem name"],
        sku: ["Lineitem sku"],
        customer: ["Billing Name", "Shipping Name"],
        note: ["Notes"],
        status: ["Financial Status"],
        cancelledAt: ["Cancelled at"],
        currency: ["Currency"],
    },
    numberColumns: {
        quantity: ["Lineitem quantity"],
        price: ["Lineitem price"],
        lineDiscount: ["Lineitem discount"],
        discount: ["Discount Amount"],
        refunds: ["Refunded Amount"],
    },
    readRow: (row, order) => {
        if (order.getText("cancelledAt") || order.getText("status").toLowerCase() === "voided") {
            return skipRow(SKIP_REASONS.cancelled);
        }
        const customer = order.getText("customer");
        return [
            createLine(row, { revenue: readLineRevenue(row), customer }),
            createAdjustment(row === order.findRow("discount") ? -readOrderDiscount(order) : 0),
            createRefund(row === order.findRow("refunds") ? -readRefund(row, order) : 0),
        ];
    },
};
