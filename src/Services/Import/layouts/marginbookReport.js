/** The app's own CSV report. It has no `readRow`, so it is read as a sheet with known columns. */
export const marginbookReport = {
    id: "marginbook-report",
    name: "a Marginbook report",
    decimalMark: ".",
    hasExactFees: true,
    signature: ["date", "type", "item", "price", "unitCost", "fees", "shipping", "orderId"],
    textColumns: {
        date: ["Date"],
        type: ["Type"],
        item: ["Item"],
        customer: ["Customer"],
        channel: ["Channel"],
        orderId: ["Order"],
        note: ["Note"],
    },
    numberColumns: {
        quantity: ["Quantity"],
        price: ["Unit price"],
        unitCost: ["Unit cost"],
        fees: ["Fees"],
        shipping: ["Shipping"],
    },
};
