package integration

import (
	"bytes"
	"debug/buildinfo"
	"net"
	"net/http"
	"os"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

func startProcess(t *testing.T, variables environment) (*testkit.Process, error) {
	t.Helper()
	binaryPath, err := buildServer()
	require.NoError(t, err)
	return testkit.StartProcess(t.Context(), binaryPath, variables)
}

// blockedPush is a push that a server process has partly written and cannot finish until unblock.
type blockedPush struct {
	process      *testkit.Process
	device       *testkit.Client
	databaseURL  string
	acknowledged []api.SyncRecord
	batch        []api.SyncRecord
	result       chan error
	unblock      func()
}

func startBlockedPush(t *testing.T) blockedPush {
	t.Helper()
	databaseURL := createDatabase(t).URL
	process, err := startProcess(t, dropbox.CreateEnvironment(databaseURL))
	require.NoError(t, err)
	push := blockedPush{
		process:      process,
		device:       signIn(t, process.URL, testkit.NewAccountID()),
		databaseURL:  databaseURL,
		acknowledged: newRecords("acknowledged", 200),
		batch:        append(newRecords("in-flight", 200), newVersion("acknowledged-0", laterInstant, "phone")),
		result:       make(chan error, 1),
	}
	for batch := range slices.Chunk(push.acknowledged, 50) {
		pushRecords(t, push.device, batch...)
	}

	// The last record of the batch waits for this row lock, after the others are inserted.
	locker, observer := connectDatabase(t, databaseURL), connectDatabase(t, databaseURL)
	executeSQL(t, locker, "BEGIN; SELECT FROM records WHERE record_id = 'acknowledged-0' FOR UPDATE")
	push.unblock = func() { executeSQL(t, locker, "ROLLBACK") }
	go func() {
		_, err := push.device.Push(push.batch...)
		push.result <- err
	}()
	waitForBlockedQueries(t, observer, 1)
	return push
}

func waitForBlockedQueries(t *testing.T, observer *pgx.Conn, expectedCount int) {
	t.Helper()
	waitUntil(t, "the queries are blocked", func() bool {
		return queryCount(t, observer, `SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock'`) == expectedCount
	})
}

func killAndRestart(t *testing.T, push blockedPush) {
	t.Helper()
	require.ErrorContains(t, push.process.Stop(os.Kill), "killed")
	require.Error(t, <-push.result)
	push.unblock()
	push.device.BaseURL = startServer(t, environment{"DATABASE_URL": push.databaseURL}).url
}

func TestKillInMidPushKeepsExactlyTheAcknowledgedRecords(t *testing.T) {
	t.Parallel()
	push := startBlockedPush(t)

	killAndRestart(t, push)

	assert.Equal(t, push.acknowledged, pullRecords(t, push.device))
}

func TestPushInterruptedByAKillCanBeRepeated(t *testing.T) {
	t.Parallel()
	push := startBlockedPush(t)
	killAndRestart(t, push)

	pushRecords(t, push.device, push.batch...)

	assert.Equal(t, slices.Concat(push.acknowledged[1:], push.batch), pullRecords(t, push.device))
}

func TestShutdownFinishesAPushInProgress(t *testing.T) {
	t.Parallel()
	push := startBlockedPush(t)

	exitResult := make(chan error, 1)
	go func() { exitResult <- push.process.Stop(syscall.SIGTERM) }()
	waitUntil(t, "the server stops listening", func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(push.process.URL, "http://"))
		return err != nil || connection.Close() != nil
	})
	push.unblock()

	assert.NoError(t, <-push.result)
	assert.NoError(t, <-exitResult)
}

func TestProcessRefusesToStartWithoutItsSecret(t *testing.T) {
	t.Parallel()
	variables := dropbox.CreateEnvironment(sharedDatabase.URL)
	variables["SESSION_SECRET"] = ""

	_, err := startProcess(t, variables)

	assert.ErrorContains(t, err, "SESSION_SECRET")
}

func TestProductionBinaryLinksNoStandIn(t *testing.T) {
	t.Parallel()
	binaryPath, err := buildServer()
	require.NoError(t, err)
	info, err := buildinfo.ReadFile(binaryPath)
	require.NoError(t, err)
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)

	require.Contains(t, info.String(), "hibiken/asynq")
	assert.NotRegexp(t, "miniredis|gofakes3|emersion|testify", info.String())
	// The symbol table names every linked package.
	require.True(t, bytes.Contains(binary, []byte("marginbook/server/internal/")))
	assert.False(t, bytes.Contains(binary, []byte("marginbook/server/dev")))
}

func TestAccountDeletionDuringAPushLeavesNoRecords(t *testing.T) {
	t.Parallel()
	push := startBlockedPush(t)
	deletionResult := make(chan error, 1)
	go func() { deletionResult <- callRoute(push.device, http.MethodDelete, "/account", nil) }()
	observer := connectDatabase(t, push.databaseURL)
	waitForBlockedQueries(t, observer, 2)

	push.unblock()

	require.NoError(t, <-push.result)
	require.NoError(t, <-deletionResult)
	assert.Zero(t, queryCount(t, observer, "SELECT count(*) FROM records"))
}
