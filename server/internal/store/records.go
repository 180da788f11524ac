package store

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/record"
)

// scalarSizeBytes approximates the JSON size of a field's name with a non-text value.
const scalarSizeBytes = 32

// recordRow is an accepted change with its sequence number and one value per field.
type recordRow struct {
	change       record.Change
	seq          int64
	columnValues []any
}

// selectRecords reads the records of one type. clauses is the constant SQL after the table name.
func selectRecords(ctx context.Context, queryer sqlx.QueryerContext, recordType *record.Type, clauses string, args ...any) (records []record.Record, err error) {
	query := fmt.Sprintf("SELECT id, updated_at, deleted, %s FROM %s %s", strings.Join(listColumns(recordType), ", "), recordType.Table, clauses)
	rows, err := queryer.QueryContext(ctx, query, args...)
	if err != nil {
		return nil, wrapError(err, "select %s", recordType.Table)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	current := record.Record{Type: recordType.Name}
	columnValues := make([]any, len(recordType.Fields))
	destinations := []any{&current.ID, &current.UpdatedAt, &current.Deleted}
	for index := range columnValues {
		destinations = append(destinations, &columnValues[index])
	}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, wrapError(err, "scan %s", recordType.Table)
		}
		current.Data = nil
		if !current.Deleted {
			if current.Data, err = recordType.DecodeColumns(columnValues); err != nil {
				return nil, err
			}
		}
		records = append(records, current)
	}
	return records, wrapError(rows.Err(), "read %s", recordType.Table)
}

func upsertRecords(ctx context.Context, tx *sqlx.Tx, userID string, recordType *record.Type, rows []recordRow) error {
	if len(rows) == 0 {
		return nil
	}
	columns := append([]string{"seq", "updated_at", "deleted", "size_bytes"}, listColumns(recordType)...)
	assignments := make([]string, len(columns))
	for index, column := range columns {
		assignments[index] = fmt.Sprintf("%s = VALUES(%s)", column, column)
	}
	columns = append([]string{"user_id", "id"}, columns...)
	args := make([]any, 0, len(rows)*len(columns))
	for _, row := range rows {
		args = append(args, userID, row.change.ID, row.seq, row.change.UpdatedAt, row.change.Deleted, estimateSizeBytes(row.columnValues))
		args = append(args, row.columnValues...)
	}
	query := fmt.Sprintf("INSERT INTO %s (%s) VALUES %s ON DUPLICATE KEY UPDATE %s",
		recordType.Table,
		strings.Join(columns, ", "),
		repeatList("("+repeatList("?", len(columns))+")", len(rows)),
		strings.Join(assignments, ", "))
	_, err := tx.ExecContext(ctx, query, args...)
	return wrapError(err, "upsert %s row_count=%d", recordType.Table, len(rows))
}

func listColumns(recordType *record.Type) []string {
	columns := make([]string, len(recordType.Fields))
	for index, field := range recordType.Fields {
		columns[index] = "`" + field.Column + "`"
	}
	return columns
}

func estimateSizeBytes(columnValues []any) int64 {
	sizeBytes := scalarSizeBytes * len(columnValues)
	for _, value := range columnValues {
		if text, ok := value.(string); ok {
			sizeBytes += len(text)
		}
	}
	return int64(sizeBytes)
}

// repeatList returns itemCount copies of item, separated by commas.
func repeatList(item string, itemCount int) string {
	return strings.Join(slices.Repeat([]string{item}, itemCount), ",")
}
