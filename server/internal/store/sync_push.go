package store

import (
	"context"
	"slices"
	"sync"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/record"
)

const changesPerGoroutine = 64

// pushTransaction holds the state of one push. results is parallel to changes.
type pushTransaction struct {
	tx      *sqlx.Tx
	userID  string
	lastSeq int64
	changes []record.Change
	results []record.Result
}

// PushRecords applies changes in one transaction and returns one result per change.
func (s *Store) PushRecords(ctx context.Context, userID string, changes []record.Change) ([]record.Result, error) {
	results := make([]record.Result, len(changes))
	indexesByType := map[*record.Type][]int{}
	for index, change := range changes {
		if recordType, ok := s.catalog[change.Type]; ok {
			indexesByType[recordType] = append(indexesByType[recordType], index)
		} else {
			results[index] = record.RejectChange(change, record.StatusInvalid, "type is not a known record type")
		}
	}
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		lastSeq, err := lockUser(ctx, tx, userID)
		if err != nil {
			return err
		}
		push := pushTransaction{tx: tx, userID: userID, lastSeq: lastSeq, changes: changes, results: results}
		for recordType, indexes := range indexesByType {
			if err := push.applyChanges(ctx, recordType, indexes); err != nil {
				return err
			}
		}
		for _, typeName := range record.SessionDependents {
			if err := push.deleteDependents(ctx, s.catalog[typeName]); err != nil {
				return err
			}
		}
		_, err = tx.ExecContext(ctx, `UPDATE sync_counters SET last_seq = ? WHERE user_id = ?`, push.lastSeq, userID)
		return err
	})
	return results, wrapError(err, "push records user_id=%s", userID)
}

// applyChanges uses one SELECT and one upsert. A repeated id is deferred
// to a further pass, which sees the result of the first occurrence.
func (p *pushTransaction) applyChanges(ctx context.Context, recordType *record.Type, indexes []int) error {
	storedByID, err := p.selectStoredRecords(ctx, recordType, indexes)
	if err != nil {
		return err
	}
	columnValues := p.resolveChanges(recordType, indexes, storedByID)
	var rows []recordRow
	var deferredIndexes []int
	appliedIDs := make(map[string]bool, len(indexes))
	for _, index := range indexes {
		change := p.changes[index]
		if appliedIDs[change.ID] {
			deferredIndexes = append(deferredIndexes, index)
		} else if p.results[index].Status == record.StatusApplied {
			p.lastSeq++
			appliedIDs[change.ID] = true
			rows = append(rows, recordRow{change: change, seq: p.lastSeq, columnValues: columnValues[index]})
		}
	}
	if err := upsertRecords(ctx, p.tx, p.userID, recordType, rows); err != nil || len(deferredIndexes) == 0 {
		return err
	}
	return p.applyChanges(ctx, recordType, deferredIndexes)
}

// resolveChanges validates the changes at indexes in parallel and sets their results.
// The returned column values are parallel to p.changes.
func (p *pushTransaction) resolveChanges(recordType *record.Type, indexes []int, storedByID map[string]*record.Record) [][]any {
	columnValues := make([][]any, len(p.changes))
	var group sync.WaitGroup
	for chunk := range slices.Chunk(indexes, changesPerGoroutine) {
		group.Go(func() {
			for _, index := range chunk {
				change := p.changes[index]
				p.results[index], columnValues[index] = recordType.ResolveChange(p.userID, change, storedByID[change.ID])
			}
		})
	}
	group.Wait()
	return columnValues
}

func (p *pushTransaction) selectStoredRecords(ctx context.Context, recordType *record.Type, indexes []int) (map[string]*record.Record, error) {
	args := []any{p.userID}
	for _, index := range indexes {
		args = append(args, p.changes[index].ID)
	}
	records, err := selectRecords(ctx, p.tx, recordType,
		"FORCE INDEX (PRIMARY) WHERE user_id = ? AND id IN ("+repeatList("?", len(indexes))+")", args...)
	storedByID := make(map[string]*record.Record, len(records))
	for index := range records {
		storedByID[records[index].ID] = &records[index]
	}
	return storedByID, err
}

// deleteDependents writes a tombstone for each record of dependentType whose session this push deleted,
// unless the record was written after the delete. The tombstone is 1 ms newer than the record,
// so that a device's own delete and its Undo supersede it whatever the device's clock.
func (p *pushTransaction) deleteDependents(ctx context.Context, dependentType *record.Type) error {
	var sessionIDs []any
	for index, change := range p.changes {
		if change.Type == record.Session && change.Deleted && p.results[index].Status == record.StatusApplied {
			sessionIDs = append(sessionIDs, change.ID)
		}
	}
	if len(sessionIDs) == 0 {
		return nil
	}
	var dependents []struct {
		ID        string `db:"id"`
		UpdatedAt int64  `db:"updated_at"`
	}
	err := p.tx.SelectContext(ctx, &dependents, `
		SELECT d.id, d.updated_at FROM `+dependentType.Table+` d JOIN sessions s USING (user_id, id)
		WHERE s.deleted AND NOT d.deleted AND d.updated_at <= s.updated_at
			AND d.id IN (`+repeatList("?", len(sessionIDs))+`) AND d.user_id = ?`, append(sessionIDs, p.userID)...)
	if err != nil {
		return wrapError(err, "select %s of deleted sessions", dependentType.Table)
	}
	rows := make([]recordRow, len(dependents))
	for index, dependent := range dependents {
		p.lastSeq++
		tombstone := record.Change{ID: dependent.ID, UpdatedAt: dependent.UpdatedAt + 1, Deleted: true}
		rows[index] = recordRow{change: tombstone, seq: p.lastSeq, columnValues: make([]any, len(dependentType.Fields))}
	}
	return upsertRecords(ctx, p.tx, p.userID, dependentType, rows)
}
