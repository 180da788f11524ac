package store

import (
	"context"
	"slices"
	"time"

	"roundbook/server/internal/record"
)

const sessionPageSize = 30

// recentRecordQuery selects the newest records of one type.
type recentRecordQuery struct {
	recordType string
	timeColumn string
	maxCount   int
	maxAgeDays int // 0 for any age.
}

// These lists and sessions are all that a gym reads. A route is absent because it reveals a home address.
var (
	campQueries = []recentRecordQuery{
		{recordType: record.WeighIn, timeColumn: "measured_at", maxCount: 180},
		{recordType: record.Camp, timeColumn: "fight_date", maxCount: 10},
		{recordType: record.Readiness, timeColumn: "local_date", maxCount: 30},
	}
	// Nine days cover seven whole local dates in every time zone.
	nutritionQueries = []recentRecordQuery{
		{recordType: record.FoodEntry, timeColumn: "consumed_at", maxCount: 500, maxAgeDays: 9},
		{recordType: record.WaterEntry, timeColumn: "consumed_at", maxCount: 500, maxAgeDays: 9},
		{recordType: record.NutritionTarget, timeColumn: "id", maxCount: 10},
	}
)

// ListRecentRecords returns the fighter's recent records other than sessions, newest first within each type.
func (s *Store) ListRecentRecords(ctx context.Context, fighterID string, includesNutrition bool) ([]record.Record, error) {
	queries := campQueries
	if includesNutrition {
		queries = slices.Concat(campQueries, nutritionQueries)
	}
	var records []record.Record
	for _, query := range queries {
		clauses, args := "WHERE user_id = ? AND deleted = FALSE", []any{fighterID}
		if query.maxAgeDays > 0 {
			clauses += " AND " + query.timeColumn + " > ?"
			args = append(args, s.now().AddDate(0, 0, -query.maxAgeDays))
		}
		rows, err := selectRecords(ctx, s.db, s.catalog[query.recordType],
			clauses+" ORDER BY "+query.timeColumn+" DESC LIMIT ?", append(args, query.maxCount)...)
		if err != nil {
			return nil, err
		}
		records = append(records, rows...)
	}
	return records, nil
}

// ListSessionsBefore returns one page of sessions, newest first. An empty beforeID starts at the newest.
func (s *Store) ListSessionsBefore(ctx context.Context, fighterID string, beforeStartAt time.Time, beforeID string) (sessions []record.Record, hasMore bool, err error) {
	rows, err := selectRecords(ctx, s.db, s.catalog[record.Session], `
		FORCE INDEX (by_time) WHERE user_id = ? AND deleted = FALSE AND (? OR start_at < ? OR (start_at = ? AND id < ?))
		ORDER BY start_at DESC, id DESC LIMIT ?`, fighterID, beforeID == "", beforeStartAt, beforeStartAt, beforeID, sessionPageSize+1)
	sessions, hasMore = splitPage(rows, sessionPageSize)
	return sessions, hasMore, err
}

// splitPage expects the result of a query for pageSize + 1 rows. The page is never nil.
func splitPage[T any](rows []T, pageSize int) (page []T, hasMore bool) {
	return append([]T{}, rows[:min(len(rows), pageSize)]...), len(rows) > pageSize
}
