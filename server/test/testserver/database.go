// Package testserver runs the real API on a temporary database for HTTP tests.
package testserver

import (
	"context"
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/dev/devdb"
)

// sharedDSN is the database of one test package. Tests isolate themselves through unique users.
var sharedDSN string

// RunTests creates the package's database, runs the tests, drops it and exits. Call it from TestMain.
func RunTests(m *testing.M) {
	var err error
	sharedDSN, err = createTemporaryDatabase()
	exitOnError(err)
	exitCode := m.Run()
	exitOnError(devdb.DropDatabase(context.Background(), sharedDSN))
	os.Exit(exitCode)
}

// CreateDatabase returns the DSN of a migrated database for one test that changes global state.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	dsn, err := createTemporaryDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.DropDatabase(context.Background(), dsn)) })
	return dsn
}

func createTemporaryDatabase() (string, error) {
	dsn, err := devdb.NewTemporaryDSN()
	if err != nil {
		return "", err
	}
	return dsn, devdb.CreateDatabase(context.Background(), dsn)
}

func exitOnError(err error) {
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
