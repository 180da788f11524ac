package server_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/config"
	"roundbook/server/internal/server"
	"roundbook/server/test/testserver"
)

func TestRunStopsOnlyForAPendingMigration(t *testing.T) {
	dsn := testserver.CreateDatabase(t)
	db := testserver.StartOnDatabase(t, dsn).ConnectDatabase()
	// The invalid address ends a start-up that has passed the schema check. The statements accumulate.
	settings := config.Config{DatabaseDSN: dsn, HTTPAddr: "invalid"}
	for _, testCase := range []struct{ statement, expectedError string }{
		{`UPDATE schema_migrations SET dirty = TRUE`, "roundbook migrate"},
		{`UPDATE schema_migrations SET dirty = FALSE, version = version - 1`, "roundbook migrate"},
		{`UPDATE schema_migrations SET version = version + 2`, "HTTP_ADDR"},
		{`DROP TABLE schema_migrations`, "roundbook migrate"},
	} {
		db.MustExecContext(t.Context(), testCase.statement)

		err := server.Run(t.Context(), settings, server.Dependencies{Logger: slog.New(slog.DiscardHandler), Now: time.Now})

		require.ErrorContains(t, err, testCase.expectedError, testCase.statement)
	}
}
