import { createPublicKey } from "node:crypto";
import jwt from "jsonwebtoken";
import { setUpFakeCloud } from "./setUpFakeCloud";

const cloud = setUpFakeCloud();

const requestAuthorization = () =>
    cloud.createOauth(cloud.email).authorize({ ...cloud.config.dropbox, scopes: ["openid"] });

const exchangeCode = async ({ authorizationCode, codeVerifier }) => {
    const { tokenEndpoint, clientId, redirectUrl } = cloud.config.dropbox;
    const response = await fetch(tokenEndpoint, {
        method: "POST",
        body: new URLSearchParams({
            grant_type: "authorization_code",
            code: authorizationCode,
            code_verifier: codeVerifier,
            client_id: clientId,
            redirect_uri: redirectUrl,
        }),
    });
    return response.json();
};

test("refuses a code verifier that does not match the challenge", async () => {
    const authorization = { ...(await requestAuthorization()), codeVerifier: "another-verifier" };

    expect(await exchangeCode(authorization)).toEqual({ error: "invalid_grant" });
});

test("accepts an authorization code only once", async () => {
    const authorization = await requestAuthorization();
    await exchangeCode(authorization);

    expect(await exchangeCode(authorization)).toEqual({ error: "invalid_grant" });
});

test("signs the id token with the published key", async () => {
    const tokens = await exchangeCode(await requestAuthorization());
    const { keys } = await (await fetch(`${cloud.baseUrl}/dropbox/.well-known/jwks`)).json();

    const claims = jwt.verify(tokens.id_token, createPublicKey({ key: keys[0], format: "jwk" }));

    expect(claims).toMatchObject({
        iss: `${cloud.baseUrl}/dropbox`,
        aud: "dev-dropbox-app-key",
        sub: tokens.account_id,
    });
});

test("takes a fault over HTTP and applies it to the named account only", async () => {
    await fetch(`${cloud.baseUrl}/control/addFault`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ type: "status", status: 429, email: "other@example.com" }),
    });

    expect(await exchangeCode(await requestAuthorization())).toHaveProperty("access_token");
    cloud.email = "other@example.com";
    expect(await exchangeCode(await requestAuthorization())).toHaveProperty("error_summary");
});
