// Closing the browser has no code of its own: it is the library's default code on each system.
const CANCELLATION_CODES = ["authentication_failed", "authentication_error", "access_denied"];

/** Adapts react-native-app-auth's `authorize` for the browser step; src/Api exchanges the code. */
export const createOauth = authorizeInBrowser => ({
    authorize: async ({ authorizationEndpoint, tokenEndpoint, ...client }) => {
        try {
            const { authorizationCode, codeVerifier } = await authorizeInBrowser({
                ...client,
                serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
                usePKCE: true,
                useNonce: false,
                skipCodeExchange: true,
            });
            return { authorizationCode, codeVerifier };
        } catch (error) {
            if (CANCELLATION_CODES.includes(error.code)) {
                return null;
            }
            throw error;
        }
    },
});
