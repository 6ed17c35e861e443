// Package accounts manages accounts and the sessions of their devices.
package accounts

import (
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

var (
	errAccountDeleted     = apierror.New(api.ErrorCodeAccountDeleted, "the account's data was deleted")
	errSessionEnded       = apierror.New(api.ErrorCodeReconnectRequired, "the session is revoked, expired or unknown")
	errInvalidAccessToken = apierror.New(api.ErrorCodeRenewalRequired, "the access token is missing, expired or invalid")
)

// Account is one Dropbox account with the head of its sync history.
type Account struct {
	ID               int64
	DropboxAccountID string
	Epoch            string
	Revision         int64
}

// Lock reads the account and holds its row lock until the transaction tx ends.
func Lock(tx *gorm.DB, accountID int64) (Account, error) {
	var account Account
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&account, accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, errAccountDeleted
	}
	if err != nil {
		return Account{}, fmt.Errorf("lock account %d: %w", accountID, err)
	}
	return account, nil
}
