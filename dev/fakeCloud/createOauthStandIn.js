import { createOauth } from "../standIns/createOauth";
import { nodeCrypto } from "../testing/nodeCrypto";
import { TEST_ACCOUNTS } from "./cloudConfig";

/**
 * A `platform.oauth` that submits the sign-in form without a browser. Assign its `email` to sign in
 * to another account, or `null` to press Cancel.
 */
export const createOauthStandIn = (email = TEST_ACCOUNTS[0].email) => {
    const submitSignInForm = async authorizationUrl => {
        const response = await fetch(authorizationUrl, {
            method: "POST",
            body: new URLSearchParams({ email: oauth.email ?? "" }),
            redirect: "manual",
        });
        const responseText = await response.text();
        if (response.status !== 303) {
            throw new Error(`Sign-in failed with status ${response.status}: ${responseText}`);
        }
        return response.headers.get("location");
    };

    const oauth = {
        ...createOauth({ crypto: nodeCrypto, showSignInPage: submitSignInForm }),
        email,
    };
    return oauth;
};
