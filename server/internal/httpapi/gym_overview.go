package httpapi

import (
	"context"
	"net/http"

	"roundbook/server/internal/domain"
)

type currentGymResponse struct {
	Gym            domain.Gym             `json:"gym"`
	Membership     domain.Member          `json:"membership"`
	Members        []domain.Member        `json:"members"`
	FormerFighters []domain.FormerFighter `json:"formerFighters"`
	Invitations    []domain.Invitation    `json:"invitations"`
	Bookings       []domain.Booking       `json:"bookings"`
}

func (a *API) getGymOverview(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	ctx := r.Context()
	caller, err := a.Store.FindActiveMember(ctx, session.UserID)
	if err != nil {
		return err
	}
	var members []domain.Member
	var current *currentGymResponse
	if caller.IsActive() {
		if members, err = a.Store.ListMembers(ctx, caller.GymID); err != nil {
			return err
		}
		if current, err = a.loadCurrentGym(ctx, caller, members); err != nil {
			return err
		}
	}
	caller.UserID = session.UserID
	threads, err := a.listReadableThreads(ctx, caller, members)
	if err != nil {
		return err
	}
	hasMessageEmails, err := a.Store.HasMessageEmails(ctx, session.UserID)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"current": current, "threads": threads, "hasMessageEmails": hasMessageEmails})
}

func (a *API) loadCurrentGym(ctx context.Context, caller domain.Member, members []domain.Member) (current *currentGymResponse, err error) {
	current = &currentGymResponse{
		Membership:     caller,
		Members:        domain.ListPermittedSubjects(domain.CanSeeMember, caller, members),
		FormerFighters: []domain.FormerFighter{},
		Invitations:    []domain.Invitation{},
	}
	if current.Gym, err = a.Store.GetGym(ctx, caller.GymID); err != nil {
		return nil, err
	}
	if current.Bookings, err = a.listReadableBookings(ctx, caller); err != nil {
		return nil, err
	}
	access := domain.GymAccess{Caller: caller}
	if !domain.IsCoach(access) {
		current.Gym.JoinCode, current.Gym.CodeExpiresAt = nil, nil
		return current, nil
	}
	if current.FormerFighters, err = a.Store.ListFormerFighters(ctx, caller.GymID); err != nil {
		return nil, err
	}
	if domain.IsOwner(access) {
		current.Invitations, err = a.Store.ListInvitations(ctx, caller.GymID)
	}
	return current, err
}
