package integration

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
)

func TestReportMailIsOffWithoutItsConfiguration(t *testing.T) {
	t.Parallel()
	f := mailFixture{t: t, device: startServer(t, nil).signInNewAccount(t)}

	assert.False(t, f.getStatus().IsAvailable)
	requireErrorCode(t, f.setRecipient(accountantAddress), http.StatusNotFound, api.ErrorCodeFeatureDisabled)
	requireErrorCode(t, f.uploadReport(newReport(api.ReportTriggerManual)), http.StatusNotFound, api.ErrorCodeFeatureDisabled)
}

func TestOpeningTheConfirmationPageDoesNotConfirm(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)

	page := f.openLink(http.MethodGet, f.requestConfirmation(accountantAddress))

	assert.Contains(t, page.body, "Confirm address")
	assert.Equal(t, &api.Recipient{Address: accountantAddress, Status: api.RecipientStatusPending}, f.getStatus().Recipient)
}

func TestUnconfirmedAddressGetsNoReport(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	f.requestConfirmation(accountantAddress)

	err := f.uploadReport(newReport(api.ReportTriggerAutomatic))

	requireErrorCode(t, err, http.StatusConflict, api.ErrorCodeRecipientNotConfirmed)
	assert.Empty(t, f.waitForReports())
}

func TestReportForAnotherAddressThanTheConfirmedOneIsRefused(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	report := newReport(api.ReportTriggerManual)
	report.Address = "other@example.com"

	requireErrorCode(t, f.uploadReport(report), http.StatusConflict, api.ErrorCodeRecipientNotConfirmed)
}

func TestConfirmationAndDeliveriesBelongToOneAccount(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.deliverReport(newReport(api.ReportTriggerAutomatic))

	f.device = f.server.signInNewAccount(t)
	require.NoError(t, f.setRecipient(accountantAddress))

	assert.Nil(t, f.getStatus().LastDelivery)
	requireErrorCode(t, f.uploadReport(newReport(api.ReportTriggerAutomatic)), http.StatusConflict, api.ErrorCodeRecipientNotConfirmed)
}

func TestSettingTheSameAddressAgainSendsNothing(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	f.requestConfirmation(accountantAddress)

	f.requestConfirmation(" " + strings.ToUpper(accountantAddress))

	assert.Len(t, f.Mailbox.ListMessages(), 1)
}

func TestConfirmationIsRememberedWhileReportMailIsOff(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	require.NoError(t, callRoute(f.device, http.MethodDelete, "/report-mail/recipient", nil))
	require.Nil(t, f.getStatus().Recipient)

	require.NoError(t, f.setRecipient(accountantAddress))

	assert.Equal(t, api.RecipientStatusConfirmed, f.getStatus().Recipient.Status)
}

func TestInvalidAddressIsRefused(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)

	for _, address := range []string{
		"", "accountant", "a@localhost", "a@[127.0.0.1]", "Name <a@example.com>", "a@example.com, b@example.com",
		"a@example.com\r\nBcc: b@example.com", "a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		requireErrorCode(t, f.setRecipient(address), http.StatusBadRequest, api.ErrorCodeInvalidAddress)
	}
}

func TestConfirmationLinkExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	link := f.requestConfirmation(accountantAddress)

	f.server.advanceClock(7 * day)

	assert.Equal(t, http.StatusNotFound, f.openLink(http.MethodPost, link).status)
}

func TestResentConfirmationHasAWorkingLink(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	f.requestConfirmation(accountantAddress)
	f.server.advanceClock(8 * day)
	require.NoError(t, f.device.Renew())

	require.NoError(t, f.resendConfirmation())

	f.waitUntilIdle()
	require.Len(t, f.Mailbox.ListMessages(), 2)
	f.openLink(http.MethodPost, f.Mailbox.ListMessages()[1].Links[0])
	assert.Equal(t, api.RecipientStatusConfirmed, f.getStatus().Recipient.Status)
}

func TestUnknownLinkShowsAPage(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)

	for _, path := range []string{"/mail/confirm", "/mail/stop?token=UNKNOWN", "/mail/resume?token=%00%FF"} {
		page := f.openLink(http.MethodPost, publicURL+path)
		assert.Equal(t, http.StatusNotFound, page.status)
		assert.Contains(t, page.body, "This link no longer works")
	}
}

func TestConfirmationsOfAnAccountAreLimitedEvenAcrossDeletion(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	for index := range 5 {
		require.NoError(t, f.setRecipient(fmt.Sprintf("address-%d@example.com", index)))
	}
	deleteAccount(t, f.device)
	f.device = f.server.signIn(t, f.accountID)

	err := f.setRecipient(accountantAddress)

	requireErrorCode(t, err, http.StatusTooManyRequests, api.ErrorCodeConfirmationLimitReached)
	assert.Nil(t, f.getStatus().Recipient)
}

func TestConfirmationsToAnAddressAreLimitedAcrossAccounts(t *testing.T) {
	t.Parallel()
	f := startMailFixture(t, nil)
	for range 10 {
		require.NoError(t, f.setRecipient(accountantAddress))
		f.device = f.server.signInNewAccount(t)
	}

	requireErrorCode(t, f.setRecipient(accountantAddress), http.StatusTooManyRequests, api.ErrorCodeConfirmationLimitReached)
}
