export const DROPBOX_CLIENT_ID = "dev-dropbox-app-key";
export const GOOGLE_CLIENT_ID = "dev-google-client-id";

/** The accounts that the sign-in page lists. Any other address signs in to a new, empty account. */
export const TEST_ACCOUNTS = [
    { name: "Test seller", email: "seller@example.com" },
    { name: "Second shop", email: "second-shop@example.com" },
];

/** Returns the `dropbox` and `googleDrive` parts of `platform.config` for a fake cloud at `baseUrl`. */
export const createCloudConfig = (baseUrl, redirectUrl) => ({
    dropbox: {
        clientId: DROPBOX_CLIENT_ID,
        redirectUrl,
        authorizationEndpoint: `${baseUrl}/dropbox/oauth2/authorize`,
        tokenEndpoint: `${baseUrl}/dropbox/oauth2/token`,
        apiUrl: `${baseUrl}/dropbox/api`,
        contentUrl: `${baseUrl}/dropbox/content`,
    },
    googleDrive: {
        clientId: GOOGLE_CLIENT_ID,
        redirectUrl,
        authorizationEndpoint: `${baseUrl}/google/oauth2/authorize`,
        tokenEndpoint: `${baseUrl}/google/oauth2/token`,
        revocationEndpoint: `${baseUrl}/google/oauth2/revoke`,
        apiUrl: `${baseUrl}/google/api`,
    },
});
