package reportmail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marginbook/server/api"
	"marginbook/server/internal/accounts"
	"marginbook/server/internal/apierror"
)

// MaxReportBytes is the size limit of a report file.
const MaxReportBytes = 10 << 20

const (
	maxRequestIDBytes = 64
	monthLayout       = "2006-01"
)

var errBucketUnavailable = apierror.New(api.ErrorCodeUnavailable, "the report cannot be stored now")

// QueueReport stores the report and queues its delivery. If the request repeats an earlier one, it
// returns that delivery with isNew false.
func (s *Service) QueueReport(ctx context.Context, account accounts.Account, request api.ReportRequest) (_ api.Delivery, isNew bool, err error) {
	if err := validateReport(request); err != nil {
		return api.Delivery{}, false, err
	}
	deliveryID := uuid.New()
	// The first check avoids a useless upload. The second is decisive, under the account's lock.
	planned, err := s.planDelivery(s.db.WithContext(ctx), deliveryID, account, request)
	if err != nil || planned.ID != deliveryID {
		return planned.toAPI(), false, err
	}

	if err := s.storeFile(ctx, deliveryID, account.ID, request.Content); err != nil {
		return api.Delivery{}, false, err
	}
	// If no delivery is created below, the task only deletes the file.
	defer s.enqueueTask(ctx, reportTaskType, deliveryID)

	err = s.updateAccount(ctx, account.ID, func(tx *gorm.DB, account accounts.Account) (err error) {
		planned, err = s.planDelivery(tx, deliveryID, account, request)
		if err != nil || planned.ID != deliveryID {
			return err
		}
		if err := s.consumeQuota(tx, accountReportQuota, account.DropboxAccountID); err != nil {
			return err
		}
		return tx.Omit("Recipient").Create(&planned).Error
	})
	return planned.toAPI(), planned.ID == deliveryID, err
}

// DeleteFiles deletes the stored reports of a deleted account. If it fails, their tasks do it later.
func (s *Service) DeleteFiles(ctx context.Context, accountID int64) error {
	var files []reportFile
	if err := s.db.WithContext(ctx).Find(&files, "account_id = ?", accountID).Error; err != nil {
		return fmt.Errorf("list report files: %w", err)
	}
	for _, file := range files {
		if err := s.deleteFile(ctx, file.DeliveryID); err != nil {
			return err
		}
	}
	return nil
}

// planDelivery returns the delivery that request repeats, or else an unsaved one with deliveryID.
func (s *Service) planDelivery(db *gorm.DB, deliveryID uuid.UUID, account accounts.Account, request api.ReportRequest) (delivery, error) {
	repeatCondition := db.Where("request_id = ?", request.RequestID)
	if request.Trigger == api.ReportTriggerAutomatic {
		repeatCondition = repeatCondition.Or("trigger = ? AND month = ?", request.Trigger, request.Month)
	}
	earlier, err := findOne[delivery](db.Preload("Recipient").Where("account_id = ?", account.ID).Where(repeatCondition))
	if err != nil {
		return delivery{}, err
	}
	if earlier != nil {
		return *earlier, nil
	}

	selected, err := findConfirmedRecipient(db, account.ID, request.Address)
	if err != nil {
		return delivery{}, err
	}
	if err := s.checkQuota(db, accountReportQuota, account.DropboxAccountID); err != nil {
		return delivery{}, err
	}
	now := s.now()
	return delivery{
		ID:          deliveryID,
		AccountID:   account.ID,
		RecipientID: selected.ID,
		Recipient:   *selected,
		Month:       request.Month,
		Format:      request.Format,
		Trigger:     request.Trigger,
		Status:      api.DeliveryStatusQueued,
		RequestID:   request.RequestID,
		CreatedAt:   now,
		UpdatedAt:   now,
	}, nil
}

func findConfirmedRecipient(db *gorm.DB, accountID int64, rawAddress string) (*recipient, error) {
	address, err := normalizeAddress(rawAddress)
	if err != nil {
		return nil, err
	}
	selected, err := findSelectedRecipient(db, accountID)
	switch {
	case err != nil:
		return nil, err
	case selected == nil || selected.Address != address || selected.Status == api.RecipientStatusPending:
		return nil, errNotConfirmed
	case selected.Status == api.RecipientStatusStopped:
		return nil, errStopped
	}
	return selected, nil
}

// storeFile records the file before the upload, so that the sweep finds it after a crash.
func (s *Service) storeFile(ctx context.Context, deliveryID uuid.UUID, accountID int64, content string) error {
	file := reportFile{DeliveryID: deliveryID, AccountID: accountID, CreatedAt: s.now()}
	if err := s.db.WithContext(ctx).Create(&file).Error; err != nil {
		return fmt.Errorf("record report file: %w", err)
	}
	if err := s.files.Put(ctx, formatObjectKey(deliveryID), content); err != nil {
		return errors.Join(errBucketUnavailable, err)
	}
	return nil
}

func (s *Service) deleteFile(ctx context.Context, deliveryID uuid.UUID) error {
	if err := s.files.Delete(ctx, formatObjectKey(deliveryID)); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Delete(&reportFile{DeliveryID: deliveryID}).Error
}

func validateReport(request api.ReportRequest) error {
	_, monthErr := time.Parse(monthLayout, request.Month)
	requestID := request.RequestID
	switch {
	case len(request.Content) > MaxReportBytes:
		return apierror.New(api.ErrorCodeReportTooLarge, "content has %d bytes; the limit is %d", len(request.Content), MaxReportBytes)
	case request.Content == "":
		return apierror.New(api.ErrorCodeInvalidRequest, "content must not be empty")
	case monthErr != nil:
		return apierror.New(api.ErrorCodeInvalidRequest, "month must have the format YYYY-MM")
	case !request.Format.Valid():
		return apierror.New(api.ErrorCodeInvalidRequest, "format must be csv, html or xml")
	case !request.Trigger.Valid():
		return apierror.New(api.ErrorCodeInvalidRequest, "trigger must be automatic or manual")
	case requestID != nil && (*requestID == "" || len(*requestID) > maxRequestIDBytes || strings.ContainsRune(*requestID, 0)):
		return apierror.New(api.ErrorCodeInvalidRequest, "requestId must have 1 to %d bytes and no U+0000", maxRequestIDBytes)
	}
	return nil
}
