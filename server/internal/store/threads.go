package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// GetThread returns domain.ErrGymAccessDenied unless the gym has the thread.
func (s *Store) GetThread(ctx context.Context, gymID, threadID string) (thread domain.Thread, err error) {
	err = s.db.GetContext(ctx, &thread, `SELECT id, gym_id, fighter_id, specialist_id FROM threads WHERE id = ? AND gym_id = ?`, threadID, gymID)
	return thread, wrapError(replaceNoRows(err, domain.ErrGymAccessDenied), "select thread")
}

// ListThreads returns the threads of gymID, and those of any gym in which userID is the fighter.
// The unread counts are those of userID. It does not check access.
func (s *Store) ListThreads(ctx context.Context, userID, gymID string) ([]domain.ThreadSummary, error) {
	var threads []domain.ThreadSummary
	err := s.db.SelectContext(ctx, &threads, `
		SELECT t.id, t.gym_id, t.fighter_id, t.specialist_id, g.name AS gym_name,
			`+buildNameExpression("t.fighter_id")+` AS fighter_name,
			IF(t.specialist_id IS NULL, NULL, `+buildNameExpression("t.specialist_id")+`) AS specialist_name,
			IF(t.last_seq = COALESCE(r.read_seq, 0), 0, (SELECT COUNT(*) FROM messages m
				WHERE m.thread_id = t.id AND m.seq > COALESCE(r.read_seq, 0) AND m.sender_id <> ?)) AS unread_count
		FROM threads t JOIN gyms g ON g.id = t.gym_id
		LEFT JOIN thread_reads r ON r.thread_id = t.id AND r.user_id = ?
		WHERE t.fighter_id = ? OR t.gym_id = ? ORDER BY fighter_name, specialist_name`, userID, userID, userID, gymID)
	if err != nil || len(threads) == 0 {
		return nil, wrapError(err, "select threads user_id=%s", userID)
	}
	return threads, s.setLastMessages(ctx, threads)
}

// setLastMessages does not use last_seq, whose message is absent after its sender deletes their account.
func (s *Store) setLastMessages(ctx context.Context, threads []domain.ThreadSummary) error {
	threadIDs := make([]any, len(threads))
	for index, thread := range threads {
		threadIDs[index] = thread.ID
	}
	lastMessages, err := selectMessages(ctx, s.db, `
		(SELECT thread_id, MAX(seq) AS seq FROM messages WHERE thread_id IN (`+repeatList("?", len(threadIDs))+`) GROUP BY thread_id) latest
		STRAIGHT_JOIN messages m ON m.thread_id = latest.thread_id AND m.seq = latest.seq`, threadIDs...)
	lastMessageByThreadID := make(map[string]*domain.Message, len(lastMessages))
	for _, message := range lastMessages {
		lastMessageByThreadID[message.ThreadID] = &message
	}
	for index := range threads {
		threads[index].LastMessage = lastMessageByThreadID[threads[index].ID]
	}
	return err
}

// MarkThreadRead moves the caller's read position forward to seq, and sets the read receipts of the other side.
func (s *Store) MarkThreadRead(ctx context.Context, access domain.GymAccess, seq int64) error {
	thread := access.Thread
	_, err := s.db.ExecContext(ctx, `
		INSERT INTO thread_reads (thread_id, user_id, read_seq) SELECT id, ?, LEAST(?, last_seq) FROM threads WHERE id = ?
		ON DUPLICATE KEY UPDATE read_seq = GREATEST(read_seq, VALUES(read_seq))`, access.Caller.UserID, seq, thread.ID)
	// A coach who only supervises a minor's thread is not its addressee.
	if err != nil || !domain.CanWriteThread(access) {
		return wrapError(err, "upsert read position thread_id=%s", thread.ID)
	}
	return s.runGymTransaction(ctx, thread.GymID, func(tx *sqlx.Tx) error {
		isStaff := access.Caller.UserID != thread.FighterID
		_, err := tx.ExecContext(ctx, `
			UPDATE messages SET read_at = ? WHERE thread_id = ? AND seq <= ? AND read_at IS NULL AND (sender_id = ?) = ?`,
			s.now(), thread.ID, seq, thread.FighterID, isStaff)
		if err != nil {
			return wrapError(err, "update read receipts thread_id=%s", thread.ID)
		}
		return notifyStaffAndFighters(ctx, tx, thread.GymID, thread.FighterID)
	})
}

// ensureThread keeps an existing thread, so that a fighter who rejoins continues it. It requires lockGym.
func ensureThread(ctx context.Context, tx *sqlx.Tx, thread domain.Thread) error {
	thread.ID = uuid.NewString()
	return executeStatements(ctx, tx, thread, `
		INSERT INTO threads (id, gym_id, fighter_id, specialist_id)
		SELECT :id, :gym_id, :fighter_id, :specialist_id FROM DUAL WHERE NOT EXISTS (
			SELECT 1 FROM threads WHERE gym_id = :gym_id AND fighter_id = :fighter_id AND specialist_id <=> :specialist_id)`)
}
