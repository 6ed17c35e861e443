import { toBase64url } from "@exodus/bytes/base64.js";

/**
 * The browser step of OAuth with PKCE. `showSignInPage(authorizationUrl)` resolves to the URL that
 * the provider redirected to, or `null` on cancel.
 * Control: `setSignInHandler(handler)` replaces `showSignInPage`.
 */
export const createOauth = ({ crypto, showSignInPage = async () => null }) => {
    let signInHandler = showSignInPage;

    return {
        authorize: async request => {
            const state = crypto.createRandomHex(16);
            const codeVerifier = crypto.createRandomHex(32);
            const digest = crypto.hashBytes("sha256", new TextEncoder().encode(codeVerifier));
            const query = new URLSearchParams({
                response_type: "code",
                client_id: request.clientId,
                redirect_uri: request.redirectUrl,
                scope: request.scopes.join(" "),
                state,
                code_challenge: toBase64url(digest),
                code_challenge_method: "S256",
                ...request.additionalParameters,
            });

            const redirectedUrl = await signInHandler(`${request.authorizationEndpoint}?${query}`);
            if (redirectedUrl === null) {
                return null;
            }
            const reply = new URL(redirectedUrl).searchParams;
            if (reply.get("state") !== state) {
                throw new Error(`OAuth state mismatch: expected ${state} in ${redirectedUrl}`);
            }
            return reply.has("code")
                ? { authorizationCode: reply.get("code"), codeVerifier }
                : null;
        },
        setSignInHandler: handler => {
            signInHandler = handler;
        },
    };
};
