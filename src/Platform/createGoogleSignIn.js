import { createSerialQueue } from "../Domain/createSerialQueue";
import { createCodedError } from "./createCodedError";

// CommonStatusCodes.NETWORK_ERROR of Google Play services.
const NETWORK_ERROR_CODE = "7";

/** Adapts `GoogleSignin` of @react-native-google-signin/google-signin, on Android. */
export const createGoogleSignIn = client => {
    // The library rejects a pending call when the same method is called again.
    const enqueue = createSerialQueue();

    const runConfigured = (scopes, task) =>
        enqueue(async () => {
            client.configure({ scopes });
            try {
                return await task();
            } catch (error) {
                throw error.code === NETWORK_ERROR_CODE
                    ? createCodedError("network", `Google sign-in failed: ${error.message}`)
                    : error;
            }
        });

    return {
        signIn: scopes =>
            runConfigured(scopes, async () => {
                await client.hasPlayServices({ showPlayServicesUpdateDialog: true });
                // A remembered account would skip the account chooser.
                await client.signOut();
                const { type, data } = await client.signIn();
                const isGranted =
                    type === "success" && scopes.every(scope => data.scopes.includes(scope));
                return isGranted ? { email: data.user.email } : null;
            }),
        getAccessToken: scopes =>
            runConfigured(scopes, async () => {
                const { type } = await client.signInSilently();
                return type === "success" ? (await client.getTokens()).accessToken : null;
            }),
        discardAccessToken: token => enqueue(() => client.clearCachedAccessToken(token)),
        revokeAccess: () =>
            runConfigured([], async () => {
                try {
                    await client.revokeAccess();
                } finally {
                    await client.signOut();
                }
            }),
    };
};
