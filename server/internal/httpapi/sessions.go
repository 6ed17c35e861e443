package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

func (h *handler) CreateSession(c *gin.Context) {
	var request api.SignInRequest
	if !bindBody(c, defaultBodyLimit, &request) {
		return
	}
	if request.AccountID == "" || request.AccessToken == "" || request.IDToken == "" {
		abortWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "accountId, accessToken and idToken are required"))
		return
	}
	session, err := h.Accounts.SignIn(c.Request.Context(), request)
	respondWithJSON(c, http.StatusCreated, session, err)
}

func (h *handler) RenewSession(c *gin.Context) {
	var request api.RefreshTokenRequest
	if !bindBody(c, defaultBodyLimit, &request) {
		return
	}
	session, err := h.Accounts.Renew(c.Request.Context(), request.RefreshToken)
	respondWithJSON(c, http.StatusOK, session, err)
}

func (h *handler) RevokeSession(c *gin.Context) {
	var request api.RefreshTokenRequest
	if !bindBody(c, defaultBodyLimit, &request) {
		return
	}
	if err := h.Accounts.Revoke(c.Request.Context(), request.RefreshToken); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handler) DeleteAccount(c *gin.Context) {
	ctx, accountID := c.Request.Context(), getAccount(c).ID
	if err := h.Accounts.DeleteAccount(ctx, accountID); err != nil {
		abortWithError(c, err)
		return
	}
	if h.ReportMail != nil {
		if err := h.ReportMail.DeleteFiles(ctx, accountID); err != nil {
			h.Logger.WarnContext(ctx, "report file deletion is left to the worker", "account_id", accountID, "error", err)
		}
	}
	c.Status(http.StatusNoContent)
}
