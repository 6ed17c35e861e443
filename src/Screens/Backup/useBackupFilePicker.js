import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../Hooks/useServices";
import { showErrorToast } from "../../Stores/toastStore";

/** Returns the function that opens the file picker and calls `onPick(file)` unless it is cancelled. */
export const useBackupFilePicker = onPick => {
    const { backup } = useServices();
    const mutation = useMutation({
        mutationFn: backup.pickBackupFile,
        onSuccess: file => file && onPick(file),
        onError: showErrorToast,
    });
    return () => !mutation.isPending && mutation.mutate();
};
