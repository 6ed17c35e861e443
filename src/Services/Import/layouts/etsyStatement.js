import { SKIP_REASONS } from "../reasons";
import {
    createAdjustment,
    createFee,
    createLabel,
    createLine,
    createRefund,
    createRefundCredit,
    skipRow,
} from "./rowResults";

const ORDER_PATTERN = /\border\s*[#:]\s*(\d+)/i;
const TRANSFER_TYPES = ["deposit", "payment"];

/** The buyer pays these with the order, and Etsy takes them back in a row of their own. */
const BUYER_LEVY_TYPES = ["tax", "buyerfee"];

const isTransfer = row => TRANSFER_TYPES.includes(row.getKeyword("type"));

const readOrderId = row =>
    (ORDER_PATTERN.exec(row.getText("info")) ?? ORDER_PATTERN.exec(row.getText("title")))?.[1] ??
    null;

export const etsyStatement = {
    id: "etsy-statement",
    name: "an Etsy monthly statement",
    channel: "Etsy",
    dateOrder: "mdy",
    hasNoItemNames: true,
    hasRowPerEvent: true,
    signature: ["date", "type", "title", "fees", "net"],
    distinctiveColumns: ["Info", "Fees & Taxes", "Tax Details"],
    textColumns: {
        date: ["Date"],
        type: ["Type"],
        title: ["Title"],
        info: ["Info"],
        currency: ["Currency"],
    },
    numberColumns: { price: ["Amount"], fees: ["Fees & Taxes"], net: ["Net"] },
    readOrderId,
    readLedgerNet: row => (isTransfer(row) ? 0 : row.getCents("net")),
    readRow: row => {
        if (isTransfer(row)) {
            return skipRow(SKIP_REASONS.transfer);
        }
        const type = row.getKeyword("type");
        const net = row.getCents("net");
        const details = { title: row.getText("title"), note: row.getText("info") };
        if (type === "sale") {
            return [createLine(row, { revenue: row.getPrice(), fees: -row.getCents("fees") })];
        }
        if (type === "refund") {
            return [createRefund(net, { note: details.title })];
        }
        if (BUYER_LEVY_TYPES.includes(type)) {
            return [net < 0 ? createAdjustment(net, details) : createRefundCredit(net, details)];
        }
        const isLabel = type === "shipping" || type === "delivery" || type === "postage";
        return [isLabel ? createLabel(net, details) : createFee(net, details)];
    },
};
