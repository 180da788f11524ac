package contract_test

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundbook/server/internal/httpapi"
	"roundbook/server/test/testserver"
)

// FuzzRequestBody sends one body to every route that reads one, as the owner of a gym.
func FuzzRequestBody(f *testing.F) {
	for _, body := range []string{
		``, `null`, `[]`, `{"records": [null, {}]}`, `{"email": "a@example.com", "verificationCode": "\u0000"}`,
		`{"provider": "apple", "identityToken": "a.b.c", "receipt": "fake/pro/active", "linkToken": "\ud800"}`,
		`{"records": [{"type": "weigh_in", "id": "a", "updatedAt": 1, "data": {"measuredAt": "2027-01-12T08:00:00Z", "localDate": "2027-01-12", "kg": 68.9}}]}`,
		`{"records": [{"type": "session", "id": "b", "updatedAt": 2, "data": {"type": "bag", "startAt": "2027-01-12T08:00:00+01:00", "localDate": "2027-01-12", "durationSec": 1e2, "notes": "", "source": "timer", "rounds": [{"index": 0, "workSec": 1, "restSec": 0}]}}]}`,
		`{"records": [{"type": "session", "id": "b", "updatedAt": 3, "deleted": true}, 7, {"id": [], "updatedAt": "1", "deleted": 0}]}`,
		`{"name": "Lock Lane", "timeZone": "Europe/London", "joinCode": "ABC234", "invitationCode": "", "userId": ""}`,
		`{"email": "b@example.com", "role": "specialist", "specialty": "running", "isEnabled": true, "seq": 1}`,
		`{"text": "Hands up", "writtenAt": "2027-01-12T08:00:00Z", "updatedAt": 1, "deleted": false}`,
		`{"type": "pads", "startAt": "2027-01-12T18:30:00Z", "durationMin": 60, "venue": "", "roundSetup": {"roundCount": 6, "workSec": 180, "restSec": 60}, "fighterIds": ["{fighterId}"], "reminderMin": [60], "weekCount": 4, "skippedWeeks": [1], "status": "scheduled", "updatedAt": 1}`,
	} {
		f.Add([]byte(body))
		f.Add([]byte(strings.ReplaceAll(body, `""`, "\"\xff\\ud800\"")))
	}
	server := testserver.Start(f)
	gym := server.CreateGym()
	fighter := gym.AddFighter()
	specialist, threadID := gym.AddSpecialist("strength"), fighter.GetGymOverview().Threads[0].ID
	handler := server.API.NewHandler()
	patterns := slices.DeleteFunc(httpapi.ListRoutePatterns(), func(pattern string) bool { return !strings.HasPrefix(pattern, "P") })

	f.Fuzz(func(t *testing.T, body []byte) {
		newID := uuid.NewString() // With a reused id, last write wins would skip the write.
		replacer := strings.NewReplacer(
			"{gymId}", gym.ID, "{fighterId}", fighter.UserID, "{userId}", specialist.UserID, "{threadId}", threadID,
			"{bookingId}", newID, "{noteId}", newID, "{messageId}", newID)
		for _, pattern := range patterns {
			method, path, _ := strings.Cut(replacer.Replace(pattern), " ")
			request := httptest.NewRequest(method, path, strings.NewReader(replacer.Replace(string(body))))
			request.Header.Set("Authorization", "Bearer "+gym.Owner.Token)
			response := httptest.NewRecorder()

			handler.ServeHTTP(response, request)

			require.Less(t, response.Code, http.StatusInternalServerError, "%s: %s", pattern, response.Body)
			require.NotEqual(t, http.StatusForbidden, response.Code, "%s must pass its permission check", pattern)
		}
	})
}
