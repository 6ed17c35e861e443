import { utf8toString } from "@exodus/bytes/utf8.js";
import createClient from "openapi-fetch";
import { getTransferTimeoutMs } from "./createRequestSender";
import { isSuccessful } from "./httpMessages";
import { createServerError } from "./ServerError";

/** @typedef {import("openapi-fetch").Client<import("./schema").paths>} ServerClient */

/**
 * Returns a client for the routes of server/api/openapi.yaml. A call resolves to `{data}`, and
 * rejects with a `ServerError` on an error status.
 *
 * React Native's `Request` and `Response` are polyfills that read bytes as Latin-1, so only
 * strings pass through them.
 *
 * @returns {ServerClient}
 */
export const createServerClient = ({ serverUrl, sendRequest }) =>
    createClient({
        baseUrl: serverUrl,
        fetch: async request => {
            const body = await request.text();
            const response = await sendRequest({
                method: request.method,
                url: request.url,
                headers: Object.fromEntries(request.headers.entries()),
                body: body || undefined,
                timeoutMs: getTransferTimeoutMs(body.length),
            });
            if (!isSuccessful(response)) {
                throw createServerError(response);
            }
            return new Response(utf8toString(response.bytes) || null, { status: response.status });
        },
    });
