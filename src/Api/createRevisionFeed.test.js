import { createRevisionFeed } from "./createRevisionFeed";

const HEARTBEAT_INTERVAL_MS = 25_000;
const SILENCE_TIMEOUT_MS = 60_000;

let sockets, onRevision, onLost, feed;

const openWebSocket = url => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
};

const receiveMessage = message => sockets.at(-1).onmessage({ data: JSON.stringify(message) });
const receiveRevision = () => receiveMessage({ type: "revision", epoch: "first", revision: 7 });

beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    onRevision = jest.fn();
    onLost = jest.fn();
    const serverUrl = "https://sync.example/";
    feed = createRevisionFeed({ serverUrl, openWebSocket, onRevision, onLost });
    feed.open("access-token");
});
afterEach(() => jest.useRealTimers());

test("an HTTPS server is reached over TLS, with no token in the URL", () => {
    expect(sockets[0].url).toBe("wss://sync.example/sync/live");
});

test("opening again makes no second socket", () => {
    feed.open("access-token");

    expect(sockets).toHaveLength(1);
});

test("an error message is no revision", () => {
    receiveMessage({ type: "error", code: "renewal_required" });

    expect(onRevision).not.toHaveBeenCalled();
});

test("heartbeats keep the feed live past the silence timeout", () => {
    for (let heartbeatCount = 0; heartbeatCount < 4; heartbeatCount += 1) {
        receiveRevision();
        jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    }

    expect(feed.isLive()).toBe(true);
});

test("a silent socket is closed and reported as lost", () => {
    receiveRevision();

    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(onLost).toHaveBeenCalledTimes(1);
});

test("a socket that never connects is replaced after the silence timeout", () => {
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

    feed.open("access-token");

    expect(sockets).toHaveLength(2);
});

test("a refused socket is not reported as lost, which would make sync retry at once", () => {
    sockets[0].onclose();

    expect(onLost).not.toHaveBeenCalled();
});

test("closing the feed is not reported as a loss", () => {
    receiveRevision();

    feed.close();
    jest.runAllTimers();

    expect(onLost).not.toHaveBeenCalled();
});
