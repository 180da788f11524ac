package system_test

import (
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

const faultCount = 3

// requireNoLossUnderFault pushes continuously while injectFault runs, then checks every acknowledged record.
func requireNoLossUnderFault(t *testing.T, client device, injectFault func()) {
	t.Helper()
	var pushCount atomic.Int64
	var isDone atomic.Bool
	defer isDone.Store(true)
	acknowledged := make(chan []record.Change, 1)
	go func() {
		var changes []record.Change
		for !isDone.Load() {
			if batch := newChanges(record.Session, 100); client.pushChanges(batch) == nil {
				changes = append(changes, batch...)
				pushCount.Add(1)
			}
		}
		acknowledged <- changes
	}()
	waitForPushes := func() {
		expected := pushCount.Load() + 2
		require.Eventually(t, func() bool { return pushCount.Load() >= expected }, time.Minute, time.Millisecond)
	}

	for range faultCount {
		waitForPushes()
		injectFault()
	}
	waitForPushes()
	isDone.Store(true)

	changes := <-acknowledged
	storedIDs, _, err := client.pullIDs("")
	require.NoError(t, err)
	require.Empty(t, slices.DeleteFunc(changes, func(change record.Change) bool { return slices.Contains(storedIDs, change.ID) }))
}

func TestKilledServerLosesNoAcknowledgedRecord(t *testing.T) {
	server := testserver.Start(t)
	process := startProcess(t, server)

	requireNoLossUnderFault(t, device{process.url, server.CreateUser().Token}, func() {
		process.killBinary(t)
		process.launchBinary(t)
	})
}

func TestDroppedDatabaseConnectionsLoseNoAcknowledgedRecord(t *testing.T) {
	server := testserver.Start(t)
	process := startProcess(t, server)
	db := server.ConnectDatabase()
	db.SetMaxOpenConns(1)

	requireNoLossUnderFault(t, device{process.url, server.CreateUser().Token}, func() {
		var connectionIDs []int64
		require.NoError(t, db.Select(&connectionIDs, `
			SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND id <> CONNECTION_ID()`))
		for _, connectionID := range connectionIDs {
			if _, err := db.Exec(`KILL CONNECTION ?`, connectionID); err != nil {
				require.ErrorContains(t, err, "Unknown thread id")
			}
		}
	})
}
