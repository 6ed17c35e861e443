import { createHttpSender } from "./createHttpSender";

/** Starts a request on a fake XMLHttpRequest, whose events the test fires. */
const startRequest = options => {
    const request = {
        sentHeaders: {},
        open: jest.fn(),
        send: jest.fn(),
        setRequestHeader: (name, value) => {
            request.sentHeaders[name] = value;
        },
        getAllResponseHeaders: () => "Retry-After: 3\r\nLocation: https://example.com/a?b=c\r\n",
    };
    const response = createHttpSender(() => request)({
        method: "POST",
        url: "https://example.com/upload?upload_id=secret",
        timeoutMs: 30000,
        ...options,
    });
    return { request, response };
};

test("an error status resolves with lower-case headers and the body's bytes", async () => {
    const { request, response } = startRequest();

    Object.assign(request, { status: 429, response: Uint8Array.of(1, 2).buffer }).onload();

    await expect(response).resolves.toEqual({
        status: 429,
        headers: { "retry-after": "3", location: "https://example.com/a?b=c" },
        bytes: Uint8Array.of(1, 2),
    });
});

test("the timeout is set on the native request", () => {
    expect(startRequest().request.timeout).toBe(30000);
});

test.each(["onerror", "ontimeout"])("%s rejects with the code network", async handlerName => {
    const { request, response } = startRequest();

    request[handlerName]();

    await expect(response).rejects.toMatchObject({ code: "network" });
});

test("an error message omits the query string", async () => {
    const { request, response } = startRequest();

    request.onerror();

    await expect(response).rejects.toThrow(
        "POST https://example.com/upload received no complete response",
    );
});

test("a body without a content type is sent as an octet stream", () => {
    const { request } = startRequest({ body: Uint8Array.of(1) });

    expect(request.sentHeaders).toEqual({ "Content-Type": "application/octet-stream" });
});

test("the caller's content type is kept", () => {
    const { request } = startRequest({ body: "{}", headers: { "content-type": "text/plain" } });

    expect(request.sentHeaders).toEqual({ "content-type": "text/plain" });
});

test("a request without a body has no content type", () => {
    expect(startRequest().request.sentHeaders).toEqual({});
});
