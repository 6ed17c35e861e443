import { connectTestAccount, createTestAccount } from "../../../dev/fakeCloud/connectTestAccount";
import { setUpFakeCloud } from "../../../dev/fakeCloud/setUpFakeCloud";
import { createTestPlatform } from "../../../dev/testing/createTestPlatform";

const HOUR_MS = 60 * 60 * 1000;
const cloud = setUpFakeCloud();
let platform;

const countRefreshes = () =>
    platform.sendHttpRequest.mock.calls.filter(([{ body }]) =>
        String(body).includes("grant_type=refresh_token"),
    ).length;

beforeEach(() => {
    platform = cloud.createPlatform();
    jest.spyOn(platform, "sendHttpRequest");
});

describe.each([
    ["dropbox", "dropboxGrantCount"],
    ["gdrive", "googleGrantCount"],
])("%s", (provider, grantCountField) => {
    const connectAccount = () => connectTestAccount(platform, provider);
    const getStoredAuth = () => platform.secureStore.getValue(`cloudAuth.${provider}`);

    test("is not configured without a client id", async () => {
        const account = createTestAccount(createTestPlatform(), provider);

        expect((await account.getStatus()).state).toBe("not-configured");
    });

    test("stays connected after a relaunch", async () => {
        await connectAccount();

        expect(await createTestAccount(platform, provider).getStatus()).toMatchObject({
            state: "connected",
            email: cloud.email,
        });
    });

    test("stays disconnected when the sign-in is cancelled", async () => {
        platform.oauth.email = null;

        expect((await (await connectAccount()).getStatus()).state).toBe("disconnected");
    });

    test("refreshes once for concurrent requests with an expired token", async () => {
        const { client } = await connectAccount();
        cloud.expireTokens(cloud);

        await Promise.all([client.getAccount(), client.getAccount(), client.getAccount()]);

        expect(countRefreshes()).toBe(1);
    });

    test("refreshes ahead of the expiry and keeps the refresh token", async () => {
        const { client } = await connectAccount();
        const firstAuth = await getStoredAuth();
        platform.clock.advance(5 * HOUR_MS);

        await client.getAccount();

        const secondAuth = await getStoredAuth();
        expect(secondAuth.accessToken).not.toBe(firstAuth.accessToken);
        expect(secondAuth.refreshToken).toBe(firstAuth.refreshToken);
    });

    test.each([{ type: "status", status: 500 }, { type: "connectionReset" }])(
        "stays connected when the refresh fails with %j",
        async fault => {
            const account = await connectAccount();
            cloud.expireTokens(cloud);
            cloud.addFault({ ...fault, path: "oauth2/token", count: 2 });

            await expect(account.client.getAccount()).rejects.toThrow();

            expect((await account.client.getAccount()).email).toBe(cloud.email);
        },
    );

    test("clears a revoked token and notifies subscribers", async () => {
        const account = await connectAccount();
        const listener = jest.fn();
        account.subscribe(listener);
        cloud.revokeTokens(cloud);

        await expect(account.client.getAccount()).rejects.toMatchObject({ code: "unauthorized" });

        expect(await getStoredAuth()).toBeNull();
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test("disconnects when a fresh token is refused too", async () => {
        const account = await connectAccount();
        cloud.addFault({ type: "status", status: 401, path: "/api/", count: 2 });

        await expect(account.client.getAccount()).rejects.toMatchObject({ code: "unauthorized" });

        expect((await account.getStatus()).state).toBe("disconnected");
    });

    test("revokes the grant on disconnect, even with an expired token", async () => {
        const account = await connectAccount();
        cloud.expireTokens(cloud);

        expect(await account.disconnect()).toEqual({ isRevoked: true });
        expect(cloud.describeAccount(cloud)[grantCountField]).toBe(0);
    });

    test("forgets the tokens on a disconnect while offline", async () => {
        const account = await connectAccount();
        platform.network.setOnline(false);

        expect(await account.disconnect()).toEqual({ isRevoked: false });
        expect(await getStoredAuth()).toBeNull();
    });

    test("does not store a refresh that ends after a disconnect", async () => {
        const account = await connectAccount();
        platform.clock.advance(5 * HOUR_MS);

        await Promise.allSettled([account.client.getAccount(), account.disconnect()]);

        expect(await getStoredAuth()).toBeNull();
    });
});

test("does not connect Google Drive when the seller declines its scope", async () => {
    const { authorize } = platform.oauth;
    platform.oauth.authorize = request => authorize({ ...request, scopes: ["email"] });
    const account = createTestAccount(platform, "gdrive");

    await expect(account.connect()).rejects.toMatchObject({ code: "access-denied" });

    expect((await account.getStatus()).state).toBe("disconnected");
});

describe("sign-in proof", () => {
    test("holds the id token of the last connect", async () => {
        const account = await connectTestAccount(platform, "dropbox");

        expect(await account.getSignInProof()).toEqual({
            accountId: cloud.describeAccount(cloud).accountId,
            accessToken: expect.any(String),
            idToken: expect.any(String),
        });
    });

    test("is null once the id token has expired", async () => {
        const account = await connectTestAccount(platform, "dropbox");
        platform.clock.advance(HOUR_MS);

        expect(await account.getSignInProof()).toBeNull();
    });
});

describe("Google sign-in on Android", () => {
    /** Like Play services, caches one token until it is discarded. */
    const createGoogleSignIn = () => {
        const issueToken = async () => {
            const otherPlatform = cloud.createPlatform();
            await connectTestAccount(otherPlatform, "gdrive");
            return (await otherPlatform.secureStore.getValue("cloudAuth.gdrive")).accessToken;
        };
        let cachedToken = null;
        return {
            signIn: async () => ({ email: cloud.email }),
            getAccessToken: async () => (cachedToken ??= await issueToken()),
            discardAccessToken: async () => {
                cachedToken = null;
            },
            revokeAccess: jest.fn(),
        };
    };

    beforeEach(() => {
        platform.googleSignIn = createGoogleSignIn();
    });

    test("discards a refused token and asks for another", async () => {
        const { client } = await connectTestAccount(platform, "gdrive");
        cloud.expireTokens(cloud);

        expect((await client.getAccount()).email).toBe(cloud.email);
    });

    test("disconnects when the account was signed out on the device", async () => {
        const account = await connectTestAccount(platform, "gdrive");
        platform.googleSignIn.getAccessToken = async () => null;
        platform.clock.advance(HOUR_MS);

        await expect(account.client.getAccount()).rejects.toMatchObject({ code: "unauthorized" });

        expect((await account.getStatus()).state).toBe("disconnected");
    });

    test("revokes through the sign-in library", async () => {
        await (await connectTestAccount(platform, "gdrive")).disconnect();

        expect(platform.googleSignIn.revokeAccess).toHaveBeenCalled();
    });
});
