package store

import (
	"context"

	"roundbook/server/internal/domain"
)

// CreateAuthSession stores a new session.
func (s *Store) CreateAuthSession(ctx context.Context, session domain.AuthSession) error {
	_, err := s.db.NamedExecContext(ctx, `
		INSERT INTO auth_sessions (id, user_id, expires_at) VALUES (:id, :user_id, :expires_at)`, session)
	return wrapError(err, "insert auth session user_id=%s", session.UserID)
}

// ExtendAuthSession stores session.ExpiresAt. A revoked session stays revoked.
func (s *Store) ExtendAuthSession(ctx context.Context, session domain.AuthSession) error {
	_, err := s.db.NamedExecContext(ctx, `UPDATE auth_sessions SET expires_at = :expires_at WHERE id = :id`, session)
	return wrapError(err, "update auth session user_id=%s", session.UserID)
}

// GetAuthSession returns domain.ErrUnauthorized for a revoked session.
func (s *Store) GetAuthSession(ctx context.Context, sessionID string) (domain.AuthSession, error) {
	var session domain.AuthSession
	err := s.db.GetContext(ctx, &session, `SELECT id, user_id, expires_at FROM auth_sessions WHERE id = ?`, sessionID)
	return session, wrapError(replaceNoRows(err, domain.ErrUnauthorized), "select auth session")
}

// RevokeAuthSession invalidates every token of the session.
func (s *Store) RevokeAuthSession(ctx context.Context, sessionID string) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM auth_sessions WHERE id = ?`, sessionID)
	return wrapError(err, "delete auth session")
}
