package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

const selectInvitations = `SELECT id, gym_id, email, role, specialty, expires_at FROM invitations WHERE expires_at > ? `

// CreateInvitation sets the id and expiry, and replaces the gym's earlier invitation to the same address.
func (s *Store) CreateInvitation(ctx context.Context, invitation domain.Invitation) error {
	invitation.ID, invitation.ExpiresAt = uuid.NewString(), s.now().Add(domain.GymCodeLifetime)
	return s.updateGym(ctx, invitation.GymID, func(tx *sqlx.Tx) error {
		return executeStatements(ctx, tx, invitation,
			`DELETE FROM invitations WHERE email = :email AND gym_id = :gym_id`,
			`INSERT INTO invitations (id, gym_id, email, role, specialty, code_hash, expires_at)
			VALUES (:id, :gym_id, :email, :role, :specialty, :code_hash, :expires_at)`)
	})
}

// ListInvitations returns the gym's unexpired invitations.
func (s *Store) ListInvitations(ctx context.Context, gymID string) ([]domain.Invitation, error) {
	invitations := []domain.Invitation{}
	err := s.db.SelectContext(ctx, &invitations, selectInvitations+`AND gym_id = ? ORDER BY email`, s.now(), gymID)
	return invitations, wrapError(err, "select invitations gym_id=%s", gymID)
}

// RevokeInvitation deletes the invitation if it exists.
func (s *Store) RevokeInvitation(ctx context.Context, gymID, invitationID string) error {
	return s.updateGym(ctx, gymID, func(tx *sqlx.Tx) error { return deleteInvitation(ctx, tx, gymID, invitationID) })
}

// AcceptInvitation deletes the invitation and gives userID its role, in place of any role in that gym.
func (s *Store) AcceptInvitation(ctx context.Context, userID string, codeHash []byte) error {
	invitation, err := s.getInvitation(ctx, s.db, codeHash)
	if err != nil {
		return err
	}
	return s.runAdmission(ctx, invitation.GymID, userID, func(tx *sqlx.Tx, existing domain.Member) error {
		// Another user can have accepted it before the gym was locked.
		if _, err := s.getInvitation(ctx, tx, codeHash); err != nil {
			return err
		}
		if err := deleteInvitation(ctx, tx, invitation.GymID, invitation.ID); err != nil {
			return err
		}
		if existing.IsActive() {
			if err := s.endMembership(ctx, tx, invitation.GymID, userID); err != nil {
				return err
			}
		}
		return s.startMembership(ctx, tx, domain.Member{GymID: invitation.GymID, UserID: userID, Role: invitation.Role, Specialty: invitation.Specialty})
	})
}

func (s *Store) getInvitation(ctx context.Context, queryer sqlx.QueryerContext, codeHash []byte) (invitation domain.Invitation, err error) {
	err = sqlx.GetContext(ctx, queryer, &invitation, selectInvitations+`AND code_hash = ?`, s.now(), codeHash)
	return invitation, wrapError(replaceNoRows(err, domain.ErrInvitationNotFound), "select invitation by code")
}

func deleteInvitation(ctx context.Context, tx *sqlx.Tx, gymID, invitationID string) error {
	_, err := tx.ExecContext(ctx, `DELETE FROM invitations WHERE gym_id = ? AND id = ?`, gymID, invitationID)
	return wrapError(err, "delete invitation id=%s", invitationID)
}
