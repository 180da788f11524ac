package store

import (
	"context"
	"fmt"
	"strings"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
)

const (
	maxPageRecords = 500
	maxPageBytes   = 2 << 20
	seqRangeClause = "FORCE INDEX (by_seq) WHERE user_id = ? AND seq > ? AND seq <= ?"
)

// PullRecords returns the next page of the user's records after the cursor since.
// It needs no transaction: a concurrent write moves its record beyond the page's cursor.
func (s *Store) PullRecords(ctx context.Context, userID, since string) (record.Page, error) {
	var head record.Cursor
	err := s.db.GetContext(ctx, &head, `
		SELECT last_seq AS seq, (SELECT COALESCE(MAX(started_at_ms), 0) FROM sync_epochs) AS epoch
		FROM sync_counters WHERE user_id = ?`, userID)
	if err != nil {
		return record.Page{}, wrapError(replaceNoRows(err, domain.ErrUnauthorized), "select sync counter user_id=%s", userID)
	}
	start, err := record.ParseCursor(since, head)
	if err != nil {
		return record.Page{}, err
	}
	endSeq, typeNames, err := s.planPage(ctx, userID, start.Seq, min(head.Seq, start.Seq+maxPageRecords))
	if err != nil {
		return record.Page{}, err
	}
	page := record.Page{
		Records: make([]record.Record, 0, endSeq-start.Seq),
		Cursor:  record.Cursor{Epoch: head.Epoch, Seq: endSeq}.String(),
		HasMore: endSeq < head.Seq,
	}
	for _, typeName := range typeNames {
		records, err := selectRecords(ctx, s.db, s.catalog[typeName], seqRangeClause, userID, start.Seq, endSeq)
		if err != nil {
			return record.Page{}, err
		}
		page.Records = append(page.Records, records...)
	}
	return page, nil
}

// planPage halves the range (startSeq, endSeq] until it fits maxPageBytes or holds one record.
// It returns the end of that range and the types that have rows in it.
func (s *Store) planPage(ctx context.Context, userID string, startSeq, endSeq int64) (int64, []string, error) {
	if startSeq == endSeq {
		return endSeq, nil, nil
	}
	for {
		typeNames, sizeBytes, err := s.measureRange(ctx, userID, startSeq, endSeq)
		if err != nil || sizeBytes <= maxPageBytes || endSeq == startSeq+1 {
			return endSeq, typeNames, err
		}
		endSeq = startSeq + (endSeq-startSeq)/2
	}
}

// measureRange reads only the by_seq indexes.
func (s *Store) measureRange(ctx context.Context, userID string, startSeq, endSeq int64) (typeNames []string, sizeBytes int64, err error) {
	var selects []string
	var args []any
	for _, recordType := range s.catalog {
		selects = append(selects, fmt.Sprintf("SELECT ? AS type_name, COALESCE(SUM(size_bytes), 0) AS size_bytes FROM %s %s", recordType.Table, seqRangeClause))
		args = append(args, recordType.Name, userID, startSeq, endSeq)
	}
	var sizes []struct {
		TypeName  string `db:"type_name"`
		SizeBytes int64  `db:"size_bytes"`
	}
	err = s.db.SelectContext(ctx, &sizes, strings.Join(selects, " UNION ALL "), args...)
	for _, size := range sizes {
		if size.SizeBytes > 0 {
			typeNames = append(typeNames, size.TypeName)
			sizeBytes += size.SizeBytes
		}
	}
	return typeNames, sizeBytes, wrapError(err, "measure page user_id=%s", userID)
}

// ResetSyncEpoch invalidates every cursor. The epoch is a timestamp,
// so it differs from any epoch that the restored backup lost.
func (s *Store) ResetSyncEpoch(ctx context.Context) error {
	_, err := s.db.ExecContext(ctx, `
		INSERT INTO sync_epochs (started_at_ms)
		SELECT GREATEST(?, COALESCE(MAX(started_at_ms), 0) + 1) FROM sync_epochs`, s.now().UnixMilli())
	return wrapError(err, "insert sync epoch")
}
