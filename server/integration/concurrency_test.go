package integration

import (
	"fmt"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

func TestConcurrentPushesToTwoInstancesNeverMakeAPullSkipARevision(t *testing.T) {
	t.Parallel()
	const writerCount, pushCount = 6, 25
	accountID := testkit.NewAccountID()
	servers := []*testServer{startServer(t, nil), startServer(t, nil)}
	reader := servers[0].signIn(t, accountID)

	var writers sync.WaitGroup
	t.Cleanup(writers.Wait)
	expected := map[string]api.SyncRecord{}
	for writerIndex := range writerCount {
		writer := servers[writerIndex%2].signIn(t, accountID)
		// Batches differ in size, so a later push would often commit before an earlier one.
		batches := make([][]api.SyncRecord, pushCount)
		for pushIndex := range batches {
			batches[pushIndex] = newRecords(fmt.Sprintf("%d-%d", writerIndex, pushIndex), 1+(writerIndex%3)*20)
			indexByID(expected, batches[pushIndex])
		}
		writers.Go(func() {
			for _, batch := range batches {
				_, err := writer.Push(batch...)
				assert.NoError(t, err)
			}
		})
	}

	received := map[string]api.SyncRecord{}
	for requestCount := 0; reader.Revision < int64(len(expected)); requestCount++ {
		require.Less(t, requestCount, 20_000, "the revision stopped at %d", reader.Revision)
		reader.BaseURL = servers[requestCount%2].url
		page, err := reader.PullPage(url.Values{"limit": {"100"}})
		require.NoError(t, err)
		indexByID(received, page.Records)
		// Every record is new, so each revision up to the cursor is one record.
		require.Equal(t, reader.Revision, int64(len(received)))
	}
	assert.Equal(t, expected, received)
}

func TestInstancesMigrateAnEmptyDatabaseAtTheSameTime(t *testing.T) {
	t.Parallel()
	variables := dropbox.CreateEnvironment(createDatabase(t).URL)
	binaryPath, err := buildServer()
	require.NoError(t, err)

	var instances sync.WaitGroup
	for range 2 {
		instances.Go(func() {
			_, err := testkit.StartProcess(t.Context(), binaryPath, variables)
			assert.NoError(t, err)
		})
	}
	instances.Wait()
}
