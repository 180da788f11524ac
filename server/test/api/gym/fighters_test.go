package gym_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

func createFighterSession(fighter *testserver.Client, id, sessionType, localDate string) {
	fighter.CreateRecord(record.Session, id, object{
		"type": sessionType, "startAt": localDate + "T07:00:00Z", "localDate": localDate,
		"durationSec": 600, "notes": "", "source": "manual", "rounds": []object{},
	})
}

func listFighterRecords(client *testserver.Client, path string) []record.Record {
	return testserver.DecodeBody[record.Page](client.Send("GET", path, nil).RequireStatus(http.StatusOK)).Records
}

func listNotes(gym *testserver.Gym, fighter *testserver.Client) []domain.Note {
	response := gym.Owner.Send("GET", gym.Path+"/fighters/"+fighter.UserID+"/notes", nil).RequireStatus(http.StatusOK)
	return testserver.DecodeBody[struct{ Notes []domain.Note }](response).Notes
}

func TestFighterSummaryHasNoRouteCoordinates(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	createFighterSession(fighter, "run", "roadwork", "2027-01-12")
	fighter.CreateRecord(record.Route, "run", object{"segments": [][][]float64{{{53.4771, -2.2362, 0, 5}}}})

	body := string(gym.Owner.Send("GET", gym.Path+"/fighters/"+fighter.UserID, nil).Body)

	require.Contains(t, body, "roadwork")
	require.NotContains(t, body, "53.4771")
}

func TestOnlyCoachesAndNutritionSpecialistsReadNutrition(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	fighter.CreateRecord(record.WaterEntry, "a", object{"consumedAt": "2027-01-12T07:00:00Z", "localDate": "2027-01-12", "ml": 250})

	for client, expected := range map[*testserver.Client]int{
		gym.Owner: 1, gym.AddSpecialist("nutrition", fighter): 1, gym.AddSpecialist("strength", fighter): 0,
	} {
		require.Len(t, listFighterRecords(client, gym.Path+"/fighters/"+fighter.UserID), expected)
	}
}

func TestFighterSessionsPageThroughEqualStartTimes(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	for index := range 31 {
		createFighterSession(fighter, fmt.Sprintf("%02d", index), "bag", "2027-01-12")
	}
	path := gym.Path + "/fighters/" + fighter.UserID
	firstPage := listFighterRecords(gym.Owner, path)

	secondPage := listFighterRecords(gym.Owner, path+"/sessions?beforeStartAt=2027-01-12T07:00:00Z&beforeId="+firstPage[29].ID)

	require.Len(t, secondPage, 1)
	require.Equal(t, "00", secondPage[0].ID)
}

func TestCoachCannotOpenAFighterWhoLeft(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()

	gym.RemoveMember(fighter)

	gym.Owner.Send("GET", gym.Path+"/fighters/"+fighter.UserID, nil).RequireError(http.StatusForbidden, "gym_access_denied")
}

func TestFighterKeepsRecordsAfterLeaving(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	createFighterSession(fighter, "a", "bag", "2027-01-12")

	gym.RemoveMember(fighter)

	require.Contains(t, string(fighter.PullRecords("").Records[0].Data), "bag")
}

func TestNotesStayWithTheGymAfterTheFighterLeaves(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	gym.SaveNote(gym.Owner, fighter, nil)

	gym.RemoveMember(fighter)

	require.Len(t, listNotes(gym, fighter), 1)
	require.Equal(t, fighter.UserID, gym.Owner.GetGymOverview().Current.FormerFighters[0].ID)
}

func TestOnlyItsAuthorChangesANote(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	gym.SaveNote(gym.AddCoach(), fighter, nil)

	gym.SaveNote(gym.Owner, fighter, object{"updatedAt": 2, "deleted": true}).RequireStatus(http.StatusForbidden)
}

func TestSaveNoteIgnoresAClaimedAuthor(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter, coach := gym.AddFighter(), gym.AddCoach()

	gym.SaveNote(coach, fighter, object{"authorId": gym.Owner.UserID})

	require.Equal(t, coach.UserID, listNotes(gym, fighter)[0].AuthorID)
}

func TestDeletedNoteStaysDeletedAfterAnOlderWrite(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	gym.SaveNote(gym.Owner, fighter, object{"updatedAt": 2, "deleted": true})

	gym.SaveNote(gym.Owner, fighter, object{"updatedAt": 1}).RequireStatus(http.StatusNoContent)

	require.Empty(t, listNotes(gym, fighter))
}
