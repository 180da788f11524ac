package sync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

func newRouteChange(updatedAt int64) record.Change {
	return record.Change{Type: record.Route, ID: "a", UpdatedAt: updatedAt, Data: object{"segments": []any{}}}
}

func newSessionTombstone(updatedAt int64) record.Change {
	return record.Change{Type: record.Session, ID: "a", UpdatedAt: updatedAt, Deleted: true}
}

// createUserWithRun stores a session, its route and its heart-rate series, each with updatedAt 1.
func createUserWithRun(t *testing.T) *testserver.Client {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(newSessionChange("type", "roadwork"), newRouteChange(1))
	user.CreateRecord(record.HeartRateSeries, "a", object{"bpmBySecond": []int{150}})
	return user
}

func listDeletedTypes(user *testserver.Client, since string) (typeNames []string) {
	for _, pulled := range user.PullRecords(since).Records {
		if pulled.Deleted {
			typeNames = append(typeNames, pulled.Type)
		}
	}
	return typeNames
}

func TestSessionTombstoneDeletesRouteAndSeries(t *testing.T) {
	user := createUserWithRun(t)
	cursor := user.PullRecords("").Cursor

	user.PushRecords(newSessionTombstone(9))

	require.ElementsMatch(t, []string{record.Session, record.Route, record.HeartRateSeries}, listDeletedTypes(user, cursor))
}

func TestStaleSessionTombstoneDeletesNothing(t *testing.T) {
	user := createUserWithRun(t)

	user.PushRecords(newSessionTombstone(1))

	require.Empty(t, listDeletedTypes(user, ""))
}

func TestSessionTombstoneKeepsRouteWrittenLater(t *testing.T) {
	user := createUserWithRun(t)

	user.PushRecords(newRouteChange(10), newSessionTombstone(9))

	require.NotContains(t, listDeletedTypes(user, ""), record.Route)
}

func TestUndoRestoresRouteWithAClockThatIsBehind(t *testing.T) {
	user := createUserWithRun(t)
	user.PushRecords(newSessionTombstone(9))

	results := user.PushRecords(newRouteChange(3))

	require.Equal(t, record.StatusApplied, results[0].Status)
}
