package httpapi

import (
	"net/http"
	"strings"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
)

func (a *API) createGym(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	var body domain.Gym
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	if _, err := domain.ParseTimeZone(body.TimeZone); err != nil {
		return err
	}
	gym, err := a.Store.CreateGym(r.Context(), session.UserID, strings.TrimSpace(body.Name), body.TimeZone)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, gym)
}

func (a *API) renameGym(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	var body domain.Gym
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return writeNoContent(w, a.Store.RenameGym(r.Context(), access.Caller.GymID, strings.TrimSpace(body.Name)))
}

func (a *API) closeGym(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	return writeNoContent(w, a.Store.CloseGym(r.Context(), access.Caller.GymID))
}

func (a *API) regenerateJoinCode(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	gym, err := a.Store.RegenerateJoinCode(r.Context(), access.Caller.GymID)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, gym)
}

func (a *API) transferGym(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	var body struct {
		UserID string `json:"userId"`
	}
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return writeNoContent(w, a.Store.TransferGym(r.Context(), access.Caller.GymID, body.UserID))
}

func (a *API) joinGym(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	var body struct {
		JoinCode string `json:"joinCode"`
	}
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return a.admitUser(w, r, session.UserID, func() error {
		return a.Store.JoinGym(r.Context(), session.UserID, auth.NormalizeCode(body.JoinCode))
	})
}

// admitUser counts the attempt before redeemCode and refunds a success, so concurrent guesses cannot exceed the limit.
func (a *API) admitUser(w http.ResponseWriter, r *http.Request, userID string, redeemCode func() error) error {
	if err := a.Store.ConsumeRateLimit(r.Context(), domain.FailedGymCodes, userID); err != nil {
		return err
	}
	if err := redeemCode(); err != nil {
		return err
	}
	if err := a.Store.RefundRateLimit(r.Context(), domain.FailedGymCodes, userID); err != nil {
		return err
	}
	member, err := a.Store.FindActiveMember(r.Context(), userID)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, member)
}

func (a *API) removeMember(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	return writeNoContent(w, a.Store.RemoveMember(r.Context(), access.Caller.GymID, access.Subject.UserID))
}

func (a *API) assignFighters(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	var body struct {
		FighterIDs []string `json:"fighterIds"`
	}
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return writeNoContent(w, a.Store.AssignFighters(r.Context(), access.Caller.GymID, access.Subject.UserID, body.FighterIDs))
}
