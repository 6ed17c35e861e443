import { SKIP_REASONS } from "../reasons";
import { createFee, createLabel, createLine, createRefund, skipRow } from "./rowResults";

const ORDER_TYPE_PATTERN = /^(order|bestellung)$/;
const REFUND_TYPE_PATTERN =
    /^((chargeback)?refund|atozguaranteeclaim|erstattung.*|abiszgarantie.*)$/;
const LABEL_TYPE_PATTERN = /^(shippingservices|deliveryservices|versanddienstleistungen)$/;

/** Debt is the seller's card paying off a negative balance. */
const TRANSFER_TYPE_PATTERN = /^(transfer|debt|übertrag|verbindlichkeit)$/;

const isTransfer = row => TRANSFER_TYPE_PATTERN.test(row.getKeyword("type"));

/** Tax that Amazon did not withhold is inside the total, and is no profit. */
const readNet = row => row.getCents("net") - row.getCents("tax");

export const amazonTransactions = {
    id: "amazon-transactions",
    name: "an Amazon transaction report",
    channel: "Amazon",
    dateOrder: "dmy",
    hasRowPerEvent: true,
    identifiesLinesBySku: true,
    signature: ["date", "type", "orderId", "price", "net"],
    distinctiveColumns: ["settlement id", "fba fees", "Abrechnungsnummer", "Verkaufsgebühren"],
    textColumns: {
        date: ["date/time", "Datum/Uhrzeit"],
        type: ["type", "Typ"],
        orderId: ["order id", "Bestellnummer"],
        sku: ["sku"],
        item: ["description", "Beschreibung"],
    },
    numberColumns: {
        quantity: ["quantity", "Menge"],
        price: ["product sales", "Umsätze"],
        otherRevenue: [
            "shipping credits",
            "postage credits",
            "gift wrap credits",
            "promotional rebates",
            "Gutschrift für Versandkosten",
            "Gutschrift für Geschenkverpackung",
            "Rabatte aus Werbeaktionen",
        ],
        fees: [
            "selling fees",
            "fba fees",
            "fulfilment by amazon fees",
            "other transaction fees",
            "other",
            "Verkaufsgebühren",
            "Gebühren zu Versand durch Amazon",
            "Andere Transaktionsgebühren",
            "Andere",
        ],
        tax: [
            "product sales tax",
            "shipping credits tax",
            "postage credits tax",
            "giftwrap credits tax",
            "Regulatory Fee",
            "Tax On Regulatory Fee",
            "promotional rebates tax",
            "marketplace withheld tax",
            "sales tax collected",
            "Marketplace Facilitator Tax",
            "low value goods",
            "Produktumsatzsteuer",
            "Steuer auf Versandgutschrift",
            "Steuer auf Geschenkverpackungsgutschriften",
            "Steuer auf Aktionsrabatte",
            "Einbehaltene Steuer auf Marketplace",
        ],
        net: ["total", "Gesamt"],
    },
    readFileCurrency: preamble => {
        const name = /(?:amounts|Beträge) in ([A-Z]{3}|Euros?)\b/.exec(preamble)?.[1];
        return name?.slice(0, 3).toUpperCase() ?? "";
    },
    readLedgerNet: row => (isTransfer(row) ? 0 : readNet(row)),
    readRow: row => {
        if (isTransfer(row)) {
            return skipRow(SKIP_REASONS.transfer);
        }
        const type = row.getKeyword("type");
        const sku = row.getText("sku");
        const title = row.getTitle() || sku;
        if (ORDER_TYPE_PATTERN.test(type) && title && row.getDecimal("quantity") !== "0") {
            const revenue = row.getCents("price") + row.getCents("otherRevenue");
            return [createLine(row, { title, revenue, fees: -row.getCents("fees") })];
        }
        if (REFUND_TYPE_PATTERN.test(type)) {
            return [createRefund(readNet(row), { title, sku })];
        }
        const details = { title: row.getTitle() || row.getText("type"), note: sku };
        const createCharge = LABEL_TYPE_PATTERN.test(type) ? createLabel : createFee;
        return [createCharge(readNet(row), details)];
    },
};
