package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

const messagePageSize = 50

// ListMessages returns one page of the messages before beforeSeq, newest first.
func (s *Store) ListMessages(ctx context.Context, threadID string, beforeSeq int64) (messages []domain.Message, hasMore bool, err error) {
	rows, err := selectMessages(ctx, s.db, `messages m WHERE m.thread_id = ? AND m.seq < ? ORDER BY m.seq DESC LIMIT ?`, threadID, beforeSeq, messagePageSize+1)
	messages, hasMore = splitPage(rows, messagePageSize)
	return messages, hasMore, err
}

// FindUnreadMessage returns the oldest message that userID has not read, or the zero Message.
func (s *Store) FindUnreadMessage(ctx context.Context, threadID, userID string) (domain.Message, error) {
	return getFirstRow(selectMessages(ctx, s.db, `
		messages m JOIN thread_reads r ON r.thread_id = m.thread_id AND m.seq > r.read_seq AND m.sender_id <> r.user_id
		WHERE r.thread_id = ? AND r.user_id = ? ORDER BY m.seq LIMIT 1`, threadID, userID))
}

// SaveMessage appends the ID, Text and SentAt of message to access.Thread, from access.Caller.
// For a repeated id it returns the stored message.
func (s *Store) SaveMessage(ctx context.Context, access domain.GymAccess, message domain.Message) (stored domain.Message, err error) {
	thread := access.Thread
	message.ThreadID, message.SenderID = thread.ID, access.Caller.UserID
	err = s.runGymTransaction(ctx, thread.GymID, func(tx *sqlx.Tx) error {
		if stored, err = findMessage(ctx, tx, thread.ID, message.ID); err != nil || stored.ID != "" {
			return err
		}
		err := executeStatements(ctx, tx, message,
			`UPDATE threads SET last_seq = last_seq + 1 WHERE id = :thread_id`,
			`INSERT INTO messages (thread_id, seq, id, sender_id, text, sent_at)
			SELECT id, last_seq, :id, :sender_id, :text, :sent_at FROM threads WHERE id = :thread_id`)
		if err != nil {
			return err
		}
		if stored, err = findMessage(ctx, tx, thread.ID, message.ID); err != nil {
			return err
		}
		if err := s.scheduleUnreadEmails(ctx, tx, access, stored); err != nil {
			return err
		}
		return notifyStaffAndFighters(ctx, tx, thread.GymID, thread.FighterID)
	})
	return stored, err
}

// HasMessageEmails reports whether the user gets an e-mail about an unread message.
func (s *Store) HasMessageEmails(ctx context.Context, userID string) (isEnabled bool, err error) {
	err = s.db.GetContext(ctx, &isEnabled, `SELECT has_message_emails FROM users WHERE id = ?`, userID)
	return isEnabled, wrapError(err, "select has_message_emails user_id=%s", userID)
}

// SetMessageEmails stores the result of HasMessageEmails.
func (s *Store) SetMessageEmails(ctx context.Context, userID string, isEnabled bool) error {
	_, err := s.db.ExecContext(ctx, `UPDATE users SET has_message_emails = ? WHERE id = ?`, isEnabled, userID)
	return wrapError(err, "update has_message_emails user_id=%s", userID)
}

// scheduleUnreadEmails addresses the other side: the staff for a fighter's message, and otherwise the fighter.
func (s *Store) scheduleUnreadEmails(ctx context.Context, tx *sqlx.Tx, access domain.GymAccess, message domain.Message) error {
	thread := access.Thread
	if message.SenderID != thread.FighterID {
		return scheduleUnreadEmail(ctx, tx, thread.GymID, thread.FighterID, message)
	}
	members, err := s.listMembers(ctx, tx, thread.GymID)
	if err != nil {
		return err
	}
	for _, writer := range domain.ListPermittedMembers(domain.CanWriteThread, access, members) {
		if writer.UserID == message.SenderID {
			continue
		}
		if err := scheduleUnreadEmail(ctx, tx, thread.GymID, writer.UserID, message); err != nil {
			return err
		}
	}
	return nil
}

// scheduleUnreadEmail does nothing until userID has read the message of the previous e-mail.
func scheduleUnreadEmail(ctx context.Context, tx *sqlx.Tx, gymID, userID string, message domain.Message) error {
	result, err := tx.ExecContext(ctx, `
		INSERT INTO thread_reads (thread_id, user_id, emailed_seq) VALUES (?, ?, ?)
		ON DUPLICATE KEY UPDATE emailed_seq = IF(emailed_seq <= read_seq, VALUES(emailed_seq), emailed_seq)`,
		message.ThreadID, userID, message.Seq)
	if err != nil {
		return wrapError(err, "upsert emailed_seq user_id=%s", userID)
	}
	if changedRowCount, err := result.RowsAffected(); err != nil || changedRowCount == 0 {
		return err
	}
	if err := deleteScheduledEmails(ctx, tx, domain.EmailUnreadMessage, gymID, message.ThreadID, []string{userID}); err != nil {
		return err
	}
	return insertScheduledEmails(ctx, tx, []domain.ScheduledEmail{{
		Kind: domain.EmailUnreadMessage, GymID: gymID, SourceID: message.ThreadID, UserID: userID,
		DueAt: message.SentAt.Add(domain.UnreadEmailDelay), ExpiresAt: message.SentAt.Add(domain.UnreadEmailLifetime),
	}})
}

func findMessage(ctx context.Context, tx *sqlx.Tx, threadID, messageID string) (domain.Message, error) {
	return getFirstRow(selectMessages(ctx, tx, `messages m WHERE m.thread_id = ? AND m.id = ?`, threadID, messageID))
}

// selectMessages reads the table with the alias m. clauses is the constant SQL after FROM.
func selectMessages(ctx context.Context, queryer sqlx.QueryerContext, clauses string, args ...any) (messages []domain.Message, err error) {
	err = sqlx.SelectContext(ctx, queryer, &messages, `
		SELECT m.id, m.thread_id, m.seq, m.sender_id, `+buildNameExpression("m.sender_id")+` AS sender_name, m.text, m.sent_at, m.read_at
		FROM `+clauses, args...)
	return messages, wrapError(err, "select messages")
}
