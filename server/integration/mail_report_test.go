package integration

import (
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/api"
	"marginbook/server/dev/standins"
	"marginbook/server/internal/reportmail"
)

// With TEST_REDIS_URL set, this test runs the jobs on that Redis instead of miniredis.
func TestReportIsMailedAsAnAttachment(t *testing.T) {
	t.Parallel()
	overrides := environment{}
	if redisURL := os.Getenv("TEST_REDIS_URL"); redisURL != "" {
		overrides["REDIS_URL"] = redisURL
	}
	f := startConfirmedFixture(t, overrides)

	message := f.deliverReport(newReport(api.ReportTriggerAutomatic))

	assert.Equal(t, accountantAddress, message.To)
	assert.Equal(t, "Sales report for February 2026", message.Subject)
	assert.Equal(t, []standins.Attachment{{FileName: "sales-report-2026-02.csv", ContentType: "text/csv", Content: reportContent}}, message.Attachments)
	assert.Equal(t, "<"+message.Links[0]+">", message.Header.Get("List-Unsubscribe"))
}

func TestStatusShowsTheLastDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.deliverReport(newReport(api.ReportTriggerAutomatic))
	correction := newReport(api.ReportTriggerManual)
	correction.Month, correction.Format = "2026-01", api.ReportFormatXML

	f.deliverReport(correction)

	status := f.getStatus()
	assert.Equal(t, new("2026-02"), status.LastAutomaticMonth)
	assert.Equal(t, &api.Delivery{
		Address:   accountantAddress,
		Month:     "2026-01",
		Format:    api.ReportFormatXML,
		Trigger:   api.ReportTriggerManual,
		Status:    api.DeliveryStatusSent,
		CreatedAt: status.LastDelivery.CreatedAt,
		UpdatedAt: status.LastDelivery.UpdatedAt,
	}, status.LastDelivery)
}

func TestFileIsDeletedAfterDelivery(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)

	f.deliverReport(newReport(api.ReportTriggerAutomatic))

	assert.Zero(t, f.countStoredFiles())
}

func TestConcurrentAutomaticUploadsOfAMonthSendOneMail(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)

	statuses := make([]int, 4)
	var uploads sync.WaitGroup
	for index := range statuses {
		uploads.Go(func() {
			statuses[index], _ = f.device.Call(http.MethodPost, "/report-mail/reports", newReport(api.ReportTriggerAutomatic), nil)
		})
	}
	uploads.Wait()

	assert.ElementsMatch(t, []int{http.StatusAccepted, http.StatusOK, http.StatusOK, http.StatusOK}, statuses)
	assert.Len(t, f.waitForReports(), 1)
	assert.Zero(t, f.countStoredFiles())
}

func TestNextMonthGetsItsOwnAutomaticMail(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	report := newReport(api.ReportTriggerAutomatic)
	f.deliverReport(report)

	report.Month = "2026-03"

	assert.Equal(t, "Sales report for March 2026", f.deliverReport(report).Subject)
}

func TestSendNowMailsOncePerRequestID(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	report := newReport(api.ReportTriggerManual)

	for _, requestID := range []string{"first-tap", "first-tap", "second-tap"} {
		report.RequestID = &requestID
		require.NoError(t, f.uploadReport(report))
	}

	assert.Len(t, f.waitForReports(), 2)
}

func TestReportsAreLimitedFor24Hours(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	report := newReport(api.ReportTriggerManual)
	for range 10 {
		require.NoError(t, f.uploadReport(report))
	}

	retryAfter := requireRetryAfter(t, f.uploadReport(report), api.ErrorCodeReportLimitReached)

	f.server.advanceClock(retryAfter)
	require.NoError(t, f.device.Renew())
	assert.NoError(t, f.uploadReport(report))
}

func TestReportOverTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	report := newReport(api.ReportTriggerManual)
	report.Content = strings.Repeat("x", reportmail.MaxReportBytes+1)

	requireErrorCode(t, f.uploadReport(report), http.StatusRequestEntityTooLarge, api.ErrorCodeReportTooLarge)
}

func TestInvalidReportIsRefused(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)

	for name, invalidate := range map[string]func(*api.ReportRequest){
		"month 13":           func(report *api.ReportRequest) { report.Month = "2026-13" },
		"text after a month": func(report *api.ReportRequest) { report.Month = "2026-02\r\nBcc: a@example.com" },
		"unknown format":     func(report *api.ReportRequest) { report.Format = "exe" },
		"unknown trigger":    func(report *api.ReportRequest) { report.Trigger = "" },
		"no content":         func(report *api.ReportRequest) { report.Content = "" },
		"long requestId":     func(report *api.ReportRequest) { report.RequestID = new(strings.Repeat("x", 65)) },
	} {
		t.Run(name, func(t *testing.T) {
			report := newReport(api.ReportTriggerManual)
			invalidate(&report)
			requireErrorCode(t, f.uploadReport(report), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestChangingTheAddressCancelsAWaitingReport(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	f.uploadDuringOutage()

	require.NoError(t, f.setRecipient("other@example.com"))

	assert.Equal(t, api.DeliveryStatusCanceled, f.getStatus().LastDelivery.Status)
}

func TestAccountDeletionRemovesAllRowsAndFiles(t *testing.T) {
	t.Parallel()
	f := startConfirmedFixture(t, nil)
	pushRecords(t, f.device, newRecord("sale"))
	f.uploadDuringOutage()
	require.Equal(t, 1, f.countStoredFiles())

	deleteAccount(t, f.device)

	assert.Zero(t, f.countStoredFiles())
	for _, table := range []string{"accounts", "records", "recipients", "deliveries", "report_files"} {
		assert.Zero(t, queryCount(t, f.database, "SELECT count(*) FROM "+table), table)
	}
}
