import { createObservable } from "./createObservable";

/** Control: `setOnline(isOnline)`. */
export const createNetwork = () => {
    const { getValue, setValue, subscribe } = createObservable(true);
    return { isOnline: getValue, setOnline: setValue, subscribe };
};

export const createNetworkError = message => Object.assign(new Error(message), { code: "network" });

/** Wraps `sendHttpRequest` so that it fails while `network` is offline. */
export const requireNetwork = (network, sendHttpRequest) => async request => {
    if (!network.isOnline()) {
        throw createNetworkError(`${request.method} ${request.url} failed: the device is offline`);
    }
    return sendHttpRequest(request);
};

/** Returns an `openWebSocket` whose sockets close when `network` is or goes offline. */
export const createWebSocketOpener = (network, WebSocketClass) => url => {
    const socket = new WebSocketClass(url);
    const closeIfOffline = () => {
        if (!network.isOnline()) {
            socket.close();
        }
    };
    socket.addEventListener("close", network.subscribe(closeIfOffline));
    // `ws` throws an "error" event that has no listener; a phone's WebSocket does not.
    socket.addEventListener("error", () => {});
    closeIfOffline();
    return socket;
};
