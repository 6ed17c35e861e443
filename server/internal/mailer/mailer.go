// Package mailer sends mail over SMTP.
package mailer

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/wneessen/go-mail"
)

const (
	smtpTimeout                = time.Minute
	firstPermanentCode         = 500
	authenticationRequiredCode = 530
)

// ErrRejected means that the SMTP server refused the message permanently, so a retry is useless.
var ErrRejected = errors.New("the SMTP server rejected the message")

// Message is a plain-text mail to one address.
type Message struct {
	// ID is the local part of the Message-ID. It lets a mail client drop a repeated message.
	ID             string
	To             string
	Subject        string
	Body           string
	UnsubscribeURL string
	Attachment     *Attachment
}

// Attachment is a file in a Message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

// Mailer sends messages from one address through one SMTP server.
type Mailer struct {
	client *mail.Client
	from   *netmail.Address
}

// New returns a Mailer for smtpURL, whose scheme is smtp (STARTTLS), smtps (implicit TLS) or
// smtp+insecure (no TLS).
func New(smtpURL, from string) (*Mailer, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	client, err := newClient(smtpURL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	return &Mailer{client: client, from: fromAddress}, nil
}

func newClient(smtpURL string) (*mail.Client, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		// The error of url.Parse quotes the URL with its password.
		return nil, errors.New("it is not a URL")
	}
	port, err := strconv.Atoi(parsed.Port())
	if err != nil {
		return nil, errors.New("it has no port")
	}
	options := []mail.Option{mail.WithTimeout(smtpTimeout)}
	switch parsed.Scheme {
	case "smtp":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case "smtps":
		options = append(options, mail.WithSSL())
	case "smtp+insecure":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("scheme %q is not smtp, smtps or smtp+insecure", parsed.Scheme)
	}
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(parsed.User.Username()),
			mail.WithPassword(password))
	}
	return mail.NewClient(parsed.Hostname(), append(options, mail.WithPort(port))...)
}

// Send returns nil once the SMTP server has accepted message. Errors never quote the recipient's
// address, since they are logged.
func (m *Mailer) Send(ctx context.Context, message Message) error {
	composed, err := m.composeMessage(message)
	if err != nil {
		return fmt.Errorf("%w: it cannot be composed", ErrRejected)
	}
	err = m.client.DialAndSendWithContext(ctx, composed)
	// A failure after the server accepted the data, as at QUIT, must not cause a second mail.
	if err == nil || composed.IsDelivered() {
		return nil
	}
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	if !isSendError {
		return fmt.Errorf("send mail: %w", err)
	}
	// A refused sender or a demand to authenticate is a configuration fault that can be repaired.
	code := sendError.ErrorCode()
	if code >= firstPermanentCode && code != authenticationRequiredCode && sendError.Reason != mail.ErrSMTPMailFrom {
		return fmt.Errorf("%w: %s, code %d", ErrRejected, sendError.Reason, code)
	}
	return fmt.Errorf("send mail: %s, code %d", sendError.Reason, code)
}

func (m *Mailer) composeMessage(message Message) (*mail.Msg, error) {
	composed := mail.NewMsg(mail.WithNoDefaultUserAgent())
	composed.FromMailAddress(m.from)
	if err := composed.To(message.To); err != nil {
		return nil, err
	}
	composed.SetMessageIDWithValue(message.ID + m.from.Address[strings.LastIndex(m.from.Address, "@"):])
	composed.Subject(message.Subject)
	composed.SetGenHeader("Auto-Submitted", "auto-generated")
	composed.SetBodyString(mail.TypeTextPlain, message.Body)
	if message.UnsubscribeURL != "" {
		composed.SetGenHeaderPreformatted(mail.HeaderListUnsubscribe, "<"+message.UnsubscribeURL+">")
		composed.SetGenHeader(mail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	}
	if file := message.Attachment; file != nil {
		composed.AttachReadSeeker(file.FileName, bytes.NewReader(file.Content),
			mail.WithFileContentType(mail.ContentType(file.ContentType)))
	}
	return composed, nil
}
