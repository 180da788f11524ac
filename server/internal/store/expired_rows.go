package store

import (
	"context"
	"time"
)

// expiredRowRetention lets a sign-in link answer link_expired, not link_invalid, for a day.
const expiredRowRetention = 24 * time.Hour

// DeleteExpiredRows removes old sign-in links, auth sessions, rate-limit windows and invitations.
func (s *Store) DeleteExpiredRows(ctx context.Context) error {
	cutoff := s.now().Add(-expiredRowRetention)
	for _, table := range []string{"sign_in_links", "auth_sessions", "rate_limits", "invitations"} {
		if _, err := s.db.ExecContext(ctx, `DELETE FROM `+table+` WHERE expires_at < ?`, cutoff); err != nil {
			return wrapError(err, "delete expired rows table=%s", table)
		}
	}
	return nil
}
