import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../../Domain/errors";
import { useServices } from "../../Hooks/useServices";
import { showToast } from "../../Stores/toastStore";

/** Returns the function that opens the file picker and calls `onPick(file)` unless it is cancelled. */
export const useBackupFilePicker = onPick => {
    const { backup } = useServices();
    const mutation = useMutation({
        mutationFn: backup.pickBackupFile,
        onSuccess: file => file && onPick(file),
        onError: error => showToast({ message: getErrorMessage(error), isError: true }),
    });
    return () => !mutation.isPending && mutation.mutate();
};
