package standins

import (
	"io"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// Mailbox is an SMTP server that keeps every message in memory.
type Mailbox struct {
	Address string

	server   *smtp.Server
	mutex    sync.Mutex
	messages []Message
	// refusalCode is the reply to RCPT, or 0 to accept.
	refusalCode int
}

// StartMailbox starts a Mailbox that listens on address.
func StartMailbox(address string) (*Mailbox, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{Address: listener.Addr().String(), messages: []Message{}}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	mailbox.server.EnableSMTPUTF8 = true
	go func() { _ = mailbox.server.Serve(listener) }()
	return mailbox, nil
}

// ListMessages returns the received messages, oldest first.
func (m *Mailbox) ListMessages() []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

// SetRefusalCode makes the server refuse every recipient with an SMTP code. 0 accepts them again.
func (m *Mailbox) SetRefusalCode(code int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.refusalCode = code
}

// Close stops the SMTP server.
func (m *Mailbox) Close() error {
	return m.server.Close()
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	if s.mailbox.refusalCode != 0 {
		return &smtp.SMTPError{Code: s.mailbox.refusalCode, Message: "refused " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	message, err := parseMessage(data)
	if err != nil {
		return err
	}
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	message.ID, message.To = len(s.mailbox.messages), s.recipient
	s.mailbox.messages = append(s.mailbox.messages, message)
	return nil
}
