import { MAX_NAME_LENGTH } from "../../../Config/limits";
import { groupRows } from "../groupRows";
import { FAILURE_REASONS, SKIP_REASONS } from "../reasons";
import { formatCents } from "../values/cents";
import { shortenText } from "../values/shortenText";

const GROUPS_PER_CHUNK = 200;

const formatOptionalCents = cents => (cents === null ? null : formatCents(cents));

const readItemFields = (row, title) => {
    const price = row.getOptionalCents("price");
    const cost = row.getCost();
    row.validateCellCount();
    if (title === "") {
        row.fail(FAILURE_REASONS.missingItem, "item");
    }
    if (price < 0) {
        row.fail(FAILURE_REASONS.negativePrice, "price");
    }
    if (!row.mapping.isAcceptedCurrency(row.getCurrencyMark())) {
        row.failCurrency();
    }
    return {
        sku: shortenText(row.getText("sku"), MAX_NAME_LENGTH),
        defaultPrice: formatOptionalCents(price),
        defaultCost: formatOptionalCents(cost),
    };
};

/** Imports a list of items. An existing item only gains the values that it lacks. */
export const planItemImport = async ({ table, mapping, report, writer, items }, scheduler) => {
    const { readItem = row => ({ title: row.getTitle() }) } = mapping.layout;
    const seenIds = new Set();

    const storeItem = (title, fields) => {
        const item = items.findItem(title);
        if (!item) {
            seenIds.add(items.addItem(title, fields).id);
            return true;
        }
        const gainedFields = Object.entries(fields).filter(([name, value]) => value && !item[name]);
        const isRepeated = seenIds.has(item.id);
        seenIds.add(item.id);
        if (isRepeated || gainedFields.length === 0) {
            return false;
        }
        writer.putItem({ ...item, ...Object.fromEntries(gainedFields) }, item);
        return true;
    };

    const importRow = (row, group) => {
        const { skipReason, title } = readItem(row, group);
        const fields = skipReason ? null : readItemFields(row, title);
        if (skipReason) {
            report.markSkipped(row.index, skipReason);
        } else if (row.failure) {
            const orderRowIndexes = group.rows.map(({ index }) => index);
            report.markFailed(row.index, { ...row.failure, orderRowIndexes });
        } else if (storeItem(title, fields)) {
            report.markAdded();
        } else {
            report.markSkipped(row.index, SKIP_REASONS.knownItem);
        }
    };

    scheduler.startPhase(0.1);
    const groups = await groupRows(table, mapping, scheduler);
    scheduler.startPhase(1);
    await scheduler.forEachChunk(groups, GROUPS_PER_CHUNK, chunk => {
        chunk.forEach(group => group.rows.forEach(row => importRow(row, group)));
        return writer.flush();
    });
    return {};
};
