package store

import (
	"context"
	"errors"

	"github.com/go-sql-driver/mysql"
	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
)

const duplicateKeyErrorNumber = 1062

// CreateGym stores a gym with a join code, and makes ownerID its coach.
func (s *Store) CreateGym(ctx context.Context, ownerID, name, timeZone string) (domain.Gym, error) {
	gymID := uuid.NewString()
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, ownerID); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx, `INSERT INTO gyms (id, name, time_zone, owner_id) VALUES (?, ?, ?, ?)`, gymID, name, timeZone, ownerID)
		if err != nil {
			return err
		}
		if err := s.startMembership(ctx, tx, domain.Member{GymID: gymID, UserID: ownerID, Role: domain.RoleCoach}); err != nil {
			return err
		}
		return s.replaceJoinCode(ctx, tx, gymID)
	})
	if err != nil {
		return domain.Gym{}, wrapError(err, "create gym owner_id=%s", ownerID)
	}
	return s.GetGym(ctx, gymID)
}

// GetGym returns the gym with its join code.
func (s *Store) GetGym(ctx context.Context, gymID string) (gym domain.Gym, err error) {
	err = s.db.GetContext(ctx, &gym, `SELECT id, name, time_zone, join_code, code_expires_at FROM gyms WHERE id = ?`, gymID)
	return gym, wrapError(err, "select gym id=%s", gymID)
}

// RenameGym stores the gym's name.
func (s *Store) RenameGym(ctx context.Context, gymID, name string) error {
	return s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error {
		_, err := tx.ExecContext(ctx, `UPDATE gyms SET name = ? WHERE id = ?`, name, gymID)
		return wrapError(err, "update name")
	})
}

// RegenerateJoinCode replaces the gym's join code.
func (s *Store) RegenerateJoinCode(ctx context.Context, gymID string) (domain.Gym, error) {
	if err := s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error { return s.replaceJoinCode(ctx, tx, gymID) }); err != nil {
		return domain.Gym{}, err
	}
	return s.GetGym(ctx, gymID)
}

// TransferGym makes the coach newOwnerID the owner.
func (s *Store) TransferGym(ctx context.Context, gymID, newOwnerID string) error {
	return s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error {
		newOwner, err := s.findMember(ctx, tx, gymID, newOwnerID)
		if err != nil {
			return err
		}
		if !newOwner.HasRole(domain.RoleCoach) {
			return domain.ErrOwnerNotCoach
		}
		_, err = tx.ExecContext(ctx, `UPDATE gyms SET owner_id = ? WHERE id = ?`, newOwner.UserID, gymID)
		return wrapError(err, "update owner")
	})
}

// CloseGym ends every membership. The gym's row stays, because its fighters keep their threads.
func (s *Store) CloseGym(ctx context.Context, gymID string) error {
	return s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error {
		if err := deleteEmailsWhere(ctx, tx, `gym_id = ?`, gymID); err != nil {
			return err
		}
		return executeStatements(ctx, tx, domain.Gym{ID: gymID},
			`DELETE FROM bookings WHERE gym_id = :id`,
			`DELETE FROM notes WHERE gym_id = :id`,
			`DELETE FROM invitations WHERE gym_id = :id`,
			`DELETE FROM specialist_assignments WHERE gym_id = :id`,
			`UPDATE memberships SET status = 'left', version = version + 1 WHERE gym_id = :id`,
			`UPDATE gyms SET owner_id = NULL, join_code = NULL, code_expires_at = NULL WHERE id = :id`)
	})
}

// replaceJoinCode generates codes until one is not in use by another gym.
func (s *Store) replaceJoinCode(ctx context.Context, tx *sqlx.Tx, gymID string) error {
	for {
		_, err := tx.ExecContext(ctx, `UPDATE gyms SET join_code = ?, code_expires_at = ? WHERE id = ?`,
			auth.GenerateCode(domain.JoinCodeLength), s.now().Add(domain.GymCodeLifetime), gymID)
		if !errors.Is(err, &mysql.MySQLError{Number: duplicateKeyErrorNumber}) {
			return wrapError(err, "update join code")
		}
	}
}

// updateGym is runGymTransaction for a change that every member must refetch.
func (s *Store) updateGym(ctx context.Context, gymID string, callback func(tx *sqlx.Tx) error) error {
	return s.runGymTransaction(ctx, gymID, func(tx *sqlx.Tx) error {
		if err := callback(tx); err != nil {
			return err
		}
		return notifyAllMembers(ctx, tx, gymID)
	})
}

func (s *Store) runGymTransaction(ctx context.Context, gymID string, callback func(tx *sqlx.Tx) error) error {
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if err := lockGym(ctx, tx, gymID); err != nil {
			return err
		}
		return wrapError(callback(tx), "write to gym id=%s", gymID)
	})
}

// lockGym serializes the writes to one open gym. A transaction that also calls lockUser calls that first.
func lockGym(ctx context.Context, tx *sqlx.Tx, gymID string) error {
	err := tx.GetContext(ctx, new(string), `SELECT id FROM gyms WHERE id = ? AND owner_id IS NOT NULL FOR UPDATE`, gymID)
	return wrapError(replaceNoRows(err, domain.ErrGymAccessDenied), "lock gym id=%s", gymID)
}

// executeStatements runs each statement with the named parameters in parameters.
func executeStatements(ctx context.Context, tx *sqlx.Tx, parameters any, statements ...string) error {
	for _, statement := range statements {
		if _, err := tx.NamedExecContext(ctx, statement, parameters); err != nil {
			return wrapError(err, "execute %.60q", statement)
		}
	}
	return nil
}
