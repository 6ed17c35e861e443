import { MAX_NAME_LENGTH } from "../../../Config/limits";
import { forEachRecordPage } from "../../../Database/importLookups";
import { foldText } from "../../../Domain/text";
import { DAY_MS } from "../values/parseDate";
import { shortenText } from "../values/shortenText";

const ANY_ORDER = "*";

/** Numbers the local days, minutes or seconds, by `precision`. */
export const getLocalPeriodIndex = (time, precision) =>
    Math.floor((time - new Date(time).getTimezoneOffset() * 60_000) / precision);

/** A sale is known by its item, quantity and price; any other record also by its fees. */
const describeContent = ({ recordType, quantity, unitPrice, fees }, itemKey) =>
    `${recordType}|${Number(quantity)}|${Number(unitPrice)}|${
        recordType === "sale" ? "" : Number(fees)
    }|${itemKey}`;

/** Returns the earliest and latest `time` of `items`, and the set of their precisions. */
export const measureDates = async (items, scheduler) => {
    const dates = { first: Infinity, last: -Infinity, precisions: new Set() };
    await scheduler.forEach(items, ({ time, precision }) => {
        dates.first = Math.min(dates.first, time);
        dates.last = Math.max(dates.last, time);
        dates.precisions.add(precision);
    });
    return dates;
};

/** Returns ISO bounds wide enough to hold the local days of `dates` in any zone. */
export const getSearchRange = ({ first, last }) => ({
    start: new Date(first - 2 * DAY_MS).toISOString(),
    end: new Date(last + 2 * DAY_MS).toISOString(),
});

/**
 * Returns `isDuplicate(draft)`, which tells whether a record from before this import has the draft's
 * date, item, quantity and price, and no other order id. Each record matches one draft at most, and
 * those that `isExcluded(record)` rejects match none. `dates` is from `measureDates`.
 */
export const createDuplicateMatcher = async (
    { transaction, items, dates, isExcluded },
    scheduler,
) => {
    const recordsByKey = new Map();
    const addRecord = (key, record) => {
        const records = recordsByKey.get(key);
        if (records) {
            records.push(record);
        } else {
            recordsByKey.set(key, [record]);
        }
    };
    const indexRecord = record => {
        const state = { isMatched: false };
        const time = new Date(record.soldAt).getTime();
        const content = describeContent(record, record.itemKey);
        dates.precisions.forEach(precision => {
            const key = `${getLocalPeriodIndex(time, precision)}|${content}`;
            addRecord(`${key}|${record.orderId ?? ""}`, state);
            if (record.orderId) {
                addRecord(`${key}|${ANY_ORDER}`, state);
            }
        });
    };
    if (dates.precisions.size > 0) {
        await forEachRecordPage(transaction, getSearchRange(dates), async records => {
            records.filter(record => !isExcluded(record)).forEach(indexRecord);
            await scheduler.checkpoint();
        });
    }

    const claimRecord = key => {
        const records = recordsByKey.get(key) ?? [];
        while (records.length > 0) {
            const state = records.pop();
            if (!state.isMatched) {
                state.isMatched = true;
                return true;
            }
        }
        return false;
    };

    return draft => {
        if (recordsByKey.size === 0) {
            return false;
        }
        const { recordType, title, time, precision, orderId } = draft;
        const hasItem = recordType === "sale" || recordType === "refund";
        // An unknown long title must not match the shortened name of another.
        const ownName = recordType === "sale" ? title : shortenText(title, MAX_NAME_LENGTH);
        const itemKey = foldText((hasItem && items.findStoredItem(title)?.name) || ownName);
        const key = `${getLocalPeriodIndex(time, precision)}|${describeContent(draft, itemKey)}`;
        return (
            claimRecord(`${key}|${orderId ?? ""}`) ||
            claimRecord(`${key}|${orderId ? "" : ANY_ORDER}`)
        );
    };
};
