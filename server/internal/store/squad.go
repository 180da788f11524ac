package store

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
)

// SquadFighter holds a fighter's latest figures. The app derives every status from them.
type SquadFighter struct {
	ID              string           `json:"id" db:"user_id"`
	Name            string           `json:"name"`
	JoinedAt        time.Time        `json:"joinedAt"`
	SyncedAt        time.Time        `json:"syncedAt"`
	LastSession     *json.RawMessage `json:"lastSession" db:"last_session"`
	LatestWeighIn   *json.RawMessage `json:"latestWeighIn" db:"latest_weigh_in"`
	LatestReadiness *json.RawMessage `json:"latestReadiness" db:"latest_readiness"`
	Camps           []record.Record  `json:"camps"`
}

// ListSquad returns the figures of fighters, who are members of gymID, in two queries.
func (s *Store) ListSquad(ctx context.Context, gymID string, fighters []domain.Member) ([]SquadFighter, error) {
	figuresByID, err := s.selectLatestFigures(ctx, gymID)
	if err != nil {
		return nil, wrapError(err, "select squad figures gym_id=%s", gymID)
	}
	campsByID, err := s.selectOpenCamps(ctx, gymID)
	if err != nil {
		return nil, wrapError(err, "select squad camps gym_id=%s", gymID)
	}
	squad := make([]SquadFighter, len(fighters))
	for index, member := range fighters {
		fighter := figuresByID[member.UserID]
		fighter.ID, fighter.Name, fighter.JoinedAt, fighter.SyncedAt = member.UserID, member.Name, member.JoinedAt, member.SyncedAt
		fighter.Camps = append([]record.Record{}, campsByID[member.UserID]...)
		squad[index] = fighter
	}
	return squad, nil
}

func (s *Store) selectLatestFigures(ctx context.Context, gymID string) (map[string]SquadFighter, error) {
	var rows []SquadFighter
	err := s.db.SelectContext(ctx, &rows, `
		SELECT m.user_id,
			IF(s.id IS NULL, NULL, JSON_OBJECT('type', s.type, 'localDate', s.local_date)) AS last_session,
			IF(w.id IS NULL, NULL, JSON_OBJECT('kg', w.kg, 'localDate', w.local_date)) AS latest_weigh_in,
			IF(r.score IS NULL, NULL, JSON_OBJECT('score', r.score, 'localDate', r.local_date)) AS latest_readiness
		FROM memberships m`+
		buildLatestRowJoin("sessions", "s", "start_at")+
		buildLatestRowJoin("weigh_ins", "w", "measured_at")+
		buildLatestRowJoin("readiness_days", "r", "local_date")+`
		WHERE m.gym_id = ? AND m.status = 'active' AND m.role = 'fighter'`, gymID)
	figuresByID := make(map[string]SquadFighter, len(rows))
	for _, row := range rows {
		figuresByID[row.ID] = row
	}
	return figuresByID, err
}

// buildLatestRowJoin orders by all three columns of the by_time index.
// Ordered by timeColumn alone, MySQL sorts each fighter's whole history.
func buildLatestRowJoin(table, alias, timeColumn string) string {
	return fmt.Sprintf(`
		LEFT JOIN %[1]s %[2]s ON %[2]s.user_id = m.user_id AND %[2]s.id = (
			SELECT id FROM %[1]s FORCE INDEX (by_time) WHERE user_id = m.user_id AND deleted = FALSE
			ORDER BY user_id DESC, deleted DESC, %[3]s DESC LIMIT 1)`, table, alias, timeColumn)
}

// selectOpenCamps starts from yesterday in UTC, which is still today in some time zones.
func (s *Store) selectOpenCamps(ctx context.Context, gymID string) (campsByID map[string][]record.Record, err error) {
	campType := s.catalog[record.Camp]
	rows, err := s.db.QueryxContext(ctx, `
		SELECT c.user_id, c.id, c.`+strings.Join(listColumns(campType), ", c.")+`
		FROM memberships m JOIN camps c FORCE INDEX (by_time) ON c.user_id = m.user_id AND c.deleted = FALSE AND c.fight_date >= ?
		WHERE m.gym_id = ? AND m.status = 'active' AND m.role = 'fighter'`,
		s.now().UTC().AddDate(0, 0, -1).Format(time.DateOnly), gymID)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	campsByID = map[string][]record.Record{}
	for rows.Next() {
		values, err := rows.SliceScan()
		if err != nil {
			return nil, err
		}
		data, err := campType.DecodeColumns(values[2:])
		if err != nil {
			return nil, err
		}
		userID, campID := fmt.Sprintf("%s", values[0]), fmt.Sprintf("%s", values[1])
		campsByID[userID] = append(campsByID[userID], record.Record{Type: record.Camp, ID: campID, Data: data})
	}
	return campsByID, rows.Err()
}
