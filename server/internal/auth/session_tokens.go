package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"

	"roundbook/server/internal/domain"
)

// SessionTokens signs and verifies the JWT of an auth session.
type SessionTokens struct {
	Secret []byte
	Now    func() time.Time
}

// SignToken returns a token that expires with session.
func (t SessionTokens) SignToken(session domain.AuthSession) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID,
		Subject:   session.UserID,
		IssuedAt:  jwt.NewNumericDate(t.Now()),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(t.Secret)
}

// VerifyToken returns the token's session id, or domain.ErrUnauthorized. It does not check revocation.
func (t SessionTokens) VerifyToken(token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return t.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(t.Now))
	if err != nil {
		return "", domain.ErrUnauthorized
	}
	return claims.ID, nil
}
