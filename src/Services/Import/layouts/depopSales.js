import { createCommission, createLabel, createLine, createRefund } from "./rowResults";

export const depopSales = {
    id: "depop-sales",
    name: "a Depop sales export",
    channel: "Depop",
    dateOrderByCurrency: { $: "mdy", USD: "mdy", GBP: "dmy" },
    signature: ["date", "price", "marker"],
    distinctiveColumns: ["Depop Payments fee", "Boosting fee", "Fees refunded to seller"],
    textColumns: {
        date: ["Date of sale"],
        time: ["Time of sale"],
        item: ["Description"],
        customer: ["Buyer"],
        bundle: ["Bundle"],
        marker: ["Depop fee", "Depop Payments fee"],
    },
    numberColumns: {
        price: ["Item price"],
        fees: ["Depop fee", "Boosting fee"],
        paymentFee: ["Depop Payments fee"],
        shipping: ["USPS Cost"],
        refunds: ["Refunded to buyer amount"],
        refundedFees: ["Fees refunded to seller"],
    },
    /** Depop has no order id; the rows of a bundle share their date, time and buyer. */
    readGroupKey: row =>
        row.getKeyword("bundle") === "yes"
            ? `${row.getDate()?.wallTime}|${row.getText("customer")}`
            : null,
    readRow: row => {
        const title = row.getText("item").split("\n")[0].trim();
        const refund = row.getCents("refunds") - row.getCents("refundedFees");
        return [
            createLine(row, { title, revenue: row.getPrice(), shipping: 0 }),
            createCommission(-row.getCents("paymentFee")),
            createLabel(-row.getCents("shipping")),
            createRefund(-refund, { title }),
        ];
    },
};
