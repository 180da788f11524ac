package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// DeleteAccount erases every row about the user, or returns domain.ErrGymOwner.
// Tables with a foreign key to users cascade.
func (s *Store) DeleteAccount(ctx context.Context, account domain.Account) error {
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, account.ID); err != nil {
			return err
		}
		if err := s.leaveCurrentGym(ctx, tx, account.ID); err != nil {
			return err
		}
		return executeStatements(ctx, tx, account,
			`DELETE FROM sign_in_links WHERE email = :email`,
			`DELETE FROM invitations WHERE email = :email`,
			`DELETE FROM rate_limits WHERE subject IN (:email, :id)`,
			`DELETE FROM users WHERE id = :id`)
	})
	return wrapError(err, "delete user id=%s", account.ID)
}

func (s *Store) leaveCurrentGym(ctx context.Context, tx *sqlx.Tx, userID string) error {
	member, err := s.findActiveMember(ctx, tx, userID)
	if err != nil || !member.IsActive() {
		return err
	}
	if err := lockGym(ctx, tx, member.GymID); err != nil {
		return err
	}
	if err := s.endMembership(ctx, tx, member.GymID, userID); err != nil {
		return err
	}
	return notifyAllMembers(ctx, tx, member.GymID)
}
