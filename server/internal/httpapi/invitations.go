package httpapi

import (
	"errors"
	"net/http"
	"net/url"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/mail"
)

func (a *API) inviteStaff(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	invitation, err := readInvitation(w, r)
	if err != nil {
		return err
	}
	owner := access.Caller
	gym, err := a.Store.GetGym(r.Context(), owner.GymID)
	if err != nil {
		return err
	}
	if err := a.Store.ConsumeRateLimit(r.Context(), domain.InvitationsPerOwner, owner.UserID); err != nil {
		return err
	}
	// The e-mail is sent first, so that the gym never lists an invitation that nobody received.
	code := auth.GenerateCode(domain.InvitationCodeLength)
	linkURL := a.PublicURL + "/invitations/open?invitationCode=" + code
	if err := a.Mail.Send(r.Context(), mail.NewInvitationMessage(invitation, owner.Name, gym.Name, linkURL, code)); err != nil {
		return errors.Join(errMailUnavailable, err, a.Store.RefundRateLimit(r.Context(), domain.InvitationsPerOwner, owner.UserID))
	}
	invitation.GymID, invitation.CodeHash = gym.ID, auth.HashSecret(code)
	if err := a.Store.CreateInvitation(r.Context(), invitation); err != nil {
		return err
	}
	w.WriteHeader(http.StatusAccepted)
	return nil
}

func readInvitation(w http.ResponseWriter, r *http.Request) (invitation domain.Invitation, err error) {
	if err := readValidJSON(w, r, &invitation); err != nil {
		return invitation, err
	}
	if (invitation.Role == domain.RoleSpecialist) != (invitation.Specialty != nil) {
		return invitation, domain.NewInvalidRequestError("specialty must be set for a specialist, and null for a coach")
	}
	invitation.Email, err = domain.NormalizeEmail(invitation.Email)
	return invitation, err
}

func (a *API) revokeInvitation(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	return writeNoContent(w, a.Store.RevokeInvitation(r.Context(), access.Caller.GymID, r.PathValue("invitationId")))
}

func (a *API) acceptInvitation(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	var body struct {
		InvitationCode string `json:"invitationCode"`
	}
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return a.admitUser(w, r, session.UserID, func() error {
		return a.Store.AcceptInvitation(r.Context(), session.UserID, auth.HashSecret(auth.NormalizeCode(body.InvitationCode)))
	})
}

func (a *API) showInvitationPage(w http.ResponseWriter, r *http.Request) error {
	return writeAppLinkPage(w, appLinkPage{
		Title: "Join your gym on Roundbook",
		Hint:  "Not signed in on this phone yet? Sign in, then type the code from the e-mail under Settings, Join a gym.",
		Path:  "invitation",
		Query: url.Values{"invitationCode": {r.URL.Query().Get("invitationCode")}},
	})
}
