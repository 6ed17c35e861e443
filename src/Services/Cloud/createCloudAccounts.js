import { createDropboxClient, DROPBOX_SCOPES } from "../../Api/createDropboxClient";
import { createGoogleDriveClient, GOOGLE_DRIVE_SCOPES } from "../../Api/createGoogleDriveClient";
import { createRequestSender } from "../../Api/createRequestSender";
import { addBearerToken } from "../../Api/httpMessages";
import { createBrowserAuthorizer, createGoogleSignInAuthorizer } from "./authorizers";
import { createCloudAccount } from "./createCloudAccount";

const describeDropbox = (platform, sendRequest) => {
    const { oauth, crypto } = platform;
    const config = platform.config.dropbox;
    const createClient = send => createDropboxClient({ config, crypto, sendRequest: send });
    const authorizer = createBrowserAuthorizer({
        oauth,
        config,
        sendRequest,
        scopes: DROPBOX_SCOPES,
        additionalParameters: { token_access_type: "offline" },
    });

    // Dropbox revokes through its API, which needs an access token that has not expired.
    const revokeAccess = async cloudAuth => {
        const tokens = await authorizer.refreshTokens(cloudAuth);
        await createClient(request => sendRequest(addBearerToken(request, tokens))).revokeToken();
    };

    return {
        provider: "dropbox",
        isConfigured: Boolean(config.clientId),
        authorizer: { ...authorizer, revokeAccess },
        createClient,
    };
};

const describeGoogleDrive = (platform, sendRequest) => {
    const { oauth, crypto, googleSignIn } = platform;
    const config = platform.config.googleDrive;
    const scopes = GOOGLE_DRIVE_SCOPES;

    return {
        provider: "gdrive",
        isConfigured: Boolean(config.clientId),
        authorizer: googleSignIn
            ? createGoogleSignInAuthorizer({ googleSignIn, scopes })
            : createBrowserAuthorizer({ oauth, config, sendRequest, scopes }),
        createClient: send => createGoogleDriveClient({ config, crypto, sendRequest: send }),
    };
};

/** Returns the seller's accounts by provider; `createCloudAccount` describes each. */
export const createCloudAccounts = ({ platform, externalFlows }) => {
    const sendRequest = createRequestSender(platform);
    const shared = { platform, externalFlows, sendRequest };

    return {
        dropbox: createCloudAccount({ ...shared, ...describeDropbox(platform, sendRequest) }),
        gdrive: createCloudAccount({ ...shared, ...describeGoogleDrive(platform, sendRequest) }),
    };
};
