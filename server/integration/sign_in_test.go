package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

func issueCredentials(t *testing.T, issuer *testkit.Dropbox, claimOverrides jwt.MapClaims) api.SignInRequest {
	t.Helper()
	credentials, err := issuer.IssueCredentials(testkit.NewAccountID(), claimOverrides)
	require.NoError(t, err)
	return credentials
}

func startOwnDropbox(t *testing.T) *testkit.Dropbox {
	t.Helper()
	ownDropbox, err := testkit.StartDropbox()
	require.NoError(t, err)
	t.Cleanup(ownDropbox.Close)
	return ownDropbox
}

func TestSignInRefusesAnIDTokenWithWrongClaims(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient(t)

	for name, claims := range map[string]jwt.MapClaims{
		"another app":     {"aud": "another-app-key"},
		"another issuer":  {"iss": "https://issuer.test"},
		"another account": {"sub": testkit.NewAccountID()},
		"expired":         {"exp": time.Now().Add(-time.Hour).Unix()},
		"no expiry":       {"exp": nil},
	} {
		t.Run(name, func(t *testing.T) {
			err := callRoute(client, http.MethodPost, "/sessions", issueCredentials(t, dropbox, claims))
			requireErrorCode(t, err, http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
		})
	}
}

func TestSignInRefusesCredentialsThatDropboxDoesNotConfirm(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient(t)
	valid, other := issueCredentials(t, dropbox, nil), issueCredentials(t, dropbox, nil)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(valid.IDToken, claims)
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreign := issueCredentials(t, startOwnDropbox(t), claims)

	for name, credentials := range map[string]api.SignInRequest{
		"unknown access token":           {AccountID: valid.AccountID, AccessToken: "unknown", IDToken: valid.IDToken},
		"access token with a line break": {AccountID: valid.AccountID, AccessToken: "a\nb", IDToken: valid.IDToken},
		"another account's access token": {AccountID: valid.AccountID, AccessToken: other.AccessToken, IDToken: valid.IDToken},
		"another account's id":           {AccountID: other.AccountID, AccessToken: valid.AccessToken, IDToken: valid.IDToken},
		"unsigned ID token":              {AccountID: valid.AccountID, AccessToken: valid.AccessToken, IDToken: unsignedToken},
		"ID token of another key":        {AccountID: valid.AccountID, AccessToken: valid.AccessToken, IDToken: foreign.IDToken},
	} {
		t.Run(name, func(t *testing.T) {
			requireErrorCode(t, callRoute(client, http.MethodPost, "/sessions", credentials), http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
		})
	}
}

func TestSignInRequiresAnIDToken(t *testing.T) {
	t.Parallel()
	credentials := issueCredentials(t, dropbox, nil)
	credentials.IDToken = ""

	err := callRoute(startServer(t, nil).newClient(t), http.MethodPost, "/sessions", credentials)

	requireErrorCode(t, err, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestSignInFollowsAKeyRotation(t *testing.T) {
	t.Parallel()
	ownDropbox := startOwnDropbox(t)
	client := startServer(t, ownDropbox.CreateEnvironment(sharedDatabase.URL)).newClient(t)
	require.NoError(t, callRoute(client, http.MethodPost, "/sessions", issueCredentials(t, ownDropbox, nil)))

	require.NoError(t, ownDropbox.RotateKey())

	require.NoError(t, callRoute(client, http.MethodPost, "/sessions", issueCredentials(t, ownDropbox, nil)))
}

func TestDropboxOutageIsNotARefusal(t *testing.T) {
	t.Parallel()
	for _, variable := range []string{"DROPBOX_API_URL", "DROPBOX_JWKS_URL"} {
		t.Run(variable, func(t *testing.T) {
			client := startServer(t, environment{variable: dropbox.URL + "/missing"}).newClient(t)
			err := callRoute(client, http.MethodPost, "/sessions", issueCredentials(t, dropbox, nil))
			requireErrorCode(t, err, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		})
	}
}
