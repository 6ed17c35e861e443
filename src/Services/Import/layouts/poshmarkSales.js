import { createLine } from "./rowResults";

export const poshmarkSales = {
    id: "poshmark-sales",
    name: "a Poshmark sales report",
    channel: "Poshmark",
    dateOrder: "mdy",
    derivesFees: true,
    signature: ["date", "item", "price", "earnings"],
    distinctiveColumns: ["Bundle Order?", "Offer Order", "Seller Shipping Discount"],
    textColumns: {
        date: ["Order Date"],
        item: ["Listing Title"],
        sku: ["SKU"],
        orderId: ["Order Id"],
        customer: ["Buyer Username"],
    },
    numberColumns: {
        price: ["Order Price"],
        unitCost: ["Cost Price"],
        shipping: ["Seller Shipping Discount"],
        labelUpgrade: ["Upgraded Shipping Label Fee"],
        earnings: ["Net Earnings", "Your Earnings"],
    },
    readRow: row => {
        const revenue = row.getPrice();
        const hasUpgrade = row.getCents("labelUpgrade") !== 0;
        return [
            createLine(row, {
                revenue,
                fees: revenue - row.getCents("shipping") - row.getPrice("earnings"),
                note: hasUpgrade ? `Upgraded shipping label: ${row.getText("labelUpgrade")}` : "",
            }),
        ];
    },
};
