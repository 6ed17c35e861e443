import { create } from "zustand";

export const useDialogStore = create(() => ({ dialog: null }));

/** Closes the open dialog, if any, and resolves its promise with `isConfirmed`. */
export const resolveDialog = isConfirmed => {
    const { dialog } = useDialogStore.getState();
    useDialogStore.setState({ dialog: null });
    dialog?.resolve(isConfirmed);
};

/**
 * Shows a confirmation and resolves to whether it was confirmed. A dialog already open is cancelled.
 * `options` is `{title, message, confirmLabel, cancelLabel?, isDestructive?, icon?}`;
 * `cancelLabel: null` leaves one button.
 */
export const confirmAction = options => {
    resolveDialog(false);
    return new Promise(resolve => useDialogStore.setState({ dialog: { ...options, resolve } }));
};

export const confirmDiscard = () =>
    confirmAction({
        title: "Discard changes?",
        message: "What you entered has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
    });
