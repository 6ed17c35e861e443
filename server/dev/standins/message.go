package standins

import (
	"errors"
	"io"
	"regexp"
	"time"

	"github.com/emersion/go-message/mail"
)

var linkPattern = regexp.MustCompile(`https?://\S+`)

// Message is a received mail.
type Message struct {
	ID          int          `json:"id"`
	ReceivedAt  time.Time    `json:"receivedAt"`
	To          string       `json:"to"`
	Subject     string       `json:"subject"`
	Text        string       `json:"text"`
	Links       []string     `json:"links"`
	Attachments []Attachment `json:"attachments"`
	Header      mail.Header  `json:"-"`
}

// Attachment is a text file in a Message.
type Attachment struct {
	FileName    string `json:"fileName"`
	ContentType string `json:"contentType"`
	Content     string `json:"content"`
}

func parseMessage(data io.Reader) (Message, error) {
	reader, err := mail.CreateReader(data)
	if err != nil {
		return Message{}, err
	}
	message := Message{ReceivedAt: time.Now(), Header: reader.Header, Attachments: []Attachment{}}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return Message{}, err
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, err
		}
		if err := message.addPart(part); err != nil {
			return Message{}, err
		}
	}
}

func (m *Message) addPart(part *mail.Part) error {
	content, err := io.ReadAll(part.Body)
	if err != nil {
		return err
	}
	header, isAttachment := part.Header.(*mail.AttachmentHeader)
	if !isAttachment {
		m.Text = string(content)
		m.Links = linkPattern.FindAllString(m.Text, -1)
		return nil
	}
	fileName, err := header.Filename()
	if err != nil {
		return err
	}
	contentType, _, err := header.ContentType()
	m.Attachments = append(m.Attachments, Attachment{FileName: fileName, ContentType: contentType, Content: string(content)})
	return err
}
