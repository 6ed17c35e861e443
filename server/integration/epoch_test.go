package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/testkit"
)

// restoreOlderDump gives both devices a cursor at revision 3, then returns the account to revision 1.
func restoreOlderDump(t *testing.T) (phone, tablet *testkit.Client) {
	t.Helper()
	server, accountID := startServer(t, nil), testkit.NewAccountID()
	phone, tablet = server.signIn(t, accountID), server.signIn(t, accountID)
	pushRecords(t, phone, newRecords("sale", 3)...)
	pullRecords(t, phone)
	pullRecords(t, tablet)
	executeSQL(t, connectDatabase(t, sharedDatabase.URL), `
		WITH account AS (UPDATE accounts SET revision = 1 WHERE dropbox_account_id = $1 RETURNING id)
		DELETE FROM records WHERE account_id = (SELECT id FROM account) AND revision > 1`, accountID)
	return phone, tablet
}

func TestEpochSurvivesARestart(t *testing.T) {
	t.Parallel()
	server := startServer(t, nil)
	device := server.signInNewAccount(t)
	epoch := pushRecords(t, device, newRecord("sale")).Epoch
	server.stop()

	device.BaseURL = startServer(t, nil).url

	assert.Equal(t, epoch, pushRecords(t, device).Epoch)
}

func TestLostDatabaseRequiresReconnecting(t *testing.T) {
	t.Parallel()
	device := startServer(t, nil).signInNewAccount(t)

	device.BaseURL = startServer(t, environment{"DATABASE_URL": createDatabase(t).URL}).url

	requireErrorCode(t, tryPull(device), http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
	requireErrorCode(t, device.Renew(), http.StatusUnauthorized, api.ErrorCodeReconnectRequired)
}

func TestCursorFromALostDatabaseRestartsAtTheFirstRevision(t *testing.T) {
	t.Parallel()
	accountID := testkit.NewAccountID()
	before := startServer(t, nil).signIn(t, accountID)
	pushRecords(t, before, newRecords("sale", 2)...)
	pullRecords(t, before)
	after := startServer(t, environment{"DATABASE_URL": createDatabase(t).URL}).signIn(t, accountID)
	pushRecords(t, after, newRecords("sale", 3)...)

	after.Epoch, after.Revision = before.Epoch, before.Revision

	assert.Equal(t, newRecords("sale", 3), pullRecords(t, after))
	assert.NotEqual(t, before.Epoch, after.Epoch)
}

func TestPullAheadOfARestoredDumpStartsANewEpoch(t *testing.T) {
	t.Parallel()
	phone, _ := restoreOlderDump(t)
	oldEpoch := phone.Epoch

	records := pullRecords(t, phone)

	assert.NotEqual(t, oldEpoch, phone.Epoch)
	assert.Equal(t, newRecords("sale", 1), records)
}

func TestPushAheadOfARestoredDumpStartsANewEpoch(t *testing.T) {
	t.Parallel()
	phone, _ := restoreOlderDump(t)
	body := map[string]any{"since": phone.Revision, "epoch": phone.Epoch, "records": newRecords("new", 5)}

	var response api.PushResponse
	_, err := phone.Call(http.MethodPost, "/sync/push", body, &response)

	require.NoError(t, err)
	assert.NotEqual(t, phone.Epoch, response.Epoch)
}

func TestRestoredDumpChangesTheEpochOnlyOnce(t *testing.T) {
	t.Parallel()
	phone, tablet := restoreOlderDump(t)

	pullRecords(t, phone)
	pullRecords(t, tablet)

	assert.Equal(t, phone.Epoch, tablet.Epoch)
}
