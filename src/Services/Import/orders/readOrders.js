import { foldText } from "../../../Domain/text";
import { exceedsRecordLimit, formatOrderTitle } from "../drafts";
import { groupRows } from "../groupRows";
import { FAILURE_REASONS, SKIP_REASONS } from "../reasons";
import { createOccurrenceCounter, hashText } from "../values/hashText";

const validateLine = (row, line) => {
    if (line.title === "") {
        row.fail(FAILURE_REASONS.missingItem, "item");
    }
    if (exceedsRecordLimit({ ...line, revenue: line.amount })) {
        row.fail(FAILURE_REASONS.excessAmount, "price");
    }
};

/** Returns `{row, skipReason}` or `{row, date, entries}`; a failure is left on the row. */
const readRowEntries = (row, group, mapping) => {
    const { layout } = mapping;
    const result = layout.readRow(row, group);
    if (result.skipReason) {
        return { row, skipReason: result.skipReason };
    }
    const entries = result.filter(entry => entry.kind === "line" || entry.amount !== 0);
    if (entries.length === 0 && !row.failure) {
        return { row, skipReason: SKIP_REASONS.noAmount };
    }
    const date = row.getDate();
    // A remark among the rows has no date, order or price.
    if (
        date === null &&
        group.orderId === null &&
        row.getText("price") + row.getText("net") === ""
    ) {
        return { row, skipReason: SKIP_REASONS.notSale };
    }
    const currencyRow = row.getText("currency") ? row : (group.findRow("currency") ?? row);
    if (!mapping.isAcceptedCurrency(currencyRow.getCurrencyMark())) {
        row.failCurrency();
    }
    for (const line of entries.filter(entry => entry.kind === "line")) {
        line.title = layout.hasNoItemNames
            ? formatOrderTitle(layout.channel, group.orderId)
            : line.title;
        line.lineId = foldText((layout.identifiesLinesBySku && line.sku) || line.title);
        const preset = mapping.findFeePreset(layout.channel);
        if (preset) {
            line.feePreset = { feePercent: preset.feePercent, feeFixed: preset.feeFixed };
        }
        validateLine(row, line);
    }
    return { row, date, entries };
};

/**
 * An event row is known by its date and amount. Other layouts show an order's current state, so a
 * later export may give the same entry another amount.
 */
const describeEntry = (entry, date, layout) => {
    const event = layout.hasRowPerEvent ? `${date.wallTime}|${entry.amount}` : "";
    return `${layout.id}|${entry.kind}|${entry.lineId ?? foldText(entry.title ?? "")}|${event}`;
};

/** A row outside any order is known by its content, which must be equal in every export. */
const describeLoneRow = ({ date, entries: [entry] }) =>
    [date.wallTime, entry.kind, entry.title, entry.amount, entry.customer, entry.note].join("|");

/**
 * Reads a marketplace table into orders: `{id, channel, orderId, entries, rowIndexes, isCancelled}`.
 * Each entry has the `key` by which a later import knows it. Rows that are skipped or fail go to
 * `report`. Also returns `ledgerNet`, the file's own net in cents, or null if it has none.
 */
export const readOrders = async ({ table, mapping, report }, scheduler) => {
    const { layout } = mapping;
    const orders = [];
    const countLoneRow = createOccurrenceCounter();
    let ledgerNet = 0;

    const readOrder = group => {
        // Every row is read before any is judged, as reading one row may find a fault in another.
        const results = group.rows.map(row => {
            ledgerNet += layout.readLedgerNet?.(row, group) ?? 0;
            return readRowEntries(row, group, mapping);
        });
        const validResults = results.filter(({ row, skipReason }) => {
            if (skipReason) {
                report.markSkipped(row.index, skipReason);
            } else if (row.failure) {
                const orderRowIndexes = group.rows.map(({ index }) => index);
                report.markFailed(row.index, { ...row.failure, orderRowIndexes });
            }
            return !skipReason && !row.failure;
        });
        const isCancelled =
            group.orderId !== null &&
            results.every(({ skipReason }) => skipReason === SKIP_REASONS.cancelled);
        if (validResults.length === 0 && !isCancelled) {
            return;
        }
        const countEntry = createOccurrenceCounter();
        const key = group.key ?? countLoneRow(describeLoneRow(validResults[0]));
        orders.push({
            id: hashText(`${layout.channel}|${key}`),
            channel: layout.channel,
            orderId: group.orderId,
            isCancelled,
            rowIndexes: validResults.map(({ row }) => row.index),
            entries: validResults.flatMap(({ row, date, entries }) =>
                entries.map(entry =>
                    Object.assign(entry, {
                        key: countEntry(hashText(describeEntry(entry, date, layout))),
                        source: layout.id,
                        time: date.time,
                        precision: date.precision,
                        rowIndex: row.index,
                    }),
                ),
            ),
        });
    };

    scheduler.startPhase(0.05);
    const groups = await groupRows(table, mapping, scheduler);
    scheduler.startPhase(0.3);
    await scheduler.forEach(groups, readOrder);
    return { orders, ledgerNet: layout.readLedgerNet ? ledgerNet : null };
};
