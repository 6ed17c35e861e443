package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
	"marginbook/server/internal/live"
)

const closeCodeUnauthorized = 4401

func TestWebSocketStartsWithTheCurrentRevision(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	push := pushRecords(t, device, newRecord("sale"))

	requireRevisionNotice(t, openWebSocket(t, device), push)
}

func TestWebSocketAnnouncesAPushToAnotherInstance(t *testing.T) {
	t.Parallel()
	accountID := testkit.NewAccountID()
	phone, tablet := startServer(t, nil).signIn(t, accountID), startServer(t, nil).signIn(t, accountID)
	connection := subscribe(t, tablet)

	push := pushRecords(t, phone, newRecord("sale"))

	requireRevisionNotice(t, connection, push)
}

func TestWebSocketDoesNotAnnounceAnotherAccountsPush(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	device := server.signInNewAccount(t)
	connection := subscribe(t, device)

	pushRecords(t, server.signInNewAccount(t), newRecords("other", 5)...)
	ownPush := pushRecords(t, device, newRecord("own"))

	requireRevisionNotice(t, connection, ownPush)
}

func TestWebSocketAnnouncesAPushMadeWhileTheListenerWasDisconnected(t *testing.T) {
	t.Parallel()
	database := createDatabase(t)
	device := startServer(t, environment{"DATABASE_URL": database.URL}).signInNewAccount(t)
	connection := subscribe(t, device)
	admin := connectDatabase(t, database.URL)
	waitUntil(t, "the listener is disconnected", func() bool {
		return queryCount(t, admin, `SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
			WHERE datname = current_database() AND query LIKE 'LISTEN%'`) == 1
	})

	push := pushRecords(t, device, newRecord("sale"))

	requireRevisionNotice(t, connection, push)
}

func TestWebSocketRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	client := startServer(t, nil).newClient(t)
	client.Session.AccessToken = "invalid"

	requireCloseError(t, openWebSocket(t, client), api.ErrorCodeRenewalRequired, closeCodeUnauthorized)
}

func TestWebSocketClosesInsteadOfAnnouncingAfterItsTokenExpires(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	device := server.signInNewAccount(t)
	connection := subscribe(t, device)
	server.advanceClock(time.Hour)
	require.NoError(t, device.Renew())

	pushRecords(t, device, newRecord("sale"))

	requireCloseError(t, connection, api.ErrorCodeRenewalRequired, closeCodeUnauthorized)
}

func TestWebSocketClosesOnSignOut(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	connection := subscribe(t, device)

	signOut(t, device)

	requireCloseError(t, connection, api.ErrorCodeReconnectRequired, closeCodeUnauthorized)
}

func TestWebSocketClosesOnAccountDeletion(t *testing.T) {
	t.Parallel()
	phone, tablet := startServer(t, nil).signInTwoDevices(t)
	connection := subscribe(t, tablet)

	deleteAccount(t, phone)

	requireCloseError(t, connection, api.ErrorCodeAccountDeleted, closeCodeUnauthorized)
}

func TestWebSocketClosesAsGoingAwayOnShutdown(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	connection := subscribe(t, server.signInNewAccount(t))

	server.stop()

	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestWebSocketsOfAnAccountAreLimited(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	for range live.MaxSubscriptionsPerAccount {
		subscribe(t, device)
	}

	requireCloseError(t, openWebSocket(t, device), api.ErrorCodeRateLimited, websocket.CloseTryAgainLater)
}

func TestLiveRouteRefusesPlainHTTP(t *testing.T) {
	t.Parallel()
	err := callRoute(startServer(t, nil).newClient(t), http.MethodGet, "/sync/live", nil)

	requireErrorCode(t, err, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
