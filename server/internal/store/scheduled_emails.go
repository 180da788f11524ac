package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// EmailProcessor handles one due e-mail. With isRescheduled, next replaces it. Otherwise it is deleted.
type EmailProcessor func(email domain.ScheduledEmail) (next domain.ScheduledEmail, isRescheduled bool)

// ProcessDueEmail runs process on the e-mail that has been due longest. Its row stays locked meanwhile,
// so other processes skip it, a cancellation waits for it, and a crash leaves it due.
func (s *Store) ProcessDueEmail(ctx context.Context, process EmailProcessor) (isFound bool, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		var email domain.ScheduledEmail
		err := tx.GetContext(ctx, &email, `
			SELECT id, kind, gym_id, source_id, user_id, reminder_min, due_at, expires_at, attempt_count
			FROM scheduled_emails FORCE INDEX (by_due_time) WHERE due_at <= ? ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED`, s.now())
		if errors.Is(err, sql.ErrNoRows) {
			return nil
		}
		if err != nil {
			return wrapError(err, "claim scheduled e-mail")
		}
		isFound = true
		next, isRescheduled := process(email)
		if !isRescheduled {
			return executeStatements(ctx, tx, email, `DELETE FROM scheduled_emails WHERE id = :id`)
		}
		return executeStatements(ctx, tx, next, `
			UPDATE scheduled_emails SET due_at = :due_at, expires_at = :expires_at, attempt_count = :attempt_count WHERE id = :id`)
	})
	return isFound, err
}

func insertScheduledEmails(ctx context.Context, tx *sqlx.Tx, emails []domain.ScheduledEmail) error {
	if len(emails) == 0 {
		return nil
	}
	for index := range emails {
		emails[index].ID = uuid.NewString()
	}
	return executeStatements(ctx, tx, emails, `
		INSERT INTO scheduled_emails (id, kind, gym_id, source_id, user_id, reminder_min, due_at, expires_at)
		VALUES (:id, :kind, :gym_id, :source_id, :user_id, :reminder_min, :due_at, :expires_at)`)
}

func deleteScheduledEmails(ctx context.Context, tx *sqlx.Tx, kind domain.EmailKind, gymID, sourceID string, userIDs []string) error {
	if len(userIDs) == 0 {
		return nil
	}
	return deleteEmailsWhere(ctx, tx, `gym_id = ? AND source_id = ? AND kind = ? AND user_id IN (?)`, gymID, sourceID, kind, userIDs)
}

// deleteEmailsWhere deletes by primary key. A DELETE through a secondary index holds that index entry
// while it waits for the row, which deadlocks with the DELETE of ProcessDueEmail.
func deleteEmailsWhere(ctx context.Context, tx *sqlx.Tx, condition string, args ...any) error {
	var ids []string
	query, args, err := sqlx.In(`SELECT id FROM scheduled_emails WHERE `+condition, args...)
	if err == nil {
		err = tx.SelectContext(ctx, &ids, query, args...)
	}
	if err != nil {
		return wrapError(err, "select scheduled e-mails")
	}
	return executeForIDs(ctx, tx, `DELETE FROM scheduled_emails WHERE id IN (?)`, ids)
}
