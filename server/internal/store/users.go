package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// EnsureUser returns the id of the user with the normalized email, and creates the user if needed.
func (s *Store) EnsureUser(ctx context.Context, email string) (userID string, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		userID, err = s.ensureUser(ctx, tx, email)
		return err
	})
	return userID, err
}

func (s *Store) ensureUser(ctx context.Context, tx *sqlx.Tx, email string) (string, error) {
	newID := uuid.NewString()
	_, err := tx.ExecContext(ctx, `
		INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
		ON DUPLICATE KEY UPDATE created_at = created_at`, newID, email, s.now())
	if err != nil {
		return "", wrapError(err, "insert user")
	}
	userID, err := findUserID(ctx, tx, email)
	if err != nil || userID != newID {
		return userID, err
	}
	_, err = tx.ExecContext(ctx, `INSERT INTO sync_counters (user_id) VALUES (?)`, userID)
	return userID, wrapError(err, "insert sync counter user_id=%s", userID)
}

// FindUserID returns the id of the user with the normalized email, or domain.ErrUserNotFound.
func (s *Store) FindUserID(ctx context.Context, email string) (string, error) {
	return findUserID(ctx, s.db, email)
}

func findUserID(ctx context.Context, queryer sqlx.QueryerContext, email string) (string, error) {
	var userID string
	err := sqlx.GetContext(ctx, queryer, &userID, `SELECT id FROM users WHERE email = ?`, email)
	return userID, wrapError(replaceNoRows(err, domain.ErrUserNotFound), "select user by email")
}

// GetAccount returns the user with the tier that the subscription grants now.
func (s *Store) GetAccount(ctx context.Context, userID string) (domain.Account, error) {
	account := domain.Account{Tier: domain.TierFree}
	err := s.db.GetContext(ctx, &account, `SELECT id, email, created_at FROM users WHERE id = ?`, userID)
	if err != nil {
		return account, wrapError(replaceNoRows(err, domain.ErrUserNotFound), "select user id=%s", userID)
	}
	var subscription domain.Subscription
	err = s.db.GetContext(ctx, &subscription, `SELECT product, status, expires_at FROM subscriptions WHERE user_id = ?`, userID)
	if errors.Is(err, sql.ErrNoRows) {
		return account, nil
	}
	if err != nil {
		return account, wrapError(err, "select subscription user_id=%s", userID)
	}
	if subscription.IsPaid(s.now()) {
		account.Tier = subscription.Product
	} else {
		subscription.Status = domain.SubscriptionExpired
	}
	account.Subscription = &subscription
	return account, nil
}

// SaveSubscription replaces the user's subscription.
func (s *Store) SaveSubscription(ctx context.Context, userID string, subscription domain.Subscription) error {
	_, err := s.db.ExecContext(ctx, `
		INSERT INTO subscriptions (user_id, product, status, expires_at) VALUES (?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE product = VALUES(product), status = VALUES(status), expires_at = VALUES(expires_at)`,
		userID, subscription.Product, subscription.Status, subscription.ExpiresAt)
	return wrapError(err, "upsert subscription user_id=%s", userID)
}

// lockUser serializes the user's transactions and returns the last sync sequence number.
// It locks sync_counters, because locking users deadlocks through the foreign keys.
func lockUser(ctx context.Context, tx *sqlx.Tx, userID string) (lastSeq int64, err error) {
	err = tx.GetContext(ctx, &lastSeq, `SELECT last_seq FROM sync_counters WHERE user_id = ? FOR UPDATE`, userID)
	return lastSeq, wrapError(replaceNoRows(err, domain.ErrUnauthorized), "lock sync counter user_id=%s", userID)
}
