import { randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";
import { ApiError } from "./ApiError";
import { createRecordStore } from "./createRecordStore";

const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

/** Accounts and their sessions. A sign-in needs an id token for its account; no key is checked. */
export const createSessionStore = () => {
    const accountsById = new Map();
    const sessionsByRefreshToken = new Map();
    const refreshTokensByAccessToken = new Map();

    const findAccount = refreshToken => {
        const account = sessionsByRefreshToken.get(refreshToken)?.account;
        if (!account) {
            throw new ApiError(401, "reconnect_required", "The session is unknown");
        }
        if (account.isDeleted) {
            throw new ApiError(401, "account_deleted", "The account was deleted");
        }
        return account;
    };

    const renewSession = ({ refreshToken }) => {
        findAccount(refreshToken);
        const accessToken = randomUUID();
        refreshTokensByAccessToken.set(accessToken, refreshToken);
        return { accessToken, refreshToken, expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS };
    };

    return {
        renewSession,

        createSession: ({ accountId, idToken }) => {
            if (jwt.decode(idToken)?.sub !== accountId) {
                throw new ApiError(401, "reconnect_required", "idToken is not for accountId");
            }
            if (!accountsById.has(accountId)) {
                accountsById.set(accountId, { id: accountId, records: createRecordStore() });
            }
            const refreshToken = randomUUID();
            sessionsByRefreshToken.set(refreshToken, { account: accountsById.get(accountId) });
            return renewSession({ refreshToken });
        },

        revokeSession: ({ refreshToken }) => sessionsByRefreshToken.delete(refreshToken),

        /** Returns the account of `accessToken`. */
        authenticate: accessToken => {
            if (!refreshTokensByAccessToken.has(accessToken)) {
                throw new ApiError(401, "renewal_required", "The access token is unknown");
            }
            return findAccount(refreshTokensByAccessToken.get(accessToken));
        },

        deleteAccount: account => {
            account.isDeleted = true;
            accountsById.delete(account.id);
        },

        countSessions: accountId =>
            [...sessionsByRefreshToken.values()].filter(({ account }) => account.id === accountId)
                .length,

        expireAccessTokens: () => refreshTokensByAccessToken.clear(),

        loseDatabase: () => {
            accountsById.clear();
            sessionsByRefreshToken.clear();
        },
    };
};
