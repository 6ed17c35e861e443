package integration

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	json "github.com/go-json-experiment/json/v1"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
)

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	t.Parallel()
	phone, tablet := startServer(t, nil).signInTwoDevices(t)
	pushRecords(t, phone, newRecord("edited"), newRecord("unchanged"))
	pullRecords(t, tablet)
	edit := newVersion("edited", laterInstant, "phone")

	pushRecords(t, phone, edit)

	assert.Equal(t, []api.SyncRecord{edit}, pullRecords(t, tablet))
}

func TestPullNeedsOnlySince(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	push := pushRecords(t, device, newRecord("first"), newRecord("second"))

	var page api.PullResponse
	_, err := device.Call(http.MethodGet, "/sync/pull?since=1", nil, &page)

	require.NoError(t, err)
	assert.Equal(t, api.PullResponse{Epoch: push.Epoch, Revision: 2, LatestRevision: 2, Records: []api.SyncRecord{newRecord("second")}}, page)
}

func TestPullSkipsTheCallersOwnRecords(t *testing.T) {
	t.Parallel()
	phone := startServer(t, nil).signInNewAccount(t)
	fromTablet := newVersion("theirs", earlierInstant, "tablet")
	push := pushRecords(t, phone, fromTablet, newVersion("mine", earlierInstant, "phone"))

	page, err := phone.PullPage(url.Values{"deviceId": {"phone"}})

	require.NoError(t, err)
	assert.Equal(t, []api.SyncRecord{fromTablet}, page.Records)
	assert.Equal(t, push.Revision, page.Revision)
}

func TestPageHoldsAtMost5000Records(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	pushRecords(t, device, newRecords("sale", 5000)...)
	pushRecords(t, device, newRecord("last"))

	page, err := device.PullPage(nil)

	require.NoError(t, err)
	assert.Len(t, page.Records, 5000)
	assert.Equal(t, []api.SyncRecord{newRecord("last")}, pullRecords(t, device))
}

func TestPageOfLargeRecordsEndsAtTheByteLimit(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	records := newRecords("sale", 20)
	for index := range records {
		records[index].Fields = json.RawMessage(`{"note":"` + strings.Repeat("x", 250<<10) + `"}`)
	}
	pushRecords(t, device, records...)

	page, err := device.PullPage(nil)

	require.NoError(t, err)
	assert.True(t, page.HasMore)
	assert.Len(t, page.Records, 17)
	assert.Len(t, pullRecords(t, device), 3)
}

func TestInvalidPullParametersAreRefused(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	for _, query := range []string{
		"", "since=abc", "since=-1", "since=99999999999999999999",
		"since=0&limit=0", "since=0&limit=5001", "since=0&deviceId=%00", "since=0&deviceId=%FF",
	} {
		t.Run(query, func(t *testing.T) {
			requireErrorCode(t, callRoute(device, http.MethodGet, "/sync/pull?"+query, nil), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestAccountCannotReadAnothersRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	owner, stranger := server.signInNewAccount(t), server.signInNewAccount(t)
	pushRecords(t, owner, newRecord("private"))

	pushRecords(t, stranger, newRecord("own"))

	assert.Equal(t, []api.SyncRecord{newRecord("own")}, pullRecords(t, stranger))
}

func TestAccountCannotOverwriteAnothersRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	owner, stranger := server.signInNewAccount(t), server.signInNewAccount(t)
	pushRecords(t, owner, newRecord("sale"))

	pushRecords(t, stranger, newVersion("sale", laterInstant, "stranger"))

	assert.Equal(t, []api.SyncRecord{newRecord("sale")}, pullRecords(t, owner))
}
