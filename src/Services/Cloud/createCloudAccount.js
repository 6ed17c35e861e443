import { CloudError, createResponseError } from "../../Api/CloudError";
import { addBearerToken } from "../../Api/httpMessages";
import { createEmitter } from "../../Domain/createEmitter";
import { createCloudAuthStore } from "./createCloudAuthStore";

/** Dropbox's id token lasts an hour. */
const ID_TOKEN_USABLE_MS = 50 * 60 * 1000;

const hasUnauthorizedStatus = response => response.status === 401;

/** The seller's account with one provider. `createClient(sendRequest)` builds its API client. */
export const createCloudAccount = ({
    provider,
    isConfigured,
    platform,
    externalFlows,
    sendRequest,
    authorizer,
    createClient,
}) => {
    const accountChanges = createEmitter();
    const authStore = createCloudAuthStore({
        provider,
        platform,
        authorizer,
        onAccountChange: accountChanges.emit,
    });
    let lastSignIn = null;

    const sendWithToken = (tokens, request) => sendRequest(addBearerToken(request, tokens));

    /** Refreshes once on a refusal. A fresh token that is refused too disconnects the account. */
    const sendAuthorizedRequest = async ({
        isUnauthorized = hasUnauthorizedStatus,
        ...request
    }) => {
        const cloudAuth = await authStore.getValidCloudAuth();
        const response = await sendWithToken(cloudAuth, request);
        if (!isUnauthorized(response)) {
            return response;
        }
        const refreshedAuth = await authStore.getValidCloudAuth(cloudAuth);
        const secondResponse = await sendWithToken(refreshedAuth, request);
        if (isUnauthorized(secondResponse)) {
            await authStore.clearCloudAuth(refreshedAuth);
            throw createResponseError(`Request to ${provider}`, secondResponse, "unauthorized");
        }
        return secondResponse;
    };

    /** The profile request also proves the scopes, which Google lets the seller decline. */
    const signInAndGetProfile = async () => {
        try {
            const tokens = await externalFlows.run(() => authorizer.signIn());
            const client = createClient(request => sendWithToken(tokens, request));
            return tokens && { tokens, profile: await client.getAccount() };
        } catch (error) {
            throw error.code === "unauthorized"
                ? new CloudError("access-denied", error.message)
                : error;
        }
    };

    /** Resolves to `{state: "not-configured" | "disconnected" | "connected", accountId, email}`. */
    const getStatus = async () => {
        const cloudAuth = isConfigured ? await authStore.loadCloudAuth() : null;
        const idleState = isConfigured ? "disconnected" : "not-configured";
        return {
            state: cloudAuth ? "connected" : idleState,
            accountId: cloudAuth?.accountId ?? null,
            email: cloudAuth?.email ?? null,
        };
    };

    return {
        client: createClient(sendAuthorizedRequest),
        getStatus,

        /** Calls `listener` after a connect or disconnect, also one forced by the provider. */
        subscribe: accountChanges.subscribe,

        /** Signs in, replacing any connected account. Resolves to the status, or null on cancel. */
        connect: async () => {
            const signIn = await signInAndGetProfile();
            if (!signIn) {
                return null;
            }
            const { tokens, profile } = signIn;
            lastSignIn = { ...profile, idToken: tokens.idToken, time: platform.clock.getTime() };
            await authStore.saveAccount(profile, tokens);
            return getStatus();
        },

        /**
         * Forgets the tokens first, so that the account is disconnected even offline, then revokes
         * them. Resolves to `{isRevoked}`, false if the provider could not be told.
         */
        disconnect: async () => {
            const cloudAuth = await authStore.loadCloudAuth();
            if (!cloudAuth) {
                return { isRevoked: true };
            }
            lastSignIn = null;
            await authStore.clearCloudAuth(cloudAuth);
            try {
                await authorizer.revokeAccess(cloudAuth);
                return { isRevoked: true };
            } catch (error) {
                return { isRevoked: error.code === "unauthorized" };
            }
        },

        /**
         * Resolves to `{accountId, accessToken, idToken}` for signing in to the server, or to null
         * when no recent `connect` has supplied an id token. The id token is never stored.
         */
        getSignInProof: async () => {
            const { accountId } = await getStatus();
            const isUsable =
                lastSignIn?.idToken &&
                lastSignIn.accountId === accountId &&
                platform.clock.getTime() - lastSignIn.time < ID_TOKEN_USABLE_MS;
            if (!isUsable) {
                return null;
            }
            const { idToken } = lastSignIn;
            const { accessToken } = await authStore.getValidCloudAuth();
            return { accountId, accessToken, idToken };
        },
    };
};
