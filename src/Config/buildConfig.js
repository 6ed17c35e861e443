/**
 * Public values compiled into the app; docs/phones.md says how to obtain them. An empty
 * `serverUrl` or `clientId` makes the app report that feature as not set up.
 */
export const buildConfig = {
    serverUrl: "",
    dropbox: {
        clientId: "",
        redirectUrl: "app.marginbook://oauth",
        authorizationEndpoint: "https://www.dropbox.com/oauth2/authorize",
        tokenEndpoint: "https://api.dropboxapi.com/oauth2/token",
        apiUrl: "https://api.dropboxapi.com",
        contentUrl: "https://content.dropboxapi.com",
    },
    googleDrive: {
        clientId: "",
        redirectUrl: "app.marginbook:/oauth2redirect",
        authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
        tokenEndpoint: "https://oauth2.googleapis.com/token",
        revocationEndpoint: "https://oauth2.googleapis.com/revoke",
        apiUrl: "https://www.googleapis.com",
    },
    chartScript: {
        url: "https://cdn.jsdelivr.net/npm/chart.js@4.6.5/dist/chart.umd.min.js",
        integrity: "sha384-pBvBzjuqb6nkkAZkjJxkYdke6VqneQK4vK3Vw67T+sQDSqbNjVoCteQoXOSHr2Kp",
    },
};
