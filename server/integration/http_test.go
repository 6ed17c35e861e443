package integration

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

type httpResponse struct {
	status int
	header http.Header
	body   string
}

func sendRequest(t *testing.T, method, url string, header http.Header) httpResponse {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, http.NoBody)
	require.NoError(t, err)
	request.Header = header
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return httpResponse{response.StatusCode, response.Header, string(body)}
}

// repeatUntilError returns the first error of request, or nil after 100 successes.
func repeatUntilError(request func() error) (err error) {
	for count := 0; count < 100 && err == nil; count++ {
		err = request()
	}
	return err
}

func TestBatchOverTheLimitIsRefusedWhole(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	_, err := device.Push(newRecords("sale", 5001)...)

	requireErrorCode(t, err, http.StatusRequestEntityTooLarge, api.ErrorCodeBatchTooLarge)
	assert.Empty(t, pullRecords(t, device))
}

func TestBodyOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	body := `{"records":[]}` + strings.Repeat(" ", 8<<20)

	for name, reader := range map[string]io.Reader{
		"declared length": strings.NewReader(body),
		"chunked":         io.MultiReader(strings.NewReader(body)),
	} {
		t.Run(name, func(t *testing.T) {
			requireErrorCode(t, callRoute(device, http.MethodPost, "/sync/push", reader), http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
		})
	}
}

func TestMalformedPushIsRefused(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	for _, body := range []string{"", "{}", "[]", "null", `{"records":{}}`, `{"records":[`, `{"records":[]} trailing`} {
		err := callRoute(device, http.MethodPost, "/sync/push", strings.NewReader(body))
		requireErrorCode(t, err, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestUnknownRouteHasTheErrorShape(t *testing.T) {
	t.Parallel()
	err := callRoute(startServer(t, nil).newClient(t), http.MethodGet, "/unknown", nil)

	requireErrorCode(t, err, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRateLimitLiftsAfterRetryAfter(t *testing.T) {
	t.Parallel()
	server := startServer(t, environment{"ACCOUNT_RATE_LIMIT": "1"})
	device := server.signInNewAccount(t)

	err := repeatUntilError(func() error { return tryPull(device) })

	server.advanceClock(requireRetryAfter(t, err, api.ErrorCodeRateLimited))
	assert.NoError(t, tryPull(device))
}

func TestRateLimitOfOneAccountLeavesOthers(t *testing.T) {
	t.Parallel()
	server := startServer(t, environment{"ACCOUNT_RATE_LIMIT": "1"})
	limited, other := server.signInNewAccount(t), server.signInNewAccount(t)

	require.Error(t, repeatUntilError(func() error { return tryPull(limited) }))

	assert.NoError(t, tryPull(other))
}

func TestIPRateLimitIgnoresForwardedForOfAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := startServer(t, environment{"IP_RATE_LIMIT": "1"})

	var status int
	for index := 0; index < 100 && status != http.StatusTooManyRequests; index++ {
		header := http.Header{"X-Forwarded-For": {fmt.Sprint("192.0.2.", index)}}
		status = sendRequest(t, http.MethodPost, server.url+"/sessions", header).status
	}

	assert.Equal(t, http.StatusTooManyRequests, status)
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ allowedOrigins, origin, expected string }{
		"none by default": {"", "http://localhost:5173", ""},
		"listed":          {"http://localhost:*", "http://localhost:5173", "http://localhost:5173"},
		"not listed":      {"http://localhost:*", "http://localhost.other.test", ""},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t, environment{"CORS_ALLOWED_ORIGINS": testCase.allowedOrigins})
			header := http.Header{"Origin": {testCase.origin}, "Access-Control-Request-Method": {http.MethodPost}}
			response := sendRequest(t, http.MethodOptions, server.url+"/sync/push", header)
			assert.Equal(t, testCase.expected, response.header.Get("Access-Control-Allow-Origin"))
		})
	}
}

func TestCORSDoesNotBlockAPhonesWebSocket(t *testing.T) {
	t.Parallel()
	device := startServer(t, environment{"CORS_ALLOWED_ORIGINS": "http://localhost:*"}).signInNewAccount(t)

	assert.Equal(t, "revision", readMessage(t, openWebSocket(t, device)).Type)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	database := createDatabase(t)
	client := startServer(t, environment{"DATABASE_URL": database.URL}).newClient(t)

	require.NoError(t, database.Drop(t.Context()))

	requireErrorCode(t, callRoute(client, http.MethodGet, "/readyz", nil), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.NoError(t, callRoute(client, http.MethodGet, "/healthz", nil))
}

func TestDatabaseOutageDoesNotEndASession(t *testing.T) {
	t.Parallel()
	database := createDatabase(t)
	device := startServer(t, environment{"DATABASE_URL": database.URL}).signInNewAccount(t)

	require.NoError(t, database.Drop(t.Context()))

	requireErrorCode(t, tryPull(device), http.StatusInternalServerError, api.ErrorCodeInternal)
	requireErrorCode(t, device.Renew(), http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestLogsHoldNoTokensOrRecordContents(t *testing.T) {
	t.Parallel()
	server, accountID := startServer(t, nil), testkit.NewAccountID()
	device := server.signIn(t, accountID)
	subscribe(t, device)
	_, err := device.Push(newRecord("private-id"), newVersion("private-id", "invalid", "phone"))
	require.NoError(t, err)
	require.NoError(t, device.Renew())
	sendRequest(t, http.MethodGet, server.url+"/mail/stop?token=LINKTOKEN", nil)

	server.stop()

	logs := server.readLogs()
	assert.Contains(t, logs, `"route":"/sync/push"`)
	for _, secret := range []string{device.Session.AccessToken, device.Session.RefreshToken, accountID, "private-id", "written by", "LINKTOKEN"} {
		assert.NotContains(t, logs, secret)
	}
}
