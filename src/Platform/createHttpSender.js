import { createCodedError } from "./createCodedError";

const parseHeaders = text =>
    Object.fromEntries(
        [...text.matchAll(/^([^:\r\n]+): ?(.*)$/gm)].map(([, name, value]) => [
            name.toLowerCase(),
            value,
        ]),
    );

const hasContentType = headers =>
    Object.keys(headers).some(name => name.toLowerCase() === "content-type");

/**
 * Creates `platform.sendHttpRequest` on XMLHttpRequest, whose timeout is native. `fetch` settles
 * through a JavaScript timer, and Android stops those while the app is in the background.
 */
export const createHttpSender =
    createRequest =>
    ({ method, url, headers = {}, body = null, timeoutMs = 0 }) =>
        new Promise((resolve, reject) => {
            const request = createRequest();
            request.open(method, url);
            request.responseType = "arraybuffer";
            request.timeout = timeoutMs;
            request.withCredentials = false;
            for (const [name, value] of Object.entries(headers)) {
                request.setRequestHeader(name, value);
            }
            // Android refuses to send a body without a content type.
            if (body !== null && !hasContentType(headers)) {
                request.setRequestHeader("Content-Type", "application/octet-stream");
            }

            // The query string is left out of the message: it can hold an upload session's secret.
            const rejectRequest = reason =>
                reject(createCodedError("network", `${method} ${url.split("?")[0]} ${reason}`));
            request.onerror = () => rejectRequest("received no complete response");
            request.ontimeout = () => rejectRequest(`timed out after ${timeoutMs} ms`);
            request.onload = () =>
                resolve({
                    status: request.status,
                    headers: parseHeaders(request.getAllResponseHeaders() ?? ""),
                    bytes: new Uint8Array(request.response),
                });
            request.send(body);
        });
