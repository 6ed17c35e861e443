package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
)

// RequestTimeout limits the handling of one request, including the time to read its body.
const RequestTimeout = time.Minute

// logRequest logs the route pattern, never the URL, headers or body, which hold tokens and records.
func (h *handler) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
	}
	if _, isAuthenticated := c.Get(accountKey); isAuthenticated {
		attributes = append(attributes, slog.Int64("account_id", getAccount(c).ID))
	}
	level := slog.LevelInfo
	if lastError := c.Errors.Last(); lastError != nil {
		code := toAPIError(lastError.Err).Code
		attributes = append(attributes, slog.String("code", string(code)))
		isClientGone := errors.Is(lastError.Err, context.Canceled)
		if statusCodes[code] >= http.StatusInternalServerError && !isClientGone {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanics replaces Gin's panic log, which prints the request's URL, with an internal error.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func disableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// applyCORS skips the routes that CORS does not govern, because corsHandler refuses any unlisted
// Origin: a phone's WebSocket sends one of its own, and the mail pages post forms with "null".
func applyCORS(corsHandler gin.HandlerFunc) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.FullPath() != liveRoute && !strings.HasPrefix(c.FullPath(), "/mail/") {
			corsHandler(c)
		}
	}
}

func limitDuration(c *gin.Context) {
	if c.FullPath() == liveRoute {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), RequestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}
