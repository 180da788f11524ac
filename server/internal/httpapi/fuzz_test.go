package httpapi_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/httpapi"
	"roundbook/server/test/testserver"
)

// FuzzRequestBody sends one body to every route that reads one.
func FuzzRequestBody(f *testing.F) {
	for _, body := range []string{
		``, `null`, `[]`, `{"records": [null, {}]}`, `{"email": "a@example.com", "verificationCode": "\u0000"}`,
		`{"provider": "apple", "identityToken": "a.b.c", "receipt": "fake/pro/active", "linkToken": "\ud800"}`,
		`{"records": [{"type": "weigh_in", "id": "a", "updatedAt": 1, "data": {"measuredAt": "2027-01-12T08:00:00Z", "localDate": "2027-01-12", "kg": 68.9}}]}`,
		`{"records": [{"type": "session", "id": "b", "updatedAt": 2, "data": {"type": "bag", "startAt": "2027-01-12T08:00:00+01:00", "localDate": "2027-01-12", "durationSec": 1e2, "notes": "", "source": "timer", "rounds": [{"index": 0, "workSec": 1, "restSec": 0}]}}]}`,
	} {
		f.Add([]byte(body))
		f.Add([]byte(strings.ReplaceAll(body, `""`, "\"\xff\\ud800\"")))
	}
	server := testserver.Start(f)
	user := server.CreateUser()
	handler := server.API.NewHandler()
	patterns := slices.DeleteFunc(httpapi.ListRoutePatterns(), func(pattern string) bool { return !strings.HasPrefix(pattern, "P") })

	f.Fuzz(func(t *testing.T, body []byte) {
		for _, pattern := range patterns {
			method, path, _ := strings.Cut(pattern, " ")
			request := httptest.NewRequest(method, fillPathParameters(path, user.UserID), bytes.NewReader(body))
			request.Header.Set("Authorization", "Bearer "+user.Token)
			response := httptest.NewRecorder()

			handler.ServeHTTP(response, request)

			require.Less(t, response.Code, http.StatusInternalServerError, "%s: %s", pattern, response.Body)
		}
	})
}
