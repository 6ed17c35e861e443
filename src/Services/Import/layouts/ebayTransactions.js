import { SKIP_REASONS } from "../reasons";
import { multiplyCents, sumBy } from "../values/cents";
import {
    EBAY_NUMBER_COLUMNS,
    EBAY_TEXT_COLUMNS,
    isForeignCurrency,
    readPaidOutTax,
} from "./ebayColumns";
import {
    createCommission,
    createFee,
    createLabel,
    createLine,
    createRefund,
    skipRow,
} from "./rowResults";

const ORDER_TYPE_PATTERN = /^(order|bestellung)$/;
const REFUND_TYPE_PATTERN = /^(refund|claim|paymentdispute|rückerstattung|fall)$/;
const LABEL_TYPE_PATTERN = /^(shippinglabel|postagelabel|versandetikett)$/;
const TRANSFER_TYPE_PATTERN =
    /^((secondary)?payout|transfer|charge|purchase|hold|reserve|auszahlung|belastung|einbehalten|überweisung)$/;

const hasType = (row, pattern) => pattern.test(row.getKeyword("type"));
const isOrderRow = row => hasType(row, ORDER_TYPE_PATTERN);

// A multi-item order has one summary row with the net, then item rows without one.
const isSummaryRow = row => isOrderRow(row) && row.getTitle() === "" && row.getText("net") !== "";
const isItemRow = row => isOrderRow(row) && row.getText("net") === "";

const readRevenue = row => row.getPrice() + row.getCents("buyerShipping");

/** Converts `cents` from the transaction currency at the rate on `totalsRow`. */
const convertCents = (cents, totalsRow, row = totalsRow) => {
    if (!totalsRow || cents === 0 || !isForeignCurrency(totalsRow)) {
        return cents;
    }
    const rate = totalsRow.getDecimal("exchangeRate");
    if (rate === null) {
        row.failCurrency("transactionCurrency");
    }
    return multiplyCents(cents, rate ?? 1);
};

const readNet = (row, order) => {
    if (row.getText("net") === "") {
        return 0;
    }
    const pricedRows = isSummaryRow(row) ? order.rows.filter(isItemRow) : [row];
    const revenue = sumBy(
        pricedRows,
        item => item.getCents("price") + item.getCents("buyerShipping"),
    );
    return row.getCents("net") - convertCents(readPaidOutTax(row, revenue), row);
};

const readLine = (row, order) => {
    const totalsRow = isItemRow(row) ? order.rows.find(isSummaryRow) : row;
    const revenue = convertCents(readRevenue(row), totalsRow, row);
    const fees = isItemRow(row)
        ? convertCents(-row.getCents("fees"), totalsRow, row)
        : revenue - readNet(row, order);
    return createLine(row, { revenue, fees });
};

/** What the summary's net leaves unexplained, such as conversion, is a fee of the whole order. */
const readSummary = (row, order) => {
    const itemRows = order.rows.filter(isItemRow);
    const revenue = sumBy(itemRows, readRevenue);
    const hasAllItems = row.getCents("gross") - readPaidOutTax(row, revenue) === revenue;
    const lines = itemRows.map(itemRow => readLine(itemRow, order));
    const remainder = readNet(row, order) - sumBy(lines, line => line.amount - line.fees);
    return hasAllItems && remainder !== 0
        ? [createCommission(remainder)]
        : skipRow(SKIP_REASONS.orderSummary);
};

export const ebayTransactions = {
    id: "ebay-transactions",
    name: "an eBay transaction report",
    channel: "eBay",
    hasRowPerEvent: true,
    signature: ["date", "type", "orderId", "price", "net"],
    distinctiveColumns: ["Legacy order ID", "Payout ID", "Gross transaction amount"],
    textColumns: {
        ...EBAY_TEXT_COLUMNS,
        date: ["Transaction creation date", "Transaction date", "Datum der Transaktionserstellung"],
        type: ["Type", "Typ"],
        sku: ["Custom label", "Bestandseinheit"],
        description: ["Description", "Beschreibung"],
        reference: ["Reference ID", "Referenznummer"],
    },
    numberColumns: {
        ...EBAY_NUMBER_COLUMNS,
        fees: [
            "Final Value Fee - fixed",
            "Final Value Fee - variable",
            "Regulatory operating fee",
            'Very high "item not as described" fee',
            "Below standard performance fee",
            "International fee",
            "Charity donation",
            "Deposit processing fee",
            "Fixer Anteil der Verkaufsprovision",
            "Variabler Anteil der Verkaufsprovision",
        ],
        gross: ["Gross transaction amount", "Transaktionsbetrag (inkl. Kosten)"],
        net: ["Net amount", "Betrag abzügl. Kosten"],
        exchangeRate: ["Exchange rate", "Wechselkurs"],
    },
    readLedgerNet: (row, order) => (hasType(row, TRANSFER_TYPE_PATTERN) ? 0 : readNet(row, order)),
    readRow: (row, order) => {
        if (hasType(row, TRANSFER_TYPE_PATTERN)) {
            return skipRow(SKIP_REASONS.transfer);
        }
        if (isOrderRow(row)) {
            return isSummaryRow(row) ? readSummary(row, order) : [readLine(row, order)];
        }
        const net = readNet(row, order);
        const type = row.getText("type");
        const description = row.getText("description");
        if (hasType(row, REFUND_TYPE_PATTERN)) {
            const customer = row.getText("customer");
            return [createRefund(net, { title: row.getTitle(), customer, note: description })];
        }
        return hasType(row, LABEL_TYPE_PATTERN)
            ? [createLabel(net, { title: type, note: description })]
            : [createFee(net, { title: description || type, note: row.getText("reference") })];
    },
};
