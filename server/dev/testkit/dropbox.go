// Package testkit has the fake Dropbox, API client and server process that tests and the benchmark share.
package testkit

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"maps"
	"math/big"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"time"

	json "github.com/go-json-experiment/json/v1"
	"github.com/golang-jwt/jwt/v5"

	"marginbook/server/api"
)

const (
	dropboxAppKey     = "test-app-key"
	accessTokenPrefix = "access-token-of-"
	signingKeyID      = "test-key"
	signingKeyBits    = 2048
)

// Dropbox is a fake of the two Dropbox endpoints that verify a sign-in.
type Dropbox struct {
	*httptest.Server
	signingKey atomic.Pointer[rsa.PrivateKey]
}

// StartDropbox starts a fake Dropbox on a loopback port.
func StartDropbox() (*Dropbox, error) {
	dropbox := &Dropbox{}
	if err := dropbox.RotateKey(); err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /2/users/get_current_account", serveCurrentAccount)
	mux.HandleFunc("GET /jwks", dropbox.serveKeys)
	dropbox.Server = httptest.NewServer(mux)
	return dropbox, nil
}

// RotateKey replaces the signing key and keeps its key id.
func (d *Dropbox) RotateKey() error {
	key, err := rsa.GenerateKey(rand.Reader, signingKeyBits)
	d.signingKey.Store(key)
	return err
}

// CreateEnvironment returns the variables of a server that uses this fake and databaseURL.
func (d *Dropbox) CreateEnvironment(databaseURL string) map[string]string {
	return map[string]string{
		"HOST":               "127.0.0.1",
		"PORT":               "0",
		"DATABASE_URL":       databaseURL,
		"SESSION_SECRET":     "a-session-secret-for-tests-0123456789",
		"ACCOUNT_RATE_LIMIT": "100000",
		"IP_RATE_LIMIT":      "100000",
		"DROPBOX_APP_KEY":    dropboxAppKey,
		"DROPBOX_API_URL":    d.URL,
		"DROPBOX_JWKS_URL":   d.URL + "/jwks",
		"DROPBOX_ISSUER":     d.URL,
	}
}

// IssueCredentials returns valid credentials of accountID. claimOverrides changes the ID token.
func (d *Dropbox) IssueCredentials(accountID string, claimOverrides jwt.MapClaims) (api.SignInRequest, error) {
	claims := jwt.MapClaims{"iss": d.URL, "aud": dropboxAppKey, "sub": accountID, "exp": time.Now().Add(time.Hour).Unix()}
	maps.Copy(claims, claimOverrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	idToken, err := token.SignedString(d.signingKey.Load())
	return api.SignInRequest{AccountID: accountID, AccessToken: accessTokenPrefix + accountID, IDToken: idToken}, err
}

// NewAccountID returns a random Dropbox account id.
func NewAccountID() string {
	return "dbid:" + rand.Text()
}

func serveCurrentAccount(writer http.ResponseWriter, request *http.Request) {
	accountID, isValid := strings.CutPrefix(request.Header.Get("Authorization"), "Bearer "+accessTokenPrefix)
	switch {
	case request.Header.Get("Content-Type") != "":
		http.Error(writer, "this route takes no body", http.StatusBadRequest)
	case !isValid:
		http.Error(writer, `{"error": {".tag": "invalid_access_token"}}`, http.StatusUnauthorized)
	default:
		_ = json.NewEncoder(writer).Encode(map[string]string{"account_id": accountID})
	}
}

func (d *Dropbox) serveKeys(writer http.ResponseWriter, _ *http.Request) {
	key := d.signingKey.Load()
	_ = json.NewEncoder(writer).Encode(map[string]any{"keys": []map[string]string{{
		"kty": "RSA",
		"alg": "RS256",
		"use": "sig",
		"kid": signingKeyID,
		"n":   base64.RawURLEncoding.EncodeToString(key.N.Bytes()),
		"e":   base64.RawURLEncoding.EncodeToString(big.NewInt(int64(key.E)).Bytes()),
	}}})
}
