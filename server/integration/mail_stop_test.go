package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
)

// startWithStopLink returns a fixture that has delivered one report, and that report's stop link.
func startWithStopLink(t *testing.T) (*mailFixture, string) {
	t.Helper()
	f := startConfirmedFixture(t, nil)
	return f, f.deliverReport(newReport(api.ReportTriggerAutomatic)).Links[0]
}

func TestOpeningTheStopPageDoesNotStop(t *testing.T) {
	t.Parallel()
	f, stopLink := startWithStopLink(t)

	page := f.openLink(http.MethodGet, stopLink)

	assert.Contains(t, page.body, "Stop reports")
	assert.Equal(t, api.RecipientStatusConfirmed, f.getStatus().Recipient.Status)
}

func TestStoppedAddressGetsNoReport(t *testing.T) {
	t.Parallel()
	f, stopLink := startWithStopLink(t)

	f.openLink(http.MethodPost, stopLink)

	requireErrorCode(t, f.uploadReport(newReport(api.ReportTriggerManual)), http.StatusConflict, api.ErrorCodeRecipientStopped)
	assert.Len(t, f.waitForReports(), 1)
}

func TestStopCancelsAWaitingReport(t *testing.T) {
	t.Parallel()
	f, stopLink := startWithStopLink(t)
	f.uploadDuringOutage()

	f.openLink(http.MethodPost, stopLink)

	assert.Len(t, f.waitForReports(), 1)
	assert.Equal(t, api.DeliveryStatusCanceled, f.getStatus().LastDelivery.Status)
}

func TestSellerCannotMailAStoppedAddressAgain(t *testing.T) {
	t.Parallel()
	f, stopLink := startWithStopLink(t)
	f.openLink(http.MethodPost, stopLink)
	messageCount := len(f.Mailbox.ListMessages())

	require.NoError(t, callRoute(f.device, http.MethodDelete, "/report-mail/recipient", nil))
	require.NoError(t, f.setRecipient(accountantAddress))

	requireErrorCode(t, f.resendConfirmation(), http.StatusConflict, api.ErrorCodeRecipientStopped)
	f.waitUntilIdle()
	assert.Len(t, f.Mailbox.ListMessages(), messageCount)
}

func TestOldConfirmationLinkDoesNotUndoAStop(t *testing.T) {
	t.Parallel()
	f, stopLink := startWithStopLink(t)
	f.openLink(http.MethodPost, stopLink)

	f.openLink(http.MethodPost, f.Mailbox.ListMessages()[0].Links[0])

	assert.Equal(t, api.RecipientStatusStopped, f.getStatus().Recipient.Status)
}

func TestOwnerOfTheAddressCanResume(t *testing.T) {
	t.Parallel()
	f, stopLink := startWithStopLink(t)
	f.openLink(http.MethodPost, stopLink)

	f.openLink(http.MethodPost, strings.Replace(stopLink, "/stop", "/resume", 1))

	require.NoError(t, f.uploadReport(newReport(api.ReportTriggerManual)))
	assert.Len(t, f.waitForReports(), 2)
}
