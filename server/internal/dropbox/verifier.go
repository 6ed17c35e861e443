// Package dropbox verifies the Dropbox credentials of a sign-in.
package dropbox

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	json "github.com/go-json-experiment/json/v1"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/net/http/httpguts"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
	"marginbook/server/internal/config"
)

const (
	requestTimeout   = 10 * time.Second
	clockSkewLeeway  = time.Minute
	maxResponseBytes = 1 << 20
)

var (
	errAccessTokenRefused = apierror.New(api.ErrorCodeReconnectRequired, "Dropbox refused accessToken")
	errAccountMismatch    = apierror.New(api.ErrorCodeReconnectRequired, "accessToken does not belong to accountId")
	errUnavailable        = apierror.New(api.ErrorCodeUnavailable, "Dropbox cannot be reached")
)

// Verifier checks credentials against Dropbox.
type Verifier struct {
	config config.Dropbox
	client *http.Client
	now    func() time.Time
}

// NewVerifier returns a Verifier for the configured Dropbox app.
func NewVerifier(config config.Dropbox, now func() time.Time) *Verifier {
	return &Verifier{config: config, client: &http.Client{Timeout: requestTimeout}, now: now}
}

// Verify returns nil if both tokens belong to credentials.AccountID and the ID token was issued to
// this app. The access token alone is not enough: any other app that the seller linked has one too.
func (v *Verifier) Verify(ctx context.Context, credentials api.SignInRequest) error {
	accountID, err := v.fetchAccountID(ctx, credentials.AccessToken)
	if err != nil {
		return err
	}
	if accountID != credentials.AccountID {
		return errAccountMismatch
	}
	keys, err := v.fetchSigningKeys(ctx)
	if err != nil {
		return errors.Join(errUnavailable, fmt.Errorf("fetch signing keys: %w", err))
	}
	_, err = jwt.Parse(credentials.IDToken, keys.KeyfuncCtx(ctx),
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithIssuer(v.config.Issuer),
		jwt.WithAudience(v.config.AppKey),
		jwt.WithSubject(accountID),
		jwt.WithExpirationRequired(),
		jwt.WithLeeway(clockSkewLeeway),
		jwt.WithTimeFunc(v.now),
	)
	if err != nil {
		return apierror.New(api.ErrorCodeReconnectRequired, "idToken is refused: %v", err)
	}
	return nil
}

func (v *Verifier) fetchAccountID(ctx context.Context, accessToken string) (string, error) {
	if !httpguts.ValidHeaderFieldValue(accessToken) {
		return "", errAccessTokenRefused
	}
	header := http.Header{"Authorization": {"Bearer " + accessToken}}
	status, body, err := v.sendRequest(ctx, http.MethodPost, v.config.APIURL+"/2/users/get_current_account", header)
	if err != nil {
		return "", errors.Join(errUnavailable, err)
	}
	// Dropbox answers a malformed token with 400.
	if status == http.StatusBadRequest || status == http.StatusUnauthorized || status == http.StatusForbidden {
		return "", errAccessTokenRefused
	}
	var account struct {
		ID string `json:"account_id"`
	}
	if status != http.StatusOK || json.Unmarshal(body, &account) != nil || account.ID == "" {
		return "", errors.Join(errUnavailable, fmt.Errorf("get_current_account gave status %d and no account_id", status))
	}
	return account.ID, nil
}

// fetchSigningKeys has no cache: sign-ins are rare, and a rotated key then works at once.
func (v *Verifier) fetchSigningKeys(ctx context.Context) (keyfunc.Keyfunc, error) {
	status, body, err := v.sendRequest(ctx, http.MethodGet, v.config.JWKSURL, http.Header{})
	if err != nil {
		return nil, err
	}
	if status != http.StatusOK {
		return nil, fmt.Errorf("status %d", status)
	}
	return keyfunc.NewJWKSetJSON(body)
}

func (v *Verifier) sendRequest(ctx context.Context, method, url string, header http.Header) (int, []byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, url, http.NoBody)
	if err != nil {
		return 0, nil, err
	}
	request.Header = header
	response, err := v.client.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, body, err
}
