package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// ResolvePlatformIdentity returns the user of a known identity. A new identity
// joins or creates a user only through a verified e-mail address.
func (s *Store) ResolvePlatformIdentity(ctx context.Context, identity domain.PlatformIdentity) (userID string, err error) {
	err = s.db.GetContext(ctx, &userID, `
		SELECT user_id FROM platform_identities WHERE provider = ? AND subject = ?`, identity.Provider, identity.Subject)
	if !errors.Is(err, sql.ErrNoRows) {
		return userID, wrapError(err, "select platform identity provider=%s", identity.Provider)
	}
	email, err := domain.NormalizeEmail(identity.Email)
	if err != nil || !identity.IsEmailVerified {
		return "", domain.ErrEmailUnverified
	}
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if userID, err = s.ensureUser(ctx, tx, email); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx, `
			INSERT INTO platform_identities (provider, subject, user_id) VALUES (?, ?, ?)
			ON DUPLICATE KEY UPDATE user_id = user_id`, identity.Provider, identity.Subject, userID)
		return wrapError(err, "insert platform identity user_id=%s", userID)
	})
	return userID, err
}
