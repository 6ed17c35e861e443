import { listTypedSales } from "../../Database/Import/importLookups";
import { foldText } from "../../Domain/text";
import { createRowReport } from "./createRowReport";
import { createScheduler } from "./createScheduler";
import { groupRows } from "./groupRows";
import { createOrderReader } from "./orders/createOrderReader";
import { createSheetReader } from "./sheets/createSheetReader";
import { getLocalPeriodIndex } from "./values/localTime";
import { DAY_MS } from "./values/parseDate";

const getChannelDayKey = (channel, time) =>
    `${foldText(channel)}|${getLocalPeriodIndex(time, DAY_MS)}`;

/** Returns the channel and day of every sale in the file. */
const collectSaleDays = async (table, mapping, scheduler) => {
    const context = { table, mapping, report: createRowReport(table) };
    const days = new Set();
    if (mapping.layout.readRow) {
        const readOrder = createOrderReader(context);
        await scheduler.forEach(await groupRows(table, mapping, scheduler), group => {
            const { channel, entries } = readOrder(group);
            const lines = entries.filter(entry => entry.kind === "line");
            lines.forEach(line => days.add(getChannelDayKey(channel, line.time)));
        });
    } else {
        const readRow = createSheetReader(context);
        await scheduler.forEach(table.rows, (cells, rowIndex) => {
            const draft = readRow(rowIndex)?.drafts[0];
            if (draft?.recordType === "sale" && draft.channel) {
                days.add(getChannelDayKey(draft.channel, draft.time));
            }
        });
    }
    return days;
};

/** Returns the typed sales that share a channel and a day with a sale in the file, newest first. */
export const findTypedOverlaps = async (database, { table, mapping, signal }) => {
    const { target, layout } = mapping;
    const sales = target === "sales" ? await listTypedSales(database, layout.channel) : [];
    if (sales.length === 0) {
        return [];
    }
    const days = await collectSaleDays(table, mapping, createScheduler({ signal }));
    return sales.filter(sale =>
        days.has(getChannelDayKey(sale.channel, new Date(sale.soldAt).getTime())),
    );
};
