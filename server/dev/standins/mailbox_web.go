package standins

import (
	_ "embed"
	"html/template"
	"mime"
	"net/http"
	"slices"
	"strconv"

	"github.com/gin-gonic/gin"
)

//go:embed mailbox.html
var mailboxPageSource string

// NewWebHandler serves the mailbox page at /, and the messages as JSON at /messages, both newest
// first. The query parameter "to" selects one recipient's messages.
func (m *Mailbox) NewWebHandler() http.Handler {
	router := gin.New()
	router.SetHTMLTemplate(template.Must(template.New("mailbox").Parse(mailboxPageSource)))
	router.GET("/", func(c *gin.Context) {
		c.HTML(http.StatusOK, "mailbox", m.listNewestFirst(c.Query("to")))
	})
	router.GET("/messages", func(c *gin.Context) {
		c.JSON(http.StatusOK, m.listNewestFirst(c.Query("to")))
	})
	router.GET("/messages/:id/attachment", m.downloadAttachment)
	return router
}

func (m *Mailbox) listNewestFirst(recipient string) []Message {
	messages := slices.DeleteFunc(m.ListMessages(), func(message Message) bool {
		return recipient != "" && message.To != recipient
	})
	slices.Reverse(messages)
	return messages
}

func (m *Mailbox) downloadAttachment(c *gin.Context) {
	messages := m.ListMessages()
	id, err := strconv.Atoi(c.Param("id"))
	if err != nil || id < 0 || id >= len(messages) || len(messages[id].Attachments) == 0 {
		c.Status(http.StatusNotFound)
		return
	}
	attachment := messages[id].Attachments[0]
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": attachment.FileName}))
	c.Data(http.StatusOK, attachment.ContentType, []byte(attachment.Content))
}
