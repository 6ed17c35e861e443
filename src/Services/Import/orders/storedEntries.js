import { calculateAmount } from "../../../Domain/Money/money";
import { foldText } from "../../../Domain/text";
import { toCents, toThousandths } from "../values/cents";

// `sourceRowKeys` is null on a typed record, SHEET_SOURCE on one from a sheet, and on one from a
// marketplace file the JSON list of the entries that it holds. From all entries of an order, a later
// import rebuilds the order's records, whichever files they came from and in whichever sequence.

export const SHEET_SOURCE = "sheet";

export const isSale = record => record.recordType === "sale";

export const hasEntries = record => record.sourceRowKeys?.startsWith("[") ?? false;

export const parseEntries = record => (hasEntries(record) ? JSON.parse(record.sourceRowKeys) : []);

export const serializeEntries = entries => JSON.stringify(entries);

/** Describes a sale that came from a sheet or was typed as a line of its order. */
const createEntryFromSale = (sale, rowIndex) => ({
    kind: "line",
    key: sale.id,
    recordId: sale.id,
    source: SHEET_SOURCE,
    isUnnamed: sale.itemId === null,
    rowIndex,
    time: new Date(sale.soldAt).getTime(),
    title: sale.itemName,
    lineId: foldText(sale.itemName),
    quantity: toThousandths(sale.quantity),
    amount: toCents(calculateAmount(sale).toFixed()),
    fees: toCents(sale.fees),
    shipping: toCents(sale.shipping),
    unitCost: sale.isCostMissing ? null : toCents(sale.unitCost),
    customer: sale.customer ?? "",
    note: sale.note ?? "",
});

/**
 * Returns the entries of an order's `storedRecords` by key. A deleted line still takes its share of
 * the order's money, as long as another line is left.
 */
export const loadStoredEntries = storedRecords => {
    const hasLiveSale = storedRecords.some(record => isSale(record) && !record.deleted);
    const entries = storedRecords
        .filter(record => !record.deleted || (hasLiveSale && isSale(record)))
        .flatMap((record, index) =>
            hasEntries(record) ? parseEntries(record) : [createEntryFromSale(record, index)],
        );
    return new Map(entries.map(entry => [entry.key, entry]));
};

/** Returns `record` as deleted, without its entries: they have moved to another record or are void. */
export const createRemovedRecord = record => ({ ...record, deleted: true, sourceRowKeys: null });
