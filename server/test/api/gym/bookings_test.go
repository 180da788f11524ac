package gym_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

func TestFighterSeesOnlyOwnBookings(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.SaveBooking(nil, gym.AddFighter())

	require.Empty(t, gym.AddFighter().GetGymOverview().Current.Bookings)
}

func TestFighterDoesNotSeeWhoElseIsBooked(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()

	gym.SaveBooking(nil, fighter, gym.AddFighter())

	require.EqualValues(t, []string{fighter.UserID}, fighter.GetGymOverview().Current.Bookings[0].FighterIDs)
}

func TestSaveBookingStoresItsRoundSetup(t *testing.T) {
	expected := &domain.RoundSetup{RoundCount: 6, WorkSec: 180, RestSec: 60}

	require.Equal(t, expected, testserver.Start(t).CreateGym().SaveBooking(object{"roundSetup": expected}).RoundSetup)
}

func TestSaveBookingIgnoresAnotherGymsFighter(t *testing.T) {
	server := testserver.Start(t)

	require.Empty(t, server.CreateGym().SaveBooking(nil, server.CreateGym().AddFighter()).FighterIDs)
}

func TestSaveBookingKeepsTheNewerVersion(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	gym.SaveBooking(object{"type": "pads", "updatedAt": 1799740800001})

	require.Equal(t, "pads", gym.SaveBooking(object{"type": "bag", "updatedAt": 1799740800000}).Type)
}

func TestSaveBookingNamesTheInvalidField(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	for field, value := range (object{"type": "yoga", "startAt": "0001-01-01T00:00:00Z", "reminderMin": []int{0}, "weekCount": 0, "durationMin": 1441}) {
		response := gym.Owner.Send("PUT", gym.Path+"/bookings/a", testserver.NewBooking(object{field: value}))

		require.Contains(t, string(response.RequireStatus(http.StatusBadRequest).Body), field)
	}
}

func TestRejoiningRestoresNoBooking(t *testing.T) {
	server := testserver.Start(t)
	for _, fields := range []object{nil, {"startAt": "2027-01-05T18:30:00Z", "weekCount": nil}, {"startAt": "2027-01-05T18:30:00Z", "weekCount": 2}} {
		gym := server.CreateGym()
		fighter := gym.AddFighter()
		gym.SaveBooking(fields, fighter)

		gym.RemoveMember(fighter)
		fighter.JoinGym(gym.JoinCode)

		require.Empty(t, fighter.GetGymOverview().Current.Bookings, "%v", fields)
	}
}
