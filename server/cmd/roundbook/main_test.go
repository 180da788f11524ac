package main

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

func TestMain(m *testing.M) { testserver.RunTests(m) }

func createUser(t *testing.T) *testserver.Client {
	t.Helper()
	server := testserver.Start(t)
	server.Clock.Set(time.Now())
	user := server.CreateUser()
	t.Setenv("DATABASE_DSN", server.DSN)
	return user
}

func TestGrantSubscriptionSetsTierByEmail(t *testing.T) {
	user := createUser(t)

	require.NoError(t, grantSubscription(t.Context(), []string{"-email", strings.ToUpper(user.Email), "-product", "pro"}))

	require.Equal(t, domain.TierPro, user.GetAccount().Tier)
}

func TestGrantSubscriptionRejectsUnknownEmail(t *testing.T) {
	createUser(t)

	err := grantSubscription(t.Context(), []string{"-email", testserver.NewEmail(), "-product", "pro"})

	require.ErrorIs(t, err, domain.ErrUserNotFound)
}

func TestResetSyncEpochInvalidatesCursor(t *testing.T) {
	user := createUser(t)
	cursor := user.PullRecords("").Cursor

	require.NoError(t, resetSyncEpoch(t.Context(), nil))

	user.Send("GET", "/sync/pull?since="+cursor, nil).RequireError(http.StatusConflict, "sync_reset")
}

func TestProductionBinaryLinksNoDevOrTestPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.NotRegexp(t, `roundbook/server/(dev|test)`, string(packages))
}
