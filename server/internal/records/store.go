// Package records merges pushed records and serves them by revision.
//
// Each stored version has a revision that is unique within its account. Revisions are assigned
// under the account's row lock, so they become visible in order and a pull never skips one.
package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marginbook/server/internal/accounts"
)

// MaxBatchSize is the most records in a push and in a page.
const MaxBatchSize = 5000

// Cursor is a device's position in the history of an account.
type Cursor struct {
	// Epoch is empty if the device did not send one.
	Epoch    string
	Revision int64
}

func (c Cursor) isInEpoch(account accounts.Account) bool {
	return c.Epoch == "" || c.Epoch == account.Epoch
}

// isAhead reports whether the device has seen revisions that the database no longer has.
func (c Cursor) isAhead(account accounts.Account) bool {
	return c.isInEpoch(account) && c.Revision > account.Revision
}

// Store reads and writes the records of accounts.
type Store struct {
	db       *gorm.DB
	notifier accounts.Notifier
}

// NewStore returns a Store that announces changes to notifier.
func NewStore(db *gorm.DB, notifier accounts.Notifier) *Store {
	return &Store{db: db, notifier: notifier}
}

// replaceEpoch starts a new epoch, which makes every device send its records again. Of concurrent
// calls with the same stale account, only the first changes it.
func (s *Store) replaceEpoch(ctx context.Context, stale accounts.Account) (accounts.Account, error) {
	var account accounts.Account
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		account, err = accounts.Lock(tx, stale.ID)
		if err != nil || account.Epoch != stale.Epoch {
			return err
		}
		account.Epoch = uuid.NewString()
		return tx.Model(&account).Update("epoch", account.Epoch).Error
	})
	if err != nil {
		return accounts.Account{}, fmt.Errorf("replace epoch: %w", err)
	}
	s.notifier.Notify(ctx, account.ID)
	return account, nil
}
