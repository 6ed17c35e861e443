package live

import (
	"context"
	"log/slog"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	channelName    = "account_changes"
	notifyTimeout  = 2 * time.Second
	reconnectDelay = time.Second
)

// Notifier publishes account changes through PostgreSQL's NOTIFY.
type Notifier struct {
	db     *gorm.DB
	logger *slog.Logger
}

// NewNotifier returns a Notifier on db.
func NewNotifier(db *gorm.DB, logger *slog.Logger) *Notifier {
	return &Notifier{db: db, logger: logger}
}

// Notify announces a committed change. It runs outside the change's transaction, because NOTIFY
// takes a global lock that would serialize the commits of all accounts. The WebSocket heartbeat
// makes up for a lost notification.
func (n *Notifier) Notify(ctx context.Context, accountID int64) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), notifyTimeout)
	defer cancel()
	err := n.db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", channelName, strconv.FormatInt(accountID, 10)).Error
	if err != nil {
		n.logger.WarnContext(ctx, "notification failed", "account_id", accountID, "error", err)
	}
}

// Listen forwards the notifications of all instances to the hub's subscribers until ctx ends. It
// reconnects when the connection fails.
func (h *Hub) Listen(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) {
	for {
		err := h.forwardNotifications(ctx, config)
		if ctx.Err() != nil {
			return
		}
		logger.WarnContext(ctx, "notification listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) forwardNotifications(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	// Notifications that were sent while there was no listener are lost.
	h.signalAllAccounts()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		if accountID, err := strconv.ParseInt(notification.Payload, 10, 64); err == nil {
			h.signalAccount(accountID)
		}
	}
}
