package reportmail

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"marginbook/server/api"
	"marginbook/server/internal/mailer"
)

const confirmationBody = `Hello,

A seller who keeps their sales in Marginbook would like to send their monthly sales report to this address.

To receive it, open this link within 7 days and confirm:
%s

If you were not expecting this, ignore this email. No report is sent unless you confirm.
`

const reportBody = `Hello,

The sales report for %s is attached. A seller sent it from Marginbook.
%s
To stop these emails, open this link:
%s
`

const manualReportNote = "\nIf you already have a report from them for that month, this one replaces it.\n"

var contentTypes = map[api.ReportFormat]string{
	api.ReportFormatCsv:  "text/csv; charset=utf-8",
	api.ReportFormatHTML: "text/html; charset=utf-8",
	api.ReportFormatXML:  "application/xml; charset=utf-8",
}

func (s *Service) buildConfirmationMessage(target recipient) mailer.Message {
	return mailer.Message{
		ID:      uuid.NewString(),
		To:      target.Address,
		Subject: "Confirm monthly sales reports from Marginbook",
		Body:    fmt.Sprintf(confirmationBody, s.buildLink("/mail/confirm", target.ConfirmToken)),
	}
}

func (s *Service) buildReportMessage(report delivery, content []byte) (mailer.Message, error) {
	month, err := time.Parse(monthLayout, report.Month)
	if err != nil {
		return mailer.Message{}, fmt.Errorf("parse month of delivery %s: %w", report.ID, err)
	}
	monthName := month.Format("January 2006")
	stopURL := s.buildLink("/mail/stop", report.Recipient.StopToken)
	note := ""
	if report.Trigger == api.ReportTriggerManual {
		note = manualReportNote
	}
	return mailer.Message{
		ID:             report.ID.String(),
		To:             report.Recipient.Address,
		Subject:        "Sales report for " + monthName,
		Body:           fmt.Sprintf(reportBody, monthName, note, stopURL),
		UnsubscribeURL: stopURL,
		Attachment: &mailer.Attachment{
			FileName:    fmt.Sprintf("sales-report-%s.%s", report.Month, report.Format),
			ContentType: contentTypes[report.Format],
			Content:     content,
		},
	}, nil
}

func (s *Service) buildLink(path, token string) string {
	return strings.TrimSuffix(s.config.PublicURL, "/") + path + "?token=" + token
}
