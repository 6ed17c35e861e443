package integration

import (
	"fmt"
	"math/rand/v2"
	"net/url"
	"strings"
	"testing"

	json "github.com/go-json-experiment/json/v1"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
)

func TestPushedRecordReachesAnotherDevice(t *testing.T) {
	t.Parallel()
	phone, tablet := startServer(t, nil).signInTwoDevices(t)

	pushRecords(t, phone, newRecord("sale"))

	assert.Equal(t, []api.SyncRecord{newRecord("sale")}, pullRecords(t, tablet))
}

func TestWinningVersionIsKeptInAnyOrder(t *testing.T) {
	t.Parallel()
	deletion := newVersion("sale", laterInstant, "a")
	deletion.Deleted = true
	server := startServer(t, nil)

	for name, versions := range map[string]struct{ winner, loser api.SyncRecord }{
		"later updatedAt":        {newVersion("sale", laterInstant, "a"), newVersion("sale", earlierInstant, "b")},
		"greater deviceId bytes": {newVersion("sale", earlierInstant, "a"), newVersion("sale", earlierInstant, "Z")},
		"punctuation by bytes":   {newVersion("sale", earlierInstant, "_"), newVersion("sale", earlierInstant, "-")},
		"later deletion":         {deletion, newVersion("sale", earlierInstant, "b")},
		"clock years ahead":      {newVersion("sale", "2099-01-01T00:00:00.000Z", "a"), newVersion("sale", laterInstant, "b")},
		"edit of a 1970 default": {newVersion("sale", earlierInstant, "a"), newVersion("sale", "1970-01-01T00:00:00.000Z", "b")},
	} {
		winner, loser := versions.winner, versions.loser
		for order, batches := range map[string][][]api.SyncRecord{
			"winner first":              {{winner}, {loser}},
			"loser first":               {{loser}, {winner}},
			"winner first in one batch": {{winner, loser}},
			"loser first in one batch":  {{loser, winner}},
		} {
			t.Run(name+"/"+order, func(t *testing.T) {
				device := server.signInNewAccount(t)
				for _, batch := range batches {
					pushRecords(t, device, batch...)
				}
				assert.Equal(t, []api.SyncRecord{winner}, pullRecords(t, device))
			})
		}
	}
}

func TestSameIDInAnotherTableIsAnotherRecord(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	other := newRecord("shared-id")
	other.Table = "aTableOfALaterRelease"

	pushRecords(t, device, newRecord("shared-id"), other)

	assert.Equal(t, []api.SyncRecord{newRecord("shared-id"), other}, pullRecords(t, device))
}

func TestRepeatedPushChangesNothing(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	first := pushRecords(t, device, newRecords("sale", 3)...)
	pullRecords(t, device)

	second := pushRecords(t, device, newRecords("sale", 3)...)

	assert.Equal(t, first, second)
	assert.Empty(t, pullRecords(t, device))
}

func TestEmptyPushReturnsTheCurrentRevision(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	first := pushRecords(t, device, newRecord("sale"))

	assert.Equal(t, first, pushRecords(t, device))
}

func TestRecordReturnsByteForByte(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)
	const fields = `{"z":"\u0000 \ud83d <b>&amp; é😀","a":[1.10,12345678901234567890,null,{"unknown":true}]}`
	const id = `'); DROP TABLE records; -- {é,\"?$1}` + "\uFFFD"

	pushJSON(t, device, `{"records":[{"table":"t","id":"`+id+`","updatedAt":"1970-01-01T00:00:00.000Z",`+
		`"deviceId":"NULL","deleted":true,"fields":`+fields+`}]}`)

	assert.Equal(t, []api.SyncRecord{{
		Table:     "t",
		ID:        strings.ReplaceAll(id, `\"`, `"`),
		UpdatedAt: "1970-01-01T00:00:00.000Z",
		DeviceID:  "NULL",
		Deleted:   true,
		Fields:    json.RawMessage(fields),
	}}, pullRecords(t, device))
}

func TestInvalidRecordIsReportedAndTheOthersAreStored(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	response, err := device.Push(newRecord("first"), newVersion("invalid", "yesterday", "phone"), newRecord("last"))

	require.NoError(t, err)
	assert.Equal(t, []api.RejectedRecord{
		{Index: 1, Table: "sales", ID: "invalid", Reason: "updatedAt must have the format YYYY-MM-DDTHH:mm:ss.sssZ"},
	}, response.Rejected)
	assert.Equal(t, []api.SyncRecord{newRecord("first"), newRecord("last")}, pullRecords(t, device))
}

func TestRandomPushesConvergeOnTheWinningVersions(t *testing.T) {
	t.Parallel()
	writer, reader := startServer(t, nil).signInTwoDevices(t)
	random := rand.New(rand.NewPCG(1, 2))
	deviceIDs := []string{"a", "B", "_", "-", "0"}
	expected, received := map[string]api.SyncRecord{}, map[string]api.SyncRecord{}

	for round := range 60 {
		var batch []api.SyncRecord
		for range random.IntN(12) {
			updatedAt := fmt.Sprintf("20%02d-01-01T00:00:00.000Z", round/3+random.IntN(4))
			version := newVersion(fmt.Sprint("sale-", random.IntN(25)), updatedAt, deviceIDs[random.IntN(len(deviceIDs))])
			batch = append(batch, version)
			if stored := expected[version.ID]; version.UpdatedAt+version.DeviceID > stored.UpdatedAt+stored.DeviceID {
				expected[version.ID] = version
			}
		}
		pushRecords(t, writer, batch...)
		page, err := reader.PullPage(url.Values{"limit": {"2"}})
		require.NoError(t, err)
		indexByID(received, page.Records)
	}
	indexByID(received, pullRecords(t, reader))

	assert.Equal(t, expected, received)
}

func indexByID(index map[string]api.SyncRecord, records []api.SyncRecord) {
	for _, record := range records {
		index[record.ID] = record
	}
}
