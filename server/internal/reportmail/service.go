// Package reportmail mails uploaded reports to addresses whose owners have confirmed them.
//
// PostgreSQL records what has to be done and asynq only schedules it: a periodic sweep enqueues
// whatever is outstanding, so an outage or data loss in Redis loses no mail.
package reportmail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"marginbook/server/api"
	"marginbook/server/internal/config"
	"marginbook/server/internal/mailer"
)

// FileStore holds report files until their delivery ends.
type FileStore interface {
	Put(ctx context.Context, key, content string) error
	Get(ctx context.Context, key string) ([]byte, error)
	Delete(ctx context.Context, key string) error
}

// Sender sends one mail. It returns mailer.ErrRejected if a retry is useless.
type Sender interface {
	Send(ctx context.Context, message mailer.Message) error
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB     *gorm.DB
	Files  FileStore
	Sender Sender
	Logger *slog.Logger
	Now    func() time.Time
}

// Service implements the report mail routes and their background jobs.
type Service struct {
	db     *gorm.DB
	files  FileStore
	sender Sender
	logger *slog.Logger
	now    func() time.Time
	config config.ReportMail
	redis  asynq.RedisConnOpt
	queue  *asynq.Client
}

// NewService returns a Service. It connects to Redis only on first use.
func NewService(config config.ReportMail, dependencies Dependencies) (*Service, error) {
	redis, err := asynq.ParseRedisURI(config.RedisURL)
	if err != nil {
		// The error of ParseRedisURI quotes the URL with its password.
		return nil, errors.New("REDIS_URL is not a Redis URL")
	}
	return &Service{
		db:     dependencies.DB,
		files:  dependencies.Files,
		sender: dependencies.Sender,
		logger: dependencies.Logger,
		now:    dependencies.Now,
		config: config,
		redis:  redis,
		queue:  asynq.NewClient(redis),
	}, nil
}

// Close closes the connections to Redis.
func (s *Service) Close() error {
	return s.queue.Close()
}

// GetStatus returns the account's recipient and latest deliveries.
func (s *Service) GetStatus(ctx context.Context, accountID int64) (api.ReportMail, error) {
	db := s.db.WithContext(ctx)
	status := api.ReportMail{IsAvailable: true, MaxReportBytes: MaxReportBytes}

	selected, err := findSelectedRecipient(db, accountID)
	if err != nil {
		return api.ReportMail{}, err
	}
	if selected != nil {
		status.Recipient = new(selected.toAPI())
	}

	deliveries := db.Where("account_id = ?", accountID).Order("created_at DESC").Session(&gorm.Session{})
	last, err := findOne[delivery](deliveries.Preload("Recipient"))
	if err != nil {
		return api.ReportMail{}, err
	}
	if last != nil {
		status.LastDelivery = new(last.toAPI())
	}

	lastAutomatic, err := findOne[delivery](deliveries.Where("trigger = ?", api.ReportTriggerAutomatic))
	if err != nil {
		return api.ReportMail{}, err
	}
	if lastAutomatic != nil {
		status.LastAutomaticMonth = &lastAutomatic.Month
	}
	return status, nil
}

// findOne returns the first row of query, or nil if there is none.
func findOne[Model any](query *gorm.DB) (*Model, error) {
	var row Model
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read %T: %w", row, err)
	}
	return &row, nil
}
