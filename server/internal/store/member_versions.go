package store

import (
	"context"

	"github.com/jmoiron/sqlx"
)

// GetUserVersions returns a number per user that grows whenever their gym data changes.
// A user who has never been in a gym is absent.
func (s *Store) GetUserVersions(ctx context.Context, userIDs []string) (map[string]int64, error) {
	var rows []struct {
		UserID  string `db:"user_id"`
		Version int64  `db:"version"`
	}
	query, args, err := sqlx.In(`SELECT user_id, SUM(version) AS version FROM memberships WHERE user_id IN (?) GROUP BY user_id`, userIDs)
	if err == nil {
		err = s.db.SelectContext(ctx, &rows, query, args...)
	}
	versionByUserID := make(map[string]int64, len(rows))
	for _, row := range rows {
		versionByUserID[row.UserID] = row.Version
	}
	return versionByUserID, wrapError(err, "select versions user_count=%d", len(userIDs))
}

// RecordUpload stores the time of a member's push, and notifies their gym's staff.
func (s *Store) RecordUpload(ctx context.Context, userID string) error {
	var gymIDs []string
	err := s.db.SelectContext(ctx, &gymIDs, `SELECT gym_id FROM memberships WHERE user_id = ? AND status = 'active'`, userID)
	if err != nil || len(gymIDs) == 0 {
		return wrapError(err, "select active membership user_id=%s", userID)
	}
	gymID := gymIDs[0]
	return s.runGymTransaction(ctx, gymID, func(tx *sqlx.Tx) error {
		if _, err := tx.ExecContext(ctx, `UPDATE memberships SET synced_at = ? WHERE gym_id = ? AND user_id = ?`, s.now(), gymID, userID); err != nil {
			return wrapError(err, "update synced_at user_id=%s", userID)
		}
		return notifyStaffAndFighters(ctx, tx, gymID)
	})
}

func notifyAllMembers(ctx context.Context, tx *sqlx.Tx, gymID string) error {
	_, err := tx.ExecContext(ctx, `UPDATE memberships SET version = version + 1 WHERE gym_id = ? AND status = 'active'`, gymID)
	return wrapError(err, "increment member versions")
}

// notifyStaffAndFighters increments the versions of all staff and of fighterIDs.
func notifyStaffAndFighters(ctx context.Context, tx *sqlx.Tx, gymID string, fighterIDs ...string) error {
	_, err := tx.ExecContext(ctx, `
		UPDATE memberships SET version = version + 1 WHERE gym_id = ? AND status = 'active' AND role <> 'fighter'`, gymID)
	if err != nil {
		return wrapError(err, "increment staff versions")
	}
	return executeForIDs(ctx, tx, `UPDATE memberships SET version = version + 1 WHERE user_id IN (?) AND gym_id = ?`, fighterIDs, gymID)
}

// executeForIDs expands the first placeholder of statement to ids. It does nothing when ids is empty.
func executeForIDs(ctx context.Context, tx *sqlx.Tx, statement string, ids []string, args ...any) error {
	if len(ids) == 0 {
		return nil
	}
	query, expandedArgs, err := sqlx.In(statement, append([]any{ids}, args...)...)
	if err == nil {
		_, err = tx.ExecContext(ctx, query, expandedArgs...)
	}
	return wrapError(err, "execute %.60q", statement)
}
