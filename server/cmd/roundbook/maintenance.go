package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"time"

	"roundbook/server/internal/config"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/store"
)

func migrateDatabase(ctx context.Context, _ []string) error {
	dsn, err := config.LoadDatabaseDSN(os.Getenv)
	if err != nil {
		return err
	}
	return store.Migrate(ctx, dsn)
}

func resetSyncEpoch(ctx context.Context, _ []string) error {
	return runWithStore(ctx, func(dataStore *store.Store) error { return dataStore.ResetSyncEpoch(ctx) })
}

func grantSubscription(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("grant-subscription", flag.ExitOnError)
	emailInput := flags.String("email", "", "e-mail address of an existing user")
	product := flags.String("product", "", "pro or undisputed")
	dayCount := flags.Int("days", 30, "days until expiry; 0 ends the subscription now")
	if err := flags.Parse(args); err != nil {
		return err
	}
	email, err := domain.NormalizeEmail(*emailInput)
	if err != nil {
		return err
	}
	tier := domain.Tier(*product)
	if tier != domain.TierPro && tier != domain.TierUndisputed {
		return fmt.Errorf("product must be pro or undisputed, got %q", *product)
	}
	return runWithStore(ctx, func(dataStore *store.Store) error {
		userID, err := dataStore.FindUserID(ctx, email)
		if err != nil {
			return err
		}
		return dataStore.SaveSubscription(ctx, userID, domain.Subscription{
			Product:   tier,
			Status:    domain.SubscriptionActive,
			ExpiresAt: time.Now().AddDate(0, 0, *dayCount),
		})
	})
}

func runWithStore(ctx context.Context, callback func(*store.Store) error) error {
	dsn, err := config.LoadDatabaseDSN(os.Getenv)
	if err != nil {
		return err
	}
	dataStore, err := store.Open(ctx, dsn, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(callback(dataStore), dataStore.Close())
}
