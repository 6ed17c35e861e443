export const FAILURE_REASONS = {
    invalidDate: "invalid date",
    invalidNumber: "invalid number",
    invalidQuantity: "quantity must be above 0",
    negativeCost: "cost can’t be below 0",
    negativePrice: "price can’t be below 0",
    missingItem: "missing item name",
    missingPrice: "missing price",
    excessAmount: "amount too large",
    excessCells: "more cells than columns",
    differentCurrency: "different currency",
};

export const SKIP_REASONS = {
    duplicate: "duplicate",
    knownOrder: "order already imported from another file",
    knownItem: "item already exists",
    cancelled: "cancelled order",
    transfer: "payout, transfer or hold",
    notSale: "not a sale",
    noAmount: "no amount",
    orderSummary: "summary of a multi-item order",
    noPrice: "image row without a price",
};
