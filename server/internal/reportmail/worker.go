package reportmail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	confirmationTaskType = "mail:confirmation"
	reportTaskType       = "mail:report"

	workerConcurrency = 4
	enqueueTimeout    = 2 * time.Second
	taskTimeout       = 5 * time.Minute
	maxRetryDelay     = 30 * time.Minute
	maxPollInterval   = time.Second
	// maxRetryCount outlasts retryWindow, so the handlers decide when a mail has failed.
	maxRetryCount = 1000
	// maxUploadTime is the age from which a file without a delivery is abandoned.
	maxUploadTime = 5 * time.Minute
)

// RunWorker processes mail tasks until ctx ends, then waits briefly for those in progress.
func (s *Service) RunWorker(ctx context.Context) error {
	pollInterval := min(s.config.RetryDelay, maxPollInterval)
	server := asynq.NewServer(s.redis, asynq.Config{
		Concurrency:              workerConcurrency,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: pollInterval,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return calculateRetryDelay(s.config.RetryDelay, retryCount)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			s.logger.WarnContext(ctx, "task failed", "type", task.Type(), "id", string(task.Payload()), "error", err)
		}),
		Logger:   asynqLogger{s.logger},
		LogLevel: asynq.WarnLevel,
	})
	mux := asynq.NewServeMux()
	mux.Handle(confirmationTaskType, newTaskHandler(s.sendConfirmation))
	mux.Handle(reportTaskType, newTaskHandler(s.deliverReport))
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start mail worker: %w", err)
	}
	defer server.Shutdown()

	for {
		if err := s.sweepOutstandingWork(ctx); err != nil && ctx.Err() == nil {
			s.logger.WarnContext(ctx, "mail sweep failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(s.config.RetryDelay):
		}
	}
}

// sweepOutstandingWork enqueues the tasks that Redis may lack, and deletes expired quota usages.
func (s *Service) sweepOutstandingWork(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var recipientIDs, deliveryIDs []uuid.UUID
	err := errors.Join(
		db.Model(&recipient{}).Where("is_confirmation_due").Pluck("id", &recipientIDs).Error,
		db.Model(&reportFile{}).
			Where("created_at < ?", s.now().Add(-maxUploadTime)).
			Or("EXISTS (SELECT FROM deliveries WHERE deliveries.id = report_files.delivery_id)").
			Pluck("delivery_id", &deliveryIDs).Error,
		db.Delete(&quotaUsage{}, "created_at <= ?", s.now().Add(-quotaWindow)).Error,
	)
	for _, id := range recipientIDs {
		s.enqueueTask(ctx, confirmationTaskType, id)
	}
	for _, id := range deliveryIDs {
		s.enqueueTask(ctx, reportTaskType, id)
	}
	return err
}

// enqueueTask enqueues a task unless Redis already has it. It only logs a failure, since the next
// sweep tries again.
func (s *Service) enqueueTask(ctx context.Context, taskType string, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := s.queue.EnqueueContext(ctx, asynq.NewTask(taskType, []byte(id.String())),
		asynq.TaskID(id.String()), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		s.logger.WarnContext(ctx, "enqueue failed", "type", taskType, "id", id, "error", err)
	}
}

func newTaskHandler(handle func(context.Context, uuid.UUID) error) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return errors.Join(err, asynq.SkipRetry)
		}
		return handle(ctx, id)
	}
}

// calculateRetryDelay doubles initialDelay for each earlier retry, up to maxRetryDelay.
func calculateRetryDelay(initialDelay time.Duration, retryCount int) time.Duration {
	delay := initialDelay
	for range retryCount {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}
