import { createNetworkError } from "../standIns/createNetwork";

export const sendNodeHttpRequest = async ({ method, url, headers, body, timeoutMs }) => {
    try {
        const signal = timeoutMs ? AbortSignal.timeout(timeoutMs) : undefined;
        const response = await fetch(url, { method, headers, body, signal });
        return {
            status: response.status,
            headers: Object.fromEntries(response.headers),
            bytes: new Uint8Array(await response.arrayBuffer()),
        };
    } catch (error) {
        throw createNetworkError(`${method} ${url} failed: ${(error.cause ?? error).message}`);
    }
};
