import { readErrorBody } from "./httpMessages";

/**
 * A refusal or failure of the server. `code` is an `ErrorCode` of server/api/openapi.yaml. A call
 * without any reply rejects with a `CloudError` whose code is "network" instead.
 */
export class ServerError extends Error {
    constructor(code, message, retryAfterSeconds) {
        super(message);
        this.name = "ServerError";
        this.code = code;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

/** A reply without an error code comes from a proxy or a captive portal, not from the server. */
export const createServerError = response => {
    const body = readErrorBody(response);
    return typeof body?.code === "string"
        ? new ServerError(body.code, body.message, body.retryAfterSeconds)
        : new ServerError("unavailable", `HTTP status ${response.status} without an error code`);
};
