const EXTERNAL_FLOW_GRACE_MS = 60_000;

/**
 * Calls `onDeparture` when the app goes to the background. If a picker, share sheet or sign-in that
 * the app opened took it there, it calls only on a return after more than 60 s.
 * Returns the function that stops watching.
 */
export const watchAppDeparture = (
    { platform: { appState, clock }, externalFlows },
    onDeparture,
) => {
    let flowStartMs = null;

    return appState.subscribe(state => {
        if (state === "background" && externalFlows.isActive()) {
            flowStartMs ??= clock.getTime();
        } else if (state === "background") {
            onDeparture();
        } else if (state === "active" && flowStartMs !== null) {
            const elapsedMs = clock.getTime() - flowStartMs;
            flowStartMs = null;
            if (elapsedMs < 0 || elapsedMs > EXTERNAL_FLOW_GRACE_MS) {
                onDeparture();
            }
        }
    });
};
