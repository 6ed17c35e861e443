import { createEmitter } from "../Domain/createEmitter";

/** Adapts @react-native-community/netinfo. An unknown state counts as online. */
export const createNetwork = ({ netInfo, appState }) => {
    const changes = createEmitter();
    let isOnline = true;

    // The library's reachability check would poll a third-party host.
    netInfo.configure({ reachabilityShouldRun: () => false });
    netInfo.addEventListener(({ isConnected }) => {
        const wasOnline = isOnline;
        isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
            changes.emit(isOnline);
        }
    });
    // iOS delivers no network events to a suspended app.
    appState.subscribe(state => {
        if (state === "active") {
            netInfo.refresh();
        }
    });

    return {
        isOnline: () => isOnline,
        subscribe: changes.subscribe,
    };
};
