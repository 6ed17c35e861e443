package accounts

import (
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"marginbook/server/api"
)

const accessTokenLifetime = time.Hour

// Claims are the contents of an access token.
type Claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	AccountID int64     `json:"aid"`
}

// ParseAccessToken checks the token's signature and expiry. Authenticate checks its session.
func (s *Service) ParseAccessToken(accessToken string) (Claims, error) {
	var claims Claims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return Claims{}, errInvalidAccessToken
	}
	return claims, nil
}

func (s *Service) issueTokens(session session, refreshToken string) (api.Session, error) {
	claims := Claims{SessionID: session.ID, AccountID: *session.AccountID}
	claims.ExpiresAt = jwt.NewNumericDate(s.now().Add(accessTokenLifetime))
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign access token: %w", err)
	}
	return api.Session{
		AccessToken:      accessToken,
		ExpiresInSeconds: int(accessTokenLifetime.Seconds()),
		RefreshToken:     refreshToken,
	}, nil
}

func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
