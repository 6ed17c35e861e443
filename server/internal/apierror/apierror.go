// Package apierror defines the errors that a client is told about. Any other error is internal.
package apierror

import (
	"fmt"
	"time"

	"marginbook/server/api"
)

// Error is a refusal with one of the API's machine-readable codes.
type Error struct {
	Code    api.ErrorCode
	Message string
	// RetryAfter is the time until a rate limit or quota lifts, or zero.
	RetryAfter time.Duration
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}
