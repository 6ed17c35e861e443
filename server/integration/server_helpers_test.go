package integration

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/localdb"
	"marginbook/server/dev/testkit"
	"marginbook/server/internal/app"
	"marginbook/server/internal/config"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

type environment = map[string]string

// testServer is a server inside the test process, with a clock that the test can advance.
type testServer struct {
	url         string
	stop        func()
	clockOffset atomic.Int64
	logMutex    sync.Mutex
	logs        strings.Builder
}

func startServer(t *testing.T, overrides environment) *testServer {
	t.Helper()
	variables := dropbox.CreateEnvironment(sharedDatabase.URL)
	variables["DATABASE_MAX_CONNECTIONS"] = "4"
	maps.Copy(variables, overrides)
	settings, err := config.Parse(variables)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	server := &testServer{url: "http://" + listener.Addr().String()}
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() {
		logger := slog.New(slog.NewJSONHandler(server, nil))
		assert.NoError(t, app.Run(ctx, app.Options{Config: settings, Listener: listener, Logger: logger, Now: server.now}))
	})
	server.stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(server.stop)
	require.NoError(t, callRoute(server.newClient(t), http.MethodGet, "/readyz", nil))
	return server
}

func (s *testServer) now() time.Time {
	return time.Now().Add(time.Duration(s.clockOffset.Load()))
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// Write collects the server's logs.
func (s *testServer) Write(line []byte) (int, error) {
	s.logMutex.Lock()
	defer s.logMutex.Unlock()
	return s.logs.Write(line)
}

func (s *testServer) readLogs() string {
	s.logMutex.Lock()
	defer s.logMutex.Unlock()
	return s.logs.String()
}

func (s *testServer) newClient(t *testing.T) *testkit.Client {
	t.Helper()
	client := testkit.NewClient(s.url)
	t.Cleanup(client.Close)
	return client
}

func (s *testServer) signIn(t *testing.T, accountID string) *testkit.Client {
	t.Helper()
	return signIn(t, s.url, accountID)
}

func (s *testServer) signInNewAccount(t *testing.T) *testkit.Client {
	t.Helper()
	return s.signIn(t, testkit.NewAccountID())
}

func (s *testServer) signInTwoDevices(t *testing.T) (phone, tablet *testkit.Client) {
	t.Helper()
	accountID := testkit.NewAccountID()
	return s.signIn(t, accountID), s.signIn(t, accountID)
}

func signIn(t *testing.T, serverURL, accountID string) *testkit.Client {
	t.Helper()
	client, err := testkit.SignIn(serverURL, dropbox, accountID)
	require.NoError(t, err)
	t.Cleanup(client.Close)
	return client
}

func createDatabase(t *testing.T) localdb.Temporary {
	t.Helper()
	database, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background())) })
	return database
}

func connectDatabase(t *testing.T, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

func executeSQL(t *testing.T, connection *pgx.Conn, statement string, arguments ...any) {
	t.Helper()
	_, err := connection.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

func queryCount(t *testing.T, connection *pgx.Conn, query string) int {
	t.Helper()
	var count int
	require.NoError(t, connection.QueryRow(t.Context(), query).Scan(&count))
	return count
}

func callRoute(client *testkit.Client, method, path string, body any) error {
	_, err := client.Call(method, path, body, nil)
	return err
}

func requireErrorCode(t *testing.T, err error, status int, code api.ErrorCode) {
	t.Helper()
	var responseError *testkit.ResponseError
	require.ErrorAs(t, err, &responseError)
	require.Equal(t, code, responseError.Body.Code, responseError.Body.Message)
	require.Equal(t, status, responseError.Status)
}

// requireRetryAfter returns the delay of a 429 response with code, which header and body must share.
func requireRetryAfter(t *testing.T, err error, code api.ErrorCode) time.Duration {
	t.Helper()
	requireErrorCode(t, err, http.StatusTooManyRequests, code)
	responseError, _ := errors.AsType[*testkit.ResponseError](err)
	seconds := *responseError.Body.RetryAfterSeconds
	require.Equal(t, strconv.Itoa(seconds), responseError.Header.Get("Retry-After"))
	return time.Duration(seconds) * time.Second
}

// waitUntil polls on the test's goroutine, unlike require.Eventually, so condition may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}
