package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/standins"
)

func TestTemporarySMTPRefusalEndsInDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.uploadDuringOutage()

	f.Mailbox.SetRefusalCode(0)

	assert.Len(t, f.waitForReports(), 1)
	assert.Equal(t, api.DeliveryStatusSent, f.getStatus().LastDelivery.Status)
}

func TestUnreachableSMTPServerEndsInDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	require.NoError(t, f.Mailbox.Close())
	f.uploadDuringOutage()

	replacement, err := standins.StartMailbox(f.Mailbox.Address)
	require.NoError(t, err)
	f.Mailbox = replacement

	assert.Len(t, f.waitForReports(), 1)
}

func TestConfirmationMailSurvivesAnSMTPOutage(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	f.Mailbox.SetRefusalCode(temporaryRefusal)
	require.NoError(t, f.setRecipient(accountantAddress))
	waitUntil(t, "an attempt fails", func() bool { return strings.Contains(f.server.readLogs(), "task failed") })

	f.Mailbox.SetRefusalCode(0)

	f.waitUntilIdle()
	assert.Len(t, f.Mailbox.ListMessages(), 1)
}

func TestWorkerRestartEndsInDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.uploadDuringOutage()
	f.server.stop()
	f.Mailbox.SetRefusalCode(0)

	f.restartServer()

	assert.Len(t, f.waitForReports(), 1)
}

func TestRedisDataLossEndsInDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.uploadDuringOutage()
	f.server.stop()
	f.Mailbox.SetRefusalCode(0)

	f.Redis.FlushAll()
	f.restartServer()

	assert.Len(t, f.waitForReports(), 1)
}

func TestUploadDuringARedisOutageEndsInDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.Redis.SetError("ERR unavailable")
	require.NoError(t, f.uploadReport(newReport(api.ReportTriggerAutomatic)))

	f.Redis.SetError("")

	assert.Len(t, f.waitForReports(), 1)
}

func TestBucketOutageRefusesTheUploadAndLeavesTheMonthOpen(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, environment{"S3_BUCKET": "missing"})

	err := f.uploadReport(newReport(api.ReportTriggerAutomatic))

	requireErrorCode(t, err, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.Nil(t, f.getStatus().LastAutomaticMonth)
}

func TestPermanentSMTPRefusalFailsTheDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.Mailbox.SetRefusalCode(permanentRefusal)

	require.NoError(t, f.uploadReport(newReport(api.ReportTriggerAutomatic)))

	f.waitUntilIdle()
	assert.Equal(t, api.DeliveryStatusFailed, f.getStatus().LastDelivery.Status)
	assert.Zero(t, f.countStoredFiles())
}

func TestDeliveryFailsAfterADayOfRetries(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.uploadDuringOutage()

	f.server.advanceClock(day)

	f.waitUntilIdle()
	require.NoError(t, f.device.Renew())
	assert.Equal(t, api.DeliveryStatusFailed, f.getStatus().LastDelivery.Status)
	assert.Zero(t, f.countStoredFiles())
}

func TestFailedAttemptDoesNotLogTheAddress(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)

	f.uploadDuringOutage()

	f.server.stop()
	assert.Contains(t, f.server.readLogs(), "code 451")
	assert.NotContains(t, f.server.readLogs(), accountantAddress)
}
