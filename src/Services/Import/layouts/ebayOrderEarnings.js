import { multiplyCents, ONE_UNIT, sumBy } from "../values/cents";
import {
    EBAY_NUMBER_COLUMNS,
    EBAY_TEXT_COLUMNS,
    isForeignCurrency,
    readPaidOutTax,
} from "./ebayColumns";
import {
    createAdjustment,
    createCommission,
    createFee,
    createLabel,
    createLine,
    createRefund,
} from "./rowResults";

const isItemRow = row => row.getTitle() !== "";

const readRevenue = row =>
    row.getCents("price") + row.getCents("discount") + row.getCents("buyerShipping");

/**
 * Returns the revenue that the totals on `row` cover, or null when they repeat another row's.
 * A multi-item order may have totals on each row, on a summary row, or on its first row alone.
 */
const readCoveredRevenue = (row, order) => {
    const totalsRows = order.rows.filter(other => other.getText("net") !== "");
    const orderRevenue = sumBy(order.rows.filter(isItemRow), readRevenue);
    const orderTotalsRow =
        totalsRows.find(other => !isItemRow(other)) ??
        totalsRows.find(
            other => totalsRows.length === 1 || other.getCents("gross") === orderRevenue,
        );
    if (orderTotalsRow) {
        return row === orderTotalsRow ? orderRevenue : null;
    }
    return totalsRows.includes(row) ? readRevenue(row) : null;
};

const readTotals = (row, revenue) => {
    const gross = row.getOptionalCents("gross");
    const labels = row.getCents("shipping");
    const laterFees = row.getCents("laterFees");
    return [
        createAdjustment(gross === null ? 0 : gross - readPaidOutTax(row, revenue) - revenue),
        // Expenses is the sum of every fee and the labels.
        createCommission(row.getCents("fees") - labels - laterFees),
        createFee(laterFees),
        createLabel(labels),
        createRefund(-Math.abs(row.getCents("refunds"))),
    ];
};

/** "Your cost" is a line total when it is the whole gap between the two earnings columns. */
const readUnitCost = row => {
    const cost = Math.abs(row.getCents("unitCost"));
    const isLineTotal = row.getCents("net") - row.getCents("netAfterCost") === cost;
    return isLineTotal ? multiplyCents(cost, ONE_UNIT / row.getQuantity()) : cost;
};

export const ebayOrderEarnings = {
    id: "ebay-order-earnings",
    name: "an eBay order earnings report",
    channel: "eBay",
    signature: ["date", "orderId", "item", "fees", "net"],
    distinctiveColumns: ["Order creation date", "Payout currency", "Order earnings"],
    textColumns: { ...EBAY_TEXT_COLUMNS, date: ["Order creation date"] },
    numberColumns: {
        ...EBAY_NUMBER_COLUMNS,
        discount: ["Discount"],
        gross: ["Gross amount"],
        fees: ["Expenses"],
        laterFees: [
            "Promoted Listing Standard fee",
            "Promoted Listings Standard fees",
            "Payment Dispute Fee",
        ],
        shipping: ["Shipping labels", "Postage labels"],
        refunds: ["Refunds"],
        net: ["Order earnings"],
        unitCost: ["Your cost"],
        netAfterCost: ["Net order earnings"],
    },
    readLedgerNet: (row, order) => {
        const revenue = readCoveredRevenue(row, order);
        return revenue === null ? 0 : row.getCents("net") - readPaidOutTax(row, revenue);
    },
    readRow: (row, order) => {
        // This report gives no exchange rate.
        if (order.rows.some(isForeignCurrency)) {
            row.failCurrency("transactionCurrency");
        }
        const coveredRevenue = readCoveredRevenue(row, order);
        const totals = coveredRevenue === null ? [] : readTotals(row, coveredRevenue);
        if (!isItemRow(row) && order.rows.length > 1) {
            return totals;
        }
        const line = createLine(row, {
            revenue: readRevenue(row),
            fees: 0,
            shipping: 0,
            unitCost: row.getText("unitCost") === "" ? null : readUnitCost(row),
            customer: order.getText("customer"),
        });
        return [line, ...totals];
    },
};
