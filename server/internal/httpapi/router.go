// Package httpapi implements the routes of api/openapi.yaml on Gin.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"marginbook/server/api"
	"marginbook/server/internal/accounts"
	"marginbook/server/internal/apierror"
	"marginbook/server/internal/config"
	"marginbook/server/internal/live"
	"marginbook/server/internal/ratelimit"
	"marginbook/server/internal/records"
	"marginbook/server/internal/reportmail"
)

const (
	corsMaxAge       = 2 * time.Hour
	readinessTimeout = 2 * time.Second
)

// Pinger reports whether the database answers.
type Pinger interface {
	PingContext(ctx context.Context) error
}

// Dependencies are the services behind the routes.
type Dependencies struct {
	Accounts *accounts.Service
	Records  *records.Store
	Hub      *live.Hub
	// ReportMail is nil if the feature is off.
	ReportMail *reportmail.Service
	Database   Pinger
	Logger     *slog.Logger
	Now        func() time.Time
}

// handler implements api.ServerInterface.
type handler struct {
	Dependencies
	accountLimiter *ratelimit.Limiter[int64]
	ipLimiter      *ratelimit.Limiter[netip.Prefix]
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(config config.Config, dependencies Dependencies) (http.Handler, error) {
	h := &handler{
		Dependencies:   dependencies,
		accountLimiter: ratelimit.New[int64](config.AccountRateLimit, dependencies.Now),
		ipLimiter:      ratelimit.New[netip.Prefix](config.IPRateLimit, dependencies.Now),
	}
	router := gin.New()
	if err := router.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.SetHTMLTemplate(pageTemplate)
	router.Use(h.logRequest, writeErrors, recoverPanics(), disableCaching)
	if len(config.AllowedOrigins) > 0 {
		corsConfig := cors.Config{
			AllowOrigins:  config.AllowedOrigins,
			AllowWildcard: true,
			AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
			AllowHeaders:  []string{"Authorization", "Content-Type"},
			ExposeHeaders: []string{"Retry-After"},
			MaxAge:        corsMaxAge,
		}
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
		}
		router.Use(applyCORS(cors.New(corsConfig)))
	}
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apierror.New(api.ErrorCodeNotFound, "no route has this method and path"))
	})

	api.RegisterHandlersWithOptions(router.Group("", limitDuration, h.checkAccess), h, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			abortWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", err))
		},
	})
	return router, nil
}

func (h *handler) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

func (h *handler) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.Database.PingContext(ctx); err != nil {
		abortWithError(c, errors.Join(apierror.New(api.ErrorCodeUnavailable, "the database does not answer"), err))
		return
	}
	h.GetHealth(c)
}
