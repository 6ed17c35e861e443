import { CloudError } from "../../Api/CloudError";

const EXPIRY_MARGIN_MS = 60 * 1000;

/**
 * Keeps one provider's CloudAuth record, `{provider, accessToken, refreshToken, expiresAt,
 * accountId, email}`, in the secure store, and refreshes its access token one request at a time.
 */
export const createCloudAuthStore = ({ provider, platform, authorizer, onAccountChange }) => {
    const { secureStore, clock } = platform;
    const storageKey = `cloudAuth.${provider}`;
    /** Undefined until read; null when disconnected. */
    let cloudAuth;
    let runningRefresh = null;

    const loadCloudAuth = async () => {
        if (cloudAuth === undefined) {
            const storedAuth = await secureStore.getValue(storageKey);
            // A connect or disconnect during the read is newer than what was read.
            cloudAuth = cloudAuth === undefined ? storedAuth : cloudAuth;
        }
        return cloudAuth;
    };

    const withTokens = (fields, tokens) => ({
        ...fields,
        provider,
        accessToken: tokens.accessToken,
        refreshToken: tokens.refreshToken ?? fields.refreshToken ?? null,
        expiresAt: new Date(clock.getTime() + tokens.lifetimeMs).toISOString(),
    });

    const saveAccount = async (profile, tokens) => {
        const newAuth = withTokens(profile, tokens);
        await secureStore.setValue(storageKey, newAuth);
        cloudAuth = newAuth;
        onAccountChange();
    };

    /** Does nothing if a connect or disconnect has replaced `expectedAuth`. */
    const clearCloudAuth = async expectedAuth => {
        if (cloudAuth === expectedAuth) {
            cloudAuth = null;
            await secureStore.removeValue(storageKey).finally(onAccountChange);
        }
    };

    const refreshTokens = async (staleAuth, isRefused) => {
        try {
            const tokens = await authorizer.refreshTokens(staleAuth, isRefused);
            if (cloudAuth === staleAuth) {
                cloudAuth = withTokens(staleAuth, tokens);
                await secureStore.setValue(storageKey, cloudAuth);
            }
        } catch (error) {
            if (error.code === "unauthorized") {
                await clearCloudAuth(staleAuth);
            }
            throw error;
        }
    };

    const requireCloudAuth = async () => {
        if (!(await loadCloudAuth())) {
            throw new CloudError("unauthorized", `Provider ${provider} is not connected`);
        }
        return cloudAuth;
    };

    /** Resolves to the record, refreshed if it is about to expire or is `refusedAuth`. */
    const getValidCloudAuth = async refusedAuth => {
        const currentAuth = await requireCloudAuth();
        const isRefused = currentAuth === refusedAuth;
        if (isRefused || Date.parse(currentAuth.expiresAt) - EXPIRY_MARGIN_MS <= clock.getTime()) {
            runningRefresh ??= refreshTokens(currentAuth, isRefused).finally(() => {
                runningRefresh = null;
            });
            await runningRefresh;
        }
        return requireCloudAuth();
    };

    return { loadCloudAuth, saveAccount, clearCloudAuth, getValidCloudAuth };
};
