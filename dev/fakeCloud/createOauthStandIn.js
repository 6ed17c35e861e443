import { TEST_ACCOUNTS } from "./cloudConfig";
import { createSecret } from "./grantStore";
import { createCodeChallenge } from "./oauthRouter";

/**
 * A `platform.oauth` that submits the sign-in form without a browser. Assign its `email` to sign in
 * to another account, or `null` to cancel.
 */
export const createOauthStandIn = (email = TEST_ACCOUNTS[0].email) => {
    const oauth = {
        email,
        authorize: async options => {
            const codeVerifier = createSecret() + createSecret();
            const query = new URLSearchParams({
                client_id: options.clientId,
                redirect_uri: options.redirectUrl,
                response_type: "code",
                scope: options.scopes.join(" "),
                code_challenge: createCodeChallenge(codeVerifier),
                code_challenge_method: "S256",
                ...options.additionalParameters,
            });
            const response = await fetch(`${options.authorizationEndpoint}?${query}`, {
                method: "POST",
                body: new URLSearchParams({ email: oauth.email ?? "" }),
                redirect: "manual",
            });
            const responseText = await response.text();
            if (response.status !== 303) {
                throw new Error(`Sign-in failed with status ${response.status}: ${responseText}`);
            }
            const redirectUrl = new URL(response.headers.get("location"));
            const authorizationCode = redirectUrl.searchParams.get("code");
            return authorizationCode && { authorizationCode, codeVerifier };
        },
    };
    return oauth;
};
