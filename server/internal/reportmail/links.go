package reportmail

import (
	"context"
	"errors"
	"regexp"

	"gorm.io/gorm"

	"marginbook/server/api"
	"marginbook/server/internal/accounts"
)

// ErrUnknownLink means that a link's token is wrong or expired, or that its account is deleted.
var ErrUnknownLink = errors.New("the link is unknown or expired")

// tokenPattern matches the output of rand.Text.
var tokenPattern = regexp.MustCompile(`^[A-Z2-7]+$`)

// FindByConfirmToken returns the recipient of a confirmation link and changes nothing.
func (s *Service) FindByConfirmToken(ctx context.Context, token string) (api.Recipient, error) {
	found, err := s.findConfirmLink(ctx, token)
	return found.toAPI(), err
}

// FindByStopToken returns the recipient of a stop link and changes nothing.
func (s *Service) FindByStopToken(ctx context.Context, token string) (api.Recipient, error) {
	found, err := s.findStopLink(ctx, token)
	return found.toAPI(), err
}

// Confirm lets a pending recipient receive reports. It does not undo a stop.
func (s *Service) Confirm(ctx context.Context, token string) (api.Recipient, error) {
	found, err := s.findConfirmLink(ctx, token)
	if err != nil {
		return api.Recipient{}, err
	}
	return s.changeStatus(ctx, found, api.RecipientStatusPending, api.RecipientStatusConfirmed)
}

// Stop ends all mail from the account to the recipient, including reports that are waiting.
func (s *Service) Stop(ctx context.Context, token string) (api.Recipient, error) {
	found, err := s.findStopLink(ctx, token)
	if err != nil {
		return api.Recipient{}, err
	}
	return s.changeStatus(ctx, found, api.RecipientStatusConfirmed, api.RecipientStatusStopped)
}

// Resume undoes Stop, with the same token.
func (s *Service) Resume(ctx context.Context, token string) (api.Recipient, error) {
	found, err := s.findStopLink(ctx, token)
	if err != nil {
		return api.Recipient{}, err
	}
	return s.changeStatus(ctx, found, api.RecipientStatusStopped, api.RecipientStatusConfirmed)
}

func (s *Service) findConfirmLink(ctx context.Context, token string) (recipient, error) {
	found, err := s.findLink(ctx, "confirm_token = ?", token)
	if err == nil && found.Status == api.RecipientStatusPending && s.now().After(found.ConfirmExpiresAt) {
		return recipient{}, ErrUnknownLink
	}
	return found, err
}

func (s *Service) findStopLink(ctx context.Context, token string) (recipient, error) {
	return s.findLink(ctx, "stop_token = ?", token)
}

func (s *Service) findLink(ctx context.Context, condition, token string) (recipient, error) {
	if !tokenPattern.MatchString(token) {
		return recipient{}, ErrUnknownLink
	}
	found, err := findOne[recipient](s.db.WithContext(ctx).Where(condition, token))
	if err != nil {
		return recipient{}, err
	}
	if found == nil {
		return recipient{}, ErrUnknownLink
	}
	return *found, nil
}

// changeStatus moves target to the status to if it has the status from, and returns its state.
func (s *Service) changeStatus(ctx context.Context, target recipient, from, to api.RecipientStatus) (api.Recipient, error) {
	err := s.updateAccount(ctx, target.AccountID, func(tx *gorm.DB, _ accounts.Account) error {
		if err := tx.Take(&target).Error; err != nil || target.Status != from {
			return err
		}
		if err := tx.Model(&target).Updates(map[string]any{"status": to, "is_confirmation_due": false}).Error; err != nil {
			return err
		}
		if to == api.RecipientStatusStopped {
			return s.cancelDeliveries(tx.Where("recipient_id = ?", target.ID))
		}
		return nil
	})
	return target.toAPI(), err
}
