package domain

import "time"

// Lifetimes and limits of sign-in credentials.
const (
	SignInLinkLifetime  = 15 * time.Minute
	AuthSessionLifetime = 90 * 24 * time.Hour
	MaxCodeAttempts     = 5
)

// Sign-in failures.
var (
	ErrUnauthorized    = NewError(KindUnauthorized, "unauthorized", "session token is missing, invalid, expired or revoked")
	ErrLinkInvalid     = NewError(KindUnauthorized, "link_invalid", "linkToken is unknown")
	ErrLinkExpired     = NewError(KindUnauthorized, "link_expired", "sign-in link is older than %s", SignInLinkLifetime)
	ErrLinkUsed        = NewError(KindUnauthorized, "link_used", "sign-in link was already redeemed")
	ErrCodeInvalid     = NewError(KindUnauthorized, "code_invalid", "verificationCode does not match")
	ErrCodeLocked      = NewError(KindUnauthorized, "code_locked", "verificationCode is locked after %d attempts", MaxCodeAttempts)
	ErrIdentityInvalid = NewError(KindUnauthorized, "identity_invalid", "identityToken failed verification")
	ErrEmailUnverified = NewError(KindUnauthorized, "email_unverified", "identityToken has no verified e-mail address")
)

// SignInLink is an e-mailed token and code. Only their hashes are stored.
type SignInLink struct {
	TokenHash    []byte    `db:"token_hash"`
	CodeHash     []byte    `db:"code_hash"`
	Email        string    `db:"email"`
	AttemptCount int       `db:"attempt_count"`
	IsUsed       bool      `db:"is_used"`
	ExpiresAt    time.Time `db:"expires_at"`
}

// CheckRedeemable returns ErrLinkUsed, ErrLinkExpired or nil.
func (l SignInLink) CheckRedeemable(now time.Time) error {
	if l.IsUsed {
		return ErrLinkUsed
	}
	if !now.Before(l.ExpiresAt) {
		return ErrLinkExpired
	}
	return nil
}

// AuthSession is one signed-in device. Deleting it revokes its tokens.
type AuthSession struct {
	ID        string    `db:"id"`
	UserID    string    `db:"user_id"`
	ExpiresAt time.Time `db:"expires_at"`
}

// PlatformIdentity holds the verified claims of an Apple or Google identity token.
type PlatformIdentity struct {
	Provider        string
	Subject         string
	Email           string
	IsEmailVerified bool
}
