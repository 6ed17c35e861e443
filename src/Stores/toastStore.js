import { create } from "zustand";
import { getErrorMessage } from "../Domain/errors";

/** `footerHeights` maps each visible footer's id to its height, which the toast stays above. */
export const useToastStore = create(() => ({ toast: null, footerHeights: {} }));

/** Replaces the current toast. `toast` is `{message, actionLabel?, onAction?, isError?}`. */
export const showToast = toast => useToastStore.setState({ toast });

export const showErrorToast = error =>
    showToast({ message: getErrorMessage(error), isError: true });

/** Offers Undo, which runs the asynchronous `undo` and reports its failure. */
export const showUndoToast = (message, undo) =>
    showToast({ message, actionLabel: "Undo", onAction: () => undo().catch(showErrorToast) });

export const hideToast = () => useToastStore.setState({ toast: null });

/** Hides a toast that only confirms an action: it has no button and reports no error. */
export const hideConfirmationToast = () =>
    useToastStore.setState(({ toast }) => ({
        toast: toast?.onAction || toast?.isError ? toast : null,
    }));

export const setFooterHeight = (id, height) =>
    useToastStore.setState(state => ({ footerHeights: { ...state.footerHeights, [id]: height } }));

export const removeFooterHeight = id =>
    useToastStore.setState(state => {
        const footerHeights = { ...state.footerHeights };
        delete footerHeights[id];
        return { footerHeights };
    });
