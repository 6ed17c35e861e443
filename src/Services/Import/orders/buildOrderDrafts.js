import { calculateFee } from "../../../Domain/Money/money";
import { formatOrderTitle } from "../../../Domain/records";
import { createAmountDraft, createSaleDrafts } from "../drafts";
import { formatCents, ONE_UNIT, splitCents, sumBy, toCents } from "../values/cents";
import { createOccurrenceCounter, hashText } from "../values/hashText";

const SHARED_KINDS = ["adjustment", "commission", "fee", "label"];

const filterEntries = (entries, kind, source) =>
    entries.filter(entry => entry.kind === kind && (!source || entry.source === source));

const sumAmounts = entries => sumBy(entries, entry => entry.amount);

/** Returns each line of `source` with its share of the order's discounts. */
const readRevenues = (entries, source) => {
    const values = filterEntries(entries, "line", source).map(line => line.amount);
    const shares = splitCents(sumAmounts(filterEntries(entries, "adjustment", source)), values);
    return values.map((value, index) => value + shares[index]);
};

/** Returns `{revenue, fees, shipping}` in cents for each line of the selection's `lineSource`. */
const allocateMoney = ({ entries, moneySource, lineSource }) => {
    const values = readRevenues(entries, lineSource);
    const moneyLines = filterEntries(entries, "line", moneySource);
    const allocate = amounts =>
        moneySource === lineSource ? amounts : splitCents(sumBy(amounts, Number), values);

    const revenues = allocate(readRevenues(entries, moneySource));
    const fees = allocate(moneyLines.map(line => line.fees));
    const shipping = allocate(moneyLines.map(line => line.shipping));

    const { feePreset } = moneyLines[0];
    const orderRevenue = formatCents(Math.max(0, sumBy(revenues, Number)));
    const estimate = feePreset ? toCents(calculateFee(orderRevenue, feePreset)) : 0;
    const charges = [
        ...filterEntries(entries, "commission", moneySource),
        ...filterEntries(entries, "fee"),
    ];
    const feeShares = splitCents(estimate - sumAmounts(charges), values);
    const labelShares = splitCents(-sumAmounts(filterEntries(entries, "label")), values);
    return values.map((value, index) => ({
        revenue: revenues[index],
        fees: fees[index] + feeShares[index],
        shipping: shipping[index] + labelShares[index],
    }));
};

const buildSales = (order, selection, lines) => {
    const money = allocateMoney(selection);
    const countLine = createOccurrenceCounter();
    const { channel, orderId } = order;
    return lines.flatMap((line, index) => {
        const id = line.recordId ?? `${order.id}-${countLine(hashText(line.lineId).slice(0, 9))}`;
        const [sale, ...credits] = createSaleDrafts(
            id,
            { channel, orderId, ...line },
            {
                quantity: line.quantity,
                revenue: money[index].revenue * ONE_UNIT,
                fees: money[index].fees * ONE_UNIT,
                shipping: money[index].shipping,
                unitCost: line.unitCost,
            },
        );
        return [{ entries: [line], ...sale }, ...credits.map(draft => ({ entries: [], ...draft }))];
    });
};

const buildAmountDraft = (order, chargeType, entries, details) => {
    const { channel, orderId } = order;
    const [entry] = entries;
    const title = details.title || entry.title || formatOrderTitle(channel, orderId);
    const source = { channel, orderId, ...entry, ...details, title };
    const draft = createAmountDraft(
        `${order.id}-${entry.key}`,
        chargeType,
        source,
        sumAmounts(entries),
    );
    return { entries, ...draft };
};

/** A refund takes the item and customer of the line that it names, or else of the first line. */
const buildRefund = (order, entries, lines) => {
    const [refund] = entries;
    const line =
        lines.find(({ sku }) => sku && sku === refund.sku) ??
        lines.find(({ title }) => title === refund.title) ??
        lines[0];
    const details = line ? { title: line.title, customer: line.customer || refund.customer } : {};
    return buildAmountDraft(order, "refund", entries, details);
};

const buildRefunds = (order, entries, lines) => {
    const refunds = filterEntries(entries, "refund");
    const credits = filterEntries(entries, "refundCredit");
    const findRefund = credit => refunds.find(({ time }) => time === credit.time) ?? refunds[0];
    return refunds.map(refund =>
        buildRefund(
            order,
            [refund, ...credits.filter(credit => findRefund(credit) === refund)],
            lines,
        ),
    );
};

/**
 * Builds the records of one order from the result of `selectEntries`. Each draft lists the `entries`
 * that are its own; the remaining ones are shared by the order's sales.
 */
export const buildOrderDrafts = (order, selection) => {
    const { entries, lineSource } = selection;
    const lines = lineSource ? filterEntries(entries, "line", lineSource) : [];
    const refunds = buildRefunds(order, entries, lines);
    const isRecord = ({ kind }) =>
        kind === "standalone" ||
        (kind === "refundCredit" && refunds.length === 0) ||
        (SHARED_KINDS.includes(kind) && lines.length === 0);
    return [
        ...(lines.length > 0 ? buildSales(order, selection, lines) : []),
        ...refunds,
        ...entries.filter(isRecord).map(entry => buildAmountDraft(order, "expense", [entry], {})),
    ];
};
