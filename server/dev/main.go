// Command dev runs the server for development, with a local database, the fake Dropbox, and
// in-memory stand-ins for Redis, the bucket and SMTP.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"

	"marginbook/server/dev/localdb"
	"marginbook/server/dev/standins"
	"marginbook/server/internal/app"
	"marginbook/server/internal/config"
)

const parentCheckInterval = 200 * time.Millisecond

func main() {
	isTemporary := flag.Bool("temporary-database", false, "use a new database and drop it on exit")
	isVerbose := flag.Bool("verbose", false, "log every request")
	flag.Parse()

	gin.SetMode(gin.ReleaseMode)
	level := slog.LevelWarn
	if *isVerbose {
		level = slog.LevelInfo
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: level}))
	if err := run(*isTemporary, logger); err != nil {
		// The driver's connection errors span several lines.
		fmt.Fprintln(os.Stderr, "The sync server is not running:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run(isTemporary bool, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go cancelWhenOrphaned(cancel)

	if !isTemporary {
		if err := localdb.CreateIfMissing(ctx, localdb.GetURL()); err != nil {
			return err
		}
		return serve(ctx, localdb.GetURL(), logger)
	}
	database, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	return errors.Join(serve(ctx, database.URL, logger), database.Drop(context.WithoutCancel(ctx)))
}

// cancelWhenOrphaned stops the server after "go run" ends, which does not forward SIGTERM.
func cancelWhenOrphaned(cancel context.CancelFunc) {
	parentID := os.Getppid()
	for os.Getppid() == parentID {
		time.Sleep(parentCheckInterval)
	}
	cancel()
}

func serve(ctx context.Context, databaseURL string, logger *slog.Logger) error {
	services, err := standins.Start()
	if err != nil {
		return err
	}
	defer services.Close()

	mailboxListener, mailboxURL, err := listenOnLoopback("MAILBOX_PORT", "8025")
	if err != nil {
		return err
	}
	mailboxServer := &http.Server{Handler: services.Mailbox.NewWebHandler(), ReadHeaderTimeout: time.Minute}
	go func() { _ = mailboxServer.Serve(mailboxListener) }()
	defer mailboxServer.Close()

	listener, serverURL, err := listenOnLoopback("PORT", "8080")
	if err != nil {
		return err
	}
	dropboxURL := cmp.Or(os.Getenv("FAKE_CLOUD_URL"), "http://localhost:8090") + "/dropbox"
	environment := map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "4",
		"SESSION_SECRET":           "development-only-session-secret-0123456789",
		"PUBLIC_URL":               serverURL,
		"CORS_ALLOWED_ORIGINS":     "http://localhost:*,http://127.0.0.1:*",
		// Every simulated device has the same address.
		"IP_RATE_LIMIT":    "1000",
		"MAIL_RETRY_DELAY": "500ms",
		"DROPBOX_APP_KEY":  "dev-dropbox-app-key",
		"DROPBOX_API_URL":  dropboxURL + "/api",
		"DROPBOX_JWKS_URL": dropboxURL + "/.well-known/jwks",
		"DROPBOX_ISSUER":   dropboxURL,
	}
	maps.Copy(environment, services.GetEnvironment())
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	fmt.Printf("Sync server: %s  Mailbox: %s\n", serverURL, mailboxURL)
	return app.Run(ctx, app.Options{Config: settings, Listener: listener, Logger: logger, Now: time.Now})
}

// listenOnLoopback listens on the port in the variable portVariable and returns its base URL.
func listenOnLoopback(portVariable, defaultPort string) (net.Listener, string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:"+cmp.Or(os.Getenv(portVariable), defaultPort))
	if err != nil {
		return nil, "", fmt.Errorf("set %s to a free port: %w", portVariable, err)
	}
	return listener, fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port), nil
}
