import { CloudError } from "../../Api/CloudError";
import { createOauthClient } from "../../Api/createOauthClient";

// An authorizer obtains tokens, `{accessToken, lifetimeMs, refreshToken?, idToken?}`:
// - signIn() resolves to the tokens, or to null on cancel;
// - refreshTokens(cloudAuth, isAccessTokenRefused) rejects with "unauthorized" once access has ended;
// - revokeAccess(cloudAuth) ends the grant.

/** Play services caches and renews the token itself, so the app asks for it again soon. */
const GOOGLE_SIGN_IN_TOKEN_LIFETIME_MS = 2 * 60 * 1000;

/** OAuth 2 with PKCE in the system browser. */
export const createBrowserAuthorizer = ({
    oauth,
    config,
    sendRequest,
    scopes,
    additionalParameters = {},
}) => {
    const oauthClient = createOauthClient({ config, sendRequest });
    const { authorizationEndpoint, tokenEndpoint, clientId, redirectUrl } = config;

    return {
        signIn: async () => {
            const authorization = await oauth.authorize({
                authorizationEndpoint,
                tokenEndpoint,
                clientId,
                redirectUrl,
                scopes,
                additionalParameters,
            });
            return authorization && oauthClient.exchangeCode(authorization);
        },
        refreshTokens: ({ refreshToken }) => oauthClient.refreshTokens(refreshToken),
        revokeAccess: ({ refreshToken }) => oauthClient.revokeToken(refreshToken),
    };
};

/** Google on Android, where custom-scheme redirects are not allowed and no refresh token exists. */
export const createGoogleSignInAuthorizer = ({ googleSignIn, scopes }) => {
    const getTokens = async () => {
        const accessToken = await googleSignIn.getAccessToken(scopes);
        if (!accessToken) {
            throw new CloudError("unauthorized", "No Google account is signed in");
        }
        return { accessToken, lifetimeMs: GOOGLE_SIGN_IN_TOKEN_LIFETIME_MS };
    };

    return {
        signIn: async () => ((await googleSignIn.signIn(scopes)) ? getTokens() : null),
        refreshTokens: async ({ accessToken }, isAccessTokenRefused) => {
            if (isAccessTokenRefused) {
                await googleSignIn.discardAccessToken(accessToken);
            }
            return getTokens();
        },
        revokeAccess: () => googleSignIn.revokeAccess(),
    };
};
