package httpapi

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"roundbook/server/internal/domain"
)

func (a *API) startAuthSession(w http.ResponseWriter, r *http.Request, userID string) error {
	session := domain.AuthSession{ID: uuid.NewString(), UserID: userID, ExpiresAt: a.Now().Add(domain.AuthSessionLifetime)}
	if err := a.Store.CreateAuthSession(r.Context(), session); err != nil {
		return err
	}
	return a.writeAuthSession(w, r, session)
}

func (a *API) refreshAuthSession(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	session.ExpiresAt = a.Now().Add(domain.AuthSessionLifetime)
	if err := a.Store.ExtendAuthSession(r.Context(), session); err != nil {
		return err
	}
	return a.writeAuthSession(w, r, session)
}

func (a *API) revokeAuthSession(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	return writeNoContent(w, a.Store.RevokeAuthSession(r.Context(), session.ID))
}

func (a *API) writeAuthSession(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	account, err := a.Store.GetAccount(r.Context(), session.UserID)
	if err != nil {
		return err
	}
	token, err := a.Tokens.SignToken(session)
	if err != nil {
		return fmt.Errorf("sign session token user_id=%s: %w", session.UserID, err)
	}
	return writeJSON(w, http.StatusOK, map[string]any{"sessionToken": token, "user": account})
}
