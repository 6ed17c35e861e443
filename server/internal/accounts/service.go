package accounts

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"marginbook/server/api"
)

const sessionLifetime = 180 * 24 * time.Hour

type session struct {
	ID uuid.UUID
	// AccountID is nil once the account is deleted.
	AccountID        *int64
	RefreshTokenHash []byte
	ExpiresAt        time.Time
}

// CredentialVerifier proves that a sign-in comes from the Dropbox account that it names.
type CredentialVerifier interface {
	Verify(ctx context.Context, credentials api.SignInRequest) error
}

// Notifier makes the WebSockets of an account check their session and revision.
type Notifier interface {
	Notify(ctx context.Context, accountID int64)
}

// Service creates, renews and ends sessions.
type Service struct {
	db       *gorm.DB
	verifier CredentialVerifier
	notifier Notifier
	secret   []byte
	now      func() time.Time
}

// NewService returns a Service that signs access tokens with secret.
func NewService(db *gorm.DB, verifier CredentialVerifier, notifier Notifier, secret string, now func() time.Time) *Service {
	return &Service{db: db, verifier: verifier, notifier: notifier, secret: []byte(secret), now: now}
}

// SignIn verifies credentials and starts a session, creating the account if it is new.
func (s *Service) SignIn(ctx context.Context, credentials api.SignInRequest) (api.Session, error) {
	if err := s.verifier.Verify(ctx, credentials); err != nil {
		return api.Session{}, err
	}
	refreshToken := rand.Text()
	created := session{
		ID:               uuid.New(),
		RefreshTokenHash: hashRefreshToken(refreshToken),
		ExpiresAt:        s.now().Add(sessionLifetime),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The update changes nothing, but unlike DO NOTHING it locks and returns an existing row.
		account := Account{DropboxAccountID: credentials.AccountID}
		err := tx.Select("DropboxAccountID").Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "dropbox_account_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"dropbox_account_id"}),
		}).Create(&account).Error
		if err != nil {
			return err
		}
		if err := tx.Delete(&session{}, "account_id = ? AND expires_at <= ?", account.ID, s.now()).Error; err != nil {
			return err
		}
		created.AccountID = &account.ID
		return tx.Create(&created).Error
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueTokens(created, refreshToken)
}

// Renew extends the session and issues a new access token. The refresh token does not rotate, so a
// client that loses the reply can repeat the call.
func (s *Service) Renew(ctx context.Context, refreshToken string) (api.Session, error) {
	db := s.db.WithContext(ctx)
	var current session
	err := db.Take(&current, "refresh_token_hash = ?", hashRefreshToken(refreshToken)).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return api.Session{}, errSessionEnded
	case err != nil:
		return api.Session{}, fmt.Errorf("read session: %w", err)
	case current.AccountID == nil:
		return api.Session{}, errAccountDeleted
	case !current.ExpiresAt.After(s.now()):
		return api.Session{}, errSessionEnded
	}
	if err := db.Model(&current).Update("expires_at", s.now().Add(sessionLifetime)).Error; err != nil {
		return api.Session{}, fmt.Errorf("extend session: %w", err)
	}
	return s.issueTokens(current, refreshToken)
}

// Revoke ends the session of refreshToken, if there is one.
func (s *Service) Revoke(ctx context.Context, refreshToken string) error {
	var revoked session
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}).
		Delete(&revoked, "refresh_token_hash = ?", hashRefreshToken(refreshToken)).Error
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	if revoked.AccountID != nil {
		s.notifier.Notify(ctx, *revoked.AccountID)
	}
	return nil
}

// Authenticate returns the current state of the account of a live session.
func (s *Service) Authenticate(ctx context.Context, claims Claims) (Account, error) {
	var account Account
	result := s.db.WithContext(ctx).Raw(`
		SELECT accounts.id, accounts.dropbox_account_id, accounts.epoch, accounts.revision
		FROM sessions LEFT JOIN accounts ON accounts.id = sessions.account_id
		WHERE sessions.id = ?`, claims.SessionID).Find(&account)
	switch {
	case result.Error != nil:
		return Account{}, fmt.Errorf("read session: %w", result.Error)
	case result.RowsAffected == 0:
		return Account{}, errSessionEnded
	case account.ID == 0:
		return Account{}, errAccountDeleted
	}
	return account, nil
}

// DeleteAccount deletes the account with its records and, through foreign keys, its other rows.
func (s *Service) DeleteAccount(ctx context.Context, accountID int64) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The account goes first: that waits for a push in progress and fails any later one.
		if err := tx.Delete(&Account{}, accountID).Error; err != nil {
			return err
		}
		return tx.Exec("DELETE FROM records WHERE account_id = ?", accountID).Error
	})
	if err != nil {
		return fmt.Errorf("delete account %d: %w", accountID, err)
	}
	s.notifier.Notify(ctx, accountID)
	return nil
}
