import { createCodedError } from "./createCodedError";
import { createOauth } from "./createOauth";

const ENDPOINTS = {
    authorizationEndpoint: "https://example.com/authorize",
    tokenEndpoint: "https://example.com/token",
};
const CLIENT = {
    clientId: "client",
    redirectUrl: "app.marginbook://oauth",
    scopes: ["openid"],
    additionalParameters: { token_access_type: "offline" },
};

const authorizeWith = authorizeInBrowser =>
    createOauth(authorizeInBrowser).authorize({ ...ENDPOINTS, ...CLIENT });

test("authorize runs only the browser step, with PKCE", async () => {
    const grant = { authorizationCode: "code", codeVerifier: "verifier" };
    const authorizeInBrowser = jest.fn(async () => ({ ...grant, accessToken: "" }));

    await expect(authorizeWith(authorizeInBrowser)).resolves.toEqual(grant);

    expect(authorizeInBrowser).toHaveBeenCalledWith({
        ...CLIENT,
        serviceConfiguration: ENDPOINTS,
        usePKCE: true,
        useNonce: false,
        skipCodeExchange: true,
    });
});

test.each(["authentication_failed", "authentication_error", "access_denied"])(
    "the error code %s resolves to null",
    async code => {
        const result = authorizeWith(() => Promise.reject(createCodedError(code, "Cancelled")));

        await expect(result).resolves.toBeNull();
    },
);

test("a configuration error rejects", async () => {
    const error = createCodedError("invalid_scope", "Unknown scope");

    await expect(authorizeWith(() => Promise.reject(error))).rejects.toBe(error);
});
