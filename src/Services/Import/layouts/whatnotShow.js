import { SKIP_REASONS } from "../reasons";
import { calculateGoodsTotal, createLine, skipRow } from "./rowResults";

/** Whatnot numbers each sale of a listing, which would otherwise make one item a sale. */
export const readWhatnotTitle = row => row.getTitle().replace(/\s*#\d+$/, "") || row.getTitle();

export const whatnotShow = {
    id: "whatnot-show",
    name: "a Whatnot show export",
    channel: "Whatnot",
    signature: ["date", "item", "price"],
    distinctiveColumns: ["order_numeric_id", "cancelled_or_failed", "shipment_manifest"],
    textColumns: {
        date: ["placed_at"],
        item: ["product_name"],
        sku: ["sku"],
        customer: ["buyer_username"],
        orderId: ["order_id"],
        status: ["cancelled_or_failed"],
    },
    numberColumns: {
        quantity: ["product_quantity"],
        price: ["original_item_price"],
        unitCost: ["cost_per_item"],
    },
    readRow: row =>
        /^(cancel|failed)/.test(row.getKeyword("status"))
            ? skipRow(SKIP_REASONS.cancelled)
            : [
                  createLine(row, {
                      title: readWhatnotTitle(row),
                      revenue: calculateGoodsTotal(row),
                  }),
              ],
};
