package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

var errReportMailDisabled = apierror.New(api.ErrorCodeFeatureDisabled, "report mail is not configured on this server")

func (h *handler) GetReportMail(c *gin.Context) {
	if h.ReportMail == nil {
		c.JSON(http.StatusOK, api.ReportMail{IsAvailable: false})
		return
	}
	h.respondWithStatus(c, nil)
}

func (h *handler) SetReportRecipient(c *gin.Context) {
	var request api.RecipientRequest
	if h.requireReportMail(c) && bindBody(c, defaultBodyLimit, &request) {
		h.respondWithStatus(c, h.ReportMail.SetRecipient(c.Request.Context(), getAccount(c).ID, request.Address))
	}
}

func (h *handler) ClearReportRecipient(c *gin.Context) {
	if h.requireReportMail(c) {
		h.respondWithStatus(c, h.ReportMail.ClearRecipient(c.Request.Context(), getAccount(c).ID))
	}
}

func (h *handler) ResendConfirmation(c *gin.Context) {
	if h.requireReportMail(c) {
		h.respondWithStatus(c, h.ReportMail.ResendConfirmation(c.Request.Context(), getAccount(c).ID))
	}
}

func (h *handler) SendReport(c *gin.Context) {
	var request api.ReportRequest
	if !h.requireReportMail(c) || !bindBody(c, reportBodyLimit, &request) {
		return
	}
	delivery, isNew, err := h.ReportMail.QueueReport(c.Request.Context(), getAccount(c), request)
	status := http.StatusOK
	if isNew {
		status = http.StatusAccepted
	}
	respondWithJSON(c, status, delivery, err)
}

// requireReportMail aborts the request and returns false if the feature is off.
func (h *handler) requireReportMail(c *gin.Context) bool {
	if h.ReportMail == nil {
		abortWithError(c, errReportMailDisabled)
	}
	return h.ReportMail != nil
}

// respondWithStatus writes the account's report mail state, unless the change before it failed.
func (h *handler) respondWithStatus(c *gin.Context, changeErr error) {
	if changeErr != nil {
		abortWithError(c, changeErr)
		return
	}
	status, err := h.ReportMail.GetStatus(c.Request.Context(), getAccount(c).ID)
	respondWithJSON(c, http.StatusOK, status, err)
}
