import { useMutation } from "@tanstack/react-query";
import {
    countEditsSinceImport,
    listImportHistory,
} from "../Database/Import/importHistoryRepository";
import { formatCount } from "../Domain/text";
import { undoImport } from "../Services/Import/undoImport";
import { confirmAction } from "../Stores/dialogStore";
import { showErrorToast, showToast } from "../Stores/toastStore";
import { useRecordsQuery } from "./useRecords";
import { useServices } from "./useServices";

/** An import that changes no record still enters the history, so it is read again on each visit. */
export const useImportHistory = () =>
    useRecordsQuery(["importHistory"], listImportHistory, { gcTime: 0 });

const confirmUndo = (fileName, editedCount) => {
    const warning =
        editedCount > 0
            ? ` You have edited ${formatCount(editedCount, "record")} since, and will lose those edits.`
            : "";
    return confirmAction({
        title: "Undo this import?",
        message: `Everything that “${fileName}” added is removed, and anything it replaced comes back.${warning}`,
        confirmLabel: "Undo import",
        isDestructive: true,
        icon: "rotate-ccw",
    });
};

/** Returns `requestUndo(historyEntry)`, which asks first, and `isUndoing`. */
export const useUndoImport = onUndone => {
    const { database } = useServices();
    const mutation = useMutation({
        mutationFn: id => undoImport(database, id),
        onSuccess: () => {
            showToast({ message: "Import undone" });
            onUndone?.();
        },
    });
    const requestUndo = async ({ id, fileName }) => {
        try {
            if (await confirmUndo(fileName, await countEditsSinceImport(database))) {
                await mutation.mutateAsync(id);
            }
        } catch (error) {
            showErrorToast(error);
        }
    };
    return { requestUndo, isUndoing: mutation.isPending };
};
