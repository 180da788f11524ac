package domain

import (
	"net/mail"
	"strings"
	"time"
)

const maxEmailBytes = 254

// ErrUserNotFound means that no user has the given id or e-mail address.
var ErrUserNotFound = NewError(KindNotFound, "user_not_found", "user does not exist")

// Account is the part of a user that the server owns. The profile is a synced record.
type Account struct {
	ID           string        `json:"id" db:"id"`
	Email        string        `json:"email" db:"email"`
	CreatedAt    time.Time     `json:"createdAt" db:"created_at"`
	Tier         Tier          `json:"tier" db:"-"`
	Subscription *Subscription `json:"subscription" db:"-"`
}

// NormalizeEmail trims and lowercases input, and rejects anything but one bare address.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", NewError(KindInvalid, "invalid_email", "email must be one address of at most %d bytes", maxEmailBytes)
	}
	return email, nil
}
