package gym_test

import (
	"context"
	"net"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"

	"roundbook/server/internal/record"
	"roundbook/server/internal/store"
	"roundbook/server/test/testserver"
)

// countingConnection counts writes, of which the MySQL driver makes one per query.
type countingConnection struct {
	net.Conn
	writeCount *atomic.Int64
}

func (c countingConnection) Write(data []byte) (int, error) {
	c.writeCount.Add(1)
	return c.Conn.Write(data)
}

func countSquadQueries(t *testing.T, gym *testserver.Gym) int64 {
	var writeCount atomic.Int64
	mysql.RegisterDialContext("counting", func(ctx context.Context, addr string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", addr)
		return countingConnection{connection, &writeCount}, err
	})
	replica := testserver.StartOnDatabase(t, strings.Replace(gym.Server.DSN, "@tcp(", "@counting(", 1))
	writeCount.Store(0)
	listSquad(gym, gym.Owner.ConnectTo(replica))
	return writeCount.Load()
}

func listSquad(gym *testserver.Gym, client *testserver.Client) []store.SquadFighter {
	response := client.Send("GET", gym.Path+"/squad", nil).RequireStatus(http.StatusOK)
	return testserver.DecodeBody[struct{ Fighters []store.SquadFighter }](response).Fighters
}

func TestSquadListsOnlyASpecialistsFighters(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighters := []*testserver.Client{gym.AddFighter(), gym.AddFighter(), gym.AddFighter(), gym.AddFighter(), gym.AddFighter()}

	squad := listSquad(gym, gym.AddSpecialist("strength", fighters[:2]...))

	require.Len(t, squad, 2)
	require.ElementsMatch(t, []string{fighters[0].UserID, fighters[1].UserID}, []string{squad[0].ID, squad[1].ID})
}

func TestSquadShowsTheLatestSessionThatIsNotDeleted(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	createFighterSession(fighter, "a", "pads", "2027-01-11")
	createFighterSession(fighter, "b", "bag", "2027-01-10")
	createFighterSession(fighter, "c", "sparring", "2027-01-12")

	fighter.PushRecords(record.Change{Type: record.Session, ID: "c", UpdatedAt: 2, Deleted: true})

	require.JSONEq(t, `{"type": "pads", "localDate": "2027-01-11"}`, string(listSquad(gym, gym.Owner)[0].LastSession))
}

func TestSquadReturnsTheUnroundedWeight(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	gym.AddFighter().CreateRecord(record.WeighIn, "a", object{"measuredAt": "2027-01-12T07:00:00Z", "localDate": "2027-01-12", "kg": 66.67807839000001})

	require.JSONEq(t, `{"kg": 66.67807839000001, "localDate": "2027-01-12"}`, string(listSquad(gym, gym.Owner)[0].LatestWeighIn))
}

func TestSquadOmitsFinishedCamps(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	for _, date := range []string{"2027-01-10", "2027-01-22"} {
		fighter.CreateRecord(record.Camp, date, object{
			"startDate": "2026-12-01", "weighInDate": date, "fightDate": date, "targetKg": 66, "startKg": 71, "phases": []object{},
		})
	}

	camps := listSquad(gym, gym.Owner)[0].Camps

	require.Len(t, camps, 1)
	require.Equal(t, "2027-01-22", camps[0].ID)
}

func TestSquadShowsTheTimeOfTheLastUpload(t *testing.T) {
	gym := testserver.Start(t).CreateGym()
	fighter := gym.AddFighter()
	gym.Server.Clock.Advance(time.Hour)

	createFighterSession(fighter, "a", "bag", "2027-01-12")

	require.Equal(t, gym.Server.Clock.Now(), listSquad(gym, gym.Owner)[0].SyncedAt)
}

func TestSquadTakesSevenQueriesForAnyFighterCount(t *testing.T) {
	server := testserver.Start(t)

	for _, fighterCount := range []int{1, 200} {
		require.EqualValues(t, 7, countSquadQueries(t, createGymWithHistory(t, server, fighterCount, 2)), "fighterCount=%d", fighterCount)
	}
}
