/** The columns that eBay's transaction report and order earnings report share. */
export const EBAY_TEXT_COLUMNS = {
    orderId: ["Order number", "Bestellnummer"],
    item: ["Item title", "Angebotstitel"],
    customer: ["Buyer name", "Buyer username", "Name des Käufers"],
    currency: ["Payout currency", "Auszahlungswährung"],
    transactionCurrency: ["Transaction currency", "Transaktionswährung"],
};

export const EBAY_NUMBER_COLUMNS = {
    quantity: ["Quantity", "Stückzahl"],
    price: ["Item subtotal", "Zwischensumme Artikel"],
    buyerShipping: [
        "Shipping and handling",
        "Postage and packaging",
        "Postage and handling",
        "Verpackung und Versand",
    ],
    sellerTax: ["Seller collected tax"],
};

export const isForeignCurrency = row => {
    const currencies = [row.getText("transactionCurrency"), row.getText("currency")];
    return !currencies.includes("") && currencies[0] !== currencies[1];
};

/** Returns the seller-collected tax that `row` pays out, which is none if gross leaves it out. */
export const readPaidOutTax = (row, revenue) =>
    row.getOptionalCents("gross") === revenue ? 0 : row.getCents("sellerTax");
