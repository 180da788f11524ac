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
	ID              string          `json:"id"`
	Name            string          `json:"name"`
	JoinedAt        time.Time       `json:"joinedAt"`
	SyncedAt        time.Time       `json:"syncedAt"`
	LastSession     json.RawMessage `json:"lastSession"`
	LatestWeighIn   json.RawMessage `json:"latestWeighIn"`
	LatestReadiness json.RawMessage `json:"latestReadiness"`
	Camps           []record.Record `json:"camps"`
}

// ListSquad returns the figures of fighters in four queries, whose cost does not grow with their history.
func (s *Store) ListSquad(ctx context.Context, fighters []domain.Member) ([]SquadFighter, error) {
	squad := make([]SquadFighter, len(fighters))
	if len(fighters) == 0 {
		return squad, nil
	}
	userIDs := make([]any, len(fighters))
	for index, fighter := range fighters {
		userIDs[index] = fighter.UserID
	}
	sessions, sessionErr := s.selectLatestValues(ctx, "sessions", "start_at", "type", userIDs)
	weighIns, weighInErr := s.selectLatestValues(ctx, "weigh_ins", "measured_at", "kg", userIDs)
	scores, scoreErr := s.selectLatestValues(ctx, "readiness_days", "local_date", "score", userIDs)
	camps, campErr := s.selectOpenCamps(ctx, userIDs)
	for index, fighter := range fighters {
		id := fighter.UserID
		squad[index] = SquadFighter{
			ID: id, Name: fighter.Name, JoinedAt: fighter.JoinedAt, SyncedAt: fighter.SyncedAt,
			LastSession: sessions[id], LatestWeighIn: weighIns[id], LatestReadiness: scores[id],
			Camps: append([]record.Record{}, camps[id]...),
		}
	}
	return squad, wrapError(errors.Join(sessionErr, weighInErr, scoreErr, campErr), "select squad fighter_count=%d", len(fighters))
}

// selectLatestValues returns valueColumn and the local date of each user's latest row, as JSON.
// The GROUP BY reads one by_time entry per user. A correlated LIMIT 1 is several times slower
// on MySQL, which prefetches up to 100 rows for each evaluation.
func (s *Store) selectLatestValues(ctx context.Context, table, timeColumn, valueColumn string, userIDs []any) (map[string]json.RawMessage, error) {
	var rows []struct {
		UserID string `db:"user_id"`
		Value  []byte `db:"value"`
	}
	err := s.db.SelectContext(ctx, &rows, fmt.Sprintf(`
		SELECT r.user_id, JSON_OBJECT('%[3]s', r.%[3]s, 'localDate', r.local_date) AS value
		FROM (SELECT user_id, MAX(%[2]s) AS latest_time FROM %[1]s FORCE INDEX (by_time)
			WHERE user_id IN (%[4]s) AND deleted = FALSE GROUP BY user_id, deleted) latest
		STRAIGHT_JOIN %[1]s r FORCE INDEX (by_time) ON r.user_id = latest.user_id AND r.deleted = FALSE AND r.%[2]s = latest.latest_time
		WHERE r.%[3]s IS NOT NULL ORDER BY r.id`, table, timeColumn, valueColumn, repeatList("?", len(userIDs))), userIDs...)
	// Among rows with the same time, the greatest id wins, as it does on the fighter's device.
	valueByUserID := make(map[string]json.RawMessage, len(rows))
	for _, row := range rows {
		valueByUserID[row.UserID] = row.Value
	}
	return valueByUserID, wrapError(err, "select latest %s", table)
}

// selectOpenCamps starts from yesterday in UTC, which is still today in some time zones.
func (s *Store) selectOpenCamps(ctx context.Context, userIDs []any) (campsByID map[string][]record.Record, err error) {
	campType := s.catalog[record.Camp]
	rows, err := s.db.QueryxContext(ctx, `
		SELECT user_id, id, `+strings.Join(listColumns(campType), ", ")+` FROM camps FORCE INDEX (by_time)
		WHERE fight_date >= ? AND deleted = FALSE AND user_id IN (`+repeatList("?", len(userIDs))+`)`,
		append([]any{s.now().UTC().AddDate(0, 0, -1).Format(time.DateOnly)}, userIDs...)...)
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
