package gym_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

func TestInvitationGrantsItsSpecialty(t *testing.T) {
	specialist := testserver.Start(t).CreateGym().AddSpecialist("nutrition")

	require.Equal(t, "nutrition", *specialist.GetGymOverview().Current.Membership.Specialty)
}

func TestInvitationStopsWorking(t *testing.T) {
	server := testserver.Start(t)
	const email = "invitee@example.com"
	for cause, endInvitation := range map[string]func(gym *testserver.Gym, code string){
		"used":     func(_ *testserver.Gym, code string) { server.CreateUser().AcceptInvitation(code) },
		"expired":  func(*testserver.Gym, string) { server.Clock.Advance(7 * 24 * time.Hour) },
		"replaced": func(gym *testserver.Gym, _ string) { gym.InviteStaff(email, "coach", nil) },
		"revoked": func(gym *testserver.Gym, _ string) {
			gym.Owner.Send("DELETE", gym.Path+"/invitations/"+gym.Owner.GetGymOverview().Current.Invitations[0].ID, nil)
		},
	} {
		gym := server.CreateGym()
		code := gym.InviteStaff(email, "coach", nil)

		endInvitation(gym, code)

		require.Equal(t, http.StatusNotFound, server.CreateUser().AcceptInvitation(code).Status, cause)
	}
}

func TestInvitationPageDoesNotRedeemTheCode(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	user := gym.Server.CreateUser()
	code := gym.InviteStaff(user.Email, "coach", nil)

	page := gym.Server.NewAnonymousClient().Send("GET", "/invitations/open?invitationCode="+code, nil)

	require.Contains(t, string(page.Body), "roundbook://invitation?invitationCode="+code)
	user.AcceptInvitation(code).RequireStatus(http.StatusOK)
}

func TestInvitationPromotesAFighterOfTheSameGym(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()

	response := fighter.AcceptInvitation(gym.InviteStaff(fighter.Email, "coach", nil))

	require.Equal(t, domain.RoleCoach, testserver.DecodeBody[domain.Member](response).Role)
}

func TestInviteStaffRequiresASpecialtyForASpecialist(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.Owner.Send("POST", gym.Path+"/invitations", object{"email": "pat@example.com", "role": "specialist"}).RequireStatus(http.StatusBadRequest)
}

func TestInviteStaffStoresNothingDuringAnSMTPOutage(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	gym.Server.Mail.IsFailing.Store(true)

	response := gym.Owner.Send("POST", gym.Path+"/invitations", object{"email": "pat@example.com", "role": "coach"})

	response.RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	require.Empty(t, gym.Owner.GetGymOverview().Current.Invitations)
}
