package gym_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/httpapi"
	"roundbook/server/test/testserver"
)

// accessRow lists the callers whom a route allows. Every other caller must get 403, and no token 401.
// Each route is called about the fighter, the assigned specialist and the fighter's coaching thread.
type accessRow struct {
	allowedCallers []string
	body           any
}

var (
	ownerOnly      = []string{"owner"}
	coaches        = []string{"owner", "coach"}
	fighterStaff   = []string{"owner", "coach", "assigned specialist"}
	allStaff       = []string{"owner", "coach", "assigned specialist", "unassigned specialist"}
	coachesAndSelf = []string{"owner", "coach", "fighter"}
	allCallers     = slices.Concat(allStaff, []string{"fighter", "other fighter", "former member", "other gym's coach"})
)

var accessRows = map[string]accessRow{
	"PATCH /gyms/{gymId}":                                       {ownerOnly, object{"name": "Lock Lane"}},
	"DELETE /gyms/{gymId}":                                      {ownerOnly, nil},
	"PUT /gyms/{gymId}/owner":                                   {ownerOnly, object{"userId": "{coachId}"}},
	"POST /gyms/{gymId}/invitations":                            {ownerOnly, object{"email": "pat@example.com", "role": "coach"}},
	"DELETE /gyms/{gymId}/invitations/{invitationId}":           {ownerOnly, nil},
	"POST /gyms/{gymId}/join-code":                              {coaches, nil},
	"DELETE /gyms/{gymId}/members/{userId}":                     {coachesAndSelf, nil},
	"PUT /gyms/{gymId}/specialists/{userId}/fighters":           {coaches, object{"fighterIds": []string{}}},
	"PUT /gyms/{gymId}/bookings/{bookingId}":                    {coaches, testserver.NewBooking(nil)},
	"GET /gyms/{gymId}/squad":                                   {allStaff, nil},
	"GET /gyms/{gymId}/fighters/{fighterId}":                    {fighterStaff, nil},
	"GET /gyms/{gymId}/fighters/{fighterId}/sessions":           {fighterStaff, nil},
	"GET /gyms/{gymId}/fighters/{fighterId}/notes":              {fighterStaff, nil},
	"PUT /gyms/{gymId}/fighters/{fighterId}/notes/{noteId}":     {fighterStaff, testserver.NewNote(nil)},
	"GET /gyms/{gymId}/threads/{threadId}/messages":             {coachesAndSelf, nil},
	"PUT /gyms/{gymId}/threads/{threadId}/messages/{messageId}": {coachesAndSelf, object{"text": "Hello"}},
	"PUT /gyms/{gymId}/threads/{threadId}/read":                 {coachesAndSelf, object{"seq": 1}},
}

// ownDataPatterns are the gym routes that act on the caller alone, and so need only a token.
var ownDataPatterns = []string{
	"GET /me/gym", "GET /me/events", "PUT /me/message-emails", "POST /gyms", "POST /gyms/join", "POST /invitations/accept",
}

func createCallers(gym *testserver.Gym) map[string]*testserver.Client {
	fighter, formerMember := gym.AddFighter(), gym.AddCoach()
	gym.RemoveMember(formerMember)
	return map[string]*testserver.Client{
		"owner": gym.Owner, "coach": gym.AddCoach(), "fighter": fighter, "other fighter": gym.AddFighter(),
		"assigned specialist": gym.AddSpecialist("strength", fighter), "unassigned specialist": gym.AddSpecialist("running"),
		"former member": formerMember, "other gym's coach": gym.Server.CreateGym().Owner,
	}
}

