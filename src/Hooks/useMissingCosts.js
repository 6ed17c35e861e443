import {
    addItemCost,
    countSalesWithoutCost,
    listMissingCosts,
    revertItemCost,
} from "../Database/missingCostsRepository";
import { useRecordsMutation, useRecordsQuery } from "./useRecords";

export const useMissingCosts = () => useRecordsQuery(["missingCosts"], listMissingCosts);

export const useSalesWithoutCostCount = () =>
    useRecordsQuery(["salesWithoutCostCount"], countSalesWithoutCost);

export const useAddItemCost = () => useRecordsMutation(addItemCost);

export const useRevertItemCost = () => useRecordsMutation(revertItemCost);
