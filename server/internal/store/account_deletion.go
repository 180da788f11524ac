package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// DeleteAccount erases every row about the user. Tables with a foreign key to users cascade.
func (s *Store) DeleteAccount(ctx context.Context, account domain.Account) error {
	statements := []string{
		`DELETE FROM sign_in_links WHERE email = :email`,
		`DELETE FROM rate_limits WHERE subject IN (:email, :id)`,
		`DELETE FROM users WHERE id = :id`,
	}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, account.ID); err != nil {
			return err
		}
		for _, statement := range statements {
			if _, err := tx.NamedExecContext(ctx, statement, account); err != nil {
				return wrapError(err, "delete user id=%s", account.ID)
			}
		}
		return nil
	})
}
