import { formatOrderTitle } from "../../../Domain/records";
import { foldText } from "../../../Domain/text";
import { exceedsRecordLimit } from "../drafts";
import { FAILURE_REASONS, SKIP_REASONS } from "../reasons";
import { sumBy } from "../values/cents";
import { createOccurrenceCounter, hashText } from "../values/hashText";
import { deriveOrderId } from "./orderRecords";

const validateLine = (row, line) => {
    if (line.title === "") {
        row.fail(FAILURE_REASONS.missingItem, "item");
    }
    if (exceedsRecordLimit({ revenue: line.amount, ...line })) {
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
    const isDatedByOrder = !layout.hasRowPerEvent && row.getText("date") === "";
    const date = (isDatedByOrder && group.findRow("date")?.getDate()) || row.getDate();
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
 * later export may give the same entry another amount. A charge's wording can differ between exports.
 */
const getEntryIdentity = (entry, date, layout) => {
    const event = layout.hasRowPerEvent ? `${date.wallTime}|${entry.amount}` : "";
    return `${layout.id}|${entry.kind}|${entry.lineId ?? ""}|${event}`;
};

/** A row outside any order is known by what every export gives alike: of a charge, only its type. */
const getStandaloneRowIdentity = ({ row, date, entries: [entry] }) => {
    const details =
        entry.kind === "line"
            ? [entry.title, entry.customer, entry.note]
            : [row.getKeyword("type")];
    return [date.wallTime, entry.kind, entry.amount, ...details].join("|");
};

/** Marks the rows of `group` that are skipped or failed, and returns the results of the rest. */
const reportRows = (results, group, report) => {
    const orderRowIndexes = group.rows.map(row => row.index);
    for (const { row, skipReason } of results) {
        if (skipReason) {
            report.markSkipped(row.index, skipReason);
        } else if (row.failure) {
            report.markFailed(row.index, { ...row.failure, orderRowIndexes });
        }
    }
    return results.filter(({ row, skipReason }) => !skipReason && !row.failure);
};

/** Gives each entry its date, its origin and the `key` by which a later import knows it. */
const collectEntries = (results, layout) => {
    const countEntry = createOccurrenceCounter();
    return results.flatMap(({ row, date, entries }) =>
        entries.map(entry => ({
            key: countEntry(hashText(getEntryIdentity(entry, date, layout))),
            source: layout.id,
            time: date.time,
            precision: date.precision,
            rowIndex: row.index,
            ...entry,
        })),
    );
};

/**
 * Returns `readOrder(group)`, to be called once for each group of `groupRows` in sequence. It gives
 * `{id, channel, orderId, entries, rowIndexes, isCancelled, hasCancelledLines, ledgerNet}`, where
 * `ledgerNet` is the file's own net for those rows in cents. With `hasCancelledLines`, `entries` are
 * all that remains of the order. Rows that are skipped or fail go to `report`.
 */
export const createOrderReader = ({ mapping, report }) => {
    const { layout } = mapping;
    const countStandaloneRow = createOccurrenceCounter();

    return group => {
        const ledgerNet = sumBy(group.rows, row => layout.readLedgerNet?.(row, group) ?? 0);
        // Every row is read before any is reported, as reading one row may find a fault in another.
        const results = group.rows.map(row => readRowEntries(row, group, mapping));
        const validResults = reportRows(results, group, report);
        const key =
            group.key ?? validResults.map(getStandaloneRowIdentity).map(countStandaloneRow).join();
        const cancelledCount = results.filter(
            ({ skipReason }) => skipReason === SKIP_REASONS.cancelled,
        ).length;
        return {
            id: deriveOrderId(layout.channel, key),
            channel: layout.channel,
            orderId: group.orderId,
            entries: collectEntries(validResults, layout),
            rowIndexes: validResults.map(({ row }) => row.index),
            isCancelled: cancelledCount === results.length,
            hasCancelledLines:
                cancelledCount > 0 && cancelledCount + validResults.length === results.length,
            ledgerNet,
        };
    };
};
