package reportmail

import (
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

const quotaWindow = 24 * time.Hour

// quota limits the number of uses by one subject within quotaWindow.
type quota struct {
	name  string
	limit int
	code  api.ErrorCode
}

var (
	accountReportQuota       = quota{"reports per account", 10, api.ErrorCodeReportLimitReached}
	accountConfirmationQuota = quota{"confirmation mails per account", 5, api.ErrorCodeConfirmationLimitReached}
	addressConfirmationQuota = quota{"confirmation mails per address", 10, api.ErrorCodeConfirmationLimitReached}
)

type quotaUsage struct {
	KeyHash   []byte
	CreatedAt time.Time
}

func (q quota) hashKey(subject string) []byte {
	hash := sha256.Sum256([]byte(q.name + ":" + subject))
	return hash[:]
}

// checkQuota returns an error with the quota's code if subject has used it up.
func (s *Service) checkQuota(db *gorm.DB, quota quota, subject string) error {
	var usages []quotaUsage
	err := db.Order("created_at").
		Find(&usages, "key_hash = ? AND created_at > ?", quota.hashKey(subject), s.now().Add(-quotaWindow)).Error
	if err != nil {
		return fmt.Errorf("read quota %q: %w", quota.name, err)
	}
	if len(usages) < quota.limit {
		return nil
	}
	return &apierror.Error{
		Code:       quota.code,
		Message:    fmt.Sprintf("the limit is %d %s in 24 hours", quota.limit, quota.name),
		RetryAfter: usages[0].CreatedAt.Add(quotaWindow).Sub(s.now()),
	}
}

// consumeQuota records one use in the transaction tx, or returns the error of checkQuota.
func (s *Service) consumeQuota(tx *gorm.DB, quota quota, subject string) error {
	// An address quota spans accounts, so the account's row lock does not cover it.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", quota.name+subject).Error; err != nil {
		return fmt.Errorf("lock quota %q: %w", quota.name, err)
	}
	if err := s.checkQuota(tx, quota, subject); err != nil {
		return err
	}
	return tx.Create(&quotaUsage{KeyHash: quota.hashKey(subject), CreatedAt: s.now()}).Error
}
