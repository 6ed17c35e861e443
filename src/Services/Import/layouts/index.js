import { normalizeName } from "../reading/cellText";
import { amazonAllOrders } from "./amazonAllOrders";
import { amazonTransactions } from "./amazonTransactions";
import { depopSales } from "./depopSales";
import { ebayOrderEarnings } from "./ebayOrderEarnings";
import { ebayOrders } from "./ebayOrders";
import { ebayTransactions } from "./ebayTransactions";
import { etsyOrderItems } from "./etsyOrderItems";
import { etsyOrders } from "./etsyOrders";
import { etsyStatement } from "./etsyStatement";
import { marginbookReport } from "./marginbookReport";
import { mercariSales } from "./mercariSales";
import { paypalActivity } from "./paypalActivity";
import { poshmarkSales } from "./poshmarkSales";
import { shopifyOrders } from "./shopifyOrders";
import { shopifyProducts } from "./shopifyProducts";
import { squareItems } from "./squareItems";
import { whatnotShow } from "./whatnotShow";
import { whatnotWeekly } from "./whatnotWeekly";

const MIN_DISTINCTIVE_COUNT = 2;
const MAX_MISSING_COUNT = 2;

/**
 * Every recognized layout; docs/import.md describes a layout's properties. When two layouts give
 * the same order, the earlier one here supplies its money. Layout ids are stored with the records.
 */
export const LAYOUTS = [
    etsyStatement,
    etsyOrders,
    etsyOrderItems,
    ebayTransactions,
    ebayOrderEarnings,
    ebayOrders,
    amazonTransactions,
    amazonAllOrders,
    shopifyOrders,
    shopifyProducts,
    poshmarkSales,
    mercariSales,
    depopSales,
    squareItems,
    paypalActivity,
    whatnotWeekly,
    whatnotShow,
    marginbookReport,
];

export const findLayout = id => LAYOUTS.find(layout => layout.id === id) ?? null;

const findColumns = (headerKeys, names) =>
    [...new Set(names.map(normalizeName))]
        .map(key => headerKeys.indexOf(key))
        .filter(index => index !== -1);

/** Returns `{role: column indexes}` for the columns of `layout` that `headers` has. */
export const mapLayoutColumns = (layout, headers) => {
    const headerKeys = headers.map(normalizeName);
    return Object.fromEntries(
        Object.entries({ ...layout.textColumns, ...layout.numberColumns })
            .map(([role, names]) => [role, findColumns(headerKeys, names)])
            .filter(([, indexes]) => indexes.length > 0),
    );
};

const getRoleNames = (layout, role) => layout.textColumns[role] ?? layout.numberColumns[role];

const listMissingSignatureRoles = (layout, headerKeys) =>
    layout.signature.filter(
        role => findColumns(headerKeys, getRoleNames(layout, role)).length === 0,
    );

/** Returns the layout whose signature roles all have a column in `headers`, or null. */
export const recognizeLayout = headers => {
    const headerKeys = headers.map(normalizeName);
    return (
        LAYOUTS.find(layout => listMissingSignatureRoles(layout, headerKeys).length === 0) ?? null
    );
};

/**
 * For unrecognized `headers`, returns `{layout, missingNames}` when they have a layout's distinctive
 * columns and most of its signature, or else null.
 */
export const findIncompleteLayout = headers => {
    const headerKeys = headers.map(normalizeName);
    for (const layout of LAYOUTS) {
        const distinctiveCount = findColumns(headerKeys, layout.distinctiveColumns ?? []).length;
        const missingRoles = listMissingSignatureRoles(layout, headerKeys);
        if (distinctiveCount >= MIN_DISTINCTIVE_COUNT && missingRoles.length <= MAX_MISSING_COUNT) {
            return {
                layout,
                missingNames: missingRoles.map(role => getRoleNames(layout, role)[0]),
            };
        }
    }
    return null;
};
