import { listTypedRecords } from "../../Database/Import/importLookups";
import { foldText } from "../../Domain/text";
import { createRowReport } from "./createRowReport";
import { createScheduler } from "./createScheduler";
import { groupRows } from "./groupRows";
import { createOrderReader } from "./orders/createOrderReader";
import { createSheetReader } from "./sheets/createSheetReader";
import { getLocalPeriodIndex } from "./values/localTime";
import { DAY_MS } from "./values/parseDate";

/** A marketplace books a refund days later, and some exports give it the date of its sale. */
const MAX_DAY_DISTANCES = { sale: 0, refund: 30 };

const RECORD_TYPES_BY_ENTRY_KIND = { line: "sale", refund: "refund" };

const getDayKey = ({ recordType, channel, time }, dayOffset = 0) =>
    `${recordType}|${foldText(channel)}|${getLocalPeriodIndex(time, DAY_MS) + dayOffset}`;

/** Returns the type, channel and day of every sale and refund in the file. */
const collectDayKeys = async (table, mapping, scheduler) => {
    const context = { table, mapping, report: createRowReport(table) };
    const dayKeys = new Set();
    if (mapping.layout.readRow) {
        const readOrder = createOrderReader(context);
        await scheduler.forEach(await groupRows(table, mapping, scheduler), group => {
            const { channel, entries } = readOrder(group);
            for (const { kind, time } of entries) {
                const recordType = RECORD_TYPES_BY_ENTRY_KIND[kind];
                if (recordType) {
                    dayKeys.add(getDayKey({ recordType, channel, time }));
                }
            }
        });
    } else {
        const readRow = createSheetReader(context);
        await scheduler.forEach(table.rows, (cells, rowIndex) => {
            const draft = readRow(rowIndex)?.drafts[0];
            if (draft?.channel) {
                dayKeys.add(getDayKey(draft));
            }
        });
    }
    return dayKeys;
};

const isNearFileDay = ({ recordType, channel, soldAt }, dayKeys) => {
    const typed = { recordType, channel, time: Date.parse(soldAt) };
    const maxDistance = MAX_DAY_DISTANCES[recordType];
    for (let dayOffset = -maxDistance; dayOffset <= maxDistance; dayOffset++) {
        if (dayKeys.has(getDayKey(typed, dayOffset))) {
            return true;
        }
    }
    return false;
};

/**
 * Returns the typed sales and refunds that the file may also hold, newest first: it has a record of
 * their type and channel within MAX_DAY_DISTANCES.
 */
export const findTypedOverlaps = async (database, { table, mapping, signal }) => {
    const { target, layout } = mapping;
    const records = target === "sales" ? await listTypedRecords(database, layout.channel) : [];
    if (records.length === 0) {
        return [];
    }
    const dayKeys = await collectDayKeys(table, mapping, createScheduler({ signal }));
    return records.filter(record => isNearFileDay(record, dayKeys));
};
