package sync_test

import (
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

// listPageSizes pulls from the start and returns the record count of each page.
func listPageSizes(user *testserver.Client) []int {
	var sizes []int
	for page := (record.Page{HasMore: true}); page.HasMore; {
		page = user.PullRecords(page.Cursor)
		sizes = append(sizes, len(page.Records))
	}
	return sizes
}

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(newWeighInChange("a", 9, 70))
	cursor := user.PullRecords("").Cursor

	user.PushRecords(newWeighInChange("b", 1, 70))

	records := user.PullRecords(cursor).Records
	require.Len(t, records, 1)
	require.Equal(t, "b", records[0].ID)
}

func TestPullOmitsOtherUsersRecords(t *testing.T) {
	server := testserver.Start(t)
	server.CreateUser().PushRecords(newWeighInChange("a", 1, 70))

	require.Empty(t, server.CreateUser().PullRecords("").Records)
}

func TestPullLimitsPageTo500Records(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	user.PushRecords(newWeighInChanges(500)...)
	user.PushRecords(newWeighInChange("last", 1, 70))

	require.Equal(t, []int{500, 1}, listPageSizes(user))
}

func TestPullLimitsPageByBytes(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	points := slices.Repeat([][]float64{{51.5012345, -0.1234567, 1000, 5}}, 40_000)
	for _, id := range []string{"a", "b"} {
		user.PushRecords(record.Change{Type: record.Route, ID: id, UpdatedAt: 1, Data: object{"segments": []any{points}}})
	}

	require.Equal(t, []int{1, 1}, listPageSizes(user))
}

func TestPullMissesNoConcurrentPush(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	pulledIDs, cursor := map[string]bool{}, ""
	pullNextPage := func() {
		page := user.PullRecords(cursor)
		cursor = page.Cursor
		for _, pulled := range page.Records {
			pulledIDs[pulled.ID] = true
		}
	}

	var pushes sync.WaitGroup
	for index := range 40 {
		pushes.Go(func() { user.PushRecords(newWeighInChange(strconv.Itoa(index), 1, 70)) })
		pullNextPage()
	}
	pushes.Wait()
	pullNextPage()

	require.Len(t, pulledIDs, 40)
}

func TestPullRejectsMalformedCursor(t *testing.T) {
	testserver.Start(t).CreateUser().Send("GET", "/sync/pull?since=yesterday", nil).RequireError(http.StatusBadRequest, "invalid_request")
}
