export const CHANNELS = {
    etsy: { name: "Etsy", feePercent: "9.5", feeFixed: "0.45" },
    ebay: { name: "eBay", feePercent: "13.6", feeFixed: "0.40" },
    stall: { name: "Market stall", feePercent: "2.6", feeFixed: "0.15" },
    studio: { name: "Studio", feePercent: "3", feeFixed: "0.00" },
};

const defineProduct = (name, sku, defaultPrice, defaultCost, shipping, salesWeight) => ({
    item: { name, sku, defaultPrice, defaultCost },
    shipping,
    salesWeight,
});

/** `shipping` is what an online order costs to send; `salesWeight` is how often the item sells. */
export const PRODUCTS = {
    mug: defineProduct("Speckled stoneware mug", "MUG-01", "28.00", "7.25", "4.26", 9),
    tote: defineProduct("Linen tote bag", "BAG-01", "42.00", "10.80", "4.95", 5),
    bowl: defineProduct("Serving bowl", "BWL-02", "64.00", "12.40", "6.87", 3),
    vase: defineProduct("Bud vase", "VAS-01", "22.00", "4.10", "4.26", 4),
    seconds: defineProduct("Bud vase, seconds", "VAS-01S", "9.00", "4.10", "6.48", 1),
    towels: defineProduct("Block-printed tea towels", "TWL-02", "26.00", "8.60", "3.90", 5),
    planter: defineProduct("Hanging planter", "PLN-01", "46.00", "11.30", "7.40", 3),
    cups: defineProduct("Espresso cups, set of 2", "CUP-02", "38.00", "8.90", "5.20", 3),
    runner: defineProduct("Handwoven table runner", "RUN-01", "88.00", "31.50", "6.10", 2),
    dish: defineProduct("Ring dish", "DSH-01", "14.00", "2.35", "3.90", 4),
    lesson: defineProduct("Wheel-throwing lesson", null, "60.00", "0.00", "0.00", 0),
};

export const ARCHIVED_ITEM = {
    name: "Macramé wall hanging",
    defaultPrice: "54.00",
    defaultCost: "16.00",
    archived: true,
};

export const CUSTOMERS = ["Corner Café", "Harbor Gifts", "The Plant Room", "Mill Street Inn"];

export const EXPENSES_BY_DAY_OF_MONTH = {
    4: { itemName: "Packaging", fees: "38.60" },
    15: { itemName: "Advertising", fees: "25.00" },
    22: { itemName: "Stall fee", fees: "60.00" },
    28: { itemName: "Studio rent", fees: "180.00" },
};

/** The mean number of sales a day, from January to December. */
export const DAILY_SALES_BY_MONTH = [2.3, 1.7, 1.6, 1.7, 2.1, 1.8, 1.5, 1.4, 1.7, 2, 2.4, 2.6];
