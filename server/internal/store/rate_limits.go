package store

import (
	"context"

	"roundbook/server/internal/domain"
)

// ConsumeRateLimit counts one event for subject, or returns a KindRateLimited error.
// The subject is an e-mail address, an IP address or a user id.
func (s *Store) ConsumeRateLimit(ctx context.Context, limit domain.RateLimit, subject string) error {
	now := s.now()
	// Assignments run in order, so event_count must read expires_at before it changes.
	_, err := s.db.ExecContext(ctx, `
		INSERT INTO rate_limits (subject, scope, event_count, expires_at) VALUES (?, ?, 0, ?)
		ON DUPLICATE KEY UPDATE
			event_count = IF(expires_at <= ?, 0, event_count),
			expires_at = IF(expires_at <= ?, VALUES(expires_at), expires_at)`,
		subject, limit.Scope, now.Add(limit.Window), now, now)
	if err != nil {
		return wrapError(err, "open rate-limit window scope=%s", limit.Scope)
	}
	result, err := s.db.ExecContext(ctx, `
		UPDATE rate_limits SET event_count = event_count + 1 WHERE subject = ? AND scope = ? AND event_count < ?`,
		subject, limit.Scope, limit.MaxEvents)
	if err != nil {
		return wrapError(err, "consume rate limit scope=%s", limit.Scope)
	}
	rowCount, err := result.RowsAffected()
	if err == nil && rowCount == 0 {
		return domain.NewError(domain.KindRateLimited, "rate_limited", "%s allows %d per %s", limit.Scope, limit.MaxEvents, limit.Window)
	}
	return err
}

// RefundRateLimit reverts one ConsumeRateLimit call.
func (s *Store) RefundRateLimit(ctx context.Context, limit domain.RateLimit, subject string) error {
	_, err := s.db.ExecContext(ctx, `
		UPDATE rate_limits SET event_count = event_count - 1 WHERE subject = ? AND scope = ? AND event_count > 0`,
		subject, limit.Scope)
	return wrapError(err, "refund rate limit scope=%s", limit.Scope)
}
