/**
 * A failed call to a cloud provider. `code` is one of:
 * - "network": no reply, or a cut one
 * - "unauthorized": the account is not connected, or the provider refused its tokens
 * - "access-denied": a sign-in ended without the access that the app asked for
 * - "storage-full", "rate-limited", "not-found", "too-large"
 * - "cursor-reset": a Dropbox listing has to start over
 * - "checksum-mismatch": the bytes changed in transit
 * - "server": a 5xx status or an unreadable reply
 * - "refused": any other error status
 */
export class CloudError extends Error {
    constructor(code, message) {
        super(message);
        this.name = "CloudError";
        this.code = code;
    }
}

const getErrorCodeForStatus = status => {
    if (status === 429) {
        return "rate-limited";
    }
    return status >= 500 ? "server" : "refused";
};

/** Builds the error for a failed `response`; without `code`, its status decides the code. */
export const createResponseError = (
    operation,
    response,
    code = getErrorCodeForStatus(response.status),
) => new CloudError(code, `${operation} failed with HTTP status ${response.status} (${code})`);
