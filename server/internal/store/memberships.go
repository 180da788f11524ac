package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// JoinGym makes userID a fighter of the gym with joinCode. A member of that gym keeps their role.
func (s *Store) JoinGym(ctx context.Context, userID, joinCode string) error {
	var gym domain.Gym
	if err := s.db.GetContext(ctx, &gym, `SELECT id, code_expires_at FROM gyms WHERE join_code = ?`, joinCode); err != nil {
		return wrapError(replaceNoRows(err, domain.ErrJoinCodeUnknown), "select gym by join code")
	}
	if !s.now().Before(*gym.CodeExpiresAt) {
		return domain.ErrJoinCodeExpired
	}
	return s.runAdmission(ctx, gym.ID, userID, func(tx *sqlx.Tx, existing domain.Member) error {
		if existing.IsActive() {
			return nil
		}
		if err := s.startMembership(ctx, tx, domain.Member{GymID: gym.ID, UserID: userID, Role: domain.RoleFighter}); err != nil {
			return err
		}
		return ensureThread(ctx, tx, domain.Thread{GymID: gym.ID, FighterID: userID})
	})
}

// RemoveMember ends a membership, with its assignments and future bookings.
func (s *Store) RemoveMember(ctx context.Context, gymID, userID string) error {
	return s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error { return s.endMembership(ctx, tx, gymID, userID) })
}

// AssignFighters replaces the specialist's fighters with the active fighters among fighterIDs.
func (s *Store) AssignFighters(ctx context.Context, gymID, specialistID string, fighterIDs []string) error {
	return s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error {
		activeIDs, err := filterActiveFighters(ctx, tx, gymID, fighterIDs)
		if err != nil {
			return err
		}
		if _, err := tx.ExecContext(ctx, `DELETE FROM specialist_assignments WHERE gym_id = ? AND specialist_id = ?`, gymID, specialistID); err != nil {
			return wrapError(err, "delete assignments specialist_id=%s", specialistID)
		}
		for _, fighterID := range activeIDs {
			// The SELECT finds no row when the specialist was removed after the access check.
			_, err := tx.ExecContext(ctx, `
				INSERT INTO specialist_assignments (gym_id, fighter_id, specialist_id)
				SELECT gym_id, ?, user_id FROM memberships WHERE gym_id = ? AND user_id = ? AND status = 'active'`,
				fighterID, gymID, specialistID)
			if err != nil {
				return wrapError(err, "insert assignment fighter_id=%s", fighterID)
			}
			if err := ensureThread(ctx, tx, domain.Thread{GymID: gymID, FighterID: fighterID, SpecialistID: &specialistID}); err != nil {
				return err
			}
		}
		return deleteEmailsWhere(ctx, tx, `gym_id = ? AND user_id = ? AND source_id NOT IN (
			SELECT id FROM threads JOIN specialist_assignments USING (gym_id, fighter_id, specialist_id) WHERE specialist_id = ?)`,
			gymID, specialistID, specialistID)
	})
}

// runAdmission locks the user and the gym, and passes the user's membership of that gym to callback.
func (s *Store) runAdmission(ctx context.Context, gymID, userID string, callback func(tx *sqlx.Tx, existing domain.Member) error) error {
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := lockGym(ctx, tx, gymID); err != nil {
			return err
		}
		existing, err := s.findMember(ctx, tx, gymID, userID)
		if err != nil {
			return err
		}
		return callback(tx, existing)
	})
}

// startMembership requires lockUser, which keeps a user to one active membership.
func (s *Store) startMembership(ctx context.Context, tx *sqlx.Tx, member domain.Member) error {
	current, err := s.findActiveMember(ctx, tx, member.UserID)
	if err != nil {
		return err
	}
	if current.IsActive() {
		return domain.ErrAlreadyMember
	}
	member.ID, member.JoinedAt = uuid.NewString(), s.now()
	err = executeStatements(ctx, tx, member, `
		INSERT INTO memberships (gym_id, user_id, id, role, specialty, status, joined_at, synced_at)
		VALUES (:gym_id, :user_id, :id, :role, :specialty, 'active', :joined_at, :joined_at)
		ON DUPLICATE KEY UPDATE role = VALUES(role), specialty = VALUES(specialty), status = 'active',
			joined_at = VALUES(joined_at), synced_at = VALUES(synced_at)`,
		// A new coach starts with the gym's earlier messages read.
		`REPLACE INTO thread_reads (thread_id, user_id, read_seq)
		SELECT id, :user_id, last_seq FROM threads WHERE gym_id = :gym_id AND :role = 'coach'`)
	if err != nil {
		return err
	}
	return notifyAllMembers(ctx, tx, member.GymID)
}

// endMembership requires lockGym.
func (s *Store) endMembership(ctx context.Context, tx *sqlx.Tx, gymID, userID string) error {
	member, err := s.findMember(ctx, tx, gymID, userID)
	if err != nil {
		return err
	}
	if member.IsOwner {
		return domain.ErrGymOwner
	}
	if err := deleteEmailsWhere(ctx, tx, `gym_id = ? AND user_id = ?`, gymID, userID); err != nil {
		return err
	}
	return executeStatements(ctx, tx, map[string]any{"gym_id": gymID, "user_id": userID, "now": s.now()},
		`UPDATE memberships SET status = 'left', version = version + 1 WHERE gym_id = :gym_id AND user_id = :user_id`,
		`DELETE FROM specialist_assignments WHERE gym_id = :gym_id AND :user_id IN (fighter_id, specialist_id)`,
		`DELETE f FROM booking_fighters f JOIN bookings b ON b.gym_id = f.gym_id AND b.id = f.booking_id
		WHERE f.gym_id = :gym_id AND f.fighter_id = :user_id AND (b.week_count IS NULL OR `+lastStartExpression+` > :now)`)
}

func filterActiveFighters(ctx context.Context, tx *sqlx.Tx, gymID string, userIDs []string) ([]string, error) {
	fighterIDs := []string{}
	if len(userIDs) == 0 {
		return fighterIDs, nil
	}
	query, args, err := sqlx.In(`
		SELECT user_id FROM memberships WHERE gym_id = ? AND user_id IN (?) AND role = 'fighter' AND status = 'active'`, gymID, userIDs)
	if err == nil {
		err = tx.SelectContext(ctx, &fighterIDs, query, args...)
	}
	return fighterIDs, wrapError(err, "select active fighters")
}
