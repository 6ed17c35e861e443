import { formatCount } from "../../../Domain/text";
import { createLine } from "./rowResults";

export const etsyOrders = {
    id: "etsy-orders",
    name: "an Etsy orders export",
    channel: "Etsy",
    dateOrder: "mdy",
    hasNoItemNames: true,
    signature: ["date", "orderId", "price", "fees"],
    distinctiveColumns: ["Buyer User ID", "Order Value", "Card Processing Fees", "Order Net"],
    textColumns: {
        date: ["Sale Date"],
        customer: ["Full Name", "Buyer"],
        orderId: ["Order ID"],
        currency: ["Currency"],
        itemCount: ["Number of Items"],
    },
    numberColumns: {
        price: ["Order Value"],
        discount: ["Discount Amount", "Coupon Discount"],
        fees: ["Card Processing Fees"],
    },
    readRow: row => {
        const itemCount = Number(row.getText("itemCount"));
        return [
            createLine(row, {
                revenue: row.getPrice() - row.getCents("discount"),
                note: itemCount > 0 ? formatCount(itemCount, "item") : "",
            }),
        ];
    },
};
