package sync_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

func newWeighInChange(id string, updatedAt int64, kg float64) record.Change {
	return record.Change{Type: record.WeighIn, ID: id, UpdatedAt: updatedAt, Data: object{
		"measuredAt": "2027-01-12T08:00:00Z", "localDate": "2027-01-12", "kg": kg,
	}}
}

func newWeighInChanges(changeCount int) []record.Change {
	changes := make([]record.Change, changeCount)
	for index := range changes {
		changes[index] = newWeighInChange(strconv.Itoa(index), 1, 70)
	}
	return changes
}

func newSessionChange(field string, value any) record.Change {
	data := object{
		"type": "bag", "startAt": "2027-01-12T08:00:00Z", "localDate": "2027-01-12",
		"durationSec": 600, "rpe": 7, "notes": "", "source": "manual", "rounds": []object{},
	}
	data[field] = value
	return record.Change{Type: record.Session, ID: "a", UpdatedAt: 1, Data: data}
}

func TestPushStoresRecord(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	results := user.PushRecords(newWeighInChange("a", 1, 68.9))

	require.Equal(t, record.StatusApplied, results[0].Status)
	require.JSONEq(t, `{"measuredAt": "2027-01-12T08:00:00.000Z", "localDate": "2027-01-12", "kg": 68.9}`,
		string(user.PullRecords("").Records[0].Data))
}

func TestPushReturnsStoredRecordWhenNotNewer(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(newWeighInChange("a", 5, 70))

	for _, updatedAt := range []int64{4, 5} {
		result := user.PushRecords(newWeighInChange("a", updatedAt, 60))[0]

		require.Equal(t, record.StatusStale, result.Status)
		require.Contains(t, string(result.Record.Data), `"kg":70`)
	}
}

func TestPushKeepsAbsentField(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(newSessionChange("rpe", 7))

	results := user.PushRecords(record.Change{Type: record.Session, ID: "a", UpdatedAt: 2, Data: object{"notes": "jab"}})

	require.Equal(t, record.StatusApplied, results[0].Status)
	require.Contains(t, string(user.PullRecords("").Records[0].Data), `"rpe":7`)
}

func TestPushClearsNullField(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(newSessionChange("rpe", 7))

	user.PushRecords(record.Change{Type: record.Session, ID: "a", UpdatedAt: 2, Data: object{"rpe": nil}})

	require.Contains(t, string(user.PullRecords("").Records[0].Data), `"rpe":null`)
}

func TestPushKeepsTombstoneAgainstOlderWrite(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(record.Change{Type: record.WeighIn, ID: "a", UpdatedAt: 9, Deleted: true})

	user.PushRecords(newWeighInChange("a", 8, 70))

	require.True(t, user.PullRecords("").Records[0].Deleted)
}

func TestPushKeepsNewestOfRepeatedID(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	user.PushRecords(newWeighInChange("a", 1, 61), newWeighInChange("a", 3, 63), newWeighInChange("a", 2, 62))

	require.Contains(t, string(user.PullRecords("").Records[0].Data), `"kg":63`)
}

func TestPushKeepsTextUnchanged(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	user.PushRecords(newSessionChange("notes", `José's 🥊 ?'); -- \`))

	require.Contains(t, string(user.PullRecords("").Records[0].Data), `"notes":"José's 🥊 ?'); -- \\"`)
}

func TestPushRejectsOnlyTheInvalidRecord(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	invalidChangeByMessage := map[string]record.Change{
		"data.kg":           newWeighInChange("a", 1, 664),
		"id must be":        newWeighInChange("a b", 1, 70),
		"updatedAt must be": newWeighInChange("a", 0, 70),
		"data must be":      {Type: record.WeighIn, ID: "a", UpdatedAt: 1},
		"known record type": {Type: "subscription", ID: "a", UpdatedAt: 1, Data: object{}},
		"86400":             newSessionChange("durationSec", 86401),
		"10000":             newSessionChange("notes", strings.Repeat("x", 10001)),
		"data.localDate":    newSessionChange("localDate", "2027-02-30"),
		"data.startAt":      newSessionChange("startAt", "0000-01-01T00:00:00Z"),
		"data.type":         newSessionChange("type", nil),
	}
	for expected, change := range invalidChangeByMessage {
		results := user.PushRecords(change, newWeighInChange(uuid.NewString(), 1, 70))

		require.Equal(t, []record.Status{record.StatusInvalid, record.StatusApplied}, []record.Status{results[0].Status, results[1].Status})
		require.Contains(t, results[0].Message, expected)
	}
}

func TestPushRejectsOnlyTheRecordWithAMistypedField(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"updatedAt", "1799740800000"}, {"updatedAt", 1.5}, {"updatedAt", 1e30},
		{"data", []any{}}, {"deleted", "true"}, {"id", 7}, {"type", object{}},
	} {
		valid := newWeighInChange(uuid.NewString(), 1, 70)
		mistyped := object{"type": record.WeighIn, "id": "a", "updatedAt": 1, "deleted": false, "data": valid.Data}
		mistyped[testCase.field] = testCase.value

		response := user.Send("POST", "/sync/push", object{"records": []any{mistyped, valid}}).RequireStatus(http.StatusOK)

		results := testserver.DecodeBody[struct{ Results []record.Result }](response).Results
		require.Equal(t, []record.Status{record.StatusInvalid, record.StatusApplied}, []record.Status{results[0].Status, results[1].Status})
		require.Regexp(t, "^"+testCase.field+" ", results[0].Message)
	}
}

func TestPushForbidsAnotherUsersProfile(t *testing.T) {
	server := testserver.Start(t)

	results := server.CreateUser().PushRecords(record.Change{Type: record.Profile, ID: server.CreateUser().UserID, UpdatedAt: 1, Data: object{}})

	require.Equal(t, record.StatusForbidden, results[0].Status)
}

func TestPushRefusesOver500Records(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	user.Send("POST", "/sync/push", object{"records": newWeighInChanges(501)}).RequireError(http.StatusRequestEntityTooLarge, "too_many_records")
}

func TestPushRefusesOver8MB(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	user.SendBytes("POST", "/sync/push", "application/json", make([]byte, 8<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}
