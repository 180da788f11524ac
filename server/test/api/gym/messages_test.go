package gym_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

type messagePage struct {
	Messages []domain.Message
	HasMore  bool
}

func createCoachingThread(t testing.TB) (gym *testserver.Gym, fighter *testserver.Client, threadPath string) {
	gym = testserver.Start(t).CreateGym()
	fighter = gym.AddFighter()
	return gym, fighter, fighter.GetThreadPath(0)
}

func getMessagePage(client *testserver.Client, threadPath, query string) messagePage {
	return testserver.DecodeBody[messagePage](client.Send("GET", threadPath+"/messages"+query, nil).RequireStatus(http.StatusOK))
}

func TestSendMessageStoresARepeatedIDOnce(t *testing.T) {
	_, fighter, threadPath := createCoachingThread(t)

	for range 2 {
		fighter.Send("PUT", threadPath+"/messages/a", object{"text": "On my way"}).RequireStatus(http.StatusOK)
	}

	require.Len(t, getMessagePage(fighter, threadPath, "").Messages, 1)
}

func TestSendMessageLimitsTheText(t *testing.T) {
	_, fighter, threadPath := createCoachingThread(t)

	for text, expected := range map[string]int{" ": 400, strings.Repeat("🥊", 10000): 200, strings.Repeat("x", 10001): 400} {
		fighter.Send("PUT", threadPath+"/messages/a", object{"text": text}).RequireStatus(expected)
	}
}

func TestListMessagesPagesBackwards(t *testing.T) {
	_, fighter, threadPath := createCoachingThread(t)
	for range 51 {
		fighter.SendMessage(threadPath, "Jab")
	}

	latestPage, olderPage := getMessagePage(fighter, threadPath, ""), getMessagePage(fighter, threadPath, "?beforeSeq=2")

	require.Equal(t, []int{50, 1}, []int{len(latestPage.Messages), len(olderPage.Messages)})
	require.Equal(t, []bool{true, false}, []bool{latestPage.HasMore, olderPage.HasMore})
}

func TestUnreadCountOmitsOwnAndReadMessages(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	fighter.SendMessage(threadPath, "Read")
	fighter.SendMessage(threadPath, "Unread")
	gym.Owner.SendMessage(threadPath, "Own")

	gym.Owner.MarkThreadRead(threadPath, 1)

	require.Equal(t, 1, gym.Owner.GetGymOverview().Threads[0].UnreadCount)
}

func TestReadPositionStopsAtTheLastMessage(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	gym.Owner.MarkThreadRead(threadPath, 99)

	fighter.SendMessage(threadPath, "Later")

	require.Equal(t, 1, gym.Owner.GetGymOverview().Threads[0].UnreadCount)
}

func TestNewCoachStartsWithNoUnreadMessages(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	fighter.SendMessage(threadPath, "Earlier")

	require.Zero(t, gym.AddCoach().GetGymOverview().Threads[0].UnreadCount)
}

func TestReadReceiptComesOnlyFromTheOtherSide(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	gym.Owner.SendMessage(threadPath, "Weigh in tomorrow")

	gym.AddCoach().MarkThreadRead(threadPath, 1)
	require.Nil(t, getMessagePage(gym.Owner, threadPath, "").Messages[0].ReadAt)
	fighter.MarkThreadRead(threadPath, 1)
	require.NotNil(t, getMessagePage(gym.Owner, threadPath, "").Messages[0].ReadAt)
}

func TestCoachReadsASpecialistsThreadOnlyForAMinor(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	for dob, expected := range map[string]int{"2009-01-12": http.StatusForbidden, "2009-01-13": http.StatusOK} {
		fighter := gym.AddFighter()
		fighter.CreateRecord(record.Profile, fighter.UserID, object{
			"name": "Ellie", "role": "fighter", "dob": dob, "maxHr": 200, "weightUnit": "kg", "distanceUnit": "km",
		})
		threadPath := gym.AddSpecialist("strength", fighter).GetThreadPath(0)

		gym.Owner.Send("GET", threadPath+"/messages", nil).RequireStatus(expected)
		gym.Owner.Send("PUT", threadPath+"/messages/a", object{"text": "Hello"}).RequireStatus(http.StatusForbidden)
	}
}

func TestSpecialistCannotReadAnotherSpecialistsThread(t *testing.T) {
	gym, fighter, _ := createCoachingThread(t)
	threadPath := gym.AddSpecialist("strength", fighter).GetThreadPath(0)

	gym.AddSpecialist("running", fighter).Send("GET", threadPath+"/messages", nil).RequireStatus(http.StatusForbidden)
}

func TestSpecialistLosesTheThreadWithTheAssignment(t *testing.T) {
	gym, fighter, _ := createCoachingThread(t)
	specialist := gym.AddSpecialist("strength", fighter)
	threadPath := specialist.GetThreadPath(0)

	gym.AssignFighters(specialist)

	specialist.Send("GET", threadPath+"/messages", nil).RequireStatus(http.StatusForbidden)
}

func TestThreadIsReadOnlyForAFighterWhoLeft(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	gym.Owner.SendMessage(threadPath, "Good luck")

	gym.RemoveMember(fighter)

	require.Len(t, getMessagePage(fighter, fighter.GetThreadPath(0), "").Messages, 1)
	fighter.Send("PUT", threadPath+"/messages/a", object{"text": "Thanks"}).RequireStatus(http.StatusForbidden)
}

func TestCoachLosesTheThreadOfAFighterWhoLeft(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	gym.Owner.SendMessage(threadPath, "Good luck")

	gym.RemoveMember(fighter)

	require.Empty(t, gym.Owner.GetGymOverview().Threads)
	gym.Owner.Send("GET", threadPath+"/messages", nil).RequireStatus(http.StatusForbidden)
}
