import { createAppState } from "./createAppState";

test.each([
    ["active", "active"],
    ["background", "background"],
    ["unknown", "inactive"],
    [null, "inactive"],
])("the native state %s reads as %s", (currentState, expectedState) => {
    expect(createAppState({ currentState }).getState()).toBe(expectedState);
});

test("a listener receives changes until it unsubscribes", () => {
    const nativeListeners = new Set();
    const appState = createAppState({
        addEventListener: (eventName, nativeListener) => {
            nativeListeners.add(nativeListener);
            return { remove: () => nativeListeners.delete(nativeListener) };
        },
    });
    const emitState = state => nativeListeners.forEach(nativeListener => nativeListener(state));
    const listener = jest.fn();

    const unsubscribe = appState.subscribe(listener);
    emitState("background");
    unsubscribe();
    emitState("active");

    expect(listener.mock.calls).toEqual([["background"]]);
});
