// Command roundbook runs and maintains the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/config"
	"roundbook/server/internal/server"
)

const usage = `Usage: roundbook COMMAND

  serve               Serve the HTTP API.
  migrate             Apply pending schema migrations.
  grant-subscription  Set a subscription: -email ADDRESS -product pro|undisputed [-days 30]
  reset-sync-epoch    Make every device upload its records again, after a restore.
`

var commands = map[string]func(ctx context.Context, args []string) error{
	"serve":              serveAPI,
	"migrate":            migrateDatabase,
	"grant-subscription": grantSubscription,
	"reset-sync-epoch":   resetSyncEpoch,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "roundbook %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

func serveAPI(ctx context.Context, _ []string) error {
	settings, err := config.Load(os.Getenv)
	if err != nil {
		return err
	}
	return server.Run(ctx, settings, server.Dependencies{
		Logger:            slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		Now:               time.Now,
		IdentityProviders: auth.NewPlatformProviders(ctx, settings.AppleClientIDs, settings.GoogleClientIDs),
	})
}
