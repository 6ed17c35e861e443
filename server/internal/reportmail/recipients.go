package reportmail

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marginbook/server/api"
	"marginbook/server/internal/accounts"
	"marginbook/server/internal/apierror"
)

const (
	maxAddressBytes     = 254
	confirmLinkLifetime = 7 * 24 * time.Hour
)

var (
	errInvalidAddress = apierror.New(api.ErrorCodeInvalidAddress, "address is not a single email address")
	errNotConfirmed   = apierror.New(api.ErrorCodeRecipientNotConfirmed, "the address is not the account's confirmed recipient")
	errStopped        = apierror.New(api.ErrorCodeRecipientStopped, "the owner of the address has stopped these mails")
)

// SetRecipient selects the address that receives reports, and asks its owner to confirm if needed.
func (s *Service) SetRecipient(ctx context.Context, accountID int64, rawAddress string) error {
	address, err := normalizeAddress(rawAddress)
	if err != nil {
		return err
	}
	var selected recipient
	err = s.updateAccount(ctx, accountID, func(tx *gorm.DB, account accounts.Account) error {
		err := tx.Where(recipient{AccountID: accountID, Address: address}).
			Attrs(recipient{ID: uuid.New(), Status: api.RecipientStatusPending, ConfirmToken: rand.Text(), StopToken: rand.Text()}).
			FirstOrCreate(&selected).Error
		if err != nil || selected.IsSelected {
			return err
		}
		if err := s.deselectRecipient(tx, accountID); err != nil {
			return err
		}
		if err := tx.Model(&selected).Update("is_selected", true).Error; err != nil {
			return err
		}
		return s.requestConfirmation(tx, account, &selected)
	})
	if err == nil && selected.IsConfirmationDue {
		s.enqueueTask(ctx, confirmationTaskType, selected.ID)
	}
	return err
}

// ResendConfirmation mails the confirmation link to the selected address again.
func (s *Service) ResendConfirmation(ctx context.Context, accountID int64) error {
	var selected *recipient
	err := s.updateAccount(ctx, accountID, func(tx *gorm.DB, account accounts.Account) (err error) {
		selected, err = findSelectedRecipient(tx, accountID)
		switch {
		case err != nil:
			return err
		case selected == nil:
			return errNotConfirmed
		case selected.Status == api.RecipientStatusStopped:
			return errStopped
		}
		return s.requestConfirmation(tx, account, selected)
	})
	if err == nil && selected.IsConfirmationDue {
		s.enqueueTask(ctx, confirmationTaskType, selected.ID)
	}
	return err
}

// ClearRecipient turns report mail off for the account.
func (s *Service) ClearRecipient(ctx context.Context, accountID int64) error {
	return s.updateAccount(ctx, accountID, func(tx *gorm.DB, _ accounts.Account) error {
		return s.deselectRecipient(tx, accountID)
	})
}

// updateAccount runs update in a transaction under the account's row lock, which serializes the
// changes to its recipients, deliveries and quotas.
func (s *Service) updateAccount(ctx context.Context, accountID int64, update func(*gorm.DB, accounts.Account) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := accounts.Lock(tx, accountID)
		if err != nil {
			return err
		}
		return update(tx, account)
	})
}

// requestConfirmation marks a confirmation mail as due if target is still pending.
func (s *Service) requestConfirmation(tx *gorm.DB, account accounts.Account, target *recipient) error {
	if target.Status != api.RecipientStatusPending {
		return nil
	}
	if err := s.consumeQuota(tx, accountConfirmationQuota, account.DropboxAccountID); err != nil {
		return err
	}
	if err := s.consumeQuota(tx, addressConfirmationQuota, target.Address); err != nil {
		return err
	}
	return tx.Model(target).Updates(recipient{IsConfirmationDue: true, ConfirmExpiresAt: s.now().Add(confirmLinkLifetime)}).Error
}

func (s *Service) deselectRecipient(tx *gorm.DB, accountID int64) error {
	err := tx.Model(&recipient{}).Where("account_id = ? AND is_selected", accountID).
		Updates(map[string]any{"is_selected": false, "is_confirmation_due": false}).Error
	if err != nil {
		return fmt.Errorf("deselect recipient: %w", err)
	}
	return s.cancelDeliveries(tx.Where("account_id = ?", accountID))
}

// cancelDeliveries cancels the unfinished deliveries that query selects. Their tasks delete the files.
func (s *Service) cancelDeliveries(query *gorm.DB) error {
	return s.setDeliveryStatus(query.Where("status IN ?", unfinishedStatuses), api.DeliveryStatusCanceled)
}

func findSelectedRecipient(db *gorm.DB, accountID int64) (*recipient, error) {
	return findOne[recipient](db.Where("account_id = ? AND is_selected", accountID))
}

// normalizeAddress accepts only a bare address, so no user text reaches another part of a header.
func normalizeAddress(rawAddress string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(rawAddress))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressBytes {
		return "", errInvalidAddress
	}
	domain := address[strings.LastIndex(address, "@")+1:]
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidAddress
	}
	return address, nil
}
