package reportmail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marginbook/server/api"
	"marginbook/server/internal/mailer"
)

// retryWindow is how long after its request a mail is still attempted.
const retryWindow = 24 * time.Hour

// sendConfirmation runs a confirmation task. An error makes asynq retry it.
func (s *Service) sendConfirmation(ctx context.Context, recipientID uuid.UUID) error {
	target, err := findOne[recipient](s.db.WithContext(ctx).Where("id = ? AND is_confirmation_due", recipientID))
	if err != nil || target == nil {
		return err
	}
	if err := s.sender.Send(ctx, s.buildConfirmationMessage(*target)); err != nil {
		requestedAt := target.ConfirmExpiresAt.Add(-confirmLinkLifetime)
		if s.canRetry(err, requestedAt) {
			return err
		}
		s.logger.ErrorContext(ctx, "confirmation mail failed", "recipient_id", recipientID, "error", err)
	}
	return s.db.WithContext(context.WithoutCancel(ctx)).Model(target).Update("is_confirmation_due", false).Error
}

// deliverReport runs a report task: it mails the report if it is still due, then deletes its file.
// An error makes asynq retry it.
func (s *Service) deliverReport(ctx context.Context, deliveryID uuid.UUID) error {
	report, err := findOne[delivery](s.db.WithContext(ctx).Preload("Recipient").Where("id = ?", deliveryID))
	if err != nil {
		return err
	}
	if report != nil && slices.Contains(unfinishedStatuses, report.Status) {
		if err := s.attemptDelivery(ctx, *report); err != nil {
			return err
		}
	}
	return s.deleteFile(ctx, deliveryID)
}

// attemptDelivery stores the outcome of one attempt, and returns nil if no other is needed.
func (s *Service) attemptDelivery(ctx context.Context, report delivery) error {
	sendErr := s.sendReport(ctx, report)
	// The outcome is stored even during shutdown, or a sent report would be sent again.
	query := s.db.WithContext(context.WithoutCancel(ctx)).Where("id = ?", report.ID)
	switch {
	case sendErr == nil:
		return s.setDeliveryStatus(query, api.DeliveryStatusSent)
	case s.canRetry(sendErr, report.CreatedAt):
		query = query.Where("status = ?", api.DeliveryStatusQueued)
		return errors.Join(sendErr, s.setDeliveryStatus(query, api.DeliveryStatusRetrying))
	default:
		s.logger.ErrorContext(ctx, "report mail failed", "delivery_id", report.ID, "error", sendErr)
		return s.setDeliveryStatus(query.Where("status IN ?", unfinishedStatuses), api.DeliveryStatusFailed)
	}
}

func (s *Service) sendReport(ctx context.Context, report delivery) error {
	content, err := s.files.Get(ctx, formatObjectKey(report.ID))
	if err != nil {
		return err
	}
	message, err := s.buildReportMessage(report, content)
	if err != nil {
		return err
	}
	return s.sender.Send(ctx, message)
}

func (s *Service) canRetry(sendErr error, requestedAt time.Time) bool {
	return !errors.Is(sendErr, mailer.ErrRejected) && s.now().Sub(requestedAt) < retryWindow
}

func (s *Service) setDeliveryStatus(query *gorm.DB, status api.DeliveryStatus) error {
	if err := query.Model(&delivery{}).Updates(delivery{Status: status, UpdatedAt: s.now()}).Error; err != nil {
		return fmt.Errorf("set delivery status to %s: %w", status, err)
	}
	return nil
}
