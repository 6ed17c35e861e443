import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Resolves once the asynchronous `isMet()` is true; rejects after `timeoutMs`. */
export const waitUntil = async (isMet, timeoutMs = 10_000) => {
    const deadlineMs = performance.now() + timeoutMs;
    while (!(await isMet())) {
        if (performance.now() > deadlineMs) {
            throw new Error(`Timeout after ${timeoutMs} ms waiting for ${isMet}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
};
