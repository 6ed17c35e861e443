import { formatCount } from "../../Domain/text";
import {
    useDeleteItem,
    useMergeItems,
    useSaveItem,
    useSetItemArchived,
} from "../../Hooks/useItemCatalog";
import { confirmAction } from "../../Stores/dialogStore";
import { showErrorToast, showToast, showUndoToast } from "../../Stores/toastStore";

/** Returns the archive, delete and merge flows of `item`. `onRemoved` runs once it is gone. */
export const useItemActions = (item, onRemoved) => {
    const { mutateAsync: saveItem } = useSaveItem();
    const { mutateAsync: deleteItem } = useDeleteItem();
    const { mutateAsync: setItemArchived } = useSetItemArchived();
    const { mutateAsync: mergeItems } = useMergeItems();

    const toggleArchived = async () => {
        await setItemArchived({ id: item.id, archived: !item.archived });
        showToast({ message: item.archived ? "Item unarchived" : "Item archived" });
    };

    const offerArchiving = async () => {
        const usage = `It is in ${formatCount(item.recordCount, "record")}, so it can’t be deleted.`;
        const choices = item.archived
            ? { message: `${usage} It stays archived.`, confirmLabel: "OK", cancelLabel: null }
            : {
                  message: `${usage} Archive it to hide it from new sales and keep its history.`,
                  confirmLabel: "Archive",
              };
        const isConfirmed = await confirmAction({ title: "This item is in use", ...choices });
        if (isConfirmed && !item.archived) {
            await toggleArchived();
        }
    };

    const confirmAndDelete = async () => {
        const isConfirmed = await confirmAction({
            title: "Delete this item?",
            message: `“${item.name}” has no sales, so your totals stay the same.`,
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteItem(item);
            onRemoved();
            showUndoToast("Item deleted", () => saveItem(item));
        }
    };

    const confirmAndMerge = async target => {
        const isConfirmed = await confirmAction({
            title: "Merge these items?",
            message: `“${item.name}” becomes part of “${target.name}”. Its sales take that name and keep their amounts.`,
            confirmLabel: "Merge",
        });
        if (isConfirmed) {
            await mergeItems({ sourceId: item.id, targetId: target.id });
            onRemoved();
            showUndoToast("Items merged", () => mergeItems({ sourceId: item.id, targetId: null }));
        }
    };

    return {
        requestArchiveToggle: () => toggleArchived().catch(showErrorToast),
        requestDelete: () =>
            (item.recordCount > 0 ? offerArchiving() : confirmAndDelete()).catch(showErrorToast),
        requestMerge: target => confirmAndMerge(target).catch(showErrorToast),
    };
};
