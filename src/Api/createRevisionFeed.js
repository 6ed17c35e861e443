/** The server sends a message at least every 25 s; a longer silence means a lost connection. */
const SILENCE_TIMEOUT_MS = 60_000;

/** @returns {import("./schema").components["schemas"]["LiveRevision"] | null} */
const parseRevision = text => {
    try {
        const message = JSON.parse(text);
        return message.type === "revision" ? message : null;
    } catch {
        return null;
    }
};

/**
 * The WebSocket on which the server announces revisions. It calls `onRevision({epoch, revision})`,
 * and `onLost()` when a working socket ends other than by `close()`. It never reconnects by itself.
 */
export const createRevisionFeed = ({ serverUrl, openWebSocket, onRevision, onLost }) => {
    const url = `${serverUrl.replace(/^http/, "ws").replace(/\/$/, "")}/sync/live`;
    let socket = null;
    let isLive = false;
    let silenceTimer;

    const close = () => {
        clearTimeout(silenceTimer);
        if (socket) {
            Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
            socket.close();
        }
        socket = null;
        isLive = false;
    };

    const handleDisconnect = () => {
        const wasLive = isLive;
        close();
        if (wasLive) {
            onLost();
        }
    };

    const restartSilenceTimer = () => {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(handleDisconnect, SILENCE_TIMEOUT_MS);
    };

    const handleMessage = event => {
        const revision = parseRevision(event.data);
        if (revision) {
            isLive = true;
            restartSilenceTimer();
            onRevision(revision);
        }
    };

    return {
        isLive: () => isLive,
        close,

        /** Does nothing while a socket is open or opening. */
        open: accessToken => {
            if (socket) {
                return;
            }
            socket = openWebSocket(url);
            socket.onopen = () =>
                socket.send(JSON.stringify({ type: "authenticate", accessToken }));
            socket.onmessage = handleMessage;
            socket.onclose = handleDisconnect;
            restartSilenceTimer();
        },
    };
};
