package migrations_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/store"
	"roundbook/server/test/testserver"
)

func TestDownMigrationsRevertUpMigrations(t *testing.T) {
	migrator, err := store.NewMigrator(t.Context(), testserver.CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, errors.Join(migrator.Close())) })

	require.NoError(t, migrator.Down())

	require.NoError(t, migrator.Up())
}
