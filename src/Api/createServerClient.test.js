import * as reactNativePolyfills from "whatwg-fetch";
import { createServerClient } from "./createServerClient";

const CLASS_NAMES = ["Headers", "Request", "Response"];
const pickClasses = source => Object.fromEntries(CLASS_NAMES.map(name => [name, source[name]]));
const nodeClasses = pickClasses(globalThis);

describe.each([
    ["React Native's polyfills", pickClasses(reactNativePolyfills)],
    ["standard fetch classes", nodeClasses],
])("with %s", (_, classes) => {
    beforeAll(() => Object.assign(globalThis, classes));
    afterAll(() => Object.assign(globalThis, nodeClasses));

    const createClient = (status, text) => {
        const sendRequest = jest.fn(async () => ({
            status,
            headers: {},
            bytes: new TextEncoder().encode(text),
        }));
        const client = createServerClient({ serverUrl: "https://server.test/", sendRequest });
        return { client, getRequest: () => sendRequest.mock.calls[0][0] };
    };

    test("sends a body as JSON text", async () => {
        const { client, getRequest } = createClient(200, "{}");

        await client.POST("/sync/push", { body: { records: ["杯"] } });

        expect(getRequest()).toMatchObject({
            method: "POST",
            url: "https://server.test/sync/push",
            headers: { "content-type": "application/json" },
            body: '{"records":["杯"]}',
        });
    });

    test("sends a query without a body", async () => {
        const { client, getRequest } = createClient(200, "{}");

        await client.GET("/sync/pull", { params: { query: { since: 0, deviceId: "a&b" } } });

        expect(getRequest()).toMatchObject({
            url: "https://server.test/sync/pull?since=0&deviceId=a%26b",
            body: undefined,
        });
    });

    test("reads a reply as UTF-8", async () => {
        const { client } = createClient(200, '{"epoch":"Crème 🎁"}');

        expect((await client.GET("/sync/pull")).data).toEqual({ epoch: "Crème 🎁" });
    });

    test("accepts a reply without content", async () => {
        const { client } = createClient(204, "");

        expect((await client.DELETE("/account")).response.status).toBe(204);
    });

    test.each([
        ["rate_limited", 429, '{"code":"rate_limited","message":"","retryAfterSeconds":3}'],
        ["unavailable", 502, "<html>Bad Gateway</html>"],
    ])("rejects with the code %s", async (code, status, text) => {
        const { client } = createClient(status, text);

        await expect(client.GET("/sync/pull")).rejects.toMatchObject({ code });
    });
});