// createRouteSender returns a function that calls pattern in a new gym. The caller "" has no token.
func createRouteSender(t *testing.T, server *testserver.Server, pattern string, body any) func(callerName string) int {
	gym := server.CreateGym()
	callers := createCallers(gym)
	callers[""] = server.NewAnonymousClient()
	fighterID, threadID := callers["fighter"].UserID, callers["fighter"].GetGymOverview().Threads[0].ID
	return func(callerName string) int {
		caller := callers[callerName]
		ownID := "id-" + caller.UserID
		replacer := strings.NewReplacer(
			"{gymId}", gym.ID, "{coachId}", callers["coach"].UserID, "{fighterId}", fighterID, "{threadId}", threadID,
			"specialists/{userId}", "specialists/"+callers["assigned specialist"].UserID, "{userId}", fighterID,
			"{invitationId}", ownID, "{bookingId}", ownID, "{noteId}", ownID, "{messageId}", ownID,
			"/sessions", "/sessions?beforeStartAt=2027-01-12T08:00:00Z&beforeId=a")
		encodedBody, err := json.Marshal(body)
		require.NoError(t, err)
		method, path, _ := strings.Cut(replacer.Replace(pattern), " ")
		return caller.SendBytes(method, path, "application/json", []byte(replacer.Replace(string(encodedBody)))).Status
	}
}

func TestEveryGymRouteHasAnAccessRow(t *testing.T) {
	gymPattern := regexp.MustCompile(` /(gyms|me/|invitations/accept)`)
	actual := slices.DeleteFunc(httpapi.ListRoutePatterns(), func(pattern string) bool { return !gymPattern.MatchString(pattern) })

	require.ElementsMatch(t, slices.AppendSeq(slices.Clone(ownDataPatterns), maps.Keys(accessRows)), actual)
}

func TestGymRoutesAllowOnlyTheirCallers(t *testing.T) {
	server := testserver.Start(t)
	for pattern, row := range accessRows {
		sendRequest := createRouteSender(t, server, pattern, row.body)

		require.Equal(t, http.StatusUnauthorized, sendRequest(""), pattern)
		for _, callerName := range allCallers {
			if !slices.Contains(row.allowedCallers, callerName) {
				require.Equal(t, http.StatusForbidden, sendRequest(callerName), "%s as %s", pattern, callerName)
			}
		}
		for _, callerName := range row.allowedCallers {
			require.Less(t, sendRequest(callerName), http.StatusMultipleChoices, "%s as %s", pattern, callerName)
		}
	}
}

func TestOwnGymDataRoutesRequireAToken(t *testing.T) {
	client := testserver.Start(t).NewAnonymousClient()
	for _, pattern := range ownDataPatterns {
		method, path, _ := strings.Cut(pattern, " ")

		client.Send(method, path, nil).RequireStatus(http.StatusUnauthorized)
	}
}

func TestCoachCannotReachAnotherGymsFighterThroughOwnGym(t *testing.T) {
	server := testserver.Start(t)
	gym, fighter := server.CreateGym(), server.CreateGym().AddFighter()

	for _, path := range []string{"/fighters/" + fighter.UserID, "/threads/" + fighter.GetGymOverview().Threads[0].ID + "/messages"} {
		gym.Owner.Send("GET", gym.Path+path, nil).RequireStatus(http.StatusForbidden)
	}
}

func TestOverviewListsOnlyVisibleMembers(t *testing.T) {
	callers := createCallers(testserver.Start(t).CreateGym())
	expectedCounts := map[string]int{"coach": 6, "assigned specialist": 4, "unassigned specialist": 3, "fighter": 4, "other fighter": 3}

	for callerName, expected := range expectedCounts {
		require.Len(t, callers[callerName].GetGymOverview().Current.Members, expected, callerName)
	}
}

func TestOverviewGivesTheJoinCodeOnlyToCoaches(t *testing.T) {
	callers := createCallers(testserver.Start(t).CreateGym())

	for callerName, expected := range map[string]bool{"coach": true, "assigned specialist": false, "fighter": false} {
		require.Equal(t, expected, callers[callerName].GetGymOverview().Current.Gym.JoinCode != nil, callerName)
	}
}
