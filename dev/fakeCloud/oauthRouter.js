import { createHash } from "node:crypto";
import { Router } from "express";
import { renderSignInPage } from "./signInPage";

const TOKEN_FIELDS_BY_GRANT_TYPE = {
    authorization_code: ["grant_type", "client_id", "code", "code_verifier", "redirect_uri"],
    refresh_token: ["grant_type", "client_id", "refresh_token"],
};

const REDIRECT_URL_PATTERN = /^(http:\/\/(localhost|127\.0\.0\.1)[:/]|app\.marginbook:\/)/;

const createCodeChallenge = codeVerifier =>
    createHash("sha256").update(codeVerifier).digest("base64url");

const findAuthorizationProblem = (query, clientId) => {
    if (query.client_id !== clientId) {
        return "client_id is not registered";
    }
    if (!REDIRECT_URL_PATTERN.test(query.redirect_uri)) {
        return "redirect_uri must be a loopback URL or use the app's scheme";
    }
    if (query.response_type !== "code" || !query.scope) {
        return "response_type must be code, and scope is required";
    }
    if (!query.code_challenge || query.code_challenge_method !== "S256") {
        return "code_challenge is required, with code_challenge_method S256";
    }
    return null;
};

const hasExactFields = (form, fieldNames = []) =>
    Object.keys(form).length === fieldNames.length && fieldNames.every(name => form[name]);

/**
 * The authorization code flow with PKCE. `getExchangeFields(grant)` returns the provider's own
 * fields of the reply to a code exchange.
 */
export const createOauthRouter = ({ page, clientId, accounts, grants, getExchangeFields }) => {
    const router = Router();

    router.use("/authorize", (request, response, next) => {
        const problem = findAuthorizationProblem(request.query, clientId);
        return problem ? response.status(400).type("text").send(problem) : next();
    });

    router.get("/authorize", (request, response) =>
        response.send(renderSignInPage({ ...page, scopes: request.query.scope.split(" ") })),
    );

    router.post("/authorize", ({ query, body }, response) => {
        const redirectUrl = new URL(query.redirect_uri);
        if (body?.email) {
            const grant = grants.addGrant({
                account: accounts.getAccount(body.email),
                scopes: query.scope.split(" "),
                query,
            });
            redirectUrl.searchParams.set("code", grant.code);
        } else {
            redirectUrl.searchParams.set("error", "access_denied");
        }
        if (query.state) {
            redirectUrl.searchParams.set("state", query.state);
        }
        response.redirect(303, redirectUrl.href);
    });

    const exchangeCode = form => {
        const grant = grants.findGrant("code", form.code);
        const isValid =
            grant &&
            !grant.isExchanged &&
            grant.query.redirect_uri === form.redirect_uri &&
            grant.query.code_challenge === createCodeChallenge(form.code_verifier);
        if (!isValid) {
            return null;
        }
        grant.isExchanged = true;
        return {
            ...grants.issueAccessToken(grant),
            scope: grant.scopes.join(" "),
            ...getExchangeFields(grant),
        };
    };

    const refreshAccessToken = form => {
        const grant = grants.findGrant("refreshToken", form.refresh_token);
        return grant && !grant.isRevoked ? grants.issueAccessToken(grant) : null;
    };

    router.post("/token", ({ body: form = {} }, response) => {
        if (
            !form.grant_type ||
            !hasExactFields(form, TOKEN_FIELDS_BY_GRANT_TYPE[form.grant_type])
        ) {
            return response.status(400).json({ error: "invalid_request" });
        }
        if (form.client_id !== clientId) {
            return response.status(400).json({ error: "invalid_client" });
        }
        const tokens =
            form.grant_type === "refresh_token" ? refreshAccessToken(form) : exchangeCode(form);
        return tokens
            ? response.json({ token_type: "bearer", ...tokens })
            : response.status(400).json({ error: "invalid_grant" });
    });

    return router;
};
