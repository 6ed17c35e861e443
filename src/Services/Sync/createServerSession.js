import { createRequestSender } from "../../Api/createRequestSender";
import { createServerClient } from "../../Api/createServerClient";
import { addBearerToken } from "../../Api/httpMessages";
import { createServerError, ServerError } from "../../Api/ServerError";
import { createSerialQueue } from "../../Domain/createSerialQueue";

const REFRESH_TOKEN_KEY = "sync.refreshToken";

/**
 * The device's session with the server. `client` adds the access token, and renews it when the
 * server refuses it, so a wrong device clock does not matter. Without a session it signs in with
 * `getSignInProof()`, or rejects with "reconnect_required" when that resolves to null.
 */
export const createServerSession = ({ platform, getSignInProof, onAccountDeleted }) => {
    const { secureStore } = platform;
    const { serverUrl } = platform.config;
    const enqueue = createSerialQueue();
    const sendPlainRequest = createRequestSender(platform);
    let accessToken = null;

    const sendRequest = async request => {
        const response = await sendPlainRequest(request);
        if (response.status === 401 && createServerError(response).code === "account_deleted") {
            onAccountDeleted();
        }
        return response;
    };
    const anonymousClient = createServerClient({ serverUrl, sendRequest });

    const signIn = async () => {
        const proof = await getSignInProof();
        if (!proof) {
            throw new ServerError("reconnect_required", "No session and no recent Dropbox sign-in");
        }
        const { data } = await anonymousClient.POST("/sessions", { body: proof });
        await secureStore.setValue(REFRESH_TOKEN_KEY, data.refreshToken);
        return data.accessToken;
    };

    const renewOrSignIn = async () => {
        const refreshToken = await secureStore.getValue(REFRESH_TOKEN_KEY);
        if (!refreshToken) {
            return signIn();
        }
        try {
            const body = { refreshToken };
            return (await anonymousClient.POST("/sessions/renew", { body })).data.accessToken;
        } catch (error) {
            if (error.code !== "reconnect_required") {
                throw error;
            }
            await secureStore.removeValue(REFRESH_TOKEN_KEY);
            return signIn();
        }
    };

    const getValidAccessToken = refusedToken =>
        enqueue(async () => {
            if (accessToken === null || accessToken === refusedToken) {
                accessToken = null;
                accessToken = await renewOrSignIn();
            }
            return accessToken;
        });

    const sendAuthorizedRequest = async request => {
        const sendWithToken = token => sendRequest(addBearerToken(request, { accessToken: token }));
        const firstToken = await getValidAccessToken();
        const response = await sendWithToken(firstToken);
        return response.status === 401
            ? sendWithToken(await getValidAccessToken(firstToken))
            : response;
    };

    return {
        client: createServerClient({ serverUrl, sendRequest: sendAuthorizedRequest }),

        /** Returns the token of the last call, or null. */
        getAccessToken: () => accessToken,

        isSignedIn: () =>
            enqueue(async () => (await secureStore.getValue(REFRESH_TOKEN_KEY)) !== null),

        /** Forgets the session without waiting for the server. One that is not revoked expires. */
        signOut: () =>
            enqueue(async () => {
                const refreshToken = await secureStore.getValue(REFRESH_TOKEN_KEY);
                accessToken = null;
                if (refreshToken) {
                    await secureStore.removeValue(REFRESH_TOKEN_KEY);
                    const body = { refreshToken };
                    anonymousClient.POST("/sessions/revoke", { body }).catch(() => {});
                }
            }),
    };
};
