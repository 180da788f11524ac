package store

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// ScanRequest identifies one scan against the user's daily quota.
type ScanRequest struct {
	UserID      string
	RequestHash []byte
	Location    *time.Location
	ScanLimit   int
}

// GetScanUsage returns the usage of the current quota day: today in location,
// or a later date that the user has already scanned on.
func (s *Store) GetScanUsage(ctx context.Context, userID string, location *time.Location) (domain.ScanUsage, error) {
	return s.getScanUsage(ctx, s.db, userID, location)
}

func (s *Store) getScanUsage(ctx context.Context, queryer sqlx.QueryerContext, userID string, location *time.Location) (domain.ScanUsage, error) {
	year, month, day := s.now().In(location).Date()
	usage := domain.ScanUsage{QuotaDate: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
	err := sqlx.GetContext(ctx, queryer, &usage, `
		SELECT quota_date, COUNT(*) AS scan_count FROM scan_reservations
		WHERE user_id = ? AND quota_date >= ?
		GROUP BY quota_date ORDER BY quota_date DESC LIMIT 1`, userID, usage.QuotaDate)
	if errors.Is(err, sql.ErrNoRows) {
		return usage, nil
	}
	return usage, wrapError(err, "select scan usage user_id=%s", userID)
}

// ReserveScan counts the request, or returns domain.ErrScanLimitReached.
// isNew is false for a retry, which is not counted again.
func (s *Store) ReserveScan(ctx context.Context, request ScanRequest) (isNew bool, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := lockUser(ctx, tx, request.UserID); err != nil {
			return err
		}
		usage, err := s.getScanUsage(ctx, tx, request.UserID, request.Location)
		if err != nil {
			return err
		}
		// The previous day's rows stay, so that a retry across midnight counts once.
		_, err = tx.ExecContext(ctx, `DELETE FROM scan_reservations WHERE user_id = ? AND quota_date < ?`,
			request.UserID, usage.QuotaDate.AddDate(0, 0, -1))
		if err != nil {
			return err
		}
		err = tx.GetContext(ctx, &isNew, `
			SELECT COUNT(*) = 0 FROM scan_reservations WHERE user_id = ? AND request_hash = ?`, request.UserID, request.RequestHash)
		if err != nil || !isNew {
			return err
		}
		if usage.ScanCount >= request.ScanLimit {
			return domain.ErrScanLimitReached
		}
		_, err = tx.ExecContext(ctx, `INSERT INTO scan_reservations (user_id, quota_date, request_hash) VALUES (?, ?, ?)`,
			request.UserID, usage.QuotaDate, request.RequestHash)
		return err
	})
	return isNew, wrapError(err, "reserve scan user_id=%s", request.UserID)
}

// ReleaseScan reverts ReserveScan after a failed scan.
func (s *Store) ReleaseScan(ctx context.Context, request ScanRequest) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM scan_reservations WHERE user_id = ? AND request_hash = ?`, request.UserID, request.RequestHash)
	return wrapError(err, "release scan user_id=%s", request.UserID)
}
