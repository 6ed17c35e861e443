import { createResponseError } from "./CloudError";
import { createFormBody, isSuccessful, readErrorBody, readJson } from "./httpMessages";

/** The token endpoints of an OAuth 2 provider, for a public client that uses PKCE. */
export const createOauthClient = ({ config, sendRequest }) => {
    const postForm = (url, fields) =>
        sendRequest({ method: "POST", url, ...createFormBody(fields) });

    const requestTokens = async fields => {
        const response = await postForm(config.tokenEndpoint, {
            ...fields,
            client_id: config.clientId,
        });
        if (!isSuccessful(response)) {
            const isRefused = readErrorBody(response)?.error === "invalid_grant";
            throw createResponseError(
                `OAuth ${fields.grant_type} grant`,
                response,
                isRefused ? "unauthorized" : undefined,
            );
        }
        const tokens = readJson(response);
        return {
            accessToken: tokens.access_token,
            lifetimeMs: tokens.expires_in * 1000,
            refreshToken: tokens.refresh_token,
            idToken: tokens.id_token,
        };
    };

    return {
        exchangeCode: ({ authorizationCode, codeVerifier }) =>
            requestTokens({
                grant_type: "authorization_code",
                code: authorizationCode,
                code_verifier: codeVerifier,
                redirect_uri: config.redirectUrl,
            }),

        refreshTokens: refreshToken =>
            requestTokens({ grant_type: "refresh_token", refresh_token: refreshToken }),

        revokeToken: async token => {
            const response = await postForm(config.revocationEndpoint, { token });
            if (!isSuccessful(response)) {
                throw createResponseError("OAuth revocation", response);
            }
        },
    };
};
