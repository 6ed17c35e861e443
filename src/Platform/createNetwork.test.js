import { createNetwork } from "./createNetwork";

const createFixture = () => {
    const netInfo = { configure: jest.fn(), addEventListener: jest.fn(), refresh: jest.fn() };
    const appState = { subscribe: jest.fn() };
    const network = createNetwork({ netInfo, appState });
    const [emitNetworkState] = netInfo.addEventListener.mock.lastCall;
    const [emitAppState] = appState.subscribe.mock.lastCall;
    return { netInfo, network, emitNetworkState, emitAppState };
};

test.each([
    [true, true],
    [null, true],
    [false, false],
])("isConnected %s gives isOnline %s", (isConnected, expected) => {
    const { network, emitNetworkState } = createFixture();

    emitNetworkState({ isConnected });

    expect(network.isOnline()).toBe(expected);
});

test("a listener is called only when the connection state changes", () => {
    const { network, emitNetworkState } = createFixture();
    const listener = jest.fn();
    network.subscribe(listener);

    [true, false, false, true].forEach(isConnected => emitNetworkState({ isConnected }));

    expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("returning to the foreground refreshes the state", () => {
    const { netInfo, emitAppState } = createFixture();

    emitAppState("background");
    emitAppState("active");

    expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});
