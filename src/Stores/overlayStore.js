import { create } from "zustand";

/** `overlays` holds `{id, element, isClosing}` from bottom to top, drawn by `OverlayHost`. */
export const useOverlayStore = create(() => ({ overlays: [] }));

const updateOverlays = getNextOverlays =>
    useOverlayStore.setState(({ overlays }) => ({ overlays: getNextOverlays(overlays) }));

export const upsertOverlay = (id, element) =>
    updateOverlays(overlays => {
        const nextOverlay = { id, element, isClosing: false };
        return overlays.some(overlay => overlay.id === id)
            ? overlays.map(overlay => (overlay.id === id ? nextOverlay : overlay))
            : [...overlays, nextOverlay];
    });

/** Starts the exit animation; the host calls `removeOverlay` when it ends. */
export const closeOverlay = id =>
    updateOverlays(overlays =>
        overlays.map(overlay => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
    );

export const removeOverlay = id =>
    updateOverlays(overlays => overlays.filter(overlay => overlay.id !== id));
