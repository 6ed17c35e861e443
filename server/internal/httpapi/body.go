package httpapi

import (
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	json "github.com/go-json-experiment/json/v1"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
	"marginbook/server/internal/reportmail"
)

// bodyLimit is the size limit of a route's body, with the code that refuses a larger one.
type bodyLimit struct {
	maxBytes int64
	code     api.ErrorCode
}

var (
	defaultBodyLimit = bodyLimit{32 << 10, api.ErrorCodeBodyTooLarge}
	pushBodyLimit    = bodyLimit{8 << 20, api.ErrorCodeBodyTooLarge}
	// Escaping quotes and line breaks in JSON at most doubles a report.
	reportBodyLimit = bodyLimit{2*reportmail.MaxReportBytes + defaultBodyLimit.maxBytes, api.ErrorCodeReportTooLarge}
)

// bindBody decodes the JSON body into target. If it cannot, it aborts the request and returns false.
func bindBody(c *gin.Context, limit bodyLimit, target any) bool {
	err := decodeBody(c, limit.maxBytes, target)
	if err == nil {
		return true
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		abortWithError(c, apierror.New(limit.code, "the body is over the limit of %d bytes", limit.maxBytes))
	} else {
		abortWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "the body is not the expected JSON: %v", err))
	}
	return false
}

func decodeBody(c *gin.Context, maxBytes int64, target any) error {
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if err != nil {
		return err
	}
	return json.Unmarshal(body, target)
}

// getOrZero returns the value of an optional parameter or property, or its zero value.
func getOrZero[Value any](optional *Value) Value {
	var value Value
	if optional != nil {
		value = *optional
	}
	return value
}
