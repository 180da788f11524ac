package httpapi

import (
	"cmp"
	"net/http"

	"roundbook/server/internal/domain"
)

// gymHandlerFunc is a handlerFunc for a request that a domain.Permission has allowed.
type gymHandlerFunc func(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error

// requirePermission guards every route under /gyms/{gymId}. An unknown id gets the same 403 as a refusal.
func (a *API) requirePermission(permission domain.Permission, handler gymHandlerFunc) handlerFunc {
	return a.requireSession(func(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
		access, err := a.loadGymAccess(r, session.UserID)
		if err != nil {
			return err
		}
		if !permission(access) {
			return domain.ErrGymAccessDenied
		}
		return handler(w, r, access)
	})
}

func (a *API) loadGymAccess(r *http.Request, userID string) (access domain.GymAccess, err error) {
	gymID := r.PathValue("gymId")
	if access.Caller, err = a.Store.FindMember(r.Context(), gymID, userID); err != nil {
		return access, err
	}
	if threadID := r.PathValue("threadId"); threadID != "" {
		if access.Thread, err = a.Store.GetThread(r.Context(), gymID, threadID); err != nil {
			return access, err
		}
	}
	if subjectID := cmp.Or(r.PathValue("fighterId"), r.PathValue("userId"), access.Thread.FighterID); subjectID != "" {
		access.Subject, err = a.Store.FindMember(r.Context(), gymID, subjectID)
	}
	return access, err
}
