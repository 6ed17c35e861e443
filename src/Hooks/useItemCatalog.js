import {
    deleteItem,
    listItemsWithTotals,
    loadItemLookup,
    mergeItems,
    saveItem,
    setItemArchived,
} from "../Database/itemsRepository";
import { useRecordsMutation, useRecordsQuery } from "./useRecords";

export const useItemLookup = () => useRecordsQuery(["itemLookup"], loadItemLookup);

export const useItemsWithTotals = () => useRecordsQuery(["itemsWithTotals"], listItemsWithTotals);

export const useSaveItem = () => useRecordsMutation(saveItem);

export const useDeleteItem = () => useRecordsMutation(deleteItem);

export const useSetItemArchived = () =>
    useRecordsMutation((transaction, { id, archived }) =>
        setItemArchived(transaction, id, archived),
    );

/** The mutation takes `{sourceId, targetId}`; a null `targetId` reverts the merge. */
export const useMergeItems = () => useRecordsMutation(mergeItems);
