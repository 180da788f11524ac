// Package seed fills a development database with test logins and history relative to today.
package seed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
	"roundbook/server/internal/store"
)

// Run seeds the database at dsn, unless it already holds the test logins.
func Run(ctx context.Context, dsn string, now time.Time) (err error) {
	dataStore, err := store.Open(ctx, dsn, time.Now)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dataStore.Close()) }()
	if _, err := dataStore.FindUserID(ctx, fighters[0].email); !errors.Is(err, domain.ErrUserNotFound) {
		return err
	}
	userIDByEmail := map[string]string{}
	for _, person := range listPeople() {
		if userIDByEmail[person.email], err = seedPerson(ctx, dataStore, person, now); err != nil {
			return fmt.Errorf("seed %s: %w", person.email, err)
		}
	}
	return seedGym(ctx, dsn, userIDByEmail, now)
}

func seedPerson(ctx context.Context, dataStore *store.Store, person person, now time.Time) (string, error) {
	userID, err := dataStore.EnsureUser(ctx, person.email)
	if err != nil {
		return "", err
	}
	if person.product != "" {
		subscription := domain.Subscription{Product: person.product, Status: domain.SubscriptionActive, ExpiresAt: now.AddDate(1, 0, 0)}
		if person.isExpired {
			subscription.ExpiresAt = now.AddDate(0, 0, -5)
		}
		if err := dataStore.SaveSubscription(ctx, userID, subscription); err != nil {
			return "", err
		}
	}
	history := newHistory(userID, person, now)
	history.addProfile()
	history.addTraining()
	history.addRoadwork()
	history.addNutrition()
	history.addCamps()
	return userID, pushChanges(ctx, dataStore, userID, history.changes)
}

// pushChanges passes the changes through JSON and the real validation, as a device's are.
func pushChanges(ctx context.Context, dataStore *store.Store, userID string, changes []record.Change) error {
	for batch := range slices.Chunk(changes, record.MaxPushRecords) {
		encoded, err := json.Marshal(batch)
		if err != nil {
			return fmt.Errorf("encode changes: %w", err)
		}
		var decoded []record.Change
		if err := json.Unmarshal(encoded, &decoded); err != nil {
			return fmt.Errorf("decode changes: %w", err)
		}
		results, err := dataStore.PushRecords(ctx, userID, decoded)
		if err != nil {
			return err
		}
		for _, result := range results {
			if result.Status != record.StatusApplied {
				return fmt.Errorf("%s id=%s is %s: %s", result.Type, result.ID, result.Status, result.Message)
			}
		}
	}
	return nil
}
