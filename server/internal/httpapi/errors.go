package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	json "github.com/go-json-experiment/json/v1"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

var errInternal = apierror.New(api.ErrorCodeInternal, "the server failed to handle the request")

var statusCodes = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:           http.StatusBadRequest,
	api.ErrorCodeInvalidAddress:           http.StatusBadRequest,
	api.ErrorCodeRenewalRequired:          http.StatusUnauthorized,
	api.ErrorCodeReconnectRequired:        http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:           http.StatusUnauthorized,
	api.ErrorCodeNotFound:                 http.StatusNotFound,
	api.ErrorCodeFeatureDisabled:          http.StatusNotFound,
	api.ErrorCodeRecipientNotConfirmed:    http.StatusConflict,
	api.ErrorCodeRecipientStopped:         http.StatusConflict,
	api.ErrorCodeBodyTooLarge:             http.StatusRequestEntityTooLarge,
	api.ErrorCodeBatchTooLarge:            http.StatusRequestEntityTooLarge,
	api.ErrorCodeReportTooLarge:           http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:              http.StatusTooManyRequests,
	api.ErrorCodeConfirmationLimitReached: http.StatusTooManyRequests,
	api.ErrorCodeReportLimitReached:       http.StatusTooManyRequests,
	api.ErrorCodeInternal:                 http.StatusInternalServerError,
	api.ErrorCodeUnavailable:              http.StatusServiceUnavailable,
}

// abortWithError ends the request with err, which writeErrors turns into the response.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

// respondWithJSON writes body as JSON, or aborts with err if it is not nil.
func respondWithJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Type", "application/json; charset=utf-8")
	c.Status(status)
	// Gin's renderer uses the slower encoding/json of Go 1.26, which would limit the pull rate.
	encoder := json.NewEncoder(c.Writer)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(body); err != nil {
		abortWithError(c, err)
	}
}

// writeErrors gives every error response the shape of api.Error.
func writeErrors(c *gin.Context) {
	c.Next()
	lastError := c.Errors.Last()
	if lastError == nil || c.Writer.Written() {
		return
	}
	apiError := toAPIError(lastError.Err)
	body := api.Error{Code: apiError.Code, Message: apiError.Message}
	if apiError.RetryAfter > 0 {
		seconds := int(math.Ceil(apiError.RetryAfter.Seconds()))
		body.RetryAfterSeconds = &seconds
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	c.JSON(statusCodes[apiError.Code], body)
}

// toAPIError hides the details of any error that is not meant for the client.
func toAPIError(err error) *apierror.Error {
	if apiError, isAPIError := errors.AsType[*apierror.Error](err); isAPIError {
		return apiError
	}
	return errInternal
}
