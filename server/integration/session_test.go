package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

const day = 24 * time.Hour

func signOut(t *testing.T, client *testkit.Client) {
	t.Helper()
	require.NoError(t, callRoute(client, http.MethodPost, "/sessions/revoke", api.RefreshTokenRequest{RefreshToken: client.Session.RefreshToken}))
}

func deleteAccount(t *testing.T, client *testkit.Client) {
	t.Helper()
	require.NoError(t, callRoute(client, http.MethodDelete, "/account", nil))
}

func TestAccountRoutesRequireAnAccessToken(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient(t)

	for _, route := range [][2]string{
		{http.MethodDelete, "/account"},
		{http.MethodPost, "/sync/push"},
		{http.MethodGet, "/sync/pull?since=0"},
		{http.MethodGet, "/report-mail"},
		{http.MethodPut, "/report-mail/recipient"},
		{http.MethodDelete, "/report-mail/recipient"},
		{http.MethodPost, "/report-mail/recipient/confirmation"},
		{http.MethodPost, "/report-mail/reports"},
	} {
		requireErrorCode(t, callRoute(client, route[0], route[1], nil), http.StatusUnauthorized, api.ErrorCodeRenewalRequired)
	}
}

func TestExpiredAccessTokenIsRefusedUntilRenewed(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	device := server.signInNewAccount(t)

	server.advanceClock(time.Hour)

	requireErrorCode(t, tryPull(device), http.StatusUnauthorized, api.ErrorCodeRenewalRequired)
	require.NoError(t, device.Renew())
	assert.NoError(t, tryPull(device))
}

func TestAccessTokenOfAnotherSecretIsRefusedUntilRenewed(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	device.BaseURL = startServer(t, environment{"SESSION_SECRET": "a-rotated-session-secret-0123456789"}).url

	requireErrorCode(t, tryPull(device), http.StatusUnauthorized, api.ErrorCodeRenewalRequired)
	require.NoError(t, device.Renew())
	assert.NoError(t, tryPull(device))
}

func TestRenewalWorksAfterALostReply(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	sessionBeforeRenewal := device.Session
	require.NoError(t, device.Renew())

	device.Session = sessionBeforeRenewal

	assert.NoError(t, device.Renew())
}

func TestRenewalExtendsTheSession(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	device := server.signInNewAccount(t)
	server.advanceClock(179 * day)
	require.NoError(t, device.Renew())

	server.advanceClock(179 * day)

	assert.NoError(t, device.Renew())
}

func TestExpiredSessionRequiresReconnecting(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	device := server.signInNewAccount(t)

	server.advanceClock(180 * day)

	requireErrorCode(t, device.Renew(), http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
}

func TestRevokedSessionRequiresReconnecting(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	signOut(t, device)

	requireErrorCode(t, tryPull(device), http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
	requireErrorCode(t, device.Renew(), http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
}

func TestRepeatedSignOutLeavesOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	phone, tablet := startServer(t, nil).signInTwoDevices(t)

	signOut(t, phone)
	signOut(t, phone)

	assert.NoError(t, tryPull(tablet))
}

func TestAccountDeletionReachesAnOnlineDevice(t *testing.T) {
	t.Parallel()
	phone, tablet := startServer(t, nil).signInTwoDevices(t)

	deleteAccount(t, phone)

	_, err := tablet.Push(newRecord("sale"))
	requireErrorCode(t, err, http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestAccountDeletionReachesADeviceThatWasOfflineForAYear(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	accountID := testkit.NewAccountID()
	offlineDevice := server.signIn(t, accountID)
	deleteAccount(t, server.signIn(t, accountID))
	server.signIn(t, accountID)

	server.advanceClock(365 * day)

	requireErrorCode(t, offlineDevice.Renew(), http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestSignInAfterDeletionStartsAnEmptyEpoch(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	accountID := testkit.NewAccountID()
	device := server.signIn(t, accountID)
	oldEpoch := pushRecords(t, device, newRecord("sale")).Epoch
	deleteAccount(t, device)

	device = server.signIn(t, accountID)

	assert.Empty(t, pullRecords(t, device))
	assert.NotEqual(t, oldEpoch, device.Epoch)
}

func TestAccountDeletionLeavesOtherAccounts(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	other := server.signInNewAccount(t)
	pushRecords(t, other, newRecord("sale"))

	deleteAccount(t, server.signInNewAccount(t))

	assert.Len(t, pullRecords(t, other), 1)
}
