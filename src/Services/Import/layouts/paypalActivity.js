import { SKIP_REASONS } from "../reasons";
import { createLine, createRefund, skipRow } from "./rowResults";

const SALE_TYPE_PATTERN = /^(website|expresscheckout|mobile|paypalhere)payment$/;

/** A refund has a row of its own, so the refunded sale still counts. */
const PAID_STATUS_PATTERN = /^(completed|(partially)?refunded)$/;

const DEFAULT_TITLE = "PayPal payment";

const isPaid = row =>
    PAID_STATUS_PATTERN.test(row.getKeyword("status")) && row.getKeyword("impact") !== "memo";

const isRefund = row => row.getKeyword("type") === "paymentrefund";

export const paypalActivity = {
    id: "paypal-activity",
    name: "a PayPal activity download",
    channel: "PayPal",
    dateOrderByCurrency: { USD: "mdy", GBP: "dmy", EUR: "dmy", AUD: "dmy" },
    hasRowPerEvent: true,
    hasDefaultTitle: true,
    signature: ["date", "type", "status", "price", "marker"],
    distinctiveColumns: ["TimeZone", "Balance Impact", "Reference Txn ID", "Receipt ID"],
    textColumns: {
        date: ["Date"],
        time: ["Time"],
        timeZone: ["TimeZone"],
        customer: ["Name"],
        type: ["Type"],
        status: ["Status"],
        impact: ["Balance Impact"],
        currency: ["Currency"],
        item: ["Item Title"],
        orderId: ["Transaction ID"],
        refundedOrderId: ["Reference Txn ID"],
        marker: ["TimeZone", "Balance Impact", "Reference Txn ID", "From Email Address"],
    },
    numberColumns: {
        price: ["Gross", "Amount"],
        fees: ["Fee", "Fees"],
        tax: ["Sales Tax", "VAT", "GST"],
        buyerShipping: ["Shipping and Handling Amount", "Postage and Packaging Amount"],
    },
    readOrderId: row => (isRefund(row) && row.getText("refundedOrderId")) || row.getOrderId(),
    readRow: row => {
        const isSale = SALE_TYPE_PATTERN.test(row.getKeyword("type"));
        if (!isPaid(row) || !(isSale || isRefund(row))) {
            return skipRow(SKIP_REASONS.notSale);
        }
        const gross = row.getPrice();
        const tax = Math.abs(row.getCents("tax"));
        const title = row.getTitle() || DEFAULT_TITLE;
        // The opposite signs are the seller's own purchases and their refunds.
        if (row.failure || (isSale && gross > 0)) {
            const revenue = gross - tax - row.getCents("buyerShipping");
            return [createLine(row, { title, revenue, fees: -row.getCents("fees") })];
        }
        if (!isSale && gross < 0) {
            const net = gross + row.getCents("fees") + tax;
            return [createRefund(net, { title, customer: row.getText("customer") })];
        }
        return skipRow(SKIP_REASONS.notSale);
    },
};
