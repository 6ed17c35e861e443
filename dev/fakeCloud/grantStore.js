import { randomBytes } from "node:crypto";

export const createSecret = () => randomBytes(18).toString("base64url");

/** Holds one provider's OAuth grants with their authorization codes, refresh and access tokens. */
export const createGrantStore = ({ clock, tokenLifetimeSeconds }) => {
    const grants = [];
    const accessTokens = new Map();

    const findGrant = (field, value) => grants.find(grant => value && grant[field] === value);

    const findAccessToken = request =>
        accessTokens.get(request.get("authorization")?.replace(/^Bearer /, ""));

    return {
        findGrant,

        addGrant: fields => {
            const grant = { ...fields, code: createSecret(), refreshToken: createSecret() };
            grants.push(grant);
            return grant;
        },

        issueAccessToken: grant => {
            const accessToken = createSecret();
            const expiresAt = clock.getTime() + tokenLifetimeSeconds * 1000;
            accessTokens.set(accessToken, { grant, expiresAt });
            return { access_token: accessToken, expires_in: tokenLifetimeSeconds };
        },

        /** Returns `{grant}` for a valid bearer token, or `{problem: "invalid" | "expired"}`. */
        authenticateRequest: request => {
            const token = findAccessToken(request);
            if (!token || token.grant.isRevoked) {
                return { problem: "invalid" };
            }
            return token.expiresAt > clock.getTime()
                ? { grant: token.grant }
                : { problem: "expired" };
        },

        /** Returns the account that any credential in `request` belongs to, valid or not. */
        findRequestAccount: request => {
            const form = request.body ?? {};
            const grant =
                findAccessToken(request)?.grant ??
                findGrant("code", form.code) ??
                findGrant("refreshToken", form.refresh_token ?? form.token);
            return grant?.account;
        },

        countActiveGrants: account =>
            grants.filter(grant => grant.account === account && !grant.isRevoked).length,

        expireAccessTokens: account => {
            for (const token of accessTokens.values()) {
                if (token.grant.account === account) {
                    token.expiresAt = 0;
                }
            }
        },

        revokeGrants: account => {
            for (const grant of grants) {
                grant.isRevoked ||= grant.account === account;
            }
        },
    };
};
