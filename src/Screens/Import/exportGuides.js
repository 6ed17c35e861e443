/** Where each marketplace keeps its exports. The first of `files` gives the truest profit. */
export const EXPORT_GUIDES = [
    {
        name: "Etsy",
        summary: "Monthly statement + order items",
        files: [
            {
                title: "Monthly statement",
                path: "Shop Manager › Finances › Monthly statements › Generate CSV",
                detail: "Has every fee, ad, label and refund, but no item names.",
            },
            {
                title: "Order items",
                path: "Shop Manager › Settings › Options › Download Data › Order Items",
                detail: "Adds the item names. Import both, in either order: each order counts once.",
            },
        ],
    },
    {
        name: "eBay",
        summary: "Order earnings report",
        files: [
            {
                title: "Order earnings report",
                path: "Seller Hub › Payments › Reports › Order earnings report",
                detail: "Has each order’s fees, ads, labels and refunds.",
            },
            {
                title: "Transaction report",
                path: "Seller Hub › Payments › Reports › Transaction report",
                detail: "Adds costs that belong to no order, such as your store subscription.",
            },
            {
                title: "Orders report",
                path: "Seller Hub › Orders › Download report",
                detail: "Has no fees or labels, so profit is an estimate.",
            },
        ],
    },
    {
        name: "Amazon",
        summary: "Transaction report",
        files: [
            {
                title: "Transaction report",
                path: "Seller Central › Payments › Reports Repository › Transaction",
                detail: "Has every fee, label and refund.",
            },
            {
                title: "All Orders report",
                path: "Seller Central › Orders › Order Reports › All Orders",
                detail: "Has no fees, so profit is an estimate.",
            },
        ],
    },
    {
        name: "Shopify",
        summary: "Products, then orders",
        files: [
            {
                title: "Orders",
                path: "Orders › Export › Plain CSV file",
                detail: "Has discounts and refunds. Fees are estimated from your channel fees.",
            },
            {
                title: "Products",
                path: "Products › Export › Plain CSV file",
                detail: "Import this first, and each sale takes its cost per item.",
            },
        ],
    },
    {
        name: "Poshmark",
        summary: "My Sales Report",
        files: [
            {
                title: "My Sales Report",
                path: "My Seller Tools › My Sales Report › Email report",
                detail: "Has your earnings, shipping discounts and any cost price you entered.",
            },
        ],
    },
    {
        name: "Mercari",
        summary: "Sales report",
        files: [
            {
                title: "Sales report",
                path: "On the website: Listings › Completed › Download sales report",
                detail: "Has all of your fees and shipping.",
            },
        ],
    },
    {
        name: "Depop",
        summary: "Sales download",
        files: [
            {
                title: "Sales download",
                path: "On the website: Selling hub › Stats › Download sales",
                detail: "Has payment fees, boosting fees and refunds.",
            },
        ],
    },
    {
        name: "Square",
        summary: "Items detail CSV",
        files: [
            {
                title: "Items detail CSV",
                path: "Square Dashboard › Transactions › Export › Items Detail CSV",
                detail: "Has discounts and refunds. Fees are estimated from your channel fees.",
            },
        ],
    },
    {
        name: "PayPal",
        summary: "Activity download",
        files: [
            {
                title: "Activity download",
                path: "Reports › Activity download › CSV",
                detail: "Only sales and their refunds are imported. Leave it out if your shop’s own export has the same sales, or they count twice.",
            },
        ],
    },
    {
        name: "Whatnot",
        summary: "Weekly orders report",
        files: [
            {
                title: "Weekly orders report",
                path: "Seller Hub › Financials › Statements",
                detail: "Has fees, shipping, tips and refunds.",
            },
            {
                title: "Show export",
                path: "Seller Hub › Shipments › pick a show › Export",
                detail: "Has no fees, so profit is an estimate.",
            },
        ],
    },
];
