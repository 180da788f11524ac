package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// ListNotes returns the gym's notes about the fighter, newest first.
func (s *Store) ListNotes(ctx context.Context, gymID, fighterID string) ([]domain.Note, error) {
	notes := []domain.Note{}
	err := s.db.SelectContext(ctx, &notes, `
		SELECT n.id, n.fighter_id, n.author_id, `+buildNameExpression("n.author_id")+` AS author_name, n.text, n.written_at, n.updated_at
		FROM notes n WHERE n.gym_id = ? AND n.fighter_id = ? AND NOT n.deleted ORDER BY n.written_at DESC, n.id`, gymID, fighterID)
	return notes, wrapError(err, "select notes fighter_id=%s", fighterID)
}

// SaveNote applies last write wins. It returns domain.ErrGymAccessDenied for another author's note.
func (s *Store) SaveNote(ctx context.Context, note domain.Note) error {
	if note.Deleted {
		note.Text = ""
	}
	return s.runGymTransaction(ctx, note.GymID, func(tx *sqlx.Tx) error {
		stored := domain.Note{AuthorID: note.AuthorID}
		err := tx.GetContext(ctx, &stored, `
			SELECT author_id, updated_at FROM notes WHERE gym_id = ? AND fighter_id = ? AND id = ?`, note.GymID, note.FighterID, note.ID)
		if err != nil && !errors.Is(err, sql.ErrNoRows) {
			return wrapError(err, "select note id=%s", note.ID)
		}
		if stored.AuthorID != note.AuthorID {
			return domain.ErrGymAccessDenied
		}
		if note.UpdatedAt <= stored.UpdatedAt {
			return nil
		}
		_, err = tx.NamedExecContext(ctx, `
			INSERT INTO notes (gym_id, fighter_id, id, author_id, text, written_at, updated_at, deleted)
			VALUES (:gym_id, :fighter_id, :id, :author_id, :text, :written_at, :updated_at, :deleted)
			ON DUPLICATE KEY UPDATE text = VALUES(text), written_at = VALUES(written_at),
				updated_at = VALUES(updated_at), deleted = VALUES(deleted)`, note)
		if err != nil {
			return wrapError(err, "upsert note id=%s", note.ID)
		}
		return notifyStaffAndFighters(ctx, tx, note.GymID)
	})
}
