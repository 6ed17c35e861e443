import { createAppState } from "../../dev/standIns/createAppState";
import { createNetworkError } from "../../dev/standIns/createNetwork";
import { createRequestSender, getTransferTimeoutMs } from "./createRequestSender";

const REQUEST = { method: "GET", url: "http://localhost/files" };
const OK = { status: 200, headers: {} };
const RATE_LIMITED = { status: 429, headers: { "retry-after": "5" } };

const createSender = (...outcomes) => {
    const appState = createAppState();
    const sendHttpRequest = jest.fn(async () => {
        const outcome = outcomes.shift();
        if (outcome instanceof Error) {
            throw outcome;
        }
        return outcome;
    });
    const sendRequest = createRequestSender({ appState, sendHttpRequest });
    return { appState, sendHttpRequest, sendRequest };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("sends with a 30 s timeout", async () => {
    const { sendRequest, sendHttpRequest } = createSender(OK);

    await sendRequest(REQUEST);

    expect(sendHttpRequest.mock.calls[0][0].timeoutMs).toBe(30000);
});

test("allows a transfer 30 s for each 4 MiB", () => {
    expect([0, 4 * 2 ** 20, 9 * 2 ** 20].map(getTransferTimeoutMs)).toEqual([30000, 30000, 90000]);
});

test.each([
    ["a network failure", createNetworkError("timeout")],
    ["status 500", { status: 500, headers: {} }],
])("retries after %s without a timer", async (_, failure) => {
    expect(await createSender(failure, OK).sendRequest(REQUEST)).toBe(OK);
});

test("gives up after the second network failure", async () => {
    const failure = createNetworkError("timeout");

    await expect(createSender(failure, failure, OK).sendRequest(REQUEST)).rejects.toMatchObject({
        name: "CloudError",
        code: "network",
    });
});

test("does not retry status 400", async () => {
    const { sendRequest } = createSender({ status: 400, headers: {} }, OK);

    expect((await sendRequest(REQUEST)).status).toBe(400);
});

test("waits for Retry-After before retrying a rate limit", async () => {
    const { sendRequest, sendHttpRequest } = createSender(RATE_LIMITED, OK);

    const response = sendRequest(REQUEST);
    await jest.advanceTimersByTimeAsync(4999);
    expect(sendHttpRequest).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(await response).toBe(OK);
});

test("does not wait for a Retry-After that exceeds the timeout", async () => {
    const { sendRequest } = createSender({ status: 429, headers: { "retry-after": "300" } }, OK);

    expect((await sendRequest(REQUEST)).status).toBe(429);
});

test("returns a rate limit at once in the background", async () => {
    const { sendRequest, appState } = createSender(RATE_LIMITED, OK);
    appState.setState("background");

    expect(await sendRequest(REQUEST)).toBe(RATE_LIMITED);
});

test("stops waiting when the app goes to the background", async () => {
    const { sendRequest, appState } = createSender(RATE_LIMITED, OK);

    const response = sendRequest(REQUEST);
    await jest.advanceTimersByTimeAsync(1);
    appState.setState("background");

    expect(await response).toBe(RATE_LIMITED);
});
