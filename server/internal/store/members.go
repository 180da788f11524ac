package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

const adultAgeYears = 18

// buildNameExpression returns the SQL for the name of the user in userIDColumn,
// whose profile may not have synced yet.
func buildNameExpression(userIDColumn string) string {
	return `COALESCE((SELECT name FROM profiles WHERE user_id = ` + userIDColumn + `), 'New member')`
}

// FindMember returns the zero Member when userID has never been in the gym.
func (s *Store) FindMember(ctx context.Context, gymID, userID string) (domain.Member, error) {
	return s.findMember(ctx, s.db, gymID, userID)
}

// FindActiveMember returns the zero Member when userID is in no gym.
func (s *Store) FindActiveMember(ctx context.Context, userID string) (domain.Member, error) {
	return s.findActiveMember(ctx, s.db, userID)
}

// ListMembers returns the gym's active members.
func (s *Store) ListMembers(ctx context.Context, gymID string) ([]domain.Member, error) {
	return s.listMembers(ctx, s.db, gymID)
}

// ListFormerFighters returns the fighters who have left and about whom the gym has notes.
func (s *Store) ListFormerFighters(ctx context.Context, gymID string) ([]domain.FormerFighter, error) {
	fighters := []domain.FormerFighter{}
	err := s.db.SelectContext(ctx, &fighters, `
		SELECT m.user_id AS id, `+buildNameExpression("m.user_id")+` AS name FROM memberships m
		WHERE m.gym_id = ? AND m.role = 'fighter' AND m.status = 'left'
			AND EXISTS (SELECT 1 FROM notes n WHERE n.gym_id = m.gym_id AND n.fighter_id = m.user_id AND NOT n.deleted)
		ORDER BY name`, gymID)
	return fighters, wrapError(err, "select former fighters gym_id=%s", gymID)
}

func (s *Store) findMember(ctx context.Context, queryer sqlx.QueryerContext, gymID, userID string) (domain.Member, error) {
	return getFirstRow(s.selectMembers(ctx, queryer, `m.gym_id = ? AND m.user_id = ?`, gymID, userID))
}

func (s *Store) findActiveMember(ctx context.Context, queryer sqlx.QueryerContext, userID string) (domain.Member, error) {
	return getFirstRow(s.selectMembers(ctx, queryer, `m.user_id = ? AND m.status = 'active'`, userID))
}

func (s *Store) listMembers(ctx context.Context, queryer sqlx.QueryerContext, gymID string) ([]domain.Member, error) {
	return s.selectMembers(ctx, queryer, `m.gym_id = ? AND m.status = 'active'`, gymID)
}

func (s *Store) selectMembers(ctx context.Context, queryer sqlx.QueryerContext, condition string, args ...any) (members []domain.Member, err error) {
	latestAdultDob := s.now().AddDate(-adultAgeYears, 0, 0)
	err = sqlx.SelectContext(ctx, queryer, &members, `
		SELECT m.id, m.gym_id, m.user_id, m.role, m.specialty, m.status, m.joined_at, m.synced_at,
			`+buildNameExpression("m.user_id")+` AS name,
			EXISTS (SELECT 1 FROM gyms g WHERE g.id = m.gym_id AND g.owner_id = m.user_id) AS is_owner,
			COALESCE((SELECT p.dob > ? FROM profiles p WHERE p.user_id = m.user_id), FALSE) AS is_minor,
			(SELECT JSON_ARRAYAGG(a.specialist_id) FROM specialist_assignments a
				WHERE a.gym_id = m.gym_id AND a.fighter_id = m.user_id) AS specialist_ids
		FROM memberships m WHERE `+condition+` ORDER BY name, m.user_id`, append([]any{latestAdultDob}, args...)...)
	return members, wrapError(err, "select members")
}

// getFirstRow returns the zero value when rows is empty.
func getFirstRow[T any](rows []T, err error) (T, error) {
	if len(rows) == 0 {
		var zero T
		return zero, err
	}
	return rows[0], err
}
