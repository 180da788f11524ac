package store

import (
	"context"
	"crypto/subtle"
	"slices"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

const selectSignInLinks = `SELECT token_hash, code_hash, email, attempt_count, is_used, expires_at FROM sign_in_links `

// CreateSignInLink stores a new link.
func (s *Store) CreateSignInLink(ctx context.Context, link domain.SignInLink) error {
	_, err := s.db.NamedExecContext(ctx, `
		INSERT INTO sign_in_links (token_hash, code_hash, email, expires_at)
		VALUES (:token_hash, :code_hash, :email, :expires_at)`, link)
	return wrapError(err, "insert sign-in link")
}

// RedeemLinkToken marks the link as used and returns its user, who is created if needed.
func (s *Store) RedeemLinkToken(ctx context.Context, tokenHash []byte) (userID string, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		var link domain.SignInLink
		if err := tx.GetContext(ctx, &link, selectSignInLinks+`WHERE token_hash = ? FOR UPDATE`, tokenHash); err != nil {
			return wrapError(replaceNoRows(err, domain.ErrLinkInvalid), "select sign-in link")
		}
		if err := link.CheckRedeemable(s.now()); err != nil {
			return err
		}
		if _, err := tx.ExecContext(ctx, `UPDATE sign_in_links SET is_used = TRUE WHERE token_hash = ?`, tokenHash); err != nil {
			return wrapError(err, "update sign-in link")
		}
		userID, err = s.ensureUser(ctx, tx, link.Email)
		return err
	})
	return userID, err
}

// RedeemVerificationCode counts one attempt against every link of email,
// then redeems the link whose code matches.
func (s *Store) RedeemVerificationCode(ctx context.Context, email string, codeHash []byte) (string, error) {
	links, err := s.countCodeAttempt(ctx, email)
	if err != nil {
		return "", err
	}
	if len(links) == 0 {
		return "", domain.ErrCodeInvalid
	}
	links = slices.DeleteFunc(links, func(link domain.SignInLink) bool { return link.AttemptCount > domain.MaxCodeAttempts })
	if len(links) == 0 {
		return "", domain.ErrCodeLocked
	}
	for _, link := range links {
		if subtle.ConstantTimeCompare(link.CodeHash, codeHash) == 1 {
			return s.RedeemLinkToken(ctx, link.TokenHash)
		}
	}
	return "", domain.ErrCodeInvalid
}

func (s *Store) countCodeAttempt(ctx context.Context, email string) (links []domain.SignInLink, err error) {
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := tx.ExecContext(ctx, `UPDATE sign_in_links SET attempt_count = attempt_count + 1 WHERE email = ?`, email); err != nil {
			return err
		}
		return tx.SelectContext(ctx, &links, selectSignInLinks+`WHERE email = ?`, email)
	})
	return links, wrapError(err, "count verification attempt")
}
