package httpapi

import (
	"context"
	_ "embed"
	"errors"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"

	"marginbook/server/api"
	"marginbook/server/internal/reportmail"
)

const (
	pageTemplateName   = "page"
	pageSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed mailpage.html
var pageSource string

var pageTemplate = template.Must(template.New(pageTemplateName).Parse(pageSource))

// page is the content of one mail page. Action is the route that its button posts to, if any.
type page struct {
	Icon, Title, Text  string
	Action, ButtonText string
	Address, Token     string
}

// pageSet holds the page for each status of the recipient.
type pageSet map[api.RecipientStatus]page

var (
	confirmedPage = page{
		Icon:  "check",
		Title: "You’re all set",
		Text:  "The seller’s monthly sales report will be sent to this address. Every report has a link to stop them.",
	}
	unknownLinkPage = page{
		Icon:  "alert",
		Title: "This link no longer works",
		Text:  "It may have expired or been copied in part. If you expect reports, ask the seller to send a new confirmation from Marginbook.",
	}
	failurePage = page{
		Icon:  "alert",
		Title: "Something went wrong",
		Text:  "Nothing has changed. Please open the link again in a few minutes.",
	}

	confirmPages = pageSet{
		api.RecipientStatusPending: {
			Icon:       "mail",
			Title:      "Receive monthly sales reports?",
			Text:       "A seller who uses Marginbook would like to email their sales report to this address each month. If you weren’t expecting this, just close this page.",
			Action:     "confirm",
			ButtonText: "Confirm address",
		},
		api.RecipientStatusConfirmed: confirmedPage,
		api.RecipientStatusStopped: {
			Icon:  "pause",
			Title: "Reports are stopped",
			Text:  "You stopped this seller’s reports. To resume them, open the link at the end of any report they sent you.",
		},
	}
	stopPages = pageSet{
		api.RecipientStatusConfirmed: {
			Icon:       "mail",
			Title:      "Stop these reports?",
			Text:       "This seller will no longer be able to email this address through Marginbook. You can change your mind later.",
			Action:     "stop",
			ButtonText: "Stop reports",
		},
		api.RecipientStatusStopped: {
			Icon:       "pause",
			Title:      "Reports are stopped",
			Text:       "You won’t get any more email from this seller through Marginbook.",
			Action:     "resume",
			ButtonText: "Resume reports",
		},
	}
)

// linkAction reads or changes the recipient that a link's token names.
type linkAction func(*reportmail.Service, context.Context, string) (api.Recipient, error)

func (h *handler) ShowConfirmPage(c *gin.Context, params api.ShowConfirmPageParams) {
	h.serveLink(c, params.Token, (*reportmail.Service).FindByConfirmToken, confirmPages)
}

func (h *handler) ConfirmRecipient(c *gin.Context, params api.ConfirmRecipientParams) {
	h.serveLink(c, params.Token, (*reportmail.Service).Confirm, confirmPages)
}

func (h *handler) ShowStopPage(c *gin.Context, params api.ShowStopPageParams) {
	h.serveLink(c, params.Token, (*reportmail.Service).FindByStopToken, stopPages)
}

func (h *handler) StopRecipient(c *gin.Context, params api.StopRecipientParams) {
	h.serveLink(c, params.Token, (*reportmail.Service).Stop, stopPages)
}

func (h *handler) ResumeRecipient(c *gin.Context, params api.ResumeRecipientParams) {
	h.serveLink(c, params.Token, (*reportmail.Service).Resume, confirmPages)
}

func (h *handler) serveLink(c *gin.Context, token *string, action linkAction, pages pageSet) {
	c.Header("Content-Security-Policy", pageSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	if h.ReportMail == nil {
		c.HTML(http.StatusNotFound, pageTemplateName, unknownLinkPage)
		return
	}
	recipient, err := action(h.ReportMail, c.Request.Context(), getOrZero(token))
	switch {
	case errors.Is(err, reportmail.ErrUnknownLink):
		c.HTML(http.StatusNotFound, pageTemplateName, unknownLinkPage)
	case err != nil:
		abortWithError(c, err)
		c.HTML(http.StatusInternalServerError, pageTemplateName, failurePage)
	default:
		content := pages[recipient.Status]
		content.Address, content.Token = recipient.Address, getOrZero(token)
		c.HTML(http.StatusOK, pageTemplateName, content)
	}
}
