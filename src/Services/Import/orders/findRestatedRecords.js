import { calculateProfit } from "../../../Domain/Money/money";
import { CREDIT_TITLES } from "../drafts";
import { toCents } from "../values/cents";
import { getLocalPeriodIndex } from "../values/localTime";
import { DAY_MS } from "../values/parseDate";
import { isSale, SHEET_SOURCE } from "./storedEntries";

const isSheetCharge = record =>
    record.sourceRowKeys === SHEET_SOURCE &&
    !record.deleted &&
    ["expense", "income"].includes(record.recordType);

const isSameCharge = (record, { kind, time, amount }) =>
    ["fee", "label"].includes(kind) &&
    amount === toCents(calculateProfit(record).toFixed()) &&
    getLocalPeriodIndex(time, DAY_MS) === getLocalPeriodIndex(Date.parse(record.soldAt), DAY_MS);

/**
 * Returns the expenses and income among an order's `records` that came from a sheet, such as the
 * app's report, and that the sales of `merge` now include: a credit whose sale has the ledger's
 * money, or a charge of the same day and amount.
 */
export const findRestatedRecords = (records, merge) => {
    const isReplacedCredit = record =>
        merge.isMoneyReplaced && Object.values(CREDIT_TITLES).includes(record.itemName);
    const isJoinedCharge = record =>
        merge.writes.some(
            ({ draft, entries }) =>
                isSale(draft) && entries.some(entry => isSameCharge(record, entry)),
        );
    return records
        .filter(isSheetCharge)
        .filter(record => isReplacedCredit(record) || isJoinedCharge(record));
};
