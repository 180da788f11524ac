package account_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/record"
	"roundbook/server/internal/store"
	"roundbook/server/test/testserver"
)

// tablesWithoutUsers have no column that can name a user. Any other table must be covered by the fixtures.
var tablesWithoutUsers = []string{"schema_migrations", "sync_epochs"}

// erasureFixtures create a user of each role. unreachableTables cannot name a user of that role.
var erasureFixtures = map[string]struct {
	createUser        func(gym *testserver.Gym) *testserver.Client
	unreachableTables []string
}{
	"fighter":    {createFighterWithGymData, []string{"gyms", "bookings"}},
	"specialist": {createSpecialistWithGymData, []string{"gyms", "bookings", "booking_fighters"}},
	"owner":      {createOwnerWithGymData, []string{"specialist_assignments", "threads", "booking_fighters"}},
}

func createFighterWithGymData(gym *testserver.Gym) *testserver.Client {
	fighter := gym.AddFighter()
	createGymData(gym, gym.AddSpecialist("strength", fighter), fighter)
	return fighter
}

func createSpecialistWithGymData(gym *testserver.Gym) *testserver.Client {
	fighter := gym.AddFighter()
	specialist := gym.AddSpecialist("strength", fighter)
	createGymData(gym, specialist, fighter)
	return specialist
}

func createOwnerWithGymData(gym *testserver.Gym) *testserver.Client {
	createGymData(gym, gym.Owner, gym.AddFighter())
	return gym.Owner
}

func createGymData(gym *testserver.Gym, staff, fighter *testserver.Client) {
	threadPath := staff.GetThreadPath(0)
	staff.SendMessage(threadPath, "How is the hand?")
	fighter.SendMessage(threadPath, "Better")
	gym.SaveNote(staff, fighter, nil)
	gym.SaveBooking(nil, fighter)
}

func createAccountData(t *testing.T, server *testserver.Server, user *testserver.Client) {
	catalog, err := record.LoadCatalog()
	require.NoError(t, err)
	for typeName := range catalog {
		user.PushRecords(record.Change{Type: typeName, ID: user.UserID, UpdatedAt: 1, Deleted: true})
	}
	user.Send("PUT", "/subscription", object{"receipt": "fake/pro/active"})
	user.Send("POST", "/auth/link", object{"email": user.Email})
	server.CreateGym().InviteStaff(user.Email, "coach", nil)
	_, err = server.API.Store.ReserveScan(t.Context(), store.ScanRequest{UserID: user.UserID, RequestHash: auth.HashSecret("a"), Location: time.UTC, ScanLimit: 1})
	require.NoError(t, err)
}

// partitionTablesByUser searches every text column of the schema for the user's id and e-mail address.
func partitionTablesByUser(t *testing.T, db *sqlx.DB, user *testserver.Client) (tablesWithUser, otherTables []string) {
	var tables []struct{ Name, Columns string }
	require.NoError(t, db.Select(&tables, "SELECT table_name AS name, "+
		"COALESCE(GROUP_CONCAT(IF(character_set_name IS NULL, NULL, CONCAT('`', column_name, '`'))), 'NULL') AS columns "+
		"FROM information_schema.columns WHERE table_schema = DATABASE() GROUP BY table_name"))
	for _, table := range tables {
		var hasUser bool
		query := fmt.Sprintf("SELECT COUNT(*) > 0 FROM %[1]s WHERE INSTR(CONCAT_WS(' ', %[2]s), ?) OR INSTR(CONCAT_WS(' ', %[2]s), ?)", table.Name, table.Columns)
		require.NoError(t, db.Get(&hasUser, query, user.UserID, user.Email))
		if hasUser {
			tablesWithUser = append(tablesWithUser, table.Name)
		} else {
			otherTables = append(otherTables, table.Name)
		}
	}
	return tablesWithUser, otherTables
}

func TestDeleteAccountLeavesNoRowAboutTheUser(t *testing.T) {
	for role, fixture := range erasureFixtures {
		t.Run(role, func(t *testing.T) {
			server := testserver.Start(t)
			gym, db := server.CreateGym(), server.ConnectDatabase()
			user := fixture.createUser(gym)
			createAccountData(t, server, user)
			_, uncoveredTables := partitionTablesByUser(t, db, user)
			require.ElementsMatch(t, slices.Concat(tablesWithoutUsers, fixture.unreachableTables), uncoveredTables, "the fixture must cover every table")
			gym.Owner.Send("PUT", gym.Path+"/owner", object{"userId": gym.AddCoach().UserID})

			user.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)

			tablesWithUser, _ := partitionTablesByUser(t, db, user)
			require.Empty(t, tablesWithUser)
		})
	}
}

func TestDeleteAccountRefusesAGymsOwner(t *testing.T) {
	testserver.Start(t).CreateGym().Owner.Send("DELETE", "/me", nil).RequireError(http.StatusConflict, "gym_owner")
}

func TestDeleteAccountSucceedsAfterClosingTheGym(t *testing.T) {
	gym := testserver.Start(t).CreateGym()

	createOwnerWithGymData(gym).Send("DELETE", gym.Path, nil)

	gym.Owner.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
}
