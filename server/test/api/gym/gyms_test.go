package gym_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

func TestCreateGymReturnsAnUnambiguousCode(t *testing.T) {
	require.Regexp(t, `^[A-HJKMNP-Z2-9]{6}$`, testserver.Start(t).CreateGym().JoinCode)
}

func TestCreateGymRejectsInvalidInput(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	for _, body := range []object{
		nil,
		{"name": " ", "timeZone": "UTC"},
		{"name": strings.Repeat("x", 201), "timeZone": "UTC"},
		{"name": "Canal Street", "timeZone": "Mars/Olympus"},
	} {
		user.Send("POST", "/gyms", body).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestJoinGymIgnoresCaseAndSpaces(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	response := gym.Server.CreateUser().JoinGym(strings.ToLower(" " + gym.JoinCode[:3] + " " + gym.JoinCode[3:]))

	require.Equal(t, domain.RoleFighter, testserver.DecodeBody[domain.Member](response).Role)
}

func TestJoinGymRejectsExpiredCode(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.Server.Clock.Advance(7 * 24 * time.Hour)

	gym.Server.CreateUser().JoinGym(gym.JoinCode).RequireError(http.StatusNotFound, "join_code_expired")
}

func TestRegeneratingEndsTheOldJoinCode(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.Owner.Send("POST", gym.Path+"/join-code", nil)

	gym.Server.CreateUser().JoinGym(gym.JoinCode).RequireError(http.StatusNotFound, "join_code_unknown")
}

func TestJoinGymAllowsTenFailedAttemptsAnHour(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	user := gym.Server.CreateUser()
	for range 10 {
		user.JoinGym("000000").RequireStatus(http.StatusNotFound)
	}

	user.JoinGym(gym.JoinCode).RequireStatus(http.StatusTooManyRequests)
	gym.Server.Clock.Advance(time.Hour)
	user.JoinGym(gym.JoinCode).RequireStatus(http.StatusOK)
}

func TestJoinGymKeepsAnExistingMembersRole(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	require.Equal(t, domain.RoleCoach, testserver.DecodeBody[domain.Member](gym.Owner.JoinGym(gym.JoinCode)).Role)
}

func TestUserIsInOneGymAtATime(t *testing.T) {
	server := testserver.Start(t)

	server.CreateGym().AddFighter().JoinGym(server.CreateGym().JoinCode).RequireError(http.StatusConflict, "already_member")
}

func TestRejoiningRestoresNoAssignment(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	specialist := gym.AddSpecialist("strength", fighter)

	gym.RemoveMember(fighter)
	fighter.JoinGym(gym.JoinCode).RequireStatus(http.StatusOK)

	require.Empty(t, listSquad(gym, specialist))
}

func TestOwnerCannotLeave(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.Owner.Send("DELETE", gym.Path+"/members/"+gym.Owner.UserID, nil).RequireError(http.StatusConflict, "gym_owner")
}

func TestOnlyTheOwnerRemovesStaff(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	path := gym.Path + "/members/" + gym.AddSpecialist("running").UserID

	gym.AddCoach().Send("DELETE", path, nil).RequireStatus(http.StatusForbidden)
	gym.Owner.Send("DELETE", path, nil).RequireStatus(http.StatusNoContent)
}

func TestTransferGymMakesTheCoachOwner(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	coach := gym.AddCoach()

	gym.Owner.Send("PUT", gym.Path+"/owner", object{"userId": coach.UserID})

	require.True(t, coach.GetGymOverview().Current.Membership.IsOwner)
	require.False(t, gym.Owner.GetGymOverview().Current.Membership.IsOwner)
}

func TestTransferGymRejectsAFighter(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.Owner.Send("PUT", gym.Path+"/owner", object{"userId": gym.AddFighter().UserID}).RequireError(http.StatusUnprocessableEntity, "owner_not_coach")
}

func TestCloseGymEndsEveryMembership(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()

	gym.Owner.Send("DELETE", gym.Path, nil)

	require.Nil(t, fighter.GetGymOverview().Current)
	require.Nil(t, gym.Owner.GetGymOverview().Current)
}
