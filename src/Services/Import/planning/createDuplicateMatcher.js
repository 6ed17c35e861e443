import { MAX_NAME_LENGTH } from "../../../Config/limits";
import { listRecordsInRanges } from "../../../Database/Import/importLookups";
import { getPeriodRange } from "../../../Domain/Dates/periods";
import { isItemRecordType } from "../../../Domain/records";
import { foldText } from "../../../Domain/text";
import { getLocalPeriodIndex } from "../values/localTime";
import { DAY_MS, MINUTE_MS } from "../values/parseDate";
import { shortenText } from "../values/shortenText";

const DAYS_PER_QUERY = 10;

/** A sale is known by its item, quantity and price; any other record by its amount. */
const getContentKey = ({ recordType, quantity, unitPrice, fees }, itemKey) => {
    const detail = recordType === "sale" ? itemKey : Number(fees);
    return `${recordType}|${Number(quantity)}|${Number(unitPrice)}|${detail}`;
};

/** Typed sales and reports have no seconds, so a stored whole minute matches any second of it. */
const isSameTime = (storedTime, time, filePrecision) => {
    const precision = Math.max(filePrecision, storedTime % MINUTE_MS === 0 ? MINUTE_MS : 0);
    return getLocalPeriodIndex(storedTime, precision) === getLocalPeriodIndex(time, precision);
};

/** An unknown long title must not match the shortened name of another sale's item. */
const getItemKey = ({ recordType, title }, items) => {
    const hasItem = isItemRecordType(recordType);
    const ownName = recordType === "sale" ? title : shortenText(title, MAX_NAME_LENGTH);
    return foldText((hasItem && items.findStoredItem(title)?.name) || ownName);
};

/**
 * Finds the records from before this import that have a draft's date, item, quantity and price, and
 * no other order id. Call `loadDays` with the drafts before matching or writing them.
 */
export const createDuplicateMatcher = ({ transaction, items }, scheduler) => {
    const contentsByDay = new Map();

    const indexRecord = record => {
        record.time = new Date(record.soldAt).getTime();
        const recordsByContent = contentsByDay.get(getLocalPeriodIndex(record.time, DAY_MS));
        const content = getContentKey(record, record.itemKey);
        if (!recordsByContent.has(content)) {
            recordsByContent.set(content, []);
        }
        recordsByContent.get(content).push(record);
    };

    /** Reads the stored records of the local days of `drafts`, each day once. */
    const loadDays = async drafts => {
        const newDayTimes = [];
        drafts.forEach(({ time }) => {
            const day = getLocalPeriodIndex(time, DAY_MS);
            if (!contentsByDay.has(day)) {
                contentsByDay.set(day, new Map());
                newDayTimes.push(time);
            }
        });
        for (let offset = 0; offset < newDayTimes.length; offset += DAYS_PER_QUERY) {
            const times = newDayTimes.slice(offset, offset + DAYS_PER_QUERY);
            const ranges = times.map(time => getPeriodRange("day", time));
            (await listRecordsInRanges(transaction, ranges)).forEach(indexRecord);
            await scheduler.yieldIfDue();
        }
    };

    const findCandidates = draft => {
        const recordsByContent = contentsByDay.get(getLocalPeriodIndex(draft.time, DAY_MS));
        return recordsByContent?.size > 0
            ? recordsByContent.get(getContentKey(draft, getItemKey(draft, items)))
            : undefined;
    };

    /** Uses up one matching record that `isEligible(record)`, and tells whether there was one. */
    const claimDuplicate = (draft, isEligible) => {
        const { time, precision, orderId } = draft;
        const records = findCandidates(draft) ?? [];
        const findMatch = isMatch =>
            records.findIndex(
                record =>
                    isMatch(record) &&
                    isEligible(record) &&
                    isSameTime(record.time, time, precision),
            );
        const hasSameName = record => record.itemKey === getItemKey(draft, items);
        // Sources name a refund or a charge differently, so within an order its amount is enough.
        const sameOrderIndex = findMatch(
            record => record.orderId === orderId && (orderId !== null || hasSameName(record)),
        );
        const index =
            sameOrderIndex === -1
                ? findMatch(record => (!record.orderId || !orderId) && hasSameName(record))
                : sameOrderIndex;
        return index !== -1 && records.splice(index, 1).length === 1;
    };

    const hasCandidate = draft => findCandidates(draft) !== undefined;

    return { loadDays, hasCandidate, claimDuplicate };
};
