package integration

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/standins"
	"marginbook/server/dev/testkit"
)

const (
	publicURL         = "https://marginbook.test"
	accountantAddress = "accountant@example.com"
	reportContent     = "\uFEFFItem,Profit\r\n\"Café mug, 😀\",12.50\n.\n"
	temporaryRefusal  = 451
	permanentRefusal  = 550
)

// mailFixture is a server with report mail and one signed-in device. It has a database of its own,
// because a worker takes on the outstanding mail of every account.
type mailFixture struct {
	*standins.Services
	t         *testing.T
	variables environment
	server    *testServer
	database  *pgx.Conn
	accountID string
	device    *testkit.Client
}

func startMailFixture(t *testing.T, overrides environment) *mailFixture {
	t.Helper()
	services, err := standins.Start()
	require.NoError(t, err)
	t.Cleanup(func() { _ = services.Close() })
	variables := services.GetEnvironment()
	maps.Copy(variables, environment{"DATABASE_URL": createDatabase(t).URL, "PUBLIC_URL": publicURL, "MAIL_RETRY_DELAY": "50ms"})
	maps.Copy(variables, overrides)

	f := &mailFixture{Services: services, t: t, variables: variables, accountID: testkit.NewAccountID()}
	f.server = startServer(t, variables)
	f.database = connectDatabase(t, variables["DATABASE_URL"])
	f.device = f.server.signIn(t, f.accountID)
	return f
}

// startConfirmedFixture returns a fixture whose recipient is accountantAddress, confirmed.
func startConfirmedFixture(t *testing.T, overrides environment) *mailFixture {
	t.Helper()
	f := startMailFixture(t, overrides)
	require.Equal(t, http.StatusOK, f.openLink(http.MethodPost, f.requestConfirmation(accountantAddress)).status)
	return f
}

func (f *mailFixture) restartServer() {
	f.server.stop()
	f.server = startServer(f.t, f.variables)
	f.device.BaseURL = f.server.url
}

func (f *mailFixture) setRecipient(address string) error {
	return callRoute(f.device, http.MethodPut, "/report-mail/recipient", api.RecipientRequest{Address: address})
}

func (f *mailFixture) resendConfirmation() error {
	return callRoute(f.device, http.MethodPost, "/report-mail/recipient/confirmation", nil)
}

// requestConfirmation selects address and returns the link of its confirmation mail.
func (f *mailFixture) requestConfirmation(address string) string {
	require.NoError(f.t, f.setRecipient(address))
	f.waitUntilIdle()
	messages := f.Mailbox.ListMessages()
	return messages[len(messages)-1].Links[0]
}

func (f *mailFixture) openLink(method, link string) httpResponse {
	require.True(f.t, strings.HasPrefix(link, publicURL), link)
	return sendRequest(f.t, method, f.server.url+strings.TrimPrefix(link, publicURL), nil)
}

func (f *mailFixture) getStatus() (status api.ReportMail) {
	_, err := f.device.Call(http.MethodGet, "/report-mail", nil, &status)
	require.NoError(f.t, err)
	return status
}

func newReport(trigger api.ReportTrigger) api.ReportRequest {
	return api.ReportRequest{Address: accountantAddress, Month: "2026-02", Format: api.ReportFormatCsv, Trigger: trigger, Content: reportContent}
}

func (f *mailFixture) uploadReport(report api.ReportRequest) error {
	return callRoute(f.device, http.MethodPost, "/report-mail/reports", report)
}

// deliverReport uploads report and returns the newest report mail once the worker is idle.
func (f *mailFixture) deliverReport(report api.ReportRequest) standins.Message {
	require.NoError(f.t, f.uploadReport(report))
	reports := f.waitForReports()
	require.NotEmpty(f.t, reports)
	return reports[len(reports)-1]
}

// uploadDuringOutage leaves a report waiting for a retry, with the SMTP server still refusing mail.
func (f *mailFixture) uploadDuringOutage() {
	f.Mailbox.SetRefusalCode(temporaryRefusal)
	require.NoError(f.t, f.uploadReport(newReport(api.ReportTriggerManual)))
	waitUntil(f.t, "the delivery is retrying", func() bool {
		return f.getStatus().LastDelivery.Status == api.DeliveryStatusRetrying
	})
}

// waitUntilIdle returns when no mail is outstanding, so a test can assert that none was sent.
func (f *mailFixture) waitUntilIdle() {
	waitUntil(f.t, "the worker is idle", func() bool {
		return queryCount(f.t, f.database,
			"SELECT (SELECT count(*) FROM report_files) + (SELECT count(*) FROM recipients WHERE is_confirmation_due)") == 0
	})
}

// waitForReports returns all report mails once the worker is idle.
func (f *mailFixture) waitForReports() []standins.Message {
	f.waitUntilIdle()
	return slices.DeleteFunc(f.Mailbox.ListMessages(), func(message standins.Message) bool {
		return len(message.Attachments) == 0
	})
}

func (f *mailFixture) countStoredFiles() int {
	count, err := f.CountObjects()
	require.NoError(f.t, err)
	return count
}
