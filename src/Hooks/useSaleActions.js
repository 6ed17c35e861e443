import { setSalesChannel, setSalesDeleted } from "../Database/salesRepository";
import { getErrorMessage } from "../Domain/errors";
import { formatCount } from "../Domain/text";
import { showToast } from "../Stores/toastStore";
import { useServices } from "./useServices";

/** Returns the list's edits. Each reports its outcome in a toast and resolves to its success. */
export const useSaleActions = () => {
    const { database } = useServices();

    const runAction = async (write, successToast) => {
        try {
            await database.transaction(write);
            showToast(successToast);
            return true;
        } catch (error) {
            const message = getErrorMessage(error, "Could not save that. Nothing was changed.");
            showToast({ message, isError: true });
            return false;
        }
    };

    const deleteSales = (ids, description = formatCount(ids.length, "record")) =>
        runAction(transaction => setSalesDeleted(transaction, ids, true), {
            message: `Deleted ${description}`,
            actionLabel: "Undo",
            onAction: () =>
                runAction(transaction => setSalesDeleted(transaction, ids, false), {
                    message: `Restored ${description}`,
                }),
        });

    return {
        deleteSales,
        deleteSale: sale => deleteSales([sale.id], `“${sale.itemName}”`),
        setChannel: (ids, channel) =>
            runAction(transaction => setSalesChannel(transaction, ids, channel), {
                message: `Moved ${formatCount(ids.length, "record")} to ${channel}`,
            }),
    };
};
