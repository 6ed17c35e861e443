import { SKIP_REASONS } from "../reasons";
import { calculateGoodsTotal, createLine, skipRow } from "./rowResults";

/** A multi-item order starts with a row that has its totals and no item number. */
const isSummaryRow = (row, order) =>
    order.rows.length > 1 &&
    row.getText("itemNumber") === "" &&
    (row.getTitle() === "" || order.getText("itemNumber") !== "");

export const ebayOrders = {
    id: "ebay-orders",
    name: "an eBay orders report",
    channel: "eBay",
    signature: ["date", "orderId", "item", "price", "marker"],
    distinctiveColumns: ["Sales Record Number", "Buyer Username", "Sold Via Promoted Listings"],
    textColumns: {
        date: ["Sale Date", "Verkauft am"],
        orderId: ["Order Number", "Bestellnummer"],
        item: ["Item Title", "Angebotstitel"],
        itemNumber: ["Item Number", "Artikelnummer"],
        sku: ["Custom Label", "Bestandseinheit"],
        customer: ["Buyer Name", "Name des Käufers", "Buyer Username"],
        note: ["Variation Details", "Variantendetails"],
        marker: ["Sales Record Number", "Verkaufsprotokollnummer", "Buyer Username", "Item Number"],
    },
    numberColumns: {
        quantity: ["Quantity", "Anzahl"],
        price: ["Sold For", "Verkauft für"],
        total: ["Total Price", "Gesamtbetrag"],
    },
    readRow: (row, order) => {
        if (order.findRow("total")?.getOptionalCents("total") === 0) {
            return skipRow(SKIP_REASONS.cancelled);
        }
        if (isSummaryRow(row, order)) {
            return skipRow(SKIP_REASONS.orderSummary);
        }
        const customer = order.getText("customer");
        return [createLine(row, { revenue: calculateGoodsTotal(row), customer })];
    },
};
