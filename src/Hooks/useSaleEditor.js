import { listChannels } from "../Database/channelsRepository";
import { loadItemLookup } from "../Database/itemsRepository";
import {
    completeItemDefaults,
    findLastTypedChannel,
    listUsedNames,
} from "../Database/Queries/suggestions";
import { clearSaleCost, getSale, saveSales } from "../Database/salesRepository";
import { getPeriodRange } from "../Domain/Dates/periods";
import { createSaleFromDraft } from "../Domain/Forms/saleDraft";
import { useRecordsMutation, useRecordsQuery } from "./useRecords";
import { useToday } from "./useToday";

/** Returns the items that can be sold, the most recently sold first and the rest by name. */
const listSellableItems = async (database, lookup) => {
    const recentNames = await listUsedNames(database, "itemName", { recordType: "sale" });
    const recentItems = recentNames.map(lookup.findByName).filter(Boolean);
    const items = [...new Set([...recentItems, ...lookup.liveItems])];
    return completeItemDefaults(
        database,
        items.filter(item => !item.archived),
    );
};

/** Returns the query of all that the editor needs; `sale` is null without a `saleId`. */
export const useEditorData = saleId => {
    const todayRange = getPeriodRange("day", useToday());
    return useRecordsQuery(
        ["editor", saleId, todayRange],
        async database => {
            const lookup = await loadItemLookup(database);
            return {
                lookup,
                sale: saleId ? await getSale(database, saleId) : null,
                items: await listSellableItems(database, lookup),
                channels: await listChannels(database),
                lastChannelToday: await findLastTypedChannel(database, todayRange),
            };
        },
        // The previous day's result stays through midnight, so an open draft is not unmounted.
        { structuralSharing: false, placeholderData: previous => previous },
    );
};

/**
 * Returns the mutation that saves `{draft, original, refundedSale}` and resolves to the record.
 * When the refunded item came back, its sale loses its cost in the same transaction.
 */
export const useSaveDraft = () =>
    useRecordsMutation(async (transaction, { draft, original, refundedSale }) => {
        const sale = createSaleFromDraft(draft, { original, now: transaction.now });
        await saveSales(transaction, [sale]);
        if (refundedSale && draft.hasItemReturned) {
            await clearSaleCost(transaction, refundedSale.id);
        }
        return sale;
    });
