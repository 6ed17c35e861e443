import { setImmediate } from "node:timers/promises";

import { createCodedError } from "./createCodedError";
import { createGoogleSignIn } from "./createGoogleSignIn";

const SCOPES = ["https://www.googleapis.com/auth/drive.file"];
const USER = { email: "seller@example.com" };

/** Like the library, needs `configure` first and refuses overlapping `getTokens` calls. */
const createFixture = ({ isSignedIn = true, ...overrides } = {}) => {
    let isConfigured = false;
    let isGettingTokens = false;
    const requireConfiguration = task => async () => {
        if (!isConfigured) {
            throw new Error("apiClient is null - call configure() first");
        }
        return task();
    };
    return createGoogleSignIn({
        configure: () => {
            isConfigured = true;
        },
        hasPlayServices: async () => true,
        signIn: async () => ({ type: "success", data: { user: USER, scopes: SCOPES } }),
        signInSilently: requireConfiguration(() => ({
            type: isSignedIn ? "success" : "noSavedCredentialFound",
        })),
        signOut: requireConfiguration(() => {
            isSignedIn = false;
        }),
        getTokens: async () => {
            if (isGettingTokens) {
                throw new Error("ASYNC_OP_IN_PROGRESS");
            }
            isGettingTokens = true;
            await setImmediate();
            isGettingTokens = false;
            return { accessToken: "token" };
        },
        ...overrides,
    });
};

test("signIn resolves to the account's email", async () => {
    await expect(createFixture().signIn(SCOPES)).resolves.toEqual(USER);
});

test.each([
    ["is cancelled", { type: "cancelled", data: null }],
    ["lacks a requested scope", { type: "success", data: { user: USER, scopes: ["email"] } }],
])("a sign-in that %s resolves to null", async (_, response) => {
    await expect(
        createFixture({ signIn: async () => response }).signIn(SCOPES),
    ).resolves.toBeNull();
});

test("getAccessToken resolves to null when signed out", async () => {
    await expect(createFixture({ isSignedIn: false }).getAccessToken(SCOPES)).resolves.toBeNull();
});

test("concurrent getAccessToken calls both get a token", async () => {
    const { getAccessToken } = createFixture();

    const tokens = await Promise.all([getAccessToken(SCOPES), getAccessToken(SCOPES)]);

    expect(tokens).toEqual(["token", "token"]);
});

test("a network failure rejects with the code network instead of reading as signed out", async () => {
    const googleSignIn = createFixture({
        signInSilently: () => Promise.reject(createCodedError("7", "NETWORK_ERROR")),
    });

    await expect(googleSignIn.getAccessToken(SCOPES)).rejects.toMatchObject({ code: "network" });
});

test("a failed revocation still signs out", async () => {
    const googleSignIn = createFixture({
        revokeAccess: () => Promise.reject(new Error("INTERNAL_ERROR")),
    });

    await expect(googleSignIn.revokeAccess()).rejects.toThrow("INTERNAL_ERROR");

    await expect(googleSignIn.getAccessToken(SCOPES)).resolves.toBeNull();
});
