import { CloudError } from "./CloudError";

const REQUEST_TIMEOUT_MS = 30000;

const BYTES_PER_TIMEOUT = 4 * 1024 * 1024;
const DEFAULT_RETRY_DELAY_SECONDS = 1;

/**
 * Android applies the timeout to the whole transfer, not to idle time, so a large file gets one
 * timeout period for each 4 MiB. A fixed period would fail every large backup on a slow link.
 */
export const getTransferTimeoutMs = (byteCount = 0) =>
    REQUEST_TIMEOUT_MS * Math.max(1, Math.ceil(byteCount / BYTES_PER_TIMEOUT));

const getRetryDelayMs = response => {
    const seconds = parseInt(response.headers["retry-after"], 10);
    return (Number.isNaN(seconds) ? DEFAULT_RETRY_DELAY_SECONDS : seconds) * 1000;
};

/**
 * Resolves to true after `delayMs`, or to false as soon as the app is in the background, where
 * Android stops timers and the wait would never end.
 */
const waitInForeground = (appState, delayMs) => {
    if (appState.getState() === "background") {
        return Promise.resolve(false);
    }
    return new Promise(resolve => {
        const finishWait = hasElapsed => {
            clearTimeout(timer);
            unsubscribe();
            resolve(hasElapsed);
        };
        const timer = setTimeout(() => finishWait(true), delayMs);
        const unsubscribe = appState.subscribe(() => {
            if (appState.getState() === "background") {
                finishWait(false);
            }
        });
    });
};

/**
 * Returns `sendRequest(request)`: `platform.sendHttpRequest` with the 30 s timeout and one retry
 * after a network failure, a 5xx status or a rate limit. It resolves for any status.
 * `request.isRateLimited(response)` replaces the check for status 429.
 */
export const createRequestSender = platform => {
    const sendOnce = async request => {
        try {
            return await platform.sendHttpRequest({
                headers: {},
                timeoutMs: REQUEST_TIMEOUT_MS,
                ...request,
            });
        } catch (error) {
            throw error.code === "network" ? new CloudError("network", error.message) : error;
        }
    };

    return async ({ isRateLimited = ({ status }) => status === 429, ...request }) => {
        let response;
        try {
            response = await sendOnce(request);
        } catch (error) {
            if (error.code !== "network") {
                throw error;
            }
            return sendOnce(request);
        }
        if (isRateLimited(response)) {
            const delayMs = getRetryDelayMs(response);
            const canRetry =
                delayMs <= REQUEST_TIMEOUT_MS &&
                (await waitInForeground(platform.appState, delayMs));
            return canRetry ? sendOnce(request) : response;
        }
        return response.status >= 500 ? sendOnce(request) : response;
    };
};
