/** An error reply: JSON with `body`, or plain text when `body` is a string. */
export class DropboxError extends Error {
    constructor(status, body) {
        super(`Dropbox error ${status}`);
        this.status = status;
        this.body = body;
    }
}

export const createTagError = (status, tag) =>
    new DropboxError(status, { error_summary: `${tag}/..`, error: { ".tag": tag } });

export const createLookupError = (field, tag) =>
    new DropboxError(409, {
        error_summary: `${field}/${tag}/..`,
        error: { ".tag": field, [field]: { ".tag": tag } },
    });

export const createUploadError = tag =>
    new DropboxError(409, {
        error_summary: `path/${tag}/..`,
        error: { ".tag": "path", reason: { ".tag": tag }, upload_session_id: "session" },
    });

export const sendDropboxError = (response, { status, body }) =>
    response
        .status(status)
        .type(typeof body === "string" ? "text" : "json")
        .send(body);

export const sendDropboxStatusError = (response, status) => {
    const tag = { 401: "expired_access_token", 429: "too_many_requests" }[status];
    sendDropboxError(
        response,
        tag ? createTagError(status, tag) : { status, body: "Injected failure" },
    );
};
