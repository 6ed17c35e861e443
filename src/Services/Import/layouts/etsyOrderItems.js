import { calculateGoodsTotal, createAdjustment, createLine } from "./rowResults";

export const etsyOrderItems = {
    id: "etsy-order-items",
    name: "an Etsy order items export",
    channel: "Etsy",
    dateOrder: "mdy",
    signature: ["date", "item", "price", "orderId", "marker"],
    textColumns: {
        date: ["Sale Date"],
        item: ["Item Name"],
        sku: ["SKU"],
        customer: ["Buyer", "Ship Name", "Delivery Name"],
        note: ["Variations"],
        orderId: ["Order ID"],
        currency: ["Currency"],
        marker: ["Listing ID", "Listings Type", "Order Shipping", "Order Delivery", "Variations"],
    },
    numberColumns: {
        quantity: ["Quantity"],
        price: ["Price"],
        discount: ["Discount Amount", "Coupon Discount"],
    },
    readRow: row => [
        createLine(row, { revenue: calculateGoodsTotal(row) }),
        // The discount is the whole order's, though only its first row shows it.
        createAdjustment(-row.getCents("discount")),
    ],
};
