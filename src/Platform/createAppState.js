// React Native also reports "unknown" and "extension", and has no state early in an iOS launch.
const normalizeState = state => (state === "active" || state === "background" ? state : "inactive");

/** Adapts React Native's `AppState`. */
export const createAppState = nativeAppState => ({
    getState: () => normalizeState(nativeAppState.currentState),
    subscribe: listener => {
        const subscription = nativeAppState.addEventListener("change", state =>
            listener(normalizeState(state)),
        );
        return () => subscription.remove();
    },
});
