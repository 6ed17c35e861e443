import { normalizeName } from "../reading/cellText";
import { SKIP_REASONS } from "../reasons";
import { createLine, skipRow } from "./rowResults";

const SEPARATOR = '","';

/**
 * Mercari quotes every cell but doubles only the first quote mark in a title, so a CSV parser shifts
 * the amounts. Cells are split on the separator instead; any surplus belongs to the title.
 */
const createLineSplitter = (text, { cells: headers }) => {
    if (!text.includes(headers.join(SEPARATOR))) {
        return null;
    }
    const titleIndex = headers.map(normalizeName).indexOf("itemtitle");
    return line => {
        const cells = line.trim().replace(/^"|"$/g, "").split(SEPARATOR);
        if (cells.length > headers.length) {
            const titleParts = cells.splice(titleIndex, cells.length - headers.length + 1);
            cells.splice(titleIndex, 0, titleParts.join(SEPARATOR));
        }
        return cells.map(cell => cell.replaceAll('""', '"'));
    };
};

export const mercariSales = {
    id: "mercari-sales",
    name: "a Mercari sales report",
    channel: "Mercari",
    dateOrder: "mdy",
    signature: ["date", "price", "marker"],
    distinctiveColumns: ["Mercari Selling Fee", "Net Seller Proceeds", "Shipped from State"],
    textColumns: {
        date: ["Sold Date"],
        item: ["Item Title"],
        orderId: ["Item Id"],
        status: ["Order Status"],
        marker: ["Mercari Selling Fee", "Net Seller Proceeds"],
    },
    numberColumns: {
        price: ["Item Price"],
        fees: [
            "Mercari Selling Fee",
            "Payment Processing Fee Charged To Seller",
            "Payment Processing Fee",
            "Penalty Fee",
        ],
        shipping: ["Seller Shipping Fee", "Shipping Adjustment Fee"],
    },
    createLineSplitter,
    readRow: row =>
        row.getKeyword("status").startsWith("cancel")
            ? skipRow(SKIP_REASONS.cancelled)
            : [createLine(row, { revenue: row.getPrice() })],
};
