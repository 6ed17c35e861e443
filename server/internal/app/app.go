// Package app assembles and runs the server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"marginbook/server/internal/accounts"
	"marginbook/server/internal/bucket"
	"marginbook/server/internal/config"
	"marginbook/server/internal/database"
	"marginbook/server/internal/dropbox"
	"marginbook/server/internal/httpapi"
	"marginbook/server/internal/live"
	"marginbook/server/internal/mailer"
	"marginbook/server/internal/records"
	"marginbook/server/internal/reportmail"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = 2 * httpapi.RequestTimeout
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Options are what an entry point hands to Run.
type Options struct {
	Config   config.Config
	Listener net.Listener
	Logger   *slog.Logger
	Now      func() time.Time
}

// Run migrates the database and serves until ctx ends, then lets requests and tasks finish.
func Run(ctx context.Context, options Options) error {
	settings, logger := options.Config, options.Logger
	defer options.Listener.Close()

	connectionConfig, err := database.ParseURL(settings.DatabaseURL)
	if err != nil {
		return err
	}
	db, pool, err := database.Open(ctx, connectionConfig, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer pool.Close()

	var reportMail *reportmail.Service
	if settings.ReportMail.IsEnabled() {
		if reportMail, err = newReportMail(db, options); err != nil {
			return err
		}
		defer reportMail.Close()
	}

	hub := live.NewHub()
	notifier := live.NewNotifier(db, logger)
	verifier := dropbox.NewVerifier(settings.Dropbox, options.Now)
	router, err := httpapi.NewRouter(settings, httpapi.Dependencies{
		Accounts:   accounts.NewService(db, verifier, notifier, settings.SessionSecret, options.Now),
		Records:    records.NewStore(db, notifier),
		Hub:        hub,
		ReportMail: reportMail,
		Database:   pool,
		Logger:     logger,
		Now:        options.Now,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		hub.Listen(ctx, connectionConfig, logger)
		hub.Close()
		return nil
	})
	if reportMail != nil {
		group.Go(func() error { return reportMail.RunWorker(ctx) })
	}
	group.Go(func() error { return serveHTTP(ctx, options.Listener, router, logger) })
	logger.InfoContext(ctx, "server started", "address", options.Listener.Addr().String(), "report_mail", reportMail != nil)
	return group.Wait()
}

func newReportMail(db *gorm.DB, options Options) (*reportmail.Service, error) {
	settings := options.Config.ReportMail
	sender, err := mailer.New(settings.SMTPURL, settings.From)
	if err != nil {
		return nil, err
	}
	return reportmail.NewService(settings, reportmail.Dependencies{
		DB:     db,
		Files:  bucket.New(settings.Bucket),
		Sender: sender,
		Logger: options.Logger,
		Now:    options.Now,
	})
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("wait for requests: %w", err), server.Close())
	}
	return nil
}
