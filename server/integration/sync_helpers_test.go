package integration

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	json "github.com/go-json-experiment/json/v1"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

const (
	earlierInstant = "2026-03-14T09:00:00.000Z"
	laterInstant   = "2026-03-14T09:00:00.001Z"
)

func newRecord(id string) api.SyncRecord {
	return newVersion(id, earlierInstant, "phone")
}

func newVersion(id, updatedAt, deviceID string) api.SyncRecord {
	fields := fmt.Sprintf(`{"note":"written by %s at %s"}`, deviceID, updatedAt)
	return api.SyncRecord{Table: "sales", ID: id, UpdatedAt: updatedAt, DeviceID: deviceID, Fields: json.RawMessage(fields)}
}

func newRecords(idPrefix string, count int) []api.SyncRecord {
	records := make([]api.SyncRecord, count)
	for index := range records {
		records[index] = newRecord(fmt.Sprintf("%s-%d", idPrefix, index))
	}
	return records
}

func pushRecords(t *testing.T, client *testkit.Client, records ...api.SyncRecord) api.PushResponse {
	t.Helper()
	response, err := client.Push(records...)
	require.NoError(t, err)
	require.Empty(t, response.Rejected)
	return response
}

// pushJSON sends body unchanged.
func pushJSON(t *testing.T, client *testkit.Client, body string) (response api.PushResponse) {
	t.Helper()
	_, err := client.Call(http.MethodPost, "/sync/push", strings.NewReader(body), &response)
	require.NoError(t, err)
	return response
}

func pullRecords(t *testing.T, client *testkit.Client) []api.SyncRecord {
	t.Helper()
	records, err := client.PullAll(nil)
	require.NoError(t, err)
	return records
}

func tryPull(client *testkit.Client) error {
	_, err := client.PullPage(nil)
	return err
}

// liveMessage is a LiveRevision or a LiveError.
type liveMessage struct {
	Type     string
	Epoch    string
	Revision int64
	Code     api.ErrorCode
}

func openWebSocket(t *testing.T, client *testkit.Client) *websocket.Conn {
	t.Helper()
	connection, err := client.OpenWebSocket()
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	// The deadline is shorter than the heartbeat interval, so a heartbeat cannot satisfy a test.
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return connection
}

// subscribe opens a WebSocket and reads its first revision.
func subscribe(t *testing.T, client *testkit.Client) *websocket.Conn {
	t.Helper()
	connection := openWebSocket(t, client)
	require.Equal(t, "revision", readMessage(t, connection).Type)
	return connection
}

func readMessage(t *testing.T, connection *websocket.Conn) (message liveMessage) {
	t.Helper()
	require.NoError(t, connection.ReadJSON(&message))
	return message
}

// readUntil skips other messages, since the server may repeat a revision at any time.
func readUntil(t *testing.T, connection *websocket.Conn, matches func(liveMessage) bool) liveMessage {
	t.Helper()
	for {
		if message := readMessage(t, connection); matches(message) {
			return message
		}
	}
}

func requireRevisionNotice(t *testing.T, connection *websocket.Conn, push api.PushResponse) {
	t.Helper()
	message := readUntil(t, connection, func(message liveMessage) bool { return message.Revision != 0 })
	require.Equal(t, liveMessage{Type: "revision", Epoch: push.Epoch, Revision: push.Revision}, message)
}

func requireCloseError(t *testing.T, connection *websocket.Conn, code api.ErrorCode, closeCode int) {
	t.Helper()
	message := readUntil(t, connection, func(message liveMessage) bool { return message.Type == "error" })
	require.Equal(t, code, message.Code)
	_, _, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, closeCode), "expected close code %d, got %v", closeCode, err)
}
